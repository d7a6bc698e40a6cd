import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { z } from 'zod';

/** Small values that belong to this device alone: settings, timers, billing state. */
export interface Preferences {
  /** Undefined when the value is missing or damaged. */
  read<T>(key: string, schema: z.ZodType<T>): Promise<T | undefined>;
  write(key: string, value: unknown): Promise<void>;
  /** Calls back after another browser tab has written `key`. */
  onOutsideChange(key: string, listener: () => void): () => void;
}

export const preferences: Preferences = {
  async read(key, schema) {
    try {
      return schema.safeParse(JSON.parse((await AsyncStorage.getItem(key)) ?? '')).data;
    } catch {
      return undefined;
    }
  },
  write: (key, value) => AsyncStorage.setItem(key, JSON.stringify(value)),
  onOutsideChange(key, listener) {
    if (Platform.OS !== 'web') return () => undefined;
    const relay = (event: StorageEvent): void => (event.key === key ? listener() : undefined);
    window.addEventListener('storage', relay);
    return () => window.removeEventListener('storage', relay);
  },
};
