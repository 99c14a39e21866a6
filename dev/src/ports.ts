import { once } from 'node:events';
import { createServer } from 'node:net';
import { CannotStart } from './options';

/** Tries both loopback addresses, since a browser's `localhost` may mean either. */
export async function requireFreePort(port: number): Promise<void> {
  for (const host of ['127.0.0.1', '::1']) {
    const probe = createServer().listen(port, host);
    try {
      await once(probe, 'listening');
      await once(probe.close(), 'close');
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') continue;
      throw new CannotStart(
        `Port ${port} is in use: stop the program that holds it (another npm run dev?) and start again.`,
      );
    }
  }
}
