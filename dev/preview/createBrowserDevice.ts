import { browserDatabaseFile } from './browserDatabaseFile';
import { browserFolder } from './browserFolder';
import { browserExchange, browserOtherApps, browserPhotoPicker } from './browserPickers';
import { settings } from './settings';
import type { Device } from '../../src/domain/ports/device';
import { resizeWithExpo } from '../../src/infrastructure/expo/expoResizer';
import { systemParts } from '../../src/infrastructure/expo/systemParts';

/** The phone's database driver, resizer and clock, with a browser's files and pickers. */
export function createBrowserDevice(): Device {
  // Sample records get a log of their own, so they never mix with typed ones.
  const log = settings.sampleJobs === null ? 'own' : 'sample';
  const [kept, cache] = [browserFolder(`${log}/kept`), browserFolder(`${log}/cache`)];
  return {
    ...systemParts(),
    databaseFile: browserDatabaseFile(log, kept),
    files: { kept, cache, freeBytes: async () => settings.freeBytes },
    exchange: browserExchange(cache),
    otherApps: browserOtherApps,
    photoPicker: browserPhotoPicker(),
    resizePhoto: resizeWithExpo,
    // A browser cannot block screenshots. The setting is shown as it is on Android.
    privacy: { blocksScreenshots: true, apply: async () => undefined },
  };
}
