import { mkdir } from 'node:fs/promises';
import { startMediaServer } from '../media/mediaServer';
import { getPort, type ServiceName, type StackAddress } from '../ports';
import { startEmulators, type EmulatorOptions } from './emulators';
import { getStackDirectory } from './paths';
import { assertEmulatorPrerequisites, assertPortsFree } from './prerequisites';
import type { CommandScope } from './runCommand';

const BACKEND_SERVICE_NAMES: ServiceName[] = [
  'auth',
  'firestore',
  'functions',
  'media',
  'firestoreWebsocket',
  'hub',
  'eventarc',
  'tasks',
];

/** Checks the prerequisites and the ports of the backend and of `frontendNames`. */
export async function prepareStack(
  address: StackAddress,
  frontendNames: readonly ServiceName[],
): Promise<void> {
  await assertEmulatorPrerequisites();
  await assertPortsFree(address, [...BACKEND_SERVICE_NAMES, ...frontendNames]);
  await mkdir(getStackDirectory(address), { recursive: true });
}

/** Starts the emulators and the in-memory media store. */
export async function startBackend(
  scope: CommandScope,
  address: StackAddress,
  options: EmulatorOptions = { bindHost: address.host, shouldWatch: false },
): Promise<void> {
  console.log('Starting the Firebase emulators…');
  const mediaServer = await startMediaServer({
    host: options.bindHost,
    port: getPort(address, 'media'),
  });
  scope.defer(() => mediaServer.close());
  await startEmulators(scope, address, options);
}
