import { distance } from 'fastest-levenshtein';
import { readHeading } from '@/core/importing/text/headings';
import { widthOf } from '../geometry';
import { maxBy } from '../statistics';
import { groupByRow, joinRow, type Phrase, toPhrase } from './phrases';

const SHORTEST_ANCHOR = 6;

function isSameText({ text: a }: Phrase, { text: b }: Phrase): boolean {
  const allowed = 0.15 * Math.max(a.length, b.length);
  return Math.abs(a.length - b.length) <= allowed && distance(a, b) <= allowed;
}

/** Moves and scales a phrase the way that brings `from` onto `to`. */
function move(phrase: Phrase, from: Phrase, to: Phrase): Phrase {
  const ratio = widthOf(to) / widthOf(from);
  const scale = Math.abs(ratio - 1) < 0.04 ? 1 : ratio;
  const x = (value: number): number => to.right + (value - from.right) * scale;
  const y = (value: number): number => to.bottom + (value - from.bottom) * scale;
  return toPhrase(
    phrase.words.map(word => ({
      ...word,
      left: x(word.left),
      right: x(word.right),
      top: y(word.top),
      bottom: y(word.bottom),
    })),
  );
}

/** The rows that two screenshots show in the same place at their top and bottom: bars that stay as the page scrolls. */
function fixedRows(upper: Phrase[], lower: Phrase[]): Phrase[] {
  const placeOf = (phrase: Phrase): number => phrase.words[0]!.region.y;
  const pairs = upper.flatMap(a =>
    lower.filter(b => Math.abs(placeOf(a) - placeOf(b)) < 0.002 && isSameText(a, b)).map(b => [a, b]),
  );
  const isSamePicture = pairs.length > 0.6 * lower.length;
  // A heading may fall on the same spot of two printed pages.
  return isSamePicture
    ? []
    : pairs
        .flat()
        .filter(phrase => Math.abs(placeOf(phrase) - 0.5) > 0.33 && !readHeading(phrase.text)?.exact);
}

/** The two as one long page if `lower` starts with rows that `upper` ends with, or else null. */
function overlay(upper: Phrase[], lower: Phrase[]): Phrase[] | null {
  const [above, below] = [upper, lower].map(phrases => groupByRow(phrases).map(joinRow)) as [
    Phrase[],
    Phrase[],
  ];
  const overlaps = above.map((_, start) =>
    // The first rows of the lower image may be cut off or belong to a bar.
    [0, 1, 2].slice(0, below.length).map(skipped => {
      const pairs = above
        .slice(start, start + below.length - skipped)
        .map((row, i) => [row, below[skipped + i]!] as const);
      const same = pairs.filter(([a, b]) => a.text.length >= SHORTEST_ANCHOR && isSameText(a, b));
      const letters = same.reduce((total, [row]) => total + row.text.length, 0);
      // One shared row proves little, unless all that lies beyond it is cut off.
      const others = [
        ...pairs.filter(pair => !same.includes(pair)).map(([a, b]) => Math.min(a.confidence, b.confidence)),
        ...below.slice(0, skipped).map(row => row.confidence),
      ];
      const isOverlap =
        same.length > 1
          ? same.length >= 0.5 * (pairs.length - 2) && letters >= 24
          : letters >= 16 && others.length < 3 && others.every(confidence => confidence < 0.8);
      return { same, score: isOverlap ? letters : -Infinity };
    }),
  );
  const same = maxBy(overlaps.flat(), ({ score }) => score)?.same;
  // The seam runs through the middle of the overlap, where neither image has cut a row in half.
  const seam = same?.[Math.floor((same.length - 1) / 2)];
  const widest = maxBy(same ?? [], ([row]) => widthOf(row));
  if (!seam || !widest) return null;
  const edge = seam[0].bottom + seam[0].size / 2;
  const moved = lower.map(phrase => move(phrase, widest[1], widest[0]));
  return [...upper.filter(phrase => phrase.bottom < edge), ...moved.filter(phrase => phrase.bottom >= edge)];
}

/** Joins images that overlap, as screenshots of a scrolled page do, so that nothing is read twice. */
export function stitch(pages: Phrase[][]): Phrase[][] {
  const fixed = new Set(pages.flatMap((page, i) => fixedRows(pages[i - 1] ?? [], page)));
  const sheets: Phrase[][] = [];
  for (const page of pages.map(phrases => phrases.filter(phrase => !fixed.has(phrase)))) {
    const last = sheets.at(-1);
    const joined = last && (overlay(last, page) ?? overlay(page, last));
    if (joined) sheets[sheets.length - 1] = joined;
    else sheets.push(page);
  }
  return sheets;
}
