import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

// Browsers withhold `randomUUID` from pages on plain http, such as a server on the home network.
export function newId(): string {
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}
