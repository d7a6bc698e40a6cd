import type { ImageProblem } from '@/core/importing/imageLimits';

export type PickedImage = { name: string | null } & (
  { uri: string; problem?: undefined } | { problem: ImageProblem }
);

export interface ImageChooser {
  hasCamera: boolean;
  /** Empty when the cook cancels. */
  fromLibrary(most: number): Promise<PickedImage[]>;
  fromCamera(): Promise<PickedImage[] | 'denied'>;
  /** Images dropped on the window or pasted into it. Returns a function that stops listening. */
  onHandedOver(listener: (images: PickedImage[]) => void): () => void;
  /** Frees an image that is no longer needed. */
  release(uri: string): void;
}
