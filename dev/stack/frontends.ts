import path from 'node:path';
import { getPort, type StackAddress } from '../ports';
import { getStackDirectory } from './paths';
import { runProgram, startServer, type CommandLine } from './processes';
import type { CommandScope } from './runCommand';

export const FRONTEND_NAMES = ['preview', 'website'] as const;
export type FrontendName = (typeof FRONTEND_NAMES)[number];

const DEV_APP_DIRECTORY = 'dev';
const DEV_WEBSITE_DIRECTORY = 'dev/website';

export const EXPO_ENV = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

function getExpoStartCommand(address: StackAddress): CommandLine {
  return ['expo', 'start', DEV_APP_DIRECTORY, `--port=${getPort(address, 'preview')}`];
}

function getViteListenArguments(address: StackAddress, name: FrontendName): string[] {
  // Vite refuses a second server for one project, but each stack has its own.
  return [
    `--host=${address.host}`,
    `--port=${getPort(address, name)}`,
    '--strictPort',
    '--bypass-lock',
  ];
}

function getLogPath(address: StackAddress, name: FrontendName): string {
  return path.join(getStackDirectory(address), `${name}.log`);
}

/** Starts Metro (`preview`) or Vite (`website`) on loopback, in development mode. */
export function startDevServer(
  scope: CommandScope,
  address: StackAddress,
  name: FrontendName,
): Promise<void> {
  const logPath = getLogPath(address, name);
  if (name === 'website') {
    return startServer(scope, {
      name: 'Vite',
      command: ['vite', DEV_WEBSITE_DIRECTORY, ...getViteListenArguments(address, name)],
      logPath,
      readyPattern: /Local:/,
    });
  }
  return startServer(scope, {
    name: 'Metro',
    command: [...getExpoStartCommand(address), '--localhost'],
    env: {
      ...EXPO_ENV,
      // Otherwise Expo advertises itself on the local network and downloads its DevTools app.
      EXPO_UNSTABLE_HEADLESS: '1',
      // Metro listens on "localhost", which can resolve to ::1 first; the stack uses 127.0.0.1.
      NODE_OPTIONS: '--dns-result-order=ipv4first',
    },
    logPath,
    readyPattern: /Waiting on http/,
  });
}

/** Runs Metro on the local network in the foreground, where it shows its QR code. */
export function runMetroForPhone(scope: CommandScope, address: StackAddress): Promise<void> {
  return runProgram(scope, [...getExpoStartCommand(address), '--lan'], EXPO_ENV);
}

/** Builds a dev entry in production mode and serves the static files. */
export async function serveOptimizedBuild(
  scope: CommandScope,
  address: StackAddress,
  name: FrontendName,
): Promise<void> {
  const outputDirectory = path.join(getStackDirectory(address), name);
  const outputArgument = `--outDir=${outputDirectory}`;
  const buildCommands: Record<FrontendName, CommandLine> = {
    preview: [
      'expo',
      'export',
      '--platform',
      'web',
      '--output-dir',
      outputDirectory,
      DEV_APP_DIRECTORY,
    ],
    website: [
      'vite',
      'build',
      DEV_WEBSITE_DIRECTORY,
      outputArgument,
      '--emptyOutDir',
      '--logLevel=error',
    ],
  };
  await runProgram(scope, buildCommands[name], EXPO_ENV);
  await startServer(scope, {
    name: `The static server of the ${name}`,
    command: ['vite', 'preview', outputArgument, ...getViteListenArguments(address, name)],
    logPath: getLogPath(address, name),
    readyPattern: /Local:/,
  });
}
