import { centreOf, enclose, heightOf, sharedHeight, sharedWidth, widthOf } from '../geometry';
import { fitTrend, maxBy, mean, median, quantile, type Trend } from '../statistics';
import type { Box } from '../types';
import type { Mark } from './marks';

const MOST_MARKS = 20_000;
const MOST_RUNS = 500;

/** Marks that stand side by side: a line of text, or the part of it between wide gaps. */
export interface TextRun extends Box {
  marks: Mark[];
  baseline: Trend;
  /** The height of its tall letters. */
  size: number;
}

/** The band that a few neighbouring marks share, unmoved by one that sticks out. */
function bandOf(marks: Mark[]): Box {
  return {
    ...enclose(marks),
    top: quantile(
      marks.map(mark => mark.top),
      0.3,
    ),
    bottom: quantile(
      marks.map(mark => mark.bottom),
      marks.length > 2 ? 0.5 : 1,
    ),
  };
}

/** Joins groups of marks from left to right, over gaps of up to `reach` times their height. */
function chain(groups: Mark[][], reach: (left: Mark[], right: Mark[]) => number): Mark[][] {
  const chains: { marks: Mark[]; end: Box }[] = [];
  let open: typeof chains = [];
  for (const group of groups.sort((a, b) => a[0]!.left - b[0]!.left)) {
    const start = bandOf(group.slice(0, 6));
    open = open.filter(({ end }) => start.left - end.right < 6 * heightOf(end));
    const best = maxBy(open, ({ marks, end }) => {
      const shared = sharedHeight(start, end);
      if (shared <= 0) return -Infinity;
      const [low, high] = [
        Math.min(heightOf(start), heightOf(end)),
        Math.max(heightOf(start), heightOf(end)),
      ];
      const gap = Math.max(0, start.left - end.right) / high;
      const fits = shared > (gap > 1 ? 0.7 : 0.5) * low && high < (gap > 1 ? 1.7 : 2.3) * low;
      if (gap > 1.8 && Math.abs(start.bottom - end.bottom) > 0.25 * high) return -Infinity;
      return fits && gap < reach(marks, group)
        ? shared / high - gap / 2 + Math.min(marks.length, 4) / 10
        : -Infinity;
    });
    if (best) {
      best.marks.push(...group);
      best.end = bandOf(best.marks.slice(-6));
    } else {
      const started = { marks: [...group], end: bandOf(group.slice(-6)) };
      chains.push(started);
      open.push(started);
    }
  }
  return chains.map(({ marks }) => marks.sort((a, b) => a.left - b.left));
}

/** `slope` is given for a run too short to show its own. */
function measure(marks: Mark[], slope?: number): TextRun {
  const whole = enclose(marks);
  // A fraction's numerator is off the baseline, and would tip the vote among few marks.
  const isRaised = (mark: Mark): boolean =>
    widthOf(whole) < 2 * heightOf(whole) && whole.bottom - mark.bottom > 0.36 * heightOf(whole);
  const feet = marks.filter(mark => !isRaised(mark)).map(mark => ({ x: centreOf(mark).x, y: mark.bottom }));
  const height = median(marks.map(heightOf));
  const rough = fitTrend(feet, 5 * height, slope);
  // Tails and commas hang below the baseline, and in a short word they can be the majority.
  const level = quantile(
    feet.map(({ x, y }) => y - rough.at(x)),
    marks.length < 10 ? 0.2 : 0.35,
  );
  const standing = feet.filter(({ x, y }) => Math.abs(y - rough.at(x) - level) < 0.2 * height);
  const baseline = fitTrend(standing, 4 * height, slope);
  const rises = marks.map(mark => baseline.at(centreOf(mark).x) - mark.top);
  const size = Math.max(quantile(rises, 0.92), Math.min(Math.max(...rises), 1.45 * median(rises)));
  return { ...enclose(marks), marks, baseline, size };
}

/** The band around a run's letters at `x`. */
function bandAt({ baseline, size, left, right }: TextRun, x: number): Box {
  return { left, right, top: baseline.at(x) - size, bottom: baseline.at(x) + 0.25 * size };
}

