import sharp from 'sharp';

/** Red above and blue below, so that a test can tell which way up it is. */
export function drawPhoto(width = 60, height = 40) {
  const rows = Buffer.from([255, 0, 0, 0, 0, 255]);
  return sharp(rows, { raw: { width: 1, height: 2, channels: 3 } })
    .resize(width, height, { fit: 'fill', kernel: 'nearest' })
    .jpeg();
}
