// Bundled on its own by scripts/ocrAssets.mjs. All pixel work happens here, off the page's thread.
import PQueue from 'p-queue';
import { pagesToRecipe } from '@/core/importing/image/pagesToRecipe';
import { readingSize, toGrey } from '@/core/importing/image/pixels/bitmap';
import { readPage } from '@/core/importing/image/readPage';
import { clamp } from '@/core/importing/image/statistics';
import type { Bitmap } from '@/core/importing/image/types';
import type { ImportedRecipe } from '@/core/importing/types';
import { startTesseract } from './tesseract';
import { IMAGES_AT_ONCE } from './types';

/** Filled in by the build. */
declare const ENGINE_FOLDER: string;

export type ScanRequest = { file: Blob; quarterTurns: number }[];
export type ScanReply =
  | { kind: 'progress'; image: number; share: number }
  | { kind: 'done'; recipe: ImportedRecipe; text: string; uprights: Blob[] }
  | { kind: 'failed'; message: string };

/** More would save little time, and each holds its own copy of the model. */
const MOST_ENGINES = 3;

const reply = (message: ScanReply): void => postMessage(message);

async function draw(file: Blob, quarterTurns: number): Promise<OffscreenCanvasRenderingContext2D> {
  const image = await createImageBitmap(file);
  const { width, height } = readingSize(image.width, image.height);
  const canvas = quarterTurns % 2 ? new OffscreenCanvas(height, width) : new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The browser could not draw the image.');
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.translate(canvas.width / 2, canvas.height / 2);
  context.rotate((quarterTurns * Math.PI) / 2);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, -width / 2, -height / 2, width, height);
  image.close();
  return context;
}

async function decode(file: Blob, quarterTurns: number): Promise<Bitmap> {
  const context = await draw(file, quarterTurns);
  const { width, height } = context.canvas;
  const grey = toGrey(context.getImageData(0, 0, width, height).data, width, height);
  // Frees the pixels now, not at the next collection.
  context.canvas.width = 0;
  return grey;
}

async function turn(file: Blob, quarterTurns: number): Promise<Blob> {
  if (quarterTurns % 4 === 0) return file;
  return (await draw(file, quarterTurns)).canvas.convertToBlob({ type: 'image/jpeg', quality: 0.92 });
}

async function scan(images: ScanRequest): Promise<ScanReply> {
  const folder = new URL(ENGINE_FOLDER, location.href).href;
  const { read } = startTesseract(clamp(navigator.hardwareConcurrency - 1, 1, MOST_ENGINES), {
    workerPath: `${folder}/worker.min.js`,
    corePath: folder,
    langPath: folder,
    workerBlobURL: false,
  });
  const queue = new PQueue({ concurrency: IMAGES_AT_ONCE });
  const scans = await queue.addAll(
    images.map(({ file, quarterTurns }, image) => async () => {
      const report = (share: number): void => reply({ kind: 'progress', image, share });
      const page = await readPage(await decode(file, quarterTurns), read, report);
      report(1);
      return { page, upright: await turn(file, quarterTurns + page.quarterTurns) };
    }),
  );
  const uprights = scans.map(({ upright }) => upright);
  return { kind: 'done', ...pagesToRecipe(scans.map(({ page }) => page)), uprights };
}

addEventListener('message', ({ data }: MessageEvent<ScanRequest>) => {
  scan(data).then(reply, (error: unknown) => reply({ kind: 'failed', message: String(error) }));
});
