import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

import { Text } from './Text';

interface SectionProps {
  title: string;
  /** Shown opposite the title, such as "9 of 12 open". */
  detail?: string;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Section({ title, detail, children, style }: SectionProps) {
  return (
    <View style={[styles.section, style]}>
      <View style={styles.heading}>
        <Text role="heading" variant="label" maxScale={1.6} style={styles.title}>
          {title}
        </Text>
        {detail && (
          <Text variant="caption" color="textSecondary" maxScale={1.6}>
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginBottom: spacing.xs,
  },
  title: { flexShrink: 1 },
});
