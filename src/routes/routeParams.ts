import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { WorkDate } from '../domain/records';

export type PrivateParams = {
  Calendar: { date: WorkDate; chosenOn: WorkDate } | undefined;
  /** With no job, the form holds a new one. */
  DayJobs: { date: WorkDate; jobId?: string };
  PhotoViewer: { jobId: string; index: number };
  Participants: { jobId: string };
  Search: undefined;
  Workers: undefined;
  WorkerForm: { workerId: string };
  Statistics: undefined;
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
