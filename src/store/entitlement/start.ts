import type { AsyncThunk } from '../types';

export function startEntitlement(): AsyncThunk {
  return () => Promise.resolve();
}
