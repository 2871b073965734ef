/** A calendar date as `YYYY-MM-DD`. It has no time zone, so a job never changes day. */
export type WorkDate = string;

/** A calendar month as `YYYY-MM`. */
export type Month = string;

/** ISO 8601 in UTC with milliseconds, so instants sort as text. */
export type Instant = string;

export interface Profile {
  name: string;
  passwordHash: string;
  salt: string;
  phone: string;
  createdAt: Instant;
}

interface Dated {
  id: string;
  createdAt: Instant;
  updatedAt: Instant;
}

export interface Worker extends Dated {
  name: string;
  contact: string;
}

/** A worker as seen from one job. Nothing of it is stored. */
export interface RatedWorker extends Worker {
  usualPay: number | null;
  lastWorked: WorkDate | null;
}

export interface Job extends Dated {
  workDate: WorkDate;
  name: string;
  details: string;
  income: number;
}

export interface Participant {
  id: string;
  jobId: string;
  /** Null once the worker is deleted. */
  workerId: string | null;
  workerNameSnapshot: string;
  laborCost: number;
}

export interface LoggedJob extends Job {
  /** Orders the jobs of one date, and marks where the next page starts. */
  position: number;
  crew: Participant[];
  photos: Photo[];
}

export interface PhotoTime {
  takenAt: Instant;
  /** `import` when the picture had no time of its own, so that `takenAt` is when it was added. */
  timeSource: 'import' | null;
}

export interface Photo extends PhotoTime {
  id: string;
  /** A draft carries the id that its job will have, so this holds before and after the save. */
  jobId: string;
  /** Relative, because the app's folder moves between installs. */
  file: string;
  width: number;
  height: number;
}

/** A picked photo that is not yet resized and stored. */
export interface PhotoImport extends PhotoTime {
  id: string;
  jobId: string;
  sourceUri: string;
  /** How many later launches have taken it up. */
  resumes: number;
}

/** The job form exactly as typed, valid or not. */
export type JobInput = Record<'name' | 'details' | 'income', string>;

/** Names the job that a form is about, whether or not it has been saved. */
export interface JobSlot {
  id: string;
  workDate: WorkDate;
}

export interface JobDraft extends JobSlot, JobInput {
  /** While a saved job's name is typed over: the ids of the photos it had before, comma-separated. */
  photosBeforeRename?: string | null;
}

export interface TextDocument extends Dated {
  title: string;
  body: string;
}
