// expo-file-system over a real folder, with the awkward behaviour of its Kotlin and Swift.
import fs from 'node:fs';
import path from 'node:path';

import { Platform } from 'react-native';

import { bytesIn } from '../support/nodeFolder';
import { TestPhone } from '../support/TestPhone';

/** What the tests decide. `content://` addresses lead into the disk's `provider` folder. */
export const system = {
  disk: new TestPhone(),
  providerReportsSize: true,
  pickedFolder: null,
  capacity: null,
  sqliteWhenFull: 'database or disk is full',
};

/** Other apps take all the space that is free now. */
export const fillDisk = () => (system.capacity = bytesIn(system.disk.root));

export function needRoom(bytes, message = 'No space left on device') {
  if (bytes > Paths.availableDiskSpace) throw new Error(message);
}

export const pathOf = (uri) =>
  decodeURIComponent(uri)
    .replace('file://', '')
    .replace('content:/', `${system.disk.root}/provider`);
// Addresses are percent-encoded. The library leaves brackets as they are, and Android refuses them.
function join(first, ...names) {
  if (Platform.OS === 'android' && /[[\]|^]/.test(names.join()))
    throw new Error('Illegal character in path');
  return [first.uri ?? first, ...names.map(encodeURI)]
    .map((part) => part.replace(/\/$/, ''))
    .join('/');
}
const statOf = (uri) => fs.statSync(pathOf(uri), { throwIfNoEntry: false });
const later = () => new Promise((resolve) => setImmediate(resolve));

class Entry {
  uri: string;

  constructor(...parts) {
    this.uri = join(...parts);
  }
  get name() {
    return decodeURIComponent(path.basename(this.uri));
  }
  get parentDirectory() {
    return new Directory(path.dirname(this.uri));
  }
  delete() {
    fs.rmSync(pathOf(this.uri), { recursive: true });
  }
  async move(destination) {
    const target = await this.targetIn(destination);
    fs.renameSync(pathOf(this.uri), pathOf(target));
    this.uri = target;
  }
  async targetIn(destination) {
    await later();
    const target =
      destination instanceof Directory && destination.exists
        ? join(destination, this.name)
        : destination.uri;
    if (statOf(target)) throw new Error('Destination already exists');
    return target;
  }
}

export class Directory extends Entry {
  static async pickDirectoryAsync() {
    if (system.pickedFolder) return new Directory(system.pickedFolder);
    throw Object.assign(new Error('Cancelled'), { code: 'ERR_PICKER_CANCELLED' });
  }
  get exists() {
    return statOf(this.uri)?.isDirectory() ?? false;
  }
  get size() {
    return bytesIn(pathOf(this.uri));
  }
  create({ intermediates = false, idempotent = false } = {}) {
    if (!this.exists) fs.mkdirSync(pathOf(this.uri), { recursive: intermediates });
    else if (!idempotent) throw new Error('Directory already exists');
  }
  list() {
    return fs
      .readdirSync(pathOf(this.uri), { withFileTypes: true })
      .map((entry) => new (entry.isFile() ? File : Directory)(this, entry.name));
  }
}

export class File extends Entry {
  get exists() {
    return statOf(this.uri)?.isFile() ?? false;
  }
  get size() {
    return this.exists ? statOf(this.uri).size : null;
  }
  create() {
    fs.writeFileSync(pathOf(this.uri), '', { flag: 'wx' });
  }
  write(text, { encoding }) {
    fs.writeFileSync(pathOf(this.uri), text, encoding);
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(pathOf(this.uri)));
  }
  async base64() {
    return fs.readFileSync(pathOf(this.uri), 'base64');
  }
  async copy(destination) {
    const looksEmpty = this.uri.startsWith('content:') && !system.providerReportsSize;
    fs.writeFileSync(
      pathOf(await this.targetIn(destination)),
      looksEmpty ? '' : fs.readFileSync(pathOf(this.uri)),
    );
  }
  open(mode) {
    if (this.uri.startsWith('content:')) throw new Error('The descriptor was closed');
    if (mode === 'w' && Platform.OS === 'android' && !this.exists) this.create();
    // Opening to write does not truncate.
    const handle = fs.openSync(pathOf(this.uri), mode === 'w' ? 'r+' : 'r');
    return {
      readBytes(length) {
        const bytes = new Uint8Array(length);
        return bytes.subarray(0, fs.readSync(handle, bytes));
      },
      writeBytes: (bytes) => {
        needRoom(bytes.length);
        fs.writeFileSync(handle, bytes);
      },
      close: () => fs.closeSync(handle),
    };
  }
}

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

function systemFolder(name) {
  const folder = new Directory(`file://${system.disk.root}`, name);
  folder.create({ idempotent: true });
  return folder;
}

export const Paths = {
  get document() {
    return systemFolder('kept');
  },
  get cache() {
    return systemFolder('cache');
  },
  get availableDiskSpace() {
    return system.capacity === null ? 1e10 : system.capacity - bytesIn(system.disk.root);
  },
  join,
  info: (uri) => ({
    exists: statOf(uri) !== undefined,
    isDirectory: statOf(uri)?.isDirectory() ?? null,
  }),
};

/** From `expo-file-system/legacy`. */
export const copyAsync = async ({ from, to }) => fs.copyFileSync(pathOf(from), pathOf(to));
