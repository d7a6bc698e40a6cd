import { type Facts, readFacts } from './facts';
import { isFurniture } from './furniture';
import { type Heading, readHeading } from './headings';
import { readTraits, type Traits } from './likeness';
import type { Line } from './line';

/** A line with all that is known of it before any role is chosen. */
export interface Clues extends Line, Traits {
  heading: Heading | null;
  facts: Facts | null;
  isFurniture: boolean;
  /** It opens as a note does: "Tip: …", "*Or use …", "Source: …". */
  isRemark: boolean;
}

const REMARK =
  /^(?:\*|(?:notes?|tips?|n\.?b|p\.?s|source|quelle|bron|fuente|fonte)\.? ?[:.!—-]|adapted from|recipe (?:adapted )?from|https?:|www\.)/i;

export function readClues(line: Line): Clues {
  const traits = readTraits(line.text);
  return {
    ...line,
    ...traits,
    heading: line.marker === 'number' ? null : readHeading(line.text, traits.words),
    facts: line.marker === 'number' ? null : readFacts(line.text),
    isFurniture: isFurniture(line.text, traits.words),
    isRemark: !line.marker && REMARK.test(line.text),
  };
}
