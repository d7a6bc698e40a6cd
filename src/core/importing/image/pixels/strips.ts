import type { Bitmap, Point } from '../types';
import { blankBitmap, sample } from './bitmap';
import { findMarks } from './marks';
import { eraseRules } from './rules';
import { type Pose, straighten } from './straighten';
import { findTextRuns, type TextRun } from './textRuns';

/** Every strip is this high, with capitals of this height standing on this row. */
export const STRIP = { height: 54, capitals: 30, baseline: 39, margin: 14 };

/** One run of text, cut out alone and level. */
export interface Strip extends Bitmap {
  /** Where a column of the strip lies in the image, at half the height of the capitals. */
  toSource(x: number): Point;
  /** The image's pixels for each of the strip's. */
  scale: number;
  angle: number;
}

function cut(ink: Bitmap, run: TextRun, isForeign: (at: number) => boolean): Bitmap {
  const step = run.size / STRIP.capitals;
  const strip = blankBitmap(Math.ceil((run.right - run.left) / step) + 2 * STRIP.margin, STRIP.height);
  const first = Math.max(0, Math.round(STRIP.baseline - 1.28 * STRIP.capitals));
  const last = Math.min(STRIP.height - 1, Math.round(STRIP.baseline + 0.42 * STRIP.capitals));
  for (let column = STRIP.margin - 3; column < strip.width - STRIP.margin + 3; column++) {
    const x = run.left + (column - STRIP.margin + 0.5) * step - 0.5;
    const baseline = run.baseline.at(x);
    for (let row = first; row <= last; row++) {
      const y = baseline + (row - STRIP.baseline + 0.5) * step - 0.5;
      const value = sample(ink, x, y);
      if (value === 0) continue;
      const at = Math.round(y) * ink.width + Math.round(x);
      const reach = row < STRIP.baseline - STRIP.capitals / 2 ? -ink.width : ink.width;
      if (!isForeign(at) && !isForeign(at + 2 * reach)) strip.data[row * strip.width + column] = value;
    }
  }
  return strip;
}

/** Print stands out from clean paper. The grain of a table or a photo of food is mostly half-tones. */
function isPrint({ data }: Bitmap): boolean {
  let [clear, faint, strong] = [0, 0, 0];
  for (const value of data) {
    if (value < 45) clear++;
    else if (value < 160) faint++;
    else strong++;
  }
  return faint < 0.7 * clear && strong > 0.1 * faint;
}

/** Cuts the text of an image into strips, which leaves out pictures, rules and the table under the page. */
export function cutStrips(ink: Bitmap, pose: Pose): Strip[] {
  const level = straighten(ink, pose);
  const letterSize = pose.letterSize * level.scale;
  eraseRules(level, letterSize);
  const { marks, labels } = findMarks(level);
  const runs = findTextRuns(marks, letterSize);
  const owners = new Int16Array(marks.length + 1).fill(-1);
  runs.forEach((run, index) => {
    // A mark that reaches into a second line belongs to both.
    for (const mark of run.marks)
      if (mark.bottom - mark.top < 1.5 * run.size) owners[labels[mark.seed]!] = index;
  });
  return runs
    .map((run, index) => {
      const step = run.size / STRIP.capitals;
      return {
        ...cut(level, run, at => {
          const owner = owners[labels[at] ?? 0]!;
          return owner >= 0 && owner !== index;
        }),
        toSource(column: number) {
          const x = run.left + (column - STRIP.margin) * step;
          return level.toSource({ x, y: run.baseline.at(x) - run.size / 2 });
        },
        scale: step / level.scale,
        angle: pose.angle + Math.atan(run.baseline.slope),
      };
    })
    .filter(isPrint);
}
