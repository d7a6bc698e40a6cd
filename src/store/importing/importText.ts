import { splitText } from '@/core/importing/text/splitRecipe';
import { createDraft } from '../library/drafts';
import type { AsyncThunk } from '../types';
import { pasteCleared } from './paste';

/** Turns the Paste text field into a draft, and returns its id. */
export function importPaste(): AsyncThunk<string> {
  return async (dispatch, getState) => {
    const { text, sourceUrl } = getState().paste;
    const recipe = splitText(text);
    const id = await dispatch(
      createDraft(
        { ...recipe, sourceUrl: sourceUrl ?? recipe.sourceUrl },
        { kind: 'text', text, images: [] },
      ),
    );
    dispatch(pasteCleared());
    return id;
  };
}
