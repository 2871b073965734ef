import { jobOrDraft } from './jobOrDraft';
import { bestEffort } from '../../domain/errors';
import { PHOTOS_PER_JOB } from '../../domain/photoRules';
import type { JobSlot, Photo } from '../../domain/records';
import { timestamp, type Context } from '../context';
import type { ImportProgress, PhotoImporter } from './PhotoImporter';

export interface JobPhotos {
  jobId: string;
  stored: Photo[];
  arriving: ImportProgress[];
  failed: ImportProgress[];
  freeSlots: number;
}

/** The photos that a job or draft has. */
export class PhotoService {
  constructor(
    private readonly context: Context,
    private readonly importer: PhotoImporter,
  ) {}

  async ofJob(jobId: string): Promise<JobPhotos> {
    // Imports are listed first, so one that finishes meanwhile is still seen exactly once.
    const imports = this.importer.ofJob(jobId);
    const stored = await this.context.database.read(({ photos }) => photos.ofJob(jobId));
    const unfinished = imports.filter((item) => !stored.some((photo) => photo.id === item.id));
    const arriving = unfinished.filter((item) => item.failure === null);
    const failed = unfinished.filter((item) => item.failure !== null);
    const freeSlots = Math.max(0, PHOTOS_PER_JOB - stored.length - arriving.length);
    return { jobId, stored, arriving, failed, freeSlots };
  }

  /** Where a photo failed, for a user who had moved on by then. */
  async jobWithFailedPhoto(): Promise<JobSlot | null> {
    const id = this.importer.imports.get().find((item) => item.failure)?.jobId;
    if (id === undefined) return null;
    return this.context.database.read((repositories) => jobOrDraft(repositories, id));
  }

  async remove(photoId: string): Promise<void> {
    const removed = await this.context.database.write(async ({ photos, jobs }) => {
      const photo = await photos.get(photoId);
      await photos.remove(photoId);
      if (photo) await jobs.touch(photo.jobId, timestamp(this.context));
      return photo;
    });
    if (removed) await bestEffort(this.context.files.kept.remove(removed.file));
  }

  /** An address for an image view. Null when the file has gone. */
  locate(file: string): Promise<string | null> {
    return this.context.files.kept.locate(file);
  }

  locatePicked(item: ImportProgress): string {
    return this.context.photoPicker.locateCopy(item.sourceUri);
  }
}
