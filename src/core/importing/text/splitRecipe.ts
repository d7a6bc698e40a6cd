import { isSectionHeading } from '@/core/sectionHeading';
import type { ImportedLine, ImportedRecipe, SourceLine } from '../types';
import { readClues } from './clues';
import { readDetails } from './details';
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
/** Several times the longest page. Lines past it go to the notes unread, so that no paste stalls the app. */
const MOST_LINES = 5000;

/** In order, they turn lines as written into lines that each hold one thing. */
const REPAIRS = [joinFragments, markBareNumbers, rejoinWrapped, unfold, markSubSteps, joinStepParagraphs];

function toDraftLine({ text, role, doubt, isCloseCall }: PlacedLine): ImportedLine {
  const lacksColon = role === 'section' && !isSectionHeading(text);
  const line: ImportedLine = { text: lacksColon ? `${text.replace(/ ?[-–—:]$/, '')}:` : text };
  if (doubt || isCloseCall) line.doubt = doubt ?? { reason: 'role' };
  return line;
}

function listOf(lines: readonly PlacedLine[], list: List): ImportedLine[] {
  return lines.filter(line => line.list === list && line.role !== 'skipped').map(toDraftLine);
}

/** Gives each line a role. Pasted text, recognised images and pages without markup all end here. */
export function splitLines(source: readonly SourceLine[]): ImportedRecipe {
  const written = toLines(source);
  const repaired = REPAIRS.reduce((lines, repair) => repair(lines), written.slice(0, MOST_LINES));
  const unread = [...repaired.slice(MOST_LINES), ...written.slice(MOST_LINES)].map(line => line.text);
  const clues = repaired.slice(0, MOST_LINES).map(readClues);
  const layout = readLayout(clues);
  const lines = placeLines(clues, layout);
  const title = findTitle(lines, layout);

  return {
    title: titleText(lines[title]?.text ?? ''),
    ingredients: listOf(lines, 'ingredients'),
    steps: listOf(lines, 'steps'),
    notes: [...collectNotes(lines, title, layout), ...unread].join('\n'),
    ...readDetails(lines, layout),
    imageUrl: null,
  };
}

/** A recipe told in prose has no list, so the amounts in its steps are offered as one. */
export function splitText(text: string): ImportedRecipe {
  const recipe = splitLines(readPastedText(text));
  return recipe.ingredients.length > 0
    ? recipe
    : { ...recipe, ingredients: mentionedIngredients(recipe.steps) };
}
