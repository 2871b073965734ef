export const LOG_FOLDER = 'log';
export const DATABASE_NAME = 'bandal.db';
export const PHOTOS_FOLDER = `${LOG_FOLDER}/photos`;
/** Logs that were set aside, each in a folder named after the time, laid out like `LOG_FOLDER`. */
export const DAMAGED_FOLDER = 'damaged';
/** Photos as the camera or the album gave them, until each is resized and stored. */
export const PICKED_FOLDER = `${LOG_FOLDER}/picked`;

/** Takes up a little room, to give back when the phone is full. */
export const RESERVE_FILE = 'reserve';

/** In the cache: finished reports and backups, in a folder named after the time each was made. */
export const EXPORTS_FOLDER = 'exports';
/** In the cache: files still being written or read. */
export const UNFINISHED_FOLDER = 'unfinished';

/** The set that photos added on this phone go to. Each restore fills a new set. */
export const ADDED_PHOTOS = 'added';

/** Photos are spread over 256 folders, so that no folder listing grows long. */
export function photoFile(set: string, photoId: string): string {
  return `${PHOTOS_FOLDER}/${set}/${photoId.slice(0, 2)}/${photoId}.jpg`;
}
