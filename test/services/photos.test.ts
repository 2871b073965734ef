import fs from 'node:fs';

import { formatInstant } from '../../src/domain/dates';
import { drawPhoto } from '../support/drawPhoto';
import { holdAt } from '../support/holdAt';
import {
  addJob,
  launch,
  leftoversOn,
  restart,
  shownPhotos,
  TODAY,
  unlocked,
} from '../support/runningApp';

let app, slot, jpeg;

beforeEach(async () => {
  app = await unlocked();
  slot = { id: app.newId(), workDate: TODAY };
  jpeg = await drawPhoto().toBuffer();
});

async function add(...files) {
  app.phone.willPick(...files);
  await app.picker.pick(slot, 'album').finally(() => app.importer.idle());
  return app.photos.ofJob(slot.id);
}

test('a photo on a nameless draft still shows after a kill and a new storage path', async () => {
  await add(jpeg);
  const later = await restart(app.phone.snapshot());
  const day = await later.ledger.dayReader(TODAY)();
  const stored = await shownPhotos(later, day.slot.id);
  expect(stored).toMatchObject([
    { width: 60, height: 40, uri: expect.stringContaining(later.phone.root) },
  ]);
});

test('photos show their places at once, and land on their job though it was saved and moved', async () => {
  const hold = holdAt(app.phone, 'resizePhoto');
  const adding = add(jpeg, await drawPhoto(3200, 1000).toBuffer());
  await hold.reached;
  expect(await app.photos.ofJob(slot.id)).toMatchObject({ arriving: [{}, {}], freeSlots: 8 });

  await app.jobs.save(slot, { name: 'Saved meanwhile', details: '', income: '' });
  await app.jobs.move(slot.id, '2027-03-01');
  await addJob(app);
  hold.release();
  await adding;
  expect(app.phone.sql('SELECT job_id, width, height FROM photos')).toEqual([
    { job_id: slot.id, width: 60, height: 40 },
    { job_id: slot.id, width: 1600, height: 500 },
  ]);
  expect(leftoversOn(app.phone)).toEqual([]);
});

test('discarding a draft takes its photos, the one on its way included', async () => {
  await add(jpeg);
  const hold = holdAt(app.phone, 'moveIn');
  const adding = add(jpeg, jpeg);
  await hold.reached;
  const discarding = app.jobs.discardDraft(slot.id);
  hold.release();
  await Promise.all([adding, discarding]);
  expect(app.phone.files()).toEqual(['kept/log/bandal.db']);
});

test('the sweep spares a file whose row is still to come', async () => {
  const hold = holdAt(app.phone, 'size');
  const adding = add(jpeg);
  await hold.reached;
  await app.sweeper.sweep();
  hold.release();
  await adding;
  expect(await shownPhotos(app, slot.id)).toMatchObject([{ uri: expect.any(String) }]);
});

test('one bad file fails alone, with its reason', async () => {
  const { stored, failed, freeSlots } = await add(jpeg, 'text named .jpg', jpeg);
  expect([stored.length, freeSlots]).toEqual([2, 8]);
  expect(failed.map(({ failure }) => failure.message)).toEqual([
    'This file could not be read as a photo',
  ]);
  await app.importer.dismiss(failed[0].id);
  expect(leftoversOn(app.phone)).toEqual([]);
});

test('on a full disk the shot is kept, and goes in once there is room, even after a restart', async () => {
  app.phone.freeBytes = 1000;
  const { failed } = await add(jpeg, jpeg);
  expect(failed.map(({ failure }) => failure.message)).toEqual([
    'Not enough storage',
    'Not enough storage',
  ]);

  app.phone.freeBytes = null;
  const later = await restart(app.phone.snapshot());
  app.importer.retry(slot.id);
  await app.importer.idle();
  expect([...(await app.photos.ofJob(slot.id)).stored]).toMatchObject(
    failed.map(({ id }) => ({ id })),
  );
  expect((await later.photos.ofJob(slot.id)).stored).toHaveLength(2);
});

test('a photo that keeps killing the app is left for the user to decide on', async () => {
  let hold = holdAt(app.phone, 'resizePhoto');
  add(jpeg);
  for (let launches = 0; launches < 2; launches++) {
    await hold.reached;
    app = await launch(app.phone.snapshot());
    hold = holdAt(app.phone, 'resizePhoto');
    app.picker.recover();
  }
  await hold.reached;
  const later = await restart(app.phone.snapshot());
  expect(await later.photos.ofJob(slot.id)).toMatchObject({ stored: [], failed: [{}] });
});

test('a job takes ten photos, and says so when a picker hands over more', async () => {
  await expect(add(...Array(12).fill(jpeg))).rejects.toThrow('Only the first 10 of 12 fit');
  await expect(add(jpeg)).rejects.toThrow('at most 10 photos');
  expect(app.phone.sql('SELECT * FROM photos')).toHaveLength(10);
});

test.each([1, 0])(
  'killed behind the camera, the draft is back with the %i photo that Android kept',
  async (kept) => {
    await app.jobs.keepDraft(slot, { name: 'Half a job', details: '', income: '' });
    const killed = await new Promise((resolve) => {
      app.phone.nextPick = () => new Promise(() => resolve(app.phone.snapshot()));
      app.picker.pick(slot, 'camera');
    });
    killed.interruptedPick = [killed.pickerCopy(jpeg, '2027:01:14 10:42:00')].slice(0, kept);

    const later = await restart(killed);
    expect((await later.ledger.dayReader(TODAY)()).draft.name).toBe('Half a job');
    const { stored } = await later.photos.ofJob(slot.id);
    expect(stored.map(({ takenAt }) => formatInstant(takenAt))).toEqual(
      Array(kept).fill('Jan 14, 2027, 10:42'),
    );
    expect(leftoversOn(killed)).toEqual([]);
  },
);

test('a photo whose file has gone is listed without an address, and can be removed', async () => {
  const [photo] = (await add(jpeg)).stored;
  fs.rmSync(await app.photos.locate(photo.file));
  expect(await shownPhotos(app, slot.id)).toMatchObject([{ uri: null }]);
  await app.photos.remove(photo.id);
  expect((await app.photos.ofJob(slot.id)).stored).toEqual([]);
});
