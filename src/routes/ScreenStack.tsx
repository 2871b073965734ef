import {
  NavigationContainer,
  type InitialState,
  type NavigationState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { ScreenTable } from './screens';
import { ToastHost } from '../feedback/ToastHost';
import { navigationTheme } from '../theme/libraryThemes';

const Stack = createNativeStackNavigator();

interface Props {
  screens: ScreenTable;
  initialState: InitialState | undefined;
  onStateChange?: (state: NavigationState | undefined) => void;
}

/** A stack with its own history and toasts. Unmounting it leaves nothing of either. */
export function ScreenStack({ screens, ...history }: Props): ReactElement {
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }} {...history}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation, fullScreenGestureEnabled: false }}
      >
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} />
        ))}
      </Stack.Navigator>
      <ToastHost />
    </NavigationContainer>
  );
}
