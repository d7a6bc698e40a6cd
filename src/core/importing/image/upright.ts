import { rotate } from './geometry';
import type { PrintedPage, UprightPage } from './types';

const QUARTER = Math.PI / 2;

/** The clockwise quarter turns that bring lines at `angle` closest to level. */
export const turnsToLevel = (angle: number): number => ((Math.round(-angle / QUARTER) % 4) + 4) % 4;

/** Turns a page whose lines run at `angle` by the quarter turns that bring them closest to level. */
export function turnUpright(page: PrintedPage, angle: number): UprightPage {
  const quarterTurns = turnsToLevel(angle);
  const turn = quarterTurns * QUARTER;
  const [width, height] = quarterTurns % 2 ? [page.height, page.width] : [page.width, page.height];
  const lines = page.lines.map(line => ({
    ...line,
    angle: Math.atan2(Math.sin(line.angle + turn), Math.cos(line.angle + turn)),
    words: line.words.map(word => {
      const { x, y } = rotate({ x: word.x - page.width / 2, y: word.y - page.height / 2 }, turn);
      return { ...word, x: x + width / 2, y: y + height / 2 };
    }),
  }));
  return { width, height, lines, quarterTurns };
}
