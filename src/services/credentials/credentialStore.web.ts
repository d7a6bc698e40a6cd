import type { Database } from '../storage/database.types';
import { readMeta, writeMeta } from '../storage/records';
import { type CredentialStore, identitySchema } from './credentialStore.types';

const KEY = 'identity';

export function createCredentialStore(database: Database): CredentialStore {
  return {
    read: () => readMeta(database, KEY, identitySchema),
    update: change =>
      database.transact(async transaction => {
        const identity = change(await readMeta(transaction, KEY, identitySchema));
        writeMeta(transaction, KEY, identity);
        return identity;
      }),
    deviceHash: async () => null,
  };
}
