import { shareAsync } from 'expo-sharing';
import { Linking, NativeModules, Share } from 'react-native';

import { expoExchange } from '../../src/infrastructure/expo/expoExchange';
import { expoFiles } from '../../src/infrastructure/expo/expoFiles';
import { otherApps } from '../../src/infrastructure/expo/otherApps';
import { pathOf, system } from '../standIns/expoFileSystem';
import { launch, ownedPhone } from '../support/runningApp';

jest.mock('expo-file-system', () => jest.requireActual('../standIns/expoFileSystem'));
jest.mock('expo-file-system/legacy', () => jest.requireActual('../standIns/expoFileSystem'));
jest.mock('expo-sqlite', () => jest.requireActual('../standIns/expoSqlite'));
jest.mock('expo-sharing');

async function shareTwoPhotos() {
  jest.useRealTimers();
  const phone = (system.disk = await ownedPhone({ jobs: 1, photos: 2 }));
  phone.sql("UPDATE jobs SET name = '[한빛] 옥상/방수'");
  const app = await launch(phone, {
    ...phone.device(),
    files: expoFiles(),
    exchange: expoExchange(),
  });
  return app.photoSharing.share(phone.sql('SELECT id, job_id AS jobId FROM photos'));
}

const named = (number) =>
  expect.stringContaining(encodeURI(`/한빛 옥상 방수_20270113_0${number}.jpg`));

test('in Expo Go, which lacks the share library, photos go one at a time', async () => {
  expect(await shareTwoPhotos()).toEqual([named(2)]);
  expect(shareAsync.mock.calls).toEqual([[named(1), { mimeType: 'image/jpeg' }]]);
});

test('a build hands the library copies from the cache in one call, and a cancel is no error', async () => {
  const open = jest.fn(async () => ({ success: false, message: 'CANCELED' }));
  NativeModules.RNShare = { open, getConstants: () => ({}), isBase64File: async () => false };
  expect(await shareTwoPhotos()).toEqual([]);
  expect(open.mock.calls).toMatchObject([[{ urls: [named(1), named(2)], type: 'image/jpeg' }]]);
  for (const url of open.mock.lastCall[0].urls) {
    expect(url).toContain('/cache/');
    expect(String(system.disk.read(pathOf(url)))).toContain('photo');
  }
});

test('a message goes to the share sheet, and a number to the phone app', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await otherApps.shareText('Pay');
  await otherApps.dial('01000000001');
  expect([share.mock.calls, Linking.openURL.mock.calls]).toEqual([
    [[{ message: 'Pay' }]],
    [['tel:01000000001']],
  ]);
});
