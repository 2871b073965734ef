import { Tokenizer, type ParsedTokenInfo } from '@streamparser/json';

const BEFORE_JPEG = /:\s*"(?=\\?\/9j)/g;
// Hermes takes only so many arguments in one call.
const BYTES_PER_CALL = 4096;

export interface BackupTokenizer {
  write(chunk: Uint8Array): void;
}

/** One character for each byte. Expo's TextDecoder is JavaScript, and takes twice as long. */
function byteText(bytes: Uint8Array): string {
  const pieces: string[] = [];
  for (let start = 0; start < bytes.length; start += BYTES_PER_CALL) {
    const codes = bytes.subarray(start, start + BYTES_PER_CALL);
    pieces.push(String.fromCharCode.apply(null, codes as unknown as number[]));
  }
  return pieces.join('');
}

/** Null unless the text is one whole JSON string, all in ASCII. */
function asciiString(quoted: string): string | null {
  if (new TextEncoder().encode(quoted).length !== quoted.length) return null;
  try {
    return JSON.parse(quoted) as string;
  } catch {
    // The tokenizer reads it next, and reports what is wrong with it.
    return null;
  }
}

/**
 * Gives the streaming tokenizer's tokens. That visits each byte in JavaScript, and nearly all of a
 * backup is photos, so a string that starts as a JPEG goes round it through the engine's own calls.
 */
export function tokenizeBackup(onToken: (token: ParsedTokenInfo) => void): BackupTokenizer {
  const tokenizer = new Tokenizer();
  let tokens = 0;
  let bytesPassedRound = 0;
  /** The pieces of the photo being read, whose opening quote the tokenizer has had. */
  let pieces: string[] | null = null;
  let photo: string | null = null;

  tokenizer.onToken = ({ token, value, offset }) => {
    tokens++;
    onToken({ token, value: photo ?? value, offset: offset + bytesPassedRound });
  };

  function readUpToPhoto(chunk: Uint8Array, text: string, start: number): number {
    BEFORE_JPEG.lastIndex = start;
    const colon = BEFORE_JPEG.exec(text)?.index;
    tokenizer.write(chunk.subarray(start, colon));
    if (colon === undefined) return chunk.length;
    const end = text.indexOf('"', colon) + 1;
    const tokensBefore = tokens;
    tokenizer.write(':');
    // A colon inside a string gives no token, and the quote after it opens nothing.
    if (tokens > tokensBefore) pieces = [];
    tokenizer.write(chunk.subarray(colon + 1, end));
    return end;
  }

  function readPhoto(earlier: string[], text: string, start: number): number {
    const quote = text.indexOf('"', start);
    const end = quote === -1 ? text.length : quote + 1;
    earlier.push(text.slice(start, end));
    if (quote === -1) return end;

    const quoted = ['"', ...earlier].join('');
    photo = asciiString(quoted);
    if (photo === null) {
      tokenizer.write(Uint8Array.from(quoted.slice(1), (byte) => byte.charCodeAt(0)));
    } else {
      tokenizer.write('"');
      bytesPassedRound += quoted.length - '""'.length;
    }
    pieces = photo = null;
    return end;
  }

  return {
    write: (chunk) => {
      const text = byteText(chunk);
      for (let at = 0; at < chunk.length;) {
        at = pieces ? readPhoto(pieces, text, at) : readUpToPhoto(chunk, text, at);
      }
    },
  };
}
