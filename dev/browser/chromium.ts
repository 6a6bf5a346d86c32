import type { LaunchOptions } from '@playwright/test';
import which from 'which';
import { CommandError } from '../stack/CommandError';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const { CHROMIUM_PATH } = process.env;
  const candidates = CHROMIUM_PATH ? [CHROMIUM_PATH] : PROGRAM_NAMES;
  const executablePath = candidates
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (executablePath) return executablePath;
  throw new CommandError(
    `Chromium was not found (tried ${candidates.join(', ')}). Install it, or set CHROMIUM_PATH to its executable.`,
  );
}

export function getChromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      '--no-first-run',
    ],
  };
}
