import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Paste {
  text: string;
  /** The page that the text came from, kept as the draft's source. */
  sourceUrl: string | null;
}

const EMPTY: Paste = { text: '', sourceUrl: null };

/** The Paste text field. It lives here so that other screens can fill it, and leaving loses nothing. */
export const pasteSlice = createSlice({
  name: 'paste',
  initialState: EMPTY,
  reducers: {
    pasteChanged: (paste, { payload }: PayloadAction<Partial<Paste>>) => ({ ...paste, ...payload }),
    pasteCleared: () => EMPTY,
  },
});

export const { pasteChanged, pasteCleared } = pasteSlice.actions;
