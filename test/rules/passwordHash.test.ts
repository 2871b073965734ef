import { pbkdf2Sync } from 'node:crypto';

import fc from 'fast-check';

import { hashPassword } from '../../src/domain/passwordHash';

// The first 32 bytes of the vectors in RFC 7914, section 11.
test.each([
  ['passwd', 'salt', 1, '55ac046e56e3089fec1691c22544b605f94185216dde0465e68b9d57c20dacbc'],
  ['Password', 'NaCl', 80_000, '4ddcd8f60b98be21830cee5ef22701f9641a4418d04c0414aeff08876b34ab56'],
])('the published vector for %s', (password, salt, rounds, key) => {
  expect(hashPassword(password, Buffer.from(salt).toString('hex'), rounds)).toBe(
    `pbkdf2-sha256$${rounds}$${key}`,
  );
});

test('any password hashes as its NFC form does in OpenSSL', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'grapheme', maxLength: 20, size: 'max' }),
      fc.uint8Array({ minLength: 16, maxLength: 16 }),
      (password, salt) => {
        const key = pbkdf2Sync(password.normalize('NFC'), salt, 3, 32, 'sha256').toString('hex');
        expect(hashPassword(password.normalize('NFD'), Buffer.from(salt).toString('hex'), 3)).toBe(
          `pbkdf2-sha256$3$${key}`,
        );
      },
    ),
  );
});
