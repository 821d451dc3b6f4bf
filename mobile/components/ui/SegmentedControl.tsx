import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, touchTargets } from '@/theme';

import { SlidingIndicator } from './SlidingIndicator';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const selectedIndex = options.findIndex((option) => option.value === value);

  return (
    <View style={styles.track}>
      <View role="radiogroup" aria-label={label} style={styles.segments}>
        <SlidingIndicator index={selectedIndex} count={options.length} color={colors.primary} />
        {options.map((option, index) => (
          <SpringPressable
            key={option.value}
            role="radio"
            aria-checked={index === selectedIndex}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <Text
              weight="bold"
              color={index === selectedIndex ? 'onAccent' : 'textSecondary'}
              align="center"
              maxScale={1.3}
            >
              {option.label}
            </Text>
          </SpringPressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.control },
  segments: { flexDirection: 'row' },
  segment: { flex: 1, minHeight: touchTargets.minimum, justifyContent: 'center', paddingHorizontal: spacing.xs },
});
