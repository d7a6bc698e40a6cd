import type { ScanResult } from '@/services/ocr/types';
import { createDraft } from '../library/drafts';
import { releasePhotos, storePhoto } from '../library/photos';
import type { AsyncThunk } from '../types';

/** Stores what was read as a draft, with the images beside it, and returns the draft's id. */
export function draftFromScan({ recipe, text, uprightUris }: ScanResult): AsyncThunk<string> {
  return async dispatch => {
    const images: string[] = [];
    try {
      for (const uri of uprightUris) images.push(await dispatch(storePhoto(uri, 'scan')));
      // When the words could not be read, the picture is the recipe.
      const isUnread = recipe.ingredients.length === 0 || recipe.steps.length === 0;
      return await dispatch(
        createDraft(recipe, { kind: 'image', text, images }, isUnread ? images[0] : null),
      );
    } catch (error) {
      await dispatch(releasePhotos(images));
      throw error;
    }
  };
}
