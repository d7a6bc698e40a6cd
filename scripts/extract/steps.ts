import { findDurations } from '@/core/quantities/durations';
import { type Extractor, readLines } from './rows';

export const extract: Extractor = async path =>
  (await readLines(path)).map(text => ({
    text,
    durationsSec: findDurations(text).map(({ seconds }) => seconds),
  }));
