import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import type { ScreenMap } from './routeTypes';

const Stack = createNativeStackNavigator();

/** The first screen is the initial one. Screens draw their own headers. */
export function StackNavigator({ screens }: { screens: ScreenMap }): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
