import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { LABEL_FONT_SIZE } from '@/lib/map/labelLayout';
import { applyOpacity, spacing } from '@/theme';
import { mapColors } from '@/theme/map';

export const LABEL_FRAME = { width: 220, height: 14 } as const;

/** A lift's name, centred in a frame of fixed size. */
export function MapLabelView({ text }: { text: string }) {
  return (
    <View collapsable={false} style={styles.frame}>
      <Text variant="caption" weight="semibold" numberOfLines={1} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...LABEL_FRAME, alignItems: 'center' },
  text: {
    overflow: 'hidden',
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    backgroundColor: applyOpacity(mapColors.ground, 0.72),
    color: mapColors.lift,
    fontSize: LABEL_FONT_SIZE,
    lineHeight: LABEL_FRAME.height,
  },
});
