import { LIMITS } from './model';

const TRACKING_PARAMETER = /^(utm_\w+|fbclid|gclid|dclid|msclkid|yclid|mc_[ce]id|igshid|igsh|epik|_ga|_gl)$/i;
const LINK_WITH_SCHEME = /https?:\/\/[^\s<>"“”]+/i;
const BARE_LINK = /^(?:[\p{L}\d-]{1,63}\.){1,8}\p{L}{2,24}(?::\d{1,5})?(?:[/?#]\S*)?$/u;
const CLOSERS: Record<string, string> = { ')': '(', ']': '[', '}': '{' };

/** The normal form of an http(s) URL, or null: nothing else counts as a source, wherever it came from. */
export function toWebUrl(text: string | null | undefined, base?: string): string | null {
  if (!text || text.length > LIMITS.urlLength) return null;
  try {
    const url = new URL(text.trim(), base);
    const fits = url.href.length <= LIMITS.urlLength;
    return fits && (url.protocol === 'http:' || url.protocol === 'https:') ? url.href : null;
  } catch {
    return null;
  }
}

/** Drops the sentence's punctuation from the end of a link, but not a bracket that the link itself opened. */
function withoutTrailingPunctuation(link: string): string {
  let end = link.length;
  const count = (sign: string): number => link.slice(0, end).split(sign).length;
  for (;;) {
    const last = link.charAt(end - 1);
    const opener = CLOSERS[last];
    if (opener ? count(opener) >= count(last) : !/[.,;:!?'’»*…]/.test(last)) return link.slice(0, end);
    end -= 1;
  }
}

/** The link when the text is one link and nothing else, with or without "https://". */
export function asLoneLink(text: string): string | null {
  const word = text.trim();
  if (/\s/.test(word)) return null;
  return BARE_LINK.test(word) ? toWebUrl(`https://${word}`) : toWebUrl(word);
}

/** The first link in any text. Without "https://", it takes a path or "www." to tell a link from a typo. */
export function findLink(text: string): string | null {
  const explicit = LINK_WITH_SCHEME.exec(text)?.[0];
  if (explicit) {
    return explicit.length > LIMITS.urlLength ? null : toWebUrl(withoutTrailingPunctuation(explicit));
  }
  const words = text.trim().split(/\s+/);
  for (const word of words) {
    if (word.length > LIMITS.urlLength || !word.includes('.')) continue;
    const bare = withoutTrailingPunctuation(word.replace(/^[(<["'“]+/, ''));
    const isClear = words.length === 1 || /^www\.|\.\p{L}{2,}\/\S/iu.test(bare);
    if (isClear && BARE_LINK.test(bare)) return toWebUrl(`https://${bare}`);
  }
  return null;
}

/** Equal for two links to one page: scheme, "www.", fragment, tracking and a final slash do not count. */
export function pageKey(webUrl: string): string {
  const { host, pathname, search } = new URL(webUrl);
  const query = search
    .slice(1)
    .split('&')
    .filter(pair => pair && !TRACKING_PARAMETER.test(pair.split('=')[0] ?? ''));
  return `${host.replace(/^www\./, '')}${pathname.replace(/\/$/, '')}?${query.join('&')}`;
}

export function siteName(webUrl: string): string {
  return new URL(webUrl).hostname.replace(/^www\./, '');
}
