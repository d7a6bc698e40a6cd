import { Parser } from 'htmlparser2';
import { toWebUrl } from '@/core/links';
import { type Bookmark, BOOKMARK_LIMITS } from './bookmark';

const LONGEST_NAME = 200;
const HEADING = /^h[1-6]$/;
const LIST = /^(dl|ul|ol)$/;
/** These are left open in bookmark files, and would otherwise pile up in the parser. */
const NEVER_CLOSED = /^(dt|dd|p|li|hr|br|meta|img)$/;

class BookmarkParser extends Parser {
  protected override isVoidElement(name: string): boolean {
    return NEVER_CLOSED.test(name);
  }
}

const tidy = (text: string): string => text.replace(/\s+/g, ' ').trim().slice(0, LONGEST_NAME);

/** The http(s) links of a browser's or a read-later service's export, or null when it is past the limits. */
export function parseBookmarks(html: string): Bookmark[] | null {
  const bookmarks: Bookmark[] = [];
  const folders: string[] = [];
  let heading: { level: string; name: string } | null = null;
  let url: string | null = null;
  let text: string | null = null;
  let depth = 0;
  let isPastLimits = false;

  const endLink = (): void => {
    if (url) bookmarks.push({ url, title: tidy(text ?? '') || url, folder: folders.at(-1) ?? '' });
    url = text = null;
  };

  const parser: Parser = new BookmarkParser({
    onopentag(name, attributes) {
      if (name === 'a' || HEADING.test(name) || LIST.test(name) || /^(dt|dd|li)$/.test(name)) endLink();
      if (name === 'a') {
        // Some exports leave a link unclosed.
        url = toWebUrl(attributes.href);
        heading = null;
      }
      if (name === 'a' || HEADING.test(name)) text = '';
      if (LIST.test(name)) {
        // A browser's h1 names the whole file. Above a plain list, as in Pocket's export, it names a section.
        const own = heading && (heading.level !== 'h1' || name !== 'dl') ? heading.name : '';
        folders.push([folders.at(-1), own].filter(Boolean).join(' / '));
        heading = null;
      }
      if (name !== 'a') depth++;
      if (depth > BOOKMARK_LIMITS.nesting || bookmarks.length > BOOKMARK_LIMITS.links) {
        isPastLimits = true;
        parser.pause();
      }
    },
    ontext(piece) {
      if (text !== null) text += piece;
    },
    onclosetag(name) {
      if (name !== 'a') depth--;
      if (HEADING.test(name) && !url) heading = { level: name, name: tidy(text ?? '') };
      if (name === 'a' || LIST.test(name)) endLink();
      if (LIST.test(name)) {
        folders.pop();
        heading = null;
      }
    },
  });
  parser.end(html);
  return isPastLimits || bookmarks.length > BOOKMARK_LIMITS.links ? null : bookmarks;
}
