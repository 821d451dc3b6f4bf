import { StyleSheet, View } from 'react-native';

import { type ColorName, spacing } from '@/theme';

import { Text } from './Text';

interface StatProps {
  label?: string;
  value: string;
  unit?: string;
  variant?: 'display' | 'title' | 'headline';
  color?: ColorName;
}

/** A large figure with its unit, such as "28 cm". */
export function Stat({ label, value, unit, variant = 'display', color }: StatProps) {
  return (
    <View accessible>
      {label && (
        <Text variant="label" maxScale={1.6}>
          {label}
        </Text>
      )}
      <View style={styles.figure}>
        <Text variant={variant} color={color} numeric>
          {value}
        </Text>
        {unit && (
          <Text weight="semibold" color="textSecondary" maxScale={1.6} style={styles.unit}>
            {unit}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  unit: { flexShrink: 1 },
});
