import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import { JPEG_QUALITY, shrinkTarget } from '../../domain/photoRules';
import type { ResizedPhoto } from '../../domain/ports/photos';

/** The library turns the photo upright as it loads, and saves pixels only, so GPS is dropped. */
export async function resizeWithExpo(sourceUri: string): Promise<ResizedPhoto> {
  const context = ImageManipulator.manipulate(sourceUri);
  let original: ImageRef | undefined;
  let smaller: ImageRef | undefined;
  try {
    original = await context.renderAsync();
    const target = shrinkTarget(original);
    if (target) smaller = await context.resize(target).renderAsync();
    const { uri, width, height } = await (smaller ?? original).saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return { uri, width, height };
  } finally {
    // A decoded photo can take 200 MB, too much to leave to the garbage collector.
    smaller?.release();
    original?.release();
    context.release();
  }
}
