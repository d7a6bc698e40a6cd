import { snapTextScale } from '@/core/textScale';
import { changeSetting } from '../settings/thunks';
import type { Thunk } from '../types';

/** Works from the stored size, so that quick presses and a pinch never build on a size not yet rendered. */
export function adjustTextScale(adjust: (scale: number) => number): Thunk {
  return (dispatch, getState) => {
    const { textScale } = getState().settings;
    const next = snapTextScale(adjust(textScale));
    if (next !== textScale) void dispatch(changeSetting('textScale', next));
  };
}
