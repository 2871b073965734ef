// expo-image-manipulator over sharp. Like the real one it enlarges and stretches when told to.
import sharp from 'sharp';

import { pathOf, system } from './expoFileSystem';

export const SaveFormat = { JPEG: 'jpeg' };

/** Native objects that have not been released. */
export const held = new Set();

function holding(members) {
  held.add(members);
  return Object.assign(members, { release: () => held.delete(members) });
}

let saved = 0;

export const ImageManipulator = {
  manipulate(uri) {
    const image = sharp(pathOf(uri)).autoOrient();
    const context = holding({
      resize(size) {
        image.resize({ ...size, fit: size.width && size.height ? 'fill' : 'inside' });
        return context;
      },
      async renderAsync() {
        const { data, info } = await image.clone().png().toBuffer({ resolveWithObject: true });
        const size = { width: info.width, height: info.height };
        const saveAsync = async ({ format, compress }) => {
          const bytes = await sharp(data)
            .toFormat(format, { quality: compress * 100 })
            .toBuffer();
          return {
            ...size,
            uri: `file://${system.disk.put(`cache/ImageManipulator/${saved++}.jpg`, bytes)}`,
          };
        };
        return holding({ ...size, saveAsync });
      },
    });
    return context;
  },
};
