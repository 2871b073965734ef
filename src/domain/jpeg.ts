const MARKER = 0xff;
const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;

export const JPEG_SIGNATURE = [MARKER, 0xd8, MARKER];

export function startsAsJpeg(bytes: Uint8Array): boolean {
  return JPEG_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

/** Decoders paint the missing part of a cut-off JPEG blank and report no error. */
export function isCutOffJpeg(bytes: Uint8Array): boolean {
  if (!startsAsJpeg(bytes)) return false;
  // The headers are stepped over, since a thumbnail in them has an end marker of its own.
  let at = 2;
  while (bytes[at] === MARKER && bytes[at + 1] !== START_OF_SCAN) {
    at += bytes[at + 1] === MARKER ? 1 : 2 + (bytes[at + 2] ?? 0) * 256 + (bytes[at + 3] ?? 0);
  }
  // The marker need not be last: motion photos carry a video after it.
  let end = bytes.lastIndexOf(END_OF_IMAGE);
  while (end > at && bytes[end - 1] !== MARKER) end = bytes.lastIndexOf(END_OF_IMAGE, end - 1);
  return end <= at;
}
