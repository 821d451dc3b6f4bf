import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, getToneColorName, radii, spacing, type Tone, touchTargets } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TOAST_DURATION_MS = 4000;
/** A toast sits below the screen's header, whose buttons stay visible. */
const HEADER_HEIGHT = touchTargets.minimum + spacing.md;

interface Toast {
  message: string;
  icon?: IconName;
  tone?: Tone;
}

const ToastContext = createContext<((toast: Toast) => void) | null>(null);

/** Returns `showToast`, which replaces the toast on screen. */
export function useToast(): (toast: Toast) => void {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast was called outside ToastProvider');
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View style={[styles.layer, { top: top + HEADER_HEIGHT }]}>
          <Animated.View key={toast.message} role="status" entering={FadeInUp} style={styles.toast}>
            <Icon
              name={toast.icon ?? (toast.tone === 'error' ? 'alert-circle' : 'information-circle')}
              color={getToneColorName(toast.tone ?? 'primary')}
            />
            <Text weight="semibold" maxScale={1.5} style={styles.message}>
              {toast.message}
            </Text>
          </Animated.View>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: spacing.screen, right: spacing.screen, pointerEvents: 'none' },
  toast: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.5)',
  },
  message: { flex: 1 },
});
