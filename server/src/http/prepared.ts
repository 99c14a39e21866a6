import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { routes, type OutputOf, type RouteName } from '@fba/core/api/routes';
import type { Type } from 'arktype';
import { memoize } from 'es-toolkit';
import type { FastifyReply, FastifyRequest } from 'fastify';

const outputShape = memoize((name: RouteName): Type =>
  (routes[name].output as Type).onDeepUndeclaredKey('delete'),
);

/** Checks a reply against its route's shape, and drops every key that the shape doesn't declare. */
export const serialize = (name: RouteName, output: unknown): string =>
  JSON.stringify(outputShape(name).assert(output));

export const JSON_TYPE = 'application/json; charset=utf-8';

/** A reply that many will ask for: its bytes, their gzip and their ETag are made once. */
export class Prepared<Name extends RouteName> {
  readonly name: Name;
  readonly plain: Buffer;
  readonly gzip: Buffer;
  readonly etag: string;

  constructor(name: Name, output: OutputOf<Name>) {
    this.name = name;
    this.plain = Buffer.from(serialize(name, output));
    this.gzip = gzipSync(this.plain);
    this.etag = `W/"${createHash('sha1').update(this.plain).digest('base64url')}"`;
  }

  /** Sets the status and headers of `reply`, and returns the body to send: none for a 304. */
  negotiateBody({ headers }: FastifyRequest, reply: FastifyReply): Buffer | undefined {
    reply
      .header('etag', this.etag)
      .header('vary', 'accept-encoding')
      .header('cache-control', 'private, no-cache');
    if (headers['if-none-match']?.includes(this.etag)) {
      reply.code(304);
      return undefined;
    }
    reply.type(JSON_TYPE);
    if (!headers['accept-encoding']?.includes('gzip')) return this.plain;
    reply.header('content-encoding', 'gzip');
    return this.gzip;
  }
}
