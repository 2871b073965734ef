import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupFileName,
  LIST_NAMES,
  type Counts,
} from '../../domain/backupFormat';
import { JPEG_SIGNATURE, startsAsJpeg } from '../../domain/jpeg';
import type { Folder, TextWriter } from '../../domain/ports/files';
import type { Repositories } from '../../domain/ports/repositories';
import type { Instant, Photo } from '../../domain/records';
import { timestamp, type Context } from '../context';
import { requireSpace } from '../requireSpace';
import { writeExport } from '../writeExport';
import { SPACE_MARGIN, type Progress } from './progress';
import { noteBackup } from './ReminderService';
import { bestEffort } from '../../domain/errors';

interface Contents {
  createdAt: Instant;
  counts: Counts;
  revision: string | null;
  /** Photos left out because their file has gone. */
  missingPhotos: number;
}

export interface BackupFile extends Contents {
  name: string;
  uri: string;
}

type ListedImage = Pick<Photo, 'id' | 'file'>;

const SHARE_FOR_RECORDS = 0.1;

/** Zero for a file that is missing, or that a power cut left blank. A restore would refuse that. */
async function jpegSize(folder: Folder, file: string): Promise<number> {
  const size = await folder.size(file);
  if (size === 0) return 0;
  const reader = await folder.openReader(file);
  const start = await reader.read(JPEG_SIGNATURE.length).finally(() => reader.close());
  return startsAsJpeg(start) ? size : 0;
}

/** Writes everything before the images, and lists the images to write. */
async function writeRecords(
  context: Context,
  { archive, profile, flags }: Repositories,
  writer: TextWriter,
  images: ListedImage[],
  progress: Progress,
): Promise<Contents> {
  const missing = new Set<string>();
  let imageBytes = 0;
  await archive.eachPage('photos', async (photos) => {
    for (const { id, file } of photos) {
      const size = await jpegSize(context.files.kept, file);
      if (size === 0) missing.add(id);
      else images.push({ id, file });
      imageBytes += size;
      await progress(0);
    }
  });
  const fileBytes = (imageBytes * 4) / 3 + (await archive.storedBytes());
  await requireSpace(context.files, fileBytes + SPACE_MARGIN);

  const createdAt = timestamp(context);
  const counts = { ...(await archive.counts()), photos: images.length };
  const head = { format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt, counts };
  const owner = JSON.stringify(await profile.get());
  await writer.write(`${JSON.stringify(head).slice(0, -1)},"data":{"profile":${owner}`);
  for (const [index, list] of LIST_NAMES.entries()) {
    await writer.write(`,"${list}":[`);
    let comma = '';
    await archive.eachPage(list, async (page) => {
      const records =
        list === 'photos'
          ? page
              .filter(({ id }) => !missing.has(id))
              .map((photo) => ({
                ...photo,
                file: undefined,
                timeSource: (photo as Photo).timeSource ?? undefined,
              }))
          : page;
      if (records.length === 0) return;
      await writer.write(comma + JSON.stringify(records).slice(1, -1));
      comma = ',';
      await progress((SHARE_FOR_RECORDS * index) / LIST_NAMES.length);
    });
    await writer.write(']');
  }
  await writer.write('}');
  return { createdAt, counts, revision: await flags.get('revision'), missingPhotos: missing.size };
}

async function writeImages(
  { files }: Context,
  writer: TextWriter,
  images: ListedImage[],
  progress: Progress,
): Promise<void> {
  await writer.write(',"photos":[');
  for (const [index, { id, file }] of images.entries()) {
    await writer.write(`${index === 0 ? '' : ','}{"id":"${id}","base64":"`);
    await writer.write(await files.kept.readBase64(file));
    await writer.write('"}');
    await progress(SHARE_FOR_RECORDS + ((1 - SHARE_FOR_RECORDS) * index) / images.length);
  }
  await writer.write(']}');
  await progress(1);
}

/** Streams the whole log into one JSON file, holding one page of records or one photo at a time. */
export async function writeBackup(context: Context, progress: Progress): Promise<BackupFile> {
  const name = backupFileName(context.clock.now());
  const images: ListedImage[] = [];
  const { uri, result } = await writeExport(context, name, async (writer) => {
    // Only the records hold the database, so that Unlock does not wait for the photos.
    const contents = await context.database.read((repositories) =>
      writeRecords(context, repositories, writer, images, progress),
    );
    await writeImages(context, writer, images, progress);
    return contents;
  });
  const made = {
    madeAt: result.createdAt,
    matchedAt: context.clock.now(),
    revision: result.revision,
  };
  await bestEffort(context.database.write(({ flags }) => noteBackup(flags, made)));
  return { name, uri, ...result };
}
