import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { HomeScreen } from '@/screens/HomeScreen';
import { ResortsScreen } from '@/screens/ResortsScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';

import { FloatingTabBar } from './FloatingTabBar';
import type { TabRouteParams } from './routes';

const Tabs = createBottomTabNavigator<TabRouteParams>();

export function TabNavigator() {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <FloatingTabBar {...props} />}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Resorts" component={ResortsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
