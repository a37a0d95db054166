import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { CartScreen } from '@/screens/cart/CartScreen';
import { LibraryScreen } from '@/screens/library/LibraryScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { CookbooksNavigator } from './CookbooksNavigator';
import { FloatingTabBar } from './FloatingTabBar';
import type { TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <FloatingTabBar {...props} />}>
      <Tabs.Screen name="Library" component={LibraryScreen} />
      <Tabs.Screen name="Cookbooks" component={CookbooksNavigator} />
      <Tabs.Screen name="Cart" component={CartScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
