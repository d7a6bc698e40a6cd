import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { build } from 'esbuild';
import { getManifest } from 'workbox-build';
import { filesAt } from './files.mjs';

const COMPRESSIBLE = /\.(js|css|html|ttf|svg|webmanifest)$/;
// Brotli's best quality takes half a minute over the OCR engine, which few fetch and only once.
const brotliQuality = file => (path.basename(file).startsWith('tesseract-core') ? 6 : 11);

/** The first screen waits for the fonts, which the browser would otherwise learn of only from the script. */
export async function preloadFonts(webRoot) {
  const links = filesAt(webRoot)
    .filter(file => file.endsWith('.ttf'))
    .map(file => path.relative(webRoot, file).replaceAll(path.sep, '/'))
    .map(url => `<link rel="preload" href="/${url}" as="font" type="font/ttf" crossorigin />`);
  const page = path.join(webRoot, 'index.html');
  await writeFile(page, (await readFile(page, 'utf8')).replace('</head>', `${links.join('')}</head>`));
}

export async function writeServiceWorker(webRoot) {
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: webRoot,
    globPatterns: ['**/*'],
    globIgnores: ['ocr/**', 'metadata.json'],
    dontCacheBustURLsMatching: /^(_expo\/static|assets)\//,
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  await build({
    entryPoints: ['src/services/offline/serviceWorker.web.ts'],
    outfile: path.join(webRoot, 'service-worker.js'),
    define: { APP_FILES: JSON.stringify(manifestEntries) },
    bundle: true,
    minify: true,
    target: 'es2022',
  });
}

export async function precompress(webRoot) {
  const compress = async file => {
    const bytes = await readFile(file);
    const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: brotliQuality(file) };
    await writeFile(`${file}.gz`, await promisify(zlib.gzip)(bytes, { level: 9 }));
    await writeFile(`${file}.br`, await promisify(zlib.brotliCompress)(bytes, { params }));
  };
  const files = filesAt(webRoot).filter(file => COMPRESSIBLE.test(file));
  await Promise.all(files.map(compress));
}
