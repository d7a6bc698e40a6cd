import path from 'node:path';
import type { FastifyHelmetOptions } from '@fastify/helmet';
import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

export const SECURITY_HEADERS: FastifyHelmetOptions = {
  contentSecurityPolicy: {
    // Helmet's defaults upgrade every request to https, which breaks a server on the home network.
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'blob:', 'data:'],
      fontSrc: ["'self'", 'data:'],
      connectSrc: ["'self'", 'blob:', 'data:'],
      workerSrc: ["'self'", 'blob:'],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'self'"],
    },
  },
  // These belong to whatever provides https. On plain http, browsers only complain about them.
  strictTransportSecurity: false,
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
};

const HASHED_FILE = /^\/(_expo\/static|assets|ocr)\//;

export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(serveStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply) {
      const isHashed = HASHED_FILE.test(reply.request.url);
      reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });

  app.setNotFoundHandler((request, reply) => {
    const [pathname = ''] = request.url.split('?');
    const isFile = HASHED_FILE.test(pathname) || path.posix.extname(pathname) !== '';
    const isAppRoute = !isFile && ['GET', 'HEAD'].includes(request.method);
    return isAppRoute ? reply.code(200).sendFile('index.html') : reply.code(404).send({ error: 'notFound' });
  });
}
