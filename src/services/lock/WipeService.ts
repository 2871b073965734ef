import type { LockService } from './LockService';
import { bestEffort } from '../../domain/errors';
import { phoneRules, type InputOf } from '../../domain/formRules';
import {
  DAMAGED_FOLDER,
  EXPORTS_FOLDER,
  PHOTOS_FOLDER,
  UNFINISHED_FOLDER,
} from '../../domain/storageLayout';
import { createCell } from '../../domain/utils/cell';
import { accept } from '../../domain/validation';
import type { BackupService } from '../backup/BackupService';
import type { Context } from '../context';
import type { PhotoImporter } from '../photos/PhotoImporter';
import { removePhotoFolders, setAsideShards, photoShards } from '../storage/photoFolders';

/** "Erase everything", for an owner who has neither the password nor a backup. */
export class WipeService {
  /** Null unless files are being erased. */
  readonly percent = createCell<number | null>(null);

  constructor(
    private readonly context: Context,
    private readonly lock: LockService,
    private readonly backup: BackupService,
    private readonly importer: PhotoImporter,
  ) {}

  /** Spends a try, like the erasing itself. */
  async checkNumber(input: InputOf<typeof phoneRules>): Promise<void> {
    await this.lock.prove('mobile number', accept(phoneRules, input).phone);
  }

  async eraseEverything(input: InputOf<typeof phoneRules>): Promise<void> {
    await this.checkNumber(input);
    await this.backup.dismiss();
    await this.context.database.write(async ({ archive, staging, flags }) => {
      await archive.erase();
      await staging.discard();
      await flags.clear();
      await flags.set('wipeUnfinished', 'yes');
    });
    this.percent.set(0);
    this.lock.logErased();
    await this.importer.abandon();
    await bestEffort(this.removeFiles());
  }

  /** Removes the files of a wipe that was cut short. Every launch calls it. */
  async finish(): Promise<void> {
    if (await this.context.database.read(({ flags }) => flags.get('wipeUnfinished'))) {
      await this.removeFiles();
    }
  }

  private async removeFiles(): Promise<void> {
    const { database, files, photoPicker, privacy } = this.context;
    this.percent.set(0);
    try {
      const folders = [...(await setAsideShards(files.kept)), DAMAGED_FOLDER];
      // A log begun since has photos of its own, and the sweep tells them from the old ones.
      if ((await database.read(({ profile }) => profile.get())) === null) {
        folders.push(...(await photoShards(files.kept)), PHOTOS_FOLDER);
      }
      await removePhotoFolders(this.context, folders, (done) =>
        this.percent.set(Math.floor(done * 100)),
      );
      await files.cache.remove(EXPORTS_FOLDER);
      await files.cache.remove(UNFINISHED_FOLDER);
      await photoPicker.discardAllCopies();
      await privacy.apply(false);
      await database.writeQuietly(({ flags }) => flags.set('wipeUnfinished', null));
    } finally {
      this.percent.set(null);
    }
  }
}
