import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import type { Device } from './domain/ports/device';
import { TapShield } from './feedback/TapShield';
import { createLauncher } from './infrastructure/createLauncher';
import { asCell, createLockStore } from './redux/lockStore';
import { LaunchGate } from './routes/LaunchGate';
import { layout } from './theme/layout';
import { paperTheme } from './theme/libraryThemes';

/** The whole app, on the device that it is given. */
export function Bandal({ createDevice }: { createDevice: () => Device }): ReactElement {
  const [store] = useState(createLockStore);
  const [launcher] = useState(() => createLauncher(createDevice(), asCell(store)));
  return (
    <GestureHandlerRootView style={layout.fill}>
      <StoreProvider store={store}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeProvider theme={paperTheme}>
              <StatusBar style="dark" />
              <LaunchGate launcher={launcher} />
              <TapShield />
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </StoreProvider>
    </GestureHandlerRootView>
  );
}
