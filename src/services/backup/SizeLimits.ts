import { TokenType, type ParsedTokenInfo } from '@streamparser/json';

import { InvalidBackup } from './InvalidBackup';
import { BACKUP_LIMITS } from '../../domain/backupFormat';

/** Follows a backup's tokens, and refuses it before the parser holds more than a phone can. */
export class SizeLimits {
  lastTokenAt = 0;
  private lastValue: unknown;
  /** The key being read in each open object, and `*` in each open list. */
  private readonly keys: unknown[] = [];
  /** The open record. Its start moves on by the length of a photo's bytes, which do not count. */
  private record: { depth: number; start: number } | null = null;
  private readonly recordPaths: string[][];

  /** The parser keeps only what is at those paths, so nothing else needs a limit on its size. */
  constructor(recordPaths: string[]) {
    this.recordPaths = recordPaths.map((path) => path.split('.').slice(1));
  }

  take({ token, value, offset }: ParsedTokenInfo): void {
    const { keys } = this;
    this.checkUpTo(offset);
    if (this.record && this.isAtPhotoBytes()) this.record.start += offset - this.lastTokenAt;

    if (token === TokenType.COLON || token === TokenType.COMMA) {
      keys[keys.length - 1] = token === TokenType.COLON ? this.lastValue : '*';
    } else if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) {
      if (!this.record && this.isAtRecord()) this.record = { depth: keys.length, start: offset };
      if (keys.push('*') > BACKUP_LIMITS.nesting) {
        throw new InvalidBackup(`It is nested more than ${BACKUP_LIMITS.nesting} levels deep.`);
      }
    } else if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) {
      keys.pop();
      if (this.record?.depth === keys.length) this.record = null;
    }
    this.lastTokenAt = offset;
    this.lastValue = value;
  }

  /** For an offset that the last token, or the one after it, is known to reach. */
  checkUpTo(offset: number): void {
    if (offset - this.lastTokenAt > BACKUP_LIMITS.stringBytes + '""'.length) {
      throw new InvalidBackup('It holds a single value of more than 16 MB.');
    }
    const recordBytes = this.record ? offset - this.record.start : 0;
    if (recordBytes > BACKUP_LIMITS.recordBytes && !this.isAtPhotoBytes()) {
      throw new InvalidBackup('It holds a single record of more than 2 MB.');
    }
  }

  private isAtRecord(): boolean {
    return this.recordPaths.some(
      (path) =>
        path.length === this.keys.length &&
        path.every((key, depth) => key === '*' || key === this.keys[depth]),
    );
  }

  private isAtPhotoBytes(): boolean {
    return this.keys.length === 3 && this.keys[0] === 'photos' && this.keys[2] === 'base64';
  }
}
