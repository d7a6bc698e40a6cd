import { foldForSearch } from './search';

/** A name as spoken: assistants add a full stop, and do not know a title's hyphens or apostrophes. */
function asSpoken(text: string): string {
  return foldForSearch(text)
    .replaceAll("'", '')
    .replaceAll('&', ' and ')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();
}

/** The one recipe that a name clearly means: by its whole title, or else by whole words of it. */
export function matchTitle<Titled extends { title: string }>(
  recipes: readonly Titled[],
  name: string,
): Titled | null {
  const wanted = asSpoken(name);
  if (wanted === '') return null;
  const containing = recipes.filter(({ title }) => ` ${asSpoken(title)} `.includes(` ${wanted} `));
  const exact = containing.filter(({ title }) => asSpoken(title) === wanted);
  const [match, rival] = exact.length > 0 ? exact : containing;
  return match && !rival ? match : null;
}
