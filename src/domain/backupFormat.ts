import moment from 'moment';
import { mixed, object, type ObjectShape } from 'yup';

import { FIRST_YEAR, isWorkDate, LAST_YEAR } from './dates';
import { storedName, storedText, storedWon, wholeNumber } from './fieldRules';
import { documentRules, jobRules, LIMITS, ownerRules, workerRules } from './formRules';
import { JPEG_SIGNATURE } from './jpeg';
import { roundsOf, STORED_SALT } from './passwordHash';
import type { Job, Participant, Photo, Profile, TextDocument, Worker } from './records';
import type { Rules } from './validation';

export const BACKUP_FORMAT = 'worklog-backup';
export const BACKUP_VERSION = 1;

export const BACKUP_LIMITS = {
  records: 500_000,
  stringBytes: 16 * 1024 * 1024,
  recordBytes: 2 * 1024 * 1024,
  nesting: 16,
};

export const LIST_NAMES = ['workers', 'jobs', 'photos', 'participants', 'documents'] as const;

/** The parts of a backup's `data`. Each has a checksum. */
export const DATA_PARTS = ['profile', ...LIST_NAMES] as const;

export type ListName = (typeof LIST_NAMES)[number];
export type DataPart = (typeof DATA_PARTS)[number];
export type Counts = Record<ListName, number>;

export interface ListedRecord {
  workers: Worker;
  jobs: Job;
  photos: Photo;
  participants: Participant;
  documents: TextDocument;
}

export const BACKUP_NAME_START = 'bandal-backup_';

export function backupFileName(now: number): string {
  return `${BACKUP_NAME_START}${moment(now).format('YYYYMMDD-HHmmss')}.json`;
}

const ISO_INSTANT = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d(?:\.\d+)?)(Z|[+-]\d\d:?\d\d)$/;

function storedInstant(text: string): string {
  const [, day, time, zone = ''] = ISO_INSTANT.exec(text) ?? [];
  // Date would roll 30 February over into March.
  if (day === undefined || !new Date(day).toJSON()?.startsWith(day)) return '';
  return new Date(`${day}T${time}${zone.replace(/(\d\d)(\d\d)/, '$1:$2')}`).toJSON() ?? '';
}

const instant = storedText(storedInstant).matches(ISO_INSTANT, 'This is not a date and time');
const lowerCase = storedText((text) => text.toLowerCase());
const uuid = lowerCase.matches(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'This is not a UUID');
const dated = { id: uuid, createdAt: instant, updatedAt: instant } satisfies ObjectShape;
const count = wholeNumber(0);
const checksum = lowerCase.matches(/^[0-9a-f]{64}$/, 'This is not a checksum').optional();
const personName = storedName(LIMITS.personName);

export const backupHeadRules = object({ createdAt: instant });

export const backupCountRules: Rules<Counts> = object({
  workers: count,
  jobs: count,
  photos: count,
  participants: count,
  documents: count,
});

export const backupChecksumRules: Rules<Partial<Record<DataPart, string>>> = object(
  Object.fromEntries(DATA_PARTS.map((part) => [part, checksum])),
);

export const backupProfileRules: Rules<Profile> = ownerRules.shape({
  name: personName,
  passwordHash: lowerCase.test({
    message: 'This is not a password hash of 1,000 to 100,000 rounds',
    test: (hash) => roundsOf(hash) >= 1_000 && roundsOf(hash) <= 100_000,
  }),
  salt: lowerCase.matches(STORED_SALT, 'This is not 16 bytes in hex'),
  createdAt: instant,
});

/** The forms' own rules, plus the fields that the app fills in. A file location is never read. */
export const backupRecordRules: { [List in ListName]: Rules<Omit<ListedRecord[List], 'file'>> } = {
  workers: workerRules.shape({ ...dated, name: personName }),
  jobs: jobRules.shape({
    ...dated,
    name: storedName(LIMITS.jobName),
    income: storedWon(LIMITS.income),
    workDate: storedText().test({
      message: `This is not a YYYY-MM-DD date from ${FIRST_YEAR} to ${LAST_YEAR}`,
      test: isWorkDate,
    }),
  }),
  photos: object({
    id: uuid,
    jobId: uuid,
    width: wholeNumber(1),
    height: wholeNumber(1),
    takenAt: instant,
    timeSource: mixed<'import'>()
      .oneOf(['import'], 'This must be "import"')
      .nullable()
      .default(null),
  }),
  participants: object({
    id: uuid,
    jobId: uuid,
    workerId: uuid.nullable(),
    workerNameSnapshot: personName,
    laborCost: storedWon(LIMITS.laborCost),
  }),
  documents: documentRules.shape(dated),
};

function unwrapped(base64: string): string {
  return base64.includes('\n') ? base64.replace(/\s/g, '') : base64;
}

// iOS skips characters that are not base64 when it decodes, so the alphabet is checked here.
// `atob` does that three times as fast as a pattern. It passes over spaces, hence the lengths.
function isJpegInBase64(text: string): boolean {
  const padding = text.endsWith('==') ? 2 : Number(text.endsWith('='));
  try {
    const bytes = atob(text);
    return (
      bytes.length === (text.length / 4) * 3 - padding &&
      bytes.startsWith(String.fromCharCode(...JPEG_SIGNATURE))
    );
  } catch {
    return false;
  }
}

export const backupImageRules = object({
  id: uuid,
  base64: storedText(unwrapped).test({ message: 'This is not a JPEG', test: isJpegInBase64 }),
  checksum,
});
