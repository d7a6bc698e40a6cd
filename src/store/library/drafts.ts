import type { ImportedRecipe, ImportSource } from '@/core/importing/types';
import { asSaved, draftFromImport, type RecipeContent, withContent } from '@/core/recipes';
import { readRecipes } from '@/services/storage/records';
import type { AsyncThunk } from '../types';
import { commit } from './commit';
import { refusalFor } from './read';

/** Stores an import as a draft for Review, and returns its id. */
export function createDraft(
  imported: ImportedRecipe,
  source: Omit<ImportSource, 'doubts'>,
  photoPath: string | null = null,
): AsyncThunk<string> {
  return (dispatch, _getState, { newId }) =>
    dispatch(
      commit(writer => {
        const draft = draftFromImport(imported, source, { photoPath, stamp: writer.stamp(), newId });
        writer.putRecipe(draft);
        return draft.id;
      }),
    );
}

/** Keeps Review's work in progress. Does nothing once the draft has been saved or discarded. */
export function reviseDraft(id: string, content: RecipeContent): AsyncThunk {
  return commit(async writer => {
    const [stored] = await readRecipes(writer.transaction, [id]);
    if (stored?.status === 'draft')
      writer.putRecipe({ ...withContent(stored, content), updatedAt: writer.stamp() });
  });
}

/** Erases the draft, unless another tab has saved it meanwhile. */
export function discardDraft(id: string): AsyncThunk {
  return commit(async writer => {
    const [stored] = await readRecipes(writer.transaction, [id]);
    if (stored?.status === 'draft') writer.eraseDraft(stored);
  });
}

/** Saves drafts as they are, and returns how many. One without a title stays a draft. */
export function acceptDrafts(ids: readonly string[]): AsyncThunk<number> {
  return (dispatch, getState) =>
    dispatch(
      commit(async writer => {
        const allowed = ids.filter(id => !refusalFor(getState(), id, 'edit'));
        const drafts = (await readRecipes(writer.transaction, allowed)).flatMap(stored =>
          stored?.status === 'draft' && stored.title ? [stored] : [],
        );
        for (const draft of drafts) writer.putRecipe(asSaved(draft, writer.stamp(), writer.deviceId), draft);
        return drafts.length;
      }),
    );
}
