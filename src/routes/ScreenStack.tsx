import {
  NavigationContainer,
  createNavigationContainerRef,
  type InitialState,
  type NavigationContainerRefWithCurrent,
  type NavigationState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ComponentType, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { RouteParams } from './routeParams';
import type { ScreenTable } from './screens';
import { createToaster, ToasterContext, type Toaster } from '../feedback/toaster';
import { navigationTheme } from '../theme/libraryThemes';

const Stack = createNativeStackNavigator();

interface Props {
  screens: ScreenTable;
  initialState: InitialState | undefined;
  onStateChange?: (state: NavigationState | undefined) => void;
}

function createContainer(): {
  container: NavigationContainerRefWithCurrent<RouteParams>;
  toaster: Toaster;
} {
  const container = createNavigationContainerRef<RouteParams>();
  const toaster = createToaster(() =>
    container.isReady() ? container.getCurrentRoute()?.key : undefined,
  );
  return { container, toaster };
}

/** A stack with its own history and toasts. Unmounting it leaves nothing of either. */
export function ScreenStack({ screens, initialState, onStateChange }: Props): ReactElement {
  const animation = useReducedMotion() ? 'none' : 'default';
  const [{ container, toaster }] = useState(createContainer);
  return (
    <ToasterContext value={toaster}>
      <NavigationContainer
        ref={container}
        theme={navigationTheme}
        documentTitle={{ enabled: false }}
        initialState={initialState}
        onStateChange={(state) => {
          toaster.hideIfLeft();
          onStateChange?.(state);
        }}
      >
        <Stack.Navigator
          screenOptions={{ headerShown: false, animation, fullScreenGestureEnabled: false }}
        >
          {Object.entries(screens).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component as ComponentType} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </ToasterContext>
  );
}
