import type { ScanReply, ScanRequest } from './scanWorker.web';
import type { ScanImages, ScanResult } from './types';
import { untilAborted } from './untilAborted';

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
    const result = new Promise<ScanResult>((resolve, reject) => {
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
    return await untilAborted(result, signal);
  } finally {
    // The engine's workers are its children, and end with it.
    worker.terminate();
  }
};
