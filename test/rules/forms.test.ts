import fc from 'fast-check';

import { TEST_LOGIN } from '../../dev/testLogin';
import { jobRules, setupRules } from '../../src/domain/formRules';
import { cleanLine, cleanText } from '../../src/domain/text';
import { accept, problemsWith } from '../../src/domain/validation';

const setup = (typed) => ({
  ...TEST_LOGIN,
  confirmation: typed.password ?? TEST_LOGIN.password,
  ...typed,
});

test.each([
  [{ name: '   ' }, 'Enter your name', true],
  [{ name: '\u3164' }, 'Enter your name', true],
  [{ name: '\u200B \u2060' }, 'Enter your name', true],
  [{ name: '가'.repeat(31) }, 'Use at most 30 characters', false],
  [{ password: 'abc' }, 'Use 4 to 20 characters', true],
  [{ password: 'a'.repeat(21) }, 'Use at most 20 characters', false],
  [{ confirmation: TEST_LOGIN.password.slice(0, 3) }, 'Passwords do not match', true],
  [{ confirmation: 'other' }, 'Passwords do not match', false],
  [{ phone: '010-123' }, 'Use 10 or 11 digits', true],
  [{ phone: '010123456789' }, 'Use 10 or 11 digits', false],
  [{ phone: '+8' }, 'Leave out the country code', true],
  [{ phone: '+84 91 234 5678' }, 'Leave out the country code', false],
])('setup with %j says "%s"', (typed, message, unfinished) => {
  expect(problemsWith(setupRules, setup(typed))).toEqual([
    { field: Object.keys(typed)[0], message: expect.stringContaining(message), unfinished },
  ]);
});

test.each([
  '010 1234 5678',
  '\u2068010-1234-5678\u2069',
  '010\u00AD1234\u00AD5678',
  '+82 10-1234-5678',
  '+82 (0)10 1234 5678',
  '010.1234.5678',
  '(010) 1234−5678',
  '０１０－１２３４－５６７８',
  '\u202D010\u20111234\u20115678\u202C',
])('%j is stored as digits', (phone) => {
  expect(accept(setupRules, setup({ phone })).phone).toBe('01012345678');
});

test('names are trimmed and passwords are not', () => {
  expect(accept(setupRules, setup({ name: ' 민 ', password: ' ab ' }))).toMatchObject({
    name: '민',
    password: ' ab ',
  });
});

test.each(['욕'.normalize('NFD'), '🧱'])('%s counts as one character', (character) => {
  const job = (length) => ({ name: character.repeat(length), details: '', income: '' });
  expect(accept(jobRules, job(50)).name).toBe(character.normalize('NFC').repeat(50));
  expect(problemsWith(jobRules, job(51))).toHaveLength(1);
});

test('stored text is well formed, and cleaning it again changes nothing', () => {
  const awkward = fc.constantFrom(
    '\0',
    '\uFEFF',
    '\r',
    '\n',
    '\t',
    ' ',
    '\uD83E',
    '\uDDF1',
    'ᄋ',
    'ᅭ',
    'e',
    '\u0301',
  );
  fc.assert(
    fc.property(
      fc.string({ unit: awkward }),
      fc.constantFrom(cleanText, cleanLine),
      (typed, clean) => {
        const stored = clean(typed);
        expect(clean(stored)).toBe(stored);
        expect(new TextDecoder().decode(Buffer.from(stored))).toBe(stored);
        expect(stored).not.toMatch(/[\0\r]/);
      },
    ),
    { numRuns: 1000 },
  );
});
