import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { noop } from 'es-toolkit';

/** A loopback proxy to the server at `targetUrl`, for injecting network faults. */
export async function startTcpProxy(targetUrl: string, defaultPort?: number) {
  const target = new URL(targetUrl);
  const sockets: Socket[] = [];
  const server = createServer((downstream) => {
    const upstream = connect(Number(target.port || defaultPort), target.hostname);
    sockets.push(downstream.on('error', noop), upstream.on('error', noop));
    downstream.pipe(upstream).pipe(downstream);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${port}`;

  return {
    /** `targetUrl` with the proxy's host and port. */
    url: url.href,
    /** Stops forwarding on the open connections without closing either end. New ones work. */
    stallConnections() {
      for (const socket of sockets) socket.unpipe();
    },
    async close() {
      for (const socket of sockets) socket.destroy();
      await once(server.close(), 'close');
    },
    reopen: () => once(server.listen(port, '127.0.0.1'), 'listening'),
  };
}
