import type { Page, PushReply } from '@/core/sync/protocol';
import type { SyncRecord } from '@/core/sync/record';

export const PAGE_FAILURES = [
  'offline',
  'serverUnavailable',
  'timeout',
  'network',
  'refused',
  'notFound',
  'siteError',
  'tooLarge',
  'notAPage',
  'privateAddress',
  'tooManyRedirects',
  'rateLimited',
] as const;

/** Why a page could not be had. */
export type PageFailure = (typeof PAGE_FAILURES)[number];

/** `url` is where the redirects ended. */
export type FetchedPage = { ok: true; html: string; url: string } | { ok: false; failure: PageFailure };

export interface ServerEntitlement {
  installDate: string;
  trialEnd: string;
  premiumActive: boolean;
  expiresAt: string | null;
  serverTime: string;
}

export type SyncFailure =
  'offline' | 'noServer' | 'unreachable' | 'refused' | 'quota' | 'rateLimited' | 'unknownKey';

export class SyncError extends Error {
  readonly failure: SyncFailure;

  constructor(failure: SyncFailure, options?: ErrorOptions) {
    super(failure, options);
    this.failure = failure;
  }
}

/** Our own backend. Each call registers the install first where that has not happened yet. */
export interface Api {
  /** Never rejects, unless `signal` aborts it. */
  fetchPage(url: string, signal?: AbortSignal): Promise<FetchedPage>;
  /** The image as a `data:` URI, or null when it cannot be had. */
  fetchImage(url: string, signal?: AbortSignal): Promise<string | null>;
  /** The server keeps the earlier of its install date and this one. Null when it cannot be reached. */
  getEntitlement(localInstallDate: string): Promise<ServerEntitlement | null>;
  /** Rejects with a `SyncError`, as `push` and `joinLibrary` do. */
  pull(since: string | null): Promise<Page>;
  push(records: SyncRecord[], since: string | null): Promise<PushReply>;
  /** Needs no connection. */
  libraryKey(): Promise<string>;
  joinLibrary(libraryKey: string): Promise<void>;
}
