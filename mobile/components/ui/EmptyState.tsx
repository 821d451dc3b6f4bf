import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, getToneColor, getToneColorName, radii, spacing, type Tone } from '@/theme';

import { Button } from './Button';
import { useIsCompactHeight, useIsLargeText } from './contexts';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface Action {
  label: string;
  onPress: () => void;
}

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
  children?: ReactNode;
}

/** Fills the free space with an explanation and the next step. */
export function EmptyState({ icon, title, message, tone = 'primary', action, children }: EmptyStateProps) {
  const isCompact = useIsCompactHeight();
  // With large text on a short screen, the icon would push the action out of view.
  const isIconHidden = useIsLargeText() && isCompact;

  return (
    <View style={styles.state}>
      {!isIconHidden && (
        <View
          style={[
            styles.iconCircle,
            isCompact && styles.compactIconCircle,
            { backgroundColor: applyOpacity(getToneColor(tone), 0.14) },
          ]}
        >
          <Icon name={icon} size={isCompact ? 26 : 34} color={getToneColorName(tone)} />
        </View>
      )}
      <Text role="heading" variant={isCompact ? 'subheadline' : 'headline'} align="center">
        {title}
      </Text>
      {message && (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button label={action.label} onPress={() => action.onPress()} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, paddingVertical: spacing.lg },
  iconCircle: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
  },
  compactIconCircle: { width: 52, height: 52, marginBottom: 0 },
  message: { maxWidth: 320 },
  action: { minWidth: 200, marginTop: spacing.md },
});
