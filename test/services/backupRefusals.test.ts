import { gzipSync } from 'node:zlib';

import fc from 'fast-check';

import { version1Backup } from '../support/fixtures';
import {
  leftoversOn,
  ownedPhone,
  recordsOn,
  restore,
  settled,
  unlocked,
} from '../support/runningApp';

const GOOD = version1Backup();
let app, before, databaseSize;

beforeAll(async () => {
  app = await unlocked(await ownedPhone({ jobs: 4, photos: 2 }));
  before = recordsOn(app.phone);
  databaseSize = app.phone.read(app.phone.databasePath).length;
});

afterEach(() => (app.phone.freeBytes = null));

function expectRefusal(step, message, cause = '') {
  expect([step.kind, step.failure?.message, step.failure?.detail]).toEqual([
    'failed',
    message,
    expect.stringContaining(cause),
  ]);
  expect(recordsOn(app.phone)).toEqual(before);
  expect(leftoversOn(app.phone)).toEqual([]);
  expect(app.phone.files()).toHaveLength(3);
  expect(app.phone.read(app.phone.databasePath).length).toBeLessThanOrEqual(databaseSize + 4096);
}

const expectInvalid = async (bytes, cause?) =>
  expectRefusal(await restore(app, bytes), 'Not a valid backup', cause);

function edited(edit) {
  const backup = JSON.parse(GOOD);
  edit(backup, backup.data);
  return JSON.stringify(backup);
}

test('a file cut at any point is refused', async () => {
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: GOOD.length - 1 }), (length) =>
      expectInvalid(GOOD.subarray(0, length), 'cut off'),
    ),
    { numRuns: 80, examples: [[GOOD.length - 1]] },
  );
});

test('a file with any field of any record made invalid is refused', async () => {
  const recordsOf = ({ data, photos, counts }) => [
    ...Object.values(data).flat(),
    ...photos,
    counts,
  ];
  const fields = recordsOf(JSON.parse(GOOD)).flatMap((record, index) =>
    Object.keys(record).map((key) => [index, key]),
  );
  const spoilers = fc.constantFrom(
    undefined,
    true,
    -1,
    0.5,
    1e30,
    [],
    ['a'],
    {},
    'x'.repeat(100_001),
  );
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...fields), spoilers, ([index, key], value) =>
      expectInvalid(
        edited((backup) => (recordsOf(backup)[index][key] = value)),
        key,
      ),
    ),
    { numRuns: fields.length + 100, examples: fields.map((field) => [field, undefined]) },
  );
});

