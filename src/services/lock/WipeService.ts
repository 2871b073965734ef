import type { LockService } from './LockService';
import { bestEffort } from '../../domain/errors';
import { phoneRules, type InputOf } from '../../domain/formRules';
import {
  DAMAGED_FOLDER,
  EXPORTS_FOLDER,
  PHOTOS_FOLDER,
  UNFINISHED_FOLDER,
} from '../../domain/storageLayout';
import { accept } from '../../domain/validation';
import type { BackupService } from '../backup/BackupService';
import type { Context } from '../context';
import type { PhotoImporter } from '../photos/PhotoImporter';

/** "Erase everything", for an owner who has neither the password nor a backup. */
export class WipeService {
  constructor(
    private readonly context: Context,
    private readonly lock: LockService,
    private readonly backup: BackupService,
    private readonly importer: PhotoImporter,
  ) {}

  async eraseEverything(input: InputOf<typeof phoneRules>): Promise<void> {
    await this.lock.prove('mobile number', accept(phoneRules, input).phone);
    await this.backup.dismiss();
    await this.context.database.write(async ({ archive, staging, flags }) => {
      await archive.erase();
      await staging.discard();
      await flags.clear();
      await flags.set('wipeUnfinished', 'yes');
    });
    await this.importer.abandon();
    await bestEffort(this.finish());
    this.lock.logErased();
  }

  /** Removes the files of a wipe whose rows are gone. Every launch calls it. */
  async finish(): Promise<void> {
    const { database, files, photoPicker, privacy } = this.context;
    if ((await database.read(({ flags }) => flags.get('wipeUnfinished'))) === null) return;
    // A log begun since has photos of its own, and the sweep tells them from the old ones.
    if ((await database.read(({ profile }) => profile.get())) === null) {
      await files.kept.remove(PHOTOS_FOLDER);
    }
    await files.kept.remove(DAMAGED_FOLDER);
    await files.cache.remove(EXPORTS_FOLDER);
    await files.cache.remove(UNFINISHED_FOLDER);
    await photoPicker.discardAllCopies();
    await privacy.apply(false);
    await database.writeQuietly(({ flags }) => flags.set('wipeUnfinished', null));
  }
}
