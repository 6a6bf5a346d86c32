import { constants } from 'node:os';
import { once } from 'es-toolkit';
import { CommandError } from './CommandError';

/** The lifetime of a command. */
export interface CommandScope {
  /** Registers `cleanup` to run when the command ends, in reverse order of registration. */
  defer(cleanup: () => unknown): void;
  /** Ends the command with `error`. */
  fail(error: Error): void;
}

/** Runs `main`, then its deferred cleanups, and exits. A termination signal ends it early. */
export function runCommand(main: (scope: CommandScope) => Promise<void>): void {
  const cleanups: (() => unknown)[] = [];

  const exit = once(async (exitCode: number, error?: unknown) => {
    for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) {
      await Promise.resolve().then(cleanup).catch(console.error);
    }
    if (error !== undefined) console.error(error instanceof CommandError ? error.message : error);
    process.exit(exitCode);
  });

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => exit(128 + constants.signals[signal]));
  }
  const fail = (error: unknown) => exit(1, error);
  process.on('uncaughtException', fail);
  main({ defer: (cleanup) => cleanups.push(cleanup), fail }).then(() => exit(0), fail);
}
