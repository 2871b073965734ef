import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { openExpoDatabase } from './expoDatabase';
import type { DatabaseFile } from '../../domain/ports/database';
import type { Files, Folder } from '../../domain/ports/files';
import { DATABASE_NAME, LOG_FOLDER } from '../../domain/storageLayout';

/** A place for a file to be moved or copied to: its folder exists and the file does not. */
export function vacantFile(root: Directory, path: string): File {
  const file = new File(root, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  if (file.exists) file.delete();
  return file;
}

function expoFolder(root: Directory): Folder {
  const emptyFile = (path: string): File => {
    const file = vacantFile(root, path);
    file.create();
    return file;
  };

  return {
    locate: async (path) => {
      const file = new File(root, path);
      return file.exists ? file.uri : null;
    },
    size: async (path) => {
      const file = new File(root, path);
      return file.exists ? file.size : 0;
    },
    folderSize: async (path) => {
      const folder = new Directory(root, path);
      return folder.exists ? (folder.size ?? 0) : 0;
    },
    list: async (path) => {
      const folder = new Directory(root, path);
      return folder.exists ? folder.list().map((entry) => entry.name) : [];
    },
    remove: async (path) => {
      const { exists, isDirectory } = Paths.info(Paths.join(root, path));
      if (exists) (isDirectory ? new Directory(root, path) : new File(root, path)).delete();
    },
    moveIn: async (sourceUri, path) => new File(sourceUri).move(vacantFile(root, path)),
    copyIn: async (sourceUri, path) => {
      const copy = vacantFile(root, path);
      await new File(sourceUri).copy(copy);
      return copy.uri;
    },
    readBase64: async (path) => new File(root, path).base64(),
    writeBase64: async (path, base64) => emptyFile(path).write(base64, { encoding: 'base64' }),
    openReader: async (path) => {
      const handle = new File(root, path).open(FileMode.ReadOnly);
      return {
        read: async (length) => handle.readBytes(length),
        close: async () => handle.close(),
      };
    },
    openWriter: async (path) => {
      const handle = emptyFile(path).open(FileMode.WriteOnly);
      return {
        write: async (text) => handle.writeBytes(new TextEncoder().encode(text)),
        close: async () => handle.close(),
      };
    },
  };
}

export function expoFiles(): Files {
  return {
    kept: expoFolder(Paths.document),
    cache: expoFolder(Paths.cache),
    freeBytes: async () => Paths.availableDiskSpace ?? null,
  };
}

export const expoDatabaseFile: DatabaseFile = {
  open: async (name = DATABASE_NAME) => {
    const folder = new Directory(Paths.document, LOG_FOLDER);
    folder.create({ idempotent: true });
    return openExpoDatabase(name, folder.uri);
  },
};
