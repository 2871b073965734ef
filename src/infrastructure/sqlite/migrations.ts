/**
 * Entry N takes a database from version N to N + 1. A released entry is never edited.
 * `position` keeps the order in which rows were added.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE profile (
    only_row INTEGER PRIMARY KEY CHECK (only_row = 1),
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
    password_hash TEXT NOT NULL,
    salt TEXT NOT NULL,
    phone TEXT NOT NULL CHECK (length(phone) BETWEEN 10 AND 11),
    failed_attempts INTEGER NOT NULL DEFAULT 0 CHECK (failed_attempts >= 0),
    locked_until INTEGER,
    created_at TEXT NOT NULL
  ) STRICT;

  CREATE TABLE flags (name TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT;

  CREATE TABLE workers (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
    contact TEXT NOT NULL CHECK (length(contact) <= 50),
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT;

  CREATE TABLE jobs (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    work_date TEXT NOT NULL
      CHECK (work_date IS date(work_date) AND work_date BETWEEN '1970-01-01' AND '2099-12-31'),
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 50),
    details TEXT NOT NULL CHECK (length(details) <= 1000),
    income INTEGER NOT NULL CHECK (income BETWEEN 0 AND 999999999),
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT;
  -- It holds the searched text, so a search reads it in date order without visiting the table.
  CREATE INDEX jobs_by_date ON jobs (work_date, position, name, details);
  CREATE INDEX jobs_by_name ON jobs (name COLLATE NOCASE);

  CREATE TABLE participants (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    job_id TEXT NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
    worker_id TEXT REFERENCES workers (id) ON DELETE SET NULL,
    worker_name_snapshot TEXT NOT NULL CHECK (length(worker_name_snapshot) BETWEEN 1 AND 30),
    labor_cost INTEGER NOT NULL CHECK (labor_cost BETWEEN 0 AND 99999999),
    UNIQUE (job_id, worker_id)
  ) STRICT;
  CREATE INDEX participants_by_worker ON participants (worker_id);
  CREATE INDEX participants_by_name ON participants (worker_name_snapshot);

  CREATE TABLE drafts (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    work_date TEXT NOT NULL,
    name TEXT NOT NULL,
    details TEXT NOT NULL,
    income TEXT NOT NULL
  ) STRICT;
  CREATE INDEX drafts_by_date ON drafts (work_date);

  CREATE TABLE photos (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    job_id TEXT REFERENCES jobs (id) ON DELETE CASCADE,
    draft_id TEXT REFERENCES drafts (id) ON DELETE CASCADE,
    file TEXT NOT NULL UNIQUE,
    width INTEGER NOT NULL CHECK (width > 0),
    height INTEGER NOT NULL CHECK (height > 0),
    taken_at TEXT NOT NULL,
    CHECK ((job_id IS NULL) <> (draft_id IS NULL))
  ) STRICT;
  CREATE INDEX photos_by_job ON photos (job_id);
  CREATE INDEX photos_by_draft ON photos (draft_id);

  CREATE TABLE photo_imports (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    job_id TEXT NOT NULL,
    source_uri TEXT NOT NULL,
    taken_at TEXT NOT NULL,
    resumes INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE documents (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    title TEXT NOT NULL CHECK (length(title) <= 100),
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    body TEXT NOT NULL CHECK (length(body) <= 100000)
  ) STRICT;
  `,
  `
  ALTER TABLE photos ADD COLUMN time_source TEXT CHECK (time_source = 'import');
  ALTER TABLE photo_imports ADD COLUMN time_source TEXT;
  ALTER TABLE drafts ADD COLUMN photos_before_rename TEXT;

  DROP INDEX jobs_by_date;
  DROP INDEX jobs_by_name;
  ALTER TABLE jobs ADD COLUMN folded_name TEXT NOT NULL DEFAULT '';
  ALTER TABLE jobs ADD COLUMN folded_details TEXT NOT NULL DEFAULT '';
  -- A search or a total reads it in date order without visiting the table.
  CREATE INDEX jobs_by_date ON jobs (work_date, position, folded_name, folded_details, id, income);
  CREATE INDEX jobs_by_name ON jobs (folded_name);

  -- The job's place in time, so that a worker's latest pay is found without reading their past.
  DROP INDEX participants_by_worker;
  ALTER TABLE participants ADD COLUMN job_date TEXT;
  ALTER TABLE participants ADD COLUMN job_position INTEGER;
  UPDATE participants
  SET (job_date, job_position) = (SELECT work_date, position FROM jobs WHERE id = job_id);
  CREATE INDEX participants_by_worker
    ON participants (worker_id, job_date, job_position, labor_cost);
  CREATE TRIGGER participant_added AFTER INSERT ON participants BEGIN
    UPDATE participants
    SET (job_date, job_position) = (SELECT work_date, position FROM jobs WHERE id = new.job_id)
    WHERE position = new.position;
  END;
  CREATE TRIGGER job_moved AFTER UPDATE OF work_date ON jobs WHEN new.work_date <> old.work_date BEGIN
    UPDATE participants SET job_date = new.work_date WHERE job_id = new.id;
  END;
  `,
];