function looksLikeText({ marks, baseline, size }: TextRun, letterSize: number): boolean {
  if (marks.length < 4)
    return size > (marks.length < 3 ? 0.8 : 0.5) * letterSize && size < (marks.length + 2) * letterSize;
  const standing = marks.map(mark => Math.abs(mark.bottom - baseline.at(centreOf(mark).x)) < 0.15 * size);
  return mean(standing.map(Number)) >= (marks.length < 8 ? 0.3 : 0.45) && Math.abs(baseline.slope) < 0.2;
}

/** Widens a run over what was left out of it: stops, quotes, bullets, and letters that touch another line. */
function takeInStrays(run: TextRun, strays: Mark[]): void {
  const near = strays.filter(mark => {
    if (sharedHeight(mark, run) < -run.size || heightOf(mark) > 3 * run.size) return false;
    const band = bandAt(run, centreOf(mark).x);
    return sharedHeight(mark, band) >= 0.7 * Math.min(heightOf(mark), heightOf(band));
  });
  for (const mark of near) {
    if (mark.right > run.right && mark.left - run.right < 0.8 * run.size) run.right = mark.right;
  }
  for (const mark of near.reverse()) {
    const reach = mark.area > 0.02 * run.size ** 2 ? 2.6 : 0.3;
    const isStop =
      run.left - mark.right > 0.25 * run.size &&
      mark.bottom > run.baseline.at(mark.left) - 0.1 * run.size &&
      heightOf(mark) < 0.6 * run.size;
    if (!isStop && mark.left < run.left && run.left - mark.right < reach * run.size) run.left = mark.left;
  }
}

/** Finds the lines of text among the marks of a level image, in which letters are about `letterSize` high. */
export function findTextRuns(marks: Mark[], letterSize: number): TextRun[] {
  const isLetter = (mark: Mark): boolean =>
    heightOf(mark) >= 0.5 * letterSize &&
    heightOf(mark) < 9 * letterSize &&
    widthOf(mark) < 14 * heightOf(mark) &&
    (heightOf(mark) < 2.5 * letterSize ||
      mark.area > 0.15 * heightOf(mark) * Math.max(widthOf(mark), heightOf(mark) / 2));
  const letters = marks.filter(isLetter).slice(0, MOST_MARKS);
  const phrases = chain(
    letters.map(mark => [mark]),
    () => 1,
  );
  // A lone number or short word reads far better beside its neighbours.
  const lines = chain(
    phrases.filter(marks => marks.length > 1 || heightOf(marks[0]!) > 0.75 * letterSize),
    (left, right) => (Math.min(left.length, right.length) < 4 ? 5 : 3),
  );
  const measured = lines.map(marks => measure(marks));
  const isLong = (run: TextRun): boolean => widthOf(run) > 11 * run.size && run.marks.length > 11;
  const long = measured.filter(isLong).slice(0, MOST_RUNS);
  const found = measured
    .map(run => {
      if (isLong(run)) return run;
      const guide = maxBy(
        long,
        other => Math.min(0, sharedWidth(run, other)) - Math.abs(other.top - run.top),
      );
      return guide && Math.abs(guide.top - run.top) < 8 * run.size
        ? measure(run.marks, guide.baseline.slope)
        : run;
    })
    .filter(run => looksLikeText(run, letterSize))
    .sort((a, b) => b.marks.length - a.marks.length)
    .slice(0, MOST_RUNS);
  const isPartOf = (run: TextRun, other: TextRun): boolean =>
    other.marks.length > run.marks.length &&
    sharedWidth(run, other) > (run.marks.length < 4 ? -0.7 * other.size : 0.8 * widthOf(run)) &&
    sharedHeight(run, bandAt(other, centreOf(run).x)) > 0.35 * Math.min(heightOf(run), other.size);
  const runs = found.filter(run => !found.some(other => isPartOf(run, other)));
  const owned = new Set(runs.flatMap(run => run.marks));
  const strays = marks
    .filter(mark => !owned.has(mark) && mark.area > 3)
    .slice(0, MOST_MARKS)
    .sort((a, b) => a.left - b.left);
  const usualSize = median(runs.filter(run => run.marks.length >= 10).map(run => run.size));
  for (const run of runs) {
    // A short word such as "sauce" has no tall letter to measure.
    if (run.marks.length < 14 && run.size > 0.55 * usualSize && run.size < 0.82 * usualSize)
      run.size = usualSize;
    takeInStrays(run, strays);
  }
  return runs;
}
