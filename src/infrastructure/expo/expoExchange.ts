import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { hasCode } from './errorCodes';
import { vacantFile } from './expoFiles';
import { findShareMany } from './shareMany';
import type { FileExchange } from '../../domain/ports/files';

async function copyFromProvider(uri: string, size: number, path: string): Promise<void> {
  await new File(uri).copy(vacantFile(Paths.cache, path));
  // `copy` trusts the size that the provider reports. The older call reads to the end.
  const copied = new File(Paths.cache, path).size;
  if (copied === 0 || copied !== size) {
    await copyAsync({ from: uri, to: vacantFile(Paths.cache, path).uri });
  }
}

async function saveToFolder(uri: string): Promise<boolean> {
  let folder: Directory;
  try {
    folder = await Directory.pickDirectoryAsync();
  } catch (error) {
    if (hasCode(error, 'ERR_PICKER_CANCELLED')) return false;
    throw error;
  }
  const { name, size } = new File(uri);
  const before = folder.list();
  if (before.some((entry) => entry.name === name && entry.size === size)) return true;
  // Some providers list ids in place of names, so the copy is known by being new.
  const findCopy = (): File | Directory | undefined =>
    folder.list().find((entry) => !before.some((old) => old.uri === entry.uri));
  try {
    await new File(uri).copy(folder);
    if (findCopy()?.size !== size) throw new Error('The copy is incomplete');
    return true;
  } catch (error) {
    // Half a backup must not pass for a whole one.
    const partial = findCopy();
    if (partial?.name === name) partial.delete();
    throw error;
  }
}

export function expoExchange(): FileExchange {
  const isAndroid = Platform.OS === 'android';
  return {
    pick: async () => {
      // Messengers change a file's type, and a filter would grey the backup out.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
      if (!assets?.[0]) return null;
      const { uri } = assets[0];
      const size = assets[0].size ?? 0;
      // Android hands over the user's own file. iOS hands over a copy that is ours to move.
      return {
        size,
        needsCopy: isAndroid,
        bringIntoCache: async (path) =>
          isAndroid
            ? copyFromProvider(uri, size, path)
            : new File(uri).move(vacantFile(Paths.cache, path)),
      };
    },
    share: (uri, mimeType) => shareAsync(uri, { mimeType }),
    shareMany: findShareMany(),
    saveToFolder: isAndroid ? saveToFolder : undefined,
  };
}
