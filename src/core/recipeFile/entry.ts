import { z } from 'zod';
import { LIMITS, RECORD_ID } from '../model';
import { listOf } from '../sync/record';
import { tidyTagName } from '../tags';
import { FILE_LIMITS } from './format';

const NOT_BASE64 = /[^A-Za-z\d+/]/;

function isBase64(text: string): boolean {
  const padding = text.endsWith('==') ? 2 : Number(text.endsWith('='));
  return text.length % 4 === 0 && !NOT_BASE64.test(text.slice(0, text.length - padding));
}

function orElse<Schema extends z.ZodType, Fallback>(
  schema: Schema,
  fallback: Fallback,
): z.ZodType<NonNullable<z.output<Schema>> | Fallback> {
  return schema.nullish().transform(value => value ?? fallback);
}

/** Bookkeeping that the app can make afresh, so a wrong value is no reason to refuse a recipe. */
function replaceable(schema: z.ZodType<string>): z.ZodType<string | null> {
  return schema.nullable().catch(null);
}

/** Lets a plain string stand for the object that has only that field. */
function shorthandFor(field: string): (value: unknown) => unknown {
  return value => (typeof value === 'string' ? { [field]: value } : value);
}

const amount = orElse(z.number().nonnegative(), null);
const minutes = amount.transform(value => value && Math.round(value));
const line = z.preprocess(shorthandFor('text'), z.object({ text: z.string().max(LIMITS.lineLength) }));
const lines = orElse(listOf(line, LIMITS.linesPerList), []);

const tag = z.preprocess(
  shorthandFor('name'),
  z.object({
    name: z.string().overwrite(tidyTagName).min(1).max(LIMITS.tagNameLength),
    color: replaceable(
      z
        .string()
        .overwrite(color => color.replace(/^#(.)(.)(.)$/, '#$1$1$2$2$3$3'))
        .regex(/^#[\da-f]{6}$/i),
    ),
  }),
);

/** One recipe of a file. Fields that are not named here, such as `photoPath` and `deleted`, are ignored. */
export const entrySchema = z.object({
  id: replaceable(z.string().regex(RECORD_ID)),
  createdAt: replaceable(
    z.iso
      .datetime({ offset: true })
      .transform(stamp => new Date(stamp).toISOString())
      .pipe(z.iso.datetime()),
  ),
  title: z.string().trim().min(1).max(LIMITS.titleLength),
  sourceUrl: orElse(z.string(), null),
  servings: amount.transform(value => value || null),
  prepMin: minutes,
  cookMin: minutes,
  notes: orElse(z.string().max(LIMITS.notesLength), ''),
  rating: orElse(z.int().min(0).max(LIMITS.rating), 0),
  ingredients: lines,
  steps: lines,
  tags: orElse(listOf(tag, FILE_LIMITS.tagsPerRecipe), []),
  photo: orElse(
    z
      .string()
      .overwrite(text => text.replace(/^data:image\/[\w.+-]+;base64,/, ''))
      .refine(isBase64),
    null,
  ),
});

export type FileEntry = z.output<typeof entrySchema>;
