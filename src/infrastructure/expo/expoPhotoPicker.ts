import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import {
  getCameraPermissionsAsync,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  PermissionStatus,
  requestCameraPermissionsAsync,
  type CameraPermissionResponse,
  type ImagePickerAsset,
  type ImagePickerOptions,
} from 'expo-image-picker';
import { Linking } from 'react-native';

import { hasCode } from './errorCodes';
import {
  filesInPickerCache,
  isOwnCopy,
  keepCopy,
  locateCopy,
  PICKER_CACHE,
  waitingCopies,
} from './pickedCopies';
import type { Files } from '../../domain/ports/files';
import type { CameraAccess, PhotoPicker, PickedPhoto } from '../../domain/ports/photos';
import { PICKED_FOLDER } from '../../domain/storageLayout';

// Full quality, since the resizer does the one lossy encoding.
const OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1, exif: true };

function accessOf({ granted, status, canAskAgain }: CameraPermissionResponse): CameraAccess {
  if (granted) return 'granted';
  if (status === PermissionStatus.UNDETERMINED) return 'unasked';
  return canAskAgain ? 'denied' : 'blocked';
}

export function expoPhotoPicker({ kept, cache }: Files): PhotoPicker {
  const photosOf = (
    jobId: string,
    { assets }: { assets: Pick<ImagePickerAsset, 'uri' | 'exif'>[] | null },
  ): Promise<PickedPhoto[]> =>
    Promise.all(
      (assets ?? []).map(async ({ uri, exif }) => {
        const time: unknown = exif?.DateTimeOriginal;
        return {
          uri: await keepCopy(kept, jobId, uri),
          exifTime: typeof time === 'string' ? time : null,
        };
      }),
    );

  return {
    cameraAccess: async () => accessOf(await getCameraPermissionsAsync()),
    askForCamera: async () => accessOf(await requestCameraPermissionsAsync()),
    takePhoto: async (jobId) => {
      try {
        return photosOf(jobId, await launchCameraAsync(OPTIONS));
      } catch (error) {
        if (hasCode(error, 'ERR_MISSING_CAMERA_PERMISSION', 'ERR_USER_REJECTED_PERMISSIONS')) {
          return 'blocked';
        }
        throw error;
      }
    },
    chooseFromAlbum: async (limit, jobId) =>
      photosOf(
        jobId,
        await launchImageLibraryAsync({
          ...OPTIONS,
          allowsMultipleSelection: limit > 1,
          selectionLimit: limit,
          orderedSelection: true,
        }),
      ),
    interruptedPick: async (jobId) => {
      const waiting = (await waitingCopies(kept, jobId)).map((uri) => ({ uri, exifTime: null }));
      const pending = await getPendingResultAsync();
      // A process killed for memory has no pending result, but the camera still wrote its file.
      const result =
        pending && 'assets' in pending
          ? pending
          : { assets: filesInPickerCache().filter((file) => file.size > 0) };
      return [...waiting, ...(await photosOf(jobId, result))];
    },
    openSettings: () => Linking.openSettings(),
    locateCopy,
    readCopy: async (uri) => new File(locateCopy(uri)).bytes(),
    discardCopy: async (uri) => {
      const copy = isOwnCopy(uri) ? new File(locateCopy(uri)) : null;
      if (copy?.exists) copy.delete();
    },
    discardStaleCopies: async (stillNeeded) => {
      for (const file of filesInPickerCache()) {
        if (!stillNeeded.some((uri) => uri.endsWith(`${PICKER_CACHE}/${file.name}`))) file.delete();
      }
    },
    discardAllCopies: async () => {
      await kept.remove(PICKED_FOLDER);
      await cache.remove(PICKER_CACHE);
      await cache.remove('ImageManipulator');
      await Image.clearMemoryCache();
      await Image.clearDiskCache();
    },
  };
}
