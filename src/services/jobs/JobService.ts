import { existingJob } from './existingJob';
import { checkWorkDate } from '../../domain/dates';
import { bestEffort } from '../../domain/errors';
import { jobRules } from '../../domain/formRules';
import { changedFields, differsFrom, inputFor } from '../../domain/jobInput';
import type { Work } from '../../domain/ports/database';
import type { Repositories } from '../../domain/ports/repositories';
import type { Job, JobInput, JobSlot, Photo, WorkDate } from '../../domain/records';
import { accept } from '../../domain/validation';
import { timestamp, type Context } from '../context';
import type { PhotoImporter } from '../photos/PhotoImporter';

export type SaveOutcome = { change: 'added' | 'none' } | { change: 'overwrote'; previous: Job };

/** Every change to one job or its draft. Each is one transaction. */
export class JobService {
  /** A draft's write that has not had its turn yet. Later keystrokes only replace its input. */
  private waiting: { jobId: string; latest: { input: JobInput }; written: Promise<void> } | null =
    null;

  constructor(
    private readonly context: Context,
    private readonly importer: PhotoImporter,
  ) {}

  /** Called on each keystroke, so a killed app loses none. */
  keepDraft(slot: JobSlot, input: JobInput): Promise<void> {
    if (this.waiting?.jobId === slot.id) {
      this.waiting.latest.input = input;
      return this.waiting.written;
    }
    const latest = { input };
    const stopWaiting = (): void => {
      if (this.waiting?.latest === latest) this.waiting = null;
    };
    const written = this.context.database
      .writeQuietly((repositories) => {
        stopWaiting();
        return this.writeDraft(repositories, slot, latest.input);
      })
      .finally(stopWaiting);
    this.waiting = { jobId: slot.id, latest, written };
    return written;
  }

  /** A new job's photos go with its draft. A saved job keeps its own. */
  async discardDraft(jobId: string): Promise<void> {
    const dropped = await this.write(async ({ jobs, drafts, photos }) => {
      const draftPhotos = (await jobs.get(jobId)) ? null : await photos.ofJob(jobId);
      await drafts.remove(jobId);
      return draftPhotos;
    });
    if (dropped) await this.releasePhotos(jobId, dropped);
  }

  /** The form knows the job's id before the first save, so saving twice makes one job. */
  save(slot: JobSlot, input: JobInput): Promise<SaveOutcome> {
    return this.write(async ({ jobs, drafts, photos }) => {
      const fields = accept(jobRules, input);
      checkWorkDate(slot.workDate);
      const now = timestamp(this.context);
      const previous = await jobs.get(slot.id);
      const changed = differsFrom(previous, input);
      if (changed) {
        await jobs.put({ ...(previous ?? { ...slot, createdAt: now }), ...fields, updatedAt: now });
      }
      await photos.moveFromDraftToJob(slot.id);
      await drafts.remove(slot.id);
      if (previous === null) return { change: 'added' };
      return changed ? { change: 'overwrote', previous } : { change: 'none' };
    });
  }

  /** Saves what was typed over a job as another job, with the photos added since its name changed. */
  async saveAsNew(jobId: string, input: JobInput): Promise<string> {
    const id = this.context.random.uuid();
    const moved = await this.write(async (repositories) => {
      const { jobs, drafts, ledger, photos } = repositories;
      const { workDate } = await existingJob(ledger, jobId);
      const now = timestamp(this.context);
      await jobs.put({ id, workDate, ...accept(jobRules, input), createdAt: now, updatedAt: now });
      const all = await this.photoIdsOf(repositories, jobId);
      const earlier = (await drafts.get(jobId))?.photosBeforeRename?.split(',') ?? all;
      const later = all.filter((photoId) => !earlier.includes(photoId));
      await photos.reassign(later, id);
      await drafts.remove(jobId);
      return later;
    });
    this.importer.reassign(moved, id);
    return id;
  }

  /** Puts back the name, details and income. What was typed since the save stays as a draft. */
  undoOverwrite({ id, name, details, income }: Job): Promise<void> {
    return this.write(async (repositories) => {
      const undone = await existingJob(repositories.ledger, id);
      const job = { ...undone, name, details, income, updatedAt: timestamp(this.context) };
      await repositories.jobs.put(job);
      const draft = await repositories.drafts.get(id);
      if (draft === null) return;
      const input = inputFor(job);
      for (const field of changedFields(undone, draft)) input[field] = draft[field];
      await this.writeDraft(repositories, job, input);
    });
  }

  async remove(jobId: string): Promise<void> {
    const dropped = await this.write(async ({ jobs, drafts, photos }) => {
      const jobPhotos = await photos.ofJob(jobId);
      await drafts.remove(jobId);
      await jobs.remove(jobId);
      return jobPhotos;
    });
    await this.releasePhotos(jobId, dropped);
  }

  move(jobId: string, workDate: WorkDate): Promise<void> {
    return this.write(async ({ jobs, drafts, ledger }) => {
      checkWorkDate(workDate);
      const job = await existingJob(ledger, jobId);
      await jobs.put({ ...job, workDate, updatedAt: timestamp(this.context) });
      const draft = await drafts.get(jobId);
      if (draft) await drafts.put({ ...draft, workDate });
    });
  }

  private write<Result>(work: Work<Result>): Promise<Result> {
    // A keystroke after this change must also be written after it.
    this.waiting = null;
    return this.context.database.write(work);
  }

  private async writeDraft(
    repositories: Repositories,
    { id, workDate }: JobSlot,
    input: JobInput,
  ): Promise<void> {
    const { jobs, drafts } = repositories;
    const job = await jobs.get(id);
    const changed = changedFields(job, input);
    // A new job's row stays even when blank, since photos may belong to it.
    if (job === null)
      return drafts.put({ ...(changed.length > 0 ? input : inputFor(null)), id, workDate });
    if (changed.length === 0) return drafts.remove(id);
    const photosBeforeRename = changed.includes('name')
      ? ((await drafts.get(id))?.photosBeforeRename ??
        (await this.photoIdsOf(repositories, id)).join(','))
      : null;
    await drafts.put({ ...input, id, workDate: job.workDate, photosBeforeRename });
  }

  /** Those still on their way too: an import has the id that its photo will have. */
  private async photoIdsOf({ photos }: Repositories, jobId: string): Promise<string[]> {
    return [...(await photos.ofJob(jobId)), ...this.importer.ofJob(jobId)].map(({ id }) => id);
  }

  private async releasePhotos(jobId: string, photos: Photo[]): Promise<void> {
    await this.importer.abandon(jobId);
    for (const photo of photos) await bestEffort(this.context.files.kept.remove(photo.file));
  }
}
