import { toByteArray } from 'base64-js';
import { File } from 'expo-file-system';
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';
import { decode } from 'jpeg-js';
import { heightOf, widthOf } from '@/core/importing/image/geometry';
import { readingSize, toGrey } from '@/core/importing/image/pixels/bitmap';
import type { Bitmap, Box } from '@/core/importing/image/types';

/** An image in memory, and as a file for ML Kit. */
export interface SavedImage {
  image: ImageRef;
  uri: string;
}

/** Native bitmaps are large, and the garbage collector does not know it. */
async function render(context: ImageManipulatorContext): Promise<ImageRef> {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** A copy with EXIF applied, scaled down and turned. */
export async function saveTurned(uri: string, quarterTurns: number): Promise<SavedImage> {
  const context = ImageManipulator.manipulate(uri);
  const whole = await context.renderAsync();
  const size = readingSize(whole.width, whole.height);
  if (size.width < whole.width) context.resize(size);
  if (quarterTurns % 4 !== 0) context.rotate(90 * (quarterTurns % 4));
  const image = await render(context);
  whole.release();
  return { image, uri: (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.92 })).uri };
}

export function discard({ image, uri }: SavedImage): void {
  image.release();
  new File(uri).delete();
}

/** Expo gives no access to pixels, so a crop goes through a small JPEG. */
export async function cropToGrey(image: ImageRef, box: Box, width: number): Promise<Bitmap> {
  const area = { originX: box.left, originY: box.top, width: widthOf(box), height: heightOf(box) };
  const crop = await render(ImageManipulator.manipulate(image).crop(area).resize({ width }));
  const { uri, base64 = '' } = await crop.saveAsync({ format: SaveFormat.JPEG, compress: 1, base64: true });
  discard({ image: crop, uri });
  const pixels = decode(toByteArray(base64), { useTArray: true });
  return toGrey(pixels.data, pixels.width, pixels.height);
}
