import {
  allowScreenCaptureAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenPrivacy } from '../../domain/ports/device';

const FULL_BLUR = 1;

export function expoPrivacy(): ScreenPrivacy {
  const isAndroid = Platform.OS === 'android';
  let applied: boolean | undefined;
  return {
    blocksScreenshots: isAndroid,
    apply: async (allowScreenshots) => {
      if (applied === allowScreenshots) return;
      if (isAndroid) {
        // The library skips a repeated request, yet a recreated activity has lost the flag.
        await allowScreenCaptureAsync();
        if (!allowScreenshots) await preventScreenCaptureAsync();
      } else {
        await enableAppSwitcherProtectionAsync(FULL_BLUR);
      }
      applied = allowScreenshots;
    },
  };
}
