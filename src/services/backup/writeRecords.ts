import { Checksums } from './Checksums';
import type { Progress } from './progress';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupProfileRules,
  backupRecordRules,
  LIST_NAMES,
  type Counts,
  type ListedRecord,
  type ListName,
} from '../../domain/backupFormat';
import { DamagedLog } from '../../domain/errors';
import type { TextWriter } from '../../domain/ports/files';
import type { Repositories } from '../../domain/ports/repositories';
import type { Instant } from '../../domain/records';
import { accept, InvalidInput, type Rules } from '../../domain/validation';

interface Task {
  createdAt: Instant;
  counts: Counts;
  photosLeftOut: Set<string>;
  checksums: Checksums;
  progress: Progress;
}

/** As a restore will read it. The app stores nothing that breaks the rules, so only damage can. */
function restorable(rules: Rules<object>, record: object | null): object {
  try {
    return accept(rules, record ?? {});
  } catch (error) {
    throw error instanceof InvalidInput ? new DamagedLog(error.message) : error;
  }
}

function asWritten(record: ListedRecord[ListName]): object {
  return 'file' in record
    ? { ...record, file: undefined, timeSource: record.timeSource ?? undefined }
    : record;
}

/** Writes everything that comes before the images. */
export async function writeRecords(
  { archive, profile }: Repositories,
  writer: TextWriter,
  { createdAt, counts, photosLeftOut, checksums, progress }: Task,
): Promise<void> {
  const head = JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt,
    counts,
  });
  const owner = await profile.get();
  await checksums.add('profile', [restorable(backupProfileRules, owner)]);
  await writer.write(`${head.slice(0, -1)},"data":{"profile":${JSON.stringify(owner)}`);

  for (const [index, list] of LIST_NAMES.entries()) {
    await writer.write(`,"${list}":[`);
    let comma = '';
    await archive.eachPage(list, async (page) => {
      const records = page
        .filter(({ id }) => list !== 'photos' || !photosLeftOut.has(id))
        .map(asWritten);
      if (records.length === 0) return;
      await checksums.add(
        list,
        records.map((record) => restorable(backupRecordRules[list], record)),
      );
      await writer.write(comma + JSON.stringify(records).slice(1, -1));
      comma = ',';
      await progress(index / LIST_NAMES.length);
    });
    await writer.write(']');
  }
  await writer.write(`},"checksums":${JSON.stringify(await checksums.finish())}`);
}
