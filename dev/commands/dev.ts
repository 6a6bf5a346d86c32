import path from 'node:path';
import { parseArgs } from 'node:util';
import { DEV_BASE_PORT, getServiceUrl, type StackAddress } from '../ports';
import { seedSampleData } from '../samples/seedSampleData';
import { prepareStack, startBackend } from '../stack/backend';
import {
  FRONTEND_NAMES,
  runMetroForPhone,
  startDevServer,
  type FrontendName,
} from '../stack/frontends';
import { getStackDirectory, ROOT_DIRECTORY } from '../stack/paths';
import { selectStackAddress } from '../stack/readStackAddress';
import { runCommand } from '../stack/runCommand';

const ALL_INTERFACES = '0.0.0.0';
const FRONTEND_LABELS: Record<FrontendName, string> = {
  preview: 'App (browser preview and Metro)',
  website: 'Website',
};

function printAddresses(address: StackAddress, frontendNames: FrontendName[]): void {
  const rows = [
    ...frontendNames.map((name) => `${FRONTEND_LABELS[name]}: ${getServiceUrl(address, name)}`),
    `Auth emulator: ${getServiceUrl(address, 'auth')}`,
    `Firestore emulator: ${getServiceUrl(address, 'firestore')}`,
    `Functions emulator: ${getServiceUrl(address, 'functions')}`,
    `Media store: ${getServiceUrl(address, 'media')}`,
    `Logs: ${path.relative(ROOT_DIRECTORY, getStackDirectory(address))}`,
  ];
  console.log(`\n  ${rows.join('\n  ')}\n\nVitrine is ready. Press Ctrl-C to stop.`);
}

runCommand(async (scope) => {
  const { values: flags } = parseArgs({
    options: {
      phone: { type: 'boolean' },
      'watch-functions': { type: 'boolean' },
      'no-preview': { type: 'boolean' },
      'no-website': { type: 'boolean' },
      'no-samples': { type: 'boolean' },
    },
  });
  const address = selectStackAddress(DEV_BASE_PORT);
  const frontendNames = FRONTEND_NAMES.filter((name) => !flags[`no-${name}`]);
  const backgroundNames = frontendNames.filter((name) => !(flags.phone && name === 'preview'));

  await prepareStack(address, frontendNames);
  await Promise.all([
    startBackend(scope, address, {
      bindHost: flags.phone ? ALL_INTERFACES : address.host,
      shouldWatch: flags['watch-functions'] ?? false,
    }),
    ...backgroundNames.map((name) => startDevServer(scope, address, name)),
  ]);
  if (!flags['no-samples']) await seedSampleData();
  printAddresses(address, frontendNames);

  // The servers keep the process alive until a signal ends the command.
  await (flags.phone ? runMetroForPhone(scope, address) : new Promise(() => {}));
});
