import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, getToneColor, getToneColorName, radii, spacing, type Tone } from '@/theme';

import { Button } from './Button';
import { useIsCompactHeight, useIsSpaceLimited } from './contexts';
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
  const isSpaceLimited = useIsSpaceLimited();

  return (
    <View style={styles.state}>
      {!isSpaceLimited && (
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
      <Text role="heading" variant={isCompact ? 'subheadline' : 'headline'} align="center" maxScale={1.45}>
        {title}
      </Text>
      {message && (
        <Text color="textSecondary" align="center" maxScale={isCompact ? 1.6 : undefined} style={styles.message}>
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
  compactIconCircle: { width: 52, height: 52, marginBottom: spacing.xs },
  message: { maxWidth: 320 },
  action: { minWidth: 200, marginTop: spacing.md, paddingHorizontal: spacing.xl },
});
