import type { ImageRegion } from '@/core/importing/types';
import { enclose, rotate } from '../geometry';
import { clamp, fitTrend, median, quantile, sum } from '../statistics';
import type { Point, PrintedLine, PrintedPage, PrintedWord } from '../types';
import { type Phrase, toPhrase, type Word } from './phrases';

/** A gap wider than this many capitals may be a gutter. */
const WIDE_GAP = 1;
/** Text at more than this angle to the rest is a spine, a credit or noise. */
const ASKEW = 0.35;

const lengthOf = (line: PrintedLine): number => sum(line.words.map(word => word.width));

function along(word: PrintedWord, angle: number, share: number): Point {
  const { x, y } = rotate({ x: word.width * share, y: 0 }, angle);
  return { x: word.x + x, y: word.y + y };
}

function regionOf(
  word: PrintedWord,
  { angle, size }: PrintedLine,
  page: PrintedPage,
  image: number,
): ImageRegion {
  const box = enclose(
    [word, along(word, angle, 1)].map(({ x, y }) => ({
      left: x - size / 2,
      right: x + size / 2,
      top: y - size,
      bottom: y + size,
    })),
  );
  const [x, y] = [clamp(box.left / page.width, 0, 1), clamp(box.top / page.height, 0, 1)];
  const [right, bottom] = [clamp(box.right / page.width, 0, 1), clamp(box.bottom / page.height, 0, 1)];
  return { image, x, y, width: right - x, height: bottom - y };
}

function partAtWideGaps(lines: PrintedLine[]): PrintedLine[] {
  const gapsOf = ({ words, angle, size }: PrintedLine): number[] =>
    words.slice(1).map((word, i) => (word.x - along(words[i]!, angle, 1).x) / size);
  // A typewriter's spaces are as wide as a narrow gutter.
  const wide = clamp(1.7 * quantile(lines.flatMap(gapsOf), 0.4), WIDE_GAP, 2 * WIDE_GAP);
  return lines.flatMap(line => {
    const starts = [0, ...gapsOf(line).flatMap((gap, i) => (gap > wide ? i + 1 : []))];
    return starts.map((start, i) => ({ ...line, words: line.words.slice(start, starts[i + 1]) }));
  });
}

/** In a photo the margins lean. Lines that start one below the other show by how much, across the page. */
function findLean(starts: (Point & { size: number })[]): (x: number) => number {
  const leans = starts.flatMap(a =>
    starts
      .filter(
        b =>
          b.y - a.y > 3 * a.size &&
          b.y - a.y < 12 * a.size &&
          Math.abs(b.x - a.x) < 0.09 * (b.y - a.y) &&
          Math.abs(b.x - a.x) < 0.8 * a.size,
      )
      .map(b => ({ x: a.x, y: (b.x - a.x) / (b.y - a.y) })),
  );
  const { at } = fitTrend(
    leans.sort((a, b) => a.x - b.x),
    8 * median(starts.map(start => start.size)),
  );
  return x => clamp(at(x), -0.12, 0.12);
}

/** Takes out a photo's tilt and perspective, so that rows are level and margins upright, and parts lines at wide gaps. */
export function levelPage(page: PrintedPage, image: number): Phrase[] {
  const filled = page.lines.filter(line => line.words.length > 0);
  const long = filled.filter(line => lengthOf(line) > 7 * line.size);
  const tilt = median((long.length > 0 ? long : filled).map(line => line.angle));
  const lines = filled.filter(line => Math.abs(line.angle - tilt) < ASKEW);
  const centre = { x: page.width / 2, y: page.height / 2 };
  const untilt = ({ x, y }: Point): Point => rotate({ x: x - centre.x, y: y - centre.y }, -tilt);
  const fan = fitTrend(
    long.map(line => ({ x: untilt(line.words[0]!).y, y: line.angle - tilt })),
    page.height / 10,
  );
  const unfan = (point: Point): Point => {
    const { x, y } = untilt(point);
    return { x, y: y - fan.at(y) * x };
  };
  const parts = partAtWideGaps(lines);
  const lean = findLean(
    parts.filter(part => part.words.length > 1).map(({ words, size }) => ({ ...unfan(words[0]!), size })),
  );
  const level = (point: Point): Point => {
    const { x, y } = unfan(point);
    return { x: x - lean(x) * y + centre.x, y: y + centre.y };
  };
  return parts.map(line =>
    toPhrase(
      line.words.map((word): Word => {
        const [start, end] = [level(word), level(along(word, line.angle, 1))];
        return {
          text: word.text,
          confidence: word.confidence ?? 1,
          doubtful: word.doubtful ?? false,
          region: regionOf(word, line, page, image),
          left: start.x,
          right: end.x,
          top: start.y - line.size / 2,
          bottom: start.y + line.size / 2,
        };
      }),
    ),
  );
}
