import { refusalStatus, Refused } from '@fba/core/api/refusals';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { outage } from '../adapters/outage';
import type { Monitor } from '../adapters/sentry';
import { isDatabaseOutage, isPoolExhausted } from '../db/outage';
import { routeOf, withoutSecrets } from './logging';

export const BODY_LIMIT_KB = 64;

function toRefusal(error: FastifyError | Refused): Refused | undefined {
  if (error instanceof Refused) return error;
  if (isPoolExhausted(error))
    return new Refused('busy', 'Our server is busy. Try again in a moment.');
  if (isDatabaseOutage(error)) return outage('Our database', error);
  if (error.statusCode === 413) {
    return new Refused('too-large', `A request may hold ${BODY_LIMIT_KB} kB at most.`);
  }
  if (error.statusCode && error.statusCode < 500) {
    return new Refused('bad-input', error.message.slice(0, 200));
  }
  return undefined;
}

/** Every failure leaves as a refusal. An unexpected one is reported, and its details stay here. */
export const errorHandler =
  (monitor: Monitor | undefined) =>
  (error: FastifyError | Refused, request: FastifyRequest, reply: FastifyReply): void => {
    const route = routeOf(request);
    let refusal = toRefusal(error);
    if (!refusal) {
      request.log.error({ err: error, route }, 'request failed');
      monitor?.report(withoutSecrets(error), route);
      refusal = new Refused('server-fault', 'Something went wrong on our side. Try again.');
    }
    const { code, message, cause } = refusal;
    if (cause) request.log.warn({ err: cause, route }, message);
    reply.code(refusalStatus[code]).send({ code, message });
  };
