import { imageMeta } from 'image-meta';

export const IMAGE_LIMITS = { count: 5, pixels: 100_000_000, bytes: 200_000_000 } as const;

export type ImageProblem = 'tooMany' | 'notAnImage' | 'heic' | 'tooLarge' | 'tooHeavy';

export function sizeProblem({
  width = 0,
  height = 0,
}: {
  width?: number;
  height?: number;
}): 'tooLarge' | null {
  return width * height > IMAGE_LIMITS.pixels ? 'tooLarge' : null;
}

/** Judges a file by its bytes, whatever its name, without decoding it. `heic` may still open in some browsers. */
export function imageProblem(bytes: Uint8Array): ImageProblem | null {
  const isHeic = /^ftyp(hei[cxms]|hev[cxms]|m[is]f1)$/.test(String.fromCharCode(...bytes.subarray(4, 12)));
  if (isHeic) return 'heic';
  try {
    const meta = imageMeta(bytes);
    return meta.type === 'svg' ? 'notAnImage' : sizeProblem(meta);
  } catch {
    return 'notAnImage';
  }
}
