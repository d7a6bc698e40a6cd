import type { ImportedRecipe } from '@/core/importing/types';

/** Two keep the engine busy, while the other images' pixels stay out of memory. */
export const IMAGES_AT_ONCE = 2;

export interface ScanInput {
  uri: string;
  /** The turns that the cook asked for: clockwise, after the EXIF tag. */
  quarterTurns: number;
}

export interface ScanOptions {
  signal: AbortSignal;
  onProgress(image: number, share: number): void;
}

export interface ScanResult {
  recipe: ImportedRecipe;
  /** The lines as read. */
  text: string;
  /** An upright copy of each image, in order. Each `Doubt.region` refers to these. */
  uprightUris: string[];
}

/** Resolves with whatever could be read, even nothing. Rejects on abort, or if a file or the engine won't load. */
export type ScanImages = (images: ScanInput[], options: ScanOptions) => Promise<ScanResult>;
