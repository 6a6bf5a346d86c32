import { once } from 'node:events';
import { createServer } from 'node:net';
import execa from 'execa';
import which from 'which';
import { getPort, PORT_BLOCK_SIZE, type ServiceName, type StackAddress } from '../ports';
import { CommandError } from './CommandError';

/** Throws one error that names every missing program that the emulators need. */
export async function assertEmulatorPrerequisites(): Promise<void> {
  const problems = [];
  // macOS has a `java` stub on PATH even without a runtime, so the program must be run.
  const { failed: isJavaMissing } = await execa('java', ['-version'], { reject: false });
  if (isJavaMissing) problems.push('Java was not found. Install a JDK, version 21 or later.');
  if ((await which('firebase', { nothrow: true })) === null) {
    problems.push('The Firebase CLI was not found. Run `npm install --global firebase-tools`.');
  }
  if (problems.length > 0) throw new CommandError(problems.join('\n'));
}

async function isPortInUse(host: string, port: number): Promise<boolean> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') return true;
    throw error;
  }
  await once(server.close(), 'close');
  return false;
}

export async function assertPortsFree(
  address: StackAddress,
  serviceNames: readonly ServiceName[],
): Promise<void> {
  for (const serviceName of serviceNames) {
    const port = getPort(address, serviceName);
    if (await isPortInUse(address.host, port)) {
      throw new CommandError(
        `Port ${port} (${serviceName}) is in use. Stop the process that holds it, or choose other ` +
          `ports with VITRINE_BASE_PORT=${address.basePort + PORT_BLOCK_SIZE}.`,
      );
    }
  }
}
