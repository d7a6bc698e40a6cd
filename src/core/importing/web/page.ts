import { Parser } from 'htmlparser2';
import { tidySpaces } from '../text/line';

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
  /** The nearest list item and heading at or above it. */
  item: PageElement | null;
  /** The nearest element at or above it that starts a line. */
  block: PageElement | null;
  depth: number;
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
}

/** A page as flat lists in document order, so that nothing that reads it needs recursion. */
export interface Page {
  elements: PageElement[];
  lines: PageLine[];
  pieces: string[];
}

const words = (list: string): Set<string> => new Set(list.split(' '));
const BLOCKS = words(
  'address article aside blockquote body caption center dd details dialog div dl dt fieldset figcaption figure footer form h1 h2 h3 h4 h5 h6 header hr legend li main nav ol p pre section summary table title tr ul',
);
const UNREAD = words('script style noscript template svg select textarea iframe video audio canvas object');
const UNSEEN_NAME = /(?:^|\s|-)(?:sr-only|screen-reader-text|visually-?hidden)(?:\s|$)/;
const HEADING = /^h[1-6]$/;
/** Browsers also stop nesting at this depth. It bounds every walk up the tree. */
const DEEPEST = 512;
const MOST_PIECES = 5000;
const BREAK = '\0';

function isUnread({ tag, names, attributes }: PageElement): boolean {
  if (UNREAD.has(tag)) return true;
  // A hidden block may be a closed tab that holds the recipe; hidden words are another unit system's.
  if (tag !== 'span') return false;
  return UNSEEN_NAME.test(names) || 'hidden' in attributes || /display:\s*none/.test(attributes.style ?? '');
}

function isNumberField({ type = 'text', value = '' }: PageElement['attributes']): boolean {
  return (type === 'number' || type === 'text') && /^\d{1,3}$/.test(value);
}

function createElement(
  tag: string,
  attributes: Record<string, string>,
  parent: PageElement | null,
  page: Page,
): PageElement {
  const { class: classes, id, 'data-testid': testId } = attributes;
  const element: PageElement = {
    tag,
    attributes,
    names: classes || id || testId ? `${classes ?? ''} ${id ?? ''} ${testId ?? ''}`.toLowerCase() : '',
    parent,
    index: page.elements.length,
    end: 0,
    firstPiece: page.pieces.length,
    endPiece: 0,
    firstLine: page.lines.length,
    endLine: 0,
    item: parent?.item ?? null,
    block: parent?.block ?? null,
    depth: (parent?.depth ?? 0) + 1,
    heading: parent?.heading ?? null,
    isBold: tag === 'strong' || tag === 'b' || tag === 'u' || tag === 'th' || !!parent?.isBold,
    isLink: (tag === 'a' && 'href' in attributes) || !!parent?.isLink,
  };
  if (tag === 'li') element.item = element;
  if (BLOCKS.has(tag)) element.block = element;
  if (HEADING.test(tag)) element.heading = element;
  page.elements.push(element);
  return element;
}

export function parsePage(html: string): Page {
  const page: Page = { elements: [], lines: [], pieces: [] };
  const { lines, pieces, elements } = page;
  const root = createElement('#root', {}, null, page);
  let current = root;
  let depth = 0;
  let unreadDepth = 0;
  let line: PageLine | null = null;
  let followsBreak = false;
  let lastTag: 'open' | 'close' | 'between' | null = null;

  function endLine(isBreak: boolean): void {
    followsBreak = isBreak && line !== null;
    if (!line) return;
    line.text = tidySpaces(line.text);
    lines.push(line);
    pieces.push(BREAK);
    line = null;
  }

  function addText(text: string): void {
    if (/[^\s\u200b\ufeff]/.test(text)) {
      line ??= { text: '', index: lines.length, element: current, isBold: true, isLink: true, followsBreak };
      while (line.element.end > 0 && line.element.parent) line.element = line.element.parent;
      if (/[^\s:.]/.test(text)) {
        line.isBold &&= current.isBold;
        line.isLink &&= current.isLink;
      }
    }
    if (!line) return;
    // Style sheets keep neighbours such as <span>2</span><span>eggs</span> apart.
    if (lastTag === 'between' && /^[\p{L}\p{N}(]/u.test(text) && current.tag === 'span') text = ` ${text}`;
    line.text += text;
    pieces.push(text);
    lastTag = null;
  }

  function close(element: PageElement): void {
    if (unreadDepth === 0 && BLOCKS.has(element.tag)) endLine(false);
    element.end = elements.length;
    element.endPiece = pieces.length;
    element.endLine = lines.length + (line ? 1 : 0);
  }

  const parser = new Parser({
    onopentag(tag, attributes) {
      if (unreadDepth === 0) {
        if (tag === 'br' || BLOCKS.has(tag)) endLine(tag === 'br');
        else if (tag === 'td' || tag === 'th' || tag === 'sup') addText(' ');
        // The number of servings often stands in a field, for the reader to change.
        else if (tag === 'input' && isNumberField(attributes)) addText(` ${attributes.value} `);
      }
      if (++depth > DEEPEST) {
        if (unreadDepth === 0 && UNREAD.has(tag)) unreadDepth = depth;
        return;
      }
      current = createElement(tag, attributes, current, page);
      if (unreadDepth === 0 && isUnread(current)) unreadDepth = depth;
      if (lastTag === 'close') lastTag = 'between';
    },
    ontext(text) {
      if (unreadDepth === 0) addText(text);
    },
    onclosetag(tag) {
      if (depth <= DEEPEST) {
        close(current);
        current = current.parent ?? root;
      }
      if (depth-- === unreadDepth) unreadDepth = 0;
      if (tag === 'span' && lastTag === null) lastTag = 'close';
    },
  });
  parser.end(html);
  endLine(false);
  close(root);
  return page;
}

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
