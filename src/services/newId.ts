import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

const ID_BYTES = 16;
// Each call for random bytes is slow, and a large import needs an id for every line.
const pool = new Uint8Array(ID_BYTES * 64);
let used = pool.length;

// Browsers withhold `randomUUID` from pages on plain http, such as a server on the home network.
export function newId(): string {
  if (used === pool.length) {
    getRandomValues(pool);
    used = 0;
  }
  return v4({ random: pool.subarray(used, (used += ID_BYTES)) });
}
