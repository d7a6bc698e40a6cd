import { sample } from '../pixels/bitmap';
import { INKED } from '../pixels/marks';
import { STRIP } from '../pixels/strips';
import type { Bitmap, Box } from '../types';

const CELLS = 6;
const [CELL_WIDTH, CELL_HEIGHT] = [4, 5];
const [WIDTH, HEIGHT] = [CELLS * CELL_WIDTH, CELLS * CELL_HEIGHT];
const DIRECTIONS = 8;
/** For each cell its edges by direction and its ink; then the glyph's width, top and bottom. */
export const SHAPE_LENGTH = CELLS * CELLS * (DIRECTIONS + 1) + 3;

export type Span = Pick<Box, 'left' | 'right'>;

function inkByColumn({ width, height, data }: Bitmap): number[] {
  return Array.from({ length: width }, (_, x) => {
    let count = 0;
    for (let y = 0; y < height; y++) if (data[y * width + x]! >= INKED) count++;
    return count;
  });
}

/** The stretches of a strip between clear columns. Most hold one glyph. */
export function inkSpans(strip: Bitmap): Span[] {
  const spans: Span[] = [];
  inkByColumn(strip).forEach((count, x) => {
    const last = spans.at(-1);
    if (count > 0 && last?.right === x) last.right++;
    else if (count > 0) spans.push({ left: x, right: x + 1 });
  });
  return spans;
}

/** Every box within `span` that could be one glyph. Blurred glyphs touch, so thin places count as edges too. */
export function glyphBoxes(strip: Bitmap, span: Span): Box[] {
  const ink = inkByColumn(strip);
  const columns = Array.from(ink.keys()).filter(x => x >= span.left && x < span.right && ink[x]! > 0);
  const isThin = (x: number): boolean =>
    ink[x]! <= 9 &&
    [1, 2, 3].every(step => (ink[x - step] ?? 0) > ink[x]! && (ink[x + step] ?? 0) >= ink[x]!);
  const lefts = columns.filter(x => !ink[x - 1] || isThin(x));
  const rights = columns.filter(x => !ink[x + 1] || isThin(x)).map(x => x + 1);
  return lefts.flatMap(left =>
    rights
      .filter(right => right - left > 2 && right - left < 1.75 * STRIP.capitals)
      .map(right => {
        const isInked = (y: number): boolean =>
          strip.data.subarray(y * strip.width + left, y * strip.width + right).some(value => value >= INKED);
        let [top, bottom] = [0, strip.height];
        while (!isInked(top)) top++;
        while (!isInked(bottom - 1)) bottom--;
        return { left, top, right, bottom };
      }),
  );
}

/** Describes a glyph by the directions of its edges, which differ little between typefaces. */
export function shapeOf(strip: Bitmap, { left, top, right, bottom }: Box): Float32Array {
  const stride = WIDTH + 2;
  const grid = new Float32Array(stride * (HEIGHT + 2));
  for (let y = 0; y < HEIGHT; y++) {
    for (let x = 0; x < WIDTH; x++) {
      const column = left - 1 + ((x + 0.5) * (right - left + 1)) / WIDTH;
      const row = top - 1 + ((y + 0.5) * (bottom - top + 1)) / HEIGHT;
      grid[(y + 1) * stride + x + 1] = sample(strip, column, row) / 255;
    }
  }
  const shape = new Float32Array(SHAPE_LENGTH);
  for (let y = 0; y < HEIGHT; y++) {
    for (let x = 0; x < WIDTH; x++) {
      const at = (y + 1) * stride + x + 1;
      const cell = (Math.floor(y / CELL_HEIGHT) * CELLS + Math.floor(x / CELL_WIDTH)) * (DIRECTIONS + 1);
      shape[cell + DIRECTIONS]! += grid[at]! / 4;
      const across = grid[at + 1]! - grid[at - 1]!;
      const down = grid[at + stride]! - grid[at - stride]!;
      const strength = Math.sqrt(across * across + down * down);
      if (strength < 0.05) continue;
      const direction = (Math.atan2(down, across) / (2 * Math.PI) + 1) * DIRECTIONS;
      const lower = Math.floor(direction);
      shape[cell + (lower % DIRECTIONS)]! += strength * (1 - direction + lower);
      shape[cell + ((lower + 1) % DIRECTIONS)]! += strength * (direction - lower);
    }
  }
  const length = Math.sqrt(shape.reduce((total, value) => total + value, 0)) || 1;
  for (let i = 0; i < SHAPE_LENGTH; i++) shape[i] = (8 * Math.sqrt(shape[i]!)) / length;
  const place = [right - left, STRIP.baseline - top, bottom - STRIP.baseline];
  shape.set(
    place.map(pixels => (2 * pixels) / STRIP.capitals),
    SHAPE_LENGTH - 3,
  );
  return shape;
}
