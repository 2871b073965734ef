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
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Linking } from 'react-native';

import { hasCode } from './errorCodes';
import { isOwnCopy, keepCopy, locateCopy, waitingCopies } from './pickedCopies';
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
  const photosOf = (jobId: string, { assets }: ImagePickerResult): Promise<PickedPhoto[]> =>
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
      const result = await getPendingResultAsync();
      return result && 'assets' in result
        ? [...waiting, ...(await photosOf(jobId, result))]
        : waiting;
    },
    openSettings: () => Linking.openSettings(),
    readCopy: async (uri) => new File(locateCopy(uri)).bytes(),
    discardCopy: async (uri) => {
      const copy = isOwnCopy(uri) ? new File(locateCopy(uri)) : null;
      if (copy?.exists) copy.delete();
    },
    discardAllCopies: async () => {
      await kept.remove(PICKED_FOLDER);
      await cache.remove('ImagePicker');
      await cache.remove('ImageManipulator');
      await Image.clearMemoryCache();
      await Image.clearDiskCache();
    },
  };
}
