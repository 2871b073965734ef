import { existingJob } from './existingJob';
import { FIRST_YEAR, isWorkDate, LAST_YEAR } from '../../domain/dates';
import { Refusal, bestEffort } from '../../domain/errors';
import { jobRules } from '../../domain/formRules';
import { differsFrom } from '../../domain/jobInput';
import type { Repositories } from '../../domain/ports/repositories';
import type { Job, JobInput, JobSlot, LoggedJob, Photo, WorkDate } from '../../domain/records';
import { accept } from '../../domain/validation';
import { timestamp, type Context } from '../context';
import type { PhotoImporter } from '../photos/PhotoImporter';

export type SaveOutcome = { change: 'added' | 'none' } | { change: 'overwrote'; previous: Job };

function checkDate(date: WorkDate): void {
  if (!isWorkDate(date)) throw new Refusal(`Choose a date from ${FIRST_YEAR} to ${LAST_YEAR}`);
}

/** Every change to a job or its draft. Each is one transaction. */
export class JobService {
  constructor(
    private readonly context: Context,
    private readonly importer: PhotoImporter,
  ) {}

  /** Called on each keystroke, so a killed app loses none. */
  keepDraft(slot: JobSlot, input: JobInput): Promise<void> {
    return this.context.database.writeQuietly(async ({ jobs, drafts }) => {
      const job = await jobs.get(slot.id);
      if (job !== null && !differsFrom(job, input)) await drafts.remove(slot.id);
      else await drafts.put({ ...input, id: slot.id, workDate: (job ?? slot).workDate });
    });
  }

  /** A new job's photos go with its draft. A saved job keeps its own. */
  async discardDraft(jobId: string): Promise<void> {
    const dropped = await this.context.database.write(async ({ jobs, drafts, photos }) => {
      const draftPhotos = (await jobs.get(jobId)) ? null : await photos.ofJob(jobId);
      await drafts.remove(jobId);
      return draftPhotos;
    });
    if (dropped) await this.releasePhotos(jobId, dropped);
  }

  /** The form knows the job's id before the first save, so saving twice makes one job. */
  save(slot: JobSlot, input: JobInput): Promise<SaveOutcome> {
    return this.context.database.write(async ({ jobs, drafts, photos }) => {
      const fields = accept(jobRules, input);
      checkDate(slot.workDate);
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

  /** Puts back the name, details and income. The date, crew and photos stay as they are now. */
  undoOverwrite({ id, name, details, income }: Job): Promise<void> {
    return this.context.database.write(async ({ jobs, ledger }) => {
      const job = await existingJob(ledger, id);
      await jobs.put({ ...job, name, details, income, updatedAt: timestamp(this.context) });
    });
  }

  async remove(jobId: string): Promise<void> {
    const dropped = await this.context.database.write(async ({ jobs, drafts, photos }) => {
      const jobPhotos = await photos.ofJob(jobId);
      await drafts.remove(jobId);
      await jobs.remove(jobId);
      return jobPhotos;
    });
    await this.releasePhotos(jobId, dropped);
  }

  move(jobId: string, workDate: WorkDate): Promise<void> {
    return this.context.database.write(async ({ jobs, drafts, ledger }) => {
      checkDate(workDate);
      const job = await existingJob(ledger, jobId);
      await jobs.put({ ...job, workDate, updatedAt: timestamp(this.context) });
      const draft = await drafts.get(jobId);
      if (draft) await drafts.put({ ...draft, workDate });
    });
  }

  copy(jobId: string, dates: WorkDate[], withIncome: boolean): Promise<string[]> {
    return this.context.database.write(async (repositories) => {
      const source = await existingJob(repositories.ledger, jobId);
      const copies: string[] = [];
      for (const date of new Set(dates)) {
        copies.push(await this.addCopy(repositories, source, date, withIncome));
      }
      return copies;
    });
  }

  /** Copies the job to an empty date. A second tap finds the date taken and gives the same job. */
  repeat(jobId: string, date: WorkDate, withIncome: boolean): Promise<string> {
    return this.context.database.write(async (repositories) => {
      const [already] = await repositories.ledger.onDate(date);
      const source = await existingJob(repositories.ledger, jobId);
      return already?.id ?? this.addCopy(repositories, source, date, withIncome);
    });
  }

  private async addCopy(
    { jobs, workers, participants }: Repositories,
    source: LoggedJob,
    workDate: WorkDate,
    withIncome: boolean,
  ): Promise<string> {
    checkDate(workDate);
    const id = this.context.random.uuid();
    const now = timestamp(this.context);
    const income = withIncome ? source.income : 0;
    await jobs.put({ ...source, id, workDate, income, createdAt: now, updatedAt: now });
    for (const { workerId, laborCost } of source.crew) {
      const worker = workerId === null ? null : await workers.get(workerId);
      if (worker === null) continue;
      await participants.put({
        id: this.context.random.uuid(),
        jobId: id,
        workerId,
        workerNameSnapshot: worker.name,
        laborCost,
      });
    }
    return id;
  }

  private async releasePhotos(jobId: string, photos: Photo[]): Promise<void> {
    await this.importer.abandon(jobId);
    for (const photo of photos) await bestEffort(this.context.files.kept.remove(photo.file));
  }
}
