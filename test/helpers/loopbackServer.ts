import { once } from 'node:events';
import { createServer } from 'node:http';
import { LOOPBACK_HOST } from '../../dev/ports';

/** Serves `handleRequest` on a free loopback port. */
export async function startLoopbackServer(handleRequest) {
  const server = createServer(handleRequest);
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return {
    url: `http://${LOOPBACK_HOST}:${server.address().port}`,
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}

export function sendJson(response, status, body) {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}
