import { jobOrDraft } from './jobOrDraft';
import { formatDate } from '../../domain/dates';
import { bestEffort, Refusal } from '../../domain/errors';
import {
  PHOTOS_PER_SHARE,
  SHARE_LIMIT,
  sharedPhotoNames,
  type NumberedPhoto,
} from '../../domain/photoRules';
import type { Repositories } from '../../domain/ports/repositories';
import type { Photo } from '../../domain/records';
import { EXPORTS_FOLDER } from '../../domain/storageLayout';
import type { Context } from '../context';
import type { LockService } from '../lock/LockService';
import { requireSpace } from '../requireSpace';
import type { Sweeper } from '../Sweeper';

export type PhotoRef = Pick<Photo, 'id' | 'jobId'>;

type Chosen = NumberedPhoto & Pick<Photo, 'file'>;

/** In the order of the work, which is how a client wants to see them. */
async function numbered(repositories: Repositories, refs: PhotoRef[]): Promise<Chosen[]> {
  const chosen: Chosen[] = [];
  for (const jobId of new Set(refs.map((ref) => ref.jobId))) {
    const job = await jobOrDraft(repositories, jobId);
    for (const [index, { id, file }] of (await repositories.photos.ofJob(jobId)).entries()) {
      if (job && refs.some((ref) => ref.id === id)) chosen.push({ job, file, number: index + 1 });
    }
  }
  if (chosen.length < refs.length)
    throw new Refusal('A chosen photo has been deleted', 'Choose again.');
  return chosen.sort((a, b) => a.job.workDate.localeCompare(b.job.workDate));
}

function missingFile({ job, number }: Chosen, alone: boolean): Refusal {
  const place = `photo ${number} of ${job.name || 'the draft'}, ${formatDate(job.workDate, 'plain')}`;
  return alone
    ? new Refusal('This photo’s file is missing')
    : new Refusal(
        'A photo’s file is missing',
        `It is ${place}. Leave it out or delete it, then share again.`,
      );
}

/** Sends photos to other apps, as copies in the cache that are named after their job. */
export class PhotoShareService {
  constructor(
    private readonly context: Context,
    private readonly lock: LockService,
    private readonly sweeper: Sweeper,
  ) {}

  /** Gives the copies still to go: none, unless the share sheet takes only one file at a time. */
  async share(refs: PhotoRef[]): Promise<string[]> {
    if (refs.length > PHOTOS_PER_SHARE) throw new Refusal(SHARE_LIMIT);
    const { sessionId } = this.lock.state.get();
    const chosen = await this.context.database.read((repositories) => numbered(repositories, refs));
    const copies = await this.sweeper.keepAwayDuring(() => this.copy(chosen));
    // After a relock the share sheet would open over Login.
    return this.lock.isStillHere(sessionId) ? this.send(copies) : [];
  }

  /** Opens one share sheet, and gives the copies that it could not take. */
  async send(copies: string[]): Promise<string[]> {
    const { exchange } = this.context;
    const [first, ...rest] = copies;
    if (rest.length > 0 && exchange.shareMany) {
      await exchange.shareMany(copies, 'image/jpeg');
      return [];
    }
    if (first !== undefined) await exchange.share(first, 'image/jpeg');
    return rest;
  }

  private async copy(chosen: Chosen[]): Promise<string[]> {
    const { files, clock } = this.context;
    const sources: string[] = [];
    let bytes = 0;
    for (const photo of chosen) {
      const [uri, size] = [await files.kept.locate(photo.file), await files.kept.size(photo.file)];
      if (uri === null || size === 0) throw missingFile(photo, chosen.length === 1);
      sources.push(uri);
      bytes += size;
    }
    await requireSpace(files, bytes);

    const folder = `${EXPORTS_FOLDER}/${clock.now()}`;
    const paths = sharedPhotoNames(chosen).map((name) => `${folder}/${name}`);
    try {
      const copies: string[] = [];
      for (const [index, path] of paths.entries())
        copies.push(await files.cache.copyIn(sources[index] as string, path));
      return copies;
    } catch (error) {
      for (const path of paths) await bestEffort(files.cache.remove(path));
      throw error;
    }
  }
}
