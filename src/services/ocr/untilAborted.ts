/** Settles as `work` does, or rejects as soon as the signal aborts. React Native's signals carry no reason. */
export function untilAborted<T>(work: Promise<T>, signal: AbortSignal): Promise<T> {
  return new Promise((resolve, reject) => {
    const cancel = (): void =>
      reject(Object.assign(new Error('The scan was cancelled.'), { name: 'AbortError' }));
    if (signal.aborted) cancel();
    signal.addEventListener('abort', cancel, { once: true });
    work.then(resolve, reject);
  });
}
