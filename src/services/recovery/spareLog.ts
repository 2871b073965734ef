// A repair or a restore of a damaged log fills a spare database beside it. Moving the damaged file
// away is the one step that decides between the two, so a kill leaves either of them whole.
import type { Folder } from '../../domain/ports/files';
import { DATABASE_NAME, LOG_FOLDER, PHOTOS_FOLDER } from '../../domain/storageLayout';

const DATABASE = `${LOG_FOLDER}/${DATABASE_NAME}`;

/** It is named after the photo set that it fills, so that the two can be discarded together. */
export const spareName = (photoSet: string): string => `spare-${photoSet}.db`;

async function move(kept: Folder, from: string, to: string): Promise<void> {
  const uri = await kept.locate(from);
  if (uri !== null) await kept.moveIn(uri, to);
}

export function moveAside(kept: Folder, file: string, folder: string): Promise<void> {
  return move(kept, file, folder + file.slice(LOG_FOLDER.length));
}

export async function setDatabaseAside(kept: Folder, folder: string): Promise<void> {
  // SQLite would play a journal that stayed behind into the next database.
  await moveAside(kept, `${DATABASE}-journal`, folder);
  await moveAside(kept, DATABASE, folder);
}

/** Puts a spare in the place of a database that was set aside, and otherwise discards it. */
export async function settleSpare(kept: Folder): Promise<void> {
  const names = await kept.list(LOG_FOLDER);
  for (const name of names) {
    const [, photoSet] = /^spare-(.+)\.db$/.exec(name) ?? [];
    if (photoSet === undefined) continue;
    const spare = `${LOG_FOLDER}/${name}`;
    if (!names.includes(DATABASE_NAME)) return move(kept, spare, DATABASE);
    for (const path of [`${PHOTOS_FOLDER}/${photoSet}`, `${spare}-journal`, spare])
      await kept.remove(path);
  }
}
