import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { navigationRef } from '../navigation/navigationRef';
import type { Routes, TabRoutes } from '../navigation/routes';
import { Overlays } from '../ui';

type RouteName = keyof Routes | keyof TabRoutes;
const Stack = createNativeStackNavigator();

function Providers({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      {children}
      <Overlays />
    </GestureHandlerRootView>
  );
}

/** Renders a component with toasts and dialogs. */
export function renderUi(element: ReactElement) {
  return render(element, { wrapper: Providers });
}

/** Renders the given screens in a real stack, starting on the first. `navigationRef` tells where a tap led. */
export function renderScreens(screens: Partial<Record<RouteName, ComponentType<any>>>, params?: object) {
  return renderUi(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(screens).map(([name, component], index) => (
          <Stack.Screen key={name} name={name} component={component} initialParams={index === 0 ? params : undefined} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>,
  );
}
