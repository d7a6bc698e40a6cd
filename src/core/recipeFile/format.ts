export const FORMAT = 'recipe-file';
export const VERSION = 1;
export const FILE_EXTENSION = '.recipehog.json';

export const FILE_LIMITS = {
  /** 5,000 recipes, each with the largest photo that the app stores, take 5.1 GB. */
  bytes: 6_000_000_000,
  recipes: 20_000,
  /** Characters of one recipe with its photo, and of all that surrounds the recipes. */
  partLength: 50_000_000,
  nesting: 32,
  tagsPerRecipe: 1000,
} as const;

export type FileFault =
  | { kind: 'foreign' | 'version' | 'syntax' | 'encoding' | 'tooLarge' }
  /** `position` counts from 1, and `field` is a path such as `steps.2.text`. */
  | { kind: 'field'; position: number; field: string };

export class RecipeFileError extends Error {
  constructor(readonly fault: FileFault) {
    super(`Not a recipe file (${fault.kind})`);
  }
}
