import type { Environment } from './environment';

function listen(target: EventTarget, event: string, listener: () => void): () => void {
  target.addEventListener(event, listener);
  return () => target.removeEventListener(event, listener);
}

// In Chromium netinfo follows `navigator.connection` alone, and misses the `online` event.
export const environment: Environment = {
  now: () => Date.now(),
  isOnline: async () => navigator.onLine,
  onReconnect: listener => listen(window, 'online', listener),
  onForeground: listener => listen(document, 'visibilitychange', () => !document.hidden && listener()),
};
