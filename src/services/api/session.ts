import { type AxiosAdapter, type AxiosRequestConfig, type AxiosResponse, create } from 'axios';
import type { CredentialStore, Identity } from '../credentials/credentialStore.types';

const TIME_LIMIT_MS = 15_000;

export interface SessionOptions {
  /** Empty for the page's own origin. Undefined in a phone build that was given no server. */
  serverUrl: string | undefined;
  credentials: CredentialStore;
  /** 128 random bits in hex. */
  newSecret(): string;
  adapter?: AxiosAdapter;
}

export interface Session {
  hasServer: boolean;
  identity(): Promise<Identity>;
  /** Goes over to a new credential, once `enrol` has made it valid for that library. */
  changeLibrary(libraryKey: string, enrol: (credential: string) => Promise<void>): Promise<void>;
  /**
   * Resolves with a reply of any status. Rejects when there is none: with a `TimeLimitError` after 15 s,
   * registration included.
   */
  send(request: AxiosRequestConfig, signal?: AbortSignal): Promise<AxiosResponse<unknown>>;
}

export class TimeLimitError extends Error {}

export function createSession({ serverUrl, credentials, newSecret, adapter }: SessionOptions): Session {
  const http = create({
    baseURL: serverUrl,
    validateStatus: null,
    proxy: false,
    ...(adapter && { adapter }),
  });

  const identity = async (): Promise<Identity> =>
    (await credentials.read()) ??
    credentials.update(
      stored => stored ?? { credential: newSecret(), libraryKey: newSecret(), isRegistered: false },
    );

  const sendRegistered = async (request: AxiosRequestConfig): Promise<AxiosResponse<unknown>> => {
    if (serverUrl === undefined) throw new Error('This build has no server.');
    const current = await identity();
    const { credential, libraryKey } = current;
    const attempt = (): Promise<AxiosResponse<unknown>> =>
      http.request({ ...request, headers: { Authorization: `Bearer ${credential}` } });

    const reply = current.isRegistered ? await attempt() : null;
    if (reply && reply.status !== 401) return reply;

    // A first launch, or a server that has lost its data.
    const registration = { credential, libraryKey, deviceHash: await credentials.deviceHash() };
    const registered = await http.post('/installs', registration, { signal: request.signal });
    if (registered.status !== 204) return registered;
    await credentials.update(stored => ({ ...(stored ?? current), isRegistered: true }));
    return attempt();
  };

  return {
    hasServer: serverUrl !== undefined,
    identity,
    async changeLibrary(libraryKey, enrol) {
      const credential = newSecret();
      await enrol(credential);
      await credentials.update(() => ({ credential, libraryKey, isRegistered: true }));
    },
    async send(request, signal) {
      const stop = new AbortController();
      const abort = (): void => stop.abort();
      const timer = setTimeout(abort, TIME_LIMIT_MS);
      if (signal?.aborted) abort();
      signal?.addEventListener('abort', abort);
      try {
        return await sendRegistered({ ...request, signal: stop.signal });
      } catch (error) {
        throw stop.signal.aborted && !signal?.aborted ? new TimeLimitError() : error;
      } finally {
        clearTimeout(timer);
        signal?.removeEventListener('abort', abort);
      }
    },
  };
}
