import { Hex, PBKDF2, SHA256Algo, WordArray } from 'crypto-es';

import type { Profile } from './records';

// About a second on a phone, where hashing blocks the screen.
const ROUNDS = 10_000;
const STORED_HASH = /^pbkdf2-sha256\$([1-9]\d*)\$[0-9a-f]{64}$/;

export const SALT_BYTES = 16;
export const STORED_SALT = /^[0-9a-f]{32}$/;

export function hashPassword(password: string, saltHex: string, rounds: number = ROUNDS): string {
  const bytes = WordArray.create(new TextEncoder().encode(password.normalize('NFC')));
  const key = PBKDF2(bytes, Hex.parse(saltHex), {
    hasher: SHA256Algo,
    keySize: 256 / 32,
    iterations: rounds,
  });
  return `pbkdf2-sha256$${rounds}$${key.toString(Hex)}`;
}

/** NaN when the text is not a stored hash. */
export function roundsOf(passwordHash: string): number {
  return Number(STORED_HASH.exec(passwordHash)?.[1]);
}

export function isStoredPassword({ passwordHash, salt }: Profile): boolean {
  return STORED_HASH.test(passwordHash) && STORED_SALT.test(salt);
}

export function isPasswordOf({ passwordHash, salt }: Profile, password: string): boolean {
  return hashPassword(password, salt, roundsOf(passwordHash)) === passwordHash;
}
