import { createHash } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import type { Database, LibraryRow } from '../database/tables';
import { Refusal } from '../refusal';

declare module 'fastify' {
  interface FastifyRequest {
    /** On guarded routes: who asks, and their library as it was when the request arrived. */
    install: { credentialHash: string; deviceHash: string | null; library: LibraryRow };
  }
}

/** Secrets are random and long, so a slow or salted hash would add nothing. */
export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}

/** Refuses every request in this scope that lacks a registered credential, before its body is read. */
export function requireInstall(scope: FastifyInstance, database: Database): void {
  scope.decorateRequest('install');
  scope.addHook('onRequest', async (request, reply) => {
    const credentialHash = hashSecret(/^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '');
    const row = await database
      .selectFrom('installs')
      .innerJoin('libraries', 'libraries.id', 'installs.library_id')
      .selectAll('libraries')
      .select('device_hash')
      .where('credential_hash', '=', credentialHash)
      .executeTakeFirst();
    if (!row) {
      reply.header('www-authenticate', 'Bearer');
      throw new Refusal(401, 'unknownCredential');
    }
    const { device_hash: deviceHash, ...library } = row;
    request.install = { credentialHash, deviceHash, library };
  });
}
