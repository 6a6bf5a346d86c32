import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

export interface MediaServer {
  port: number;
  close(): Promise<void>;
}

/** Starts the stand-in for the photo bucket: S3's PUT, GET and DELETE on files kept in memory. */
export async function startMediaServer({
  host,
  port,
}: {
  host: string;
  port: number;
}): Promise<MediaServer> {
  const files = new Map<string, { bytes: Buffer; headers: Record<string, string | undefined> }>();

  async function handleRequest(request: IncomingMessage, response: ServerResponse) {
    const { method, url: path = '/', headers } = request;
    response.setHeader('Access-Control-Allow-Origin', '*');

    if (method === 'PUT') {
      files.set(path, {
        bytes: await buffer(request),
        headers: {
          'Content-Type': headers['content-type'],
          'Cache-Control': headers['cache-control'],
        },
      });
      return response.writeHead(200).end();
    }
    if (method === 'DELETE') {
      files.delete(path);
      return response.writeHead(204).end();
    }
    const file = files.get(path);
    if (file === undefined) return response.writeHead(404).end();
    response.writeHead(200, { ...file.headers, 'Content-Length': file.bytes.length });
    return response.end(file.bytes);
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch((error: Error) => response.destroy(error));
  });
  await once(server.listen(port, host), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
