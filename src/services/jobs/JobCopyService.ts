import { existingJob } from './existingJob';
import { checkWorkDate } from '../../domain/dates';
import { differsFrom, inputFor, isSameJobName } from '../../domain/jobInput';
import type { Repositories } from '../../domain/ports/repositories';
import type { Job, JobSlot, LoggedJob, WorkDate } from '../../domain/records';
import { fold } from '../../domain/searchWords';
import { timestamp, type Context } from '../context';
import type { PhotoImporter } from '../photos/PhotoImporter';

async function namesakeOn(
  { ledger }: Repositories,
  job: Job,
  date: WorkDate,
): Promise<Job | undefined> {
  return (await ledger.onDate(date)).find((other) => isSameJobName(other, job));
}

/** Repeat and Copy. Neither adds to a date that has a job of that name, so no pay counts twice. */
export class JobCopyService {
  constructor(
    private readonly context: Context,
    private readonly importer: PhotoImporter,
  ) {}

  /** Gives the ids of the copies that were made. */
  copy(jobId: string, dates: WorkDate[], withIncome: boolean): Promise<string[]> {
    return this.context.database.write(async (repositories) => {
      const source = await existingJob(repositories.ledger, jobId);
      const ids: string[] = [];
      for (const workDate of dates) {
        if (await namesakeOn(repositories, source, workDate)) continue;
        const slot = { id: this.context.random.uuid(), workDate };
        await this.addCopy(repositories, source, slot, withIncome);
        ids.push(slot.id);
      }
      return ids;
    });
  }

  /** A draft on that date with no other name was the start of this job, which takes it over. */
  repeat(
    jobId: string,
    workDate: WorkDate,
    withIncome: boolean,
  ): Promise<{ id: string; added: boolean }> {
    return this.context.database.write(async (repositories) => {
      const { ledger, drafts, photos } = repositories;
      const source = await existingJob(ledger, jobId);
      const already = await namesakeOn(repositories, source, workDate);
      if (already) return { id: already.id, added: false };

      const waiting = await drafts.forNewJobOn(workDate);
      const draft = waiting && fold(source.name).includes(fold(waiting.name)) ? waiting : null;
      const slot = { id: draft?.id ?? this.context.random.uuid(), workDate };
      const job = await this.addCopy(repositories, source, slot, withIncome);
      if (draft) {
        await photos.moveFromDraftToJob(job.id);
        const saved = inputFor(job);
        const typed = {
          name: job.name,
          details: draft.details || saved.details,
          income: draft.income || saved.income,
        };
        await (differsFrom(job, typed) ? drafts.put({ ...slot, ...typed }) : drafts.remove(job.id));
      }
      return { id: job.id, added: true };
    });
  }

  /** Undoes either. Photos and unsaved text that a copy has by now go back to a draft. */
  takeBack(ids: string[]): Promise<void> {
    return this.context.database.write(async ({ ledger, jobs, drafts, photos }) => {
      for (const id of ids) {
        const job = await ledger.job(id);
        if (job === null) continue;
        const hasPhotos = job.photos.length > 0 || this.importer.ofJob(id).length > 0;
        if (hasPhotos && !(await drafts.get(id)))
          await drafts.put({ id, workDate: job.workDate, ...inputFor(null) });
        await photos.moveFromJobToDraft(id);
        await jobs.remove(id);
      }
    });
  }

  private async addCopy(
    { jobs, workers, participants }: Repositories,
    source: LoggedJob,
    slot: JobSlot,
    withIncome: boolean,
  ): Promise<Job> {
    checkWorkDate(slot.workDate);
    const now = timestamp(this.context);
    const income = withIncome ? source.income : 0;
    const job = { ...source, ...slot, income, createdAt: now, updatedAt: now };
    await jobs.put(job);
    for (const { workerId, laborCost } of source.crew) {
      const worker = workerId === null ? null : await workers.get(workerId);
      if (worker === null) continue;
      await participants.put({
        id: this.context.random.uuid(),
        jobId: job.id,
        workerId,
        workerNameSnapshot: worker.name,
        laborCost,
      });
    }
    return job;
  }
}
