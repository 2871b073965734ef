import fs from 'node:fs';
import path from 'node:path';

import { TestPhone } from './TestPhone';

// Written by Bandal 1.0.0 in Seoul with the test login. These files are never made again.
const FOLDER = path.join(__dirname, '../fixtures/version-1');

export const version1Backup = () => fs.readFileSync(path.join(FOLDER, 'backup.json'));

export function phoneWithVersion1() {
  const phone = new TestPhone();
  fs.cpSync(path.join(FOLDER, 'log'), path.dirname(phone.databasePath), { recursive: true });
  return phone;
}
