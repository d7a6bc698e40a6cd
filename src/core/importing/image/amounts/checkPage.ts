import { enclose, heightOf, rotate, widthOf } from '../geometry';
import { liftBullets } from '../pixels/bullets';
import { findInk } from '../pixels/ink';
import { cutStrips, STRIP } from '../pixels/strips';
import { maxBy } from '../statistics';
import type { Bitmap, Box, Point, PrintedLine, PrintedPage, PrintedWord } from '../types';
import { checkAmount, maySpellAmount } from './checkAmount';

/** Gives a part of the upright image in grey, scaled to this width. */
export type CropImage = (box: Box, width: number) => Promise<Bitmap>;

/** Each costs a crop, and pixel work is slow on a phone. */
const MOST_WORDS = 60;
/** In capitals. The neighbouring letters show where the baseline is. */
const CONTEXT = 5;

function surroundings(word: PrintedWord, { size, angle }: PrintedLine, page: PrintedPage): Box {
  const box = enclose(
    [(-CONTEXT * size) / 2, word.width + CONTEXT * size].map(along => {
      const { x, y } = rotate({ x: along, y: 0 }, angle);
      return {
        left: word.x + x,
        right: word.x + x,
        top: word.y + y - 1.3 * size,
        bottom: word.y + y + 1.3 * size,
      };
    }),
  );
  return {
    left: Math.max(0, Math.floor(box.left)),
    top: Math.max(0, Math.floor(box.top)),
    right: Math.min(page.width, Math.ceil(box.right)),
    bottom: Math.min(page.height, Math.ceil(box.bottom)),
  };
}

async function checkWord(
  word: PrintedWord,
  line: PrintedLine,
  page: PrintedPage,
  crop: CropImage,
): Promise<PrintedWord> {
  const box = surroundings(word, line, page);
  if (Math.min(widthOf(box), heightOf(box)) < 8 || line.size < 4) return word;
  const grey = await crop(box, Math.round((widthOf(box) * STRIP.capitals) / line.size));
  const zoom = grey.width / widthOf(box);
  const start = { x: (word.x - box.left) * zoom, y: (word.y - box.top) * zoom };
  const strips = cutStrips(findInk(grey, 6), {
    angle: line.angle,
    letters: [],
    letterSize: 0.7 * STRIP.capitals,
  });
  const offsetIn = (strip: (typeof strips)[number]): Point => {
    const origin = strip.toSource(0);
    return rotate(
      { x: (start.x - origin.x) / strip.scale, y: (start.y - origin.y) / strip.scale },
      -strip.angle,
    );
  };
  const holding = strips.filter(strip => {
    const { x, y } = offsetIn(strip);
    return x > -STRIP.margin && x < strip.width - STRIP.margin && Math.abs(y) < STRIP.capitals / 2;
  });
  const strip = maxBy(holding, ({ width }) => width);
  if (!strip) return word;
  liftBullets(strip);
  const left = offsetIn(strip).x;
  const [bullet = ''] = /^[•·]/.exec(word.text) ?? [];
  const reading = checkAmount({ text: word.text.slice(bullet.length) }, strip, {
    left,
    right: left + (word.width * zoom) / strip.scale,
  });
  return { ...word, text: bullet + reading.text, doubtful: reading.doubtful };
}

/** Reads amounts again from their pixels, for an engine that finds the lines of a page by itself. */
export async function checkPageAmounts(page: PrintedPage, crop: CropImage): Promise<PrintedPage> {
  const isAmount = (word: PrintedWord, place: number): boolean =>
    maySpellAmount(word) && /[\p{L}\p{N}%]/u.test(word.text) && !(place === 0 && /^\d+[.)]$/.test(word.text));
  // The start of a line is where an ingredient's amount stands, so those come first.
  const queue = page.lines
    .flatMap(line =>
      line.words.flatMap((word, place) => (isAmount(word, place) ? { word, line, place } : [])),
    )
    .sort((a, b) => a.place - b.place)
    .slice(0, MOST_WORDS);
  const checked = new Map<PrintedWord, PrintedWord>();
  for (const { word, line } of queue) checked.set(word, await checkWord(word, line, page, crop));
  const lines = page.lines.map(line => ({
    ...line,
    words: line.words.map(word => checked.get(word) ?? word),
  }));
  return { ...page, lines };
}
