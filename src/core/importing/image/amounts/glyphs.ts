import { toByteArray } from 'base64-js';
import { heightOf, sharedWidth } from '../geometry';
import { STRIP } from '../pixels/strips';
import type { Bitmap } from '../types';
import { FRACTIONS, GLYPHS, runNetwork } from './glyphNetwork';
import { glyphBoxes, shapeOf, type Span } from './glyphShape';
import weights from './glyphWeights.json';

export interface SeenGlyph extends Span {
  glyph: string;
  chance: number;
}

const unpack = ({ scale, bytes }: typeof weights.hidden): Float32Array =>
  Float32Array.from(Int8Array.from(toByteArray(bytes)), weight => weight * scale);

const NETWORK = { hidden: unpack(weights.hidden), output: unpack(weights.output) };
/** A fraction holds smaller things that look like digits, and must win over them. */
const WIDTH_BONUS = 0.3 / STRIP.capitals;

/** The digits, slashes and fraction glyphs within a span of a strip, from left to right. */
export function seeGlyphs(strip: Bitmap, span: Span): SeenGlyph[] {
  const candidates = glyphBoxes(strip, span)
    .filter(box => heightOf(box) > 0.5 * STRIP.capitals)
    .flatMap(box => {
      const { chances } = runNetwork(NETWORK, shapeOf(strip, box));
      const chance = Math.max(...chances.subarray(0, -1));
      const glyph = GLYPHS[chances.indexOf(chance)]!;
      const isTooLow =
        FRACTIONS.includes(glyph) && Math.min(heightOf(box), STRIP.baseline - box.top) < 0.6 * STRIP.capitals;
      return chances.at(-1)! > 0.5 || isTooLow ? [] : { left: box.left, right: box.right, glyph, chance };
    });
  const rank = ({ chance, left, right }: SeenGlyph): number => chance + WIDTH_BONUS * (right - left);
  const seen: SeenGlyph[] = [];
  for (const candidate of candidates.sort((a, b) => rank(b) - rank(a))) {
    if (seen.every(other => sharedWidth(candidate, other) <= 2)) seen.push(candidate);
  }
  return seen.sort((a, b) => a.left - b.left);
}
