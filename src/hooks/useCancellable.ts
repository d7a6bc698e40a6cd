import { useEffect, useState } from 'react';

interface Cancellable {
  isRunning: boolean;
  /** Runs `task` in place of any earlier one. Once it is cancelled, its rejection is ignored. */
  start(task: (signal: AbortSignal) => Promise<void>, onError: (error: unknown) => void): void;
  cancel(): void;
}

/** One long task at a time, which leaving the screen cancels. */
export function useCancellable(): Cancellable {
  const [running, setRunning] = useState<AbortController | null>(null);
  useEffect(() => () => running?.abort(), [running]);
  return {
    isRunning: running !== null,
    start(task, onError) {
      const controller = new AbortController();
      setRunning(controller);
      void task(controller.signal)
        .catch((error: unknown) => controller.signal.aborted || onError(error))
        .finally(() => setRunning(current => (current === controller ? null : current)));
    },
    cancel: () => setRunning(null),
  };
}
