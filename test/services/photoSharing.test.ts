import fs from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';

import { sharedPhotoNames } from '../../src/domain/photoRules';
import { drawPhoto } from '../support/drawPhoto';
import { holdAt } from '../support/holdAt';
import { addJob, backUp, launch, ownedPhone, restore, unlocked } from '../support/runningApp';
import { TestPhone } from '../support/TestPhone';

let app, photos;

beforeEach(async () => {
  app = await unlocked(await ownedPhone({ jobs: 2, photos: 5 }));
  app.phone.sql("UPDATE jobs SET name = '옥상 방수', work_date = '2027-01-14'");
  photos = [...app.phone.sql('SELECT id, job_id AS jobId, file FROM photos ORDER BY position')];
});

const exported = () => app.phone.files().filter((file) => file.startsWith('cache/'));

test('photos go in one share sheet, named by job, date and number', async () => {
  expect(await app.photoSharing.share(photos.slice(1))).toEqual([]);
  const [uris] = app.phone.sharedTogether;
  expect(uris.map((uri) => path.basename(uri))).toEqual(
    ['02', '03', '01', '04'].map((number) => `옥상 방수_20270114_${number}.jpg`),
  );
  expect(uris.map((uri) => app.phone.read(uri))).toEqual(
    photos.slice(1).map(({ file }) => app.phone.read(`kept/${file}`)),
  );
});

test('a job’s name never becomes a path, and no two files share a name', () => {
  const name = fc.string({
    unit: fc.constantFrom(...'aA/\\.:*?"<>|%#[] \u202E방🧱'),
    maxLength: 4,
  });
  const photo = fc.record({
    job: fc.record({ name, workDate: fc.constant('2027-01-14') }),
    number: fc.integer({ min: 1, max: 3 }),
  });
  fc.assert(
    fc.property(fc.array(photo, { maxLength: 30, size: 'max' }), (chosen) => {
      const names = sharedPhotoNames(chosen);
      for (const file of names) expect(file).toMatch(/^(photo|[aA방][aA방 ]*)_20270114_\d\d\.jpg$/);
      expect(new Set(names.map((file) => file.toLowerCase())).size).toBe(chosen.length);
    }),
  );
});

test('a missing file is named, and nothing is shared', async () => {
  fs.rmSync(path.join(app.phone.root, 'kept', photos[1].file));
  await expect(app.photoSharing.share(photos)).rejects.toMatchObject({
    message: 'A photo’s file is missing',
    detail: expect.stringContaining('photo 2 of 옥상 방수, Jan 14, 2027'),
  });
  expect([app.phone.sharedTogether, exported()]).toEqual([[], []]);
});

test('a full phone and too many photos are refused, and leave no copies', async () => {
  await expect(app.photoSharing.share(Array(101).fill(photos[0]))).rejects.toThrow('up to 100');
  app.phone.freeBytes = 10;
  await expect(app.photoSharing.share(photos)).rejects.toThrow('Not enough storage');
  app.phone.freeBytes = null;
  let copies = 0;
  app.phone.beforeStep = (step) =>
    step === 'copyIn' && ++copies === 3 && Promise.reject(new Error('ENOSPC'));
  await expect(app.photoSharing.share(photos)).rejects.toThrow('ENOSPC');
  expect([app.phone.sharedTogether, exported()]).toEqual([[], []]);
});

test('no share sheet opens over Login', async () => {
  const hold = holdAt(app.phone, 'copyIn');
  const sharing = app.photoSharing.share(photos);
  await hold.reached;
  app.lock.lockNow();
  hold.release();
  expect([await sharing, app.phone.sharedTogether]).toEqual([[], []]);
});

test('a photo with no time of its own stays marked through a backup, and only it has the key', async () => {
  const jpeg = await drawPhoto().toBuffer();
  const slot = await addJob(app);
  app.phone.nextPick = async () => [
    app.phone.pickerCopy(jpeg),
    app.phone.pickerCopy(jpeg, '2022:08:14 14:12:00'),
  ];
  await app.picker.pick(slot, 'album');
  await app.importer.idle();
  const backup = await backUp(app);
  expect(String(backup).match(/timeSource/g)).toHaveLength(1);

  const moved = await launch(new TestPhone());
  await restore(moved, backup);
  expect((await moved.photos.ofJob(slot.id)).stored).toMatchObject([
    { timeSource: 'import' },
    { timeSource: null },
  ]);
});
