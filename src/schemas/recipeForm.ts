import { numericQuantity } from 'numeric-quantity';
import { z } from 'zod';
import { asLoneLink } from '@/core/links';
import { LIMITS } from '@/core/model';
import type { RecipeContent } from '@/core/recipes';
import { t } from '@/translations';

type TypedField = 'sourceUrl' | 'servings' | 'prepMin' | 'cookMin';

/** A recipe's content while it is being typed. */
export type EditorValues = Omit<RecipeContent, TypedField> & Record<TypedField, string>;

function readServings(text: string): number | null {
  const servings = numericQuantity(text.trim().replace(/,(?=\d\d?$)/, '.'));
  return servings > 0 && servings <= LIMITS.servings ? servings : null;
}

function readMinutes(text: string): number | null {
  return /^\s*\d+\s*$/.test(text) && Number(text) <= LIMITS.minutes ? Number(text) : null;
}

export function toEditorValues(content: RecipeContent): EditorValues {
  const { sourceUrl, servings, prepMin, cookMin } = content;
  return {
    ...content,
    sourceUrl: sourceUrl ?? '',
    servings: String(servings ?? ''),
    prepMin: String(prepMin ?? ''),
    cookMin: String(cookMin ?? ''),
  };
}

/** What cannot be read yet counts as empty, so that a draft can be kept at any keystroke. */
export function fromEditorValues(values: EditorValues): RecipeContent {
  return {
    ...values,
    sourceUrl: asLoneLink(values.sourceUrl),
    servings: readServings(values.servings),
    prepMin: readMinutes(values.prepMin),
    cookMin: readMinutes(values.cookMin),
  };
}

const blankOr = (read: (text: string) => unknown, message: string): z.ZodString =>
  z.string().refine(text => !text.trim() || read(text) !== null, message);

const lines = z
  .array(z.object({ id: z.string(), text: z.string() }))
  .max(LIMITS.linesPerList, t('editor:tooManyLines', { most: LIMITS.linesPerList }))
  .refine(
    list => list.every(line => line.text.length <= LIMITS.lineLength),
    t('editor:lineTooLong', { most: LIMITS.lineLength }),
  );

export const editorSchema: z.ZodType<EditorValues, EditorValues> = z.object({
  title: z
    .string()
    .trim()
    .min(1, t('editor:titleMissing'))
    .max(LIMITS.titleLength, t('editor:tooLong', { most: LIMITS.titleLength })),
  sourceUrl: blankOr(asLoneLink, t('editor:badLink')),
  servings: blankOr(readServings, t('editor:badServings')),
  prepMin: blankOr(readMinutes, t('editor:badMinutes')),
  cookMin: blankOr(readMinutes, t('editor:badMinutes')),
  notes: z.string().max(LIMITS.notesLength, t('editor:tooLong', { most: LIMITS.notesLength })),
  photoPath: z.string().nullable(),
  rating: z.number(),
  tagIds: z.array(z.string()),
  ingredients: lines,
  steps: lines,
});
