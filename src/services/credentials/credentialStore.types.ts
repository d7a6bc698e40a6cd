import { z } from 'zod';
import { SECRET } from '@/core/sync/secrets';

export const identitySchema = z.object({
  credential: z.string().regex(SECRET),
  libraryKey: z.string().regex(SECRET),
  isRegistered: z.boolean(),
});

export type Identity = z.output<typeof identitySchema>;

/** The secure store on phones, IndexedDB on web. */
export interface CredentialStore {
  read(): Promise<Identity | undefined>;
  /** Atomic, so that two tabs end up with one identity. */
  update(change: (stored: Identity | undefined) => Identity): Promise<Identity>;
  /** Where uninstalling erases the store: a hash that outlives it, which the server uses for the trial date. */
  deviceHash(): Promise<string | null>;
}
