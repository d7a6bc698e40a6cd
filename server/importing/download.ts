import type { LookupFunction } from 'node:net';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import axios, { type AxiosResponse } from 'axios';
import { useAgent as filteringAgent } from 'request-filtering-agent';
import { toWebUrl } from '@/core/links';
import { Refusal } from '../refusal';

const MAX_BYTES = 10 * 2 ** 20;
const MAX_REDIRECTS = 5;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const REFUSING_STATUSES = [401, 402, 403, 406, 407, 429, 451];

interface DownloaderOptions {
  /** Private `hostAndPort`s that may be reached all the same. */
  allowedHosts?: readonly string[];
  lookup?: LookupFunction;
}

export interface Wanted {
  accept: string;
  /** Tested on the Content-Type, which may be empty, before the body is read. */
  types: RegExp;
}

/** Rejects with a `Refusal` that names the cause. The result's `url` is where the redirects ended. */
export type Download = (
  url: string,
  wanted: Wanted,
  signal: AbortSignal,
) => Promise<{ url: string; contentType: string; body: Buffer }>;

export function hostAndPort({ hostname, port, protocol }: URL): string {
  return `${hostname}:${port || (protocol === 'https:' ? 443 : 80)}`;
}

function checkReply({ status, headers }: AxiosResponse, wanted: Wanted): string {
  // Bot checks also come as 503 and 202, which Cloudflare and AWS mark with a header.
  const isChallenge = 'cf-mitigated' in headers || 'x-amzn-waf-action' in headers;
  if (isChallenge || REFUSING_STATUSES.includes(status)) throw new Refusal(502, 'refused');
  if (status === 404 || status === 410) throw new Refusal(502, 'notFound');
  if (status >= 300) throw new Refusal(502, 'siteError');
  const contentType = String(headers['content-type'] ?? '');
  if (!wanted.types.test(contentType)) throw new Refusal(502, 'notAPage');
  return contentType;
}

// Neither library gives these errors a code of their own.
function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (String(error).includes('is not allowed. Because')) return new Refusal(403, 'privateAddress');
  return new Refusal(502, String(error).includes('maxContentLength') ? 'tooLarge' : 'network');
}

export function createDownloader({ allowedHosts = [], lookup }: DownloaderOptions): Download {
  const request = (url: string, accept: string, signal: AbortSignal): Promise<AxiosResponse<Readable>> => {
    // The agent judges the address that it connects to, so a name cannot change its answer after a check.
    const allowPrivateIPAddress = allowedHosts.includes(hostAndPort(new URL(url)));
    const agent = filteringAgent(url, { allowPrivateIPAddress, ...(lookup && { lookup }) });
    return axios.get<Readable>(url, {
      adapter: 'http',
      httpAgent: agent,
      httpsAgent: agent,
      proxy: false,
      maxRedirects: 0,
      maxContentLength: MAX_BYTES,
      responseType: 'stream',
      validateStatus: null,
      signal,
      headers: {
        Accept: accept,
        'Accept-Language': 'en, *;q=0.5',
        'User-Agent': 'Mozilla/5.0 (compatible; RecipeLibrary/1.0)',
      },
    });
  };

  return async (firstUrl, wanted, signal) => {
    let url = firstUrl;
    for (let redirects = 0; redirects <= MAX_REDIRECTS; redirects++) {
      const hop = new AbortController();
      try {
        const reply = await request(url, wanted.accept, AbortSignal.any([signal, hop.signal]));
        reply.data.on('error', () => undefined);
        if (!REDIRECT_STATUSES.includes(reply.status)) {
          return { url, contentType: checkReply(reply, wanted), body: await buffer(reply.data) };
        }
        // Node reads headers as Latin-1, and sites write them as UTF-8.
        const location = toWebUrl(
          Buffer.from(String(reply.headers.location ?? ''), 'latin1').toString(),
          url,
        );
        if (!location) throw new Refusal(502, 'notAPage');
        url = location;
      } catch (error) {
        throw signal.aborted ? new Refusal(504, 'timeout') : asRefusal(error);
      } finally {
        // Closes the connection of a body that was not read.
        hop.abort();
      }
    }
    throw new Refusal(502, 'tooManyRedirects');
  };
}
