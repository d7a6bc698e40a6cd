import { z } from 'zod';
import type { Timer } from '@/core/timers';
import { t } from '@/translations';
import { noticePosted } from '../notices';
import type { AsyncThunk } from '../types';
import { timersChanged } from './slice';

export const TIMERS_KEY = 'timers';

const storedTimers: z.ZodType<Timer[]> = z.array(
  z.object({
    id: z.string(),
    recipeId: z.string().nullable(),
    stepId: z.string().nullable(),
    label: z.string(),
    durationSec: z.int().positive(),
    endsAt: z.iso.datetime().nullable(),
    pausedRemainingSec: z.int().nonnegative().nullable(),
    state: z.enum(['running', 'paused', 'done']),
  }),
);

export function loadTimers(): AsyncThunk {
  return async (dispatch, _getState, { preferences }) => {
    dispatch(timersChanged((await preferences.read(TIMERS_KEY, storedTimers)) ?? []));
  };
}

/** Shows the change at once: a timer still counts down when it cannot be stored. */
export function saveTimers(timers: Timer[]): AsyncThunk {
  return async (dispatch, _getState, { preferences }) => {
    dispatch(timersChanged(timers));
    await preferences.write(TIMERS_KEY, timers).catch(() => dispatch(noticePosted(t('timers:notStored'))));
  };
}
