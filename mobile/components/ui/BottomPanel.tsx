import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing } from '@/theme';

import { useBottomInset } from './Screen';

/** A fixed panel at the bottom of a full-screen map. */
export function BottomPanel({ style, ...viewProps }: ViewProps) {
  const paddingBottom = useBottomInset();
  return <View style={[styles.panel, { paddingBottom }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
