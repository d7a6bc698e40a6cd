import type { ListKind } from '../lists';

/**
 * What an element is, as far as its tag and the names that its author gave it tell.
 * `elsewhere` is no part of the article, and `clutter` is in it but no part of the recipe.
 */
export type Purpose = ListKind | 'notes' | 'clutter' | 'elsewhere';

const anyOf = (patterns: string): string => patterns.trim().replace(/\s+/g, '|');
/** Matches one of `words` where no letter touches it, or one of `stems` anywhere. */
const naming = (words: string, stems: string): RegExp =>
  new RegExp(`(?<![a-z])(?:${anyOf(words)})(?![a-z])|${anyOf(stems)}`);

// The first that matches decides, so "ingredients-button" is clutter.
const NAMED: readonly (readonly [Purpose, RegExp])[] = [
  [
    'elsewhere',
    naming(
      'comments? reviews? related navbar newsletter',
      'commentlist breadcrumb cookie-?(?:banner|consent|notice)',
    ),
  ],
  [
    'clutter',
    naming(
      `ads? banner promo sponsored share sharing social rating btn buttons? switch scaler? converter conversion
      adjust(?:able|ments?)? cook-?mode prevent-sleep wake(?:lock)? credits? video tags author byline skip
      utensils? tools cta signup price trolley basket cart affiliate disclaimer disclosure`,
      'nutri advert adthrive caption tooltip equipment no-?print',
    ),
  ],
  ['notes', naming('(?<!ingredient[-_]{1,2})notes? tips? hints? callout inset', 'recipe-?notes')],
  // A step's box may list what the step uses.
  ['ingredients', /(?:instruction|step)[-_]{1,2}ingredient/],
  [
    'steps',
    naming(
      'steps? (?:step|recipestep)(?!p)[a-z]+ recipestep',
      'instruct direction method preparation(?![-_]?time) procedure zubereitung bereiding etape preparazione preparacion',
    ),
  ],
  ['ingredients', /ingr[eéa]d|zutat|skladnik|hozzavalo/],
];
const TAGGED = new Map<string, Purpose | null>([
  ['nav', 'elsewhere'],
  ['footer', 'elsewhere'],
  ['title', 'elsewhere'],
  ['button', 'clutter'],
  ['figcaption', 'clutter'],
  // Their classes describe the whole site.
  ['html', null],
  ['body', null],
  ['main', null],
]);
/** Classes that tell what a post is filed under or what a layout has, not what the element is. */
const DESCRIBING_CLASS = /(?:^|\s)(?:tag|category|has|with|is|no(?!-?print))-\S*/g;

/** Undefined where the tag leaves it to the names. */
export function purposeOfTag(tag: string): Purpose | null | undefined {
  return TAGGED.get(tag);
}

export function purposeOfNames(names: string): Purpose | null {
  const own = names.slice(0, 400).replace(DESCRIBING_CLASS, '');
  return NAMED.find(([, pattern]) => pattern.test(own))?.[0] ?? null;
}
