import { readClues } from '@/core/importing/text/clues';
import { readHeading } from '@/core/importing/text/headings';
import { stripMarker } from '@/core/importing/text/markers';
import { declaresSection } from '@/core/importing/text/sections';
import { DISH_PARTS } from '@/core/importing/text/vocabulary/kitchenWords';
import { wordsOf } from '@/core/importing/text/words';
import type { ImportedLine } from '@/core/importing/types';
import { LIMITS } from '@/core/model';
import { entriesOf, fitsHeading, headingLine } from '../lists';
import { isNode, type SchemaNode } from './jsonLd';
import { markupLine, markupLines, markupParagraphs, plainValue } from './markupText';

interface Entry {
  text: string;
  /** A step's own name, or the name of a section that has no text. */
  name: string;
}

const DEEPEST_SECTION = 8;
/** An object with none of these is a list that was written with numbers for keys. */
const NODE_KEYS = ['@type', '@id', '@value', 'type', 'text', 'name', 'description'];
const THIRDS: Record<string, string> = { 33: '⅓', 67: '⅔' };
/** "Step 3", "instruction 0", "2". */
const COUNTING_NAME = /^\P{N}{0,12}\d+\P{L}*$/u;

function entryText(node: SchemaNode): string {
  const text = plainValue(node.text) || plainValue(node.description) || plainValue(node['@value']);
  if (text) return text;
  // An ingredient may come in parts, as a PropertyValue does.
  const amount = node.value ?? node.amount ?? node.quantity;
  return [amount, node.unitText ?? node.unit, node.name ?? node.ingredient].map(plainValue).join(' ');
}

function collectEntries(value: unknown, entries: Entry[] = [], depth = 0): Entry[] {
  if (depth > DEEPEST_SECTION || entries.length > LIMITS.linesPerList) return entries;
  if (typeof value === 'string') entries.push({ text: value, name: '' });
  else if (Array.isArray(value)) for (const item of value) collectEntries(item, entries, depth + 1);
  else if (isNode(value)) {
    const children = value.itemListElement ?? value.steps ?? value.step ?? value.ingredients ?? value.item;
    const name = plainValue(value.name);
    if (children && (value['@type'] !== 'HowToStep' || !value.text)) {
      entries.push({ text: '', name });
      collectEntries(children, entries, depth + 1);
    } else if (NODE_KEYS.some(key => key in value)) {
      entries.push({ text: entryText(value), name: value.text === name ? '' : name });
    } else collectEntries(Object.values(value), entries, depth + 1);
  }
  return entries;
}

/** A name heads its lines, unless it only counts them, repeats their opening or says "Instructions". */
function headingOf({ name }: Entry, text: string): ImportedLine[] {
  const heading = name && (!text || fitsHeading(name)) ? markupLine(name) : '';
  if (!heading || COUNTING_NAME.test(heading)) return [];
  const repeats = text.toLowerCase().includes(heading.toLowerCase().replace(/[.…]{1,3}$/, ''));
  return repeats || readHeading(heading)?.exact ? [] : [headingLine(stripMarker(heading).text)];
}

/** Markup has no place for headings, so "For the sauce" is slipped in as a line like any other. */
function withSlippedHeadings(lines: readonly ImportedLine[]): ImportedLine[] {
  const opening = lines[0]?.text ?? '';
  const namesList = /^\D{1,30}$/.test(opening) && readHeading(opening)?.exact;
  const list = lines.slice(namesList ? 1 : 0);
  return list.map((line, i) => {
    const { text } = line;
    const next = list[i + 1]?.text;
    if (!next || text.length > 40 || !/^\p{Lu}[^,:(\p{N}]*$/u.test(text)) return line;
    const isCapitals = !/\p{Ll}/u.test(text) && text.length > 3 && /^\p{N}.*\p{Ll}/u.test(next);
    return isCapitals || declaresSection(readClues({ text, marker: null, width: text.length }))
      ? headingLine(text)
      : line;
  });
}

/** Recipe cards put brackets around a remark that has its own: "rice ((cooked))", "onion (, diced)". */
function withoutDoubledBrackets(text: string): string {
  if (!text.includes('(')) return text;
  return text
    .replace(/\( /g, '(')
    .replace(/ \)/g, ')')
    .replace(/\((\([^()]*\))\)/g, '$1')
    .replace(/ ?\(, ?((?:[^()]|\([^()]*\)){0,300})\)/g, ', $1')
    .replace(/ ?\(\)/g, '');
}

/** Amounts as a program printed them: "2.0 eggs", "0.33333334 cup". */
function withPlainAmount(text: string): string {
  return text.replace(/^\d+\.(?:0|\d{5,})(?= )/, written => {
    const [whole, decimals = ''] = Number(written).toFixed(2).split('.');
    const third = THIRDS[decimals];
    return third ? `${Number(whole) || ''}${third}` : String(Number(`${whole}.${decimals}`));
  });
}

/** Where later sections have headings, a first line such as "Shortcrust dough" is one too. */
function withFirstHeading(list: ImportedLine[]): ImportedLine[] {
  const [first, ...rest] = list;
  if (!first || /[\p{N}:,]/u.test(first.text) || entriesOf(rest).length === rest.length) return list;
  const namesPart = fitsHeading(first.text) && DISH_PARTS.has(wordsOf(first.text).at(-1) ?? '');
  return namesPart ? [headingLine(first.text), ...rest] : list;
}

export function schemaIngredients(value: unknown): ImportedLine[] {
  const entries = collectEntries(value);
  const ingredients = entries.flatMap(entry => {
    if (!entry.text) return headingOf(entry, '');
    const parts = /[\n\r<&\\]/.test(entry.text) ? markupLines(entry.text) : [markupLine(entry.text)];
    // A break may part two ingredients, or only an amount from its food.
    const isSeveral =
      parts.length > 1 &&
      (entries.length <= 2 || parts.filter(part => /^\p{N}.* \p{L}{3}/u.test(part)).length > 1);
    const lines = isSeveral ? parts : [parts.join(' ')];
    return lines.flatMap(line => {
      const { text, marker } = stripMarker(line);
      // "2. dl milk" is an amount, as lists of ingredients are not numbered.
      const whole = withPlainAmount(withoutDoubledBrackets(marker === 'number' ? line : text));
      return /[\p{L}\p{N}]/u.test(whole) ? { text: whole.replace(/ ?,$/, '') } : [];
    });
  });
  return withFirstHeading(withSlippedHeadings(ingredients));
}

export function schemaSteps(value: unknown): ImportedLine[] {
  const entries = collectEntries(value);
  const isSplit = entries.filter(entry => entry.text).length > 2;
  const steps = entries.flatMap(entry => {
    const paragraphs = isSplit ? [markupLine(entry.text)] : markupParagraphs(entry.text);
    const texts = paragraphs.map(text => stripMarker(text).text).filter(text => /\p{L}/u.test(text));
    return [...headingOf(entry, texts.join(' ')), ...texts.map(text => ({ text }))];
  });
  return withSlippedHeadings(steps);
}
