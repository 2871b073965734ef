import { isCutOffJpeg } from '../../src/domain/jpeg';
import { drawPhoto } from '../support/drawPhoto';

test.each([false, true])(
  'a JPEG with a thumbnail is seen as cut at any length (progressive: %s)',
  async (progressive) => {
    const plain = await drawPhoto().jpeg({ progressive }).toBuffer();
    const thumbnailHeader = Buffer.from([
      0xff,
      0xe1,
      (plain.length + 2) >> 8,
      (plain.length + 2) & 255,
    ]);
    const whole = Buffer.concat([plain.subarray(0, 2), thumbnailHeader, plain, plain.subarray(2)]);

    const passesAsWhole = [...whole.keys()]
      .slice(3)
      .filter((length) => !isCutOffJpeg(whole.subarray(0, length)));
    expect(passesAsWhole).toEqual([]);
    expect(isCutOffJpeg(whole)).toBe(false);
    expect(isCutOffJpeg(Buffer.concat([whole, Buffer.from('ftypmp42\xD9', 'latin1')]))).toBe(false);
  },
);
