import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { CallEndedSheet } from '@/components/call/CallEndedSheet';
import { OutOfMinutesSheet } from '@/components/plans/OutOfMinutesSheet';
import { useSettings } from '@/hooks/useSettings';
import { CallScreen } from '@/screens/CallScreen';
import { CreateRoomScreen } from '@/screens/CreateRoomScreen';
import { DisplayNameScreen } from '@/screens/DisplayNameScreen';
import { JoinRoomScreen } from '@/screens/JoinRoomScreen';
import { OnboardingScreen } from '@/screens/OnboardingScreen';
import { PrivacyScreen } from '@/screens/PrivacyScreen';
import { colors } from '@/theme';

import { aboutScreens } from './aboutRoutes';
import { cameraScreens } from './cameraRoutes';
import { locationScreens } from './locationRoutes';
import { plansScreens } from './plansRoutes';
import { pocketScreens } from './pocketRoutes';
import { powderScreens } from './powderRoutes';
import type { RootRouteParams } from './routes';
import type { ScreenMap } from './screenMap';
import { staffScreens } from './staffRoutes';
import { TabNavigator } from './TabNavigator';
import { useInviteLinks } from './useInviteLinks';

const Stack = createNativeStackNavigator<RootRouteParams>();

/** The first entry is the initial route. */
const screens: ScreenMap<Omit<RootRouteParams, 'Onboarding'>> = {
  Tabs: TabNavigator,
  CreateRoom: CreateRoomScreen,
  JoinRoom: JoinRoomScreen,
  Call: CallScreen,
  DisplayName: DisplayNameScreen,
  Privacy: PrivacyScreen,
  ...aboutScreens,
  ...cameraScreens,
  ...locationScreens,
  ...plansScreens,
  ...pocketScreens,
  ...powderScreens,
  ...staffScreens,
};
const screenNames = Object.keys(screens) as (keyof typeof screens)[];

const navigationTheme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.primary, background: colors.background, card: colors.background },
};

export function RootNavigator() {
  const navigationRef = useNavigationContainerRef<RootRouteParams>();
  const hasCompletedOnboarding = useSettings((settings) => settings.hasCompletedOnboarding);
  const isMotionReduced = useReducedMotion();
  const [isReady, setIsReady] = useState(false);
  useInviteLinks(navigationRef, isReady && hasCompletedOnboarding);

  function getAnimation(routeName: keyof RootRouteParams) {
    if (isMotionReduced) return 'fade';
    return routeName === 'Call' ? 'slide_from_bottom' : 'default';
  }

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme} onReady={() => setIsReady(true)}>
      <BottomSheetModalProvider>
        <Stack.Navigator
          screenOptions={({ route }) => ({
            headerShown: false,
            // On by default from iOS 26, where it would take over a finger that slides off the talk button.
            fullScreenGestureEnabled: false,
            animation: getAnimation(route.name),
          })}
        >
          {hasCompletedOnboarding ? (
            screenNames.map((name) => <Stack.Screen key={name} name={name} component={screens[name]} />)
          ) : (
            <Stack.Screen name="Onboarding" component={OnboardingScreen} />
          )}
        </Stack.Navigator>
        <CallEndedSheet />
        <OutOfMinutesSheet navigationRef={navigationRef} />
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
