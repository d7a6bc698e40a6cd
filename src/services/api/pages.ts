import { z } from 'zod';
import { toWebUrl } from '@/core/links';
import { type Session, TimeLimitError } from './session';
import { type Api, type FetchedPage, PAGE_FAILURES, type PageFailure } from './types';

const refusalSchema = z.object({ error: z.enum(PAGE_FAILURES) });

/** Throws when the text is not one of our refusals, such as a proxy's error page. */
function failureIn(body: unknown): PageFailure {
  return refusalSchema.parse(typeof body === 'string' ? JSON.parse(body) : body).error;
}

export function pageCalls(
  session: Session,
  isOnline: () => Promise<boolean>,
): Pick<Api, 'fetchPage' | 'fetchImage'> {
  const fetchText = async (path: string, url: string, signal?: AbortSignal): Promise<FetchedPage> => {
    try {
      if (!(await isOnline())) return { ok: false, failure: 'offline' };
      const reply = await session.send({ url: path, params: { url }, responseType: 'text' }, signal);
      if (reply.status !== 200) return { ok: false, failure: failureIn(reply.data) };
      const finalUrl = toWebUrl(reply.headers['x-final-url'] as string | undefined);
      // Without that header the answer is someone else's, such as the sign-in page of a public network.
      if (!finalUrl) return { ok: false, failure: 'serverUnavailable' };
      return { ok: true, html: String(reply.data), url: finalUrl };
    } catch (error) {
      if (signal?.aborted) throw error;
      if (error instanceof TimeLimitError) return { ok: false, failure: 'timeout' };
      return { ok: false, failure: (await isOnline()) ? 'serverUnavailable' : 'offline' };
    }
  };

  return {
    fetchPage: (url, signal) => fetchText('/import/fetch', url, signal),
    async fetchImage(url, signal) {
      const fetched = await fetchText('/import/fetch-photo', url, signal).catch(() => null);
      return fetched?.ok ? fetched.html : null;
    },
  };
}
