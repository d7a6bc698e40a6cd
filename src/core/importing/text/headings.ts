import { COOKING_VERBS } from './vocabulary/kitchenWords';
import {
  INGREDIENT_HEADINGS,
  NOTE_HEADINGS,
  PAGE_HEADINGS,
  STEP_HEADINGS,
} from './vocabulary/headingPhrases';
import { phraseLength, wordSet, wordsOf } from './words';

export interface Heading {
  /** `page` heads what is no part of the recipe: nutrition, comments, related links. */
  kind: 'ingredients' | 'steps' | 'notes' | 'page';
  /** False when other words stand beside the known ones, as in "Crust ingredients" or "How to make soda bread". */
  exact: boolean;
}

const VOCABULARIES = [
  ['ingredients', INGREDIENT_HEADINGS],
  ['steps', STEP_HEADINGS],
  ['notes', NOTE_HEADINGS],
  ['page', PAGE_HEADINGS],
] as const;
const KIND_OF = new Map(
  VOCABULARIES.flatMap(([kind, phrases]) => [...phrases].map(phrase => [phrase, kind])),
);
const PHRASES = new Set(KIND_OF.keys());
const MOST_WORDS = 12;
const ARTICLES = wordSet('the recipe les la le die los gli de');
/** Headings when alone, but common at the edge of other lines: "Process until smooth", "About 2 cups". */
const ONLY_ALONE = wordSet('process about tip note ingredient direction related video bereiden preparare');
const NUTRITION_TABLE = /^(?:nutrition|nährwert|voedingswaarde)[^.]{0,40}:/i;
const ASIDE = /\([^()]*\)|\b\d ?x/gi;

/** The part of a recipe or page that a line heads, if it is a heading in any known language. */
export function readHeading(text: string, allWords: readonly string[] = wordsOf(text)): Heading | null {
  if (allWords.length > MOST_WORDS) return null;
  const words = /[(\d]/.test(text) ? wordsOf(text.replace(ASIDE, ' ')) : allWords;
  const start = words.length > 1 && ARTICLES.has(words[0] ?? '') ? 1 : 0;
  const exactKind = KIND_OF.get(words.join(' ')) ?? KIND_OF.get(words.slice(start).join(' '));
  if (exactKind) return { kind: exactKind, exact: true };

  if (NUTRITION_TABLE.test(text)) return { kind: 'page', exact: true };
  // A sentence, an amount or a label with its value is no heading.
  if (/[.!]$|^\d|: ?\S/.test(text)) return null;
  const [first = '', last = ''] = [words[start], words.at(-1)];
  if (COOKING_VERBS.has(first)) return null;
  const opening = words.slice(start, start + phraseLength(words, PHRASES, start)).join(' ');
  const closing = /[,(]/.test(text) ? '' : last;
  const [kind] = [opening, closing].flatMap(phrase =>
    ONLY_ALONE.has(phrase) ? [] : (KIND_OF.get(phrase) ?? []),
  );
  return kind ? { kind, exact: false } : null;
}
