import { expect } from '@playwright/test';
import { buildSync } from 'esbuild';
import { gps } from 'exifr';
import sharp from 'sharp';

import { asFile, drag, test } from './preview';
import { drawPhoto } from '../support/drawPhoto';
import { FOLDER_CONTRACT } from '../support/folderContract';

async function addPhotos(user, ...files) {
  await user.tap('Job Info', 'Add photo');
  await user.pickFiles(
    'Album',
    files.map((bytes) => asFile(bytes)),
  );
}

async function storedCopy(user) {
  await user.button('Photo 1').click({ timeout: 200_000 });
  return sharp((await user.download('Share')).buffer);
}

/** Red, green and blue at the top left and the bottom left, each as on or off. */
async function corners(image) {
  const pixels = await image.resize(4, 4, { fit: 'fill' }).toColourspace('srgb').raw().toBuffer();
  return [...pixels.subarray(0, 3), ...pixels.subarray(36, 39)]
    .map((level) => Number(level > 127))
    .join('');
}

const RED_OVER_BLUE = '100001';

const DRAWINGS = {
  rotated: [
    async () =>
      sharp(await drawPhoto(1800, 2400).toBuffer())
        .rotate(-90)
        .withMetadata({ orientation: 6 }),
    1200,
    1600,
  ],
  tiny: [() => drawPhoto(16, 32), 16, 32],
  panorama: [() => drawPhoto(9600, 600), 1600, 100],
  '48-megapixel': [() => drawPhoto(8000, 6000), 1600, 1200],
};

for (const [kind, [draw, width, height]] of Object.entries(DRAWINGS)) {
  test(`a ${kind} photo is stored upright at ${width}×${height}`, async ({ user }) => {
    await addPhotos(user, await (await draw()).toBuffer());
    const stored = await storedCopy(user);
    expect(await stored.metadata()).toMatchObject({ format: 'jpeg', width, height });
    expect(await corners(stored)).toBe(RED_OVER_BLUE);
  });
}

test('a transparent PNG is stored on white', async ({ user }) => {
  const clear = { width: 40, height: 40, channels: 4, background: '#0000' };
  await addPhotos(user, await sharp({ create: clear }).png().toBuffer());
  expect(await corners(await storedCopy(user))).toBe('111111');
});

test('the time taken is kept through a reload, and the GPS position is not', async ({ user }) => {
  const tagged = await drawPhoto()
    .withExif({
      IFD2: { DateTimeOriginal: '2022:08:14 14:12:31' },
      IFD3: {
        GPSLatitudeRef: 'N',
        GPSLatitude: '37/1 0/1 0/1',
        GPSLongitudeRef: 'E',
        GPSLongitude: '127/1 0/1 0/1',
      },
    })
    .toBuffer();
  expect(await gps(tagged)).toEqual({ latitude: 37, longitude: 127 });
  await addPhotos(user, tagged);
  await user.button('Photo 1').waitFor();
  await user.page.reload();
  await user.unlock();
  await user.tap('Finish your draft');
  expect((await (await storedCopy(user)).metadata()).exif).toBeUndefined();
  await user.sees('Aug 14, 2022, 14:12');
});

test('cut-off files and text named .jpg fail alone, with the reason', async ({ user }) => {
  const whole = await drawPhoto(2000, 1500).toBuffer();
  await addPhotos(
    user,
    whole.subarray(0, 100),
    whole.subarray(0, whole.length >> 1),
    'Just text',
    whole,
  );
  await user.button('Photo 1').waitFor();
  await user.sees('3 photos were not added', /could not be read as a photo/);
  await expect(user.byId('failed-photo')).toHaveCount(3);
  await user.sees('Photos 1/10');
});

test('at ten photos the strip says so', async ({ user }) => {
  await addPhotos(user, ...Array(10).fill(await drawPhoto().toBuffer()));
  await user.button('Photo 10').waitFor();
  await user.sees('This job has all 10 photos. Delete one to add another.');
  await expect(user.button('Add photo')).toHaveCount(0);
});

test('a double tap on Delete photo only asks', async ({ veteran }) => {
  await veteran.tap(/January 18,/, /Profit/, 'Photo 1');
  await veteran.sees('1 / 3');
  await veteran.doubleTap('Delete photo');
  await veteran.tap('Cancel');
  await veteran.sees('1 / 3');
});

test.describe('with fingers', () => {
  test.use({ hasTouch: true });

  test('the viewer pinches, keeps its zoom as a photo arrives, double-taps and swipes', async ({
    veteran,
  }) => {
    // The import waits at its first read of the picked file.
    await veteran.page.evaluate(() => {
      const read = window.fetch;
      const released = new Promise((resolve) => (window.releaseImport = resolve));
      window.fetch = (address) => released.then(() => read(address));
    });
    await veteran.tap(/January 18,/, /Profit/, 'Add photo');
    await veteran.pickFiles('Album', asFile(await drawPhoto().toBuffer()));
    await veteran.tap('Photo 1');
    await veteran.sees('1 / 3');
    const images = veteran.byId('photo-pager').locator('img');
    const widest = () =>
      images.evaluateAll((all) =>
        Math.round(Math.max(...all.map((image) => image.getBoundingClientRect().width))),
      );
    await expect.poll(widest).toBe(390);

    await drag(
      veteran,
      [
        [170, 420],
        [70, 420],
      ],
      [
        [220, 420],
        [320, 420],
      ],
    );
    await expect.poll(widest).toBeGreaterThan(600);
    await veteran.page.evaluate('releaseImport()');
    await veteran.sees('1 / 4');
    await veteran.page.waitForTimeout(500);
    expect(await widest()).toBeGreaterThan(600);
    await expect(async () => {
      await veteran.page.mouse.dblclick(195, 420);
      await expect.poll(widest, { timeout: 3000 }).toBe(390);
    }).toPass();

    await drag(veteran, [
      [370, 420],
      [20, 420],
    ]);
    await veteran.sees('2 / 4');
  });
});

test('the preview’s folder keeps the contract that the phone’s does', async ({ user }) => {
  const contents = `
    import { browserFolder } from '../../dev/preview/browserFolder';
    import { exerciseFolder } from '../support/folderContract';
    window.outcome = exerciseFolder(browserFolder('contract'));`;
  const { outputFiles } = buildSync({
    stdin: { contents, resolveDir: __dirname },
    bundle: true,
    write: false,
  });
  await user.page.addScriptTag({ content: outputFiles[0].text });
  expect(await user.page.evaluate('window.outcome')).toEqual(FOLDER_CONTRACT);
});
