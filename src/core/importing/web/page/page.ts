export interface PageElement {
  tag: string;
  attributes: Record<string, string>;
  /** What the page's author called it: its classes, id and test id, in lower case. */
  names: string;
  parent: PageElement | null;
  /** Its descendants are `elements[index + 1]` up to, but not including, `elements[end]`. */
  index: number;
  end: number;
  /** Its text is in `pieces[firstPiece]` up to `pieces[endPiece]`, and likewise in `lines`. */
  firstPiece: number;
  endPiece: number;
  firstLine: number;
  endLine: number;
  depth: number;
  /** The nearest block, list item and heading at or above it. */
  block: PageElement | null;
  item: PageElement | null;
  heading: PageElement | null;
  isBold: boolean;
  isLink: boolean;
}

export interface PageLine {
  text: string;
  index: number;
  /** The smallest element that holds the whole line. */
  element: PageElement;
  isBold: boolean;
  isLink: boolean;
  /** Only a `<br>` parts it from the line before. */
  followsBreak: boolean;
  /** The label of a button that it ends with. */
  button: string;
}

/** A page as flat lists in document order, so that nothing that reads it needs recursion. */
export interface Page {
  elements: PageElement[];
  lines: PageLine[];
  pieces: string[];
}

/** A run of a page's lines: from `from` up to, but not including, `to`. */
export interface Span {
  from: number;
  to: number;
}

/** The piece that ends a line. */
export const BREAK = '\0';
const MOST_PIECES = 5000;

/** An element's text, with a line break between its blocks. */
export function textOf({ pieces }: Page, { firstPiece, endPiece }: PageElement): string {
  const own = pieces.slice(firstPiece, Math.min(endPiece, firstPiece + MOST_PIECES));
  return own
    .map(piece => (piece === BREAK ? '\n' : piece.replace(/\s+/g, ' ')))
    .join('')
    .trim();
}

export function holds(outer: PageElement, inner: PageElement): boolean {
  return outer.index <= inner.index && inner.index < outer.end;
}

export function lineCount({ firstLine, endLine }: PageElement): number {
  return endLine - firstLine;
}

export function linesOf({ lines }: Page, { firstLine, endLine }: PageElement): PageLine[] {
  return lines.slice(firstLine, endLine);
}

/** The level of the heading that a line is in, from 1 to 6. */
export function rankOf({ element }: PageLine): number | null {
  return element.heading && Number(element.heading.tag.slice(1));
}

export function metaContent({ elements }: Page, name: string): string | undefined {
  const meta = elements.find(
    ({ tag, attributes }) => tag === 'meta' && (attributes.property ?? attributes.name) === name,
  );
  return meta?.attributes.content?.trim();
}
