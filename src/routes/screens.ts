import type { ComponentType } from 'react';

import type { LockedParams, PrivateParams, RouteParams, ScreenProps } from './routeParams';
import { BackupScreen } from '../pages/backup/BackupScreen';
import { CalendarScreen } from '../pages/calendar/CalendarScreen';
import { ChangePasswordScreen } from '../pages/changePassword/ChangePasswordScreen';
import { DayJobsScreen } from '../pages/dayJobs/DayJobsScreen';
import { DocumentEditorScreen } from '../pages/documents/DocumentEditorScreen';
import { DocumentsScreen } from '../pages/documents/DocumentsScreen';
import { ForgotPasswordScreen } from '../pages/forgotPassword/ForgotPasswordScreen';
import { LoginScreen } from '../pages/login/LoginScreen';
import { ParticipantsScreen } from '../pages/participants/ParticipantsScreen';
import { PhotoViewerScreen } from '../pages/photoViewer/PhotoViewerScreen';
import { SearchPhotosScreen } from '../pages/photoViewer/SearchPhotosScreen';
import { SearchScreen } from '../pages/search/SearchScreen';
import { OwnerDetailsScreen } from '../pages/settings/OwnerDetailsScreen';
import { SettingsScreen } from '../pages/settings/SettingsScreen';
import { SetupScreen } from '../pages/setup/SetupScreen';
import { StatisticsScreen } from '../pages/statistics/StatisticsScreen';
import { WorkerPayScreen } from '../pages/statistics/WorkerPayScreen';
import { WorkerFormScreen } from '../pages/workers/WorkerFormScreen';
import { WorkersScreen } from '../pages/workers/WorkersScreen';

/** The first screen of a table is where its stack starts. */
export type ScreenTable = { [Name in keyof RouteParams]?: ComponentType<ScreenProps<Name>> };

export const setupScreens: ScreenTable = { Entry: SetupScreen, Backup: BackupScreen };

export const lockedScreens: Required<Pick<ScreenTable, keyof LockedParams>> = {
  Entry: LoginScreen,
  ForgotPassword: ForgotPasswordScreen,
  ChangePassword: ChangePasswordScreen,
  Backup: BackupScreen,
};

export const privateScreens: Required<Pick<ScreenTable, keyof PrivateParams>> = {
  Calendar: CalendarScreen,
  DayJobs: DayJobsScreen,
  PhotoViewer: PhotoViewerScreen,
  Participants: ParticipantsScreen,
  Search: SearchScreen,
  SearchPhotos: SearchPhotosScreen,
  Workers: WorkersScreen,
  WorkerForm: WorkerFormScreen,
  Statistics: StatisticsScreen,
  WorkerPay: WorkerPayScreen,
  Documents: DocumentsScreen,
  DocumentEditor: DocumentEditorScreen,
  Settings: SettingsScreen,
  OwnerDetails: OwnerDetailsScreen,
  ChangePassword: ChangePasswordScreen,
  Backup: BackupScreen,
};
