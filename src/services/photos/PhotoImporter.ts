import { jobOrDraft } from './jobOrDraft';
import {
  explain,
  isStorageFull,
  Refusal,
  reportError,
  bestEffort,
  type Failure,
} from '../../domain/errors';
import { isCutOffJpeg } from '../../domain/jpeg';
import { PHOTO_LIMIT, PHOTOS_PER_JOB, timeTaken } from '../../domain/photoRules';
import type { PickedPhoto, ResizedPhoto } from '../../domain/ports/photos';
import type { PhotoImport } from '../../domain/records';
import { ADDED_PHOTOS, photoFile } from '../../domain/storageLayout';
import { createCell } from '../../domain/utils/cell';
import { createQueue } from '../../domain/utils/queue';
import { timestamp, type Context } from '../context';
import { requireSpace } from '../requireSpace';
import type { Sweeper } from '../Sweeper';

export interface ImportProgress extends PhotoImport {
  /** Null while it waits or runs. */
  failure: Failure | null;
}

// Android reports success for a JPEG that a full disk cut short, so space is checked first.
const ROOM_FOR_ONE_PHOTO = 4_000_000;
// A photo too large for the phone's memory must not close the app after every unlock.
const UNASKED_RESUMES = 2;

/**
 * Resizes and stores picked photos one at a time. It outlives the screens, and notes each photo
 * in the database first, so that the work goes on after a relock or a killed app.
 */
export class PhotoImporter {
  readonly imports = createCell<ImportProgress[]>([]);
  private readonly oneAtATime = createQueue();

  constructor(
    private readonly context: Context,
    private readonly sweeper: Sweeper,
  ) {}

  /** False if the photos could not be noted. They are still imported, or say why not. */
  async add(jobId: string, picked: PickedPhoto[]): Promise<boolean> {
    const { database, random, clock } = this.context;
    const listed = new Set(this.imports.get().map((item) => item.sourceUri));
    const fresh = picked.filter(({ uri }) => !listed.has(uri));
    const added = fresh.map(({ uri, exifTime }) => ({
      id: random.uuid(),
      jobId,
      sourceUri: uri,
      ...timeTaken(exifTime, clock.now()),
      resumes: 0,
    }));
    try {
      await database.writeQuietly(async ({ photoImports, photos }) => {
        // An earlier import whose own note failed is noted now.
        for (const item of [...this.imports.get(), ...added]) {
          const isKnown = (await photoImports.get(item.id)) ?? (await photos.get(item.id));
          if (!isKnown) await photoImports.put(item);
        }
      });
      return true;
    } catch (error) {
      reportError(error);
      return false;
    } finally {
      this.start(added);
    }
  }

  /** Takes up the photos that an earlier run did not finish. */
  async resume(): Promise<void> {
    const noted = await this.context.database.writeQuietly(async ({ photoImports }) => {
      const items = (await photoImports.list()).filter(({ id }) => this.find(id) === undefined);
      for (const item of items) await photoImports.put({ ...item, resumes: item.resumes + 1 });
      return items;
    });
    this.list(noted, { message: 'Bandal closed before it was stored' });
    this.start(noted.filter((item) => item.resumes < UNASKED_RESUMES));
  }

  ofJob(jobId: string): ImportProgress[] {
    return this.imports.get().filter((item) => item.jobId === jobId);
  }

  /** Tries a job's failed photos again, in the order they were picked. */
  retry(jobId: string): void {
    this.start(this.ofJob(jobId).filter((item) => item.failure));
  }

  /** Follows a change of job that has been written to the imports' notes. */
  reassign(ids: string[], jobId: string): void {
    this.imports.set(
      this.imports.get().map((item) => (ids.includes(item.id) ? { ...item, jobId } : item)),
    );
  }

  async dismiss(importId: string): Promise<void> {
    const item = this.find(importId);
    if (item === undefined) return;
    this.unlist([item]);
    await bestEffort(
      this.context.database.writeQuietly((all) => all.photoImports.remove(importId)),
    );
    await bestEffort(this.context.photoPicker.discardCopy(item.sourceUri));
  }

  /** Drops the imports of one job, or of all, and waits until none is writing. */
  async abandon(jobId?: string): Promise<void> {
    const dropped = this.imports.get().filter((item) => item.jobId === (jobId ?? item.jobId));
    await Promise.all(dropped.map((item) => this.dismiss(item.id)));
    if (dropped.length > 0) await this.idle();
  }

  idle(): Promise<void> {
    return this.oneAtATime(() => Promise.resolve());
  }

  private start(items: PhotoImport[]): void {
    this.list(items, null);
    for (const item of items) void this.oneAtATime(() => this.run(item));
  }

  private async run(item: PhotoImport): Promise<void> {
    if (this.find(item.id) === undefined) return;
    try {
      await this.sweeper.keepAwayDuring(() => this.store(item));
      await bestEffort(this.context.photoPicker.discardCopy(item.sourceUri));
      this.unlist([item]);
    } catch (error) {
      // The picker's copy stays: for a camera shot it is the only one, and Try again needs it.
      if (this.find(item.id)) this.list([item], explain(error));
    }
  }

  private async store({ id, sourceUri, takenAt, timeSource }: PhotoImport): Promise<void> {
    const { database, files } = this.context;
    await requireSpace(files, ROOM_FOR_ONE_PHOTO);
    const { uri, width, height } = await this.resize(sourceUri);
    const file = photoFile(ADDED_PHOTOS, id);
    let attached = false;
    try {
      await files.kept.moveIn(uri, file);
      if ((await files.kept.size(file)) === 0) throw new Error('The resized photo is empty');
      attached = await database.write(async ({ jobs, drafts, photos, photoImports }) => {
        // Read now, since the photo may have been dropped or given to another job meanwhile.
        const listed = this.find(id);
        const jobId = listed && ((await photoImports.get(id)) ?? listed).jobId;
        await photoImports.remove(id);
        if (!jobId || !(await jobOrDraft({ jobs, drafts }, jobId))) return false;
        if ((await photos.ofJob(jobId)).length >= PHOTOS_PER_JOB) throw new Refusal(PHOTO_LIMIT);
        await photos.add({ id, jobId, file, width, height, takenAt, timeSource });
        await jobs.touch(jobId, timestamp(this.context));
        return true;
      });
    } finally {
      if (!attached) await bestEffort(files.kept.remove(file));
    }
  }

  private async resize(sourceUri: string): Promise<ResizedPhoto> {
    try {
      if (isCutOffJpeg(await this.context.photoPicker.readCopy(sourceUri)))
        throw new Error('Cut off');
      return await this.context.resizePhoto(sourceUri);
    } catch (error) {
      if (isStorageFull(error)) throw error;
      reportError(error);
      throw new Refusal('This file could not be read as a photo', 'It may be damaged or cut off.');
    }
  }

  private find(importId: string): ImportProgress | undefined {
    return this.imports.get().find((item) => item.id === importId);
  }

  private list(items: PhotoImport[], failure: Failure | null): void {
    if (items.length === 0) return;
    // One that is listed already keeps its place.
    const byId = new Map(this.imports.get().map((item) => [item.id, item]));
    for (const item of items) byId.set(item.id, { ...(byId.get(item.id) ?? item), failure });
    this.imports.set([...byId.values()]);
  }

  private unlist(items: PhotoImport[]): void {
    this.imports.set(this.imports.get().filter(({ id }) => !items.some((item) => item.id === id)));
  }
}
