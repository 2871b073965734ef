import type { Repositories } from './repositories';

export type Work<Result> = (repositories: Repositories) => Promise<Result>;

/** Work runs one piece at a time in the order given, so each read is consistent. */
export interface Database {
  read<Result>(work: Work<Result>): Promise<Result>;
  /** One transaction, then the change signal. */
  write<Result>(work: Work<Result>): Promise<Result>;
  /** One transaction with no signal, for what no list shows: keystrokes, tries, staging. */
  writeQuietly<Result>(work: Work<Result>): Promise<Result>;
  onChange(listener: () => void): () => void;
  /** After every transaction, the quiet ones too. */
  onCommit(listener: () => void): () => void;
  close(): Promise<void>;
}

export interface Losses {
  /** By the plural name of each kind of record that lost some. */
  counts: Record<string, number>;
  /** The kinds of which not even the number could be read. */
  uncounted: string[];
}

/** What can still be had from a damaged database. */
export interface Salvage {
  hasOwner(): Promise<boolean>;
  /** Copies the profile and every readable record into an empty log. */
  copyInto(log: Repositories, progress: (done: number) => Promise<void>): Promise<Losses>;
}

export type SqlValue = string | number | null;

export interface SqlDriver {
  /** Runs a script of statements that take no values. */
  exec(sql: string): Promise<void>;
  run(sql: string, values: SqlValue[]): Promise<void>;
  all<Row>(sql: string, values?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface DatabaseFile {
  /** Opens the log's database, or another in its folder. A missing one is created empty. */
  open(name?: string): Promise<SqlDriver>;
}
