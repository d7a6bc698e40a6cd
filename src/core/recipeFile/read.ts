import { z } from 'zod';
import { entrySchema, type FileEntry } from './entry';
import { FILE_LIMITS, type FileFault, FORMAT, RecipeFileError, VERSION } from './format';
import { createSplitter, PLACEHOLDER } from './splitter';

export interface ByteSource {
  size: number;
  /** Goes through the bytes from the start, and waits for `take` after each chunk. */
  eachChunk(take: (bytes: Uint8Array) => Promise<void>): Promise<void>;
}

const envelopeSchema = z.object({
  format: z.literal(FORMAT),
  version: z.unknown().optional(),
  recipes: z.unknown().optional(),
});

function attempt<T>(task: () => T, kind: 'syntax' | 'encoding' | 'foreign'): T {
  try {
    return task();
  } catch {
    throw new RecipeFileError({ kind });
  }
}

function checkEnvelope(json: string, recipeCount: number): void {
  const parsed = attempt(
    (): unknown => JSON.parse(json),
    json.includes(`"${FORMAT}"`) ? 'syntax' : 'foreign',
  );
  const { version, recipes } = attempt(() => envelopeSchema.parse(parsed), 'foreign');
  if (version !== VERSION) throw new RecipeFileError({ kind: 'version' });
  const isWhole =
    Array.isArray(recipes) && recipes.length === recipeCount && recipes.every(item => item === PLACEHOLDER);
  if (!isWhole) throw new RecipeFileError({ kind: 'syntax' });
}

/**
 * Hands over a file's recipes in order, a few at a time. Only its end shows that a file is sound, so nothing
 * may be kept until this resolves. Rejects with a `RecipeFileError`.
 */
export async function readRecipeFile(
  source: ByteSource,
  take: (entries: FileEntry[]) => Promise<unknown> | unknown,
): Promise<void> {
  if (source.size > FILE_LIMITS.bytes) throw new RecipeFileError({ kind: 'tooLarge' });
  // eslint-disable-next-line no-restricted-syntax -- phones lack only the other encodings
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const splitter = createSplitter();
  let position = 0;
  // Held back until the envelope is known: another app's file is foreign, not damaged.
  let fault: FileFault | undefined;

  await source.eachChunk(async bytes => {
    const entries: FileEntry[] = [];
    for (const json of splitter.push(attempt(() => decoder.decode(bytes, { stream: true }), 'encoding'))) {
      if (++position > FILE_LIMITS.recipes) throw new RecipeFileError({ kind: 'tooLarge' });
      if (fault) continue;
      const { data, error } = entrySchema.safeParse(attempt((): unknown => JSON.parse(json), 'syntax'));
      if (data) entries.push(data);
      else fault = { kind: 'field', position, field: error.issues[0]?.path.join('.') || 'title' };
    }
    await take(entries);
  });

  checkEnvelope(splitter.envelope(), position);
  if (fault) throw new RecipeFileError(fault);
}
