// Draws the app's icons and splash from assets/logo.svg.
import { readFileSync } from 'node:fs';

import sharp from 'sharp';

const logo = readFileSync('assets/logo.svg', 'utf8');

const drawings = {
  // The systems round the icon themselves.
  icon: logo.replace('rx="20"', ''),
  // Android shows only the middle two thirds of an adaptive icon.
  'adaptive-icon': logo
    .replace('fill="#fff"', 'fill="none"')
    .replace('0 0 88 88', '-22 -21 132 132'),
  splash: logo,
};

for (const [name, svg] of Object.entries(drawings)) {
  void sharp(Buffer.from(svg), { density: 1200 })
    .resize(1024)
    .png({ palette: true })
    .toFile(`assets/${name}.png`);
}
