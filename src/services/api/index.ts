import { getRandomValues } from 'expo-crypto';
import { Platform } from 'react-native';
import { createCredentialStore } from '../credentials/credentialStore';
import type { Services } from '../types';
import { createClient } from './client';
import type { Api } from './types';

function newSecret(): string {
  return Array.from(getRandomValues(new Uint8Array(16)), byte => byte.toString(16).padStart(2, '0')).join('');
}

export function createApi({ database, isOnline }: Pick<Services, 'database' | 'isOnline'>): Api {
  return createClient({
    serverUrl: Platform.OS === 'web' ? '' : process.env.EXPO_PUBLIC_API_URL || undefined,
    credentials: createCredentialStore(database),
    newSecret,
    isOnline,
  });
}
