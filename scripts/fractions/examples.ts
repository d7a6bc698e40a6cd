import { FRACTIONS, GLYPHS } from '@/core/importing/image/amounts/glyphNetwork';
import { glyphBoxes, shapeOf, type Span } from '@/core/importing/image/amounts/glyphShape';
import { blankBitmap, sample } from '@/core/importing/image/pixels/bitmap';
import { STRIP } from '@/core/importing/image/pixels/strips';
import { clamp } from '@/core/importing/image/statistics';
import type { Bitmap } from '@/core/importing/image/types';
import { DIGITS, type Glyph, OTHERS, TILE, type Typeface } from './typefaces';

export interface Example {
  shape: Float32Array;
  answer: number;
}

const WIDTH = 170;

export const between = (low: number, high: number): number => low + Math.random() * (high - low);
export const pick = <T>(items: ArrayLike<T>): T => items[Math.floor(Math.random() * items.length)]!;

/** Draws a glyph with its ink starting at `x`, and returns where the ink ends. */
function stamp(
  strip: Bitmap,
  glyph: Glyph,
  x: number,
  baseline: number,
  across: number,
  down: number,
): number {
  const end = x + (glyph.right - glyph.left) * across;
  for (let row = 1; row < strip.height - 2; row++) {
    for (let column = Math.max(0, Math.floor(x - 1)); column < Math.min(WIDTH, end + 1); column++) {
      const value = sample(glyph, glyph.left + (column - x) / across, TILE.y + (row - baseline) / down);
      strip.data[row * WIDTH + column] = Math.max(strip.data[row * WIDTH + column]!, value);
    }
  }
  return end;
}

/** Typesetters also build fractions from small figures, around a slash or above and below a bar. */
function buildFraction(
  strip: Bitmap,
  face: Typeface,
  fraction: string,
  x: number,
  baseline: number,
  scale: number,
): Span {
  const [top, slash, bottom] = [...fraction.normalize('NFKD')].map(part => face.glyphs.get(part)!) as [
    Glyph,
    Glyph,
    Glyph,
  ];
  const capitals = face.capitals * scale;
  const small = scale * between(0.5, 0.68);
  const wide = small * between(1, 1.25);
  if (Math.random() < 0.7) {
    const drop = Math.random() < 0.4 ? between(0, 0.2) * capitals : 0;
    const raised = baseline - capitals + face.capitals * small - between(0, 2);
    const afterTop = stamp(strip, top, x, raised, wide, small);
    const slashLeft = Math.max(x - 1, afterTop - between(0, 0.3) * capitals);
    const afterSlash = stamp(
      strip,
      slash,
      slashLeft,
      baseline + drop / 2,
      scale * between(0.75, 1),
      scale + drop / face.capitals,
    );
    const end = stamp(
      strip,
      bottom,
      afterSlash - between(0.05, 0.35) * capitals,
      baseline + drop,
      wide,
      small,
    );
    return { left: x, right: Math.max(end, afterSlash) };
  }
  const tiny = small * 0.85;
  const bar = Math.round(baseline - capitals * between(0.3, 0.45));
  const widthOf = (glyph: Glyph): number => (glyph.right - glyph.left) * wide;
  const width = Math.max(widthOf(top), widthOf(bottom)) + between(0, 4);
  const room = between(1.5, 3.5);
  stamp(strip, top, x + (width - widthOf(top)) / 2, bar - room, wide, tiny);
  stamp(strip, bottom, x + (width - widthOf(bottom)) / 2, bar + 1 + room + face.capitals * tiny, wide, tiny);
  for (const row of [bar, bar + pick([0, 1])]) strip.data.fill(255, row * WIDTH + x, row * WIDTH + x + width);
  return { left: x, right: x + width };
}

/** Blur, spread or starved ink, and grain. */
function wear({ data, height }: Bitmap): void {
  const values = Float32Array.from(data);
  for (let passes = pick([0, 1, 1, 2, 3, 4, 6, 8, 11]); passes > 0; passes--) {
    for (const step of [1, WIDTH]) {
      const before = values.slice();
      for (let at = step; at < WIDTH * height - step; at++)
        values[at] = (before[at - step]! + 2 * before[at]! + before[at + step]!) / 4;
    }
  }
  const gain = (between(0.9, 1.5) * 280) / values.reduce((a, b) => Math.max(a, b), 1);
  const [cut, grain] = [between(10, 70), between(0, 30)];
  values.forEach((value, at) => {
    data[at] = value < 3 ? 0 : clamp(value * gain - cut + between(-grain, grain), 0, 255);
  });
}

/** Prints a few random glyphs side by side, and labels the boxes that reading would try. */
export function makeExamples(face: Typeface): Example[] {
  const strip = blankBitmap(WIDTH, STRIP.height);
  const scale = (STRIP.capitals / face.capitals) * between(0.8, 1.14);
  const [across, baseline, tracking] = [
    scale * between(0.85, 1.15),
    STRIP.baseline + between(-2.5, 2),
    between(-1.5, 2),
  ];
  const printed: (Span & { glyph: string })[] = [];
  for (let x = 6; x < WIDTH - 60;) {
    const glyph = pick(
      pick([FRACTIONS, FRACTIONS.slice(0, 6), DIGITS, `${DIGITS}111//`, OTHERS, OTHERS, OTHERS]),
    );
    const tile = face.glyphs.get(glyph)!;
    // A fraction that a font lacks is borrowed from another, often a smaller one.
    const shrink = FRACTIONS.includes(glyph) && Math.random() < 0.25 ? between(0.72, 0.95) : 1;
    const span =
      FRACTIONS.includes(glyph) && Math.random() < 0.35
        ? buildFraction(strip, face, glyph, Math.round(x), baseline, scale)
        : { left: x, right: stamp(strip, tile, x, baseline, across * shrink, scale * shrink) };
    printed.push({ ...span, glyph });
    x =
      span.right + clamp((tile.advance - tile.right + tile.left) * across + tracking, 0, 8) + pick([0, 0, 8]);
  }
  wear(strip);
  return glyphBoxes(strip, { left: 0, right: WIDTH }).flatMap(box => {
    const miss = ({ left, right }: Span): number =>
      Math.max(Math.abs(left - box.left), Math.abs(right - box.right));
    const nearest = printed.reduce((a, b) => (miss(b) < miss(a) ? b : a));
    const isHit = miss(nearest) <= 3.5;
    if (!isHit && (miss(nearest) < 6 || Math.random() < 0.6)) return [];
    // An old-style zero is drawn as an o.
    const glyph = nearest.glyph.replace('o', '0');
    const answer = GLYPHS.indexOf(isHit && GLYPHS.includes(glyph) ? glyph : '?');
    return { shape: shapeOf(strip, box), answer };
  });
}
