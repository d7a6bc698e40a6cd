export const TEXT_SCALE = { min: 0.8, max: 2, step: 0.1, normal: 1 } as const;

/** The nearest exact tenth within the range. */
export function snapTextScale(scale: number): number {
  return Math.min(TEXT_SCALE.max, Math.max(TEXT_SCALE.min, Math.round(scale * 10) / 10));
}
