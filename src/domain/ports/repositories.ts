import type {
  ArchiveRepository,
  FlagRepository,
  ProfileRepository,
  StagingRepository,
} from './logRepositories';
import type { SearchTotals, Totals } from '../figures';
import type { Payee, WorkerPay } from '../payday';
import type { Period } from '../period';
import type {
  Instant,
  Job,
  JobDraft,
  LoggedJob,
  Participant,
  Photo,
  PhotoImport,
  RatedWorker,
  TextDocument,
  WorkDate,
  Worker,
} from '../records';
import type { SearchWord } from '../searchWords';

export interface RecordTable<Row> {
  get(id: string): Promise<Row | null>;
  /** Adds the row, or overwrites the one with its id. */
  put(row: Row): Promise<void>;
  remove(id: string): Promise<void>;
}

interface WorkerRepository extends RecordTable<Worker> {
  list(): Promise<Worker[]>;
  /** By name. All workers, or only those on the job. */
  ratedFor(job: LoggedJob, who: 'everyone' | 'crew'): Promise<RatedWorker[]>;
  jobCount(id: string): Promise<number>;
}

interface JobRepository extends RecordTable<Job> {
  /** Marks the job as changed, when its crew or photos are. */
  touch(id: string, at: Instant): Promise<void>;
}

export interface PageRequest {
  /** The last job of the page before. */
  after: LoggedJob | null;
  limit: number;
}

/** Jobs with their crew and figures. */
export interface LedgerRepository {
  job(id: string): Promise<LoggedJob | null>;
  onDate(date: WorkDate): Promise<LoggedJob[]>;
  /** The latest job of each of the last few different names, newest first. */
  latestBefore(date: WorkDate, names: number): Promise<LoggedJob[]>;
  namesIn(period: Period): Promise<Pick<Job, 'name' | 'workDate'>[]>;
  /** The largest total first. */
  payByWorker(period: Period): Promise<WorkerPay[]>;
  /** Oldest first. With a payee, only the jobs that they were on. */
  inPeriod(period: Period, page: PageRequest, payee?: Payee): Promise<LoggedJob[]>;
  totals(period: Period): Promise<Totals>;
  jobsPerDate(period: Period): Promise<Record<WorkDate, number>>;
  hasJobs(): Promise<boolean>;
}

/** A job matches if each word is in its name, its details or a worker's name. Give one or more. */
export interface SearchRepository {
  /** `narrow` if a job matches it, else `wide`, else none. `wide` matches all that `narrow` does. */
  narrowestMatching(narrow: SearchWord[], wide: SearchWord[]): Promise<SearchWord[]>;
  /** Newest first. */
  jobs(words: SearchWord[], page: PageRequest, onlyWithPhotos: boolean): Promise<LoggedJob[]>;
  totals(words: SearchWord[]): Promise<SearchTotals>;
  jobNames(words: SearchWord[], limit: number): Promise<string[]>;
}

export interface PhotoRepository {
  get(id: string): Promise<Photo | null>;
  ofJob(jobId: string): Promise<Photo[]>;
  /** Attaches it to the saved job with that id, or else to the draft. */
  add(photo: Photo): Promise<void>;
  remove(id: string): Promise<void>;
  moveFromDraftToJob(jobId: string): Promise<void>;
  moveFromJobToDraft(jobId: string): Promise<void>;
  /** Gives those photos to another saved job, the ones still being imported too. */
  reassign(ids: string[], jobId: string): Promise<void>;
}

interface PhotoImportRepository extends RecordTable<PhotoImport> {
  list(): Promise<PhotoImport[]>;
}

export interface DraftRepository extends RecordTable<JobDraft> {
  forNewJobOn(date: WorkDate): Promise<JobDraft | null>;
  /** Newest first. Leaves out a new job's draft that holds no text or photo. */
  unsaved(): Promise<JobDraft[]>;
}

interface DocumentRepository extends RecordTable<TextDocument> {
  /** Newest first, each with only the start of its body. */
  previews(): Promise<TextDocument[]>;
}

export interface Repositories {
  profile: ProfileRepository;
  flags: FlagRepository;
  workers: WorkerRepository;
  jobs: JobRepository;
  participants: RecordTable<Participant>;
  ledger: LedgerRepository;
  search: SearchRepository;
  photos: PhotoRepository;
  photoImports: PhotoImportRepository;
  drafts: DraftRepository;
  documents: DocumentRepository;
  archive: ArchiveRepository;
  staging: StagingRepository;
}
