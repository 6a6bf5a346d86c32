import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { getPort, LOOPBACK_HOST, type StackAddress } from '../../dev/ports';
import { readStackAddress } from '../../dev/stack/readStackAddress';

/** The proxy listens in the unused upper half of the stack's port block. */
const PROXY_PORT_OFFSET = 50;
const PROXIED_SERVICES = ['auth', 'firestore', 'functions'] as const;
/** The path of a Firestore commit or of a Cloud Function, in an HTTP request line. */
const WRITE_REQUEST = /^POST \S*(:commit|us-central1)/;

/** `losingAcknowledgements` delivers writes, then resets the connection instead of responding. */
export type ProxyMode = 'open' | 'reset' | 'stalled' | 'losingAcknowledgements';

/** Starts a TCP proxy on loopback in front of the emulators. One test file at a time can use it. */
export async function startFaultProxy() {
  const target = readStackAddress();
  const address: StackAddress = {
    host: LOOPBACK_HOST,
    basePort: target.basePort + PROXY_PORT_OFFSET,
  };
  const sockets = new Set<Socket>();
  let mode: ProxyMode = 'open';

  function forwardConnection(client: Socket, targetPort: number): void {
    const upstream = connect(targetPort, LOOPBACK_HOST);
    for (const socket of [client, upstream]) {
      sockets.add(socket);
      socket.on('error', () => socket.destroy());
      socket.on('close', () => {
        sockets.delete(socket);
        if (socket === client) upstream.destroy();
        else if (mode !== 'stalled') client.end();
      });
    }

    let hasPendingWrite = false;
    client.on('data', (bytes) => {
      if (mode === 'reset') return client.resetAndDestroy();
      hasPendingWrite ||= mode === 'losingAcknowledgements' && WRITE_REQUEST.test(String(bytes));
      if (mode !== 'stalled') upstream.write(bytes);
    });
    upstream.on('data', (bytes) => {
      if (hasPendingWrite) client.resetAndDestroy();
      else if (mode !== 'stalled') client.write(bytes);
    });
  }

  const servers = PROXIED_SERVICES.map((name) =>
    createServer((client) => forwardConnection(client, getPort(target, name))).listen(
      getPort(address, name),
      LOOPBACK_HOST,
    ),
  );
  await Promise.all(servers.map((server) => once(server, 'listening')));

  function destroySockets(): void {
    for (const socket of sockets) socket.destroy();
  }

  return {
    address,

    setMode(nextMode: ProxyMode): void {
      // A stall discards bytes, so its connections cannot carry on afterwards.
      if (nextMode === 'reset' || mode === 'stalled') destroySockets();
      mode = nextMode;
    },

    async close(): Promise<void> {
      const closings = servers.map((server) => once(server.close(), 'close'));
      destroySockets();
      await Promise.all(closings);
    },
  };
}
