import type { FastifyInstance } from 'fastify';
import type { Notification } from './subscription';

/** Carries the stores' notifications to our server. */
export interface Courier {
  /** While there is none, notifications wait. */
  server: FastifyInstance | undefined;
  /** Oldest first. One that the server fails stays here, and is tried again with the next. */
  waiting: Notification[];
  deliverWaiting(): Promise<void>;
}

/** Returns the status that the server answered. */
export async function deliver(
  server: FastifyInstance,
  { url, payload, bearer }: Notification,
): Promise<number> {
  const headers = bearer ? { authorization: `Bearer ${await bearer()}` } : {};
  return (await server.inject({ method: 'POST', url, payload, headers })).statusCode;
}

export function createCourier(): Courier {
  const courier: Courier = {
    server: undefined,
    waiting: [],
    async deliverWaiting() {
      const { server, waiting } = courier;
      if (!server) return;
      for (const notification of waiting.splice(0)) {
        if ((await deliver(server, notification)) !== 200) waiting.push(notification);
      }
    },
  };
  return courier;
}
