import type { TextElement, TextRecognitionResult } from '@react-native-ml-kit/text-recognition';
import { rotate } from '@/core/importing/image/geometry';
import { sum } from '@/core/importing/image/statistics';
import type { Point, PrintedLine, PrintedWord } from '@/core/importing/image/types';

const distance = (a: Point, b: Point): number => Math.hypot(b.x - a.x, b.y - a.y);

/** Clockwise from the text's own top left, however it lies. Android may leave out either field. */
function cornersOf({ cornerPoints, frame }: TextElement): { start: Point; end: Point; foot: Point } | null {
  if (cornerPoints) return { start: cornerPoints[0], end: cornerPoints[1], foot: cornerPoints[3] };
  if (!frame) return null;
  const { left, top, width, height } = frame;
  return { start: { x: left, y: top }, end: { x: left + width, y: top }, foot: { x: left, y: top + height } };
}

/** ML Kit's blocks are dropped: it splits and orders them too loosely for recipes. */
export function toPrintedLines({ blocks }: TextRecognitionResult): PrintedLine[] {
  return blocks
    .flatMap(block => block.lines)
    .flatMap(line => {
      const corners = cornersOf(line);
      if (!corners) return [];
      const { start, end, foot } = corners;
      const angle = Math.atan2(end.y - start.y, end.x - start.x);
      // The box is tight, so it is higher where letters hang below the line.
      const size = distance(start, foot) / (/[gjpqy(]/.test(line.text) ? 1.28 : 1);
      const words = (line.elements.length > 0 ? line.elements : [line]).flatMap((element): PrintedWord[] => {
        const word = cornersOf(element);
        if (!word) return [];
        const along = rotate({ x: word.start.x - start.x, y: word.start.y - start.y }, -angle).x;
        const { x, y } = rotate({ x: along, y: size / 2 }, angle);
        return [
          { text: element.text, x: start.x + x, y: start.y + y, width: distance(word.start, word.end) },
        ];
      });
      return words.length > 0 ? { words, size, angle } : [];
    });
}

/** The direction in which most of the text runs. */
export function mainAngle(lines: PrintedLine[]): number {
  const pull = (part: (angle: number) => number): number =>
    sum(lines.map(line => line.words.length * part(line.angle)));
  return Math.atan2(pull(Math.sin), pull(Math.cos));
}
