import { readHeading } from '@/core/importing/text/headings';
import { openingAmount } from '@/core/importing/text/likeness';
import { stripMarker } from '@/core/importing/text/markers';

import { enclose } from '../geometry';
import { maxBy, mean } from '../statistics';
import { bodySize, groupByRow, joinRow, type Phrase } from './phrases';
import { isCell } from './tables';

/** In capitals. */
const NARROWEST_GUTTER = 1.15;
const MOST_DEPTH = 12;

/** A stretch of the page with clear paper down its middle. */
interface Split {
  left: Phrase[];
  right: Phrase[];
  /** Text runs across the gutter below it. */
  isClosed: boolean;
  score: number;
}

const share = (phrases: Phrase[], test: (text: string) => unknown): number =>
  mean(phrases.map(({ text }) => Number(Boolean(test(text)))));

function scoreGutter(left: Phrase[], right: Phrase[], x: number, size: number): number {
  if (left.length < 2 || right.length < 2) return 0;
  const starts = groupByRow(right).map(row => row[0]!);
  const ends = groupByRow(left).map(row => row.at(-1)!);
  const isBeside = (a: Phrase, b: Phrase): boolean => Math.abs(a.bottom - b.bottom) < 1.3 * size;
  const near = starts.filter(start => start.left - x < 3.5 * size);
  const paired = near.filter(start => ends.some(end => isBeside(start, end)));
  const facing = ends.filter(end => near.some(start => isBeside(start, end)));
  if (share(facing, isCell) > 0.6) return 0;
  // The wide spaces of justified text can line up for a few rows, but not their ends.
  const aligned = near.filter(a => near.some(b => a !== b && Math.abs(a.left - b.left) < 0.2 * size)).length;
  const width = x - enclose(facing).right;
  const opensItems = share(paired, text => /^[^\p{Ll}]/u.test(text)) > 0.7;
  const isGutter =
    aligned >= 0.6 * near.length &&
    (paired.length >= 4 ||
      (paired.length === 3 && (opensItems || width > 2.5 * size)) ||
      (paired.length === 2 && opensItems && width > 2 * size));
  return isGutter ? near.length + paired.length + Math.min(width / size, 5) / 10 : 0;
}

function findSplit(phrases: Phrase[]): Split | undefined {
  const size = bodySize(phrases);
  const fromTop = [...phrases].sort((a, b) => a.bottom - b.bottom);
  const edges = new Set(phrases.map(phrase => Math.floor((phrase.left / size) * 4) * (size / 4)));
  const splits = [...edges].flatMap(x => {
    const crosses = (phrase: Phrase): boolean =>
      phrase.left < x && phrase.right > x - NARROWEST_GUTTER * size;
    const walls = [-Infinity, ...fromTop.filter(crosses).map(phrase => phrase.bottom), Infinity];
    return walls.slice(1).flatMap((floor, i) => {
      if (floor - walls[i]! < 3 * size) return [];
      const between = fromTop.filter(
        ({ bottom }) => bottom > walls[i]! + 0.6 * size && bottom < floor - 0.6 * size,
      );
      const [left, right] = [between.filter(({ left }) => left < x), between.filter(({ left }) => left >= x)];
      const score = scoreGutter(left, right, x, size);
      return score > 0 ? { left, right, isClosed: floor < Infinity, score } : [];
    });
  });
  return maxBy(splits, split => split.score);
}

/** A gutter may run on past its columns, beside a short title above or a short heading below. */
function extentOf({ left, right, isClosed }: Split): { top: number; bottom: number } {
  const size = bodySize(left);
  const [leftBox, rightBox] = [enclose(left), enclose(right)];
  const overhang = groupByRow(right.filter(phrase => phrase.bottom < leftBox.top));
  const belowOverhang = enclose(right.filter(phrase => phrase.bottom >= leftBox.top)).top;
  const startsHigher =
    overhang.length > 3 ||
    overhang.some(([row]) => row!.size < 1.2 * size && belowOverhang - row!.top < 2.4 * size);
  const rows = groupByRow(left).map(joinRow);
  const sequel = rows.find((row, i) => {
    const above = right.filter(phrase => phrase.bottom < row.top);
    if (above.length < 2 || right.some(phrase => Math.abs(phrase.bottom - row.bottom) < size)) return false;
    const isList = share(groupByRow(above).map(joinRow), text => openingAmount(stripMarker(text).text)) > 0.3;
    if (isList && readHeading(row.text)?.kind === 'steps') return true;
    const isApart =
      i > 1 && row.bottom - rows[i - 1]!.bottom > 1.25 * (rows[i - 1]!.bottom - rows[i - 2]!.bottom);
    const isStep = isList && stripMarker(row.text).marker === 'number';
    return row.top > rightBox.bottom && (isStep || (isClosed && isApart && rows.length - i < 6));
  });
  return {
    top: startsHigher
      ? rightBox.top
      : (rows.find(row => row.size < 1.4 * size || row.bottom > rightBox.top) ?? leftBox).top,
    bottom: sequel?.top ?? Math.max(leftBox.bottom, rightBox.bottom),
  };
}

/** Parts a page into columns in reading order, each as its rows. */
export function readColumns(phrases: Phrase[], depth = 0): Phrase[][] {
  if (phrases.length === 0) return [];
  const split = depth < MOST_DEPTH ? findSplit(phrases) : undefined;
  if (!split) return [groupByRow(phrases).map(joinRow)];
  const { top, bottom } = extentOf(split);
  const isWithin = (phrase: Phrase): boolean => phrase.bottom >= top && phrase.bottom <= bottom;
  const [left, right] = [split.left.filter(isWithin), split.right.filter(isWithin)];
  const taken = new Set([...left, ...right]);
  const rest = phrases.filter(phrase => !taken.has(phrase));
  const middle = (Math.min(top, bottom) + bottom) / 2;
  return [
    rest.filter(phrase => phrase.bottom < middle),
    left,
    right,
    rest.filter(phrase => phrase.bottom >= middle),
  ].flatMap(part => readColumns(part, depth + 1));
}
