import TextRecognition from '@react-native-ml-kit/text-recognition';
import PQueue from 'p-queue';
import { checkPageAmounts } from '@/core/importing/image/amounts/checkPage';
import { pagesToRecipe } from '@/core/importing/image/pagesToRecipe';
import type { PrintedLine, PrintedPage } from '@/core/importing/image/types';
import { turnsToLevel } from '@/core/importing/image/upright';
import { mainAngle, toPrintedLines } from './mlKit';
import { cropToGrey, discard, type SavedImage, saveTurned } from './phoneImages';
import { untilAborted } from './untilAborted';
import { IMAGES_AT_ONCE, type ScanImages, type ScanInput } from './types';

/** With fewer words than this, the page may be lying on its side or head. */
const FEW_WORDS = 8;

interface Attempt extends SavedImage {
  quarterTurns: number;
  lines: PrintedLine[];
}

const wordCount = ({ lines }: Attempt): number =>
  lines.flatMap(line => line.words).filter(word => /\p{L}{3}/u.test(word.text)).length;

async function readUpright(
  { uri, quarterTurns }: ScanInput,
  step: () => void,
): Promise<{ page: PrintedPage; uri: string }> {
  let kept: SavedImage | undefined;
  const read = async (turns: number): Promise<Attempt> => {
    step();
    const saved = await saveTurned(uri, turns);
    // iOS reports a picture without text as a failure.
    const lines = await TextRecognition.recognize(saved.uri).then(toPrintedLines, (error: Error) => {
      if (error.message === 'Text recognition failed') return [];
      throw error;
    });
    return { ...saved, quarterTurns: turns, lines };
  };
  try {
    let best = (kept = await read(quarterTurns));
    const keep = (better: Attempt): void => {
      discard(best);
      best = kept = better;
    };
    for (let extra = 1; extra < 4 && wordCount(best) < FEW_WORDS; extra++) {
      const turned = await read(quarterTurns + extra);
      if (wordCount(turned) >= FEW_WORDS) keep(turned);
      else discard(turned);
    }
    const missing = wordCount(best) < FEW_WORDS ? 0 : turnsToLevel(mainAngle(best.lines));
    if (missing > 0) keep(await read(best.quarterTurns + missing));
    const { image, lines } = best;
    const page = await checkPageAmounts({ width: image.width, height: image.height, lines }, (box, width) => {
      step();
      return cropToGrey(image, box, width);
    });
    image.release();
    return { page, uri: best.uri };
  } catch (error) {
    if (kept) discard(kept);
    throw error;
  }
}

export const scanImages: ScanImages = async (images, { signal, onProgress }) => {
  const tasks = images.map((input, index) => async () => {
    let share = 0;
    // ML Kit can neither be stopped nor say how far it is, so both happen between its calls.
    const scan = await readUpright(input, () => {
      if (signal.aborted) throw new Error('The scan was cancelled.');
      onProgress(index, (share += (1 - share) / 10));
    });
    if (!signal.aborted) onProgress(index, 1);
    return scan;
  });
  const scans = await untilAborted(new PQueue({ concurrency: IMAGES_AT_ONCE }).addAll(tasks), signal);
  return { ...pagesToRecipe(scans.map(scan => scan.page)), uprightUris: scans.map(scan => scan.uri) };
};
