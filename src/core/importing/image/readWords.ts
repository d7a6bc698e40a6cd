import { checkAmount, maySpellAmount, type Reading } from './amounts/checkAmount';
import { inkSpans, type Span } from './amounts/glyphShape';
import { sharedWidth } from './geometry';
import { liftBullets } from './pixels/bullets';
import { STRIP } from './pixels/strips';
import { maxBy } from './statistics';
import type { Bitmap } from './types';

export type StripWord = Reading & Span;

/** An engine that reads one level line of ink. */
export type ReadStrip = (strip: Bitmap) => Promise<StripWord[]>;

const LETTER_SPACE = STRIP.capitals / 4;

/** The engine may cut one glyph into two words, as "1" and "/2". */
function joinSplitGlyphs(words: StripWord[], spans: Span[]): StripWord[] {
  const joined: StripWord[] = [];
  for (const word of words) {
    const last = joined.at(-1);
    const isOneGlyph =
      last &&
      last.text.length < 3 &&
      word.text.length < 3 &&
      maySpellAmount(last) &&
      maySpellAmount(word) &&
      spans.some(ink => sharedWidth(ink, last) > 2 && sharedWidth(ink, word) > 2);
    if (isOneGlyph) joined[joined.length - 1] = { ...last, text: last.text + word.text, right: word.right };
    else joined.push(word);
  }
  return joined;
}

/** Widens words over ink that their boxes missed. Ink that stands apart, which the engine skipped, becomes an empty word. */
function coverInk(words: StripWord[], spans: Span[]): StripWord[] {
  const covering = words.map(word => ({ ...word }));
  for (const ink of spans) {
    const nearest = maxBy(covering, word => sharedWidth(ink, word));
    if (!nearest || sharedWidth(ink, nearest) < -LETTER_SPACE)
      covering.push({ ...ink, text: '', confidence: 0 });
    else if (sharedWidth(ink, nearest) <= 0) {
      nearest.left = Math.min(nearest.left, ink.left);
      nearest.right = Math.max(nearest.right, ink.right);
    }
  }
  return covering;
}

/** Has the engine read a strip, and adds what it cannot read: bullets and fraction glyphs. */
export async function readWords(strip: Bitmap, read: ReadStrip): Promise<StripWord[]> {
  const bullets = liftBullets(strip).map(({ left, right }) => ({ text: '•', left, right }));
  const spans = inkSpans(strip);
  if (spans.length === 0) return bullets;
  const words = coverInk(joinSplitGlyphs(await read(strip), spans), spans)
    .map(word => (maySpellAmount(word) ? { ...word, ...checkAmount(word, strip, word) } : word))
    .filter(word => word.text);
  return [...bullets, ...words].sort((a, b) => a.left - b.left);
}
