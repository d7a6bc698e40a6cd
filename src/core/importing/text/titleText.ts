/** A message names its dish in passing: "here's my plum cake recipe", "for the pancakes you need". */
const NAMED_IN_PASSING = [
  /^subject: (?:(?:re|fwd?|aw|wg): ?)*(?:(?:the )?recipe(?: for|:) )?(.{3,80})$/i,
  /^(?:the )?recipe ?[:–-] (.{3,120})$/i,
  /\b(?:here['’]?s|here is|this is) (?:the|my|our|that|an?)(?: \S+){0,2} recipe for (?:the |my )?([^.,:;!?]{3,50}?)(?= you | i |[.,:;!?]|$)/i,
  /\b(?:here['’]?s|here is|this is) (?:the |my |our |that )?(?!the |my |our |that |an? )([^.,:;!?]{3,50}?) recipe\b/i,
  /\bfor (?:the |my )?([^.,:;!?]{3,40}?),? (?:all )?(?:you|u)(?:['’]ll| will| just)? need/i,
];
const TRAILING_DECORATION = /[\s:–—\p{Extended_Pictographic}\p{Emoji_Modifier}\uFE0F\u200D-]{1,40}$/u;

export function nameInPassing(text: string): string | undefined {
  return text.length < 200 && /recipe|need|^subject/i.test(text)
    ? NAMED_IN_PASSING.map(pattern => pattern.exec(text)?.[1]).find(Boolean)
    : undefined;
}

/** The name within the title's line. */
export function titleText(line: string): string {
  return (nameInPassing(line) ?? line).replace(TRAILING_DECORATION, '');
}
