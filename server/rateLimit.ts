import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from './refusal';

const WINDOW_MS = 10 * 60_000;

interface RateLimit {
  /** Counts the request, and refuses it when it is one too many. */
  count(request: FastifyRequest, reply: FastifyReply): Promise<void>;
  refund(request: FastifyRequest): Promise<unknown>;
}

/** At most `max` requests in ten minutes from one address, or under one `keyOf`. */
export function createRateLimit(
  app: FastifyInstance,
  max: number,
  keyOf?: (request: FastifyRequest) => string,
): RateLimit {
  const check = app.createRateLimit({ max, timeWindow: WINDOW_MS, ...(keyOf && { keyGenerator: keyOf }) });
  return {
    async count(request, reply) {
      const state = await check(request);
      if (state.isAllowed || !state.isExceeded) return;
      reply.header('retry-after', state.ttlInSeconds);
      throw new Refusal(429, 'rateLimited');
    },
    refund: request => check(request, { refund: true }),
  };
}
