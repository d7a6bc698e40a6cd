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

export function readClues({ text, marker, gapBefore, emphasis, doubt, width }: Line): Clues {
  const traits = readTraits(text);
  const isNumbered = marker === 'number';
  // Faster than spreading two objects.

  return Object.assign(traits, {
    text,
    marker,
    gapBefore,
    emphasis,
    doubt,
    width,
    heading: isNumbered ? null : readHeading(text, traits.words),
    facts: isNumbered ? null : readFacts(text),
    isFurniture: isFurniture(text, traits.words),
    isRemark: !marker && REMARK.test(text),
  });
}
