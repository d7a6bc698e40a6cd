import { readFacts } from '@/core/importing/text/facts';
import { maxBy } from '../statistics';
import { LARGE, type Paragraph } from './paragraphs';

export function isLarge([row, ...rest]: Paragraph, body: number): boolean {
  const isWorded = /\p{L}{3}/u.test(row.text) && row.marker !== 'bullet';
  return (
    isWorded &&
    rest.length < 3 &&
    row.size > (/^\p{Ll}/u.test(row.text) || row.opensWithAmount ? 1.2 : 1) * LARGE * body
  );
}

/** The paragraph in the largest type, unless that names the chapter and the recipe's own name follows. */
export function findLargestTitle(paragraphs: Paragraph[], body: number): Paragraph | undefined {
  const large = paragraphs.filter(
    rows => isLarge(rows, body) && !rows[0].isHeading && !readFacts(rows[0].text),
  );
  // A logo is one word, often hard to read, and seldom the first thing on the page.
  const largest = maxBy(large, rows => {
    const [{ size, confidence, words }] = rows;
    return (
      size *
      Math.min(1, confidence + 0.2) *
      (words.length > 1 ? 1 : 0.75) *
      (1 - 0.2 * Math.min(1, paragraphs.indexOf(rows) / 10))
    );
  });
  if (!largest) return undefined;
  const next = paragraphs[paragraphs.indexOf(largest) + 1];
  const isChapter = /^\P{Ll}+S$/u.test(largest[0].text) && largest[0].words.length < 4;
  return isChapter && next && large.includes(next) && next[0].size > 0.75 * largest[0].size ? next : largest;
}
