import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactElement, type ReactNode, Suspense } from 'react';
import type { ScreenMap } from './routeTypes';

const Stack = createNativeStackNavigator();

/** Just after start-up, a screen suspends until the records that it reads are off the disk. */
export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <Suspense>{children}</Suspense>;
}

/** The first screen is the initial one. Screens draw their own headers. */
export function StackNavigator({ screens }: { screens: ScreenMap }): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
