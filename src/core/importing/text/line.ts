import type { SourceLine } from '../types';
import { type MarkedText, stripMarker } from './markers';

/** A line of the source with its marker taken off. */
export interface Line extends Omit<SourceLine, 'listItem'>, MarkedText {
  /** Its length as written, marker included, which shows where the text was wrapped. */
  width: number;
}

const INVISIBLE =
  /[\u0000-\u0008\u000E-\u001F\u007F\u00AD\u200B\u200C\u200E\u200F\u202A-\u202E\u2060-\u2064\uFEFF\uFFFC]/g;

export function tidySpaces(text: string): string {
  if (!/[^ -~¡-¬®-ſ]| {2}/.test(text)) return text.trim();
  return text
    .replace(INVISIBLE, '')
    .replace(/\s+/g, ' ')
    .replace(/^[ \u200D\u2800]+/, '')
    .trim();
}

/** Drops blank lines and rules, leaving a gap in their place. */
export function toLines(source: readonly SourceLine[]): Line[] {
  const lines: Line[] = [];
  let isAfterBlank = false;
  for (const { listItem, gapBefore, emphasis, doubt, text: written } of source) {
    const whole = tidySpaces(written);
    const { text, marker } = stripMarker(whole);
    const isBlank = marker !== 'number' && !/[\p{L}\p{N}]/u.test(text);
    if (!isBlank) {
      const hasGap = lines.length > 0 && (isAfterBlank || gapBefore === true);
      lines.push({
        text,
        marker: marker ?? listItem ?? null,
        gapBefore: hasGap,
        emphasis,
        doubt,
        width: whole.length,
      });
    }
    // A checkbox may stand on a line of its own, and parts nothing.
    isAfterBlank = isBlank && (isAfterBlank || !marker);
  }
  return lines;
}

/** `next` as the continuation of `line`. A doubt about an amount outranks one about a role. */
export function joined(line: Line, next: Line): Line {
  const doubt = line.doubt?.reason === 'amount' ? line.doubt : (next.doubt ?? line.doubt);
  return { ...line, text: line.text ? `${line.text} ${next.text}` : next.text, doubt, width: next.width };
}
