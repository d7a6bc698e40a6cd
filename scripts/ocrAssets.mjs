import { createHash } from 'node:crypto';
import { copyFile, mkdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const { resolve } = createRequire(import.meta.url);

// A browser fetches only the one core that suits its processor.
const ENGINE_FILES = [
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-lstm.wasm.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  'tesseract.js-core/tesseract-core-relaxedsimd-lstm.wasm.js',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
].map(file => resolve(file));

/**
 * Writes what text recognition needs in a browser. The engine goes to a folder under ocr/ that is named after
 * its contents. Our own worker changes with the app, so it sits beside the app's files and is updated with
 * them: recognition then still works offline after an update.
 */
export async function writeOcrAssets(webRoot) {
  const hash = createHash('sha256');
  for (const file of ENGINE_FILES) hash.update(await readFile(file));
  const folder = `ocr/${hash.digest('hex').slice(0, 12)}`;
  await mkdir(path.join(webRoot, folder), { recursive: true });
  for (const file of ENGINE_FILES) await copyFile(file, path.join(webRoot, folder, path.basename(file)));
  await build({
    entryPoints: [fileURLToPath(new URL('../src/services/ocr/scanWorker.web.ts', import.meta.url))],
    outfile: path.join(webRoot, 'scan-worker.js'),
    define: { ENGINE_FOLDER: JSON.stringify(folder) },
    bundle: true,
    minify: true,
    target: 'es2022',
  });
}
