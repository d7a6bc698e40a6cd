import { imageMeta } from 'image-meta';
import { type ImageProblem, sizeProblem } from './imageLimits';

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
