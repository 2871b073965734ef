import { createHash } from 'node:crypto';
import fs from 'node:fs';

import { TEST_LOGIN } from '../../dev/testLogin';
import { drawPhoto } from '../support/drawPhoto';
import { holdAt } from '../support/holdAt';
import {
  addJob,
  backUp,
  launch,
  ownedPhone,
  recordsOn,
  restore,
  settled,
  TODAY,
  unlocked,
} from '../support/runningApp';
import { TestPhone } from '../support/TestPhone';

async function pickPhoto(app, slot, bytes?) {
  app.phone.willPick(bytes ?? (await drawPhoto().toBuffer()));
  await app.picker.pick(slot, 'album');
}

describe('checksums', () => {
  let good, target;

  beforeAll(async () => {
    const app = await unlocked(await ownedPhone({ jobs: 39, photos: 2 }));
    await pickPhoto(app, await addJob(app, { name: '옥상 방수' }));
    good = String(await backUp(app));
    target = await launch(new TestPhone());
  });

  test.each([
    ['a digit of an amount', 'The list of jobs', (json) => json.replace(':500000', ':600000')],
    ['Hangul turned to ?', 'The list of workers', (json) => json.replace('박서준', '???')],
    ['a piece of a photo', 'Photo 3', (json) => json.replace(/[^"]{40}([^"]{40}"}]})$/, '$1')],
    ['a lost optional key', 'The list of photos', (json) => json.replace('timeSource', 'other')],
  ])('%s is found and named', async (_change, part, spoil) => {
    expect((await restore(target, spoil(good))).failure).toMatchObject({
      message: 'Not a valid backup',
      detail: expect.stringContaining(`${part} changed after the backup was made`),
    });
  });

  test('no field of any kind of record can change unnoticed', async () => {
    const nudged = (value) =>
      typeof value === 'number'
        ? value + 1
        : value.replace(/\d(?=\D*$)|.$/, (last) => (last === '1' ? '2' : '1'));
    for (const [part, records] of Object.entries(JSON.parse(good).data)) {
      for (const key of Object.keys([records].flat()[0])) {
        const backup = JSON.parse(good);
        const [record] = [backup.data[part]].flat();
        record[key] = nudged(record[key]);
        const { failure } = await restore(target, JSON.stringify(backup));
        expect([key, failure?.detail]).toEqual([key, expect.stringContaining(`${part} changed`)]);
      }
    }
  });

  test('they are worked out as docs/backup-format.md says', () => {
    const sha256 = (text) => createHash('sha256').update(text).digest('hex');
    const { data, checksums, photos } = JSON.parse(good, (_key, value) => value ?? undefined);
    for (const [part, records] of Object.entries(data)) {
      const text = [records].flat().reduce((soFar, record, index) => {
        const longer = `${soFar}${JSON.stringify(record, Object.keys(record).sort())}\n`;
        return index % 20 === 19 ? sha256(longer) : longer;
      }, '');
      expect([part, checksums[part]]).toEqual([part, sha256(text)]);
    }
    expect(photos.map((photo) => photo.checksum)).toEqual(
      photos.map((photo) => sha256(photo.base64)),
    );
  });
});

/** Makes a backup, and gives what it left out and how many photos a restore of it brings back. */
async function outcomeOn(app) {
  await app.backup.start('backup', TEST_LOGIN.password);
  const { file } = await settled(app);
  const fresh = await launch(new TestPhone());
  expect(await restore(fresh, app.phone.read(file.uri))).toMatchObject({ kind: 'restored' });
  return { ...file.leftOut, restored: recordsOn(fresh.phone).photos.length };
}

test('photos that are gone, blank or unreadable are left out, and their jobs named', async () => {
  const app = await unlocked(await ownedPhone({ jobs: 3, photos: 8 }));
  const photos = app.phone.sql(
    'SELECT file, name, work_date FROM photos JOIN jobs ON jobs.id = job_id ORDER BY photos.position',
  );
  const [gone, empty, zeroed, closed, failsMidway] = photos.map(({ file }) => file);
  fs.rmSync(`${app.phone.root}/kept/${gone}`);
  app.phone.put(`kept/${empty}`, '');
  app.phone.put(`kept/${zeroed}`, Buffer.alloc(99));
  app.phone.beforeStep = (step, file) =>
    (file === closed || (file === failsMidway && step === 'readBase64')) &&
    Promise.reject(new Error('I/O error'));

  expect(await outcomeOn(app)).toEqual({
    photos: 5,
    ofJobs: [photos[0], photos[3]].map(({ name, work_date }) => ({ name, workDate: work_date })),
    drafts: false,
    restored: 3,
  });
});

test('a backup waits for photos that are being stored, also for those that a kill interrupted', async () => {
  const app = await unlocked();
  const hold = holdAt(app.phone, 'resizePhoto');
  await pickPhoto(app, await addJob(app));
  await hold.reached;
  const killed = await launch(app.phone.snapshot());

  setTimeout(hold.release, 20);
  for (const each of [app, killed])
    expect(await outcomeOn(each)).toMatchObject({ photos: 0, restored: 1 });
});

test('a photo that could not be stored, and a draft, are said to be left out', async () => {
  const app = await unlocked();
  await pickPhoto(app, await addJob(app), 'not a picture');
  await pickPhoto(app, { id: app.newId(), workDate: TODAY });
  expect(await outcomeOn(app)).toEqual({
    photos: 1,
    ofJobs: [{ name: 'Roof repair', workDate: TODAY }],
    drafts: true,
    restored: 0,
  });
});
