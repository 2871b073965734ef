import { pathsBelow } from './photoFolders';
import { BACKUP_NAME_START } from '../../domain/backupFormat';
import type { Files, Folder } from '../../domain/ports/files';
import { EXPORTS_FOLDER } from '../../domain/storageLayout';
import { isSpaceShort } from '../requireSpace';

// Android shares a link to the file, and the receiving app may read it much later.
const LIFETIME_MS = 24 * 60 * 60_000;

/** Leaves one backup in the cache: that one, or else the newest. */
export async function removeOlderBackups(cache: Folder, keep?: string): Promise<void> {
  const backups = (await pathsBelow(cache, EXPORTS_FOLDER, 2))
    .filter((path) => path.includes(`/${BACKUP_NAME_START}`) && path.endsWith('.json'))
    .sort();
  for (const path of backups) if (path !== (keep ?? backups.at(-1))) await cache.remove(path);
}

export async function removeOldExports(files: Files, now: number): Promise<void> {
  if (await isSpaceShort(files)) return files.cache.remove(EXPORTS_FOLDER);
  for (const madeAt of await files.cache.list(EXPORTS_FOLDER)) {
    const age = Math.abs(now - Number(madeAt));
    if (age >= LIFETIME_MS) await files.cache.remove(`${EXPORTS_FOLDER}/${madeAt}`);
  }
  await removeOlderBackups(files.cache);
}
