import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import App from './App';
import { setErrorReporter } from './src/domain/errors';

// A release prints nothing: a message could quote a record, and other tools can read the log.
// eslint-disable-next-line no-console
if (__DEV__) setErrorReporter(console.error);

void preventAutoHideAsync();
registerRootComponent(App);
