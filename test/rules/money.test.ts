import fc from 'fast-check';

import { jobRules } from '../../src/domain/formRules';
import { formatWon, parseWon } from '../../src/domain/money';
import { regroupAmount } from '../../src/domain/moneyTyping';
import { problemsWith } from '../../src/domain/validation';

const amounts = fc.integer({ min: 0, max: 999_999_999 });

test.each([
  '₩2,480,000',
  '2 480 000원',
  '２４８００００',
  '￦２，４８０，０００',
  '2,480,000.00',
  'KRW 2,480,000',
  '2,480,000 won',
  '\\2,480,000',
  '+2,480,000원',
  '248만원',
  '248 만',
  '금 2,480,000원정',
  '\u20682,480,\u00AD000\u2069',
  '\u202A2\u00A0480\u00A0000\u202C\n',
])('%j is 2,480,000 won, typed or pasted', (text) => {
  expect(parseWon(text)).toBe(2_480_000);
  expect(regroupAmount({ text: '', caret: 0 }, text)).toEqual({ text: '2,480,000', caret: 9 });
});

test.each([
  ['18만5천', 'whole amount in digits'],
  ['1.5만', 'whole amount in digits'],
  ['50,000\n3,000', 'one amount'],
  ['500\t300', 'one amount'],
  ['50,000 300', 'one amount'],
  ['50000 3000', 'one amount'],
  ['₩50,000 ₩3,000', 'one amount'],
  ['50,0003,000', 'groups of three'],
  ['180.000', 'no decimals'],
  ['180,000.50', 'no decimals'],
  ['180000,50', 'no decimals'],
  ['-5000', 'negative'],
  ['1e5', 'digits only'],
  ['10²', 'digits only'],
  ['₩', 'digits only'],
  ['1,000,000,000', 'The most is ₩999,999,999'],
])('%j stays in the field with a message', (income, message) => {
  expect(regroupAmount({ text: '', caret: 0 }, income).text).toBe(income);
  expect(problemsWith(jobRules, { name: 'Job', details: '', income })).toEqual([
    { field: 'income', message: expect.stringContaining(message), unfinished: income === '₩' },
  ]);
});

const keyByKey = (keys) =>
  [...keys].reduce((field, key) => regroupAmount(field, field.text + key), { text: '', caret: 0 })
    .text;

test.each([
  ['180.000', null],
  ['180,000.50', null],
  ['180000,50', null],
  ['50000 3000', null],
  ['-5000', null],
  ['1,250,000', 1_250_000],
  ['2 480 000', 2_480_000],
  ['18만', 180_000],
])('%j typed key by key is %j', (keys, amount) => {
  expect(parseWon(keyByKey(keys))).toBe(amount);
});

test('a comma that is typed on the way to an amount gets no message yet', () => {
  expect(problemsWith(jobRules, { name: 'Job', details: '', income: '1,2' })).toMatchObject([
    { unfinished: true },
  ]);
});

test('two amounts never become one, pasted together or one after the other', () => {
  const large = fc.integer({ min: 1_000, max: 99_999_999 });
  const written = fc.oneof(
    large.map(String),
    large.map(formatWon),
    large.map((amount) => amount.toLocaleString('en-US')),
  );
  fc.assert(
    fc.property(
      written,
      fc.constantFrom('\n', '\r\n', '\t', ' ', ', '),
      written,
      (first, gap, second) => {
        const field = regroupAmount({ text: '', caret: 0 }, first);
        expect(
          parseWon(regroupAmount({ text: '', caret: 0 }, first + gap + second).text),
        ).toBeNull();
        expect(parseWon(regroupAmount(field, field.text + second).text)).toBeNull();
        expect(parseWon(keyByKey(first + gap + second))).toBeNull();
      },
    ),
  );
});

test('a digit typed over any selection replaces just that', () => {
  const digits = (text) => text.replace(/,/g, '');
  fc.assert(
    fc.property(amounts, fc.nat(), fc.nat(), fc.nat(9), (amount, from, length, key) => {
      const text = amount.toLocaleString('en-US');
      const selectionStart = from % text.length;
      const caret = selectionStart + 1 + (length % (text.length - selectionStart));
      const edited = text.slice(0, selectionStart) + key + text.slice(caret);
      expect(parseWon(regroupAmount({ text, caret, selectionStart }, edited).text)).toBe(
        Number(digits(edited)),
      );
    }),
    { numRuns: 1000, examples: [[500_000, 2, 1, 0]] },
  );
});

test('empty is zero, and a loss has a minus sign', () => {
  expect(parseWon(' ')).toBe(0);
  expect(formatWon(-100_000)).toBe('−₩100,000');
});

test('every shown amount can be pasted back, also over another amount', () => {
  fc.assert(
    fc.property(amounts, amounts, (old, amount) => {
      const text = old.toLocaleString('en-US');
      expect(parseWon(formatWon(amount))).toBe(amount);
      for (const pasted of [formatWon(amount), String(amount)]) {
        expect(parseWon(regroupAmount({ text, caret: text.length }, pasted).text)).toBe(amount);
      }
    }),
    { examples: [[500_000, 500_000]] },
  );
});

test.each([
  ['999|', '9999', '9,999|'],
  ['1|,000', '12,000', '12|,000'],
  ['100,0|00', '100,0000', '1,000,0|00'],
  ['1,000|', '1,00', '100|'],
  ['12,|345', '12345', '1|,345'],
  ['12|,345', '12345', '1,2|45'],
  ['5|00,000', '00,000', '|00,000'],
  ['|00,000', '600,000', '6|00,000'],
  ['1,|000', '1,00', '1|00'],
  ['0|', '07', '7|'],
  ['10,000|', '1,00000', '100,000|'],
  ['180.|000', '180000', '180|,000'],
  ['50,000 |3,000', '50,0003,000', '50,000|3,000'],
])('from %s an edit to %s gives %s', (before, edited, after) => {
  const field = (marked) => ({ text: marked.replace('|', ''), caret: marked.indexOf('|') });
  expect(regroupAmount(field(before), edited)).toEqual(field(after));
});

test('a digit typed anywhere lands there, with the caret right after it', () => {
  const digits = (text) => text.replace(/,/g, '');
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 99_999_999 }),
      fc.nat(),
      fc.integer({ min: 1, max: 9 }),
      (amount, at, key) => {
        const text = amount.toLocaleString('en-US');
        const caret = at % (text.length + 1);
        const typed = text.slice(0, caret) + key;
        const after = regroupAmount({ text, caret }, typed + text.slice(caret));
        expect(after.text).toBe(Number(digits(typed + text.slice(caret))).toLocaleString('en-US'));
        expect(digits(after.text.slice(0, after.caret))).toBe(digits(typed));
      },
    ),
    { numRuns: 1000 },
  );
});
