import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import { writeIconSubset } from './build/iconSubset.mjs';
import { hashSources, stampBuild } from './build/stamp.mjs';
import { precompress, preloadFonts, writeServiceWorker } from './build/webFiles.mjs';
import { writeOcrAssets } from './ocrAssets.mjs';
import { runExpo } from './run.mjs';

const WEB_ROOT = 'dist/web';
const ICON_SUBSET_FOLDER = path.resolve('dist/icon-subset');

async function buildWebApp() {
  await writeIconSubset(ICON_SUBSET_FOLDER);
  runExpo(['export', '--platform', 'web', '--output-dir', WEB_ROOT, ...process.argv.slice(2)], {
    EXPO_OFFLINE: '1',
    ICON_SUBSET_FOLDER,
  });
  await writeOcrAssets(WEB_ROOT);
  await preloadFonts(WEB_ROOT);
  await writeServiceWorker(WEB_ROOT);
  await precompress(WEB_ROOT);
}

/** An installed copy has only `dependencies`, so whatever else the server imports is bundled into it. */
async function buildServer() {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  await build({
    entryPoints: ['server/main.ts'],
    outfile: 'dist/server.mjs',
    banner: { js: '#!/usr/bin/env node' },
    bundle: true,
    platform: 'node',
    format: 'esm',
    external: Object.keys(dependencies),
  });
}

const sourcesHash = hashSources();
rmSync('dist', { recursive: true, force: true });
await buildWebApp();
await buildServer();
stampBuild(sourcesHash);
