import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, touchTargets } from '@/theme';

import { Button } from './Button';
import { useIsCompactHeight, useIsLargeText } from './contexts';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';

interface ActionRowProps {
  secondaryAction: { icon: IconName; label: string; disabled?: boolean; onPress: () => void };
  /** The height of the primary action. */
  height?: number;
  /** The primary action, which takes the remaining width. */
  children: ReactNode;
}

/** Two actions on one line. On a small screen or with large text, the secondary one shows only its icon. */
export function ActionRow({ secondaryAction, height = touchTargets.primary, children }: ActionRowProps) {
  const isCompact = useIsCompactHeight();
  const isLargeText = useIsLargeText();
  const { icon, ...buttonProps } = secondaryAction;

  return (
    <View style={styles.row}>
      {isCompact || isLargeText ? (
        <IconButton icon={icon} size={height} {...buttonProps} />
      ) : (
        <Button variant="secondary" style={[styles.secondary, { minHeight: height }]} {...buttonProps} />
      )}
      <View style={styles.primary}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  secondary: { minWidth: 104 },
  primary: { flex: 1 },
});
