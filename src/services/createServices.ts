import type { LockState } from '../domain/lockMachine';
import { BackupService } from './backup/BackupService';
import { ReminderService } from './backup/ReminderService';
import type { Context } from './context';
import { CrewService } from './CrewService';
import { DocumentService } from './DocumentService';
import { JobCopyService } from './jobs/JobCopyService';
import { JobService } from './jobs/JobService';
import { LedgerService } from './jobs/LedgerService';
import { SearchService } from './jobs/SearchService';
import { LockService } from './lock/LockService';
import { NumberPadService } from './lock/NumberPadService';
import { OwnerService } from './lock/OwnerService';
import { PrivacyService } from './lock/PrivacyService';
import { WipeService } from './lock/WipeService';
import { PhotoImporter } from './photos/PhotoImporter';
import { PhotoPickService } from './photos/PhotoPickService';
import { PhotoService } from './photos/PhotoService';
import { PhotoShareService } from './photos/PhotoShareService';
import { SetAsideService } from './recovery/SetAsideService';
import { StatisticsService } from './StatisticsService';
import { Sweeper } from './Sweeper';
import { WorkerService } from './WorkerService';
import type { Clock, Presence } from '../domain/ports/device';
import type { Cell } from '../domain/utils/cell';

/** All that a screen can ask for. */
export interface Services {
  lock: LockService;
  owner: OwnerService;
  privacy: PrivacyService;
  numberPad: NumberPadService;
  wipe: WipeService;
  ledger: LedgerService;
  jobs: JobService;
  copies: JobCopyService;
  search: SearchService;
  photos: PhotoService;
  photoSharing: PhotoShareService;
  picker: PhotoPickService;
  importer: PhotoImporter;
  crew: CrewService;
  workers: WorkerService;
  documents: DocumentService;
  statistics: StatisticsService;
  backup: BackupService;
  reminder: ReminderService;
  setAside: SetAsideService;
  sweeper: Sweeper;
  clock: Clock;
  presence: Presence;
  newId: () => string;
  onChange: (listener: () => void) => () => void;
}

export function createServices(context: Context, lockState: Cell<LockState>): Services {
  const lock = new LockService(context, lockState);
  const sweeper = new Sweeper(context);
  const importer = new PhotoImporter(context, sweeper);
  const photos = new PhotoService(context, importer);
  const picker = new PhotoPickService(context, photos, importer);
  const backup = new BackupService(context, lock, sweeper, importer, picker);
  return {
    lock,
    sweeper,
    importer,
    photos,
    picker,
    backup,
    reminder: new ReminderService(context),
    setAside: new SetAsideService(context),
    owner: new OwnerService(context, lock),
    privacy: new PrivacyService(context),
    numberPad: new NumberPadService(context),
    wipe: new WipeService(context, lock, backup, importer),
    ledger: new LedgerService(context),
    jobs: new JobService(context, importer),
    copies: new JobCopyService(context, importer),
    search: new SearchService(context),
    photoSharing: new PhotoShareService(context, lock, sweeper),
    crew: new CrewService(context),
    workers: new WorkerService(context),
    documents: new DocumentService(context),
    statistics: new StatisticsService(context, lock, sweeper),
    clock: context.clock,
    presence: context.presence,
    newId: () => context.random.uuid(),
    onChange: (listener) => context.database.onChange(listener),
  };
}
