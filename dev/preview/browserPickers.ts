import { parse } from 'exifr/dist/lite.esm.js';

import { fileNames, type BrowserFolder } from './browserFolder';
import { settings } from './settings';
import type { OtherApps } from '../../src/domain/ports/device';
import type { FileExchange } from '../../src/domain/ports/files';
import type { CameraAccess, PhotoPicker, PickedPhoto } from '../../src/domain/ports/photos';

type ChooserOptions = Partial<Pick<HTMLInputElement, 'accept' | 'capture' | 'multiple'>>;

function chooseFiles(options: ChooserOptions): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    ...options,
  });
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  }).finally(() => input.remove());
}

async function asPickedPhoto(file: File): Promise<PickedPhoto> {
  const tags = await parse(file, { reviveValues: false }).catch(() => undefined);
  return { uri: URL.createObjectURL(file), exifTime: tags?.DateTimeOriginal ?? null };
}

async function choosePhotos(options: ChooserOptions): Promise<PickedPhoto[]> {
  return Promise.all((await chooseFiles({ accept: 'image/*', ...options })).map(asPickedPhoto));
}

/** Both the camera and the album are the file chooser. "Open settings" grants the camera. */
export function browserPhotoPicker(): PhotoPicker {
  let access = (settings.camera ?? 'granted') as CameraAccess;
  return {
    cameraAccess: async () => access,
    askForCamera: async () => access,
    takePhoto: () => choosePhotos({ capture: 'environment' }),
    chooseFromAlbum: (limit) => choosePhotos({ multiple: limit > 1 }),
    interruptedPick: async () => [],
    openSettings: async () => {
      access = 'granted';
    },
    readCopy: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
    discardCopy: async (uri) => URL.revokeObjectURL(uri),
    locateCopy: (uri) => uri,
    discardStaleCopies: async () => undefined,
    discardAllCopies: async () => undefined,
  };
}

// Chromium drops downloads past ten in a second.
const BETWEEN_DOWNLOADS_MS = 150;

function download(href: string, name = fileNames.get(href)): void {
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

/** A message is a download too. The browser has no phone app, like a tablet. */
export const browserOtherApps: OtherApps = {
  shareText: async (text) => download(URL.createObjectURL(new Blob([text])), 'message.txt'),
  dial: () => Promise.reject(new Error('No app takes tel: links')),
};

/** Sharing is a download. */
export function browserExchange(cache: BrowserFolder): FileExchange {
  return {
    pick: async () => {
      const [file] = await chooseFiles({});
      return file
        ? { size: file.size, needsCopy: true, bringIntoCache: (path) => cache.put(path, file) }
        : null;
    },
    share: async (uri) => download(uri),
    shareMany: settings.sharesOneFile
      ? undefined
      : async (uris) => {
          for (const uri of uris) {
            download(uri);
            await new Promise((resolve) => setTimeout(resolve, BETWEEN_DOWNLOADS_MS));
          }
        },
  };
}
