import { addedFractionAt } from './numberWords';
import { afterRangeJoint, DIGITS, numberAt, rangeAt } from './numbers';
import { endOf, matchAt, startsAt, wordAt, wordTable } from './scan';

export interface Duration {
  start: number;
  end: number;
  seconds: number;
}

const MINUTE = 60;
const HOUR = 3600;

const TIME_WORDS = wordTable([
  [
    1,
    'sec secs second seconds seconde secondes sek sekunde sekunden seg segundo segundos secondo secondi seconden',
  ],
  [MINUTE, 'min mins mn minute minutes minuten minuto minutos minuti minuut minuutje minuutjes'],
  [15 * MINUTE, 'kwartier kwartiertje viertelstunde'],
  [45 * MINUTE, 'dreiviertelstunde'],
  [30 * MINUTE, 'halfuur halfuurtje'],
  [HOUR, 'h hr hrs hour hours heure heures std stunde stunden hora horas ora ore uur uren uurtje'],
]);

const MENTIONS_TIME = /min|mn|se[ckg]|h(?:\b|\d|r|our|eure|ora)|std|stunde|or[ae]\b|uur|uren|kwartier/i;
const WORD_OR_NUMBER = new RegExp(String.raw`\p{L}+|(?<![\p{L}\d])\.\d+|[${DIGITS}]+`, 'gu');
const BEFORE_UNIT =
  /\s{0,2}[-‐‑–+'’]?\s?(?:(?:more|further|additional|extra|full|good|weitere|bonnes?|of an?|an?|de)\s|d['’])?/iy;
const ABBREVIATION_DOT = /(?<=\b(?:hrs?|std|min))\./iy;
const BEFORE_SMALLER_PART = /,?\s{0,2}(?:(?:and|&|et|und|y|e|en)\s)?/iy;
const BARE_MINUTES = /\s?([0-5]\d)(?![\d°%]|[.,]\d|\s?(?:g|ml|cm|°))/y;
const CLOCK = /(\d{1,2}):([0-5]\d)\s?(\p{L}+)/uy;
const OR_TWO = /\sor\stwo\b/iy;

interface Part extends Duration {
  unitSeconds: number;
}

/** "1:30 hours", "2:30 min". */
function clockAt(text: string, start: number): Part | null {
  const [written, large, small, word = ''] = matchAt(CLOCK, text, start) ?? [];
  const unitSeconds = TIME_WORDS.get(word.toLowerCase());
  if (!written || !unitSeconds) return null;
  const seconds = (Number(large) + Number(small) / 60) * unitSeconds;
  return { start, end: start + written.length, seconds, unitSeconds };
}

/** One number or range with its unit. */
function partAt(text: string, start: number): Part | null {
  const number = rangeAt(text, start)?.at(-1);
  if (!number) return null;
  const unitStart = endOf(BEFORE_UNIT, text, number.end) ?? number.end;
  const word = wordAt(text, unitStart);
  const unitSeconds = TIME_WORDS.get(word);
  const isArticle = number.value === 1 && wordAt(text, number.start) !== '';
  // "A second bowl" takes no time.
  if (!unitSeconds || (unitSeconds === 1 && isArticle)) return null;
  const end = unitStart + word.length;
  const orTwoEnd = isArticle ? endOf(OR_TWO, text, end) : null;
  if (orTwoEnd !== null) return { start, end: orTwoEnd, seconds: 2 * unitSeconds, unitSeconds };
  const added = addedFractionAt(text, end);
  // In "an hour and half the stock", the half is not time.
  const isAdded = added && !startsAt(/\s(?:of\s)?(?:the|an?)\s|\sof\s/iy, text, added.end);
  const value = number.value + (isAdded ? added.value : 0);
  return { start, end: isAdded ? added.end : end, seconds: value * unitSeconds, unitSeconds };
}

/** "1 hour 30 minutes" and "1h30" are one length of time. */
function lengthAt(text: string, start: number): Duration | null {
  let total = clockAt(text, start) ?? partAt(text, start);
  while (total) {
    const afterUnit = endOf(ABBREVIATION_DOT, text, total.end) ?? total.end;
    const next = partAt(text, endOf(BEFORE_SMALLER_PART, text, afterUnit) ?? afterUnit);
    if (!next || next.unitSeconds >= total.unitSeconds || next.seconds >= total.unitSeconds) break;
    total = { ...next, start, seconds: total.seconds + next.seconds };
  }
  if (total?.unitSeconds !== HOUR || !/(?:\bh|\dh|heures?)$/i.test(text.slice(start, total.end)))
    return total;
  const minutes = matchAt(BARE_MINUTES, text, total.end);
  if (!minutes) return total;
  return { start, end: total.end + minutes[0].length, seconds: total.seconds + Number(minutes[1]) * MINUTE };
}

function durationAt(text: string, start: number): Duration | null {
  const low = lengthAt(text, start);
  if (!low) return null;
  const next = afterRangeJoint(text, low.end);
  const high = next === null ? null : lengthAt(text, next);
  const { end, seconds } = high && high.seconds > low.seconds ? high : low;
  return { start, end, seconds: Math.round(seconds) };
}

/** Every length of time in a text, in order. A range gives its upper end. */
export function findDurations(text: string): Duration[] {
  const durations: Duration[] = [];
  if (!MENTIONS_TIME.test(text)) return durations;
  let from = 0;
  for (const { index } of text.matchAll(WORD_OR_NUMBER)) {
    if (index < from) continue;
    const number = numberAt(text, index);
    if (!number) continue;
    const duration = durationAt(text, index);
    if (duration && duration.seconds > 0) durations.push(duration);
    from = (duration ?? number).end;
  }
  return durations;
}
