import { LOOPBACK_HOST, PORT_BLOCK_SIZE, TEST_BASE_PORT, type StackAddress } from '../ports';
import { CommandError } from './CommandError';

/** Returns the loopback stack named by `VITRINE_BASE_PORT`, or the one at `defaultBasePort`. */
export function readStackAddress(defaultBasePort = TEST_BASE_PORT): StackAddress {
  const basePort = Number(process.env.VITRINE_BASE_PORT ?? defaultBasePort);
  if (basePort <= 0 || basePort % PORT_BLOCK_SIZE !== 0) {
    throw new CommandError(
      `VITRINE_BASE_PORT must be a positive multiple of ${PORT_BLOCK_SIZE}, received "${process.env.VITRINE_BASE_PORT}".`,
    );
  }
  return { host: LOOPBACK_HOST, basePort };
}

/** Reads a command's stack, and makes it the stack of this process and its children. */
export function selectStackAddress(defaultBasePort: number): StackAddress {
  const address = readStackAddress(defaultBasePort);
  process.env.VITRINE_BASE_PORT = String(address.basePort);
  return address;
}
