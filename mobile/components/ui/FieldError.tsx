import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Icon } from './Icon';
import { Text, useTypography } from './Text';

/** Keeps the field and its error in view together above the keyboard. */
const MAX_TEXT_SCALE = 1.5;

interface FieldErrorProps {
  message: string;
  /** What to do next. */
  hint?: string;
}

export function FieldError({ message, hint }: FieldErrorProps) {
  const { lineHeight } = useTypography({ maxScale: MAX_TEXT_SCALE });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View role="alert" style={styles.error}>
      <View style={[styles.icon, { height: lineHeight }]}>
        <Icon name="alert-circle" size={20} color="error" />
      </View>
      <View style={styles.text}>
        <Text weight="semibold" color="error" maxScale={MAX_TEXT_SCALE}>
          {message}
        </Text>
        {hint && (
          <Text variant="caption" color="textSecondary" maxScale={MAX_TEXT_SCALE}>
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
