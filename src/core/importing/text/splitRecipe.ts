import { findLink } from '@/core/links';
import { isSectionHeading } from '@/core/sectionHeading';
import type { ImportedLine, ImportedRecipe, SourceLine } from '../types';
import { readClues } from './clues';
import type { Facts } from './facts';
import { joinFragments } from './fragments';
import { toLines } from './line';
import { collectNotes } from './notes';
import { readPastedText } from './pastedText';
import { joinStepParagraphs, markBareNumbers } from './numbering';
import { type List, readLayout } from './places';
import { rejoinWrapped } from './rewrap';
import { type PlacedLine, placeLines } from './roles';
import { findTitle } from './title';

export const LONGEST_PASTED_TEXT = 200_000;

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
  lines.forEach(({ facts, role }, i) => {
    const distance = Math.abs(i - listStart);
    if (facts?.[name] != null && role === 'skipped' && distance < nearest)
      [value, nearest] = [facts[name], distance];
  });
  return value;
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
  const clues = joinStepParagraphs(rejoinWrapped(markBareNumbers(joinFragments(toLines(source))))).map(
    readClues,
  );
  const layout = readLayout(clues);
  const lines = placeLines(clues, layout);
  const title = findTitle(lines, layout);
  return {
    title: lines[title]?.text ?? '',
    ingredients: listOf(lines, 'ingredients'),
    steps: listOf(lines, 'steps'),
    notes: collectNotes(lines, title, layout),
    servings: nearestFact(lines, 'servings'),
    prepMin: nearestFact(lines, 'prepMin'),
    cookMin: nearestFact(lines, 'cookMin'),
    sourceUrl: findSource(lines),
    imageUrl: null,
  };
}

export function splitText(text: string): ImportedRecipe {
  return splitLines(readPastedText(text));
}
