import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { context } from 'esbuild';
import firebaseConfig from '../../firebase.json';
import { getBundleOptions, writeDeployManifest } from '../../functions/bundle';
import { getPort, getServiceUrl, type ServiceName, type StackAddress } from '../ports';
import { PROJECT_ID } from '../projectId';
import { getStackDirectory, ROOT_DIRECTORY } from './paths';
import { startServer } from './processes';
import type { CommandScope } from './runCommand';

const FUNCTIONS_SOURCE = 'functions';
const FUNCTIONS_DISCOVERY_TIMEOUT_SECONDS = 120;

export interface EmulatorOptions {
  /** The interface to listen on. */
  bindHost: string;
  /** Reloads the functions when their source changes. */
  shouldWatch: boolean;
}

async function bundleFunctions(scope: CommandScope, address: StackAddress, shouldWatch: boolean) {
  const entryPoint = path.join(ROOT_DIRECTORY, 'dev/functions/index.ts');
  const outputDirectory = path.join(getStackDirectory(address), FUNCTIONS_SOURCE);
  const buildContext = await context(getBundleOptions(entryPoint, outputDirectory));
  scope.defer(() => buildContext.dispose());
  await buildContext.rebuild();
  await writeDeployManifest(outputDirectory);
  if (shouldWatch) await buildContext.watch();
}

function createEmulatorConfig(address: StackAddress, bindHost: string) {
  const listenOn = (name: ServiceName, host = address.host) => ({
    host,
    port: getPort(address, name),
  });
  return {
    firestore: { rules: path.join(ROOT_DIRECTORY, firebaseConfig.firestore.rules) },
    functions: { ...firebaseConfig.functions, source: FUNCTIONS_SOURCE },
    emulators: {
      auth: listenOn('auth', bindHost),
      functions: listenOn('functions', bindHost),
      firestore: {
        ...listenOn('firestore', bindHost),
        websocketPort: getPort(address, 'firestoreWebsocket'),
      },
      hub: listenOn('hub'),
      logging: listenOn('logging'),
      eventarc: listenOn('eventarc'),
      tasks: listenOn('tasks'),
      // The Emulator UI is downloaded at start.
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

/** Starts the Auth, Firestore and Functions emulators with the dev entry of the functions. */
export async function startEmulators(
  scope: CommandScope,
  address: StackAddress,
  { bindHost, shouldWatch }: EmulatorOptions,
): Promise<void> {
  const stackDirectory = getStackDirectory(address);
  await bundleFunctions(scope, address, shouldWatch);
  await writeFile(
    path.join(stackDirectory, 'firebase.json'),
    JSON.stringify(createEmulatorConfig(address, bindHost), null, 2),
  );
  await startServer(scope, {
    name: 'The Firebase emulator suite',
    command: [
      'firebase',
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
    ],
    cwd: stackDirectory,
    env: {
      FUNCTIONS_DISCOVERY_TIMEOUT: String(FUNCTIONS_DISCOVERY_TIMEOUT_SECONDS),
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
      VITRINE_MEDIA_URL: getServiceUrl(address, 'media'),
    },
    logPath: path.join(stackDirectory, 'emulators.log'),
    readyPattern: /All emulators ready/,
    failurePattern: /Failed to load function definition/,
  });
}
