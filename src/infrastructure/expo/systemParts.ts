import AsyncStorage from '@react-native-async-storage/async-storage';
import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues, randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';

import type { ClockReading } from '../../domain/lockMachine';
import type { Device } from '../../domain/ports/device';
import { hexOf } from '../../domain/utils/hex';
import { createScheduler } from '../createScheduler';

const DEPARTURE_KEY = 'wentToBackgroundAt';

type SystemParts = Pick<
  Device,
  'clock' | 'scheduler' | 'random' | 'sha256' | 'presence' | 'departures'
>;

export function systemParts(): SystemParts {
  return {
    clock: { now: () => Date.now(), monotonic: () => performance.now() },
    scheduler: createScheduler(requestAnimationFrame),
    random: {
      uuid: () => randomUUID().toLowerCase(),
      hex: (bytes) => hexOf(getRandomValues(new Uint8Array(bytes))),
    },
    sha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    presence: {
      subscribe: (listener) => {
        const subscription = AppState.addEventListener('change', (state) => {
          if (state === 'background') listener('background');
          if (state === 'active') listener('foreground');
        });
        return () => subscription.remove();
      },
    },
    departures: {
      save: (departure) => AsyncStorage.setItem(DEPARTURE_KEY, JSON.stringify(departure)),
      load: async () =>
        JSON.parse((await AsyncStorage.getItem(DEPARTURE_KEY)) ?? 'null') as ClockReading | null,
    },
  };
}
