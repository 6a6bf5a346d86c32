/** A stack is one set of emulators and dev servers. It uses a block of this many ports. */
export const PORT_BLOCK_SIZE = 100;
export const DEV_BASE_PORT = 9100;
export const TEST_BASE_PORT = 9300;
export const SCREENSHOTS_BASE_PORT = 9400;
export const BENCH_BASE_PORT = 9500;

export const LOOPBACK_HOST = '127.0.0.1';

const PORT_OFFSETS = {
  auth: 1,
  firestore: 2,
  functions: 3,
  media: 4,
  firestoreWebsocket: 5,
  hub: 6,
  logging: 7,
  eventarc: 8,
  tasks: 9,
  preview: 10,
  website: 11,
};
export type ServiceName = keyof typeof PORT_OFFSETS;

export interface StackAddress {
  host: string;
  /** A multiple of `PORT_BLOCK_SIZE`. */
  basePort: number;
}

export function getPort({ basePort }: StackAddress, serviceName: ServiceName): number {
  return basePort + PORT_OFFSETS[serviceName];
}

export function getHostAndPort(address: StackAddress, serviceName: ServiceName): string {
  return `${address.host}:${getPort(address, serviceName)}`;
}

export function getServiceUrl(address: StackAddress, serviceName: ServiceName): string {
  return `http://${getHostAndPort(address, serviceName)}`;
}

/** Returns the stack that contains `hostAndPort`, such as the server a dev entry was loaded from. */
export function parseStackAddress(hostAndPort: string): StackAddress {
  const { hostname, port } = new URL(`http://${hostAndPort}`);
  return { host: hostname, basePort: Number(port) - (Number(port) % PORT_BLOCK_SIZE) };
}
