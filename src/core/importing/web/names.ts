import type { ListKind } from './lists';

/** What an element is, as far as its tag and the names that its author gave it tell. */
export type Purpose = ListKind | 'notes' | 'clutter' | 'elsewhere';

const whole = (words: string): string => `(?<![a-z])(?:${words.trim().replace(/\s+/g, '|')})(?![a-z])`;

// The first that matches decides, so "ingredients-button" is clutter.
const NAMED: readonly (readonly [Purpose, RegExp])[] = [
  [
    'elsewhere',
    new RegExp(
      whole(
        'comments? commentlist reviews? related navbar breadcrumbs? newsletter cookie-?(?:banner|consent|notice)',
      ),
    ),
  ],
  [
    'clutter',
    new RegExp(
      `nutri|advert|adthrive|caption|tooltip|equipment|no-?print|${whole(`
        ads? banner promo sponsored share sharing social rating btn buttons? switch scaler? converter conversion
        adjust(?:able|ments?)? cook-?mode prevent-sleep wake(?:lock)? credits? video tags author byline skip
        utensils? tools cta signup price trolley basket cart affiliate disclaimer disclosure`)}`,
    ),
  ],
  [
    'notes',
    new RegExp(`recipe-?notes|${whole('(?<!ingredient[-_]{1,2})notes? tips? hints? callout inset')}`),
  ],
  // A step's box may list what the step uses.
  ['ingredients', /(?:instruction|step)[-_]{1,2}ingredient/],
  [
    'steps',
    /instruct|direction|method|(?<![a-z])steps?(?!p)|recipe-?step|preparation(?![-_]?time)|procedure|zubereitung|bereiding|etape|preparazione|preparacion/,
  ],
  ['ingredients', /ingr[eéa]d|zutat|skladnik|hozzavalo/],
];
const TAGGED: Record<string, Purpose> = {
  nav: 'elsewhere',
  footer: 'elsewhere',
  title: 'elsewhere',
  button: 'clutter',
  figcaption: 'clutter',
};
/** Classes that tell what a post is filed under or what a layout has, not what the element is. */
const DESCRIBING_CLASS = /(?:^|\s)(?:tag|category|has|with|is|no(?!-?print))-\S*/g;

export function purposeOfTag(tag: string): Purpose | undefined {
  return Object.hasOwn(TAGGED, tag) ? TAGGED[tag] : undefined;
}

export function purposeOfNames(names: string): Purpose | null {
  const own = names.slice(0, 400).replace(DESCRIBING_CLASS, '');
  return NAMED.find(([, pattern]) => pattern.test(own))?.[0] ?? null;
}
