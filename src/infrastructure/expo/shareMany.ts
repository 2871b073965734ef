import { TurboModuleRegistry } from 'react-native';
import type Share from 'react-native-share';

import type { FileExchange } from '../../domain/ports/files';

/** Undefined where the library's native part is missing, as in Expo Go: it would throw on import. */
export function findShareMany(): FileExchange['shareMany'] {
  if (!TurboModuleRegistry.get('RNShare')) return undefined;
  return async (urls, type) => {
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    const library = require('react-native-share') as { default: typeof Share };
    await library.default.open({ urls, type, failOnCancel: false });
  };
}
