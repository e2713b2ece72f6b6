import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest, RouteShorthandOptions } from 'fastify';

import { REQUESTS_PER_MINUTE } from '../limits';
import { Refusal } from '../refusal';

const LOOPBACK = /^(::1$|(::ffff:)?127\.)/;
const PROXY_HEADERS = [
  'x-forwarded-for',
  'x-forwarded-proto',
  'x-forwarded-host',
  'x-real-ip',
  'forwarded',
  'via',
];
const ADDRESSES_REMEMBERED = 50_000;

/** A program on this machine, asking for itself. What a proxy on this machine passes on does not count. */
export function isLocal({ socket, headers }: Pick<FastifyRequest, 'socket' | 'headers'>): boolean {
  return LOOPBACK.test(socket.remoteAddress ?? '') && !PROXY_HEADERS.some((name) => name in headers);
}

/** Counts requests by client address, in memory only, for the routes that ask with `limitedAs`. */
export async function addRateLimits(app: FastifyInstance): Promise<void> {
  await app.register(rateLimit, {
    global: false,
    timeWindow: 60_000,
    allowList: isLocal,
    errorResponseBuilder: (_request, { after }) =>
      new Refusal(429, { code: 'rateLimit', message: `Too many requests. Try again in ${after}.` }),
  });
}

export function limitedAs(call: keyof typeof REQUESTS_PER_MINUTE): RouteShorthandOptions {
  return { config: { rateLimit: { max: REQUESTS_PER_MINUTE[call], cache: ADDRESSES_REMEMBERED } } };
}
