import { centreOf, heightOf, sharedWidth, widthOf } from '../geometry';
import type { Bitmap } from '../types';
import { findMarks, INKED, type Mark } from './marks';
import { STRIP } from './strips';

const { capitals, baseline } = STRIP;

/** Whether ink runs along all four sides, which no letter's does. */
function isCheckbox({ width, data }: Bitmap, mark: Mark): boolean {
  const isInked = (x: number, y: number): boolean => data[y * width + x]! >= 0.7 * INKED;
  const covers = (length: number, test: (along: number, depth: number) => boolean): boolean =>
    Array.from({ length }, (_, along) => [0, 1, 2].some(depth => test(along, depth))).filter(Boolean).length >
    (mark.left < STRIP.margin + 4 ? 0.78 : 0.9) * length;
  return (
    mark.area < 0.65 * widthOf(mark) * heightOf(mark) &&
    covers(widthOf(mark), (x, depth) => isInked(mark.left + x, mark.top + depth)) &&
    covers(widthOf(mark), (x, depth) => isInked(mark.left + x, mark.bottom - 1 - depth)) &&
    covers(heightOf(mark), (y, depth) => isInked(mark.left + depth, mark.top + y)) &&
    covers(heightOf(mark), (y, depth) => isInked(mark.right - 1 - depth, mark.top + y))
  );
}

function isBullet(strip: Bitmap, mark: Mark): boolean {
  const [width, height] = [widthOf(mark), heightOf(mark)];
  const rise = (baseline - centreOf(mark).y) / capitals;
  const isDash =
    mark.left < STRIP.margin + 4 && width > 1.4 * height && width < 1.5 * capitals && height < 0.3 * capitals;
  if (isDash) return rise > 0.2 && rise < 0.68;
  if (width > 1.4 * height || height > 1.4 * width || height < 0.13 * capitals || rise < 0.2 || rise > 0.68)
    return false;
  const floats = height < 0.58 * capitals && mark.bottom < baseline - 0.08 * capitals;
  const isSolid = mark.area > 0.74 * width * height && height < 0.8 * capitals && width > 0.85 * height;
  return floats || isSolid || isCheckbox(strip, mark);
}

/** Part of a rule between columns. */
const isUprightRule = (mark: Mark): boolean =>
  heightOf(mark) > 1.25 * capitals && widthOf(mark) < 0.25 * capitals;

/** Erases a strip's bullets and rules, and returns where the bullets were. Engines read them as "e", "o", "+" or a digit. */
export function liftBullets(strip: Bitmap): Mark[] {
  const marks = findMarks(strip).marks.filter(mark => mark.area > 6);
  const lifted = marks.filter(
    mark =>
      (isBullet(strip, mark) || isUprightRule(mark)) &&
      marks.every(
        other =>
          other === mark || sharedWidth(mark, other) < (other.left < mark.left ? -0.55 : -0.24) * capitals,
      ),
  );
  for (const { left, right } of lifted) {
    for (let row = 0; row < strip.data.length; row += strip.width) {
      strip.data.fill(0, row + Math.max(0, left - 3), row + right + 3);
    }
  }
  return lifted.filter(mark => !isUprightRule(mark));
}
