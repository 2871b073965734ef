import fc from 'fast-check';

import { cleanLine, cleanText } from '../../src/domain/text';
import { drawPhoto } from '../support/drawPhoto';
import { version1Backup } from '../support/fixtures';
import { holdAt } from '../support/holdAt';
import {
  addJob,
  addWorker,
  backUp,
  launch,
  leftoversOn,
  ownedPhone,
  recordsOn,
  restore,
  unlocked,
} from '../support/runningApp';
import { TestPhone } from '../support/TestPhone';

/** A new phone whose files arrive at most `size` bytes at a time. */
function newPhoneReading(size: number) {
  const phone = new TestPhone();
  const device = phone.device();
  const { openReader } = device.files.cache;
  device.files.cache.openReader = async (file) => {
    const reader = await openReader(file);
    return { ...reader, read: () => reader.read(size) };
  };
  return launch(phone, device);
}

const unit = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  fc.constantFrom(
    '"',
    '\\',
    '\n',
    '\r',
    '\0',
    '\uFEFF',
    '\uD83E',
    '\u2028',
    '방',
    'ᄋ',
    'ᅭ',
    '🧱',
    '}',
    ' ',
  ),
);
const text = fc
  .string({ unit, maxLength: 15 })
  .filter((typed) => [...cleanText(typed)].length <= 30);
const name = text.filter((typed) => cleanLine(typed) !== '');
const few = (item) => fc.array(fc.record(item), { maxLength: 4 });

const logs = fc.record({
  sample: fc.record({ jobs: fc.nat(3), photos: fc.nat(5), seed: fc.nat() }),
  workers: few({ name, contact: text, cost: fc.nat(99_999_999), leaves: fc.boolean() }),
  jobs: few({
    name,
    details: text,
    income: fc.nat(999_999_999).map(String),
    workDate: fc.constantFrom('1970-01-01', '2028-02-29', '2099-12-31'),
  }),
  documents: few({ title: text, body: text }),
});

test('any stored state survives a round trip, whatever the chunk size', async () => {
  await fc.assert(
    fc.asyncProperty(
      logs,
      fc.oneof(fc.integer({ min: 1, max: 9 }), fc.integer({ min: 10, max: 70_000 })),
      async (log, chunk) => {
        const old = await launch(await ownedPhone(log.sample));
        const slots = await Promise.all(log.jobs.map((job) => addJob(old, job)));
        for (const worker of log.workers) {
          const id = await addWorker(old, worker.name);
          await old.workers.save(id, worker);
          for (const slot of slots) await old.crew.add(slot.id, id, String(worker.cost));
          if (worker.leaves) await old.workers.remove(id);
        }
        for (const document of log.documents) await old.documents.save(old.newId(), document);

        const fresh = await newPhoneReading(chunk);
        expect(await restore(fresh, await backUp(old))).toMatchObject({ kind: 'restored' });
        expect(recordsOn(fresh.phone)).toEqual(recordsOn(old.phone));
        expect(leftoversOn(fresh.phone)).toEqual([]);
        await Promise.all([old.close(), fresh.close()]);
      },
    ),
    { numRuns: 25 },
  );
});

test('a log of many pages, with the longest document, replaces another and its photos', async () => {
  const source = await launch(await ownedPhone({ jobs: 1200, photos: 700 }));
  await source.documents.save(source.newId(), { title: '', body: '🧱'.repeat(100_000) });
  const target = await launch(await ownedPhone({ jobs: 9, photos: 9, seed: 2 }));
  await target.jobs.keepDraft(
    { id: 'draft', workDate: '2027-01-01' },
    { name: 'Old', details: '', income: '' },
  );
  await restore(target, await backUp(source));
  expect(recordsOn(target.phone)).toEqual(recordsOn(source.phone));
  expect(leftoversOn(target.phone)).toEqual([]);
});

const mapObjects = (json, change) =>
  JSON.stringify(JSON.parse(json), (_key, value) =>
    value && typeof value === 'object' && !Array.isArray(value) ? change(value) : value,
  );

const RESAVES = {
  unchanged: (json) => json,
  'indented, with CRLF': (json) =>
    `${JSON.stringify(JSON.parse(json), null, '\t')}\n`.replace(/\n/g, '\r\n'),
  'with base64 wrapped into lines': (json) =>
    mapObjects(json, (value) => ({
      ...value,
      base64: value.base64?.replace(/.{76}|.+$/g, '$&\r\n'),
    })),
  'with a BOM': (json) => `\uFEFF${json}`,
  'with keys reversed': (json) =>
    mapObjects(json, (value) => Object.fromEntries(Object.entries(value).reverse())),
  'with unknown keys': (json) =>
    mapObjects(json, (value) => ({
      file: '../../escape',
      constructor: [[1]],
      toString: 1,
      ...value,
    })),
  'with characters escaped': (json) =>
    json
      .replace(/\//g, '\\/')
      .replace(/[^ -~]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`),
  'with no-break spaces and looser times': (json) =>
    json.replace(/ /g, '\u00A0').replace(/T([\d:.]+)Z/g, ' $1+0000'),
  'with ids in capitals and times in short': (json) =>
    json.replace(/"[0-9a-f-]{36}"/g, (id) => id.toUpperCase()).replace(/\.000Z/g, '+00:00'),
};

test.each(Object.entries(RESAVES))(
  'a backup saved again %s restores, and backs up the same',
  async (_how, resave) => {
    const app = await launch(new TestPhone());
    expect(await restore(app, resave(String(version1Backup())))).toEqual({
      kind: 'restored',
      forgotPassword: false,
    });
    const withChecksums = String(await backUp(app));
    expect(
      JSON.parse(withChecksums, (key, value) => (/^checksum/.test(key) ? undefined : value)),
    ).toEqual({
      ...JSON.parse(version1Backup()),
      createdAt: expect.any(String),
    });
    expect(await restore(app, resave(withChecksums))).toMatchObject({ kind: 'restored' });
  },
);

test('a photo that lands while the images are written leaves the backup as it began', async () => {
  const app = await unlocked(await ownedPhone({ jobs: 50, photos: 150 }));
  const slot = await addJob(app);
  const before = recordsOn(app.phone);

  const hold = holdAt(app.phone, 'readBase64');
  const backup = backUp(app);
  await hold.reached;
  app.phone.willPick(await drawPhoto().toBuffer());
  await app.picker.pick(slot, 'album').then(() => app.importer.idle());
  expect(recordsOn(app.phone).photos).toHaveLength(151);
  hold.release();

  const fresh = await launch(new TestPhone());
  await restore(fresh, await backup);
  expect(recordsOn(fresh.phone)).toEqual(before);
  expect(leftoversOn(app.phone)).toEqual([]);
});

test('names with nothing visible, which Bandal 1.0 stored, still restore', async () => {
  const phone = await ownedPhone({ jobs: 1 });
  for (const table of ['profile', 'workers', 'jobs'])
    phone.sql(`UPDATE ${table} SET name = char(0x3164)`);
  phone.sql('UPDATE participants SET worker_name_snapshot = char(0x200B)');
  const moved = await launch(new TestPhone());
  await restore(moved, await backUp(await launch(phone)));
  expect(moved.phone.sql('SELECT name FROM jobs')).toEqual([{ name: '\u3164' }]);
});
