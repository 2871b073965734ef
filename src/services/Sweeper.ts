import type { Context } from './context';
import { removeOldExports } from './storage/exports';
import { pathsBelow, photoShards } from './storage/photoFolders';
import { PHOTOS_FOLDER, UNFINISHED_FOLDER } from '../domain/storageLayout';
import { createQueue } from '../domain/utils/queue';

/** Removes the files that nothing refers to, which a killed app or a failed delete leaves. */
export class Sweeper {
  private writers = 0;
  private writersSoFar = 0;
  private readonly turn = createQueue();

  constructor(private readonly context: Context) {}

  /** For work whose files have no row yet. */
  async keepAwayDuring<Result>(work: () => Promise<Result>): Promise<Result> {
    await this.turn(async () => {
      this.writers++;
      this.writersSoFar++;
    });
    try {
      return await work();
    } finally {
      this.writers--;
    }
  }

  /** The part of a sweep that needs no database, and so can run at any time. */
  sweepCache(): Promise<void> {
    const { files, clock } = this.context;
    return this.whenAlone(async () => {
      await files.cache.remove(UNFINISHED_FOLDER);
      await removeOldExports(files, clock.now());
    });
  }

  async sweep(): Promise<void> {
    const { database, files } = this.context;
    await this.sweepCache();
    await this.removeStrayPhotos();
    for (const set of await pathsBelow(files.kept, PHOTOS_FOLDER)) {
      await this.whenAlone(async () => {
        if ((await files.kept.list(set)).length === 0) await files.kept.remove(set);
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

  private async removeStrayPhotos(): Promise<void> {
    const { database, files, scheduler } = this.context;
    const { writers, writersSoFar } = this;
    // The photos of a damaged log are strays too, until they have been set aside.
    if (writers > 0 || (await database.read(({ flags }) => flags.get('settingAside')))) return;
    const wanted = new Set(await database.read(({ archive }) => archive.photoFiles()));
    let verified: Promise<void> | undefined;

    for (const shard of await photoShards(files.kept)) {
      await this.turn(async () => {
        // Work that began since the table was read may have added photos.
        if (this.writersSoFar !== writersSoFar) return;
        const photos = await pathsBelow(files.kept, shard);
        const strays = photos.filter((file) => !wanted.has(file));
        // A photo whose row is damaged looks like a stray.
        if (strays.length > 0)
          await (verified ??= database.read((all) => all.archive.verify('photos')));
        for (const path of strays.length === photos.length ? [shard] : strays)
          await files.kept.remove(path);
      });
      await scheduler.yieldToScreen();
    }
  }
}
