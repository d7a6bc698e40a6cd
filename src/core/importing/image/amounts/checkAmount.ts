import { unitAt } from '@/core/quantities/units';
import { sharedWidth } from '../geometry';
import { STRIP } from '../pixels/strips';
import type { Bitmap } from '../types';
import { FRACTIONS } from './glyphNetwork';
import { type SeenGlyph, seeGlyphs } from './glyphs';
import { inkSpans, type Span } from './glyphShape';

export interface Reading {
  text: string;
  confidence?: number;
  doubtful?: boolean;
}

/** What the pixels of one word show. */
interface Sight {
  glyphs: SeenGlyph[];
  spans: Span[];
}

const SURE = 0.9;
const WORD_SPACE = 0.34 * STRIP.capitals;
const COMMON_SHORT_WORD = /^(?:[Aa]|an|as|at|be|by|de|do|et|[Ii][fnst]|l[ae]|no|o[fnrz]|so|to|up)[.,]?$/;

const isFraction = ({ glyph }: SeenGlyph): boolean => FRACTIONS.includes(glyph);
const isUnitWord = (text: string): boolean => /^\p{L}{2}/u.test(text) && unitAt(text, 0) !== null;
const spell = (glyphs: SeenGlyph[]): string => glyphs.map(({ glyph }) => glyph).join('');

