import { setDatabaseAside, settleSpare, spareName } from './spareLog';
import { bestEffort } from '../../domain/errors';
import type { Database, Losses, Salvage } from '../../domain/ports/database';
import { DAMAGED_FOLDER } from '../../domain/storageLayout';
import { countsInWords } from '../../domain/text';
import { Restore } from '../backup/Restore';
import { StepRunner } from '../backup/StepRunner';
import type { Context } from '../context';

/** What the launcher does for a recovery. */
interface Host {
  withSalvage<Result>(work: (salvage: Salvage) => Promise<Result>): Promise<Result>;
  /** Closes the log's own connection first. */
  openSpare(name: string): Promise<Database>;
  reopen(after: 'repair' | 'restore'): Promise<void>;
}

function lossesInWords({ counts, uncounted }: Losses): string {
  const unknown = uncounted.length > 0 && `an unknown number of ${uncounted.join(', ')}`;
  return [countsInWords(counts), unknown].filter(Boolean).join(', and ');
}

/** The two ways out of a damaged log. It stays as it is until the owner has agreed to one. */
export class Recovery {
  readonly runner: StepRunner;

  constructor(
    private readonly device: Omit<Context, 'database'>,
    private readonly host: Host,
  ) {
    this.runner = new StepRunner(device.scheduler);
  }

  /** Not without the password's hash, or damage would be a way in. */
  canRepair(): Promise<boolean> {
    return this.host.withSalvage((salvage) => salvage.hasOwner());
  }

  repair(): void {
    this.runner.start('repairing', (run) =>
      this.replaceLog('repair', async ({ database }) => {
        const lost = await this.host.withSalvage((salvage) =>
          database.write(async (log) => {
            const words = lossesInWords(await salvage.copyInto(log, run.progress));
            await log.flags.set('lostInRepair', words || null);
            return words;
          }),
        );
        await run.ask({ kind: 'repairable', lost });
      }),
    );
  }

  async restore(): Promise<void> {
    const picked = await this.device.exchange.pick();
    if (picked === null) return;
    this.runner.start('checking', (run) =>
      this.replaceLog('restore', (context, photoSet) =>
        new Restore(context, photoSet).run(picked, run),
      ),
    );
  }

  private async replaceLog(
    way: 'repair' | 'restore',
    fill: (spare: Context, photoSet: string) => Promise<void>,
  ): Promise<void> {
    const { files, random, clock } = this.device;
    const photoSet = random.uuid();
    const folder = `${DAMAGED_FOLDER}/${clock.now()}`;
    await settleSpare(files.kept);
    try {
      const database = await this.host.openSpare(spareName(photoSet));
      await database
        .write(({ flags }) => flags.set('settingAside', folder))
        .then(() => fill({ ...this.device, database }, photoSet))
        .finally(() => database.close());
      await setDatabaseAside(files.kept, folder);
    } catch (error) {
      await bestEffort(settleSpare(files.kept));
      throw error;
    }
    await this.host.reopen(way);
    this.runner.step.set(null);
  }
}
