import { createHash, randomBytes } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import Sqlite from 'better-sqlite3';
import sharp from 'sharp';

import { nodeDriver } from './nodeDriver';
import { nodeFolder } from './nodeFolder';
import { JPEG_QUALITY, shrinkTarget } from '../../src/domain/photoRules';
import type { Device } from '../../src/domain/ports/device';
import type { CameraAccess, PickedPhoto } from '../../src/domain/ports/photos';
import { DATABASE_NAME, LOG_FOLDER, RESERVE_FILE } from '../../src/domain/storageLayout';
import { createCell } from '../../src/domain/utils/cell';

const folders: string[] = [];
const connections = [];

/** A phone for tests: real SQLite and real files in a temporary folder, with the rest under control. */
export class TestPhone {
  readonly root: string;
  readonly databasePath: string;
  readonly place = createCell<'background' | 'foreground'>('foreground');

  wall = new Date(2027, 0, 14, 18, 30).getTime();
  monotonic = 0;
  freeBytes: number | null = null;
  camera: CameraAccess = 'granted';
  /** What the user answers when the system asks about the camera. */
  cameraAnswer: CameraAccess = 'granted';
  /** What the next camera or album visit gives. */
  nextPick: () => Promise<PickedPhoto[]> = async () => [];
  interruptedPick: PickedPhoto[] = [];
  fileToPick: string | null = null;
  shared: string[] = [];
  sharedTogether: string[][] = [];
  messages: string[] = [];
  dialled: string[] = [];
  screenshotsAllowed: boolean | undefined;
  /** Runs before each database and file step. It can throw, to make the step fail. */
  beforeStep: (step: string, argument: unknown) => unknown = () => undefined;
  private idsMade = 0;
  private departure = null;

  constructor(root = fs.mkdtempSync(path.join(os.tmpdir(), 'bandal-'))) {
    this.root = root;
    this.databasePath = path.join(root, 'kept', LOG_FOLDER, DATABASE_NAME);
    folders.push(this.root);
  }

  /** A connection that `removeAll` closes, since Windows cannot delete an open database. */
  static connect(file: string) {
    const connection = new Sqlite(file);
    // expo-sqlite does not turn SQLite's defensive mode on.
    connection.unsafeMode();
    connections.push(connection);
    return connection;
  }

  static removeAll() {
    for (const connection of connections.splice(0)) connection.close();
    for (const folder of folders.splice(0)) fs.rmSync(folder, { recursive: true, force: true });
  }

  /** The disk as a kill at this instant would leave it, at a new path. Ids go on from here. */
  snapshot() {
    const copy = Object.assign(new TestPhone(), { wall: this.wall, idsMade: this.idsMade });
    fs.cpSync(this.root, copy.root, { recursive: true });
    return copy;
  }

  pass(milliseconds: number) {
    this.wall += milliseconds;
    this.monotonic += milliseconds;
  }

  /** Puts a photo where the picker would leave its copy. */
  pickerCopy(bytes: Buffer | string, exifTime: string | null = null): PickedPhoto {
    const uri = `cache/picker/${this.uuid()}.jpg`;
    this.put(uri, bytes);
    return { uri, exifTime };
  }

  willPick(...photos: (Buffer | string)[]) {
    this.nextPick = async () => photos.map((bytes) => this.pickerCopy(bytes));
  }

  willPickFile(bytes: Buffer | string) {
    this.fileToPick = this.put('downloads/from a messenger.bin', bytes);
  }

  put(file: string, bytes: Buffer | string) {
    const target = path.join(this.root, file);
    fs.mkdirSync(path.dirname(target), { recursive: true });
    fs.writeFileSync(target, bytes);
    return target;
  }

  read(file: string) {
    return fs.readFileSync(path.resolve(this.root, file));
  }

  /** Every file of the app's own, as `kept/…` or `cache/…`, but for the reserve. */
  files() {
    return (fs.readdirSync(this.root, { recursive: true }) as string[])
      .map((file) => file.replaceAll(path.sep, '/'))
      .filter(
        (file) => /^(kept|cache)/.test(file) && fs.statSync(path.join(this.root, file)).isFile(),
      )
      .filter((file) => file !== `kept/${RESERVE_FILE}`)
      .sort();
  }

