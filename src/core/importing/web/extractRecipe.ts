import { toWebUrl } from '@/core/links';
import { LIMITS } from '@/core/model';
import { markBareNumbers } from '../text/numbering';
import type { ImportedLine, ImportedRecipe } from '../types';
import { completeRecipe, needsPage, refineInlineRecipe } from './complete';
import { chooseRecipe, listCount } from './markup/chooseRecipe';
import { findJsonLdRecipes } from './markup/jsonLd';
import { findAttributeRecipes } from './markup/microdata';
import { parsePage } from './page/parsePage';
import { surveyPage } from './page/survey';
import { visibleRecipe } from './page/visibleRecipe';
import { completeFromCard } from './recipeCard';

function readRecipe(html: string): ImportedRecipe | null {
  const linked = chooseRecipe(findJsonLdRecipes(html), html);
  if (linked === 'index') return null;
  if (linked && !needsPage(linked)) return completeFromCard(linked, html);

  const page = parsePage(html);
  const inline = linked && listCount(linked) === 2 ? null : chooseRecipe(findAttributeRecipes(page), html);
  const { recipe, isConvincing } = visibleRecipe(surveyPage(page));
  const isInline =
    inline !== null && inline !== 'index' && (!linked || listCount(inline) > listCount(linked));
  const marked = isInline ? refineInlineRecipe(inline, recipe) : linked;
  if (marked && (isConvincing || listCount(marked) > 0)) return completeRecipe(marked, recipe);
  return isConvincing && (inline !== 'index' || recipe.steps.length > 0) ? recipe : null;
}

/** A style sheet may set a step's number apart, with no full stop after it. */
function withoutBareNumbers(steps: readonly ImportedLine[]): ImportedLine[] {
  const lines = markBareNumbers(steps.map(({ text }) => ({ text, marker: null, width: text.length })));
  return steps.map((step, i) => ({ ...step, text: lines[i]?.text ?? step.text }));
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
    steps: withoutBareNumbers(withinLimits(recipe.steps)),
    notes: recipe.notes.slice(0, LIMITS.notesLength),
    servings: within(recipe.servings, LIMITS.servings),
    prepMin: within(recipe.prepMin, LIMITS.minutes),
    cookMin: within(recipe.cookMin, LIMITS.minutes),
    sourceUrl,
    imageUrl: toWebUrl(recipe.imageUrl, sourceUrl ?? undefined),
  };
}
