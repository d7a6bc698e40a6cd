import { z } from 'zod';
import { placedLines, recordSchema, stampSchema, type SyncRecord } from './record';

export const MAX_RECORDS_PER_PUSH = 500;
export const MAX_PUSH_BYTES = 10 * 2 ** 20;

const positionSchema = z.object({
  /** When it differs from the last one, the server may lack anything: push everything again. */
  epoch: z.string(),
  /** Opaque. Send it with the next request. */
  since: z.string(),
  /** There are changes after `since`. */
  more: z.boolean(),
});

export type Position = z.output<typeof positionSchema>;

export interface Page extends Position {
  records: SyncRecord[];
}

export const pushReplySchema = positionSchema.extend({
  /** One for each record, in order. */
  results: z.array(
    z.object({
      outcome: z.enum(['accepted', 'stale', 'ahead', 'invalid', 'overQuota']),
      message: z.string().optional(),
    }),
  ),
  /** By the server's clock, and later than every stamp in the library: for records that were `ahead`. */
  nextStamp: stampSchema,
});

export type PushReply = z.output<typeof pushReplySchema>;
export type PushResult = PushReply['results'][number];

const rows = z.array(z.looseObject({ id: z.string() }));
const lineRows = z.array(z.looseObject({ recipeId: z.string() }));
const pullReplySchema = positionSchema.extend({
  recipes: rows,
  tags: rows,
  ingredientLines: lineRows,
  stepLines: lineRows,
  tombstones: rows,
});

type PullReply = z.output<typeof pullReplySchema>;

/** Spreads a page over the reply's arrays. A recipe's lines are always in the same reply as the recipe. */
export function toPullReply({ records, ...position }: Page): PullReply {
  const reply: PullReply = {
    ...position,
    recipes: [],
    tags: [],
    ingredientLines: [],
    stepLines: [],
    tombstones: [],
  };
  for (const record of records) {
    if (record.deleted) reply.tombstones.push(record);
    else if (record.kind === 'tag') reply.tags.push(record);
    else {
      const { ingredients, steps, ...recipe } = record;
      reply.recipes.push(recipe);
      reply.ingredientLines.push(...placedLines(recipe.id, ingredients));
      reply.stepLines.push(...placedLines(recipe.id, steps));
    }
  }
  return reply;
}

/** Throws when any part is malformed, so that the cursor never moves past a record that was not read. */
export function fromPullReply(json: unknown): Page {
  const { recipes, tags, ingredientLines, stepLines, tombstones, ...position } = pullReplySchema.parse(json);
  const whole = new Map(
    recipes.map(recipe => [recipe.id, { ...recipe, ingredients: [] as unknown[], steps: [] as unknown[] }]),
  );
  for (const line of ingredientLines) whole.get(line.recipeId)?.ingredients.push(line);
  for (const line of stepLines) whole.get(line.recipeId)?.steps.push(line);
  const records = [...tags, ...whole.values(), ...tombstones].map(record => recordSchema.parse(record));
  return { ...position, records };
}
