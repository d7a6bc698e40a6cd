import path from 'node:path';
import sharp from 'sharp';
import { readingSize, toGrey } from '@/core/importing/image/pixels/bitmap';
import type { Bitmap } from '@/core/importing/image/types';

export const MODEL_FOLDER = path.join(
  path.dirname(require.resolve('@tesseract.js-data/eng')),
  '4.0.0_best_int',
);

/** What the browser's canvas gives: EXIF applied, on white, scaled down and grey. */
export async function decodeImage(file: string | Buffer): Promise<Bitmap> {
  const image = sharp(file, { autoOrient: true, limitInputPixels: 100_000_000, failOn: 'error' });
  const { autoOrient } = await image.metadata();
  const { width, height } = readingSize(autoOrient.width, autoOrient.height);
  const rgba = await image
    .resize(width, height, { fit: 'fill' })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer();
  return toGrey(rgba, width, height);
}
