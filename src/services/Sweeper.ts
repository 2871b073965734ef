import type { Context } from './context';
import { EXPORTS_FOLDER, PHOTOS_FOLDER, UNFINISHED_FOLDER } from '../domain/storageLayout';
import { createQueue } from '../domain/utils/queue';

// Android shares a link to the file, and the receiving app may read it much later.
const EXPORT_LIFETIME_MS = 24 * 60 * 60_000;

/** Removes the files that nothing refers to, which a killed app or a failed delete leaves. */
export class Sweeper {
  private writers = 0;
  private readonly turn = createQueue();

  constructor(private readonly context: Context) {}

  /** For work whose files have no row yet. */
  async keepAwayDuring<Result>(work: () => Promise<Result>): Promise<Result> {
    await this.turn(async () => this.writers++);
    try {
      return await work();
    } finally {
      this.writers--;
    }
  }

  async sweep(): Promise<void> {
    const { database, files, scheduler } = this.context;
    await this.whenAlone(async () => {
      await files.cache.remove(UNFINISHED_FOLDER);
      await this.removeOldExports();
    });
    for (const set of await files.kept.list(PHOTOS_FOLDER)) {
      const setFolder = `${PHOTOS_FOLDER}/${set}`;
      for (const shard of await files.kept.list(setFolder)) {
        await this.whenAlone(() => this.removeStrays(`${setFolder}/${shard}`));
        await scheduler.yieldToScreen();
      }
      await this.whenAlone(async () => {
        if ((await files.kept.list(setFolder)).length === 0) await files.kept.remove(setFolder);
      });
    }
    await this.whenAlone(() => database.writeQuietly(({ staging }) => staging.discard()));
  }

  /** A step that meets other work is left to the next sweep. */
  private whenAlone(step: () => Promise<void>): Promise<void> {
    return this.turn(async () => {
      if (this.writers === 0) await step();
    });
  }

  private async removeStrays(folder: string): Promise<void> {
    const { database, files } = this.context;
    const wanted = new Set(await database.read(({ archive }) => archive.photoFilesIn(folder)));
    if (wanted.size === 0) return files.kept.remove(folder);
    for (const name of await files.kept.list(folder)) {
      if (!wanted.has(`${folder}/${name}`)) await files.kept.remove(`${folder}/${name}`);
    }
  }

  private async removeOldExports(): Promise<void> {
    const { files, clock } = this.context;
    for (const madeAt of await files.cache.list(EXPORTS_FOLDER)) {
      const age = Math.abs(clock.now() - Number(madeAt));
      if (age >= EXPORT_LIFETIME_MS) await files.cache.remove(`${EXPORTS_FOLDER}/${madeAt}`);
    }
  }
}