test.each([
  ['not made by Bandal', (backup) => (backup.format = 'other')],
  ['no version', (backup) => delete backup.version],
  ['version is not known', (backup) => (backup.version = '1')],
  ['profile is missing', (_, data) => delete data.profile],
  ['should hold 3 jobs but holds 2', (backup) => backup.counts.jobs++],
  ['not a record', (_, data) => (data.jobs[0] = null)],
  ['must be a number', (_, data) => (data.jobs[0].income = '500000')],
  ['not a YYYY-MM-DD date', (_, data) => (data.jobs[0].workDate = '2027-02-30')],
  ['not a date and time', (_, data) => (data.jobs[0].createdAt = '2027-02-30T00:00:00.000Z')],
  ['not a UUID', (backup, data) => (backup.photos[0].id = data.photos[0].id = '../../bandal')],
  [
    '100,000 rounds',
    (_, { profile }) =>
      (profile.passwordHash = profile.passwordHash.replace('$10000$', '$100001$')),
  ],
  ['Two jobs have the same id', (_, data) => (data.jobs[1].id = data.jobs[0].id)],
  ['photo belongs to a job that', (_, data) => (data.photos[0].jobId = data.workers[0].id)],
  [
    'participant belongs to a job that',
    (_, data) => (data.participants[0].jobId = data.workers[0].id),
  ],
  ['worker who is not', (_, data) => (data.participants[0].workerId = data.jobs[0].id)],
  ['on one job twice', (_, data) => (data.participants[1].workerId = data.workers[0].id)],
  ['has no image', (backup) => backup.photos.pop()],
  ['has two images', (backup) => backup.photos.push(backup.photos[0])],
  [
    'belongs to no photo',
    (backup, data) => backup.photos.push({ ...backup.photos[0], id: data.jobs[0].id }),
  ],
  ['not a JPEG', (backup) => (backup.photos[0].base64 = btoa('text file'))],
  ['not a JPEG', (backup) => (backup.photos[0].base64 = '/9j/4A*QAAAA')],
  ['not a JPEG', (backup) => (backup.photos[0].base64 = '/9j/4A QAAAA')],
  ['not a JPEG', (backup) => (backup.photos[0].base64 = '/9j/4AAQAAA')],
  ['2 MB', (_, data) => (data.jobs[0].extra = Array(1_000_000).fill('fifteen bytes'))],
  [
    'more than 10 photos',
    (backup, data) => {
      const ids = [...'0123456789a'].map((digit) => digit + data.jobs[0].id.slice(1));
      data.photos = ids.map((id) => ({ ...data.photos[0], id }));
      backup.photos = ids.map((id) => ({ ...backup.photos[0], id }));
      backup.counts.photos = ids.length;
    },
  ],
  ['16 levels', (backup) => (backup.extra = JSON.parse('['.repeat(16) + ']'.repeat(16)))],
  ['16 MB', (backup) => (backup.extra = 'x'.repeat(16 * 1024 * 1024 + 1))],
])('the refusal names its cause: %s', (cause, edit) => expectInvalid(edited(edit), cause));

test.each([
  ['', 'empty'],
  ['Shopping list', 'not UTF-8 JSON'],
  ['{"name": "package"}', 'not made by Bandal'],
  ['[1, 2]', 'not made by Bandal'],
  [Buffer.from([0xff, 0xd8, 0xff, 0xe0]), 'not UTF-8 JSON'],
])('%j is not a backup', expectInvalid);

test.each([
  ['It is a zip archive. Unpack it', Buffer.from(`PK\x03\x04${GOOD}`)],
  ['It is a gzip archive. Unpack it', gzipSync(GOOD)],
  ['UTF-16. Pick the original', Buffer.from(`\uFEFF${GOOD}`, 'utf16le')],
  ['UTF-16. Pick the original', Buffer.from(`\uFEFF${GOOD}`, 'utf16le').swap16()],
  ['UTF-16. Pick the original', Buffer.from(`${GOOD}`, 'utf16le')],
])('a backup in another wrapping is told what to do: %s', (cause, bytes) =>
  expectInvalid(bytes, cause),
);

test('a second document after the first is refused', () =>
  expectInvalid(`${GOOD}${GOOD}`, 'damaged'));

test('a list past 500,000 records is refused before the file ends', () =>
  expectInvalid(`{"data":{"jobs":[${'0,'.repeat(500_002)}`, 'more than 500,000 jobs'));

test('a newer version says to update, even when the version comes after records we do not know', async () => {
  const newer = JSON.stringify({
    data: { jobs: [{ shape: 'new' }] },
    version: 2,
    format: 'worklog-backup',
  });
  expectRefusal(await restore(app, newer), 'This backup is from a newer Bandal', 'Update the app');
});

test('an unreadable file says so', async () => {
  app.phone.fileToPick = `${app.phone.root}/gone.json`;
  await app.backup.start('restore');
  expectRefusal(await settled(app), 'The file could not be read');
});

test('too little space refuses a restore and a backup', async () => {
  app.phone.freeBytes = 1000;
  expectRefusal(await restore(app, GOOD), 'Not enough storage', 'Free about 21 MB');
  await app.backup.start('backup');
  expectRefusal(await settled(app), 'Not enough storage');
});
