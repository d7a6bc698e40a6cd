import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { SORT_ORDERS } from '@/core/libraryQuery';
import { snapTextScale, TEXT_SCALE } from '@/core/textScale';

/** Each field falls back by itself, so one damaged value costs no other. */
export const settingsSchema = z.object({
  textScale: z
    .number()
    .min(TEXT_SCALE.min)
    .max(TEXT_SCALE.max)
    .transform(snapTextScale)
    .catch(TEXT_SCALE.normal),
  syncEnabled: z.boolean().catch(true),
  lastSyncAt: z.string().nullable().catch(null),
  sortOrder: z.enum(SORT_ORDERS).catch('updated'),
});

export type Settings = z.output<typeof settingsSchema>;

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: settingsSchema.parse({}),
  reducers: {
    settingsChanged: (settings, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...settings,
      ...payload,
    }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
