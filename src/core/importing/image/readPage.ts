import { findInk } from './pixels/ink';
import { findPose } from './pixels/straighten';
import { cutStrips, STRIP, type Strip } from './pixels/strips';
import { type ReadStrip, readWords, type StripWord } from './readWords';
import { mean } from './statistics';
import type { Bitmap, PrintedLine, UprightPage } from './types';
import { turnsToLevel, turnUpright } from './upright';

const PROBED_STRIPS = 4;
const SURELY_UPRIGHT = 0.7;
const LEGIBLE = 0.5;

function place(strip: Strip, words: StripWord[]): PrintedLine {
  return {
    size: STRIP.capitals * strip.scale,
    angle: strip.angle,
    words: words.map(({ left, right, ...word }) => ({
      ...word,
      ...strip.toSource(left),
      width: (right - left) * strip.scale,
    })),
  };
}

/** Finds the text of a grey image, whichever way up it is, and has an engine read it line by line. */
export async function readPage(
  grey: Bitmap,
  read: ReadStrip,
  onProgress: (share: number) => void,
): Promise<UprightPage> {
  const ink = findInk(grey);
  const pose = findPose(ink);
  const tryAngle = async (angle: number) => {
    const strips = cutStrips(ink, { ...pose, angle });
    const probes = await Promise.all(strips.slice(0, PROBED_STRIPS).map(strip => readWords(strip, read)));
    return { angle, strips, probes, confidence: mean(probes.flat().flatMap(word => word.confidence ?? [])) };
  };
  let best = await tryAngle(pose.angle);
  if (best.confidence < SURELY_UPRIGHT) {
    const flipped = await tryAngle(pose.angle + Math.PI);
    if (flipped.confidence > best.confidence + 0.1) best = flipped;
  }
  // Handwriting reads badly every way up, and is best left as the cook gave it.
  if (best.confidence < LEGIBLE && turnsToLevel(best.angle) > 0) best = await tryAngle(0);
  let done = 0;
  const lines = await Promise.all(
    best.strips.map(async (strip, index) => {
      const words = best.probes[index] ?? (await readWords(strip, read));
      onProgress(++done / best.strips.length);
      return place(strip, words);
    }),
  );
  return turnUpright(
    { width: grey.width, height: grey.height, lines: lines.filter(line => line.words.length > 0) },
    best.angle,
  );
}
