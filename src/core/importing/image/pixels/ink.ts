import { quantile } from '../statistics';
import type { Bitmap } from '../types';
import { blankBitmap } from './bitmap';

const CELLS_ACROSS = 220;
/** In cells. Marks up to twice as thick count as ink, and anything thicker as background. */
const REACH = 3;
const LEAST_CONTRAST = 28;

/** The highest (`sign` 1) or lowest (-1) value within `reach` of each cell. */
function spread(grid: Bitmap, reach: number, sign: 1 | -1): Bitmap {
  // Each pass runs along rows and transposes, so two passes cover both axes.
  const pass = ({ width, height, data }: Bitmap): Bitmap => {
    const turned = blankBitmap(height, width);
    for (let y = 0; y < height; y++) {
      for (let x = 0; x < width; x++) {
        let best = -255;
        const last = Math.min(width - 1, x + reach);
        for (let i = Math.max(0, x - reach); i <= last; i++)
          best = Math.max(best, sign * data[y * width + i]!);
        turned.data[x * height + y] = sign * best;
      }
    }
    return turned;
  };
  return pass(pass(grid));
}

function summarise({ width, height, data }: Bitmap, cell: number): Record<'low' | 'high' | 'probe', Bitmap> {
  const grid = (): Bitmap => blankBitmap(Math.ceil(width / cell), Math.ceil(height / cell));
  const [low, high, probe] = [grid(), grid(), grid()];
  low.data.fill(255);
  for (let y = 0; y < height; y++) {
    let at = Math.floor(y / cell) * low.width;
    for (let x = 0; x < width; x += cell, at++) {
      let darkest = low.data[at]!;
      let lightest = high.data[at]!;
      const end = y * width + Math.min(width, x + cell);
      for (let i = y * width + x; i < end; i++) {
        const value = data[i]!;
        if (value < darkest) darkest = value;
        if (value > lightest) lightest = value;
      }
      low.data[at] = darkest;
      high.data[at] = lightest;
      if (y % cell <= cell / 2) probe.data[at] = data[end - 1]!;
    }
  }
  return { low, high, probe };
}

function shareBelow(probe: Bitmap, at: number, level: number, reachX: number, reachY: number): number {
  const [x, y] = [at % probe.width, Math.floor(at / probe.width)];
  let below = 0;
  let all = 0;
  for (let row = Math.max(0, y - reachY); row <= Math.min(probe.height - 1, y + reachY); row++) {
    for (let i = Math.max(0, x - reachX); i <= Math.min(probe.width - 1, x + reachX); i++, all++) {
      if (probe.data[row * probe.width + i]! < level) below++;
    }
  }
  return below / all;
}

/**
 * How much ink each pixel holds, from 0 to 255, whatever the light and the colour of the paper. Light text on
 * a dark ground is ink too. `cell` is the size of the patches in which the paper is judged.
 */
export function findInk(
  grey: Bitmap,
  cell = Math.max(4, Math.round(Math.sqrt(grey.data.length) / CELLS_ACROSS)),
): Bitmap {
  const { low, high, probe } = summarise(grey, cell);
  const [darkest, lightest] = [spread(low, REACH, -1), spread(high, REACH, 1)];
  const [darkPaper, lightPaper] = [spread(darkest, REACH, 1), spread(lightest, REACH, -1)];

  // The ground is whichever tone covers more: all around, or along a coloured band.
  const inverted = probe.data.map((_, at) => {
    const [dark, light] = [darkPaper.data[at]!, lightPaper.data[at]!];
    if (light - dark < LEAST_CONTRAST) return 0;
    const middle = (dark + light) / 2;
    return Number(shareBelow(probe, at, middle, 7, 6) > 0.55 || shareBelow(probe, at, middle, 16, 2) > 0.68);
  });
  const depth = (at: number): number =>
    inverted[at] ? lightest.data[at]! - darkPaper.data[at]! : lightPaper.data[at]! - darkest.data[at]!;
  const tone = (at: number): number => (inverted[at] ? lightest : lightPaper).data[at]! + 1;

  const ranges = Array.from(high.data, (value, at) => value - low.data[at]!);
  const noise = quantile(ranges, 0.2);
  // Grain, faint rules and print that shows through stay faint: contrast is never stretched past this floor.
  const marked = Array.from(ranges.keys()).filter(at => ranges[at]! > LEAST_CONTRAST + 1.5 * noise);
  const usualShare = quantile(
    marked.map(at => depth(at) / tone(at)),
    0.7,
  );
  const floor = Math.max(LEAST_CONTRAST, 2.2 * noise, 0.3 * quantile(marked.map(depth), 0.7));

  const { width, height, data } = grey;
  const ink = blankBitmap(width, height);
  for (let at = 0; at < inverted.length; at++) {
    const sign = inverted[at] ? -1 : 1;
    // The lightest pixel of a cell overstates its paper by half the noise.
    const paper = (inverted[at] ? darkPaper : lightPaper).data[at]! - (sign * noise) / 2;
    const contrast = Math.max(depth(at) - 0.75 * noise, 0.6 * usualShare * tone(at), floor);
    if (sign * (paper - (inverted[at] ? high : low).data[at]!) < 0.2 * contrast) continue;
    const [left, top] = [(at % low.width) * cell, Math.floor(at / low.width) * cell];
    const [right, bottom] = [Math.min(width, left + cell), Math.min(height, top + cell)];
    const gain = (sign * 280) / contrast;
    for (let y = top; y < bottom; y++) {
      for (let i = y * width + left; i < y * width + right; i++) {
        ink.data[i] = Math.max(0, Math.min(255, (paper - data[i]!) * gain - 22));
      }
    }
  }
  return ink;
}
