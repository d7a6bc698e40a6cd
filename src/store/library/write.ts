import { isSaved } from '@/core/access';
import type { Recipe } from '@/core/model';
import {
  asConflictedCopy,
  asSaved,
  asTombstone,
  hasSameContent,
  newDraft,
  type RecipeContent,
  withContent,
} from '@/core/recipes';
import { readRecipes } from '@/services/storage/records';
import type { AsyncThunk } from '../types';
import { commit } from './commit';
import { refusalFor } from './read';
import { selectSummary } from './selectors';

export interface SaveOutcome {
  id: string;
  /** Another tab or device had changed the recipe meanwhile, and its version is now a draft. */
  keptOtherVersion: boolean;
}

/**
 * Saves an editor's content. `opened` is what the gate gave that editor, or null for a new recipe: holding it
 * is the permission, so an editor can still save when its recipe has locked since.
 */
export function saveEdit(opened: Recipe | null, content: RecipeContent): AsyncThunk<SaveOutcome> {
  return (dispatch, _getState, { newId }) =>
    dispatch(
      commit(async writer => {
        const [stored] = opened ? await readRecipes(writer.transaction, [opened.id]) : [];
        const isStillSaved = stored !== undefined && isSaved(stored);
        const isUnedited = opened !== null && isSaved(opened) && hasSameContent(opened, content);
        if (isStillSaved && (isUnedited || hasSameContent(stored, content))) {
          return { id: stored.id, keptOtherVersion: false };
        }

        const keptOtherVersion = isStillSaved && opened !== null && !hasSameContent(stored, opened);
        if (keptOtherVersion) writer.putRecipe(asConflictedCopy(stored, newId()));
        const stamp = writer.stamp(stored?.updatedAt);
        const base = { ...(stored ?? opened ?? newDraft(newId(), stamp)), deleted: false };
        // A photo that this editor left alone may have been replaced elsewhere, and its file is then gone.
        const photoPath =
          isStillSaved && content.photoPath === opened?.photoPath ? stored.photoPath : content.photoPath;
        writer.putRecipe(
          asSaved(withContent(base, { ...content, photoPath }), stamp, writer.deviceId),
          stored,
        );
        return { id: base.id, keptOtherVersion };
      }),
    );
}

/** Resolves to false, and changes nothing, when the recipe is locked or gone. */
export function rateRecipe(id: string, rating: number): AsyncThunk<boolean> {
  return (dispatch, getState) =>
    dispatch(
      commit(async writer => {
        const [stored] = await readRecipes(writer.transaction, [id]);
        if (!stored || !isSaved(stored) || refusalFor(getState(), id, 'use')) return false;
        if (stored.rating === rating) return true;
        writer.putRecipe(asSaved({ ...stored, rating }, writer.stamp(stored.updatedAt), writer.deviceId));
        return true;
      }),
    );
}

/** Locked and damaged recipes can be deleted too. A draft never synced, so it leaves no tombstone. */
export function removeRecipes(ids: readonly string[]): AsyncThunk {
  return (dispatch, getState) =>
    dispatch(
      commit(async writer => {
        const records = await readRecipes(writer.transaction, ids);
        ids.forEach((id, index) => {
          const summary = selectSummary(getState(), id);
          const stored = records[index] ?? (summary && { ...newDraft(id, summary.createdAt), ...summary });
          if (!stored || stored.deleted) return;
          if (stored.status === 'draft') writer.eraseDraft(stored);
          else writer.putRecipe(asTombstone(stored, writer.stamp(stored.updatedAt), writer.deviceId), stored);
        });
      }),
    );
}
