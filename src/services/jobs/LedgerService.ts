import type { Totals } from '../../domain/figures';
import { wholeMonth } from '../../domain/period';
import type { Repositories } from '../../domain/ports/repositories';
import type { JobDraft, JobSlot, LoggedJob, Month, WorkDate } from '../../domain/records';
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
  /** From any date: a draft makes no mark, so this is how a forgotten one is found. */
  unsaved: JobDraft | null;
}

export interface DayView {
  slot: JobSlot;
  jobs: LoggedJob[];
  /** The job in the form. Null while the form holds a new one. */
  selected: LoggedJob | null;
  draft: JobDraft | null;
  newJobDraft: JobDraft | null;
  editedJobIds: string[];
  /** The latest earlier job, when the date has none of its own. */
  repeatable: LoggedJob | null;
}

async function readDay({ ledger, drafts }: Repositories, slot: JobSlot): Promise<DayView> {
  const jobs = await ledger.onDate(slot.workDate);
  const unsaved = await drafts.unsavedOn(slot.workDate);
  const isSaved = (draft: JobDraft): boolean => jobs.some((job) => job.id === draft.id);
  return {
    slot,
    jobs,
    selected: jobs.find((job) => job.id === slot.id) ?? null,
    draft: unsaved.find((draft) => draft.id === slot.id) ?? null,
    newJobDraft: unsaved.find((draft) => !isSaved(draft)) ?? null,
    editedJobIds: unsaved.filter(isSaved).map((draft) => draft.id),
    repeatable: jobs.length === 0 ? await ledger.latestBefore(slot.workDate) : null,
  };
}

/** What the calendar, day and search screens show. */
export class LedgerService {
  constructor(private readonly context: Context) {}

  month(month: Month): Promise<MonthView> {
    return this.context.database.read(async ({ ledger }) => ({
      jobsPerDate: await ledger.jobsPerDate(wholeMonth(month)),
      totals: await ledger.totals(wholeMonth(month)),
      logIsEmpty: !(await ledger.hasJobs()),
    }));
  }

  agenda(date: WorkDate): Promise<Agenda> {
    return this.context.database.read(async ({ ledger, drafts }) => ({
      date,
      jobs: await ledger.onDate(date),
      logIsEmpty: !(await ledger.hasJobs()),
      unsaved: await drafts.latestUnsaved(),
    }));
  }

  /**
   * Gives a read to repeat while the day is on screen. With no job named, the form is for the
   * date's waiting draft or else a fresh id, and every repeat is about that same one.
   */
  dayReader(workDate: WorkDate, jobId?: string): () => Promise<DayView> {
    let id = jobId;
    return () =>
      this.context.database.read(async (repositories) => {
        id ??= (await repositories.drafts.forNewJobOn(workDate))?.id ?? this.context.random.uuid();
        return readDay(repositories, { id, workDate });
      });
  }

  job(id: string): Promise<LoggedJob> {
    return this.context.database.read(({ ledger }) => existingJob(ledger, id));
  }
}
