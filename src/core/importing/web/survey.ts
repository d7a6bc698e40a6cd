import { type Clues, readClues } from '../text/clues';
import { readMinutes } from '../text/facts';
import { readHeading } from '../text/headings';
import { stripMarker } from '../text/markers';
import { type Purpose, purposeOfNames, purposeOfTag } from './names';
import type { Page, PageElement, PageLine } from './page';

/** A run of a page's lines: from `from` up to, but not including, `to`. */
export interface Span {
  from: number;
  to: number;
}

/** A page with what its elements are for and what its lines look like, each worked out once and only on demand. */
export interface Survey extends Page {
  purposeOf(element: PageElement): Purpose | null;
  /** The nearest element at or above this one that has a purpose. */
  namedAt(element: PageElement | null): PageElement | null;
  cluesOf(text: string): Clues;
  /** The lines that head a part of a recipe or page, in any known language. */
  headings: PageLine[];
}

const LONGEST_HEADING = 90;

function remembering<Key, Value>(work: (key: Key) => Value): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return key => {
    if (!known.has(key)) known.set(key, work(key));
    return known.get(key) as Value;
  };
}

function isHeading({ text }: PageLine, next?: PageLine): boolean {
  if (text.length > LONGEST_HEADING || !readHeading(text)) return false;
  // "Preparation" above "10 min" is a label.
  return !next || next.text.length > 12 || readMinutes(next.text) === null;
}

export function surveyPage(page: Page): Survey {
  const named = remembering(purposeOfNames);
  const purposeOf = ({ tag, names, attributes }: PageElement): Purpose | null => {
    if (tag === 'body' || tag === 'html' || tag === 'main') return null;
    const property = attributes.itemprop && named(attributes.itemprop.toLowerCase());
    return purposeOfTag(tag) ?? (property || (names ? named(names) : null));
  };
  const nearest: (PageElement | null)[] = [];
  for (const element of page.elements) {
    const isNamed = element.endLine > element.firstLine && purposeOf(element) !== null;
    nearest.push(isNamed ? element : (nearest[element.parent?.index ?? 0] ?? null));
  }
  return {
    ...page,
    purposeOf,
    headings: page.lines.filter(line => isHeading(line, page.lines[line.index + 1])),
    namedAt: element => (element && nearest[element.index]) ?? null,
    cluesOf: remembering(text => readClues({ ...stripMarker(text), width: text.length })),
  };
}

/** The nearest element at or above this one that serves one of the purposes. */
export function enclosing(survey: Survey, element: PageElement, ...purposes: Purpose[]): PageElement | null {
  let named = survey.namedAt(element);
  while (named && !purposes.some(purpose => named && purpose === survey.purposeOf(named))) {
    named = survey.namedAt(named.parent);
  }
  return named;
}
