import { StyleSheet } from 'react-native';

import { colors, radii, spacing, touchTargets } from '@/theme';

import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

interface ChipProps {
  label: string;
  /** A short upper-case qualifier after the label, such as "Trial". */
  tag?: string;
  selected: boolean;
  onPress: () => void;
}

/** One option of a single choice. */
export function Chip({ label, tag, selected, onPress }: ChipProps) {
  return (
    <SpringPressable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={[styles.chip, selected && styles.selected]}
    >
      <Text weight="semibold" color={selected ? 'primary' : 'text'} maxScale={1.5}>
        {label}
      </Text>
      {tag && (
        <Text variant="label" color="warning" maxScale={1.5} style={styles.tag}>
          {tag}
        </Text>
      )}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: touchTargets.minimum,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  tag: { letterSpacing: 0.3 },
  selected: { borderColor: colors.primary },
});
