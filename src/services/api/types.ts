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

/** Our own backend. Each call registers the install first where that has not happened yet. */
export interface Api {
  /** Never rejects, unless `signal` aborts it. */
  fetchPage(url: string, signal?: AbortSignal): Promise<FetchedPage>;
  /** The image as a `data:` URI, or null when it cannot be had. */
  fetchImage(url: string, signal?: AbortSignal): Promise<string | null>;
  /** The server keeps the earlier of its install date and this one. Null when it cannot be reached. */
  getEntitlement(localInstallDate: string): Promise<ServerEntitlement | null>;
}
