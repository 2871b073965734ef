import { JSONParser, TokenType } from '@streamparser/json';

import { InvalidBackup } from './InvalidBackup';
import { BACKUP_LIMITS, LIST_NAMES, type ListName } from '../../domain/backupFormat';
import { Refusal } from '../../domain/errors';

const SINGLE_PARTS = ['format', 'version', 'createdAt', 'counts'] as const;

/** `images` is the file's outer `photos` list, which holds the bytes. */
export type PartName = (typeof SINGLE_PARTS)[number] | 'profile' | 'images' | ListName;

export interface BackupJson {
  write(chunk: Uint8Array): void;
  end(): void;
}

const PATHS = [
  ...SINGLE_PARTS.map((part) => `$.${part}`),
  ...LIST_NAMES.map((list) => `$.data.${list}.*`),
  '$.data.profile',
  '$.photos.*',
];

/** Turns a backup's bytes into its parts, one record at a time, within the format's limits. */
export function parseBackupJson(onPart: (name: PartName, value: unknown) => void): BackupJson {
  const parser = new JSONParser({ paths: PATHS, keepStack: false });
  let depth = 0;
  let bytesRead = 0;
  let lastTokenAt = 0;

  const checkTokenEndingAt = (offset: number): void => {
    if (offset - lastTokenAt > BACKUP_LIMITS.stringBytes + '""'.length) {
      throw new InvalidBackup('It holds a single value of more than 16 MB.');
    }
  };

  parser.onToken = ({ token, offset }) => {
    checkTokenEndingAt(offset);
    lastTokenAt = offset;
    if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) depth--;
    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) depth++;
    if (depth > BACKUP_LIMITS.nesting) {
      throw new InvalidBackup(`It is nested more than ${BACKUP_LIMITS.nesting} levels deep.`);
    }
  };
  parser.onValue = ({ value, key, stack }) => {
    const name = stack[1]?.key === 'photos' ? 'images' : (stack[2]?.key ?? key);
    onPart(name as PartName, value);
  };

  return {
    write: (chunk) => {
      try {
        parser.write(chunk);
      } catch (error) {
        if (error instanceof Refusal) throw error;
        if (lastTokenAt === 0)
          throw new InvalidBackup('It is another kind of file, not UTF-8 JSON.');
        throw new InvalidBackup(`The file is damaged near byte ${lastTokenAt}.`);
      }
      bytesRead += chunk.length;
      checkTokenEndingAt(bytesRead - chunk.length);
    },
    end: () => {
      if (bytesRead === 0) throw new InvalidBackup('The file is empty.');
      if (!parser.isEnded) throw new InvalidBackup('The file is cut off. Copy or send it again.');
    },
  };
}
