import { TokenParser } from '@streamparser/json';

import { InvalidBackup } from './InvalidBackup';
import { SizeLimits } from './SizeLimits';
import { tokenizeBackup } from './tokenizeBackup';
import { LIST_NAMES, type ListName } from '../../domain/backupFormat';
import { Refusal } from '../../domain/errors';
import { hexOf } from '../../domain/utils/hex';

const SINGLE_PARTS = ['format', 'version', 'createdAt', 'counts', 'checksums'] as const;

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

const UNPACK = 'Unpack it, then pick the .json file inside.';
const OTHER_KINDS: [start: RegExp, cause: string][] = [
  [/^504b0304/, `It is a zip archive. ${UNPACK}`],
  [/^1f8b/, `It is a gzip archive. ${UNPACK}`],
  [
    /^(fffe|feff|7b00|007b)/,
    'It was saved as UTF-16. Pick the original file, or save it as UTF-8.',
  ],
];

function kindOfFile(start: Uint8Array): string {
  const hex = hexOf(start);
  const [, cause] = OTHER_KINDS.find(([signature]) => signature.test(hex)) ?? [];
  return cause ?? 'It is another kind of file, not UTF-8 JSON.';
}

/** Turns a backup's bytes into its parts, one record at a time, within the format's limits. */
export function parseBackupJson(onPart: (name: PartName, value: unknown) => void): BackupJson {
  const parser = new TokenParser({ paths: PATHS, keepStack: false });
  const limits = new SizeLimits(PATHS);
  const tokenizer = tokenizeBackup((token) => {
    limits.take(token);
    parser.write(token);
  });
  let bytesRead = 0;

  parser.onValue = ({ value, key, stack }) => {
    const name = stack[1]?.key === 'photos' ? 'images' : (stack[2]?.key ?? key);
    onPart(name as PartName, value);
  };

  return {
    write: (chunk) => {
      try {
        tokenizer.write(chunk);
      } catch (error) {
        if (error instanceof Refusal) throw error;
        throw new InvalidBackup(
          limits.lastTokenAt === 0
            ? kindOfFile(chunk.subarray(0, 4))
            : `The file is damaged near byte ${limits.lastTokenAt}.`,
        );
      }
      limits.checkUpTo(bytesRead);
      bytesRead += chunk.length;
    },
    end: () => {
      if (bytesRead === 0) throw new InvalidBackup('The file is empty.');
      if (!parser.isEnded) throw new InvalidBackup('The file is cut off. Copy or send it again.');
    },
  };
}
