import type { ReactElement } from 'react';

import { Bandal } from './src/Bandal';
import { createPhoneDevice } from './src/infrastructure/expo/createPhoneDevice';

export default function App(): ReactElement {
  return <Bandal createDevice={createPhoneDevice} />;
}
