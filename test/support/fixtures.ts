import fs from 'node:fs';
import path from 'node:path';

import { TestPhone } from './TestPhone';

// Written by Bandal 1.0.0 and 1.1.0 in Seoul with the test login. They are never made again.
const fixture = (version, name) => path.join(__dirname, `../fixtures/version-${version}`, name);

function phoneWith(version) {
  const phone = new TestPhone();
  fs.cpSync(fixture(version, 'log'), path.dirname(phone.databasePath), { recursive: true });
  return phone;
}

export const phoneWithVersion1 = () => phoneWith(1);
export const phoneWithVersion2 = () => phoneWith(2);
export const version1Backup = () => fs.readFileSync(fixture(1, 'backup.json'));
/** Its format is still version 1, with checksums. */
export const backupOfVersion2 = () => fs.readFileSync(fixture(2, 'backup.json'));
