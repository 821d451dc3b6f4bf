import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SpringPressable, Text } from '@/components/ui';
import { colors, spacing, touchTargets } from '@/theme';

export const MEMBER_ROW_MAX_TEXT_SCALE = 1.3;

interface MemberRowProps {
  avatar: ReactNode;
  name: string;
  /** Shares the name's line, which leaves `subtitle` the full width. */
  trailing?: ReactNode;
  subtitle: string;
  divider?: boolean;
  onPress?(): void;
}

export function MemberRow({ avatar, name, trailing, subtitle, divider = false, onPress }: MemberRowProps) {
  const rowStyle = [styles.row, divider && styles.divider];
  const content = (
    <>
      {avatar}
      <View style={styles.text}>
        <View style={styles.nameLine}>
          <Text weight="semibold" maxScale={MEMBER_ROW_MAX_TEXT_SCALE} numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          {trailing}
        </View>
        <Text variant="caption" color="textSecondary" maxScale={MEMBER_ROW_MAX_TEXT_SCALE}>
          {subtitle}
        </Text>
      </View>
    </>
  );

  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <SpringPressable pressedScale={0.985} style={rowStyle} onPress={onPress}>
      {content}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: touchTargets.primary,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  text: { flex: 1 },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
});
