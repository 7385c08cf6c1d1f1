import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { ignoreRepeatedPush } from './ignoreRepeatedPush';
import type { AppRoutes, ScreenProps } from '../types/routes';

export type ScreenMap<Routes extends Partial<AppRoutes>> = {
  [Name in keyof Routes & keyof AppRoutes]: {
    component: ComponentType<ScreenProps<Name>>;
    /** A form slides up. It is no native modal, which would cover sheets and toasts. */
    isForm?: boolean;
  };
};

export interface ScreenStackProps {
  /** The first screen is the initial one. */
  screens: Partial<ScreenMap<AppRoutes>>;
}

const Stack = createNativeStackNavigator();

export default function ScreenStack({ screens }: ScreenStackProps): ReactNode {
  // The platform adapts only its default transition to this setting.
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} UNSTABLE_router={ignoreRepeatedPush}>
      {Object.entries(screens).map(([name, { component, isForm }]) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component as ComponentType}
          options={{ animation: isForm && !isMotionReduced ? 'slide_from_bottom' : 'default' }}
        />
      ))}
    </Stack.Navigator>
  );
}
