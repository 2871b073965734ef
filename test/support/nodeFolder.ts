import fs from 'node:fs';
import path from 'node:path';

import type { Folder } from '../../src/domain/ports/files';

export const bytesIn = (folder: string): number =>
  fs
    .readdirSync(folder, { recursive: true })
    .map((name) => fs.statSync(path.join(folder, name)))
    .reduce((sum, stat) => sum + (stat.isFile() ? stat.size : 0), 0);

/** A real folder. A file's address is its absolute path. */
export function nodeFolder(root: string): Folder {
  const at = (relative: string) => path.join(root, relative);
  const statOf = (relative: string) => fs.statSync(at(relative), { throwIfNoEntry: false });
  const prepared = (relative: string) => {
    fs.mkdirSync(path.dirname(at(relative)), { recursive: true });
    return at(relative);
  };
  return {
    locate: async (file) => (fs.existsSync(at(file)) ? at(file) : null),
    size: async (file) => statOf(file)?.size ?? 0,
    folderSize: async (folder) => (statOf(folder) ? bytesIn(at(folder)) : 0),
    list: async (folder) => (statOf(folder)?.isDirectory() ? fs.readdirSync(at(folder)) : []),
    remove: async (file) => fs.rmSync(at(file), { recursive: true, force: true }),
    moveIn: async (source, file) => fs.renameSync(source, prepared(file)),
    copyIn: async (source, file) => {
      fs.copyFileSync(source, prepared(file));
      return at(file);
    },
    readBase64: async (file) => fs.readFileSync(at(file), 'base64'),
    writeBase64: async (file, base64) => fs.writeFileSync(prepared(file), base64, 'base64'),
    openReader: async (file) => {
      const handle = fs.openSync(at(file), 'r');
      return {
        read: async (length) => {
          const bytes = new Uint8Array(length);
          return bytes.subarray(0, fs.readSync(handle, bytes));
        },
        close: async () => fs.closeSync(handle),
      };
    },
    openWriter: async (file) => {
      const handle = fs.openSync(prepared(file), 'w');
      return {
        write: async (text) => fs.writeFileSync(handle, text),
        close: async () => fs.closeSync(handle),
      };
    },
  };
}
