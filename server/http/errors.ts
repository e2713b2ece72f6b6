import { STATUS_CODES } from 'node:http';

import type { FastifyError, FastifyInstance } from 'fastify';

import { MAX_BODY_BYTES } from '../limits';
import { describeError } from '../log';
import type { Log } from '../log';
import { invalid, Refusal } from '../refusal';

/** Fastify's and its plugins' errors carry a status, and some carry headers. */
type HttpError = FastifyError & { headers?: Record<string, string> };

function asRefusal(error: HttpError): Refusal | null {
  if (error instanceof Refusal) return error;
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE')
    return invalid(`The body is over ${MAX_BODY_BYTES} bytes.`);
  if (/^FST_ERR_CTP_.*(JSON_BODY|MEDIA_TYPE|CONTENT_LENGTH)$/.test(error.code)) {
    return invalid('The body must be JSON, sent as application/json.');
  }
  const status = error.statusCode ?? 500;
  return status < 500 ? new Refusal(status, { code: 'refused', message: `${STATUS_CODES[status]}.` }) : null;
}

/** Answers every failure as `{ code, message }`, and logs the unexpected ones without their request. */
export function answerErrors(app: FastifyInstance, log: Log): void {
  app.setErrorHandler((error: HttpError, request, reply) => {
    const refusal = asRefusal(error);
    if (refusal)
      return reply
        .code(refusal.status)
        .headers(error.headers ?? {})
        .send(refusal.body);
    log(`${request.routeOptions.url ?? 'A request'} failed: ${describeError(error)}`);
    return reply.code(500).send({ code: 'serverError', message: 'The server failed. Try again later.' });
  });
}
