import { exitOnFailure } from './run.mjs';
import { ensureBuilt } from './setUp.mjs';

const PARENT_CHECK_MS = 200;

/** npm passes a signal only to the shell that it started, and Debian's dies without passing it on. */
function stopWithParent() {
  const parent = process.ppid;
  const check = setInterval(() => {
    if (process.ppid === parent) return;
    clearInterval(check);
    process.kill(process.pid, 'SIGTERM');
  }, PARENT_CHECK_MS).unref();
}

if (process.env.npm_lifecycle_event === 'start') stopWithParent();
exitOnFailure(ensureBuilt);
// In this process, so that signals and arguments reach the server itself.
await import(new URL('../dist/server.mjs', import.meta.url).href);
