import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';

interface Notice {
  id: string;
  text: string;
}

/** Short messages, shown one after the other at the foot of any screen. */
export const noticesSlice = createSlice({
  name: 'notices',
  initialState: [] as Notice[],
  reducers: {
    noticePosted: {
      prepare: (text: string) => ({ payload: { id: nanoid(), text } }),
      reducer: (queue, { payload }: PayloadAction<Notice>) =>
        queue.some(notice => notice.text === payload.text) ? queue : [...queue, payload],
    },
    noticeDismissed: (queue, { payload }: PayloadAction<string>) => queue.filter(({ id }) => id !== payload),
  },
});

export const { noticePosted, noticeDismissed } = noticesSlice.actions;
