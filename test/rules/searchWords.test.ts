import { assemble, disassemble } from 'es-hangul';
import fc from 'fast-check';

import { fold, halfTypedWords, patternOf } from '../../src/domain/searchWords';

test('a Korean word still matches after each key on the way to it', () => {
  const syllable = fc
    .integer({ min: 0xac00, max: 0xd7a3 })
    .map((code) => String.fromCharCode(code));
  fc.assert(
    fc.property(fc.string({ unit: syllable, minLength: 1, maxLength: 3 }), (word) => {
      const keys = [...disassemble(word)];
      for (let count = 1; count <= keys.length; count++) {
        const [typed] = halfTypedWords(assemble(keys.slice(0, count)));
        expect(fold(word)).toMatch(patternOf(typed));
      }
    }),
    { numRuns: 300, examples: [['아파트'], ['욕실'], ['굏']] },
  );
});
