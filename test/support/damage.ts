import fs from 'node:fs';
import path from 'node:path';

import { launcherOn, settled } from './runningApp';
import type { TestPhone } from './TestPhone';
import { TEST_LOGIN } from '../../dev/testLogin';

const PAGE_BYTES = 4096;

/** Every page of the database, with the table or index that it belongs to. */
export function pagesOn(phone: TestPhone) {
  const owners = phone.sql('SELECT pageno, name, pagetype, ncell FROM dbstat');
  const count = fs.statSync(phone.databasePath).size / PAGE_BYTES;
  return Array.from({ length: count }, (_, index) => {
    const {
      name = 'pointer map',
      pagetype,
      ncell,
    } = owners.find(({ pageno }) => pageno === index + 1) ?? {};
    return { number: index + 1, name, isLeaf: pagetype === 'leaf', rows: ncell };
  });
}

export const zeroTail = (page: Buffer) => page.fill(0, PAGE_BYTES - 512);

/** Spoils a page, given by its number or as the first leaf of a table or an index. */
export function spoilPage(
  phone: TestPhone,
  which: number | string,
  spoil: (page: Buffer) => unknown = zeroTail,
) {
  const { number } = pagesOn(phone).find(
    (page) => page.number === which || (page.name === which && page.isLeaf),
  );
  const file = fs.readFileSync(phone.databasePath);
  spoil(file.subarray((number - 1) * PAGE_BYTES, number * PAGE_BYTES));
  fs.writeFileSync(phone.databasePath, file);
  return phone;
}

/** Launches, and makes a backup if it takes that to find the damage. */
export async function onDamageScreen(phone: TestPhone, device = phone.device()) {
  const launcher = launcherOn(device);
  await launcher.open();
  const { services } = launcher.state.get();
  await services?.backup.start('backup', TEST_LOGIN.password).then(() => settled(services));
  expect(launcher.state.get().problem).toBe('damaged');
  return launcher;
}

/** Starts a repair or a restore from the damage screen, and gives the step that it stops at. */
export async function beginRecovery(launcher, way: 'repair' | 'restore') {
  const { recovery } = launcher.state.get();
  await recovery[way]();
  const { get, subscribe } = recovery.runner.step;
  return settled({ backup: { step: get, subscribe } });
}

/** Agrees to it too, and gives the offer and the app that opens. */
export async function recover(launcher, way: 'repair' | 'restore') {
  const offer = await beginRecovery(launcher, way);
  await launcher.state.get().recovery.runner.agree();
  return { offer, app: launcher.state.get().services };
}

export const photoNames = (phone: TestPhone) =>
  phone
    .files()
    .filter((file) => file.endsWith('.jpg'))
    .map((file) => path.basename(file))
    .sort();
