import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';
import type { FastifyServerOptions } from 'fastify';

export interface Log {
  level: 'debug' | 'info' | 'warn' | 'error';
  /** Takes one JSON object a line. */
  stream: { write(line: string): void };
}

/** Errors quote what they choked on: an e-mail address, a URL with a password, a token. */
const mask = (text: string): string =>
  text.replace(/\S+/g, (word) => (/[^/\\]@|[\w-]{32}/.test(word) ? '[hidden]' : word));

/** A copy that may leave the process: its text is masked and its other fields are dropped. */
export function withoutSecrets(error: Error): Error {
  const copy = new Error(mask(String(error.message)));
  copy.name = error.name;
  copy.stack = mask(error.stack ?? '');
  return copy;
}

/** The route's pattern, since a URL's ids and query are the manager's. */
export const routeOf = (request: FastifyRequest): string =>
  `${request.method} ${request.routeOptions.url ?? 'unknown'}`;

/** One line a request. Reads that succeed are most of the traffic, and are logged only at `debug`. */
class RequestLog extends LogController {
  override requestCompleted(_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    const status = reply.statusCode;
    const isRead = request.method === 'GET' || request.method === 'OPTIONS';
    const level = isRead && status < 400 ? 'debug' : 'info';
    if (level === 'debug' && request.log.level !== 'debug') return;
    const entry = { route: routeOf(request), status, ms: Math.round(reply.elapsedTime) };
    request.log[level](entry, 'request');
  }
}

function serializeError(error: NodeJS.ErrnoException): {
  type: string;
  code?: string;
  message: string;
  stack: string;
} {
  const { name, message, stack = '' } = withoutSecrets(error);
  return { type: name, code: error.code, message, stack };
}

export const logOptions = (
  log: Log | undefined,
): Pick<FastifyServerOptions, 'logger' | 'logController'> => ({
  logger: log ? { ...log, serializers: { err: serializeError } } : false,
  logController: new RequestLog({ disableRequestLogging: true }),
});
