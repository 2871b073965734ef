import { bestEffort, isStorageFull, reportError } from '../domain/errors';
import type { LockState } from '../domain/lockMachine';
import { isDamage, NewerDatabase, openDatabase } from './sqlite/openDatabase';
import { openSalvage } from './sqlite/salvage';
import type { Database } from '../domain/ports/database';
import type { Device } from '../domain/ports/device';
import { DATABASE_NAME, EXPORTS_FOLDER, PHOTOS_FOLDER } from '../domain/storageLayout';
import { technicalCause } from '../domain/technicalCause';
import { createCell, type Cell } from '../domain/utils/cell';
import { createQueue } from '../domain/utils/queue';
import { createServices } from '../services/createServices';
import type { Launch, Launcher, OpenProblem } from '../services/launch';
import { Recovery } from '../services/recovery/Recovery';
import { settleSpare } from '../services/recovery/spareLog';
import { evenWhenFull, holdReserve } from '../services/storage/reserve';

function problemOf(error: unknown): OpenProblem {
  if (error instanceof NewerDatabase) return 'newer';
  if (isDamage(error)) return 'damaged';
  return isStorageFull(error) ? 'full' : 'unavailable';
}

function throwIfDamage(error: unknown): void {
  if (isDamage(error)) throw error;
  reportError(error);
}

/** Wires the services to a device. Nothing here grows with the number of records. */
export function createLauncher(device: Device, lockState: Cell<LockState>): Launcher {
  const state = createCell<Launch>({ status: 'opening' });
  const inOrder = createQueue();
  let database: Database | undefined;
  let stopWatching: (() => void) | undefined;

  function fail(error: unknown): void {
    reportError(error);
    const problem = problemOf(error);
    const failed = { status: 'failed', cause: technicalCause(error) } as const;
    state.set(problem === 'damaged' ? { ...failed, problem, recovery } : { ...failed, problem });
  }

  async function onFailure(error: unknown): Promise<void> {
    if (isDamage(error)) fail(error);
    else if (isStorageFull(error)) await bestEffort(device.files.cache.remove(EXPORTS_FOLDER));
  }

  async function close(): Promise<void> {
    stopWatching?.();
    if (database) await bestEffort(database.close());
    database = stopWatching = undefined;
  }

  async function connect(name: string, hasPhotoFiles: boolean): Promise<Database> {
    const driver = await device.databaseFile.open(name);
    try {
      return await evenWhenFull(device.files, () =>
        openDatabase(driver, { hasPhotoFiles, onFailure }),
      );
    } catch (error) {
      await bestEffort(driver.close());
      throw error;
    }
  }

  async function open(wasRestored = false): Promise<void> {
    await close();
    try {
      await settleSpare(device.files.kept);
      const hasPhotoFiles = (await device.files.kept.list(PHOTOS_FOLDER)).length > 0;
      database = await connect(DATABASE_NAME, hasPhotoFiles);

      const services = createServices({ ...device, database }, lockState);
      await services.lock.load();
      await services.numberPad.load().catch(throwIfDamage);
      await services.setAside.finish().catch(throwIfDamage);
      await bestEffort(holdReserve(device.files));
      if (wasRestored) services.backup.announceRestore(true);
      stopWatching = services.lock.watchPresence();
      state.set({ status: 'ready', services });
      await bestEffort(services.wipe.finish());
    } catch (error) {
      await close();
      fail(error);
    }
  }

  const recovery = new Recovery(device, {
    withSalvage: async (work) => {
      const driver = await device.databaseFile.open();
      return openSalvage(driver)
        .then(work)
        .finally(() => driver.close());
    },
    openSpare: (name) => inOrder(close).then(() => connect(name, false)),
    reopen: (after) => inOrder(() => open(after === 'restore')),
  });

  return {
    state,
    open: async () => {
      // A cancelled recovery may still be clearing up.
      if (state.get().status === 'failed') await recovery.runner.dismiss();
      await inOrder(() => open());
    },
    close: () => inOrder(close),
  };
}
