import { test as base, expect } from '@playwright/test';

import { PreviewUser } from '../../dev/browser/PreviewUser';
import { PHONE, SMALL_PHONE } from '../../dev/browser/screenSizes';
import { TOUR_TIME } from '../../dev/browser/tours';
import { servePreview } from '../../dev/scripts/previewServer';

export const asFile = (buffer, name = 'photo.jpg') => ({
  name,
  mimeType: 'image/jpeg',
  buffer: Buffer.from(buffer),
});

/** Every test also checks that the console stays clean and that no request leaves the origin. */
export const test = base.extend({
  screenSize: [PHONE, { option: true }],

  baseURL: async ({ browserName: _browser }, provide) => {
    const server = await servePreview();
    await provide(server.url);
    server.close();
  },

  /** Opens an address in a new browser profile, on the morning of 19 January 2027. */
  open: async ({ browser, baseURL, screenSize }, provide) => {
    const complaints = [];
    const contexts = [];
    await provide(async (address = '/', time = TOUR_TIME) => {
      const context = await browser.newContext();
      contexts.push(context);
      // "verbose" is Chromium's own advice to web authors, not the page's output.
      context.on(
        'console',
        (message) => message.type() !== 'verbose' && complaints.push(message.text()),
      );
      context.on('weberror', (error) => complaints.push(String(error.error())));
      context.on('request', (request) => {
        const { origin, protocol } = new URL(request.url());
        if (origin !== baseURL && protocol !== 'data:') complaints.push(request.url());
      });
      const page = await context.newPage();
      await page.clock.setSystemTime(time);
      const user = new PreviewUser(page);
      await user.holdPhone(screenSize);
      if (address) await page.goto(address);
      return user;
    });
    for (const context of contexts) await context.close();
    expect(complaints).toEqual([]);
  },

  /** On Calendar, in a log that was just set up. */
  user: async ({ open }, provide) => {
    const user = await open();
    await user.setUp();
    await provide(user);
  },

  /** On Calendar, in a log with five years of sample jobs. */
  veteran: async ({ open }, provide) => {
    const user = await open('/?sample=400');
    await user.unlock();
    await provide(user);
  },
});

/** Drags fingers across the screen. Each is [from, to], and each of those [x, y]. */
export async function drag(user: PreviewUser, ...fingers) {
  const { page } = user;
  await user.waitForShield();
  const browser = await page.context().newCDPSession(page);
  const STEPS = 8;
  for (let step = 0; step <= STEPS; step++) {
    const along = (from, to) => from + ((to - from) * step) / STEPS;
    await browser.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: fingers.map(([from, to], id) => ({
        id,
        x: along(from[0], to[0]),
        y: along(from[1], to[1]),
      })),
    });
  }
  await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Declares the tests once for each phone. */
export function onBothPhones(declare: () => void) {
  for (const screenSize of [PHONE, SMALL_PHONE]) {
    test.describe(`at ${screenSize.width} wide`, () => {
      test.use({ screenSize });
      declare();
    });
  }
}
