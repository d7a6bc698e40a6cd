import { parseUntidyJson } from './untidyJson';

/** A schema.org item, from JSON-LD or from attributes. */
export type SchemaNode = Record<string, unknown>;

const SCRIPT_TYPE = /ld(?:\+|&#?\w{2,5};|\\u002b)json[^<>]{0,500}>/gi;
const SCRIPT_START = /<script\s[^<>]*$/i;
const SCRIPT_END = /<\/script/gi;
const LONGEST_SCRIPT_TAG = 500;
const RECIPE_TYPE = /(?:^|[/:#])recipe$/i;
const MENTIONS_RECIPE = /recipe(?:"|&quot;)/i;
const LINKED_PROPERTIES = ['image', 'recipeIngredient', 'recipeInstructions'];

export function isNode(value: unknown): value is SchemaNode {
  return typeof value === 'object' && value !== null;
}

export function isRecipeType(type: unknown): boolean {
  const names = typeof type === 'string' ? type.split(' ') : Array.isArray(type) ? type : [];
  return names.some(name => typeof name === 'string' && RECIPE_TYPE.test(name));
}

/** Found without parsing the page, which would cost twenty times as much. */
function scriptBodies(html: string): string[] {
  const bodies: string[] = [];
  SCRIPT_TYPE.lastIndex = 0;
  for (let type = SCRIPT_TYPE.exec(html); type; type = SCRIPT_TYPE.exec(html)) {
    if (!SCRIPT_START.test(html.slice(Math.max(0, type.index - LONGEST_SCRIPT_TAG), type.index))) continue;
    SCRIPT_END.lastIndex = SCRIPT_TYPE.lastIndex;
    const end = SCRIPT_END.exec(html)?.index ?? html.length;
    bodies.push(html.slice(SCRIPT_TYPE.lastIndex, end));
    SCRIPT_TYPE.lastIndex = end;
  }
  return bodies;
}

/** The page's Recipe nodes, with `@id` references followed. Those of a list of several are other pages' recipes. */
export function findJsonLdRecipes(html: string): SchemaNode[] {
  const recipes: SchemaNode[] = [];
  const byId = new Map<unknown, SchemaNode>();
  const queue = scriptBodies(html)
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
  // Each target is used once, so that references cannot multiply a small page's text.
  const follow = (value: unknown): unknown => {
    const id = isNode(value) ? value['@id'] : value;
    const target = byId.get(id);
    byId.delete(id);
    return target ?? value;
  };
  for (const recipe of recipes) {
    for (const key of LINKED_PROPERTIES) {
      const value = recipe[key];
      recipe[key] = Array.isArray(value) ? value.map(follow) : follow(value);
    }
  }
  return recipes;
}
