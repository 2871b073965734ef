import { createHash } from 'node:crypto';

import { TestPhone } from './TestPhone';
import { installSampleLog } from '../../dev/sample/installSampleLog';
import { TEST_LOGIN } from '../../dev/testLogin';
import { LOCKED_AT_LAUNCH } from '../../src/domain/lockMachine';
import { createCell } from '../../src/domain/utils/cell';
import { createLauncher } from '../../src/infrastructure/createLauncher';

export type RunningApp = Awaited<ReturnType<typeof launch>>;

export const TODAY = '2027-01-14';
export const MINUTE = 60_000;

export const launcherOn = (device) => createLauncher(device, createCell(LOCKED_AT_LAUNCH));

/** A cold launch of the services, with no screens. */
export async function launch(phone: TestPhone, device = phone.device()) {
  const launcher = launcherOn(device);
  await launcher.open();
  const state = launcher.state.get();
  if (state.status !== 'ready') throw new Error(`The launch failed: ${JSON.stringify(state)}`);
  return { ...state.services, phone, close: launcher.close };
}

/** A phone that is set up with the test login, and holds that many sample jobs and photos. */
export async function ownedPhone({ jobs = 0, photos = 0, seed = 1 } = {}) {
  const phone = new TestPhone();
  const jpegOf = (index) => btoa(`\xFF\xD8\xFF photo ${seed}.${index} \xFF\xD9`);
  await installSampleLog(phone.device(), { jobs, photos, seed, jpegOf, hashRounds: 1_000 });
  return phone;
}

export async function unlocked(phone?: TestPhone) {
  const app = await launch(phone ?? (await ownedPhone()));
  await app.lock.unlock(TEST_LOGIN.password);
  return app;
}

/** The next launch after a kill, with the housekeeping that follows it. */
export async function restart(phone: TestPhone) {
  const app = await launch(phone);
  await app.picker.recover();
  await app.importer.idle();
  await app.sweeper.sweep();
  return app;
}

export async function leaveFor({ phone, lock }: RunningApp, milliseconds: number) {
  phone.place.set('background');
  phone.pass(milliseconds);
  phone.place.set('foreground');
  await lock.tick();
}

export async function addJob(app: RunningApp, { workDate = TODAY, ...typed } = {}) {
  const slot = { id: app.newId(), workDate };
  await app.jobs.save(slot, { name: 'Roof repair', details: '', income: '500,000', ...typed });
  return slot;
}

export async function addWorker(app: RunningApp, name: string) {
  const id = app.newId();
  await app.workers.save(id, { name, contact: '' });
  return id;
}

/** A job's photos, each with the address that a screen would draw it from. */
export async function shownPhotos({ photos }: RunningApp, jobId: string) {
  const { stored } = await photos.ofJob(jobId);
  return Promise.all(
    stored.map(async (photo) => ({ ...photo, uri: await photos.locate(photo.file) })),
  );
}

/** Waits until the backup or restore needs the user again. */
export function settled({ backup }: Pick<RunningApp, 'backup'>) {
  return new Promise((resolve) => {
    const check = () => {
      if (['writing', 'checking', 'repairing', 'replacing'].includes(backup.step()?.kind)) return;
      stop();
      resolve(backup.step());
    };
    const stop = backup.subscribe(check);
    check();
  });
}

export async function backUp(app: RunningApp) {
  await app.backup.start('backup', TEST_LOGIN.password);
  const { file } = await settled(app);
  await app.backup.dismiss();
  return app.phone.read(`cache/${file.path}`);
}

/** Picks the file and agrees to replace. Gives the last step. */
export async function restore(app: RunningApp, bytes: Buffer | string) {
  app.phone.willPickFile(bytes);
  await app.backup.start('restore', TEST_LOGIN.phone);
  await settled(app);
  await app.backup.replaceData();
  return app.backup.step();
}

/** Every record in order, with each photo's bytes in place of its location. */
export function recordsOn(phone: TestPhone) {
  const rows = (table) =>
    phone
      .sql(`SELECT * FROM ${table} ORDER BY position`)
      .map(({ position, job_position, ...row }) => row);
  const digest = (file) =>
    createHash('md5')
      .update(phone.read(`kept/${file}`))
      .digest('hex');
  return {
    profile: phone.sql('SELECT name, phone, password_hash, salt, created_at FROM profile'),
    photos: rows('photos').map(({ file, ...row }) => ({ ...row, bytes: digest(file) })),
    ...Object.fromEntries(
      ['workers', 'jobs', 'participants', 'documents', 'drafts'].map((table) => [
        table,
        rows(table),
      ]),
    ),
  };
}

/** Files and tables that no record accounts for. Finished exports are meant to stay a while. */
export function leftoversOn(phone: TestPhone) {
  const wanted = phone.sql('SELECT file FROM photos').map(({ file }) => `kept/${file}`);
  return [
    ...phone
      .files()
      .filter((file) => !wanted.includes(file) && !/bandal\.db|^cache\/exports/.test(file)),
    ...phone.sql("SELECT name FROM sqlite_schema WHERE name LIKE 'staged%'"),
  ];
}
