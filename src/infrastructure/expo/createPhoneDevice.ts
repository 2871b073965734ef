import { expoExchange } from './expoExchange';
import { expoDatabaseFile, expoFiles } from './expoFiles';
import { expoPhotoPicker } from './expoPhotoPicker';
import { expoPrivacy } from './expoPrivacy';
import { resizeWithExpo } from './expoResizer';
import { otherApps } from './otherApps';
import { locateCopy } from './pickedCopies';
import { systemParts } from './systemParts';
import type { Device } from '../../domain/ports/device';

export function createPhoneDevice(): Device {
  const files = expoFiles();
  return {
    ...systemParts(),
    files,
    otherApps,
    databaseFile: expoDatabaseFile,
    exchange: expoExchange(),
    photoPicker: expoPhotoPicker(files),
    resizePhoto: (uri) => resizeWithExpo(locateCopy(uri)),
    privacy: expoPrivacy(),
  };
}
