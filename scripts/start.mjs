import { exitOnFailure } from './run.mjs';
import { ensureBuilt } from './setUp.mjs';

exitOnFailure(ensureBuilt);
// In this process, so that signals and arguments reach the server itself.
await import(new URL('../dist/server.mjs', import.meta.url).href);
