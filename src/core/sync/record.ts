import { z } from 'zod';
import { toWebUrl } from '../links';
import { LIMITS, PHOTO_NAME, type Recipe, type Tag, RECORD_ID } from '../model';

/** Counts the items before it looks at them, so that a huge list is refused at once. */
export function listOf<Item extends z.ZodType>(item: Item, max: number): z.ZodType<z.output<Item>[]> {
  return z
    .custom(list => Array.isArray(list) && list.length <= max, `expected a list of at most ${max}`)
    .pipe(z.array(item));
}

const MAX_TAGS = 10_000;

const id = z.string().regex(RECORD_ID, 'expected a uuid');
export const stampSchema = z.iso.datetime().transform(stamp => new Date(stamp).toISOString());
const amount = z.number().nullable().default(null);
const optionalText = z.string().nullable().default(null);
const shared = { id, createdAt: stampSchema, updatedAt: stampSchema, deleted: z.boolean().default(false) };
const line = { id: z.string().max(100), text: z.string() };

const recipeSchema = z
  .object({
    kind: z.literal('recipe'),
    ...shared,
    title: z.string().max(LIMITS.titleLength).default(''),
    sourceUrl: optionalText.transform(url => toWebUrl(url)),
    servings: amount,
    prepMin: amount,
    cookMin: amount,
    notes: z.string().default(''),
    rating: z.int().min(0).max(LIMITS.rating).default(0),
    tagIds: listOf(id, MAX_TAGS).default([]),
    saves: z.record(id, z.int().nonnegative()).default({}),
    ingredients: listOf(
      z.object({
        ...line,
        quantity: amount,
        unit: optionalText,
        item: optionalText,
        parsed: z.boolean().default(false),
      }),
      LIMITS.linesPerList,
    ).default([]),
    steps: listOf(z.object({ ...line, durationSec: amount }), LIMITS.linesPerList).default([]),
    photoPath: z.string().regex(PHOTO_NAME, 'expected NAME.jpg').nullable().default(null),
    photo: z
      .string()
      .max(LIMITS.photoBase64Length)
      .refine(text => text.length % 4 === 0 && /^[A-Za-z\d+/]+={0,2}$/.test(text), 'expected base64')
      .nullable()
      .default(null),
  })
  .refine(recipe => recipe.deleted || recipe.title !== '', { path: ['title'], error: 'expected a title' });

const tagSchema = z.object({
  kind: z.literal('tag'),
  ...shared,
  name: z.string().min(1).max(LIMITS.tagNameLength),
  color: z.string().regex(/^#([\da-f]{3}|[\da-f]{6})$/i, 'expected a hex colour'),
});

/** What travels between a device and the server. A recipe wins or loses together with its lines and photo. */
export const recordSchema = z.discriminatedUnion('kind', [recipeSchema, tagSchema]);

export type RecipeRecord = z.output<typeof recipeSchema>;
export type TagRecord = z.output<typeof tagSchema>;
export type SyncRecord = RecipeRecord | TagRecord;

/** A recipe's lines as they are stored: each knows its recipe and its place. */
export function placedLines<Line>(
  recipeId: string,
  lines: readonly Line[],
): (Line & { recipeId: string; order: number })[] {
  return lines.map((fields, order) => ({ ...fields, recipeId, order }));
}

export function recordOfRecipe(recipe: Recipe, photo: string | null = null): RecipeRecord {
  const { status, syncState, copyOf, source, ...fields } = recipe;
  return { kind: 'recipe', ...fields, photo };
}

export function recipeOfRecord({ kind, photo, ...fields }: RecipeRecord): Recipe {
  return {
    ...fields,
    ingredients: placedLines(fields.id, fields.ingredients),
    steps: placedLines(fields.id, fields.steps),
    status: 'active',
    syncState: 'synced',
    copyOf: null,
    source: null,
  };
}

export function recordOfTag({ syncState, ...fields }: Tag): TagRecord {
  return { kind: 'tag', ...fields };
}

export function tagOfRecord({ kind, ...fields }: TagRecord): Tag {
  return { ...fields, syncState: 'synced' };
}
