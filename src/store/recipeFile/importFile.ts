import { LIMITS } from '@/core/model';
import type { FileEntry } from '@/core/recipeFile/entry';
import { RecipeFileError } from '@/core/recipeFile/format';
import { type ByteSource, readRecipeFile } from '@/core/recipeFile/read';
import { asSaved, type LineContent, newDraft } from '@/core/recipes';
import { indexTags, leastUsedColor, tagKey } from '@/core/tags';
import { readAllTags } from '@/services/storage/records';
import { t } from '@/translations';
import { writeFailureText } from '../failureText';
import { commit } from '../library/commit';
import { releasePhotos, storePhoto } from '../library/photos';
import { newTag } from '../library/tags';
import type { AsyncThunk } from '../types';

const JPEG_START = '/9j/';

type Arrival = Omit<FileEntry, 'photo'> & { photoPath: string | null };

/** Stores the entries' photos, and adds the entries to `arrivals` before that can fail, so that it can be undone. */
function receive(entries: readonly FileEntry[], arrivals: Arrival[]): AsyncThunk {
  return async (dispatch, _getState, { photos, newId }) => {
    const ready: [name: string, base64: string][] = [];
    for (const { photo, ...fields } of entries) {
      let photoPath: string | null = null;
      if (photo?.startsWith(JPEG_START) && photo.length <= LIMITS.photoBase64Length) {
        photoPath = `${newId()}.jpg`;
        ready.push([photoPath, photo]);
      } else if (photo) {
        // Decoders go by the bytes, whatever type the address names.
        photoPath = await dispatch(storePhoto(`data:image/png;base64,${photo}`, 'dish')).catch(
          (error: unknown) => {
            if (writeFailureText(error) === t('common:storageFull')) throw error;
            throw new RecipeFileError({ kind: 'field', position: arrivals.length + 1, field: 'photo' });
          },
        );
      }
      arrivals.push({ ...fields, photoPath });
    }
    if (ready.length > 0) await photos.write(ready);
  };
}

function addToLibrary(arrivals: readonly Arrival[]): AsyncThunk {
  return (dispatch, _getState, { newId, now }) =>
    dispatch(
      commit(async writer => {
        const wantedIds = arrivals.flatMap(({ id }) => id ?? []);
        const holders = await writer.transaction.get('summaries', wantedIds);
        const freeIds = new Set(wantedIds.filter((_, index) => holders[index] === undefined));
        const tags = indexTags(await readAllTags(writer.transaction)).list;
        const tagIdByName = new Map(tags.map(tag => [tagKey(tag.name), tag.id]));
        const spareColor = leastUsedColor(tags);

        const mergeTag = ({ name, color }: Arrival['tags'][number]): string => {
          const id = tagIdByName.get(tagKey(name)) ?? newId();
          if (!tagIdByName.has(tagKey(name))) writer.putTag(newTag(id, name, color ?? spareColor, now()));
          tagIdByName.set(tagKey(name), id);
          return id;
        };
        const identify = ({ text }: { text: string }): LineContent => ({ id: newId(), text });

        for (const arrival of arrivals) {
          const id = arrival.id && freeIds.delete(arrival.id) ? arrival.id : newId();
          const stamp = writer.stamp();
          const recipe = newDraft(id, arrival.createdAt ?? stamp, {
            ...arrival,
            tagIds: arrival.tags.map(mergeTag),
            ingredients: arrival.ingredients.map(identify),
            steps: arrival.steps.map(identify),
          });
          writer.putRecipe(asSaved(recipe, stamp, writer.deviceId));
        }
      }),
    );
}

/** Adds all of a file's recipes or none, and returns how many. */
export function importFile(file: ByteSource): AsyncThunk<number> {
  return async dispatch => {
    const arrivals: Arrival[] = [];
    try {
      await readRecipeFile(file, entries => dispatch(receive(entries, arrivals)));
      await dispatch(addToLibrary(arrivals));
      return arrivals.length;
    } catch (error) {
      await dispatch(releasePhotos(arrivals.flatMap(arrival => arrival.photoPath ?? [])));
      throw error;
    }
  };
}
