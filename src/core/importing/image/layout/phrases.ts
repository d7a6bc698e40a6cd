import type { ImageRegion } from '@/core/importing/types';
import { enclose } from '../geometry';
import { mean, median } from '../statistics';
import type { Box } from '../types';

/** A word on the levelled page. Its box is as high as its line's capitals. */
export interface Word extends Box {
  text: string;
  confidence: number;
  doubtful: boolean;
  /** Where it is in the image. */
  region: ImageRegion;
}

/** Words that stand side by side: a whole row of a column, or the part of one between wide gaps. */
export interface Phrase extends Box {
  words: Word[];
  text: string;
  size: number;
  confidence: number;
}

export function toPhrase(words: Word[]): Phrase {
  const { left, right } = enclose(words);
  const top = median(words.map(word => word.top));
  const size = median(words.map(word => word.bottom - word.top));
  const text = words.map(word => word.text).join(' ');
  const confidence = mean(words.map(word => word.confidence));
  return { left, right, top, bottom: top + size, words, text, size, confidence };
}

/** The size of the running text. */
export function bodySize(phrases: readonly Phrase[]): number {
  return median(phrases.flatMap(phrase => phrase.words.map(() => phrase.size)));
}

/** Groups phrases by row, from top to bottom, and each row from left to right. */
export function groupByRow(phrases: readonly Phrase[]): Phrase[][] {
  const rows: Phrase[][] = [];
  for (const phrase of [...phrases].sort((a, b) => a.bottom - b.bottom)) {
    const row = rows.at(-1);
    const isBeside = (other: Phrase): boolean =>
      phrase.bottom - other.bottom < 0.6 * Math.max(phrase.size, other.size);
    if (row?.some(isBeside)) row.push(phrase);
    else rows.push([phrase]);
  }
  return rows.map(row => row.sort((a, b) => a.left - b.left));
}

export const joinRow = (row: readonly Phrase[]): Phrase => toPhrase(row.flatMap(phrase => phrase.words));
