import { randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { SECRET } from '@/core/sync/secrets';
import type { Database } from '../database/tables';
import { createRateLimit } from '../rateLimit';
import { Refusal } from '../refusal';
import { hashSecret } from './authenticate';
import { keepEarlierInstallDate } from './entitlement';

const REGISTRATIONS_PER_ADDRESS = 1000;
const WRONG_KEYS_PER_ADDRESS = 10;

const hashedSecret = z.string().regex(SECRET, 'expected 32 lower-case hex digits').transform(hashSecret);
const joinSchema = z.object({ credential: hashedSecret, libraryKey: hashedSecret });
const registrationSchema = joinSchema.extend({
  deviceHash: z.string().min(16).max(128).transform(hashSecret).nullish(),
});

async function addInstall(
  database: Database,
  { credential, libraryKey, deviceHash }: z.output<typeof registrationSchema>,
): Promise<void> {
  await database
    .insertInto('installs')
    .values({ credential_hash: credential, library_id: libraryKey, device_hash: deviceHash })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

async function firstInstallOnDevice(database: Database, deviceHash: string): Promise<string | undefined> {
  const earliest = await database
    .selectFrom('installs')
    .innerJoin('libraries', 'libraries.id', 'installs.library_id')
    .select('install_date')
    .where('device_hash', '=', deviceHash)
    .orderBy('install_date')
    .limit(1)
    .executeTakeFirst();
  return earliest?.install_date;
}

/**
 * The app makes up both secrets. So a repeated registration changes nothing, and after the server has lost
 * its data the devices of one library find each other again.
 */
export function registrationRoutes(app: FastifyInstance, database: Database, now: () => number): void {
  const limit = createRateLimit(app, REGISTRATIONS_PER_ADDRESS);
  app.post('/installs', { onRequest: limit.count }, async (request, reply) => {
    const install = registrationSchema.parse(request.body);
    await database.transaction().execute(async transaction => {
      await transaction
        .insertInto('libraries')
        .values({
          id: install.libraryKey,
          install_date: new Date(now()).toISOString(),
          epoch: randomUUID(),
          sequence: 0,
          mark: '',
          used_bytes: 0,
        })
        .onConflict(conflict => conflict.doNothing())
        .execute();
      await addInstall(transaction, install);
      const earlier = install.deviceHash && (await firstInstallOnDevice(transaction, install.deviceHash));
      if (earlier) await keepEarlierInstallDate(transaction, install.libraryKey, earlier);
    });
    return reply.code(204).send();
  });
}

/** Joining adds a new credential and leaves the old one valid, so a lost reply changes nothing for the app. */
export function joinRoutes(app: FastifyInstance, database: Database): void {
  const limit = createRateLimit(app, WRONG_KEYS_PER_ADDRESS);
  app.post('/library/join', { onRequest: limit.count }, async (request, reply) => {
    const joining = joinSchema.parse(request.body);
    const { library, deviceHash } = request.install;
    const target = database.selectFrom('libraries').select('id').where('id', '=', joining.libraryKey);
    if (!(await target.executeTakeFirst())) throw new Refusal(404, 'unknownKey');
    await limit.refund(request);
    await keepEarlierInstallDate(database, joining.libraryKey, library.install_date);
    await addInstall(database, { ...joining, deviceHash });
    return reply.code(204).send();
  });
}
