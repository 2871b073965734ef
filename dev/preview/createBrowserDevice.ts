import { browserFolder } from './browserFolder';
import { browserExchange, browserOtherApps, browserPhotoPicker } from './browserPickers';
import { settings } from './settings';
import type { Device } from '../../src/domain/ports/device';
import { openExpoDatabase } from '../../src/infrastructure/expo/expoDatabase';
import { resizeWithExpo } from '../../src/infrastructure/expo/expoResizer';
import { systemParts } from '../../src/infrastructure/expo/systemParts';

/** The phone's database driver, resizer and clock, with a browser's files and pickers. */
export function createBrowserDevice(): Device {
  // Sample records get a log of their own, so they never mix with typed ones.
  const base = settings.sampleJobs === null ? 'own' : 'sample';
  const log = localStorage.getItem(`${base}-log`) ?? base;
  const cache = browserFolder(`${log}/cache`);
  return {
    ...systemParts(),
    databaseFile: {
      open: () => openExpoDatabase(`${log}.db`),
      setAside: async (name) => {
        localStorage.setItem(`${base}-log`, `${base}-${name}`);
        window.location.reload();
      },
    },
    files: { kept: browserFolder(`${log}/kept`), cache, freeBytes: async () => settings.freeBytes },
    exchange: browserExchange(cache),
    otherApps: browserOtherApps,
    photoPicker: browserPhotoPicker(),
    resizePhoto: resizeWithExpo,
    // A browser cannot block screenshots. The setting is shown as it is on Android.
    privacy: { blocksScreenshots: true, apply: async () => undefined },
  };
}
