import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Icon } from './Icon';
import { Text, useTypography } from './Text';

interface FieldErrorProps {
  message: string;
  /** What to do next. */
  hint?: string;
}

export function FieldError({ message, hint }: FieldErrorProps) {
  const { lineHeight } = useTypography({});

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View role="alert" style={styles.error}>
      <View style={[styles.icon, { height: lineHeight }]}>
        <Icon name="alert-circle" size={20} color="error" />
      </View>
      <View style={styles.text}>
        <Text weight="semibold" color="error">
          {message}
        </Text>
        {hint && (
          <Text variant="caption" color="textSecondary">
            {hint}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: spacing.sm },
  icon: { justifyContent: 'center' },
  text: { flex: 1, gap: spacing.xxs },
});
