import { Parser } from 'htmlparser2';
import { tidySpaces } from '@/core/importing/text/line';
import { BREAK, type Page, type PageElement, type PageLine } from './page';

const tags = (list: string): Set<string> => new Set(list.split(' '));
const BLOCKS = tags(
  'address article aside blockquote body caption center dd details dialog div dl dt fieldset figcaption figure footer form h1 h2 h3 h4 h5 h6 header hr legend li main nav ol p pre section summary table title tr ul',
);
const UNREAD = tags('script style noscript template svg select textarea iframe video audio canvas object');
const UNSEEN_NAME = /(?:^|\s|-)(?:sr-only|screen-reader-text|visually-?hidden)(?:\s|$)/;
const HEADING = /^h[1-6]$/;
/** Browsers also stop nesting at this depth. It bounds every walk up the tree. */
const DEEPEST = 512;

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
  /** The depth of the script, or other unread element, that the parser is in. 0 outside any. */
  let unreadDepth = 0;
  let line: PageLine | null = null;
  let followsBreak = false;
  /** What has come since the last text: nothing, the end of a span, or that and then the start of an element. */
  let seam: 'none' | 'closed' | 'reopened' = 'none';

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
      line ??= {
        text: '',
        index: lines.length,
        element: current,
        isBold: true,
        isLink: true,
        followsBreak,
        button: '',
      };
      while (line.element.end > 0 && line.element.parent) line.element = line.element.parent;
      if (/[^\s:.]/.test(text)) {
        line.isBold &&= current.isBold;
        line.isLink &&= current.isLink;
        line.button = current.tag === 'button' || current.parent?.tag === 'button' ? text.trim() : '';
      }
    }
    if (!line) return;
    // Style sheets keep neighbours such as <span>2</span><span>eggs</span> apart.
    if (seam === 'reopened' && /^[\p{L}\p{N}(]/u.test(text) && current.tag === 'span') text = ` ${text}`;
    line.text += text;
    pieces.push(text);
    seam = 'none';
  }

  function close(element: PageElement): void {
    if (unreadDepth === 0 && BLOCKS.has(element.tag)) endLine(false);
    element.end = elements.length;
    element.endPiece = pieces.length;
    element.endLine = lines.length + (line ? 1 : 0);
  }

  const parser = new Parser(
    {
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
        if (seam === 'closed') seam = 'reopened';
      },
      ontext(text) {
        if (unreadDepth > 0) return;
        if (current.block?.tag !== 'pre') return addText(text);
        text.split('\n').forEach((part, i) => {
          if (i > 0) endLine(true);
          addText(part);
        });
      },
      onclosetag(tag) {
        if (depth <= DEEPEST) {
          close(current);
          current = current.parent ?? root;
        }
        if (depth-- === unreadDepth) unreadDepth = 0;
        if (tag === 'span' && seam === 'none') seam = 'closed';
      },
    },
    { detachStrings: false },
  );
  parser.end(html);
  endLine(false);
  close(root);
  return page;
}
