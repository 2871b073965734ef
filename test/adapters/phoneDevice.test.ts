import { randomUUID as nodeUuid } from 'node:crypto';
import { cpSync, existsSync, rmSync } from 'node:fs';

import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import * as ScreenCapture from 'expo-screen-capture';
import { shareAsync } from 'expo-sharing';
import { AppState, Platform } from 'react-native';

import { TEST_LOGIN } from '../../dev/testLogin';
import { createPhoneDevice } from '../../src/infrastructure/expo/createPhoneDevice';
import { system } from '../standIns/expoFileSystem';
import { held } from '../standIns/expoImageManipulator';
import { onDamageScreen, recover, spoilPage } from '../support/damage';
import { drawPhoto } from '../support/drawPhoto';
import { version1Backup } from '../support/fixtures';
import { exerciseFolder, FOLDER_CONTRACT } from '../support/folderContract';
import { addJob, addWorker, launch, leftoversOn, recordsOn, settled } from '../support/runningApp';
import { TestPhone } from '../support/TestPhone';

jest.mock('expo-file-system', () => jest.requireActual('../standIns/expoFileSystem'));
jest.mock('expo-file-system/legacy', () => jest.requireActual('../standIns/expoFileSystem'));
jest.mock('expo-sqlite', () => jest.requireActual('../standIns/expoSqlite'));
jest.mock('expo-image-manipulator', () => jest.requireActual('../standIns/expoImageManipulator'));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: async (algorithm, text) =>
    jest.requireActual('node:crypto').createHash(algorithm).update(text).digest('hex'),
  randomUUID: jest.fn(),
  getRandomValues: (bytes) => bytes.fill(7),
}));
jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-screen-capture');
jest.mock('expo-sharing');

const isAndroid = Platform.OS === 'android';
let device;

beforeEach(() => {
  jest.useRealTimers();
  jest.clearAllMocks();
  randomUUID.mockImplementation(nodeUuid);
  shareAsync.mockResolvedValue(undefined);
  system.disk = new TestPhone();
  device = createPhoneDevice();
});

const pickerCopy = (bytes) => `file://${system.disk.put('cache/ImagePicker/shot.jpeg', bytes)}`;

test('the phone’s folders and the tests’ own keep one contract', async () => {
  expect(await exerciseFolder(device.files.kept)).toEqual(FOLDER_CONTRACT);
  expect(await exerciseFolder(new TestPhone().device().files.kept)).toEqual(FOLDER_CONTRACT);
});

test('a job with a photo and pay is stored, backed up, and deleted with all that it holds', async () => {
  const app = await launch(system.disk, device);
  await app.owner.setUp({ ...TEST_LOGIN, confirmation: TEST_LOGIN.password });
  const slot = await addJob(app, { name: 'Roof\0 repair' });
  await app.crew.add(slot.id, await addWorker(app, 'Min'), '1');
  ImagePicker.launchImageLibraryAsync.mockImplementationOnce(async () => ({
    assets: [
      {
        uri: pickerCopy(await drawPhoto().toBuffer()),
        width: 0,
        height: 0,
        exif: { DateTimeOriginal: '2022:08:14 14:12:00' },
      },
    ],
  }));
  await app.picker.pick(slot, 'album');
  await app.importer.idle();
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ selectionLimit: 10, quality: 1, exif: true }),
  );
  expect(recordsOn(app.phone)).toMatchObject({
    profile: [{ salt: '07'.repeat(16) }],
    jobs: [{ name: 'Roof repair' }],
    photos: [{ width: 60, height: 40, taken_at: new Date(2022, 7, 14, 14, 12).toISOString() }],
  });

  await app.backup.start('backup');
  const { file } = await settled(app);
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(`^file://.*/${file.name}$`), {
    mimeType: 'application/json',
  });

  await app.jobs.remove(slot.id);
  expect(recordsOn(app.phone)).toMatchObject({ photos: [], participants: [] });
  expect(leftoversOn(app.phone)).toEqual([]);
});

async function shootOnFullPhone({ rowFits } = { rowFits: true }) {
  const files = { ...device.files, freeBytes: async () => 0 };
  const app = await launch(system.disk, { ...device, files });
  await app.owner.setUp({ ...TEST_LOGIN, confirmation: TEST_LOGIN.password });
  const slot = await addJob(app, { name: 'Roof repair' });
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockImplementationOnce(async () => ({
    assets: [{ uri: pickerCopy(await drawPhoto().toBuffer()) }],
  }));
  const database = await device.databaseFile.open();
  await database.exec(`CREATE TRIGGER no_room BEFORE INSERT ON photo_imports WHEN NOT ${rowFits}
    BEGIN SELECT raise(FAIL, 'database or disk is full'); END`);
  await app.picker.pick(slot, 'camera');
  await app.importer.idle();
  await database.exec('DROP TRIGGER no_room');
  await database.close();
  expect(app.importer.imports.get()[0].failure.message).toBe('Not enough storage');
  return { app, slot };
}

