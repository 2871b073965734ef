import type { Month, WorkDate } from '../../domain/records';

/** Shows a date, with that job in the form or else a new one. */
export type ShowDay = (date: WorkDate, jobId?: string) => void;

export interface DaySheet {
  kind: 'photo' | 'renamed' | 'discard' | 'delete' | 'actions' | 'move' | 'copy';
  jobId: string;
  /** Choices in Move and Copy. They are here so that they outlast a relock and end with the sheet. */
  dates?: WorkDate[];
  month?: Month;
  withIncome?: boolean;
}

export type OpenSheet = (sheet: DaySheet | null) => void;

/** `ShowDay` as a step of the user's, which asks first if text would be lost. It can open a sheet. */
export type SwitchTo = (date: WorkDate, jobId?: string, sheet?: DaySheet) => void;
