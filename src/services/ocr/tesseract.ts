import { createWorker, OEM, PSM, type Worker, type WorkerOptions } from 'tesseract.js';
import type { ReadStrip, StripWord } from '@/core/importing/image/readWords';
import type { Bitmap } from '@/core/importing/image/types';

export interface Engine {
  read: ReadStrip;
  stop(): Promise<void>;
}

/** Black on white as a PGM file, the one format that costs nothing to write and to read. */
function toPgm({ width, height, data }: Bitmap): Uint8Array {
  const header = new TextEncoder().encode(`P5 ${width} ${height} 255\n`);
  const file = new Uint8Array(header.length + data.length);
  file.set(header);
  file.set(
    data.map(ink => 255 - ink),
    header.length,
  );
  return file;
}

function startWorker(paths: Partial<WorkerOptions>): Promise<Worker> {
  return new Promise((resolve, reject) => {
    // Without `errorHandler`, a model that fails to load leaves `createWorker` pending for good.
    const errorHandler = (cause: unknown): void => reject(new Error(String(cause)));
    createWorker('eng', OEM.LSTM_ONLY, { ...paths, cacheMethod: 'none', errorHandler })
      .then(async worker => {
        await worker.setParameters({
          tessedit_pageseg_mode: PSM.SINGLE_LINE,
          tessedit_do_invert: '0',
          user_defined_dpi: '300',
        });
        resolve(worker);
      })
      .catch(errorHandler);
  });
}

async function recognise(worker: Worker, file: Uint8Array, settings: object): Promise<StripWord[]> {
  const { data } = await worker.recognize(file as Buffer, settings, { text: false, blocks: true });
  return (data.blocks ?? [])
    .flatMap(block => block.paragraphs)
    .flatMap(paragraph => paragraph.lines)
    .flatMap(line => line.words)
    .filter(word => word.text.trim())
    .map(({ text, bbox, confidence }) => ({
      text,
      left: bbox.x0,
      right: bbox.x1,
      confidence: confidence / 100,
    }));
}

/** Starts Tesseract in `count` workers, in the browser or on Node. Strips can be handed over at once. */
export function startTesseract(count: number, paths: Partial<WorkerOptions>): Engine {
  const lanes = Array.from({ length: count }, () => ({ worker: startWorker(paths), backlog: 0 }));
  const started = Promise.allSettled(lanes.map(lane => lane.worker));
  return {
    // Strips queue inside the workers, so they keep reading while this thread prepares the next image.
    async read(strip) {
      const lane = lanes.reduce((a, b) => (b.backlog < a.backlog ? b : a));
      lane.backlog += strip.width;
      const worker = await lane.worker;
      const file = toPgm(strip);
      let words = await recognise(worker, file, {});
      // Its own search for the line fails now and then, though the strip is nothing but the line.
      if (words.length === 0 && strip.width > 3 * strip.height)
        words = await recognise(worker, file, { tessedit_pageseg_mode: PSM.RAW_LINE });
      lane.backlog -= strip.width;
      return words;
    },
    async stop() {
      for (const result of await started) if (result.status === 'fulfilled') await result.value.terminate();
    },
  };
}
