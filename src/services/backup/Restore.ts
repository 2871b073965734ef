import { BackupChecker, type BackupSummary, type CheckedParts } from './BackupChecker';
import { parseBackupJson } from './backupJson';
import type { BackupStep, RestoreOffer } from './backupSteps';
import { Checksums } from './Checksums';
import { ChangedBackup, InvalidBackup } from './InvalidBackup';
import type { Progress } from './progress';
import { noteBackup } from './ReminderService';
import type { Run } from './StepRunner';
import { DATA_PARTS } from '../../domain/backupFormat';
import { isStorageFull, Refusal, bestEffort } from '../../domain/errors';
import type { ByteReader, PickedFile } from '../../domain/ports/files';
import { photoFile, PHOTOS_FOLDER, UNFINISHED_FOLDER } from '../../domain/storageLayout';
import type { Context } from '../context';
import { requireSpace, SPACE_MARGIN } from '../requireSpace';
import { pathsBelow, removePhotoFolders } from '../storage/photoFolders';

const READ_BYTES = 256 * 1024;
// Checking this many bytes of records keeps a phone busy for about a frame.
const PARSE_BYTES = 32 * 1024;

function unreadable(error: unknown): never {
  if (isStorageFull(error)) throw error;
  throw new Refusal('The file could not be read', 'Save it to this phone, then pick it again.');
}

export function restoreOffer(
  { database }: Context,
  { createdAt, counts }: Omit<RestoreOffer, 'atStake'>,
): Promise<BackupStep> {
  return database.read(async ({ archive, drafts }) => {
    const atStake = {
      ...(await archive.changedSince(createdAt)),
      drafts: (await drafts.unsaved()).length > 0,
    };
    return { kind: 'checked', offer: { createdAt, counts, atStake } };
  });
}

/** One restore: staged beside the log, then either committed or discarded. */
export class Restore {
  private readonly checksums: Checksums;
  private imagesRead = 0;

  constructor(
    private readonly context: Context,
    private readonly photoSet = context.random.uuid(),
  ) {
    this.checksums = new Checksums(context.sha256);
  }

  async run(picked: PickedFile, { progress, ask }: Run): Promise<void> {
    try {
      const summary = await this.stage(picked, progress);
      await ask(await restoreOffer(this.context, summary));
      await this.commit(summary);
    } catch (error) {
      await this.discard();
      throw error;
    }
  }

  /** Checks the whole file, filling the staging tables and a fresh photo folder. */
  private async stage(picked: PickedFile, progress: Progress): Promise<BackupSummary> {
    const { files, database } = this.context;
    const copy = `${UNFINISHED_FOLDER}/${this.photoSet}`;
    try {
      if (picked.needsCopy) await requireSpace(files, 2 * picked.size + SPACE_MARGIN);
      await picked.bringIntoCache(copy).catch(unreadable);
      const size = await files.cache.size(copy);
      await requireSpace(files, size + SPACE_MARGIN);

      await database.writeQuietly(({ staging }) => staging.begin());
      const reader = await files.cache.openReader(copy).catch(unreadable);
      const summary = await this.read(reader, (bytes) => progress(bytes / size)).finally(() =>
        reader.close(),
      );
      await this.compareChecksums(summary);
      const fault = await database.read(({ staging }) => staging.findFault());
      if (fault !== null) throw new InvalidBackup(fault);
      return summary;
    } finally {
      await bestEffort(files.cache.remove(copy));
    }
  }

  /** The one transaction that switches the records, and with them the photo folder. */
  private commit({ profile: owner, createdAt }: BackupSummary): Promise<void> {
    return this.context.database.writeQuietly(async ({ archive, staging, profile, flags }) => {
      await archive.erase();
      await staging.publish();
      await staging.discard();
      await profile.put(owner);
      await noteBackup(flags, {
        madeAt: createdAt,
        matchedAt: this.context.clock.now(),
        revision: await flags.get('revision'),
      });
    });
  }

  private async discard(): Promise<void> {
    await bestEffort(this.removePhotos());
    await bestEffort(this.context.database.writeQuietly(({ staging }) => staging.discard()));
  }

  private async removePhotos(): Promise<void> {
    const { kept } = this.context.files;
    const set = `${PHOTOS_FOLDER}/${this.photoSet}`;
    await removePhotoFolders(this.context, [...(await pathsBelow(kept, set)), set]);
  }

  private async read(reader: ByteReader, onBytes: Progress): Promise<BackupSummary> {
    const checker = new BackupChecker();
    const json = parseBackupJson((name, value) => checker.take(name, value));
    const imageIds: string[] = [];
    let bytesRead = 0;
    for (;;) {
      const chunk = await reader.read(READ_BYTES).catch(unreadable);
      if (chunk.length === 0) break;
      for (let start = 0; start < chunk.length; start += PARSE_BYTES) {
        json.write(chunk.subarray(start, start + PARSE_BYTES));
        await onBytes(bytesRead + start);
      }
      bytesRead += chunk.length;
      await this.keep(checker.drain(), imageIds);
    }
    json.end();
    await this.context.database.writeQuietly(({ staging }) => staging.addImageIds(imageIds));
    return checker.finish();
  }

  private async compareChecksums({ profile, checksums: written }: BackupSummary): Promise<void> {
    await this.checksums.add('profile', [profile]);
    const found = await this.checksums.finish();
    const changed = DATA_PARTS.find((part) => written[part] && written[part] !== found[part]);
    if (changed)
      throw new ChangedBackup(`The ${changed === 'profile' ? '' : 'list of '}${changed}`);
  }

  /** Image ids gather in `imageIds`, since a commit for each photo would cost more than its file. */
  private async keep({ records, images }: CheckedParts, imageIds: string[]): Promise<void> {
    for (const { id, base64, checksum } of images) {
      this.imagesRead++;
      if (checksum && checksum !== (await this.context.sha256(base64))) {
        throw new ChangedBackup(`Photo ${this.imagesRead}`);
      }
      await this.context.files.kept.writeBase64(photoFile(this.photoSet, id), base64);
      imageIds.push(id);
    }
    for (const [list, rows] of records) await this.checksums.add(list, rows);
    if (records.size === 0 && imageIds.length < 200) return;
    await this.context.database.writeQuietly(async ({ staging }) => {
      await staging.addImageIds(imageIds.splice(0));
      for (const [list, rows] of records) {
        const located = (row: { id: string }): object => ({
          ...row,
          file: photoFile(this.photoSet, row.id),
        });
        await staging.add(list, list === 'photos' ? rows.map(located) : rows);
      }
    });
  }
}
