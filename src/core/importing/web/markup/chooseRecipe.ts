import type { ImportedRecipe } from '@/core/importing/types';
import { sharedWords } from '../page/pageTitle';
import type { SchemaNode } from './jsonLd';
import { withoutEntities } from './markupText';
import { schemaRecipe } from './schemaRecipe';

const MOST_RECIPES = 30;
/** With this many recipes that the page's title does not name, the page is an index of them. */
const FEWEST_IN_INDEX = 3;
const NAMED_IN_TITLE = 0.6;

/** How many of its two lists a recipe has. */
export function listCount({ ingredients, steps }: ImportedRecipe): number {
  return Number(ingredients.length > 0) + Number(steps.length > 0);
}

/** The page's own recipe among those in its markup, or `index` where the page only gathers other pages' recipes. */
export function chooseRecipe(nodes: readonly SchemaNode[], html: string): ImportedRecipe | 'index' | null {
  const recipes = nodes.slice(0, MOST_RECIPES).map(schemaRecipe);
  const [first, second] = recipes;
  if (!first || (!second && listCount(first) > 0)) return first ?? null;
  const pageTitle = withoutEntities(/<title[^<>]{0,100}>([^<]{0,300})/i.exec(html)?.[1] ?? '');
  const isNamed = ({ title }: ImportedRecipe): boolean => sharedWords(title, pageTitle) >= NAMED_IN_TITLE;
  const rank = (recipe: ImportedRecipe): number => listCount(recipe) + (isNamed(recipe) ? 0.5 : 0);
  const best = recipes.reduce((best, recipe) => (rank(recipe) > rank(best) ? recipe : best));
  const peers = new Set(
    recipes.filter(recipe => listCount(recipe) === listCount(best)).map(({ title }) => title),
  );
  const isIndex = peers.size >= (listCount(best) === 2 ? FEWEST_IN_INDEX : 2) && !isNamed(best);
  if (listCount(best) === 0) return isNamed(best) ? best : null;
  return isIndex ? 'index' : best;
}
