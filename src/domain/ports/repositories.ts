import type {
  ArchiveRepository,
  FlagRepository,
  ProfileRepository,
  StagingRepository,
} from './logRepositories';
import type { SearchTotals, Totals } from '../figures';
import type { Period } from '../period';
import type {
  DocumentHeading,
  Instant,
  Job,
  JobDraft,
  LoggedJob,
  Participant,
  Photo,
  PhotoImport,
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
  latestBefore(date: WorkDate): Promise<LoggedJob | null>;
  /** Oldest first. */
  inPeriod(period: Period, page: PageRequest): Promise<LoggedJob[]>;
  totals(period: Period): Promise<Totals>;
  jobsPerDate(period: Period): Promise<Record<WorkDate, number>>;
  hasJobs(): Promise<boolean>;
}

/** A job matches if each word is in its name, its details or a worker's name. Give one or more. */
export interface SearchRepository {
  hasMatch(words: SearchWord[]): Promise<boolean>;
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
  /** Leaves out a new job's draft that holds no text or photo. */
  unsavedOn(date: WorkDate): Promise<JobDraft[]>;
  latestUnsaved(): Promise<JobDraft | null>;
}

interface DocumentRepository extends RecordTable<TextDocument> {
  headings(): Promise<DocumentHeading[]>;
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
