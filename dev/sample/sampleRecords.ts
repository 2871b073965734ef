import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

import type { ListedRecord, ListName } from '../../src/domain/backupFormat';
import { toInstant } from '../../src/domain/dates';
import type { WorkDate } from '../../src/domain/records';
import { ADDED_PHOTOS, photoFile } from '../../src/domain/storageLayout';

export const SAMPLE_PHOTO_SIZE = { width: 1600, height: 1200 };

const WORKERS = ['Min', '박서준', '이하늘', 'Nguyễn Văn An', '최지우', '정태호'];
const WORK = [
  'Bathroom waterproofing',
  '옥상 우레탄 보수',
  '욕실방수공사',
  'Roof repair',
  '베란다 타일',
  '외벽 코킹',
  'Bath tiles',
  '지하 누수 보수',
];
const SITES = ['행복아파트', '푸른빌라', 'Riverside Tower', '중앙상가'];
const NOTES = [
  'Second coat on Friday.',
  '방수 2차 도포',
  '자재 현장 지급',
  'Key is at the guard post.',
];
const DOCUMENTS = [
  {
    title: 'Site safety checklist',
    body: 'Harness and anchor\nVentilation before primer\nExtinguisher by the torch',
  },
  { title: '자재 거래처', body: '프라이머 2통\n우레탄 중도 6통\n실리콘 1박스' },
];

const DAY_MS = 24 * 60 * 60_000;
const RECENT_JOBS = 60;
const RECENT_DAYS = 70;
const ALL_DAYS = 1_790;

export type SampleRecords = { [List in ListName]: ListedRecord[List][] };

export interface SampleShape {
  jobs: number;
  photos: number;
  /** Those past the first six are casual hands, each on the older jobs of a few days. */
  workers?: number;
  seed: number;
}

/**
 * Made-up records that end the day before `today`. The latest ten weeks are the same at every
 * size, and the other jobs spread over five years, so that a month on screen is equally full.
 */
export function sampleRecords(
  { jobs: jobCount, photos: photoCount, workers: workerCount = WORKERS.length, seed }: SampleShape,
  today: WorkDate,
): SampleRecords {
  const generator = xoroshiro128plus(seed);
  const between = (least: number, most: number): number => uniformInt(generator, least, most);
  const oneOf = (choices: string[]): string => choices[between(0, choices.length - 1)] as string;
  const uuid = (): string =>
    'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => between(0, 15).toString(16));
  const dated = (daysAgo: number): Record<'id' | 'createdAt' | 'updatedAt', string> => {
    const at = toInstant(Date.parse(`${today}T01:42:00Z`) - daysAgo * DAY_MS);
    return { id: uuid(), createdAt: at, updatedAt: at };
  };

  const workers = Array.from({ length: workerCount }, (_, index) => ({
    ...dated(ALL_DAYS),
    name: WORKERS[index] ?? `Helper ${index + 1}`,
    contact: `010-0000-${String(index + 1).padStart(4, '0')}`,
  }));
  const casuals = workers.slice(WORKERS.length);
  const documents = DOCUMENTS.map((text, index) => ({ ...dated(30 - 27 * index), ...text }));
  const records: SampleRecords = { workers, documents, jobs: [], participants: [], photos: [] };

  for (let index = 0; index < jobCount; index++) {
    const recent =
      index === 0 ? 1 : 1 + Math.floor((index * (RECENT_DAYS - 3)) / RECENT_JOBS) + between(0, 1);
    const daysAgo = index < RECENT_JOBS ? recent : between(RECENT_DAYS + 31, ALL_DAYS);
    const stamp = dated(daysAgo);
    records.jobs.push({
      ...stamp,
      workDate: stamp.createdAt.slice(0, 10),
      name: oneOf(WORK),
      details: `${oneOf(SITES)} ${between(1, 15)}0${between(1, 4)}호. ${oneOf(NOTES)}`,
      income: between(8, 26) * 50_000,
    });
    const first = between(0, 2);
    const crew = workers.slice(first, first + (index === 0 ? 4 : between(1, 4)));
    const casual =
      index >= RECENT_JOBS && casuals[Math.floor((daysAgo * casuals.length) / ALL_DAYS)];
    for (const worker of casual ? [...crew, casual] : crew) {
      records.participants.push({
        id: uuid(),
        jobId: stamp.id,
        workerId: worker.id,
        workerNameSnapshot: worker.name,
        laborCost: between(12, 20) * 10_000,
      });
    }
    while (records.photos.length < Math.min(photoCount, 3 * (index + 1))) {
      const id = uuid();
      records.photos.push({
        id,
        jobId: stamp.id,
        file: photoFile(ADDED_PHOTOS, id),
        ...SAMPLE_PHOTO_SIZE,
        takenAt: stamp.createdAt,
        timeSource: null,
      });
    }
  }
  // A real log is written in the order of its dates.
  records.jobs.sort((a, b) => Number(a.workDate > b.workDate) - Number(a.workDate < b.workDate));
  const order = new Map(records.jobs.map((job, index) => [job.id, index]));
  records.participants.sort((a, b) => Number(order.get(a.jobId)) - Number(order.get(b.jobId)));
  return records;
}
