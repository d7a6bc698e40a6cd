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
