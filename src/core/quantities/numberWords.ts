import { endOf, wordAt, wordTable } from './scan';

interface SpelledNumber {
  end: number;
  value: number;
}

// English, French, German, Spanish, Italian, Portuguese and Dutch.
const WHOLES = wordTable([
  [1, 'a an one un une ein eine einen einem einer uno una um uma een één'],
  [1.5, 'anderthalb eineinhalb anderhalf anderhalve'],
  [2, 'two deux zwei dos due dois duas twee'],
  [2.5, 'zweieinhalb'],
  [3, 'three trois drei tres tre três drie'],
  [4, 'four quatre vier cuatro quattro quatro'],
  [5, 'five cinq fünf cinco cinque vijf'],
  [6, 'six sechs seis sei zes'],
  [7, 'seven sept sieben siete sette sete zeven'],
  [8, 'eight huit acht ocho otto oito'],
  [9, 'nine neuf neun nueve nove negen'],
  [10, 'ten dix zehn diez dieci dez tien'],
  [11, 'eleven onze elf undici'],
  [12, 'twelve douze zwölf doce dodici doze twaalf'],
  [13, 'thirteen'],
  [14, 'fourteen'],
  [15, 'fifteen quinze fünfzehn quindici vijftien'],
  [16, 'sixteen'],
  [17, 'seventeen'],
  [18, 'eighteen'],
  [19, 'nineteen'],
  [20, 'twenty vingt zwanzig veinte venti vinte twintig'],
  [30, 'thirty trente dreißig treinta trenta trinta dertig'],
  [40, 'forty quarante vierzig cuarenta quaranta quarenta veertig'],
  [50, 'fifty cinquante fünfzig cincuenta cinquanta cinquenta vijftig'],
  [60, 'sixty'],
  [90, 'ninety'],
]);

const PARTS = wordTable([
  [1 / 2, 'half demi demie halb halbe halber halbes halben medio media mezzo mezza mezz meio meia halve'],
  [1 / 3, 'third thirds tiers drittel tercio tercios terzo terzi terço'],
  [1 / 4, 'quarter quarters fourth fourths viertel cuarto cuartos quarto quarti kwart'],
  [1 / 8, 'eighth eighths achtel'],
]);

const JOINT = /[\s-]/y;
const TENS_JOINT = /[\s-](?:(?:et|y|e)[\s-])?/iy;
const AND = /\s(?:and|&|et|und|y|e|en)\s/iy;
// In French only, where "un quart d'heure" is no measure of milk.
const FRENCH_QUARTER = /quarts?(?=\sd[e'’])/iy;

function wordValue(
  table: ReadonlyMap<string, number>,
  text: string,
  start: number | null,
): SpelledNumber | null {
  if (start === null) return null;
  const word = wordAt(text, start);
  const value = table.get(word);
  return value === undefined ? null : { end: start + word.length, value };
}

function partAt(text: string, start: number | null): SpelledNumber | null {
  const end = start === null ? null : endOf(FRENCH_QUARTER, text, start);
  return end === null ? wordValue(PARTS, text, start) : { end, value: 1 / 4 };
}

/** "half", "a quarter", "two-thirds", "eine halbe". */
function fractionAt(text: string, start: number): SpelledNumber | null {
  const count = wordValue(WHOLES, text, start);
  if (!count) return partAt(text, start);
  const part = partAt(text, endOf(JOINT, text, count.end));
  // "Two half-pound steaks" are two steaks.
  if (!part || count.value * part.value >= 1) return null;
  return { end: part.end, value: count.value * part.value };
}

/** The "and a half" that follows a number or its unit. */
export function addedFractionAt(text: string, start: number): SpelledNumber | null {
  const afterAnd = endOf(AND, text, start);
  return afterAnd === null ? null : fractionAt(text, afterAnd);
}

/** A number in words that starts exactly at `start`. "A" and "an" count as one. */
export function spelledNumberAt(text: string, start: number): SpelledNumber | null {
  const fraction = fractionAt(text, start);
  if (fraction) return fraction;
  const whole = wordValue(WHOLES, text, start);
  if (!whole || whole.value < 20) return whole;
  const ones = wordValue(WHOLES, text, endOf(TENS_JOINT, text, whole.end));
  return ones && ones.value < 10 ? { end: ones.end, value: whole.value + ones.value } : whole;
}
