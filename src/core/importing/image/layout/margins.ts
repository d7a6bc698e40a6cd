import { readFacts } from '@/core/importing/text/facts';
import { readHeading } from '@/core/importing/text/headings';
import { openingAmount } from '@/core/importing/text/likeness';
import { endsSentence } from '@/core/importing/text/words';
import { sharedWidth } from '../geometry';
import type { PrintedPage } from '../types';
import { bodySize, groupByRow, joinRow, type Phrase } from './phrases';

const PAGE_NUMBER = /^[-–—•· ]*(?:page |p\. ?)?\d{1,4}(?: ?(?:of|\/) ?\d{1,3})?[-–—•·. ]*$/i;
const STATUS = /(?:^| )(?:\d{1,2}[:.]\d\d(?: ?[ap]m)?|\d{1,3} ?%|[345]G|LTE)(?: |$)/i;
const ADDRESS =
  /^(?:\S{1,2} ){0,3}(?:https?:\/\/)?[\w-]{2,}(?:\.[\w-]+)*\.[a-z]{2,}(?:\/\S*)?(?: \S{1,2}){0,3}$/;

const isLegible = ({ text, confidence }: Phrase): boolean => confidence > 0.7 && /\p{L}{3}/u.test(text);

/** Drops what the engine made of pictures, icons and the page's edge. On a page with little else, all is kept. */
export function dropNoise(phrases: Phrase[]): Phrase[] {
  const legible = phrases.filter(isLegible);
  if (legible.length < 3) return phrases.filter(phrase => /[\p{L}\p{N}]/u.test(phrase.text));
  const body = bodySize(legible);
  return phrases.filter(phrase => {
    if (isLegible(phrase)) return true;
    if (!/[\p{L}\p{N}•&–-]/u.test(phrase.text)) return false;
    const isNear = (other: Phrase, across: number, down: number): boolean =>
      sharedWidth(phrase, other) > -across * body && Math.abs(phrase.bottom - other.bottom) < down * body;
    const isBodySized = phrase.size > 0.7 * body && phrase.size < 1.45 * body;
    if (phrase.text.length < 4) {
      // The edge of the page reads as a stroke.
      if (
        /^[1lI]$/.test(phrase.text) &&
        !legible.some(other => other.left > phrase.left && isNear(other, 12, 0.6))
      ) {
        return (
          phrase.confidence > 0.85 &&
          phrases.some(other => other !== phrase && other.confidence > 0.7 && isNear(other, 0, 3))
        );
      }
      const isSure =
        (phrase.confidence > 0.75 || phrase.words[0]!.doubtful) && /\p{N}|\p{L}{2}/u.test(phrase.text);
      if (isSure && phrase.size > 0.5 * body && legible.some(other => isNear(other, 35, 0.9))) return true;
      return isBodySized && legible.some(other => isNear(other, 5, 0.5) || (isSure && isNear(other, 0, 2.6)));
    }
    const isInText = isBodySized && legible.some(other => isNear(other, 0, 3) || isNear(other, 5, 0.5));
    return phrase.confidence > (isInText ? 0.15 : /\p{L}{4}/u.test(phrase.text) ? 0.42 : 0.75);
  });
}

/** A phone's status bar, a browser's address bar or an app's tab bar. */
function isPhoneBar(row: Phrase[], page: PrintedPage): boolean {
  const { text, words } = joinRow(row);
  const y = words[0]!.region.y;
  if ((y < 0.15 || y > 0.85) && ADDRESS.test(text)) return true;
  if (y < 0.05) return STATUS.test(text) && !/\p{Ll}{4}.* \p{Ll}{3}/u.test(text);
  const isSpread =
    row.length > 2 && row.every(phrase => phrase.words.length < 3 && !/^\p{Ll}{2}/u.test(phrase.text));
  return y > 0.88 && page.height > 1.5 * page.width && (isSpread || !/\p{L}{2}/u.test(text));
}

/** A page number, or the name of the book or chapter, set apart from the text at its head or foot. */
function isRunningHead(
  row: Phrase[],
  neighbour: Phrase[] | undefined,
  body: number,
  largest: number,
): boolean {
  if (!neighbour) return false;
  const { text, size, bottom, words } = joinRow(row);
  if (Math.abs(bottom - neighbour[0]!.bottom) < 2.4 * body) return false;
  if (PAGE_NUMBER.test(text)) return true;
  if (words.length > 10 || readHeading(text)?.exact || readFacts(text)) return false;
  if (row.length > 1 && [row[0]!, row.at(-1)!].some(end => PAGE_NUMBER.test(end.text)))
    return size < 1.2 * body && openingAmount(text) !== 'measured';
  if (endsSentence(text) || openingAmount(text) === 'measured') return false;
  return size < 0.85 * body || (!/\p{Ll}/u.test(text) && largest > 1.2 * size && size < 1.15 * body);
}

/** Drops what surrounds the recipe at the top and bottom of a page or screen. */
export function dropMargins(phrases: Phrase[], page: PrintedPage): Phrase[] {
  const body = bodySize(phrases);
  const largest = Math.max(...phrases.map(phrase => phrase.size));
  const all = groupByRow(phrases);
  const rows = all.filter(row => all.length < 4 || !isPhoneBar(row, page));
  if (isRunningHead(rows[0] ?? [], rows[1], body, largest)) rows.shift();
  if (isRunningHead(rows.at(-1) ?? [], rows.at(-2), body, largest)) rows.pop();
  return rows.flat();
}
