import type { ScanReply, ScanRequest } from './scanWorker.web';
import type { ScanImages, ScanResult } from './types';

/** Written by scripts/ocrAssets.mjs. */
const WORKER_URL = '/scan-worker.js';

export const scanImages: ScanImages = async (images, { signal, onProgress }) => {
  const request: ScanRequest = await Promise.all(
    images.map(async ({ uri, quarterTurns }) => ({
      file: await (await fetch(uri, { signal })).blob(),
      quarterTurns,
    })),
  );
  signal.throwIfAborted();
  const worker = new Worker(WORKER_URL);
  try {
    return await new Promise<ScanResult>((resolve, reject) => {
      signal.addEventListener('abort', () => reject(signal.reason), { once: true });
      worker.onerror = () => reject(new Error('Text recognition could not be loaded.'));
      worker.onmessage = ({ data }: MessageEvent<ScanReply>) => {
        if (data.kind === 'progress') onProgress(data.image, data.share);
        else if (data.kind === 'failed') reject(new Error(data.message));
        else
          resolve({
            recipe: data.recipe,
            text: data.text,
            uprightUris: data.uprights.map(URL.createObjectURL),
          });
      };
      worker.postMessage(request);
    });
  } finally {
    // The engine's workers are its children, and end with it.
    worker.terminate();
  }
};
