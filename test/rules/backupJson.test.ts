import { Tokenizer } from '@streamparser/json';
import fc from 'fast-check';

import { parseBackupJson } from '../../src/services/backup/backupJson';
import { InvalidBackup } from '../../src/services/backup/InvalidBackup';

function partsRead(bytes: Buffer, chunkSizes: number[]) {
  const parts = [];
  const json = parseBackupJson((name, value) => parts.push([name, value]));
  for (let at = 0, turn = 0; at < bytes.length; turn++) {
    json.write(bytes.subarray(at, (at += chunkSizes[turn % chunkSizes.length])));
  }
  json.end();
  return parts;
}

function partsByJsonParse(bytes: Buffer) {
  const { data, photos } = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  return [
    ...(data?.jobs ?? []).map((job) => ['jobs', job]),
    ...(photos ?? []).map((image) => ['images', image]),
  ];
}

// Pieces of a string as a file spells them, among them all that could pass for a photo's start.
const piece = fc.oneof(
  { weight: 4, arbitrary: fc.base64String({ minLength: 8, maxLength: 60 }) },
  fc.constantFrom('\\/', '\\n', '\\r\\n', '\\\\', '\\u002b', '\\uD55C', '\\ud83e\\uddf1', ' '),
  fc.constantFrom('\\"', ':', ': ', ':\\"/9j/', '방', 'é', '🧱', '\x7f'),
);
const spelled = fc
  .tuple(fc.constantFrom('/9j/', '/9j/', '\\/9j\\/', '\\u002f9j/', ''), fc.array(piece))
  .map(([start, rest]) => `"${start}${rest.join('')}"`);
const record = fc
  .tuple(spelled, spelled, spelled, fc.constantFrom(':', ': ', ' :\r\n\t'))
  .map(([bytes, key, other, colon]) => `{"base64"${colon}${bytes},${key}${colon}[${other},1]}`);
const files = fc
  .tuple(fc.array(record, { maxLength: 2 }), fc.array(record, { minLength: 1, maxLength: 3 }))
  .map(([jobs, photos]) => Buffer.from(`{"data":{"jobs":[${jobs}]},"photos":[${photos}]}`));
const borders = fc.array(
  fc.oneof(fc.integer({ min: 1, max: 9 }), fc.integer({ min: 10, max: 600 })),
  { minLength: 1 },
);

test('it reads what JSON.parse reads, whatever the escapes and the chunk borders', () => {
  fc.assert(
    fc.property(files, borders, (bytes, sizes) => {
      expect(partsRead(bytes, sizes)).toEqual(partsByJsonParse(bytes));
    }),
    { numRuns: 500 },
  );
});

test('with any one byte changed, it refuses exactly what JSON.parse refuses', () => {
  const stray = fc.constantFrom(...Buffer.from('"\\:\n\0A,'), 0x80, 0xeb);
  const outcomes = { read: 0, refused: 0 };
  fc.assert(
    fc.property(files, borders, fc.nat(), stray, (good, sizes, place, byte) => {
      const bytes = Buffer.from(good);
      bytes[place % bytes.length] = byte;
      let expected;
      try {
        expected = partsByJsonParse(bytes);
      } catch {
        outcomes.refused++;
        return expect(() => partsRead(bytes, sizes)).toThrow(InvalidBackup);
      }
      outcomes.read++;
      expect(partsRead(bytes, sizes)).toEqual(expected);
    }),
    { numRuns: 800 },
  );
  expect(Math.min(outcomes.read, outcomes.refused)).toBeGreaterThan(100);
});

test.each(['AAAA', 'AA\\/A\\r\\n'])('a photo of many %s goes round the tokenizer', (line) => {
  const write = jest.spyOn(Tokenizer.prototype, 'write');
  const bytes = Buffer.from(`{"photos": [{"base64": "/9j/${line.repeat(750_000)}", "id": 1}]}`);
  expect(partsRead(bytes, [32_768])).toEqual(partsByJsonParse(bytes));
  expect(write.mock.calls.reduce((sum, [input]) => sum + input.length, 0)).toBeLessThan(50);
  write.mockRestore();
});

test.each([
  '{"data":{"jobs":[{"extra":[',
  '{"data":{"profile":{"extra":[',
  '{"counts":[',
  '{"photos":[{"base64":[',
])('an endless list after %s is refused within 2 MB', (start) => {
  const json = parseBackupJson(() => undefined);
  json.write(Buffer.from(start));
  const megabyte = Buffer.from('"sixteen bytes",'.repeat(66_000));
  json.write(megabyte);
  expect(() => json.write(megabyte)).toThrow(
    expect.objectContaining({ detail: 'It holds a single record of more than 2 MB.' }),
  );
});

test('a long list under an unknown key, which is not kept, is passed over', () => {
  const bytes = Buffer.from(
    `{"data":{"later":[${'"sixteen bytes",'.repeat(140_000)}0]},"version":1}`,
  );
  expect(partsRead(bytes, [32_768])).toEqual([['version', 1]]);
});
