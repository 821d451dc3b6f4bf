import { StyleSheet, View } from 'react-native';

import { Icon, type IconName, Text } from '@/components/ui';
import { getToneColorName, spacing, type Tone } from '@/theme';

import { useCallLayout } from './useCallLayout';

interface StatusLabelProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

/** A `Badge` without its pill, for where height or width is short. */
export function StatusLabel({ label, icon, tone = 'neutral' }: StatusLabelProps) {
  const { maxTextScale } = useCallLayout();
  const colorName = getToneColorName(tone);

  return (
    <View style={styles.status}>
      {icon && <Icon name={icon} size={13} color={colorName} />}
      <Text
        variant="footnote"
        weight="semibold"
        color={colorName}
        maxScale={maxTextScale}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
});
