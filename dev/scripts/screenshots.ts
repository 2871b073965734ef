// Photographs every screen at three sizes into .build/screens, and refreshes the guide's pictures.
// Given the names of some tours, it photographs only those and leaves the guide alone.
import { mkdirSync } from 'node:fs';

import { chromium } from '@playwright/test';
import sharp from 'sharp';

import { buildPreview, servePreview } from './previewServer';
import { chromiumOptions } from '../browser/chromium';
import { PreviewUser } from '../browser/PreviewUser';
import { PHONE, SCREEN_SIZES } from '../browser/screenSizes';
import { TOUR_TIME, tours } from '../browser/tours';

const GUIDE_PICTURES = {
  overview: ['calendar', 'day-jobs', 'participants', 'by-worker'],
  lock: ['setup', 'login', 'forgot-password', 'settings'],
  jobs: ['repeat', 'copy', 'search', 'search-photos'],
  backup: ['backup', 'backup-ready', 'restore', 'restored'],
};
const SETTLE_MS = 450;
const GAP = 16;

const named = Object.entries(tours).filter(([name]) => process.argv.includes(name));

async function photographTours(): Promise<void> {
  const server = await servePreview();
  const browser = await chromium.launch(chromiumOptions());
  try {
    for (const [, tour] of named.length > 0 ? named : Object.entries(tours)) {
      await Promise.all(
        SCREEN_SIZES.map(async (size) => {
          const page = await browser.newPage({
            baseURL: server.url,
            timezoneId: 'Asia/Seoul',
          });
          await page.clock.setSystemTime(TOUR_TIME);
          const user = new PreviewUser(page);
          await user.holdPhone(size);
          await tour(user, async (name) => {
            await page.mouse.move(0, 0);
            await page.waitForTimeout(SETTLE_MS);
            await page.screenshot({ path: `.build/screens/${size.width}/${name}.png` });
          });
          await page.close();
        }),
      );
    }
  } finally {
    await browser.close();
    server.close();
  }
}

async function composeGuidePictures(): Promise<void> {
  const { width, height } = PHONE;
  mkdirSync('docs/images', { recursive: true });
  for (const [picture, screens] of Object.entries(GUIDE_PICTURES)) {
    const size = { width: GAP + screens.length * (width + GAP), height: height + 2 * GAP };
    await sharp({ create: { ...size, channels: 3, background: '#DDD9D4' } })
      .composite(
        screens.map((name, index) => ({
          input: `.build/screens/${width}/${name}.png`,
          left: GAP + index * (width + GAP),
          top: GAP,
        })),
      )
      .webp({ quality: 88 })
      .toFile(`docs/images/${picture}.webp`);
  }
}

if (!process.argv.includes('--no-build')) buildPreview();
void photographTours().then(named.length > 0 ? undefined : composeGuidePictures);
