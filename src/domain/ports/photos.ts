import type { PixelSize } from '../photoRules';

/** `denied` can be asked again. `blocked` can be changed only in the system's settings. */
export type CameraAccess = 'granted' | 'unasked' | 'denied' | 'blocked';

export interface PickedPhoto {
  /** Where the picker and the resizer find the photo, in a later run too. */
  uri: string;
  exifTime: string | null;
}

/** Every pick gives no photos when cancelled. */
export interface PhotoPicker {
  cameraAccess(): Promise<CameraAccess>;
  askForCamera(): Promise<CameraAccess>;
  takePhoto(jobId: string): Promise<PickedPhoto[] | 'blocked'>;
  chooseFromAlbum(limit: number, jobId: string): Promise<PickedPhoto[]>;
  /** What was picked while the system had closed the app, and the job's copies that still wait. */
  interruptedPick(jobId: string): Promise<PickedPhoto[]>;
  openSettings(): Promise<void>;
  /** An address that an image view can open. */
  locateCopy(uri: string): string;
  readCopy(uri: string): Promise<Uint8Array>;
  discardCopy(uri: string): Promise<void>;
  /** Clears what earlier picks left, so that `interruptedPick` finds only the next one's photos. */
  discardStaleCopies(stillNeeded: string[]): Promise<void>;
  /** Removes every working copy that picking, resizing and showing photos left. */
  discardAllCopies(): Promise<void>;
}

export interface ResizedPhoto extends PixelSize {
  uri: string;
}

/** Makes an upright JPEG with no metadata, as a temporary file. */
export type PhotoResizer = (uri: string) => Promise<ResizedPhoto>;
