import { LIMITS } from '@/core/model';
import { isRecipeType, type SchemaNode } from './jsonLd';
import { type Page, type PageElement, textOf } from './page';

const LISTS = new Set([
  'recipeIngredient',
  'ingredients',
  'ingredient',
  'recipeInstructions',
  'instructions',
  'itemListElement',
]);

function valueOf(page: Page, element: PageElement, name: string): string {
  const { content, datetime, src, href, 'data-src': lazySrc } = element.attributes;
  if (name === 'image') return content ?? lazySrc ?? src ?? href ?? '';
  return content || datetime || textOf(page, element);
}

/** The page's recipes in microdata or RDFa, in the shape of JSON-LD. */
export function findAttributeRecipes(page: Page): SchemaNode[] {
  const recipes: SchemaNode[] = [];
  const open: { node: SchemaNode; end: number }[] = [];
  /** Where each property's latest element ends. One inside it only repeats its text. */
  const readUntil = new Map<string, number>();
  for (const element of page.elements) {
    const { itemprop, property, itemtype, typeof: rdfaType, itemscope } = element.attributes;
    const [names, type] = [itemprop ?? property, itemtype ?? rdfaType];
    if (names === undefined && type === undefined) continue;
    while ((open.at(-1)?.end ?? Infinity) <= element.index) open.pop();
    const owner = open.at(-1)?.node;
    const node: SchemaNode | null = (type ?? itemscope) === undefined ? null : { '@type': type };
    if (node) open.push({ node, end: element.end });
    if (node && isRecipeType(type?.trim())) recipes.push(node);
    else if (owner && names) {
      for (const qualified of names.trim().split(/\s+/, 4)) {
        const name = qualified.slice(qualified.search(/[^:/]{0,40}$/));
        if (!(
          LISTS.has(name) ||
          /^(?:name|text|description|url|image|recipeYield|yield|prepTime|cookTime)$/.test(name)
        ))
          continue;
        if (!node && element.index < (readUntil.get(name) ?? 0)) continue;
        const values = (owner[name] ??= []) as unknown[];
        if (values.length >= (LISTS.has(name) ? LIMITS.linesPerList : 1)) continue;
        if (!node) readUntil.set(name, element.end);
        values.push(node ?? valueOf(page, element, name));
      }
    }
  }
  return recipes;
}
