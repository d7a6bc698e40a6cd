import type { PageFailure } from '@/services/api/types';
import { createDraft } from '../library/drafts';
import { releasePhotos, storePhoto } from '../library/photos';
import type { AsyncThunk } from '../types';

export type ImportFailure = PageFailure | 'noRecipe';

/** `text` is the page's readable text, when it was reached but holds no recipe. */
export type PageImport =
  { draftId: string; failure?: undefined } | { draftId?: undefined; failure: ImportFailure; text?: string };

interface Options {
  signal: AbortSignal;
  kind?: 'web' | 'bookmark';
  onPhotoStage?(): void;
}

/** A recipe imports without its photo when that cannot be had. */
function downloadPhoto(url: string, signal: AbortSignal): AsyncThunk<string | null> {
  return (dispatch, _getState, { api }) =>
    api
      .fetchImage(url, signal)
      .then(uri => (uri ? dispatch(storePhoto(uri, 'dish')) : null))
      .catch(() => null);
}

/** Fetches a page and stores its recipe as a draft. Rejects, leaving nothing, on abort or when the write fails. */
export function importPage(
  url: string,
  { signal, kind = 'web', onPhotoStage }: Options,
): AsyncThunk<PageImport> {
  return async (dispatch, _getState, { api }) => {
    const [page, reader] = await Promise.all([
      api.fetchPage(url, signal),
      import('@/core/importing/readPage').then(
        ({ extractRecipe, readableText }) => ({ extractRecipe, readableText }),
        () => null,
      ),
    ]);
    if (!page.ok) return { failure: page.failure };
    if (!reader) return { failure: 'serverUnavailable' };

    const recipe = reader.extractRecipe(page.html, page.url);
    const text = reader.readableText(page.html);
    if (!recipe) return { failure: 'noRecipe', text };

    if (recipe.imageUrl) onPhotoStage?.();
    const photoPath = recipe.imageUrl ? await dispatch(downloadPhoto(recipe.imageUrl, signal)) : null;
    try {
      if (signal.aborted) throw new Error('The import was cancelled.');
      // The link as the cook gave it, not where it redirected, is the one that they would import again.
      return {
        draftId: await dispatch(
          createDraft({ ...recipe, sourceUrl: url }, { kind, text, images: [] }, photoPath),
        ),
      };
    } catch (error) {
      await dispatch(releasePhotos(photoPath ? [photoPath] : []));
      throw error;
    }
  };
}
