import { toWebUrl } from '@/core/links';
import { LIMITS } from '@/core/model';
import type { ImportedRecipe } from '../types';
import { findJsonLdRecipe, type SchemaNode } from './jsonLd';
import { readableText } from './readableText';

function texts(value: unknown): string[] {
  if (typeof value === 'string' || typeof value === 'number')
    return readableText(String(value)).split('\n').filter(Boolean);
  if (Array.isArray(value)) return value.flatMap(texts);
  const node = value as SchemaNode | null;
  return node ? texts(node.itemListElement ?? node.text ?? node.url) : [];
}

function minutes(value: unknown): number | null {
  const [, hours = 0, rest = 0] = /T(?:(\d+)H)?(?:(\d+)M)?/.exec(String(value)) ?? [];
  return Number(hours) * 60 + Number(rest) || null;
}

/** The recipe on a page, or null when it has none. */
export function extractRecipe(html: string, pageUrl?: string): ImportedRecipe | null {
  const node = findJsonLdRecipe(html);
  if (!node) return null;
  return {
    title: (texts(node.name)[0] ?? '').slice(0, LIMITS.titleLength),
    ingredients: texts(node.recipeIngredient).map(text => ({ text })),
    steps: texts(node.recipeInstructions).map(text => ({ text })),
    notes: '',
    servings: Number(/\d+/.exec(texts(node.recipeYield).join(' '))?.[0]) || null,
    prepMin: minutes(node.prepTime),
    cookMin: minutes(node.cookTime),
    sourceUrl: toWebUrl(pageUrl),
    imageUrl: toWebUrl(texts(node.image)[0], pageUrl),
  };
}
