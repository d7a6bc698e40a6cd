import { openingAmount, readTraits, type Traits } from './likeness';
import { INGREDIENT_HEADINGS } from './vocabulary/headingPhrases';
import { wordsOf } from './words';

/** A sentence that lists ingredients, cut up. */
export interface ItemRun {
  /** What leads up to the list: a name, or "for the sauce you need". */
  before: string;
  items: string[];
  /** Instructions that follow in the same sentence. */
  after: string;
}

/** A comma, semicolon or plus outside brackets and numbers. */
const SEPARATOR = /(?:[,;](?!\d)|(?<!\d),| \+| [|•·] ) ?(?![^()]{0,60}\))/g;
const AND = / (?:and|&|et|und|y|e|en) (?![^()]{0,60}\))/g;
const LEADING_AND = /^(?:and|&|plus|et|und|y|e|en) /i;
const LEAD_IN =
  /\b(?:need(?: is| are)?|take|it['’]?s(?: just| only)?|faut|brauchst|braucht|nehme|necesitas|servono|precisa de|nodig):? |: | [-–—] /gi;
const LONGEST_LEAD_IN = 120;
const LONGEST_PIECE = 300;

interface Piece extends Traits {
  text: string;
  start: number;
}

function piecesOf(text: string): Piece[] {
  let start = 0;
  return [...text.matchAll(SEPARATOR), null].flatMap(cut => {
    const [from, written] = [start, text.slice(start, cut?.index).trim()];
    start = cut ? cut.index + cut[0].length : text.length;
    const bare = written.replace(LEADING_AND, '').replace(/\.$/, '');
    return bare ? [{ ...readTraits(bare), text: bare, start: from }] : [];
  });
}

/** "2 eggs and a cup of milk" is two items, but "salt and pepper" and "one and a half cups" are one each. */
function splitAtAnd(item: string): string[] {
  for (const { index, 0: joint } of item.matchAll(AND)) {
    const [left, right] = [item.slice(0, index), item.slice(index + joint.length)];
    const [first, second] = [readTraits(left), readTraits(right)];
    const isWhole = first.namesFood || first.words.length > 2;
    if (isWhole && (second.amount || (first.amount && second.namesFood))) return [left, ...splitAtAnd(right)];
  }
  return [item];
}

/** "1 lb beef 1 onion 2 cans beans" has lost its commas. */
function splitAtAmounts(text: string): string[] {
  const items = text.split(/(?<=\p{L}{3})(?<! (?:and|plus|about|into|for|from|with)) (?=\p{N})(?![^()]*\))/u);
  return items.length > 2 && items.every(openingAmount) ? items : [text];
}

/** "finely chopped" and "at room temperature" belong to the item before them. */
function isRemark({ amount, namesFood, words }: Piece): boolean {
  return (
    !amount &&
    !namesFood &&
    /^(?:\p{L}+(?:ed|ly)|at|as|cut|to|for|or|optional|beaten|divided|plus)$/u.test(words[0] ?? '')
  );
}

/** The items of a list written on one line, and whatever instructions follow them. */
export function splitItems(text: string): Omit<ItemRun, 'before'> {
  const items: string[] = [];
  for (const piece of piecesOf(text)) {
    if (items.length > 0 && isRemark(piece)) items.push(`${items.pop()}, ${piece.text}`);
    else if (piece.commands || piece.words[0] === 'then')
      return { items, after: text.slice(piece.start).trim() };
    else if (piece.text.length > LONGEST_PIECE) items.push(piece.text);
    else items.push(...splitAtAmounts(piece.text).flatMap(splitAtAnd));
  }
  return { items, after: '' };
}

function isList(items: readonly string[], isAnnounced: boolean): boolean {
  const traits = items.map(readTraits);
  const amounts = traits.filter(item => item.amount).length;
  const likely = traits.filter(
    item => (item.amount || item.namesFood) && item.ingredient > 0 && item.words.length <= 10,
  ).length;
  if (traits.some(item => item.step > 1)) return false;
  return (
    (amounts >= 2 && likely >= items.length / 2) ||
    (likely >= (isAnnounced ? 2 : 3) && likely >= items.length * 0.6)
  );
}

/** Reads a sentence such as "You need 2 eggs, a cup of flour and some milk" as a list, if it is one. */
export function readItemRun(sentence: string): ItemRun | null {
  const firstComma = sentence.search(/,(?! ?\p{L}+ (?:\p{L}+ )?need)/u);
  const opening = sentence.slice(0, Math.min(LONGEST_LEAD_IN, firstComma < 0 ? Infinity : firstComma));
  const leadIn = openingAmount(sentence) === 'measured' ? undefined : [...opening.matchAll(LEAD_IN)].at(-1);
  const start = leadIn ? leadIn.index + leadIn[0].length : 0;
  const { items, after } = splitItems(sentence.slice(start));
  if (!isList(items, start > 0)) return null;
  const before = sentence.slice(0, start).trim();
  const isMereLeadIn =
    /^(?:take|it['’]?s|its)\b/i.test(before) || INGREDIENT_HEADINGS.has(wordsOf(before).join(' '));
  return { before: isMereLeadIn ? '' : before, items, after };
}
