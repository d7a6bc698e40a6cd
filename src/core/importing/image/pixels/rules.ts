import type { Bitmap } from '../types';
import { INKED } from './marks';

/** Erases underlines and the rules of cards and tables, but not the strokes of letters that cross them. */
export function eraseRules({ width, height, data }: Bitmap, letterSize: number): void {
  const reach = Math.ceil(letterSize / 5);
  const erased: number[] = [];
  for (let y = reach; y < height - reach; y++) {
    let start = y * width;
    for (let at = start; at <= (y + 1) * width; at++) {
      if (at < (y + 1) * width && data[at]! >= INKED * 0.7) continue;
      if (at - start > 4 * letterSize) {
        for (let i = start; i < at; i++) {
          if (data[i - reach * width]! < INKED && data[i + reach * width]! < INKED) erased.push(i);
        }
      }
      start = at + 1;
    }
  }
  for (const at of erased) data[at] = 0;
}
