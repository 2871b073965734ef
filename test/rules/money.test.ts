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
  '248,0000 원',
  '\u202A2\u00A0480\u00A0000\u202C\n',
])('%j is 2,480,000 won, typed or pasted', (text) => {
  expect(parseWon(text)).toBe(2_480_000);
  expect(regroupAmount({ text: '', caret: 0 }, text)).toEqual({ text: '2,480,000', caret: 9 });
});

test.each([
  ['18만', 'whole amount in digits'],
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
    { field: 'income', message: expect.stringContaining(message), unfinished: false },
  ]);
});

test.each(['180.000', '180,000.50', '-5000', '18만'])(
  '%j typed key by key is no other number',
  (keys) => {
    const { text } = [...keys].reduce((field, key) => regroupAmount(field, field.text + key), {
      text: '',
      caret: 0,
    });
    expect(parseWon(text)).toBeNull();
  },
);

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
