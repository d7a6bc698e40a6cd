import type { Clues } from '@/core/importing/text/clues';
import type { ImportedLine, ImportedRecipe } from '@/core/importing/types';
import { findLists, type FoundList } from './findLists';
import { metaContent } from './page';
import { findFacts } from './pageFacts';
import { findNotes } from './pageNotes';
import { findTitle } from './pageTitle';
import { readParts } from './parts';
import { listHeadings } from './places';
import type { Survey } from './survey';

interface VisibleRecipe {
  recipe: ImportedRecipe;
  /** Whether the lists show by themselves that the page is a recipe. If not, they can only complete its markup. */
  isConvincing: boolean;
}

const FAIR_SCORE = 2.5;
const FOREIGN_LETTER = /(?![a-z])\p{Ll}/u;

/** The fewer labels a page has, the more its lines must speak of measures and food. Guides to shelves have labels too. */
function isConvincing(survey: Survey, ingredients?: FoundList, steps?: FoundList): boolean {
  if (!ingredients || ingredients.rows.length < 2 || ingredients.score < FAIR_SCORE) return false;
  const count = (test: (clues: Clues) => boolean): number =>
    ingredients.rows.filter(row => !row.line.isLink && test(row.clues)).length;
  const measured = count(clues => clues.amount === 'measured');
  const foods = count(clues => clues.namesFood);
  const hasSteps =
    steps &&
    steps.score >= FAIR_SCORE &&
    steps.rows.some(({ clues }) => clues.isSentence || clues.words.length > 3);
  if (!hasSteps) return ingredients.isLabelled && measured >= 3 && foods >= 2;
  if (!ingredients.isLabelled) return measured >= 2 && (foods >= 2 || (steps.isLabelled && measured >= 4));
  if (!steps.isLabelled) return measured + foods >= 3;
  const isNamed = ingredients.rows.some(({ line }) => survey.boxesOf(line.element).ingredients);
  // In a language whose foods may be unknown, the labels have to do.
  const hints = steps.rows.filter(({ clues }) => clues.namesFood || FOREIGN_LETTER.test(clues.text)).length;
  return isNamed || measured + foods + hints >= 2;
}

/** The recipe as a reader sees it on the page, whatever its markup says. */
export function visibleRecipe(survey: Survey): VisibleRecipe {
  const headings = listHeadings(survey);
  const candidates = findLists(survey, 'ingredients', headings.ingredients);
  const [ingredients] = candidates;
  const [steps] = findLists(survey, 'steps', headings.steps, ingredients);
  const parts = readParts(survey, candidates, headings.steps);
  const anchor = (parts ?? ingredients ?? steps)?.from ?? 0;
  const span = parts ?? {
    from: Math.min(anchor, steps?.from ?? anchor),
    to: Math.max(ingredients?.to ?? 0, steps?.to ?? 0),
  };
  const title = findTitle(survey, anchor);
  // A card may repeat the title above each list.
  const untitled = (list: ImportedLine[] = []): ImportedLine[] =>
    list.slice(Number(list[0]?.text.toLowerCase() === `${title.toLowerCase()}:`));
  return {
    isConvincing: isConvincing(survey, ingredients, steps),
    recipe: {
      title,
      ingredients: untitled(parts?.ingredients ?? ingredients?.lines),
      steps: untitled(parts?.steps ?? steps?.lines),
      notes: findNotes(survey, span),
      ...findFacts(survey, span, anchor),
      sourceUrl: null,
      imageUrl: metaContent(survey, 'og:image') ?? metaContent(survey, 'twitter:image') ?? null,
    },
  };
}
