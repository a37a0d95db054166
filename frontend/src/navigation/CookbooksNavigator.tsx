import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { CookbookDetailScreen } from '@/screens/cookbooks/CookbookDetailScreen';
import { CookbooksScreen } from '@/screens/cookbooks/CookbooksScreen';
import type { CookbooksStackParamList } from './types';

const Stack = createNativeStackNavigator<CookbooksStackParamList>();

/** A stack inside the Cookbooks tab, so that Cookbook Detail keeps the tab bar. */
export function CookbooksNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="CookbookList" component={CookbooksScreen} />
      <Stack.Screen name="CookbookDetail" component={CookbookDetailScreen} />
    </Stack.Navigator>
  );
}
