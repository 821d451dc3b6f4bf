import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { BlurTargetView } from 'expo-blur';
import { type ReactNode, type RefObject, useCallback, useRef, useState } from 'react';
import { StyleSheet, type View } from 'react-native';

import { HomeScreen } from '@/screens/HomeScreen';
import { ResortsScreen } from '@/screens/ResortsScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';

import { FloatingTabBar } from './FloatingTabBar';
import type { TabRouteParams } from './routes';

const Tabs = createBottomTabNavigator<TabRouteParams>();

interface ScreenBlurTargetProps {
  onFocus: (blurTarget: RefObject<View | null>) => void;
  children: ReactNode;
}

/** Each screen is a target of its own, because a target must not contain the `BlurView` that draws it. */
function ScreenBlurTarget({ onFocus, children }: ScreenBlurTargetProps) {
  const targetRef = useRef<View>(null);
  useFocusEffect(useCallback(() => onFocus(targetRef), [onFocus]));

  return (
    <BlurTargetView ref={targetRef} style={styles.blurTarget}>
      {children}
    </BlurTargetView>
  );
}

export function TabNavigator() {
  const [blurTarget, setBlurTarget] = useState<RefObject<View | null>>();

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenBlurTarget onFocus={setBlurTarget}>{children}</ScreenBlurTarget>}
      tabBar={(props) => <FloatingTabBar {...props} blurTarget={blurTarget} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Resorts" component={ResortsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  blurTarget: { flex: 1 },
});
