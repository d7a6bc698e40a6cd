import { parseArgs } from 'node:util';
import type { Extractor } from './rows';

// Loaded on demand: the image kind starts an OCR engine.
const KINDS: Record<string, () => Promise<{ extract: Extractor }>> = {
  web: () => import('./web'),
  text: () => import('./text'),
  image: () => import('./image'),
  ingredients: () => import('./ingredients'),
  steps: () => import('./steps'),
  bookmarks: () => import('./bookmarks'),
  'recipe-file': () => import('./recipeFile'),
};

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { times: { type: 'string' } },
  });
  const [kind = '', ...paths] = positionals;
  const times = values.times === undefined ? undefined : Number(values.times);
  const load = Object.hasOwn(KINDS, kind) ? KINDS[kind] : undefined;
  if (!load || paths.length === 0 || (times !== undefined && !(times > 0))) {
    throw new Error(`usage: npm run -s extract -- ${Object.keys(KINDS).join('|')} PATH... [--times N]`);
  }
  const { extract } = await load();
  for (const path of paths) {
    const rows = await extract(path, { times }).catch((error: Error) => [{ path, error: error.message }]);
    for (const row of rows) console.log(JSON.stringify(row));
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 2;
});
