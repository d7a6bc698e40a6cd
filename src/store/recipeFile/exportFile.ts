import { FILE_EXTENSION, FILE_LIMITS } from '@/core/recipeFile/format';
import {
  BETWEEN_RECIPES,
  entryJson,
  FILE_CLOSING,
  FILE_OPENING,
  type FilePurpose,
} from '@/core/recipeFile/write';
import { fileNameFor } from '@/core/sharing/fileName';
import { resolveTags } from '@/core/tags';
import type { Files, Handover } from '@/services/files/files.types';
import { t } from '@/translations';
import { readThroughGate } from '../library/read';
import { selectIsLocked, selectSavedRecipes, selectTagIndex } from '../library/selectors';
import type { AsyncThunk } from '../types';

const RECIPES_AT_A_TIME = 50;

interface ExportOutcome {
  written: number;
  locked: number;
  damaged: number;
  /** Null when there was nothing to write. */
  handover: Handover | null;
}

function nameFor(titles: readonly string[], now: number): string {
  const local = new Date(now - new Date(now).getTimezoneOffset() * 60_000);
  const dated = t('sharing:fileName', { date: local.toISOString().slice(0, 10) });
  return fileNameFor((titles.length === 1 && titles[0]) || dated, FILE_EXTENSION);
}

/** Writes the accessible ones of the recipes as one file, and hands it over. */
export function exportFile(
  ids: readonly string[],
  purpose: FilePurpose,
  files: Pick<Files, 'create'>,
): AsyncThunk<ExportOutcome> {
  return async (dispatch, getState, { photos, now }) => {
    const wanted = new Set(ids);
    // Oldest first: an import stamps in the file's order, so the Library's order survives.
    const saved = selectSavedRecipes(getState())
      .filter(recipe => wanted.has(recipe.id))
      .reverse();
    const open = saved.filter(recipe => !selectIsLocked(getState(), recipe.id));
    const outcome: ExportOutcome = {
      written: 0,
      locked: saved.length - open.length,
      damaged: 0,
      handover: null,
    };
    if (open.length === 0) return outcome;
    if (open.length > FILE_LIMITS.recipes) throw new Error(t('sharing:tooMuchForOneFile'));

    const file = files.create(
      nameFor(
        open.map(recipe => recipe.title),
        now(),
      ),
      'application/json',
    );
    const tagIndex = selectTagIndex(getState());
    file.append(FILE_OPENING);
    for (let start = 0; start < open.length; start += RECIPES_AT_A_TIME) {
      const batch = open.slice(start, start + RECIPES_AT_A_TIME).map(recipe => recipe.id);
      const results = await dispatch(readThroughGate(batch, 'use'));
      const pictures = await Promise.all(
        results.map(async ({ recipe }) => (recipe?.photoPath ? photos.readBase64(recipe.photoPath) : null)),
      );
      let text = '';
      results.forEach(({ recipe, refusal }, index) => {
        const photo = pictures[index] ?? null;
        const json =
          recipe && entryJson(recipe, { tags: resolveTags(tagIndex, recipe.tagIds), photo, purpose });
        if (json) text += (outcome.written++ > 0 ? BETWEEN_RECIPES : '') + json;
        else if (refusal === 'locked') outcome.locked++;
        else if (refusal !== 'missing') outcome.damaged++;
      });
      file.append(text);
      if (file.size() + FILE_CLOSING.length > FILE_LIMITS.bytes)
        throw new Error(t('sharing:tooMuchForOneFile'));
    }
    file.append(FILE_CLOSING);
    return outcome.written > 0 ? { ...outcome, handover: await file.handOver(purpose) } : outcome;
  };
}
