import { createHash } from 'node:crypto';
import { Platform } from 'react-native';
import { createCredentialStore } from '@/services/credentials/credentialStore';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return { getItem: key => keychain.get(key) ?? null, setItem: (key, value) => keychain.set(key, value) };
});
jest.mock('expo-application', () => ({ getAndroidId: () => 'feedfacefeedface' }));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (algorithm, text) => require('node:crypto').hash(algorithm, text),
}));

const open = () => createCredentialStore(undefined as any);

test('the identity lives in the secure store, so a reinstall that keeps it finds it', async () => {
  const identity = { credential: 'a'.repeat(32), libraryKey: 'b'.repeat(32), isRegistered: true };
  expect(await open().read()).toBeUndefined();
  await open().update(() => identity);
  expect(await open().read()).toEqual(identity);
});

test('only Android names the device, and only by a hash', async () => {
  expect(await open().deviceHash()).toBeNull();
  jest.replaceProperty(Platform, 'OS', 'android');
  const hash = createHash('sha256').update('recipe-library-trial:feedfacefeedface').digest('hex');
  expect(await open().deviceHash()).toBe(hash);
});
