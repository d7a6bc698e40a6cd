import type { Point } from './types';

export const sum = (values: readonly number[]): number => values.reduce((total, value) => total + value, 0);
export const mean = (values: readonly number[]): number => sum(values) / (values.length || 1);
export const clamp = (value: number, low: number, high: number): number =>
  Math.min(high, Math.max(low, value));

/** 0 for no values. */
export function quantile(values: readonly number[], share: number): number {
  return Float64Array.from(values).sort()[Math.round(share * (values.length - 1))] ?? 0;
}

export const median = (values: readonly number[]): number => quantile(values, 0.5);

export function maxBy<T>(items: readonly T[], score: (item: T) => number): T | undefined {
  let best: T | undefined;
  let highest = -Infinity;
  for (const item of items) {
    const value = score(item);
    if (value > highest) [best, highest] = [item, value];
  }
  return best;
}

export interface Trend {
  slope: number;
  at(x: number): number;
}

/** A straight line that ignores outliers (Theil–Sen). It stays level unless points lie `leastSpan` apart. */
export function fitTrend(points: readonly Point[], leastSpan: number, knownSlope?: number): Trend {
  const stride = Math.ceil(points.length / 40);
  const sample = points.filter((_, index) => index % stride === 0);
  const slopes = sample.flatMap(a =>
    sample.filter(b => b.x - a.x > leastSpan).map(b => (b.y - a.y) / (b.x - a.x)),
  );
  const slope = knownSlope ?? (slopes.length < 4 ? 0 : median(slopes));
  const offset = median(points.map(({ x, y }) => y - slope * x));
  return { slope, at: x => offset + slope * x };
}
