import { parseUntidyJson } from './untidyJson';

/** A schema.org item, from JSON-LD or from attributes. */
export type SchemaNode = Record<string, unknown>;

/** The "ld+" of the script's type, whose plus may be escaped. */
const TYPE_START = /ld[^\s<>]{1,7}$/i;
const OPEN_SCRIPT = /<script\s[^<>]*$/i;
const SCRIPT_END = /<\/script/gi;
const LONGEST_SCRIPT_TAG = 500;
const RECIPE_TYPE = /(?:^|[/:#])recipe$/i;
const MENTIONS_RECIPE = /recipe(?:"|&quot;)/i;
const DEEPEST_REFERENCE = 4;
const LINKED_PROPERTIES = ['image', 'recipeIngredient', 'recipeInstructions'];

export function isNode(value: unknown): value is SchemaNode {
  return typeof value === 'object' && value !== null;
}

export function isRecipeType(type: unknown): boolean {
  const names = typeof type === 'string' ? type.split(' ') : Array.isArray(type) ? type : [];
  return names.some(name => typeof name === 'string' && RECIPE_TYPE.test(name));
}

/** Found without parsing the page. Looking for the rare word first is several times as fast as any one pattern. */
function scriptBodies(html: string, word: string): string[] {
  const bodies: string[] = [];
  for (let at = html.indexOf(word); at >= 0; at = html.indexOf(word, at + 1)) {
    if (!TYPE_START.test(html.slice(Math.max(0, at - 10), at))) continue;
    if (!OPEN_SCRIPT.test(html.slice(Math.max(0, at - LONGEST_SCRIPT_TAG), at))) continue;
    const start = html.indexOf('>', at) + 1 || html.length;
    SCRIPT_END.lastIndex = start;
    at = SCRIPT_END.exec(html)?.index ?? html.length;
    bodies.push(html.slice(start, at));
  }
  return bodies;
}

/** A property's value with its references replaced. Each target is used once, so that no circle or copy can arise. */
function follow(value: unknown, byId: Map<unknown, SchemaNode>, depth = 0): unknown {
  if (depth > DEEPEST_REFERENCE) return value;
  if (Array.isArray(value)) return value.map(item => follow(item, byId, depth + 1));
  if (!isNode(value)) return value;
  const target = Object.keys(value).length <= 2 ? byId.get(value['@id']) : undefined;
  if (target) byId.delete(value['@id']);
  const node = target ?? value;
  return node.itemListElement
    ? { ...node, itemListElement: follow(node.itemListElement, byId, depth + 1) }
    : node;
}

/** The page's Recipe nodes, with `@id` references followed. Those of a list of several are other pages' recipes. */
export function findJsonLdRecipes(html: string): SchemaNode[] {
  const recipes: SchemaNode[] = [];
  const byId = new Map<unknown, SchemaNode>();
  const queue = ['json', 'JSON']
    .flatMap(word => scriptBodies(html, word))
    .filter(body => MENTIONS_RECIPE.test(body))
    .map(parseUntidyJson)
    .filter(isNode);
  for (const node of queue) {
    const type = node['@type'] ?? node.type;
    if (type && node['@id'] && Object.keys(node).length > 2) byId.set(node['@id'], node);
    if (isRecipeType(type)) recipes.push(node);
    else if (!Array.isArray(node.itemListElement) || node.itemListElement.length === 1) {
      for (const child of Object.values(node)) if (isNode(child)) queue.push(child);
    }
  }
  for (const recipe of recipes) {
    for (const key of LINKED_PROPERTIES) recipe[key] = follow(recipe[key], byId);
  }
  return recipes;
}
