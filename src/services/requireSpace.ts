import { NOT_ENOUGH_STORAGE, Refusal } from '../domain/errors';
import type { Files } from '../domain/ports/files';
import { groupDigits } from '../domain/text';

export async function requireSpace(files: Files, bytes: number): Promise<void> {
  const free = await files.freeBytes();
  if (free === null || free >= bytes) return;
  const megabytes = groupDigits(Math.ceil((bytes - free) / 1_000_000));
  throw new Refusal(NOT_ENOUGH_STORAGE, `Free about ${megabytes} MB on this phone and try again.`);
}
