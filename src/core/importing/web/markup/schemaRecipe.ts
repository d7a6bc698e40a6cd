import { readFacts, readMinutes } from '@/core/importing/text/facts';
import type { ImportedRecipe } from '@/core/importing/types';
import { numberAt } from '@/core/quantities/numbers';
import { isNode, type SchemaNode } from './jsonLd';
import { markupLine, plainValue, withoutEntities } from './markupText';
import { schemaIngredients, schemaSteps } from './schemaLists';

const MINUTES_IN = { D: 1440, H: 60, M: 1, S: 1 / 60 };

/** ISO 8601 with its letters in any order ("PT0D1H"), bare minutes, a clock time, or words. */
function minutesOf(property: unknown): number | null {
  const range = isNode(property) ? (property.maxValue ?? property.minValue) : undefined;
  const text = plainValue(range ?? property).trim();
  if (!text || text.length > 60 || text.includes('T-')) return null;
  if (/^(?:PT)?\d+$/.test(text)) return Number(text.replace('PT', ''));
  const [, hours, minutes] = /^(\d{1,2}):(\d\d)(?::\d\d)?$/.exec(text) ?? [];
  if (hours) return Number(hours) * 60 + Number(minutes);
  if (!/^P(?:[\d.,TYDHMS -])+$/i.test(text)) return readMinutes(markupLine(text.replace(/^PT/, '')));
  let total = 0;
  for (const [, number = '', letter] of text.toUpperCase().matchAll(/([\d.,]+) ?([DHMS])/g)) {
    total += Number(number.replace(',', '.')) * MINUTES_IN[letter as keyof typeof MINUTES_IN];
  }
  return Math.round(total) || null;
}

function servingsOf(property: unknown): number | null {
  for (const value of [property].flat().slice(0, 4)) {
    const text = markupLine(plainValue(value));
    const stated = /^\d+$/.test(text) ? null : readFacts(text)?.servings;
    const servings = stated ?? numberAt(text, Math.max(0, text.search(/\p{N}/u)))?.value;
    if (servings) return servings;
  }
  return null;
}

function imageOf(property: unknown): string | null {
  for (const image of [property].flat()) {
    const url = plainValue(isNode(image) ? (image.url ?? image.contentUrl ?? image['@id']) : image);
    // A reference that led nowhere names a part of the page, not a picture.
    if (url.trim() && !/\/?#[\w/-]+$/.test(url.slice(-80))) return withoutEntities(url);
  }
  return null;
}

/** What a schema.org Recipe states. Its links are as written, and its numbers not yet checked. */
export function schemaRecipe(node: SchemaNode): ImportedRecipe {
  return {
    title: markupLine(plainValue(node.name) || plainValue(node.headline)),
    ingredients: schemaIngredients(node.recipeIngredient ?? node.recipeIngredients ?? node.ingredients),
    steps: schemaSteps(node.recipeInstructions ?? node.instructions ?? node.step),
    notes: markupLine(plainValue(node.description)),
    servings: servingsOf(node.recipeYield ?? node.yield),
    prepMin: minutesOf(node.prepTime),
    cookMin: minutesOf(node.cookTime),
    sourceUrl: null,
    imageUrl: imageOf(node.image) ?? imageOf(node.thumbnailUrl),
  };
}
