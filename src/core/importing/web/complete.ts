import type { ImportedRecipe } from '../types';
import {
  areIngredientsFaulty,
  areStepsFaulty,
  completeIngredients,
  completeSteps,
  refineInline,
} from './completeLists';
import { joinNotes } from './page/pageNotes';
import { sharedWords } from './page/pageTitle';

const SITE_SUFFIX = / \| | [–-] \S{1,60}\.\p{L}{2}/u;

/** Whether the markup leaves out so much that parsing the whole page is worth its time. */
export function needsPage({ title, ingredients, steps, servings }: ImportedRecipe): boolean {
  return (
    !title ||
    SITE_SUFFIX.test(title) ||
    !servings ||
    areIngredientsFaulty(ingredients) ||
    areStepsFaulty(steps)
  );
}

/** A recipe in microdata or RDFa, corrected by the page that it marks. */
export function refineInlineRecipe(marked: ImportedRecipe, seen: ImportedRecipe): ImportedRecipe {
  return {
    ...marked,
    // An author's or a site's `name` is easily mistaken for the recipe's.
    title: seen.title && sharedWords(marked.title, seen.title) === 0 ? seen.title : marked.title,
    ingredients: refineInline(marked.ingredients, seen.ingredients),
    steps: refineInline(marked.steps, seen.steps),
  };
}

/** The recipe of the markup, with what it lacks or garbles taken from the visible page. */
export function completeRecipe(marked: ImportedRecipe, seen: ImportedRecipe): ImportedRecipe {
  const suffix =
    seen.title && marked.title.startsWith(seen.title) ? marked.title.slice(seen.title.length) : '';
  return {
    title: marked.title && !SITE_SUFFIX.test(suffix) ? marked.title : seen.title,
    ingredients: completeIngredients(marked.ingredients, seen.ingredients),
    steps: completeSteps(marked.steps, seen.steps),
    notes: joinNotes(marked.notes, seen.notes),
    servings: marked.servings ?? seen.servings,
    prepMin: marked.prepMin ?? seen.prepMin,
    cookMin: marked.cookMin ?? seen.cookMin,
    sourceUrl: null,
    imageUrl: marked.imageUrl ?? seen.imageUrl,
  };
}
