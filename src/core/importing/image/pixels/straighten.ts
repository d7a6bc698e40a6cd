import { centreOf, enclose, heightOf, rotate, widthOf } from '../geometry';
import { clamp, maxBy, median } from '../statistics';
import type { Bitmap, Point } from '../types';
import { warp } from './bitmap';
import { findMarks, type Mark } from './marks';

/** The size in pixels to which a typical letter is brought. */
const LETTER_SIZE = 22;
const MOST_PIXELS = 10_000_000;
const MOST_LETTERS = 6000;
const DEGREE = Math.PI / 180;

/** How the text lies in an image. */
export interface Pose {
  /** The direction of its lines, clockwise in radians. They may still be upside down. */
  angle: number;
  letters: Point[];
  letterSize: number;
}

export interface LevelInk extends Bitmap {
  toSource(point: Point): Point;
  scale: number;
}

const extent = (mark: Mark): number => Math.max(widthOf(mark), heightOf(mark));

/** Each letter with its nearest neighbour of about its size. Specks and pictures seldom have one. */
function pairLetters(marks: Mark[]): { mark: Mark; direction: number }[] {
  const letters = marks
    .filter(mark => extent(mark) >= 7 && extent(mark) < 200 && mark.area > 1.5 * extent(mark))
    .slice(0, MOST_LETTERS)
    .map(mark => ({ mark, size: extent(mark), ...centreOf(mark) }))
    .sort((a, b) => a.x - b.x);
  return letters.flatMap((letter, index) => {
    let nearest: Point | undefined;
    let distance = 1.5 * letter.size;
    for (const step of [-1, 1]) {
      for (let i = index + step; letters[i] && Math.abs(letters[i]!.x - letter.x) < distance; i += step) {
        const { x, y, size } = letters[i]!;
        if (Math.abs(y - letter.y) > distance || size > 1.7 * letter.size || letter.size > 1.7 * size)
          continue;
        const apart = Math.hypot(x - letter.x, y - letter.y);
        if (apart < distance) [nearest, distance] = [{ x, y }, apart];
      }
    }
    return nearest
      ? { mark: letter.mark, direction: Math.atan2(nearest.y - letter.y, nearest.x - letter.x) }
      : [];
  });
}

/** How well the points bunch into rows when seen along `angle`. */
function sharpness(points: Point[], angle: number, rowHeight: number): number {
  const rows = new Map<number, number>();
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  let pairs = 0;
  for (const { x, y } of points) {
    const row = Math.round((y * cos - x * sin) / rowHeight);
    const count = rows.get(row) ?? 0;
    pairs += count;
    rows.set(row, count + 1);
  }
  return pairs;
}

export function findPose(ink: Bitmap): Pose {
  const paired = pairLetters(findMarks(ink).marks);
  const letters = paired.map(({ mark }) => centreOf(mark));
  // Letters sit closer along a line than across lines. Doubling the angles makes left and right agree.
  const pull = (part: (angle: number) => number): number =>
    paired.reduce((total, { direction }) => total + part(2 * direction), 0);
  const rough = Math.atan2(pull(Math.sin), pull(Math.cos)) / 2;
  const across = Math.abs(rough) > 45 * DEGREE ? widthOf : heightOf;
  const letterSize = median(paired.map(({ mark }) => across(mark))) || LETTER_SIZE;
  const start = Math.round(rough / DEGREE);
  const angles = Array.from({ length: 81 }, (_, step) => (start + (step - 40) / 4) * DEGREE);
  const angle = letters.length < 12 ? 0 : maxBy(angles, angle => sharpness(letters, angle, letterSize / 2))!;
  return { angle, letters, letterSize };
}

/** The part of the image that holds text, turned level and scaled so that letters have a standard size. */
export function straighten(ink: Bitmap, { angle, letters, letterSize }: Pose): LevelInk {
  const boundsOf = (points: Point[], margin: number): ReturnType<typeof enclose> =>
    enclose(
      points
        .map(point => rotate(point, -angle))
        .map(({ x, y }) => ({ left: x - margin, top: y - margin, right: x + margin, bottom: y + margin })),
    );
  const corners = [0, ink.width].flatMap(x => [0, ink.height].map(y => ({ x, y })));
  const whole = boundsOf(corners, letterSize);
  const text = letters.length > 0 ? boundsOf(letters, 8 * letterSize) : whole;
  const [left, top] = [Math.max(whole.left, text.left), Math.max(whole.top, text.top)].map(Math.round) as [
    number,
    number,
  ];
  const [width, height] = [
    Math.min(whole.right, text.right) - left,
    Math.min(whole.bottom, text.bottom) - top,
  ];
  const wanted = clamp(LETTER_SIZE / letterSize, 0.5, 3);
  const scale = Math.min(Math.abs(wanted - 1) < 0.2 ? 1 : wanted, Math.sqrt(MOST_PIXELS / (width * height)));
  const toSource = ({ x, y }: Point): Point => rotate({ x: left + x / scale, y: top + y / scale }, angle);
  return { ...warp(ink, Math.ceil(width * scale), Math.ceil(height * scale), toSource), toSource, scale };
}
