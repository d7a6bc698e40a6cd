/** A line's top and height, measured from the top of the scrolling content. */
export interface LineBox {
  id: string;
  top: number;
  height: number;
}

interface Viewport {
  offset: number;
  height: number;
}

/** A point in a line and where it is on screen, both as shares, so that they outlast a new layout. */
export interface ReadingPlace {
  id: string;
  shareOfLine: number;
  shareOfViewport: number;
}

const FLUSH = 2;

function lineBeingRead(
  lines: readonly LineBox[],
  view: Viewport,
  tickedId: string | null,
): LineBox | undefined {
  const middle = view.offset + view.height / 2;
  const visible = lines.filter(
    ({ top, height }) => top + height > view.offset && top < view.offset + view.height,
  );
  const distance = ({ top, height }: LineBox): number => Math.abs(top + height / 2 - middle);
  const next = lines[lines.findIndex(({ id }) => id === tickedId) + 1];
  const afterTicked = tickedId === null ? undefined : visible.find(line => line === next);
  if (view.offset <= 0) return afterTicked;
  // A screen reader or a search of the page sets its line exactly in the middle, or exactly at the top.
  return (
    visible.find(line => distance(line) <= FLUSH) ??
    visible.find(({ top }) => Math.abs(top - view.offset) <= FLUSH) ??
    afterTicked ??
    visible.find(({ top, height }) => top <= middle && middle < top + height) ??
    visible.sort((a, b) => distance(a) - distance(b))[0]
  );
}

/** The line after the one just ticked, else the one in the middle. `lines` run from the top down. Null at the top of the page. */
export function findPlace(
  lines: readonly LineBox[],
  view: Viewport,
  tickedId: string | null,
): ReadingPlace | null {
  const line = lineBeingRead(lines, view, tickedId);
  if (!line) return null;
  const point = Math.max(line.top, view.offset);
  return {
    id: line.id,
    shareOfLine: (point - line.top) / line.height,
    shareOfViewport: (point - view.offset) / view.height,
  };
}

/** The scroll offset that puts the place back, moved up only as far as it takes to show the rest of its line. */
export function offsetOfPlace(place: ReadingPlace, line: LineBox, viewportHeight: number): number {
  const above = place.shareOfLine * line.height;
  const lowest = Math.max(0, viewportHeight - (line.height - above));
  return Math.max(0, line.top + above - Math.min(place.shareOfViewport * viewportHeight, lowest));
}
