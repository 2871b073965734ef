import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Payee } from '../domain/payday';
import type { Period } from '../domain/period';
import type { Month, WorkDate } from '../domain/records';
import type { SearchWord } from '../domain/searchWords';

export type PrivateParams = {
  Calendar: { date: WorkDate; chosenOn: WorkDate } | undefined;
  /** With no job, the form holds a new one. */
  DayJobs: { date: WorkDate; jobId?: string };
  PhotoViewer: { jobId: string; index: number };
  Participants: { jobId: string };
  Search: { query: string } | undefined;
  SearchPhotos: { words: SearchWord[]; index: number };
  Workers: undefined;
  WorkerForm: { workerId: string };
  /** With a month, it opens already queried. */
  Statistics: { month: Month } | undefined;
  WorkerPay: { period: Period; payee: Payee };
  Documents: undefined;
  DocumentEditor: { documentId: string };
  Settings: undefined;
  OwnerDetails: undefined;
  ChangePassword: undefined;
  Backup: undefined;
};

export type LockedParams = {
  /** Setup until there is an owner, Login after. */
  Entry: undefined;
  ForgotPassword: undefined;
  ChangePassword: undefined;
  Backup: undefined;
};

export type RouteParams = PrivateParams & LockedParams;

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;
