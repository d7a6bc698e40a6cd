import { isFood } from '@/core/importing/text/likeness';
import { wordSet, wordsOf } from '@/core/importing/text/words';
import { DIGITS } from '@/core/quantities/numbers';
import { unitAt } from '@/core/quantities/units';
import type { Word } from '../layout/phrases';

const ENDS_IN_NUMBER = new RegExp(`[${DIGITS}]$`);
const STARTS_WITH_FRACTION = /^(?:\d\/\d|[¼-¾⅐-⅞])/;
const SIZES = wordSet('large medium small whole ripe red green');
const HAS_NUMBER = new RegExp(`[${DIGITS}]`);
/** What engines make of a bullet. */
const FALSE_BULLET = /^(?:[e«»©®°¢·.=>*+~0]|\[[\]J1]?|[LC][\]J]|[oOQD](?= [\p{Lu}\p{N}]))(?= \S)/u;
/** Tesseract sometimes opens a line with a quote that is not there. */
const STRAY_QUOTE = /^‘(?!cup|t[bs]|teasp|tablesp)\p{L}[^’']*$/u;
const GLUED_CHECKBOX = /^0(?=[1-9%¼-¾⅐-⅞][\d/]*$)/;
/** What engines make of a fraction glyph. */
const FALSE_FRACTION = /^\(?\d?(?:[%¥$}{]|[YV][\da-z]?$|\/(?!\d))|^\/|^\d?1[2348]$|^\d?34$/;

/** Misreadings that spell nothing, so they are safe to put right anywhere. */
const MISSPELLINGS: [RegExp, string][] = [
  [/(^|[\d(¼-¾])([Tt])h(sps?|s|l)\b/, '$1$2b$3'],
  [/(^|[\d(¼-¾])[I|](bs?)\b/, '$1l$2'],
  [/(^|[\d(¼-¾])1(bs?)\b/, '$1l$2'],
  [/(^|[\d(¼-¾-])0[zZ]\b/, '$1oz'],
  [/^§(?=$|[-–\d])/, '5'],
  [/^02(?=[/).,]|$)/, 'oz'],
  [/^([Ii][tnf]|of|to|on)(is|it|a|the)(?=[.,]?$)/, '$1 $2'],
  [/(^|\d)m[1I|]\b/, '$1ml'],
  [/^€(?=\p{Ll}{2})/u, 'e'],
  [/^(\p{L}*?)(?:o0|0o|0)(?=(?!oz)\p{Ll}{2,}\W*$)/u, '$1o'],
  [/(?<=^\p{L}\p{Ll}+)1(?=\p{Ll}*\W*$)/u, 'l'],
];
/** No recipe asks for eleven halves: the space in "1 1/2" was lost. */
const RUN_TOGETHER = /^(\(?[1-9])([1-7]\/[2348])(?!\d)/;

const isUnit = (text = ''): boolean => unitAt(text, 0) !== null;

/** "8oog" and "l/2": letters among figures. */
function repairFigures(text: string): string {
  const [, opening, figures, rest] =
    /^(\(?)([\dOolI|][\dOolI|/.,-]*?)((?:k?g|[mcd]?l|oz|lbs?|°.*)?[.,;)]*)$/.exec(text) ?? [];
  if (
    !figures ||
    /^[Oo]/.test(figures) ||
    !(/\d/.test(figures) || (/^[lI](?:O|[Oo]{2,})$/.test(figures) && /^[gm°]/.test(rest!)))
  )
    return text;
  return opening + figures.replace(/[Oo]/g, '0').replace(/[lI|]/g, '1') + rest;
}

const isCountable = (word: string): boolean =>
  isFood(word) || SIZES.has(word) || (word.length > 2 && isUnit(word));

/** A stroke that stands for 1: "l cup", "I onion", "legg". */
function repairOne(text: string, before: string | undefined, after: string[]): string {
  const opensLine = before === undefined || before === '•';
  const [, one, stroked = ''] = /^(1 ?)?([lI]\p{L}{3}.*)$/u.exec(text) ?? [];
  const [whole = ''] = wordsOf(stroked);
  if (!isCountable(whole) && isCountable(whole.slice(1))) {
    if (opensLine || one) return `1 ${stroked.slice(1)}`;
    if (before === '1') return stroked.slice(1);
  }
  if (before && ENDS_IN_NUMBER.test(before)) return text === '¢' ? 'c' : text;
  const [next = ''] = wordsOf(after.join(' '));
  if (!/^[lI|!\]irtT]$/.test(text) || !next || (text === 'I' && next === 'can')) return text;
  const isCounted =
    /[l|]/.test(text) || (text === 'I' && (isCountable(next) || STARTS_WITH_FRACTION.test(after[0]!)));
  return (opensLine && isCounted) || isUnit(after[0]) ? '1' : text;
}

/** Whether a word stands where an amount does, and is none or an unlikely one. */
function isSuspect(text: string, next: string | undefined, opensLine: boolean): boolean {
  if (opensLine && /^(?:[%¥]|['"‘“](?:cup|t[bs]|teasp|tablesp))/.test(text)) return true;
  if (!isUnit(next)) return false;
  if (/^\d+$/.test(text))
    return FALSE_FRACTION.test(text) && /^(?:cup|tsp|teaspoon|tbs|tablespoon)/i.test(next!) && text !== '12';
  if (FALSE_FRACTION.test(text)) return true;
  return (
    opensLine &&
    text.length < 3 &&
    !HAS_NUMBER.test(text) &&
    !/^(?:an?|un|[•–—-])$/i.test(text) &&
    /^\p{L}{2}/u.test(next!) &&
    unitAt(next!, 0)?.kind !== 'piece'
  );
}

/** Repairs a row where its context leaves no doubt, and marks the amounts that stay doubtful. */
export function repairWords(words: Word[]): Word[] {
  const texts = words
    .map(({ text }, i) => (i === 0 ? text.replace(GLUED_CHECKBOX, '• ') : text))
    .map(text =>
      repairFigures(
        MISSPELLINGS.reduce((fixed, [wrong, right]) => fixed.replace(wrong, right), text),
      ).replace(RUN_TOGETHER, '$1 $2'),
    );
  if (FALSE_BULLET.test(texts.join(' '))) texts[0] = '•';
  if (STRAY_QUOTE.test(texts.join(' ')) && words[0]!.confidence < 0.9) texts[0] = texts[0]!.slice(1);
  return words.map((word, i) => {
    const text = repairOne(texts[i]!, texts[i - 1], texts.slice(i + 1, i + 3));
    const opensLine = i === (texts[0] === '•' ? 1 : 0);
    // A step's number is dropped from the draft, so it does no harm if misread.
    const isStepNumber = i === 0 && /^\d{1,2}[.)]$/.test(text);
    const lacksAmount =
      opensLine && (i === 1 || word.confidence < 0.4) && /^(?:cups?|tb?sp|oz|lbs?)\b/i.test(text);
    return {
      ...word,
      text,
      doubtful:
        !isStepNumber &&
        (word.doubtful || text.startsWith('• ') || lacksAmount || isSuspect(text, texts[i + 1], opensLine)),
    };
  });
}
