import { LIMITS } from '@/core/model';
import { type Page, type PageElement, textOf } from '../page/page';
import { isRecipeType, type SchemaNode } from './jsonLd';

/** The properties that are read, and how many values of each. */
const MOST_VALUES = new Map([
  ...'recipeIngredient ingredients ingredient recipeInstructions instructions itemListElement'
    .split(' ')
    .map(name => [name, LIMITS.linesPerList] as const),
  ...'name text description url image recipeYield yield prepTime cookTime'
    .split(' ')
    .map(name => [name, 1] as const),
]);

function valueOf(page: Page, element: PageElement, name: string): string {
  const { content, datetime, src, href, 'data-src': lazySrc } = element.attributes;
  if (name === 'image' || name === 'url') return content ?? lazySrc ?? src ?? href ?? '';
  return content || datetime || textOf(page, element);
}

/** An element may have several names, and RDFa puts a vocabulary before each. */
function propertyNames({ attributes: { itemprop, property } }: PageElement): string[] {
  const names = (itemprop ?? property)?.trim().split(/\s+/, 4) ?? [];
  return names.map(name => name.split(/[:/]/).at(-1) ?? '').filter(name => MOST_VALUES.has(name));
}

/** The page's recipes in microdata or RDFa, in the shape of JSON-LD. */
export function findAttributeRecipes(page: Page): SchemaNode[] {
  const recipes: SchemaNode[] = [];
  const open: { node: SchemaNode; end: number }[] = [];
  /** Where each property's latest element ends. One inside it only repeats its text. */
  const readUntil = new Map<string, number>();
  for (const element of page.elements) {
    while ((open.at(-1)?.end ?? Infinity) <= element.index) open.pop();
    const owner = open.at(-1)?.node;
    const { itemtype, typeof: rdfaType, itemscope } = element.attributes;
    const type = itemtype ?? rdfaType ?? itemscope;
    const node = type === undefined ? null : { '@type': type.trim() };
    if (node) open.push({ node, end: element.end });
    if (node && isRecipeType(node['@type'])) recipes.push(node);
    else if (owner) {
      for (const name of propertyNames(element)) {
        const values = (owner[name] ??= []) as unknown[];
        const isRepeat = !node && element.index < (readUntil.get(name) ?? 0);
        if (isRepeat || values.length === MOST_VALUES.get(name)) continue;
        if (!node) readUntil.set(name, element.end);
        values.push(node ?? valueOf(page, element, name));
      }
    }
  }
  return recipes;
}
