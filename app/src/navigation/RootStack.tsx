import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import type { Routes } from './routes';
import { TabsNavigator } from './TabsNavigator';

const Stack = createNativeStackNavigator<Routes>();

const OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // On the web a covered screen is otherwise `display: none`, and a list with no height renders every row.
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
};

export function RootStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={OPTIONS}>
      <Stack.Group>
        <Stack.Screen name="Tabs" component={TabsNavigator} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
