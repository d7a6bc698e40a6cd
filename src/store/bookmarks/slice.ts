import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface BookmarkJob {
  url: string;
  title: string;
  state: 'pending' | 'running' | 'done' | 'failed';
  /** Why it failed, in the cook's words. */
  error?: string;
}

const initialState = { jobs: [] as BookmarkJob[], isRunning: false };

/** The latest bookmarks import. It lives here so that it goes on when the cook leaves its screen. */
export const bookmarksSlice = createSlice({
  name: 'bookmarks',
  initialState,
  reducers: {
    queueChanged: (queue, { payload }: PayloadAction<Partial<typeof initialState>>) => ({
      ...queue,
      ...payload,
    }),
    jobChanged(queue, { payload }: PayloadAction<{ place: number; job: BookmarkJob }>) {
      queue.jobs[payload.place] = payload.job;
    },
  },
});

export const { queueChanged, jobChanged } = bookmarksSlice.actions;
