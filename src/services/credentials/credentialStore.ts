import { getAndroidId } from 'expo-application';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { AFTER_FIRST_UNLOCK, getItem, setItem } from 'expo-secure-store';
import { Platform } from 'react-native';
import type { Database } from '../storage/database.types';
import { type CredentialStore, type Identity, identitySchema } from './credentialStore.types';

const KEY = 'identity';
// A sync may still be running when the screen locks.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

function readIdentity(): Identity | undefined {
  return identitySchema.safeParse(JSON.parse(getItem(KEY, OPTIONS) ?? 'null')).data;
}

export function createCredentialStore(_database: Database): CredentialStore {
  return {
    read: async () => readIdentity(),
    async update(change) {
      const identity = change(readIdentity());
      setItem(KEY, JSON.stringify(identity), OPTIONS);
      return identity;
    },
    deviceHash: async () =>
      Platform.OS === 'android'
        ? digestStringAsync(CryptoDigestAlgorithm.SHA256, `recipe-library-trial:${getAndroidId()}`)
        : null,
  };
}
