import { jobOrDraft } from './jobOrDraft';
import type { PhotoImporter } from './PhotoImporter';
import type { PhotoService } from './PhotoService';
import { Refusal, bestEffort } from '../../domain/errors';
import { inputFor } from '../../domain/jobInput';
import { PHOTO_LIMIT } from '../../domain/photoRules';
import type { CameraAccess, PickedPhoto } from '../../domain/ports/photos';
import type { JobSlot } from '../../domain/records';
import { createQueue } from '../../domain/utils/queue';
import type { Context } from '../context';

export type PickOutcome = 'picked' | 'cancelled' | 'denied' | 'blocked';

/**
 * Opens the camera or the album for a job, and hands what comes back to the importer. From the one
 * until the other is noted, the `pickingForJob` flag names the job, in case the app is killed.
 */
export class PhotoPickService {
  private pickerIsOpen = false;
  // Recovery clears the picker's folder, which must not happen under an open picker.
  private readonly inOrder = createQueue();

  constructor(
    private readonly context: Context,
    private readonly photos: PhotoService,
    private readonly importer: PhotoImporter,
  ) {}

  cameraAccess(): Promise<CameraAccess> {
    return this.context.photoPicker.cameraAccess();
  }

  openSettings(): Promise<void> {
    return this.context.photoPicker.openSettings();
  }

  async pick(slot: JobSlot, source: 'camera' | 'album'): Promise<PickOutcome> {
    if (this.pickerIsOpen) return 'cancelled';
    this.pickerIsOpen = true;
    try {
      return await this.inOrder(() => this.openPicker(slot, source));
    } finally {
      this.pickerIsOpen = false;
    }
  }

  /** Takes up unfinished imports, and photos of a pick that never reached the database. */
  async recover(): Promise<void> {
    const { photoPicker } = this.context;
    await this.inOrder(() => this.takeUpInterrupted());
    await this.importer.idle();
    await this.inOrder(async () => {
      if (this.importer.imports.get().length === 0)
        await bestEffort(photoPicker.discardAllCopies());
    });
  }

  private async takeUpInterrupted(): Promise<void> {
    const { database, photoPicker } = this.context;
    await this.importer.resume();
    const jobId = await database.read(({ flags }) => flags.get('pickingForJob'));
    if (jobId === null) return;
    // A running import could remove its copy after it was found waiting.
    await this.importer.idle();
    await this.handOver(jobId, await photoPicker.interruptedPick(jobId));
  }

  private async handOver(jobId: string, picked: PickedPhoto[]): Promise<void> {
    if (!(await this.importer.add(jobId, picked))) return;
    await bestEffort(
      this.context.database.writeQuietly(({ flags }) => flags.set('pickingForJob', null)),
    );
  }

  private async openPicker(slot: JobSlot, source: 'camera' | 'album'): Promise<PickOutcome> {
    const { database, photoPicker } = this.context;
    await this.takeUpInterrupted();
    const { freeSlots } = await this.photos.ofJob(slot.id);
    if (freeSlots === 0) throw new Refusal(PHOTO_LIMIT);
    if (source === 'camera') {
      const access = await photoPicker.askForCamera();
      if (access !== 'granted') return access === 'blocked' ? 'blocked' : 'denied';
    }

    await photoPicker.discardStaleCopies(this.importer.imports.get().map((item) => item.sourceUri));
    await database.writeQuietly(async ({ jobs, drafts, flags }) => {
      const owner = await jobOrDraft({ jobs, drafts }, slot.id);
      if (owner === null) await drafts.put({ ...slot, ...inputFor(null) });
      await flags.set('pickingForJob', slot.id);
    });
    const picked = await (source === 'camera'
      ? photoPicker.takePhoto(slot.id)
      : photoPicker.chooseFromAlbum(freeSlots, slot.id));
    if (picked === 'blocked') return picked;
    // Some Android pickers ignore the limit.
    await this.handOver(slot.id, picked.slice(0, freeSlots));
    if (picked.length > freeSlots) {
      throw new Refusal(`Only the first ${freeSlots} of ${picked.length} fit`, PHOTO_LIMIT);
    }
    return picked.length > 0 ? 'picked' : 'cancelled';
  }
}
