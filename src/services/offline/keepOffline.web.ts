/** Stores the app for use without a network, and asks the browser never to evict the library. */
export function keepOffline(): void {
  // Browsers offer neither on plain http, other than on localhost.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  window.addEventListener('load', () => {
    // A refusal leaves the app working online, and the next load asks again.
    navigator.serviceWorker.register('/service-worker.js').catch(console.warn);
    navigator.storage.persist().catch(console.warn);
  });
}
