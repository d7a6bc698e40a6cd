import { isFurniture } from '../text/furniture';
import { readHeading } from '../text/headings';
import { stripMarker } from '../text/markers';
import { wordsOf } from '../text/words';
import type { ImportedLine, ImportedRecipe } from '../types';
import { completeIngredients } from './completeLists';
import { entriesOf, fitsHeading, headingLine } from './lists';
import { markupLine, markupLines } from './markup/markupText';
import { findLists } from './page/findLists';
import { joinNotes } from './page/pageNotes';
import { parsePage } from './page/parsePage';
import { surveyPage } from './page/survey';

// Each pattern opens with plain letters and only then looks back for its tag, which keeps the search fast.
const INGREDIENTS_TAG = /ingredient(?<=<(?:div|section|ul)\s[^<>]{0,200})/g;
const STEPS_TAG =
  /(?:instruction|direction|method|preparation|steps)(?<=<(?:div|section|ol|ul)\s[^<>]{0,200})/;
const NOTES_TAG = /-notes(?<=<(?:div|section)\s[^<>]{0,200}(?:recipes?|create|card)-notes)[^<>]{0,300}>/g;
const LONGEST_INGREDIENTS = 60_000;
const LONGEST_METHOD = 60_000;
const LONGEST_NOTES = 12_000;
const SHORTEST_LOST_REMARK = 40;
const LONGEST_LEAD_IN = 400;

function searchFrom(html: string, pattern: RegExp, from: number): number | null {
  pattern.lastIndex = from;
  return pattern.test(html) ? pattern.lastIndex : null;
}

/** The heading that the markup just before a list ends with. */
function headingBefore(markup: string, isFirstList: boolean): ImportedLine[] {
  const leadIn = markup.slice(-LONGEST_LEAD_IN);
  const line = parsePage(leadIn.slice(leadIn.indexOf('<'))).lines.at(-1);
  // Above the first list stand the card's own heading and its buttons.
  if (!line || (isFirstList && !line.element.heading && !line.isBold && !line.text.endsWith(':'))) return [];
  const isCardHeading = isFirstList && readHeading(line.text) !== null;
  return fitsHeading(line.text) && !isCardHeading && !isFurniture(line.text) ? [headingLine(line.text)] : [];
}

/** Plugins leave an ingredient's remark out of the markup when it is long. These are the card's lines with one. */
function linesWithRemarks(ingredients: ImportedLine[], card: string): string[] {
  const items = card.split(/<li(?=[\s>])/).slice(1);
  const entries = entriesOf(ingredients);
  if (items.length !== entries.length) return [];
  return entries.flatMap(({ text }, i) => {
    const item = items[i] ?? '';
    const bare = item.slice(item.indexOf('>') + 1, item.indexOf('</li>')).replace(/<[^<>]*>/g, '');
    if (bare.length < text.length + SHORTEST_LOST_REMARK) return [];
    const shown = stripMarker(markupLine(bare)).text;
    const words = wordsOf(shown);
    const goesOn =
      shown.length >= text.length + SHORTEST_LOST_REMARK &&
      wordsOf(text).every((word, at) => word === words[at]);
    return goesOn ? shown : [];
  });
}

function withCardSections(ingredients: ImportedLine[], card: string): ImportedLine[] {
  const lists = card
    .split('</ul>')
    .slice(0, -1)
    .map(part => ({ part, start: part.lastIndexOf('<ul') }));
  if (lists.length < 2) return ingredients;
  const sizes = lists.map(({ part, start }) => part.slice(start).match(/<li[\s>]/g)?.length ?? 0);
  if (sizes.reduce((sum, size) => sum + size) !== entriesOf(ingredients).length) {
    // The markup and the card disagree, which takes a closer reading.
    const [seen] = findLists(surveyPage(parsePage(card)), 'ingredients', []);
    return completeIngredients(ingredients, seen?.lines ?? []);
  }
  if (entriesOf(ingredients).length < ingredients.length) return ingredients;
  const rest = [...ingredients];
  return lists.flatMap(({ part, start }, i) =>
    sizes[i] ? [...headingBefore(part.slice(0, start), i === 0), ...rest.splice(0, sizes[i])] : [],
  );
}

/** The content of the `div` or `section` whose opening tag ends at `start`. */
function contentAt(html: string, start: number): string {
  const rest = html.slice(start, start + LONGEST_NOTES);
  let depth = 1;
  for (const { 1: slash, index } of rest.matchAll(/<(\/?)(?:div|section)\b/g)) {
    depth += slash ? -1 : 1;
    if (depth === 0) return rest.slice(0, index);
  }
  return '';
}

/**
 * Markup has no place for the headings of an ingredient list or for the cook's notes, and recipe cards show both.
 * They are cut out by their tags' names, because parsing the whole page would take thirty times as long.
 */
export function completeFromCard(recipe: ImportedRecipe, html: string): ImportedRecipe {
  const start = searchFrom(html, INGREDIENTS_TAG, Math.max(0, html.indexOf('<body')));
  if (start === null) return recipe;
  const rest = html.slice(html.lastIndexOf('<', start), start + LONGEST_INGREDIENTS);
  const card = rest.slice(0, STEPS_TAG.exec(rest)?.index);
  const below = html.slice(start + card.length, start + card.length + LONGEST_METHOD);
  const notesStart = searchFrom(below, NOTES_TAG, 0);
  const notes = notesStart === null ? [] : markupLines(contentAt(below, notesStart));
  if (readHeading(notes[0] ?? '')?.exact) notes.shift();
  return {
    ...recipe,
    ingredients: withCardSections(recipe.ingredients, card),
    notes: joinNotes(recipe.notes, [...linesWithRemarks(recipe.ingredients, card), ...notes].join('\n')),
  };
}
