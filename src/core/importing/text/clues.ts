import { isSectionHeading } from '@/core/sectionHeading';
import { type Facts, readFacts } from './facts';
import { isFurniture } from './furniture';
import { type Heading, readHeading } from './headings';
import { readTraits, type Traits } from './likeness';
import type { Line } from './line';
import { SECTION_OPENINGS } from './vocabulary/headingPhrases';
import { DISH_PARTS } from './vocabulary/kitchenWords';
import { phraseLength } from './words';

/** A line with all that is known of it before any role is chosen. */
export interface Clues extends Line, Traits {
  heading: Heading | null;
  facts: Facts | null;
  isFurniture: boolean;
  /** It opens as a note does: "Tip: …", "*Or use …", "Source: …". */
  isRemark: boolean;
  /** Evidence, in the points of `Traits`, that it names a section of a list. */
  section: number;
}

const REMARK =
  /^(?:\*|(?:notes?|tips?|n\.?b|p\.?s|source|quelle|bron|fuente|fonte)\.? ?[:.—-]|adapted from|recipe (?:adapted )?from|https?:|www\.)/i;

function sectionPoints({ text, emphasis }: Line, { words, amount, isSentence, namesFood }: Traits): number {
  if (emphasis && text.length < 60) return 4;
  if (isSectionHeading(text)) return amount ? 1 : 3;
  if (amount || isSentence || words.length > 8 || text.length > 58) return -Infinity;
  if (phraseLength(words, SECTION_OPENINGS) > 0 && !/[,:\d]/.test(text)) return 2.5;
  if (/[,:\d]/.test(text)) return -2;
  const isSetApart = /[-–]$/.test(text) || !/\p{Ll}/u.test(text);
  const namesPart = DISH_PARTS.has(words.at(-1) ?? '');
  return -0.75 + (isSetApart ? 1.5 : 0) + (namesPart ? 1.25 : 0) + (namesFood ? 0 : 0.25);
}

export function readClues(line: Line): Clues {
  const traits = readTraits(line.text);
  return {
    ...line,
    ...traits,
    heading: line.marker === 'number' ? null : readHeading(line.text, traits.words),
    facts: line.marker === 'number' ? null : readFacts(line.text),
    isFurniture: isFurniture(line.text, traits.words),
    isRemark: !line.marker && REMARK.test(line.text),
    section: sectionPoints(line, traits),
  };
}