const shotsOnDisk = () => system.disk.files().filter((file) => file.endsWith('shot.jpeg'));

test('a shot that waits for space outlives a cleared cache and the folder move of an update', async () => {
  const { app, slot } = await shootOnFullPhone();
  await app.close();
  const oldRoot = system.disk.root;
  system.disk = new TestPhone();
  cpSync(`${oldRoot}/kept`, `${system.disk.root}/kept`, { recursive: true });
  rmSync(oldRoot, { recursive: true });

  const updated = await launch(system.disk, createPhoneDevice());
  await updated.picker.recover();
  expect(recordsOn(updated.phone).photos).toMatchObject([{ job_id: slot.id, width: 60 }]);
  expect(shotsOnDisk()).toEqual([]);
});

test('a shot whose row did not fit is listed once after a relock, and stored after a kill', async () => {
  const { app, slot } = await shootOnFullPhone({ rowFits: false });
  await app.picker.recover();
  expect(app.importer.imports.get()).toHaveLength(1);
  await app.close();

  const relaunched = await launch(system.disk, device);
  await relaunched.picker.recover();
  expect(recordsOn(relaunched.phone).photos).toMatchObject([{ job_id: slot.id, width: 60 }]);
  expect(shotsOnDisk()).toEqual([]);
});

test('a shot that Android hands over late is given once', async () => {
  const exif = { DateTimeOriginal: '2022:08:14 14:12:00' };
  ImagePicker.getPendingResultAsync.mockResolvedValueOnce({
    assets: [{ uri: pickerCopy('shot'), exif }],
  });
  expect(await device.photoPicker.interruptedPick('job')).toEqual([
    { uri: 'log/picked/job/shot.jpeg', exifTime: exif.DateTimeOriginal },
  ]);
});

test.each([
  ['is adopted', () => drawPhoto().toBuffer(), [{ width: 60 }]],
  ['that was cancelled adds nothing', async () => '', []],
])(
  'after a kill behind the camera, with no result pending, a shot %s',
  async (_, shoot, photos) => {
    const app = await launch(system.disk, device);
    await app.owner.setUp({ ...TEST_LOGIN, confirmation: TEST_LOGIN.password });
    const slot = await addJob(app);
    system.disk.put('cache/ImagePicker/of-another-job.jpeg', await drawPhoto(20, 20).toBuffer());
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    ImagePicker.getPendingResultAsync.mockResolvedValue(null);
    system.disk = await new Promise((kill) => {
      ImagePicker.launchCameraAsync.mockImplementationOnce(
        () => new Promise(() => kill(system.disk.snapshot())),
      );
      app.picker.pick(slot, 'camera');
    });
    pickerCopy(await shoot());

    const relaunched = await launch(system.disk, createPhoneDevice());
    await relaunched.picker.recover();
    await relaunched.picker.recover();
    expect(await relaunched.photos.ofJob(slot.id)).toMatchObject({ stored: photos, failed: [] });
    expect(leftoversOn(system.disk)).toEqual([]);
  },
);

test.each([
  ['repair', { photos: 1, shotsAside: 0 }],
  ['restore', { photos: 2, shotsAside: 1 }],
])(
  'a %s sets the damaged file aside, and a waiting shot is stored or goes with it',
  async (way, expected) => {
    const { app: first } = await shootOnFullPhone();
    await first.close();
    const damaged = spoilPage(system.disk, 'sqlite_autoindex_flags_1', (page) => page.fill(0)).read(
      'kept/log/bandal.db',
    );
    const uri = `file://${system.disk.put('provider/chat.bin', version1Backup())}`;
    getDocumentAsync.mockResolvedValue({ assets: [{ uri }] });

    const { app } = await recover(await onDamageScreen(system.disk, device), way);
    await app.picker.recover();
    expect(recordsOn(system.disk).photos).toHaveLength(expected.photos);
    expect(shotsOnDisk()).toEqual(
      Array(expected.shotsAside).fill(expect.stringMatching('^kept/damaged/')),
    );
    const aside = system.disk.files().filter((file) => file.startsWith('kept/damaged/'));
    expect(system.disk.read(aside[0]).equals(damaged)).toBe(true);
    expect((await app.setAside.find()).bytes).toBe(
      Buffer.concat(aside.map((file) => system.disk.read(file))).length,
    );
    await app.setAside.remove();
    expect(leftoversOn(system.disk)).toEqual([]);
  },
);

