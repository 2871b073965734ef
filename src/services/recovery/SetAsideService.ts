import { moveAside } from './spareLog';
import { DAMAGED_FOLDER, PICKED_FOLDER } from '../../domain/storageLayout';
import type { Context } from '../context';
import {
  pathsBelow,
  photoShards,
  removePhotoFolders,
  setAsideShards,
} from '../storage/photoFolders';

interface SetAside {
  bytes: number;
  /** What the last repair could not read. */
  lost: string | null;
}

/** The damaged logs that a repair or a restore has replaced. */
export class SetAsideService {
  constructor(private readonly context: Context) {}

  /** Sends the photos that the new log has no row for after the damaged database. Every launch calls it. */
  async finish(): Promise<void> {
    const {
      database,
      files: { kept },
      scheduler,
    } = this.context;
    const aside = await database.read(({ flags }) => flags.get('settingAside'));
    if (aside === null) return;
    const wanted = new Set(
      await database.read(async ({ archive, photoImports, flags }) => [
        ...(await archive.photoFiles()),
        ...(await photoImports.list()).map(({ sourceUri }) => sourceUri),
        `${PICKED_FOLDER}/${await flags.get('pickingForJob')}`,
      ]),
    );
    const isUnwanted = (path: string): boolean => !wanted.has(path);
    const folders = [...(await pathsBelow(kept, PICKED_FOLDER)), ...(await photoShards(kept))];
    for (const folder of folders.filter(isUnwanted)) {
      for (const file of (await pathsBelow(kept, folder)).filter(isUnwanted))
        await moveAside(kept, file, aside);
      await scheduler.yieldToScreen();
    }
    await database.writeQuietly(({ flags }) => flags.set('settingAside', null));
  }

  /** Null when there is none. */
  async find(): Promise<SetAside | null> {
    const { database, files } = this.context;
    if ((await files.kept.list(DAMAGED_FOLDER)).length === 0) return null;
    const lost = await database.read(({ flags }) => flags.get('lostInRepair'));
    return { bytes: await files.kept.folderSize(DAMAGED_FOLDER), lost };
  }

  async remove(): Promise<void> {
    const { database, files } = this.context;
    await removePhotoFolders(this.context, [...(await setAsideShards(files.kept)), DAMAGED_FOLDER]);
    await database.write(({ flags }) => flags.set('lostInRepair', null));
  }
}
