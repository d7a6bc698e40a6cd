export const TEXT_SCALE = { min: 0.8, max: 2, step: 0.1, normal: 1 } as const;

/** The nearest exact tenth within the range. */
export function snapTextScale(scale: number): number {
  return Math.min(TEXT_SCALE.max, Math.max(TEXT_SCALE.min, Math.round(scale * 10) / 10));
}

/** One tenth larger or smaller. */
export function stepTextScale(scale: number, direction: 1 | -1): number {
  return snapTextScale(scale + direction * TEXT_SCALE.step);
}

export function asPercent(scale: number): number {
  return Math.round(scale * 100);
}

// Widths in points at the normal size. The widest step holds about 70 characters a line.
const INGREDIENTS_WIDTH = { min: 270, max: 440 };
const STEPS_WIDTH = { min: 360, max: 720 };

interface ReadingColumns {
  /** Null when the ingredients stand above the steps. */
  sideWidth: number | null;
  mainWidth: number;
}

/** Two columns where both stay readable. `scale` is the recipe text size times the system's font scale. */
export function readingColumns(width: number, scale: number, hasBothLists: boolean): ReadingColumns {
  const narrowest = INGREDIENTS_WIDTH.min + STEPS_WIDTH.min;
  const share = (width * INGREDIENTS_WIDTH.min) / narrowest;
  const sideWidth =
    !hasBothLists || width < narrowest * scale
      ? null
      : Math.round(Math.min(share, INGREDIENTS_WIDTH.max * scale));
  return { sideWidth, mainWidth: Math.round(Math.min(width - (sideWidth ?? 0), STEPS_WIDTH.max * scale)) };
}
