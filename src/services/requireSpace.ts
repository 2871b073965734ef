import { NOT_ENOUGH_STORAGE, Refusal } from '../domain/errors';
import type { Files } from '../domain/ports/files';
import { EXPORTS_FOLDER } from '../domain/storageLayout';
import { groupDigits } from '../domain/text';

/** Room that the system and the database keep for themselves. */
export const SPACE_MARGIN = 20_000_000;

async function bytesLacking(files: Files, bytes: number): Promise<number> {
  return Math.max(0, bytes - ((await files.freeBytes()) ?? Infinity));
}

export async function isSpaceShort(files: Files): Promise<boolean> {
  return (await bytesLacking(files, SPACE_MARGIN)) > 0;
}

/** Gives up the exports before it refuses, since each of them can be made again. */
export async function requireSpace(files: Files, bytes: number): Promise<void> {
  if ((await bytesLacking(files, bytes)) === 0) return;
  await files.cache.remove(EXPORTS_FOLDER);
  const lacking = await bytesLacking(files, bytes);
  if (lacking === 0) return;
  const megabytes = groupDigits(Math.ceil(lacking / 1_000_000));
  throw new Refusal(NOT_ENOUGH_STORAGE, `Free about ${megabytes} MB on this phone and try again.`);
}
