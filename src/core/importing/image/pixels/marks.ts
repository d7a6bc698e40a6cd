import type { Bitmap, Box } from '../types';

export const INKED = 112;

/** Touching pixels of ink: a letter, a dot, or several letters that ran together. */
export interface Mark extends Box {
  area: number;
  /** Where its first pixel is in the bitmap's data. */
  seed: number;
}

/** Visits the pixels that touch `seed`, clearing them in `data` as it goes. */
function flood(data: Uint8Array, width: number, seed: number, visit: (at: number) => void): void {
  const pending = [seed];
  data[seed] = 0;
  for (let at = pending.pop(); at !== undefined; at = pending.pop()) {
    visit(at);
    const x = at % width;
    const first = x > 0 ? -1 : 0;
    const last = x < width - 1 ? 1 : 0;
    for (let row = at - width; row <= at + width; row += width) {
      if (row < 0 || row >= data.length) continue;
      for (let next = row + first; next <= row + last; next++) {
        if (data[next]! < INKED) continue;
        data[next] = 0;
        pending.push(next);
      }
    }
  }
}

export interface MarkedInk {
  marks: Mark[];
  /** For each pixel, its mark's place in `marks` plus one, or 0. */
  labels: Int32Array;
}

export function findMarks({ width, data }: Bitmap): MarkedInk {
  const unseen = data.slice();
  const labels = new Int32Array(data.length);
  const marks: Mark[] = [];
  let mark: Mark;
  const grow = (at: number): void => {
    const y = (at / width) | 0;
    const x = at - y * width;
    if (x < mark.left) mark.left = x;
    if (x >= mark.right) mark.right = x + 1;
    if (y >= mark.bottom) mark.bottom = y + 1;
    mark.area++;
    labels[at] = marks.length;
  };
  for (let seed = 0; seed < unseen.length; seed++) {
    if (unseen[seed]! < INKED) continue;
    mark = { left: width, top: Math.floor(seed / width), right: 0, bottom: 0, area: 0, seed };
    marks.push(mark);
    flood(unseen, width, seed, grow);
  }
  return { marks, labels };
}
