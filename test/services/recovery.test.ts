import fs from 'node:fs';

import { TEST_LOGIN } from '../../dev/testLogin';
import { beginRecovery, onDamageScreen, photoNames, recover, spoilPage } from '../support/damage';
import { drawPhoto } from '../support/drawPhoto';
import { phoneWithVersion1, version1Backup } from '../support/fixtures';
import { launch, launcherOn, ownedPhone, recordsOn, TODAY } from '../support/runningApp';

const zeroAll = (page) => page.fill(0);
const diskOf = (phone) => phone.files().map((file) => [file, phone.read(file).toString('base64')]);
const namesFound = async (app, typed) =>
  [...(await app.search.jobs(await app.search.wordsOf(typed), { after: null, limit: 9 }))].map(
    (job) => job.name,
  );

test('after one zeroed page of an empty table, Repair keeps all: drafts, their photos and the tries', async () => {
  const first = await launch(await ownedPhone({ jobs: 5, photos: 2 }));
  const { phone } = first;
  phone.willPick(await drawPhoto().toBuffer());
  await first.picker.pick({ id: first.newId(), workDate: TODAY }, 'camera');
  await first.importer.idle();
  await first.privacy.allowScreenshots(true);
  await expect(first.lock.unlock('wrong')).rejects.toThrow('4 tries left');
  await first.close();
  const before = recordsOn(phone);

  const launcher = launcherOn(spoilPage(phone, 'photo_imports', zeroAll).device());
  await launcher.open();
  await expect(launcher.state.get().services.picker.recover()).rejects.toBeDefined();
  const { offer, app } = await recover(launcher, 'repair');
  expect([offer.lost, app.lock.state.get().phase, recordsOn(phone)]).toEqual([
    '',
    'locked',
    before,
  ]);
  expect([before.drafts.length, before.photos.length]).toEqual([1, 3]);
  expect(await app.privacy.allowsScreenshots()).toBe(true);
  await expect(app.lock.unlock('wrong')).rejects.toThrow('3 tries left');
});

test.each(['repair', 'restore'])(
  'a version 1 log too damaged to migrate is whole and searchable after a %s',
  async (way) => {
    const phone = spoilPage(phoneWithVersion1(), 'jobs_by_date', zeroAll);
    phone.willPickFile(version1Backup());
    const launcher = await onDamageScreen(phone);
    expect(phone.sql('PRAGMA user_version')).toEqual([{ user_version: 1 }]);

    const { app } = await recover(launcher, way);
    const migrated = recordsOn((await launch(phoneWithVersion1())).phone);
    expect(recordsOn(phone)).toEqual(
      way === 'repair'
        ? migrated
        : { ...migrated, drafts: [], photos: migrated.photos.slice(0, 2) },
    );
    expect(await namesFound(app, 'PIPE 박서준')).toEqual(['Bathroom waterproofing']);
    expect(app.lock.state.get().offersNewPassword).toBe(way === 'restore');
  },
);

test('a file that is cut short gives up the records before the cut', async () => {
  const phone = await ownedPhone({ jobs: 300 });
  fs.truncateSync(phone.databasePath, fs.statSync(phone.databasePath).size - 20 * 4096);
  const { offer } = await recover(await onDamageScreen(phone), 'repair');
  expect(offer.lost).toBe('an unknown number of participants');
  expect(recordsOn(phone).jobs).toHaveLength(300);
  expect(recordsOn(phone).participants.length).toBeGreaterThan(400);
});

test('pay whose bytes were zeroed is reported lost, not kept as ₩0', async () => {
  const phone = spoilPage(await ownedPhone({ jobs: 1 }), 'participants', (page) =>
    page.fill(0, 4096 - 13),
  );
  expect(phone.sql('SELECT labor_cost FROM participants WHERE position = 1')).toEqual([
    { labor_cost: 0 },
  ]);
  expect((await recover(await onDamageScreen(phone), 'repair')).offer.lost).toBe('1 participant');
});

test('the damaged log stays exactly as it is until a valid file or a repair is agreed to', async () => {
  const phone = spoilPage(await ownedPhone({ jobs: 5, photos: 2 }), 'jobs');
  const launcher = await onDamageScreen(phone);
  const before = diskOf(phone);
  for (const [way, file, ending] of [
    ['restore', null, undefined],
    ['restore', version1Backup().subarray(0, -9), 'failed'],
    ['restore', version1Backup(), 'checked'],
    ['repair', null, 'repairable'],
  ]) {
    if (file) phone.willPickFile(file);
    expect((await beginRecovery(launcher, way))?.kind).toBe(ending);
    await launcher.state.get().recovery.runner.dismiss();
    expect([launcher.state.get().problem, diskOf(phone)]).toEqual(['damaged', before]);
  }
});

test('a restore over a log with hidden damage goes to the damage screen', async () => {
  const phone = spoilPage(await ownedPhone({ jobs: 5 }), 'jobs_by_name');
  phone.willPickFile(version1Backup());
  const launcher = launcherOn(phone.device());
  await launcher.open();
  await launcher.state.get().services.backup.start('restore', TEST_LOGIN.phone);
  await new Promise(setImmediate);
  expect(launcher.state.get().problem).toBe('damaged');
});

describe.each([
  ['repair', 'kept/log/photos/added/'],
  ['restore', 'kept/damaged/'],
])('a %s that is cut short', (way, placeOfOldPhotos) => {
  test('by a kill or a failure at any step on the disk can be done again, and loses no photo', async () => {
    const template = spoilPage(
      await ownedPhone({ jobs: 1, photos: 2 }),
      'sqlite_autoindex_flags_1',
      zeroAll,
    );
    const oldPhotos = photoNames(template);
    const isOnDisk = (step, sql) =>
      /^(moveIn|writeBase64|remove|close)$/.test(step) || sql === 'COMMIT';
    async function carryOn(phone, onStep = () => undefined) {
      phone.willPickFile(version1Backup());
      const launcher = launcherOn(phone.device());
      await launcher.open();
      phone.beforeStep = (step, sql) => isOnDisk(step, sql) && onStep(phone);
      if (launcher.state.get().recovery) await recover(launcher, way);
      phone.beforeStep = () => undefined;
      await launcher.state.get().services?.sweeper.sweep();
      await launcher.close();
      return phone;
    }

    const cutShort = [];
    const done = await carryOn(
      template.snapshot(),
      (phone) => void cutShort.push(phone.snapshot()),
    );
    expect(
      done.files().filter((file) => file.startsWith(placeOfOldPhotos) && file.endsWith('.jpg')),
    ).toHaveLength(2);
    for (const failing of [...cutShort.keys()]) {
      let step = 0;
      cutShort.push(
        await carryOn(
          template.snapshot(),
          () => step++ === failing && Promise.reject(new Error('I/O error')),
        ),
      );
    }
    for (const phone of cutShort) {
      await carryOn(phone);
      expect([recordsOn(phone), photoNames(phone), phone.files().length]).toEqual([
        recordsOn(done),
        photoNames(done),
        done.files().length,
      ]);
    }
    expect(photoNames(done)).toEqual(expect.arrayContaining(oldPhotos));
  });
});
