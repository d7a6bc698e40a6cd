import { LIMITS } from '@/core/model';
import type { PhotoLink } from '@/services/photos/photoStore.types';
import type { AsyncThunk } from '../types';

/** A scan keeps more pixels than a dish, because its print has to stay readable. */
const LONGEST_SIDE = { dish: 1400, scan: 2400 };
const QUALITY = 0.8;

/** Stores a copy of an image, small enough to sync, and returns its name. Rejects what is not an image. */
export function storePhoto(uri: string, kind: keyof typeof LONGEST_SIDE): AsyncThunk<string> {
  return async (_dispatch, _getState, { encodeJpeg, photos, newId }) => {
    let side = LONGEST_SIDE[kind];
    let base64 = await encodeJpeg(uri, side, QUALITY);
    while (base64.length > LIMITS.photoBase64Length) {
      side = Math.round(side * 0.85);
      base64 = await encodeJpeg(uri, side, QUALITY - 0.15);
    }
    const name = `${newId()}.jpg`;
    await photos.write([[name, base64]]);
    return name;
  };
}

export function linkPhoto(name: string): AsyncThunk<PhotoLink | null> {
  return (_dispatch, _getState, { photos }) => photos.link(name).catch(() => null);
}

/** Deletes those of the photos that no recipe shows. A conflicted copy shares its original's. */
export function releasePhotos(names: readonly string[]): AsyncThunk {
  return async (_dispatch, getState, { photos }) => {
    if (names.length === 0) return;
    const shown = new Set(Object.values(getState().library.recipes).map(recipe => recipe.photoPath));
    // A photo left behind only wastes space, so the change that freed it still stands.
    await photos.remove(names.filter(name => !shown.has(name))).catch(() => undefined);
  };
}
