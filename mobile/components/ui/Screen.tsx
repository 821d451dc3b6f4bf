import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, use } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/theme';

import { ScrollHint, useScrollHint } from './ScrollHint';

interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** Fills the whole screen behind everything else, safe areas included. */
  background?: ReactNode;
  /** Turn off when the content is a list that scrolls by itself. */
  scroll?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  contentStyle?: StyleProp<ViewStyle>;
}

/** The space that the home indicator, or the tab bar on a tab, covers at the bottom. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  return tabBarHeight === undefined ? Math.max(bottom, spacing.md) : tabBarHeight + spacing.md;
}

export function Screen({
  children,
  header,
  footer,
  background,
  scroll = true,
  refreshControl,
  contentStyle,
}: ScreenProps) {
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const { scrollViewProps, isHintVisible } = useScrollHint();
  const content = [styles.content, { paddingBottom: footer ? spacing.sm : bottomInset }, contentStyle];

  return (
    <View style={styles.screen}>
      {background && <View style={StyleSheet.absoluteFill}>{background}</View>}
      <KeyboardAvoidingView behavior="padding" style={[styles.body, { paddingTop: Math.max(top, spacing.sm) }]}>
        {header}
        {scroll ? (
          <View style={styles.body}>
            <ScrollView
              contentContainerStyle={content}
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={refreshControl !== undefined}
              indicatorStyle="white"
              refreshControl={refreshControl}
              {...scrollViewProps}
            >
              {children}
            </ScrollView>
            {footer && isHintVisible && <ScrollHint />}
          </View>
        ) : (
          <View style={[styles.body, content]}>{children}</View>
        )}
        {footer && <View style={[styles.footer, { paddingBottom: bottomInset }]}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  body: { flex: 1, pointerEvents: 'box-none' },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
  footer: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
});
