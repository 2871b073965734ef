import { bestEffort, isStorageFull, reportError } from '../domain/errors';
import type { LockState } from '../domain/lockMachine';
import { isDamage, NewerDatabase, openDatabase } from './sqlite/openDatabase';
import type { Device } from '../domain/ports/device';
import { EXPORTS_FOLDER, PHOTOS_FOLDER } from '../domain/storageLayout';
import { technicalCause } from '../domain/technicalCause';
import { createCell, type Cell } from '../domain/utils/cell';
import { createQueue } from '../domain/utils/queue';
import { createServices } from '../services/createServices';
import type { Launch, Launcher, OpenProblem } from '../services/launch';
import { evenWhenFull, holdReserve } from '../services/storage/reserve';

function problemOf(error: unknown): OpenProblem {
  if (error instanceof NewerDatabase) return 'newer';
  if (isDamage(error)) return 'damaged';
  return isStorageFull(error) ? 'full' : 'unavailable';
}

/** Wires the services to a device. Nothing here grows with the number of records. */
export function createLauncher(device: Device, lockState: Cell<LockState>): Launcher {
  const state = createCell<Launch>({ status: 'opening' });
  const inOrder = createQueue();
  let connection: { close(): Promise<void> } | undefined;
  let stopWatching: (() => void) | undefined;

  function fail(error: unknown): void {
    reportError(error);
    state.set({ status: 'failed', problem: problemOf(error), cause: technicalCause(error) });
  }

  async function onFailure(error: unknown): Promise<void> {
    if (isDamage(error)) fail(error);
    else if (isStorageFull(error)) await bestEffort(device.files.cache.remove(EXPORTS_FOLDER));
  }

  async function close(): Promise<void> {
    stopWatching?.();
    if (connection) await bestEffort(connection.close());
    connection = stopWatching = undefined;
  }

  async function open(startOver: boolean): Promise<void> {
    await close();
    try {
      if (startOver) await device.databaseFile.setAside(String(device.clock.now()));
      const hasPhotoFiles = (await device.files.kept.list(PHOTOS_FOLDER)).length > 0;
      const driver = await device.databaseFile.open();
      connection = driver;
      const database = await evenWhenFull(device.files, () =>
        openDatabase(driver, { hasPhotoFiles, onFailure }),
      );
      connection = database;

      const services = createServices({ ...device, database }, lockState);
      await services.lock.load();
      await bestEffort(holdReserve(device.files));
      stopWatching = services.lock.watchPresence();
      state.set({ status: 'ready', services, startOnRestore: startOver });
      await bestEffort(services.wipe.finish());
    } catch (error) {
      await close();
      fail(error);
    }
  }

  return {
    state,
    open: () => inOrder(() => open(false)),
    startOver: () =>
      inOrder(async () => {
        const launch = state.get();
        if (launch.status === 'failed' && launch.problem === 'damaged') await open(true);
      }),
    close: () => inOrder(close),
  };
}
