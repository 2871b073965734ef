import { Directory, File, Paths } from 'expo-file-system';

import { reportError } from '../../domain/errors';
import type { Folder } from '../../domain/ports/files';
import { PICKED_FOLDER } from '../../domain/storageLayout';

/** A content:// address is the album's original, which is never moved or deleted. */
export const isOwnCopy = (uri: string): boolean => !uri.startsWith('content:');

const folderOf = (jobId: string): string => `${PICKED_FOLDER}/${jobId}`;

/**
 * Takes the picker's copy out of the cache, which the system clears when space runs low.
 * The address it gives is relative, because iOS moves the app's folders on each update.
 */
export async function keepCopy(kept: Folder, jobId: string, uri: string): Promise<string> {
  if (!isOwnCopy(uri)) return uri;
  try {
    const path = `${folderOf(jobId)}/${new File(uri).name}`;
    await kept.moveIn(uri, path);
    return path;
  } catch (error) {
    reportError(error);
    // The import reads it where it is, and reports its own failure.
    return uri;
  }
}

export async function waitingCopies(kept: Folder, jobId: string): Promise<string[]> {
  return (await kept.list(folderOf(jobId))).map((name) => `${folderOf(jobId)}/${name}`);
}

/** Where the library puts its copies, and the camera its shot. */
export const PICKER_CACHE = 'ImagePicker';

export function filesInPickerCache(): File[] {
  const folder = new Directory(Paths.cache, PICKER_CACHE);
  return folder.exists ? folder.list().filter((entry) => entry instanceof File) : [];
}

export function locateCopy(uri: string): string {
  return uri.startsWith(`${PICKED_FOLDER}/`) ? new File(Paths.document, uri).uri : uri;
}
