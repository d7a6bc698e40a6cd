import { foldForSearch } from '@/core/search';

const WORD = /[\p{L}\p{M}]+|\p{N}+/gu;
/** A line shows what it is in its first words, and a limit keeps a huge line cheap. */
const LENGTH_READ = 300;

/** The opening words and numbers of a line, without case or accents, as the vocabulary holds them. */
export function wordsOf(text: string): string[] {
  return foldForSearch(text.slice(0, LENGTH_READ)).match(WORD) ?? [];
}

/** A vocabulary of words, written with spaces between them. */
export function wordSet(list: string): ReadonlySet<string> {
  return new Set(foldForSearch(list).match(WORD));
}

/** A vocabulary of phrases, written with commas or line ends between them. */
export function phraseSet(list: string): ReadonlySet<string> {
  return new Set(list.split(/[,\n]/).flatMap(phrase => wordsOf(phrase).join(' ') || []));
}

const LONGEST_PHRASE = 5;

/** How many words, from `start` on, the longest phrase of the vocabulary covers. */
export function phraseLength(words: readonly string[], phrases: ReadonlySet<string>, start = 0): number {
  let longest = 0;
  let phrase = '';
  for (let length = 1; length <= LONGEST_PHRASE && start + length <= words.length; length += 1) {
    phrase += (length > 1 ? ' ' : '') + words[start + length - 1];
    if (phrases.has(phrase)) longest = length;
  }
  return longest;
}

export function endsSentence(text: string): boolean {
  // "Sale q.b." ends in an abbreviation.
  if (/ \p{L}\.\p{L}\.$/u.test(text.slice(-5))) return false;
  return /[.!?…。！][\s)"'”’»*\p{Extended_Pictographic}\uFE0F]*$/u.test(text.slice(-12));
}

export function startsLowerCase(text: string): boolean {
  return /^\p{Ll}/u.test(text);
}

/** Every word but the shortest starts with a capital. */
export function isTitleCase(text: string): boolean {
  return /^(?:\d+ )?\p{Lu}/u.test(text) && !/ (?!with )\p{Ll}{4}/u.test(text);
}

export function withoutAsides(text: string): string {
  return text.includes('(') ? text.replace(/ ?\([^()]{0,300}\)/g, '') : text;
}
