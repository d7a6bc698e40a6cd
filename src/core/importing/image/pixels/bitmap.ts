import type { Bitmap, Point } from '../types';

/** Larger images are scaled down before they are read. Small type on a whole page still survives. */
const MOST_PIXELS = 8_000_000;

export function readingSize(width: number, height: number): { width: number; height: number } {
  const scale = Math.min(1, Math.sqrt(MOST_PIXELS / (width * height)));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

export function blankBitmap(width: number, height: number): Bitmap {
  return { width, height, data: new Uint8Array(width * height) };
}

/** From opaque RGBA pixels. */
export function toGrey(rgba: ArrayLike<number>, width: number, height: number): Bitmap {
  const grey = blankBitmap(width, height);
  const { data } = grey;
  for (let i = 0; i < data.length; i++) {
    data[i] = (77 * rgba[4 * i]! + 150 * rgba[4 * i + 1]! + 29 * rgba[4 * i + 2]!) >> 8;
  }
  return grey;
}

/** Interpolates between pixel centres; 0 outside. */
export function sample({ width, height, data }: Bitmap, x: number, y: number): number {
  if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) return 0;
  const column = x | 0;
  const row = y | 0;
  const i = row * width + column;
  const upper = data[i]! + (data[i + 1]! - data[i]!) * (x - column);
  const lower = data[i + width]! + (data[i + width + 1]! - data[i + width]!) * (x - column);
  return upper + (lower - upper) * (y - row);
}

/** Draws a new bitmap. `toSource` says where each of its pixels comes from, and must be affine. */
export function warp(
  source: Bitmap,
  width: number,
  height: number,
  toSource: (point: Point) => Point,
): Bitmap {
  const target = blankBitmap(width, height);
  const { data } = target;
  for (let y = 0; y < height; y++) {
    const start = toSource({ x: 0, y });
    const next = toSource({ x: 1, y });
    const stepX = next.x - start.x;
    const stepY = next.y - start.y;
    for (let x = 0; x < width; x++) {
      data[y * width + x] = sample(source, start.x + x * stepX, start.y + x * stepY) + 0.5;
    }
  }
  return target;
}
