import { parseIngredient } from '@/core/quantities/parseIngredient';
import type { ImportedRecipe, SourceLine } from '../types';

export const LONGEST_PASTED_TEXT = 200_000;

/** Gives each line a role. Pasted text, recognised images and pages without markup all end here. */
export function splitLines(lines: readonly SourceLine[]): ImportedRecipe {
  const [first, ...rest] = lines.filter(line => line.text.trim());
  return {
    title: first?.text ?? '',
    ingredients: rest.filter(line => parseIngredient(line.text).parsed),
    steps: rest.filter(line => !parseIngredient(line.text).parsed),
    notes: '',
    servings: null,
    prepMin: null,
    cookMin: null,
    sourceUrl: null,
    imageUrl: null,
  };
}

export function splitText(text: string): ImportedRecipe {
  return splitLines(text.split(/\r?\n/).map(line => ({ text: line.trim() })));
}
