import moment from 'moment';

import { formatDate, formatInstant, isWorkDate, localDate, toInstant } from './dates';
import type { Job, PhotoTime } from './records';
import { nameKey, withoutInvisibles } from './text';

export const PHOTOS_PER_JOB = 10;
/** A refusal can outlast the count that caused it, so it states the rule. */
export const PHOTO_LIMIT = `A job holds at most ${PHOTOS_PER_JOB} photos.`;
export const PHOTOS_PER_SHARE = 100;
export const SHARE_LIMIT = `One share holds up to ${PHOTOS_PER_SHARE} photos`;
export const JPEG_QUALITY = 0.7;
const LONGEST_SIDE = 1600;

export interface PixelSize {
  width: number;
  height: number;
}

/** The longer side alone, since a resizer given both would stretch. Null if the photo fits. */
export function shrinkTarget({ width, height }: PixelSize): Partial<PixelSize> | null {
  if (Math.max(width, height) <= LONGEST_SIDE) return null;
  return width >= height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE };
}

/** EXIF times have no zone, so they are read as local time. Without a usable one, it is now. */
export function timeTaken(exifTime: string | null, now: number): PhotoTime {
  const taken = moment(exifTime?.slice(0, 19), 'YYYY:MM:DD HH:mm:ss', true).valueOf();
  return isWorkDate(localDate(taken))
    ? { takenAt: toInstant(taken), timeSource: null }
    : { takenAt: toInstant(now), timeSource: 'import' };
}

export function formatPhotoTime({ takenAt, timeSource }: PhotoTime): string {
  return `${timeSource === 'import' ? 'Added ' : ''}${formatInstant(takenAt)}`;
}

export interface NumberedPhoto {
  job: Pick<Job, 'name' | 'workDate'>;
  /** Its place among the job's photos, from 1. */
  number: number;
}

/** Names like `Roof_20270114_01.jpg`, all different even where the file system ignores case. */
export function sharedPhotoNames(photos: NumberedPhoto[]): string[] {
  const taken = new Set<string>();
  return photos.map(({ job, number }) => {
    // Only what is known to be safe: besides path characters, Android refuses brackets in an address.
    const stem =
      withoutInvisibles(job.name)
        .replace(/[^\p{L}\p{M}\p{N}()-]+/gu, ' ')
        .trim() || 'photo';
    for (let next = number; ; next++) {
      const name = `${stem}_${formatDate(job.workDate, 'compact')}_${String(next).padStart(2, '0')}.jpg`;
      if (taken.has(nameKey(name))) continue;
      taken.add(nameKey(name));
      return name;
    }
  });
}