test('Erase everything removes a shot that an earlier run left waiting', async () => {
  const { app } = await shootOnFullPhone();
  await app.close();
  const relaunched = await launch(system.disk, device);
  expect(shotsOnDisk()).toHaveLength(1);
  await relaunched.wipe.eraseEverything({ phone: TEST_LOGIN.phone });
  expect(shotsOnDisk()).toEqual([]);
});

test('the album’s original stays where it is, and a missing copy does not fail the pick', async () => {
  const original = system.disk.put('provider/shot.jpeg', 'original');
  const uris = ['content://shot.jpeg', `file://${system.disk.root}/cache/missing.jpeg`];
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: uris.map((uri) => ({ uri })) });
  const picked = await device.photoPicker.chooseFromAlbum(2, 'job');
  for (const { uri } of picked) await device.photoPicker.discardCopy(uri);
  expect(picked.map(({ uri }) => uri)).toEqual(uris);
  expect(existsSync(original)).toBe(true);
});

test.each([true, false])(
  'a backup of any name and type restores (size reported: %s)',
  async (reported) => {
    system.providerReportsSize = reported;
    const local = system.disk.put('provider/chat.bin', version1Backup());
    getDocumentAsync.mockResolvedValue({
      assets: [
        {
          uri: isAndroid ? 'content://chat.bin' : `file://${local}`,
          size: reported ? version1Backup().length : undefined,
        },
      ],
    });
    const app = await launch(system.disk, device);
    await app.backup.start('restore');
    await settled(app);
    await app.backup.replaceData();

    expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: false });
    expect(recordsOn(app.phone).photos).toHaveLength(2);
    expect(leftoversOn(app.phone)).toEqual([]);
    // Android's is the user's own file. iOS's is a copy.
    expect(existsSync(local)).toBe(isAndroid);
  },
);

test('Save to folder is Android’s alone: it copies the file, and a cancel is quiet', async () => {
  const uri = `file://${system.disk.put('cache/backup.json', 'whole')}`;
  system.disk.put('provider/Documents/other.txt', '');
  const outcomes = [];
  for (const folder of [null, 'content://Documents', 'content://Documents']) {
    system.pickedFolder = folder;
    outcomes.push(await device.exchange.saveToFolder?.(uri));
  }
  expect(outcomes).toEqual(isAndroid ? [false, true, true] : [undefined, undefined, undefined]);
  expect(existsSync(`${system.disk.root}/provider/Documents/backup.json`)).toBe(isAndroid);
});

test.each([
  [[40, 30], { width: 40, height: 30 }],
  [[3200, 800], { width: 1600, height: 400 }],
  [[1000, 2000], { width: 800, height: 1600 }],
])('a photo of %j is stored at %j, and nothing native stays held', async (size, stored) => {
  expect(await device.resizePhoto(pickerCopy(await drawPhoto(...size).toBuffer()))).toMatchObject(
    stored,
  );
  await expect(
    device.resizePhoto(`file://${system.disk.put('cache/empty.jpg', '')}`),
  ).rejects.toBeDefined();
  expect(held.size).toBe(0);
});

test.each([
  [{ granted: true }, 'granted'],
  [{ status: 'undetermined', canAskAgain: true }, 'unasked'],
  [{ status: 'denied', canAskAgain: true }, 'denied'],
  [{ status: 'denied', canAskAgain: false }, 'blocked'],
])('the camera permission %j is "%s"', async (response, access) => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue(response);
  expect(await device.photoPicker.askForCamera()).toBe(access);
});

test('a refused launch, a cancel and a lost pending result are not errors', async () => {
  const code = isAndroid ? 'ERR_USER_REJECTED_PERMISSIONS' : 'ERR_MISSING_CAMERA_PERMISSION';
  ImagePicker.launchCameraAsync
    .mockRejectedValueOnce({ code })
    .mockResolvedValueOnce({ canceled: true, assets: null });
  ImagePicker.getPendingResultAsync
    .mockResolvedValueOnce(null)
    .mockResolvedValueOnce({ code: 'ERR' });
  const { takePhoto, interruptedPick } = device.photoPicker;
  expect([
    await takePhoto(),
    await takePhoto(),
    await interruptedPick(),
    await interruptedPick(),
  ]).toEqual(['blocked', [], [], []]);
});

test('the app switcher is hidden in the platform’s own way, once', async () => {
  await device.privacy.apply(false);
  await device.privacy.apply(false);
  expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  expect(ScreenCapture.enableAppSwitcherProtectionAsync.mock.calls).toEqual(isAndroid ? [] : [[1]]);
});

test('a system prompt does not count as leaving', () => {
  const places = [];
  device.presence.subscribe((place) => places.push(place));
  ['inactive', 'background', 'active'].forEach((state) =>
    AppState.addEventListener.mock.lastCall[1](state),
  );
  expect(places).toEqual(['background', 'foreground']);
});
