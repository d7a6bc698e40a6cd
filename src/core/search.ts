import type { Recipe } from './model';

const PLAIN_FORMS: Record<string, string> = {
  ß: 'ss',
  œ: 'oe',
  æ: 'ae',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
};
const NEEDS_FOLDING = new RegExp(`[\\u0300-\\u036f${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/** Text as search compares it: without case, accents, ligatures, curly quotes or runs of spaces. */
export function foldForSearch(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(NEEDS_FOLDING, letter => PLAIN_FORMS[letter] ?? '')
    .replace(/[^\S\n]{2,}|[^\S\n ]/g, ' ');
}

/** Everything searchable but the title, which is matched apart because a locked recipe shows nothing else. */
export function searchableContent({ ingredients, steps, notes }: Recipe): string {
  return foldForSearch([...ingredients, ...steps, { text: notes }].map(line => line.text).join('\n'));
}
