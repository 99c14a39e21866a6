import { refusalStatus, Refused, type Refusal } from '@fba/core/api/refusals';
import type { FastifyError, FastifyInstance } from 'fastify';

function refusalFor(error: FastifyError | Refused): Refusal | undefined {
  if (error instanceof Refused) return { code: error.code, message: error.message };
  if (error.statusCode === 413) return { code: 'too-large', message: 'The request is too large.' };
  if (error.statusCode && error.statusCode < 500)
    return { code: 'bad-input', message: error.message };
  return undefined;
}

/** Every failure leaves as a refusal. An unexpected one is logged, and its details stay here. */
export function answerErrors(app: FastifyInstance): void {
  app.setNotFoundHandler(() => {
    throw new Refused('not-found', 'There is no such route.');
  });
  app.setErrorHandler((error: FastifyError | Refused, request, reply) => {
    let refusal = refusalFor(error);
    if (!refusal) {
      request.log.error({ err: error }, 'request failed');
      refusal = { code: 'server-fault', message: 'Something went wrong on our side. Try again.' };
    }
    return reply.code(refusalStatus[refusal.code]).send(refusal);
  });
}
