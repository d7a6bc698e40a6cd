import { config } from 'zod';

// Zod otherwise probes for `eval`, which the web app's content policy forbids. Import this before any schema.
config({ jitless: true });
