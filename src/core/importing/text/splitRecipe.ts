import { findLink } from '@/core/links';
import { isSectionHeading } from '@/core/sectionHeading';
import type { ImportedLine, ImportedRecipe, SourceLine } from '../types';
import { readClues } from './clues';
import { type Facts, readFacts } from './facts';
import { joinFragments } from './fragments';
import { toLines } from './line';
import { mentionedIngredients } from './mentions';
import { collectNotes } from './notes';
import { readPastedText } from './pastedText';
import { joinStepParagraphs, markBareNumbers, markSubSteps } from './numbering';
import { type List, readLayout } from './places';
import { rejoinWrapped } from './rewrap';
import { type PlacedLine, placeLines } from './roles';
import { findTitle } from './title';
import { titleText } from './titleText';
import { unfold } from './unfold';

export const LONGEST_PASTED_TEXT = 200_000;

/** In order, they turn lines as written into lines that each hold one thing. */
const REPAIRS = [joinFragments, markBareNumbers, rejoinWrapped, unfold, markSubSteps, joinStepParagraphs];

function toDraftLine({ text, role, doubt, isCloseCall }: PlacedLine): ImportedLine {
  const shown = role === 'section' && !isSectionHeading(text) ? `${text.replace(/ ?[-–—:]$/, '')}:` : text;
  const reason = doubt ?? (isCloseCall && role === 'item' ? { reason: 'role' as const } : undefined);
  return reason ? { text: shown, doubt: reason } : { text: shown };
}

function listOf(lines: readonly PlacedLine[], list: List): ImportedLine[] {
  return lines.filter(line => line.list === list && line.role !== 'skipped').map(toDraftLine);
}

/** A page states times for other recipes too, so the statement nearest to the lists wins. */
function nearestFact(lines: readonly PlacedLine[], name: keyof Facts): number | null {
  const listStart = lines.findIndex(line => line.list);
  let [value, nearest]: [number | null, number] = [null, Infinity];
  lines.forEach(({ facts, role, text }, i) => {
    if (facts?.[name] == null || role !== 'skipped') return;
    // "Yield: 2 pizzas" stands in for servings only where none are given.
    const distance = Math.abs(i - listStart) + (/^(?:yield|makes)/i.test(text) ? 3 : 0);
    if (distance < nearest) [value, nearest] = [facts[name], distance];
  });
  return value;
}

/** Cookbooks end the last step with "Serves 6." */
function closingServings(steps: readonly ImportedLine[]): number | null {
  return readFacts(steps.at(-1)?.text.split('. ').at(-1) ?? '')?.servings ?? null;
}

function findSource(lines: readonly PlacedLine[]): string | null {
  for (const line of lines) {
    const link = line.role === 'skipped' && /https?:|www\./i.test(line.text) ? findLink(line.text) : null;
    if (link) return link;
  }
  return null;
}

/** Gives each line a role. Pasted text, recognised images and pages without markup all end here. */
export function splitLines(source: readonly SourceLine[]): ImportedRecipe {
  const clues = REPAIRS.reduce((lines, repair) => repair(lines), toLines(source)).map(readClues);
  const layout = readLayout(clues);
  const lines = placeLines(clues, layout);
  const title = findTitle(lines, layout);
  const steps = listOf(lines, 'steps');
  return {
    title: titleText(lines[title]?.text ?? ''),
    ingredients: listOf(lines, 'ingredients'),
    steps,
    notes: collectNotes(lines, title, layout),
    servings: nearestFact(lines, 'servings') ?? closingServings(steps),
    prepMin: nearestFact(lines, 'prepMin'),
    cookMin: nearestFact(lines, 'cookMin'),
    sourceUrl: findSource(lines),
    imageUrl: null,
  };
}

export function splitText(text: string): ImportedRecipe {
  const recipe = splitLines(readPastedText(text));
  return recipe.ingredients.length > 0
    ? recipe
    : { ...recipe, ingredients: mentionedIngredients(recipe.steps) };
}
