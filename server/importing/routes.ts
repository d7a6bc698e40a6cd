import { decodeBuffer } from 'encoding-sniffer';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import PQueue from 'p-queue';
import { z } from 'zod';
import { toWebUrl } from '@/core/links';
import { createRateLimit } from '../rateLimit';
import type { Download, Wanted } from './download';

const TIME_LIMIT_MS = 15_000;
// A 500-link import makes 1,000 requests: a page and a photo for each link.
const FETCHES_PER_INSTALL = 2500;
const FETCHES_PER_ADDRESS = 10_000;

/** Bounds the memory that downloads take. Others wait, within their time limit. */
const DOWNLOADS_AT_ONCE = 64;

const PAGE: Wanted = {
  accept: 'text/html,application/xhtml+xml,*/*;q=0.8',
  types: /^($|text\/|application\/(xhtml\+)?xml)/i,
};
// SVG is left out, because it can hold scripts.
const PHOTO: Wanted = {
  accept: 'image/jpeg,image/png,image/webp;q=0.9,*/*;q=0.5',
  types: /^($|image\/(?!svg)|(application|binary)\/octet-stream)/i,
};

const querySchema = z.object({
  url: z
    .string()
    .transform(url => toWebUrl(url))
    .pipe(z.string('expected an http or https link')),
});

/** Sent as plain text in a sandbox, what a site wrote cannot run as a page on our origin. */
function sendInert(reply: FastifyReply, finalUrl: string, text: string): FastifyReply {
  return reply
    .type('text/plain; charset=utf-8')
    .header('content-security-policy', "default-src 'none'; sandbox")
    .header('content-disposition', 'attachment')
    .header('x-final-url', finalUrl)
    .send(text);
}

export function importRoutes(app: FastifyInstance, download: Download): void {
  const onRequest = [
    createRateLimit(app, FETCHES_PER_INSTALL, request => request.install.credentialHash).count,
    createRateLimit(app, FETCHES_PER_ADDRESS).count,
  ];

  const queue = new PQueue({ concurrency: DOWNLOADS_AT_ONCE });
  const downloadFor = (
    request: FastifyRequest,
    reply: FastifyReply,
    wanted: Wanted,
  ): ReturnType<Download> => {
    const { url } = querySchema.parse(request.query);
    const stop = new AbortController();
    const timer = setTimeout(() => stop.abort(), TIME_LIMIT_MS);
    reply.raw.once('close', () => stop.abort());
    return queue.add(() => download(url, wanted, stop.signal)).finally(() => clearTimeout(timer));
  };

  app.get('/import/fetch', { onRequest }, async (request, reply) => {
    const { url, contentType, body } = await downloadFor(request, reply, PAGE);
    const html = decodeBuffer(body, {
      transportLayerEncodingLabel: /charset=["']?([\w.:-]+)/i.exec(contentType)?.[1],
      defaultEncoding: 'utf-8',
      maxBytes: 16_384,
    });
    return sendInert(reply, url, html);
  });

  app.get('/import/fetch-photo', { onRequest, compress: false }, async (request, reply) => {
    const { url, contentType, body } = await downloadFor(request, reply, PHOTO);
    // Image decoders go by the bytes, so an unlabelled photo only needs some image type.
    const type = /^image\/\w+/i.exec(contentType)?.[0].toLowerCase() ?? 'image/jpeg';
    return sendInert(reply, url, `data:${type};base64,${body.toString('base64')}`);
  });
}
