import PQueue from 'p-queue';
import { z } from 'zod';
import { pageKey, siteName } from '@/core/links';
import type { Services } from '@/services/types';
import { t } from '@/translations';
import { writeFailureText } from '../failureText';
import { importPage } from '../importing/importPage';
import { selectRecipesByPage } from '../library/selectors';
import { noticePosted } from '../notices';
import type { AsyncThunk, Thunk } from '../types';
import { type BookmarkJob, jobChanged, queueChanged } from './slice';

const SITES_AT_A_TIME = 4;
const STORAGE_KEY = 'bookmarkQueue';

const storedJobs = z.array(
  z.object({
    url: z.string(),
    title: z.string(),
    state: z.enum(['pending', 'running', 'done', 'failed']),
    error: z.string().optional(),
  }),
);

const cancellers = new WeakMap<Services, AbortController>();

function remember(): AsyncThunk {
  // The drafts are stored by themselves, so a failure here costs only the list.
  return (_dispatch, getState, { preferences }) =>
    preferences.write(STORAGE_KEY, getState().bookmarks.jobs).catch(() => undefined);
}

function stopped(jobs: readonly BookmarkJob[], error: string): BookmarkJob[] {
  return jobs.map(job =>
    job.state === 'done' || job.state === 'failed' ? job : { ...job, state: 'failed', error },
  );
}

function runJob(place: number, job: BookmarkJob, signal: AbortSignal): AsyncThunk {
  return async dispatch => {
    if (signal.aborted) return;
    dispatch(jobChanged({ place, job: { ...job, state: 'running' } }));
    const error = await dispatch(importPage(job.url, { signal, kind: 'bookmark' })).then(
      ({ failure }) => failure && t(`importing:failure.${failure}`),
      writeFailureText,
    );
    if (error && signal.aborted) return;
    dispatch(jobChanged({ place, job: { ...job, state: error ? 'failed' : 'done', error } }));
    await dispatch(remember());
  };
}

/** Works through the pending jobs. Offline, it says so and queues nothing. */
function runQueue(jobs: BookmarkJob[]): AsyncThunk {
  return async (dispatch, getState, services) => {
    if (!(await services.isOnline())) return void dispatch(noticePosted(t('common:needsConnection')));
    if (getState().bookmarks.isRunning) return;
    const canceller = new AbortController();
    cancellers.set(services, canceller);
    dispatch(queueChanged({ jobs, isRunning: true }));
    await dispatch(remember());

    const bySite = new Map<string, [number, BookmarkJob][]>();
    for (const [place, job] of jobs.entries()) {
      if (job.state === 'pending')
        bySite.set(siteName(job.url), [...(bySite.get(siteName(job.url)) ?? []), [place, job]]);
    }
    await new PQueue({ concurrency: SITES_AT_A_TIME }).addAll(
      [...bySite.values()].map(siteJobs => async () => {
        for (const [place, job] of siteJobs) await dispatch(runJob(place, job, canceller.signal));
      }),
    );

    dispatch(
      queueChanged({ jobs: stopped(getState().bookmarks.jobs, t('bookmarks:cancelled')), isRunning: false }),
    );
    await dispatch(remember());
  };
}

export function importLinks(links: readonly { url: string; title: string }[]): AsyncThunk {
  return runQueue(links.map(({ url, title }) => ({ url, title, state: 'pending' })));
}

export function retryFailedLinks(): AsyncThunk {
  return (dispatch, getState) => {
    // A draft may have been stored just before the app closed, or by another tab.
    const pages = selectRecipesByPage(getState());
    const again = ({ url, title, state }: BookmarkJob): BookmarkJob => {
      const isDone = state === 'done' || pages.get(pageKey(url))?.status === 'draft';
      return { url, title, state: isDone ? 'done' : 'pending' };
    };
    return dispatch(runQueue(getState().bookmarks.jobs.map(again)));
  };
}

export function cancelQueue(): Thunk {
  return (_dispatch, _getState, services) => cancellers.get(services)?.abort();
}

export function clearQueue(): AsyncThunk {
  return async (dispatch, getState) => {
    if (getState().bookmarks.isRunning) return;
    dispatch(queueChanged({ jobs: [] }));
    await dispatch(remember());
  };
}

/** Brings back an earlier launch's queue, if any of it is left to retry. */
export function restoreQueue(): AsyncThunk {
  return async (dispatch, getState, { preferences }) => {
    const jobs = await preferences.read(STORAGE_KEY, storedJobs);
    if (getState().bookmarks.jobs.length > 0 || !jobs?.some(job => job.state !== 'done')) return;
    dispatch(queueChanged({ jobs: stopped(jobs, t('bookmarks:interrupted')) }));
  };
}
