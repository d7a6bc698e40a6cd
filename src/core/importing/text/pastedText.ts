import { decode } from 'html-entities';
import type { SourceLine } from '../types';
import { tidySpaces } from './line';
import { readMarkdown } from './markdown';

const LINE_END = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
const QUOTING = /^(?:> ?)+/;
const CLOCK = String.raw`\d{1,2}[:.]\d\d(?::\d\d)?(?: ?[ap]\.?m\.?)?`;
const DATE = String.raw`\d{1,4}[/.-]\d{1,2}(?:[/.-]\d{2,4})?`;
const SENT_AT = `(?:${DATE},? ${CLOCK}|${CLOCK}(?:, ${DATE})?)`;
/** "[18:02, 3/4/2026] Mum: " and "3/4/26, 18:02 - Mum: ", as chat apps copy and export a message. */
const CHAT_STAMP = new RegExp(String.raw`^(?:\[${SENT_AT}\]|${DATE},? ${CLOCK} -) [^:]{1,40}: ?`, 'i');
const TRAILING_HASHTAGS = /(?: #\p{L}[\p{L}\d_]{1,40}){1,40}$/u;

const MAIL_HEADER = /^\*?(?:from|to|cc|date|sent|subject|von|an|gesendet|betreff|de|objet|envoyé) ?:/i;
const REPLY_LINE =
  /^(?:on|le|am|el|il|em|op) .{0,40}\d.{0,120} (?:wrote|a écrit|schrieb.{0,80}|escribió|ha scritto|escreveu|schreef.{0,80}) ?:$/i;

/** A lone "From: Gran" is a credit, and a subject may name the recipe. */
function withoutMailHeader(line: string, i: number, lines: readonly string[]): string {
  const isHeader = MAIL_HEADER.test(line) && [i - 1, i + 1].some(near => MAIL_HEADER.test(lines[near] ?? ''));
  return (isHeader && !/^subject/i.test(line)) || REPLY_LINE.test(line) ? '' : line;
}

function withoutHashtags(line: string): string {
  return line.includes(' #') && line.length < 3000 ? line.replace(TRAILING_HASHTAGS, '') : line;
}

/** The lines of pasted text, without what the mail program, chat app or Markdown put around them. */
export function readPastedText(text: string): SourceLine[] {
  const lines = decode(text, { scope: 'strict' })
    .split(LINE_END)
    .map(line => withoutHashtags(tidySpaces(line).replace(QUOTING, '').replace(CHAT_STAMP, '')));
  return readMarkdown(lines.map(withoutMailHeader));
}
