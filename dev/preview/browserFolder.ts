import type { Folder } from '../../src/domain/ports/files';

function orNull(error: DOMException): null {
  if (error.name === 'NotFoundError' || error.name === 'TypeMismatchError') return null;
  throw error;
}

function base64Of(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^[^,]*,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

async function bytesIn(folder: FileSystemDirectoryHandle): Promise<number> {
  let bytes = 0;
  for await (const entry of folder.values()) {
    if (entry instanceof FileSystemFileHandle) bytes += (await entry.getFile()).size;
    if (entry instanceof FileSystemDirectoryHandle) bytes += await bytesIn(entry);
  }
  return bytes;
}

export interface BrowserFolder extends Folder {
  put(path: string, blob: Blob): Promise<void>;
}

/** A browser's file address has no name in it, and a download needs one. */
export const fileNames = new Map<string, string>();

/** A real folder in the browser's private file system, so files outlast a reload. */
export function browserFolder(root: string): BrowserFolder {
  const addresses = new Map<string, string>();

  async function directory(path: string, create = false): Promise<FileSystemDirectoryHandle> {
    let handle = await navigator.storage.getDirectory();
    for (const name of `${root}/${path}`.split('/').filter(Boolean)) {
      handle = await handle.getDirectoryHandle(name, { create });
    }
    return handle;
  }
  const nameOf = (path: string): string => path.slice(path.lastIndexOf('/') + 1);
  const parentOf = (path: string): string => path.slice(0, -nameOf(path).length);
  const handleOf = async (path: string, create = false): Promise<FileSystemFileHandle> =>
    (await directory(parentOf(path), create)).getFileHandle(nameOf(path), { create });
  const fileAt = async (path: string): Promise<File> => (await handleOf(path)).getFile();

  async function writable(path: string): Promise<FileSystemWritableFileStream> {
    addresses.delete(path);
    return (await handleOf(path, true)).createWritable();
  }
  const put = async (path: string, blob: Blob): Promise<void> =>
    blob.stream().pipeTo(await writable(path));
  const putFrom = async (uri: string, path: string): Promise<void> =>
    put(path, await (await fetch(uri)).blob());

  async function remove(path: string): Promise<void> {
    addresses.delete(path);
    await directory(parentOf(path))
      .then((parent) => parent.removeEntry(nameOf(path), { recursive: true }))
      .catch(orNull);
  }

  function addressOf(path: string, file: File): string {
    const uri = addresses.get(path) ?? URL.createObjectURL(file);
    addresses.set(path, uri);
    fileNames.set(uri, file.name);
    return uri;
  }

  return {
    put,
    locate: async (path) => {
      const file = await fileAt(path).catch(orNull);
      return file && addressOf(path, file);
    },
    copyIn: async (sourceUri, path) => {
      await putFrom(sourceUri, path);
      return addressOf(path, await fileAt(path));
    },
    size: async (path) => (await fileAt(path).catch(orNull))?.size ?? 0,
    folderSize: async (path) => (await directory(path).then(bytesIn, orNull)) ?? 0,
    list: async (path) => {
      const folder = await directory(path).catch(orNull);
      return folder ? Array.fromAsync(folder.keys()) : [];
    },
    remove,
    moveIn: async (sourceUri, path) => {
      await putFrom(sourceUri, path);
      URL.revokeObjectURL(sourceUri);
      const [source] = [...addresses].find(([, uri]) => uri === sourceUri) ?? [];
      if (source !== undefined) await remove(source);
    },
    readBase64: async (path) => base64Of(await fileAt(path)),
    writeBase64: (path, base64) => putFrom(`data:;base64,${base64}`, path),
    openReader: async (path) => {
      const file = await fileAt(path);
      let offset = 0;
      return {
        read: async (length) =>
          new Uint8Array(await file.slice(offset, (offset += length)).arrayBuffer()),
        close: async () => undefined,
      };
    },
    openWriter: async (path) => {
      const stream = await writable(path);
      return { write: (text) => stream.write(text), close: () => stream.close() };
    },
  };
}
