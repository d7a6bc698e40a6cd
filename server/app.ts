import type { LookupFunction } from 'node:net';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import Fastify, {
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import { ZodError } from 'zod';
import type { Database } from './database/tables';
import { requireInstall } from './identity/authenticate';
import { entitlementRoutes } from './identity/entitlement';
import { joinRoutes, registrationRoutes } from './identity/routes';
import { createDownloader } from './importing/download';
import { importRoutes } from './importing/routes';
import { describeIssue, Refusal } from './refusal';
import { syncRoutes } from './sync/routes';
import { SECURITY_HEADERS, serveWebApp } from './webApp';

interface AppOptions {
  database: Database;
  quotaBytes: number;
  allowedHosts?: string[];
  trustedProxies?: string[];
  /** The folder of the built web app. */
  webRoot?: string;
  now?: () => number;
  lookup?: LookupFunction;
}

function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  if (error instanceof Refusal) return reply.code(error.statusCode).send({ error: error.message });
  if (error instanceof ZodError) {
    return reply.code(400).send({ error: 'badRequest', message: describeIssue(error) });
  }
  if (error.statusCode && error.statusCode < 500) {
    return reply.code(error.statusCode).send({ error: 'badRequest', message: error.message });
  }
  // The route's pattern only: the query would tell what a cook imports.
  console.error(`${request.method} ${request.routeOptions.url} failed: ${error.stack}`);
  return reply.code(500).send({ error: 'serverError' });
}

export async function buildApp(options: AppOptions): Promise<FastifyInstance> {
  const { database, webRoot, trustedProxies = [], now = Date.now } = options;
  const app = Fastify({ trustProxy: trustedProxies.length > 0 && trustedProxies, requestTimeout: 60_000 });
  app.setErrorHandler(answerError);
  await app.register(helmet, SECURITY_HEADERS);
  await app.register(rateLimit, { global: false });

  await app.register(async api => {
    await api.register(compress, {
      encodings: ['gzip'],
      zlibOptions: { level: 3 },
      globalDecompression: false,
    });
    api.addHook('onRequest', async (_request, reply) => void reply.header('cache-control', 'no-store'));
    api.get('/health', async () => {
      await database.selectFrom('libraries').select('id').limit(1).execute();
      return { status: 'ok' };
    });
    registrationRoutes(api, database, now);

    await api.register(async guarded => {
      requireInstall(guarded, database);
      joinRoutes(guarded, database);
      entitlementRoutes(guarded, database, now);
      syncRoutes(guarded, database, now, options.quotaBytes);
      importRoutes(guarded, createDownloader(options));
    });
  });

  if (webRoot) await serveWebApp(app, webRoot);
  return app;
}
