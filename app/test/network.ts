import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

export const FAULTS = [
  'request-lost',
  'response-lost',
  'request-duplicated',
  'request-delayed',
  'captive-portal',
  'bad-gateway',
];

/**
 * A loopback proxy between one phone and the fastify `app`. `chooseFault` returns, for each request,
 * one of FAULTS, 'no-response' or 'none'.
 */
export async function startNetwork(app) {
  const delayedRequests = [];

  async function forwardRequest(request) {
    const response = await app.inject(request);
    const key = request.headers['idempotency-key'];
    if (key && response.statusCode === 200) network.acceptedKeys.add(key);
    return response;
  }

  const proxy = createServer(async (incoming, outgoing) => {
    const { method, url, headers } = incoming;
    const request = { method, url, headers, payload: await buffer(incoming) };
    const fault = await network.chooseFault(request);
    if (fault === 'no-response') return;
    if (fault === 'request-lost') return outgoing.destroy();
    if (fault === 'captive-portal') return outgoing.writeHead(200).end('{"ok":true}');
    if (fault === 'bad-gateway') return outgoing.writeHead(502).end('<h1>Bad Gateway</h1>');
    if (fault === 'request-delayed') {
      delayedRequests.push(request);
      return outgoing.destroy();
    }
    if (fault === 'request-duplicated') await forwardRequest(request);
    const response = await forwardRequest(request);
    await network.beforeResponse(request);
    if (fault === 'response-lost') return outgoing.destroy();
    outgoing.writeHead(response.statusCode, response.headers).end(response.rawPayload);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const network = {
    url: `http://127.0.0.1:${proxy.address().port}`,
    /** The idempotency keys that the server answered with 200, whether or not the phone saw it. */
    acceptedKeys: new Set(),
    chooseFault: (_request) => 'none',
    /** Awaited after the server has handled a request, before the phone gets the response. */
    beforeResponse: (_request) => undefined,
    setFault(fault) {
      network.chooseFault = () => fault;
    },
    async deliverDelayedRequests() {
      for (const request of delayedRequests.splice(0)) await forwardRequest(request);
    },
    close() {
      proxy.closeAllConnections();
      proxy.close();
    },
  };
  return network;
}
