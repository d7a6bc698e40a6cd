import { markLines, type Sheet } from '@/core/sharing/sheet';
import { t } from '@/translations';
import { formatMinutes } from '@/translations/formats';
import { readOneThroughGate } from '../library/read';
import type { AsyncThunk } from '../types';

/** Rejects when the gate refuses the recipe. */
export function readSheet(id: string): AsyncThunk<Sheet> {
  return async (dispatch, _getState, { photos }) => {
    const { recipe } = await dispatch(readOneThroughGate(id, 'use'));
    if (!recipe) throw new Error(t('sharing:unavailable'));
    const { title, servings, prepMin, cookMin, notes, sourceUrl, photoPath } = recipe;
    const photo = photoPath && (await photos.readBase64(photoPath));
    const facts = [
      servings && t('cooking:servings', { count: servings, amount: servings }),
      prepMin && t('cooking:prep', { time: formatMinutes(prepMin) }),
      cookMin && t('cooking:cook', { time: formatMinutes(cookMin) }),
    ];
    return {
      title,
      facts: facts.filter(Boolean).join(' · '),
      lists: (['ingredients', 'steps'] as const)
        .filter(kind => recipe[kind].length > 0)
        .map(kind => ({ kind, title: t(`cooking:${kind}`), lines: markLines(recipe[kind], kind) })),
      notes: notes ? { title: t('cooking:notes'), text: notes } : null,
      sourceUrl,
      photoUri: photo ? `data:image/jpeg;base64,${photo}` : null,
    };
  };
}
