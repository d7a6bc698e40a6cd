import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { pagesToRecipe } from '@/core/importing/image/pagesToRecipe';
import { readPage } from '@/core/importing/image/readPage';
import { type Engine, startTesseract } from '@/services/ocr/tesseract';
import { decodeImage, MODEL_FOLDER } from './imageFiles';
import { type Extractor, recipeRow } from './rows';

const WORKERS = 2;

let engine: Engine | undefined;
let shutdown: NodeJS.Timeout | undefined;

async function listImages(path: string): Promise<string[]> {
  if (!(await stat(path)).isDirectory()) return [path];
  const names = (await readdir(path)).filter(name => !name.startsWith('.'));
  if (names.length === 0) throw new Error('The folder holds no images.');
  return names.sort((a, b) => a.localeCompare(b, 'en', { numeric: true })).map(name => join(path, name));
}

export const extract: Extractor = async path => {
  clearTimeout(shutdown);
  const { read, stop } = (engine ??= startTesseract(WORKERS, { langPath: MODEL_FOLDER }));
  try {
    const images = await Promise.all((await listImages(path)).map(decodeImage));
    const start = performance.now();
    const pages = await Promise.all(images.map(image => readPage(image, read, () => {})));
    return [recipeRow(path, pagesToRecipe(pages).recipe, performance.now() - start)];
  } finally {
    // The workers would keep the process alive. A further path arrives before this fires, and reuses them.
    shutdown = setTimeout(() => {
      engine = undefined;
      void stop();
    });
  }
};
