import { z } from 'zod';
import { pageCalls } from './pages';
import { createSession, type SessionOptions } from './session';
import { syncCalls } from './sync';
import type { Api } from './types';

const entitlementSchema = z.object({
  installDate: z.iso.datetime(),
  trialEnd: z.iso.datetime(),
  premiumActive: z.boolean(),
  expiresAt: z.string().nullable(),
  serverTime: z.iso.datetime(),
});

/** Free of Expo, so that tests drive it against the real server. */
export function createClient(options: SessionOptions & { isOnline: () => Promise<boolean> }): Api {
  const session = createSession(options);
  return {
    ...pageCalls(session, options.isOnline),
    ...syncCalls(session, options.isOnline),
    getEntitlement: installDate =>
      session
        .send({ url: '/entitlement', params: { installDate } })
        .then(reply => entitlementSchema.parse(reply.data))
        .catch(() => null),
  };
}
