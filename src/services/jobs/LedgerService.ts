import type { Totals } from '../../domain/figures';
import { isSameJobName } from '../../domain/jobInput';
import { wholeMonth } from '../../domain/period';
import type { LedgerRepository, Repositories } from '../../domain/ports/repositories';
import type {
  Job,
  JobDraft,
  JobSlot,
  LoggedJob,
  Month,
  RatedWorker,
  WorkDate,
} from '../../domain/records';
import type { Context } from '../context';
import { existingJob } from './existingJob';

export interface MonthView {
  jobsPerDate: Record<WorkDate, number>;
  totals: Totals;
  logIsEmpty: boolean;
}

export interface Agenda {
  date: WorkDate;
  jobs: LoggedJob[];
  logIsEmpty: boolean;
  /** The date's own, and the newest of any other date: a draft makes no mark to find it by. */
  drafts: JobDraft[];
  /** Offered while the date has no job. */
  repeatable: LoggedJob[];
}

export interface DayView {
  slot: JobSlot;
  jobs: LoggedJob[];
  /** The job in the form. Null while the form holds a new one. */
  selected: LoggedJob | null;
  /** Those on the selected job. */
  workers: RatedWorker[];
  draft: JobDraft | null;
  newJobDrafts: JobDraft[];
  editedJobIds: string[];
  /** Offered while the form holds a new job. */
  repeatable: LoggedJob[];
}

const REPEAT_OFFERS = 3;

async function repeatableOn(
  ledger: LedgerRepository,
  date: WorkDate,
  jobs: Job[],
): Promise<LoggedJob[]> {
  const hasCrew = (job: LoggedJob): number => Number(job.crew.some((member) => member.workerId));
  return (await ledger.latestBefore(date, REPEAT_OFFERS))
    .filter((offer) => !jobs.some((job) => isSameJobName(job, offer)))
    .sort((a, b) => hasCrew(b) - hasCrew(a));
}

async function readDay({ ledger, drafts, workers }: Repositories, slot: JobSlot): Promise<DayView> {
  const jobs = await ledger.onDate(slot.workDate);
  const selected = jobs.find((job) => job.id === slot.id) ?? null;
  const unsaved = (await drafts.unsaved()).filter((draft) => draft.workDate === slot.workDate);
  const isSaved = (draft: JobDraft): boolean => jobs.some((job) => job.id === draft.id);
  return {
    slot,
    jobs,
    selected,
    workers: selected ? await workers.ratedFor(selected, 'crew') : [],
    draft: unsaved.find((draft) => draft.id === slot.id) ?? null,
    newJobDrafts: unsaved.filter((draft) => !isSaved(draft)),
    editedJobIds: unsaved.filter(isSaved).map((draft) => draft.id),
    repeatable: selected ? [] : await repeatableOn(ledger, slot.workDate, jobs),
  };
}

/** What the calendar and day screens show. */
export class LedgerService {
  constructor(private readonly context: Context) {}

  month(month: Month): Promise<MonthView> {
    return this.context.database.read(async ({ ledger }) => ({
      jobsPerDate: await ledger.jobsPerDate(wholeMonth(month)),
      totals: await ledger.totals(wholeMonth(month)),
      logIsEmpty: !(await ledger.hasJobs()),
    }));
  }

  /** The month's dates that hold a job of that name. */
  async datesTakenBy(name: string, month: Month): Promise<WorkDate[]> {
    const jobs = await this.context.database.read(({ ledger }) =>
      ledger.namesIn(wholeMonth(month)),
    );
    return jobs.filter((job) => isSameJobName(job, { name })).map((job) => job.workDate);
  }

  agenda(date: WorkDate): Promise<Agenda> {
    return this.context.database.read(async ({ ledger, drafts }) => {
      const jobs = await ledger.onDate(date);
      const unsaved = await drafts.unsaved();
      return {
        date,
        jobs,
        logIsEmpty: !(await ledger.hasJobs()),
        drafts: [
          ...unsaved.filter((draft) => draft.workDate === date),
          ...unsaved.filter((draft) => draft.workDate !== date).slice(0, 1),
        ],
        repeatable: jobs.length === 0 ? await repeatableOn(ledger, date, jobs) : [],
      };
    });
  }

  /**
   * Gives a read to repeat while the day is on screen. With no job named, the form is for the
   * date's waiting draft or else a fresh id, and every repeat is about that same one.
   */
  dayReader(workDate: WorkDate, jobId?: string): () => Promise<DayView> {
    let id = jobId;
    return () =>
      this.context.database.read(async (repositories) => {
        // The form would look empty for a job that has moved away, and a save would overwrite it.
        const job = id === undefined ? null : await repositories.jobs.get(id);
        if (job && job.workDate !== workDate) id = undefined;
        id ??= (await repositories.drafts.forNewJobOn(workDate))?.id ?? this.context.random.uuid();
        return readDay(repositories, { id, workDate });
      });
  }

  job(id: string): Promise<LoggedJob> {
    return this.context.database.read(({ ledger }) => existingJob(ledger, id));
  }
}
