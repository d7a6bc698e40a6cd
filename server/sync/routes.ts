import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { MAX_PUSH_BYTES, MAX_RECORDS_PER_PUSH, type PushResult, toPullReply } from '@/core/sync/protocol';
import { listOf } from '@/core/sync/record';
import type { Database } from '../database/tables';
import { pull } from './pull';
import { push } from './push';

const since = z
  .union([z.string().max(200), z.number()], 'expected the cursor of an earlier reply, or null')
  .nullish()
  .transform(cursor => String(cursor ?? ''));
const pullSchema = z.object({ since });
const pushSchema = z.object({ since, records: listOf(z.unknown(), MAX_RECORDS_PER_PUSH) });

export function syncRoutes(
  app: FastifyInstance,
  database: Database,
  now: () => number,
  quotaBytes: number,
): void {
  app.post('/sync/pull', async ({ install, body }) =>
    toPullReply(await pull(database, install.library, pullSchema.parse(body ?? {}).since)),
  );

  app.post('/sync/push', { bodyLimit: MAX_PUSH_BYTES }, async ({ install, body }, reply) => {
    const request = { ...pushSchema.parse(body), libraryId: install.library.id, now: now(), quotaBytes };
    const answer = await push(database, request);
    const some = (outcome: PushResult['outcome']): boolean =>
      answer.results.some(result => result.outcome === outcome);
    // A record that is ahead may be a deletion, which makes room once it is restamped.
    return reply.code(some('overQuota') && !some('ahead') ? 507 : 200).send(answer);
  });
}
