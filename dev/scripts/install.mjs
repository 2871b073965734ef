// Runs before each npm command, so that all of them work on a fresh clone.
import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';

const STAMP = 'node_modules/.installed-from';

const hash = createHash('sha256');
for (const file of [
  'npm-shrinkwrap.json',
  ...readdirSync('patches').map((name) => `patches/${name}`),
]) {
  hash.update(readFileSync(file));
}
const wanted = hash.digest('hex');

if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== wanted) {
  // After an install of the user's own, `postinstall` calls this only to leave the stamp.
  if (process.env.npm_lifecycle_event !== 'postinstall')
    execSync('npm ci --include=dev', { stdio: 'inherit' });
  writeFileSync(STAMP, wanted);
}
