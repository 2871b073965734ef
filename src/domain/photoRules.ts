import moment from 'moment';

import { isWorkDate, localDate, toInstant } from './dates';
import type { Instant } from './records';

export const PHOTOS_PER_JOB = 10;
export const JOB_IS_FULL = `This job has all ${PHOTOS_PER_JOB} photos. Delete one to add another.`;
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
export function timeTaken(exifTime: string | null, now: number): Instant {
  const taken = moment(exifTime?.slice(0, 19), 'YYYY:MM:DD HH:mm:ss', true).valueOf();
  return toInstant(isWorkDate(localDate(taken)) ? taken : now);
}