  /** Through a connection of its own, so it sees only what was committed. */
  sql(statement: string) {
    const connection = new Sqlite(this.databasePath);
    try {
      const prepared = connection.prepare(statement);
      return prepared.reader ? prepared.all() : [prepared.run()];
    } finally {
      connection.close();
    }
  }

  device(): Device {
    const at = (file: string) => path.join(this.root, file);
    const cache = nodeFolder(at('cache'));
    return {
      databaseFile: {
        open: async (name = DATABASE_NAME) => {
          const folder = path.dirname(this.databasePath);
          fs.mkdirSync(folder, { recursive: true });
          return this.stepped(nodeDriver(TestPhone.connect(path.join(folder, name))));
        },
      },
      files: {
        kept: this.stepped(nodeFolder(at('kept'))),
        cache: this.stepped(cache),
        freeBytes: async () => this.freeBytes,
      },
      otherApps: {
        shareText: async (text) => void this.messages.push(text),
        dial: async (digits) => void this.dialled.push(digits),
      },
      exchange: {
        shareMany: async (uris) => void this.sharedTogether.push(uris),
        share: async (uri) => void this.shared.push(uri),
        pick: async () =>
          this.fileToPick && {
            size: fs.statSync(this.fileToPick, { throwIfNoEntry: false })?.size ?? 0,
            needsCopy: true,
            bringIntoCache: async (file) => fs.cpSync(this.fileToPick, at(`cache/${file}`)),
          },
      },
      photoPicker: {
        cameraAccess: async () => this.camera,
        askForCamera: async () =>
          ['unasked', 'denied'].includes(this.camera)
            ? (this.camera = this.cameraAnswer)
            : this.camera,
        takePhoto: () => this.nextPick(),
        chooseFromAlbum: () => this.nextPick(),
        interruptedPick: async () => this.interruptedPick.splice(0),
        openSettings: async () => this.place.set('background'),
        locateCopy: at,
        discardStaleCopies: async () => undefined,
        ...this.stepped({
          readCopy: async (uri) => this.read(uri),
          discardCopy: async (uri) => fs.rmSync(at(uri), { force: true }),
          discardAllCopies: () => cache.remove('picker'),
        }),
      },
      ...this.stepped({ resizePhoto: (uri) => resizeWithSharp(at(uri)) }),
      clock: { now: () => this.wall, monotonic: () => this.monotonic },
      scheduler: { afterPaint: async () => undefined, yieldToScreen: async () => undefined },
      random: { uuid: () => this.uuid(), hex: (bytes) => randomBytes(bytes).toString('hex') },
      sha256: async (text) => createHash('sha256').update(text).digest('hex'),
      presence: { subscribe: (listener) => this.place.subscribe(() => listener(this.place.get())) },
      departures: this.stepped({
        save: async (departure) => void (this.departure = departure),
        load: async () => this.departure,
      }),
      privacy: {
        blocksScreenshots: true,
        apply: async (allowed) => void (this.screenshotsAllowed = allowed),
      },
    };
  }

  /** The same sequence on every phone, so that two runs of one action can be compared. */
  private uuid() {
    const hex = createHash('md5').update(String(this.idsMade++)).digest('hex');
    return hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  }

  private stepped<Adapter extends object>(adapter: Adapter): Adapter {
    const calls = Object.entries(adapter).map(([name, call]) => [
      name,
      async (...args) => {
        await this.beforeStep(name, args[0]);
        const result = await call(...args);
        return name.startsWith('open') ? this.stepped(result) : result;
      },
    ]);
    return Object.fromEntries(calls);
  }
}

export async function resizeWithSharp(source: string) {
  const upright = sharp(fs.readFileSync(source)).autoOrient();
  const uri = `${source}.resized`;
  const target = shrinkTarget((await upright.metadata()).autoOrient);
  const { width, height } = await upright
    .resize(target)
    .jpeg({ quality: JPEG_QUALITY * 100 })
    .toFile(uri);
  return { uri, width, height };
}
