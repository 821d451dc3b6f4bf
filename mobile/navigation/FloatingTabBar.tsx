import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import { type RefObject, use } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { ReturnToCallBar } from '@/components/call/ReturnToCallBar';
import { Icon, type IconName, SlidingIndicator, SpringPressable, Text } from '@/components/ui';
import { applyOpacity, colors, radii, spacing } from '@/theme';

import type { TabRouteParams } from './routes';

const TAB_ICONS: Record<keyof TabRouteParams, { selected: IconName; unselected: IconName }> = {
  Home: { selected: 'home', unselected: 'home-outline' },
  Resorts: { selected: 'snow', unselected: 'snow-outline' },
  Settings: { selected: 'settings', unselected: 'settings-outline' },
};

/** Before Android 12 a blur is too slow to redraw while scrolling, so `dimezisBlurViewSdk31Plus` draws none. */
const IS_BLUR_SUPPORTED = Platform.OS !== 'android' || Platform.Version >= 31;

interface FloatingTabBarProps extends BottomTabBarProps {
  /** The focused screen's `BlurTargetView`. Android blurs only that view; iOS blurs whatever is behind the bar. */
  blurTarget?: RefObject<View | null>;
}

export function FloatingTabBar({ state, navigation, insets, blurTarget }: FloatingTabBarProps) {
  const { t } = useTranslation('common');
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  return (
    <View style={styles.container} onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}>
      <LinearGradient
        colors={[applyOpacity(colors.background, 0), colors.background]}
        locations={[0, 0.75]}
        style={styles.fade}
      />
      <ReturnToCallBar />
      <BlurView
        tint="dark"
        intensity={60}
        blurMethod={blurTarget ? 'dimezisBlurViewSdk31Plus' : 'none'}
        blurTarget={blurTarget}
        style={[styles.blur, { marginBottom: Math.max(insets.bottom - spacing.xs, spacing.sm) }]}
      >
        <View style={styles.pill}>
          <View role="tablist" style={styles.tabs}>
            <SlidingIndicator
              index={state.index}
              count={state.routes.length}
              color={applyOpacity(colors.primary, 0.14)}
            />
            {state.routes.map((route, index) => {
              const name = route.name as keyof TabRouteParams;
              const isSelected = index === state.index;
              const color = isSelected ? 'primary' : 'textSecondary';
              return (
                <SpringPressable
                  key={route.key}
                  role="tab"
                  aria-selected={isSelected}
                  onPress={() => navigation.navigate(name)}
                  style={styles.tab}
                >
                  <Icon name={TAB_ICONS[name][isSelected ? 'selected' : 'unselected']} color={color} />
                  <Text variant="footnote" weight="semibold" color={color} maxScale={1.25}>
                    {t(`tabs.${name}`)}
                  </Text>
                </SpringPressable>
              );
            })}
          </View>
        </View>
      </BlurView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    pointerEvents: 'box-none',
  },
  fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  blur: { overflow: 'hidden', borderRadius: radii.pill },
  pill: {
    padding: 6,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    // Without a blur, text behind the bar would show through its labels.
    backgroundColor: applyOpacity(colors.surfaceRaised, IS_BLUR_SUPPORTED ? 0.65 : 0.96),
  },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, minHeight: 52, alignItems: 'center', justifyContent: 'center', gap: 1 },
});
