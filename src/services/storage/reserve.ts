import { bestEffort, isStorageFull, reportError } from '../../domain/errors';
import type { Files } from '../../domain/ports/files';
import { EXPORTS_FOLDER, RESERVE_FILE } from '../../domain/storageLayout';
import { isSpaceShort } from '../requireSpace';

// Storing a try takes a journal of about 9 KB.
const RESERVE_BYTES = 256 * 1024;

export async function holdReserve({ kept }: Files): Promise<void> {
  if ((await kept.size(RESERVE_FILE)) >= RESERVE_BYTES) return;
  const writer = await kept.openWriter(RESERVE_FILE);
  await writer.write(' '.repeat(RESERVE_BYTES)).finally(() => writer.close());
}

/**
 * For the writes that stand between the owner and the log. On a full phone the step is repeated
 * with the exports and the reserve gone. The reserve is taken back before another app can have it.
 */
export async function evenWhenFull<Result>(
  files: Files,
  step: () => Promise<Result>,
): Promise<Result> {
  try {
    return await step();
  } catch (error) {
    // SQLite reports a journal that it could not create as a file that it could not open.
    if (!isStorageFull(error) && !(await isSpaceShort(files))) throw error;
    reportError(error);
    await files.cache.remove(EXPORTS_FOLDER);
    await files.kept.remove(RESERVE_FILE);
    return step().finally(() => bestEffort(holdReserve(files)));
  }
}
