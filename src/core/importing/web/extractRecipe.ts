import { toWebUrl } from '@/core/links';
import { LIMITS } from '@/core/model';
import type { ImportedLine, ImportedRecipe } from '../types';
import { chooseRecipe, listCount } from './chooseRecipe';
import { completeRecipe, needsPage } from './complete';
import { findJsonLdRecipes } from './jsonLd';
import { findAttributeRecipes } from './microdata';
import { parsePage } from './page';
import { completeFromCard } from './recipeCard';
import { surveyPage } from './survey';
import { visibleRecipe } from './visibleRecipe';

function readRecipe(html: string): ImportedRecipe | null {
  const linked = chooseRecipe(findJsonLdRecipes(html), html);
  if (linked === 'index') return null;
  if (linked && !needsPage(linked)) return completeFromCard(linked, html);

  const page = parsePage(html);
  const inline = linked && listCount(linked) === 2 ? null : chooseRecipe(findAttributeRecipes(page), html);
  const marked =
    inline === 'index' || (linked && listCount(linked) >= (inline ? listCount(inline) : 0)) ? linked : inline;
  const { recipe, isConvincing } = visibleRecipe(surveyPage(page));
  if (marked && (isConvincing || listCount(marked) > 0))
    return completeRecipe(marked, recipe, marked !== linked);
  return isConvincing && (inline !== 'index' || recipe.steps.length > 0) ? recipe : null;
}

const within = (value: number | null, most: number): number | null =>
  value && value > 0 && value <= most ? value : null;

function withinLimits(list: readonly ImportedLine[]): ImportedLine[] {
  return list
    .slice(0, LIMITS.linesPerList)
    .map(line => ({ ...line, text: line.text.slice(0, LIMITS.lineLength) }));
}

/** The recipe on a page, or null when it has none. */
export function extractRecipe(html: string, pageUrl?: string): ImportedRecipe | null {
  const recipe = readRecipe(html);
  if (!recipe) return null;
  const sourceUrl = toWebUrl(pageUrl);
  return {
    title: recipe.title.slice(0, LIMITS.titleLength).trim(),
    ingredients: withinLimits(recipe.ingredients),
    steps: withinLimits(recipe.steps),
    notes: recipe.notes.slice(0, LIMITS.notesLength),
    servings: within(recipe.servings, LIMITS.servings),
    prepMin: within(recipe.prepMin, LIMITS.minutes),
    cookMin: within(recipe.cookMin, LIMITS.minutes),
    sourceUrl,
    imageUrl: toWebUrl(recipe.imageUrl, sourceUrl ?? undefined),
  };
}