/** Whether a word could be a number or hide a fraction. Engines read ½ as "%", "14", "Ya" or "V2". */
export function maySpellAmount({ text, confidence = 1 }: Reading): boolean {
  if (/[^\p{L}.,:;()'’-]/u.test(text)) return true;
  if (isUnitWord(text)) return confidence < 0.4;
  if (COMMON_SHORT_WORD.test(text) && confidence > 0.8) return false;
  return text.replace(/[.,()]/g, '').length < 3 || /^\(?[YV]\p{L}?(?:-|$)/u.test(text) || confidence < 0.6;
}

/** A space where the print has one after `end`. Engines often lose the space after an amount. */
function spaceAfter(end: number, spans: Span[]): string {
  const next = spans.find(span => span.left >= end - 1);
  return next && next.left - end > WORD_SPACE ? ' ' : '';
}

/** The end of the engine's text that belongs to the glyphs after a fraction, as in "½-inch" or "¾cup". */
function suffixOf(text: string, end: number, spans: Span[]): string {
  const count = spans.filter(span => span.left >= end - 1).length;
  if (count === 0) return '';
  const tail = /(?:-\p{L}{2,}|cups?|tb?sp|t(?:ea|able)spoons?|oz|lbs?)\P{L}*$/iu.exec(text)?.[0];
  return spaceAfter(end, spans) + (count > 1 && tail ? tail : text.slice(-count));
}

function withFractions(word: Reading, { glyphs, spans }: Sight): Reading | null {
  const { text, confidence = 1 } = word;
  const fractions = glyphs.filter(isFraction);
  const end = fractions.at(-1)?.right;
  if (end === undefined) return null;
  const afterBracket = text.startsWith('(') && spans[0]!.right <= fractions[0]!.left ? spans[0]!.right : 0;
  const named = glyphs.filter(({ left }) => left < end && left >= afterBracket - 1);
  const unnamed = spans.filter(
    span => span.right < end && named.every(glyph => sharedWidth(glyph, span) <= 0),
  );
  const prefix = text.slice(0, unnamed.filter(span => span.left < named[0]!.left).length);
  const amount = named
    .map(({ glyph, left }, i) =>
      i > 0 && unnamed.some(span => span.left >= named[i - 1]!.right && span.right <= left)
        ? `-${glyph}`
        : glyph,
    )
    .join('');
  const suffix = suffixOf(text, end, spans);
  const chance = Math.min(...fractions.map(glyph => glyph.chance));
  // A fraction typed with a slash was read as it stands, and none stands inside a word.
  const isTyped =
    /^\(?\d\/\d/.test(text) && (chance < 0.99 || text.includes(amount.normalize('NFKD').replace('⁄', '/')));
  const isLetters =
    /\p{L}/u.test(prefix) || /^\p{L}?\p{Ll}{3}/u.test(text)
      ? !(suffix.startsWith('-') || unitAt(suffix.trim(), 0)) || chance < SURE
      : false;
  if (isTyped || isLetters || (isUnitWord(text) && !isUnitWord(suffix.trim())) || /[gz/]/.test(amount))
    return null;
  const isOdd = /[^(~]/.test(prefix) || /^[\d%]/.test(suffix) || /^0|\d\d/.test(amount);
  // Blurred old-style figures can look like small fractions.
  const isContested = /^[2356789]\.?$/.test(text) && confidence > 0.5;
  if (isContested && (chance < 0.995 || end - fractions[0]!.left < 0.7 * STRIP.capitals))
    return { ...word, doubtful: confidence < SURE };
  return {
    text: prefix + amount + suffix,
    confidence: isOdd || chance < SURE ? confidence : SURE,
    doubtful: isOdd || isContested || chance < SURE || named.some(glyph => glyph.chance < 0.6),
  };
}

/** Holds the digits that the engine read against those that the pixels show. */
function withDigits(word: Reading, { glyphs, spans }: Sight): Reading {
  const { text, confidence = SURE } = word;
  const [only] = glyphs;
  // Old-style figures and a bare 1 are often read as letters.
  if (
    only &&
    spans.length === 1 &&
    /^\d$/.test(spell(glyphs)) &&
    only.chance > 0.97 &&
    /^[^\daAIoOl&]{1,2}$/.test(text)
  ) {
    return { text: only.glyph, confidence: SURE, doubtful: only.glyph !== '1' };
  }
  const [, opening = '', number = '', rest = ''] = /^(\(?)(\d(?:[\d/.,-]*\d)?)(.*)$/.exec(text) ?? [];
  if (!number) return word;
  const digits = number.replace(/[.,-]/g, '');
  const shown = glyphs.filter(glyph => !opening || glyph.left >= spans[0]!.right - 1);
  const seen = spell(shown);
  const agreed = (fixed: string): Reading => ({
    text: opening + fixed,
    confidence: Math.max(confidence, SURE),
  });
  if (seen.startsWith(`${digits.slice(0, -1)}g`) && /\d9$/.test(number))
    return agreed(`${number.slice(0, -1)}g${rest.replace(/^g/, '')}`);
  if (seen.startsWith(`${digits.slice(0, -2)}0z`) && number.endsWith('02'))
    return agreed(`${number.slice(0, -2)}oz${rest}`);
  if (seen.startsWith(digits)) {
    // "1 15 oz can": even a 1 does not stand this far from the next figure.
    const isTwo = /^\d{2}/.test(number) && shown[1]!.left - shown[0]!.right > 1.6 * WORD_SPACE;
    return agreed(
      (isTwo ? number.replace(/^./, '$& ') : number) +
        (/^\p{L}{2}/u.test(rest) ? spaceAfter(shown[digits.length - 1]!.right, spans) : '') +
        rest,
    );
  }
  const isContradicted =
    seen.length >= digits.length &&
    [...digits].some((digit, i) => seen[i] !== digit && shown[i]!.chance > SURE);
  return { ...word, doubtful: confidence < (isContradicted ? 0.96 : 0.7) };
}

/** Reads a word's amount again from its pixels, since the browser's engine has no fraction glyphs at all. */
export function checkAmount(word: Reading, strip: Bitmap, span: Span): Reading {
  const spans = inkSpans(strip).filter(
    ink => sharedWidth(ink, span) > Math.min(0.4 * (ink.right - ink.left), STRIP.capitals / 3),
  );
  if (spans.length === 0) return word;
  const sight = { spans, glyphs: seeGlyphs(strip, { left: spans[0]!.left, right: spans.at(-1)!.right }) };
  return withFractions(word, sight) ?? withDigits(word, sight);
}
