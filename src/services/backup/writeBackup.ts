import { Checksums } from './Checksums';
import { findLeftOut, type LeftOut } from './leftOut';
import type { Progress } from './progress';
import { noteBackup } from './ReminderService';
import { writeRecords } from './writeRecords';
import { backupFileName, type Counts } from '../../domain/backupFormat';
import { bestEffort, isStorageFull, reportError } from '../../domain/errors';
import { JPEG_SIGNATURE, startsAsJpeg } from '../../domain/jpeg';
import type { Folder, TextWriter } from '../../domain/ports/files';
import type { Repositories } from '../../domain/ports/repositories';
import type { Instant, Photo, PhotoImport } from '../../domain/records';
import { timestamp, type Context } from '../context';
import { requireSpace, SPACE_MARGIN } from '../requireSpace';
import { removeOlderBackups } from '../storage/exports';
import { writeExport } from '../writeExport';

interface Contents {
  createdAt: Instant;
  counts: Counts;
  revision: string | null;
  leftOut: LeftOut;
}

export interface BackupFile extends Contents {
  name: string;
  uri: string;
  /** In the cache. */
  path: string;
}

type Image = Pick<Photo, 'id' | 'file'>;

const SHARE_FOR_RECORDS = 0.1;

/** The records are written by then, and list photos that the file would lack. */
class PhotosFailed extends Error {}

function leaveOut(error: unknown): null {
  if (isStorageFull(error)) throw error;
  reportError(error);
  return null;
}

/** Zero for a file that is missing, or that a power cut left blank. A restore would refuse that. */
async function jpegSize(folder: Folder, file: string): Promise<number> {
  const size = await folder.size(file);
  if (size === 0) return 0;
  const reader = await folder.openReader(file);
  const start = await reader.read(JPEG_SIGNATURE.length).finally(() => reader.close());
  return startsAsJpeg(start) ? size : 0;
}

/** Streams the whole log into one JSON file, holding one page of records or one photo at a time. */
export async function writeBackup(
  context: Context,
  notStored: PhotoImport[],
  progress: Progress,
  unreadable = new Set<string>(),
): Promise<BackupFile> {
  const { database, files, sha256 } = context;
  const images: Image[] = [];

  async function listAndWriteRecords(all: Repositories, writer: TextWriter): Promise<Contents> {
    await all.archive.verify();
    const omitted: { jobId: string }[] = [...notStored];
    let imageBytes = 0;
    await all.archive.eachPage('photos', async (photos) => {
      for (const { id, file, jobId } of photos) {
        const size = unreadable.has(id) ? 0 : await jpegSize(files.kept, file).catch(leaveOut);
        if (size) {
          images.push({ id, file });
          imageBytes += size;
        } else {
          unreadable.add(id);
          omitted.push({ jobId });
        }
        await progress(0);
      }
    });
    await requireSpace(
      files,
      (imageBytes * 4) / 3 + (await all.archive.storedBytes()) + SPACE_MARGIN,
    );

    const createdAt = timestamp(context);
    const counts = { ...(await all.archive.counts()), photos: images.length };
    await writeRecords(all, writer, {
      createdAt,
      counts,
      photosLeftOut: unreadable,
      checksums: new Checksums(sha256),
      progress: (done) => progress(SHARE_FOR_RECORDS * done),
    });
    const revision = await all.flags.get('revision');
    return { createdAt, counts, revision, leftOut: await findLeftOut(all, omitted) };
  }

  async function writeImage(writer: TextWriter, { id, file }: Image, comma: string): Promise<void> {
    const base64 = await files.kept.readBase64(file).catch(leaveOut);
    if (base64 === null) return void unreadable.add(id);
    await writer.write(`${comma}{"id":"${id}","checksum":"${await sha256(base64)}","base64":"`);
    await writer.write(base64);
    await writer.write('"}');
  }

  async function writeImages(writer: TextWriter): Promise<void> {
    const knownUnreadable = unreadable.size;
    await writer.write(',"photos":[');
    for (const [index, image] of images.entries()) {
      await writeImage(writer, image, index === 0 ? '' : ',');
      await progress(SHARE_FOR_RECORDS + ((1 - SHARE_FOR_RECORDS) * index) / images.length);
    }
    if (unreadable.size > knownUnreadable) throw new PhotosFailed();
    await writer.write(']}');
    await progress(1);
  }

  try {
    const name = backupFileName(context.clock.now());
    const { result, ...place } = await writeExport(context, name, async (writer) => {
      // Only the records hold the database, so that Unlock does not wait for the photos.
      const contents = await database.read((all) => listAndWriteRecords(all, writer));
      await writeImages(writer);
      return contents;
    });
    const made = {
      madeAt: result.createdAt,
      matchedAt: context.clock.now(),
      revision: result.revision,
    };
    await bestEffort(database.write(({ flags }) => noteBackup(flags, made)));
    await bestEffort(removeOlderBackups(files.cache, place.path));
    return { name, ...place, ...result };
  } catch (error) {
    if (error instanceof PhotosFailed) return writeBackup(context, notStored, progress, unreadable);
    throw error;
  }
}
