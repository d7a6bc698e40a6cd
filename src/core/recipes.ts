import type { ImportedLine, ImportedRecipe, ImportSource } from './importing/types';
import { toWebUrl } from './links';
import { LIMITS, type Recipe, type RecipeSummary } from './model';
import { findDurations } from './quantities/durations';
import { parseIngredient } from './quantities/parseIngredient';

export interface LineContent {
  id: string;
  text: string;
}

/** What a cook can change. */
export interface RecipeContent extends Pick<
  Recipe,
  'title' | 'sourceUrl' | 'servings' | 'prepMin' | 'cookMin' | 'notes' | 'photoPath' | 'rating' | 'tagIds'
> {
  ingredients: LineContent[];
  steps: LineContent[];
}

export const EMPTY_CONTENT: RecipeContent = {
  title: '',
  sourceUrl: null,
  servings: null,
  prepMin: null,
  cookMin: null,
  notes: '',
  photoPath: null,
  rating: 0,
  tagIds: [],
  ingredients: [],
  steps: [],
};

function keptLines(lines: readonly LineContent[]): LineContent[] {
  return lines.map(({ id, text }) => ({ id, text: text.trim() })).filter(line => line.text);
}

/** Just the editable fields, as they are stored: trimmed, without empty lines, and with a safe source link. */
export function contentOf(recipe: RecipeContent): RecipeContent {
  return {
    title: recipe.title.replace(/\s+/g, ' ').trim(),
    sourceUrl: toWebUrl(recipe.sourceUrl),
    servings: recipe.servings,
    prepMin: recipe.prepMin,
    cookMin: recipe.cookMin,
    notes: recipe.notes.trim(),
    photoPath: recipe.photoPath,
    rating: recipe.rating,
    tagIds: [...new Set(recipe.tagIds)],
    ingredients: keptLines(recipe.ingredients),
    steps: keptLines(recipe.steps),
  };
}

/** Line ids are left out: retyping a line as it was is no change. */
export function hasSameContent(a: RecipeContent, b: RecipeContent): boolean {
  const asText = (recipe: RecipeContent): string =>
    JSON.stringify(contentOf(recipe), (key, value: unknown) => (key === 'id' ? undefined : value));
  return asText(a) === asText(b);
}

/** The recipe with new content, its lines parsed afresh. Stamps are the caller's business. */
export function withContent(recipe: Recipe, changed: RecipeContent): Recipe {
  const content = contentOf(changed);
  const recipeId = recipe.id;
  return {
    ...recipe,
    ...content,
    ingredients: content.ingredients.map(({ id, text }, order) => {
      const { quantity, unit, item, parsed } = parseIngredient(text);
      return { id, recipeId, order, text, quantity, unit, item, parsed };
    }),
    steps: content.steps.map(({ id, text }, order) => {
      return { id, recipeId, order, text, durationSec: findDurations(text)[0]?.seconds ?? null };
    }),
  };
}

export function newDraft(id: string, stamp: string, content: RecipeContent = EMPTY_CONTENT): Recipe {
  const blank: Recipe = {
    ...EMPTY_CONTENT,
    id,
    ingredients: [],
    steps: [],
    status: 'draft',
    createdAt: stamp,
    updatedAt: stamp,
    deleted: false,
    syncState: 'local',
    copyOf: null,
    saves: {},
    source: null,
  };
  return withContent(blank, content);
}

/** The recipe as this device saves it: active, stamped and waiting for sync. */
export function asSaved(recipe: Recipe, stamp: string, deviceId: string): Recipe {
  const saves = { ...recipe.saves, [deviceId]: (recipe.saves[deviceId] ?? 0) + 1 };
  return {
    ...recipe,
    status: 'active',
    updatedAt: stamp,
    syncState: 'local',
    copyOf: null,
    source: null,
    saves,
  };
}

export function asTombstone(recipe: Recipe, stamp: string, deviceId: string): Recipe {
  return { ...asSaved(withContent(recipe, EMPTY_CONTENT), stamp, deviceId), deleted: true };
}

/** A draft that keeps the version which lost to a crossing edit. */
export function asConflictedCopy(loser: Recipe, id: string): Recipe {
  return { ...newDraft(id, loser.updatedAt, loser), syncState: 'conflict', copyOf: loser.id };
}

export function draftFromImport(
  imported: ImportedRecipe,
  source: Omit<ImportSource, 'doubts'>,
  { photoPath, stamp, newId }: { photoPath: string | null; stamp: string; newId: () => string },
): Recipe {
  const doubts: ImportSource['doubts'] = {};
  const identify = ({ text, doubt }: ImportedLine): LineContent => {
    const id = newId();
    if (doubt) doubts[id] = doubt;
    return { id, text };
  };
  const content: RecipeContent = {
    ...EMPTY_CONTENT,
    ...imported,
    title: imported.title.slice(0, LIMITS.titleLength),
    photoPath,
    ingredients: imported.ingredients.map(identify),
    steps: imported.steps.map(identify),
  };
  return { ...newDraft(newId(), stamp, content), source: { ...source, doubts } };
}

export function summaryOf(recipe: Recipe): RecipeSummary {
  const { notes, ingredients, steps, saves, source, ...summary } = recipe;
  return summary;
}

export function photosOf(recipe: Recipe): string[] {
  return [...(recipe.photoPath ? [recipe.photoPath] : []), ...(recipe.source?.images ?? [])];
}
