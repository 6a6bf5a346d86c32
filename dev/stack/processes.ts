import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import execa from 'execa';
import { CommandError } from './CommandError';
import { ROOT_DIRECTORY } from './paths';
import type { CommandScope } from './runCommand';

const SHUTDOWN_TIMEOUT_MS = 20_000;
const REPORTED_LOG_LINE_COUNT = 15;

export type CommandLine = [file: string, ...programArguments: string[]];

function spawnProcess(
  scope: CommandScope,
  [file, ...programArguments]: CommandLine,
  options: execa.Options,
) {
  const subprocess = execa(file, programArguments, {
    cwd: ROOT_DIRECTORY,
    preferLocal: true,
    reject: false,
    ...options,
  });
  scope.defer(() => {
    subprocess.kill('SIGTERM', { forceKillAfterTimeout: SHUTDOWN_TIMEOUT_MS });
    return subprocess;
  });
  return subprocess;
}

/** Runs a program in the foreground. Rejects when its exit code is not 0. */
export async function runProgram(
  scope: CommandScope,
  command: CommandLine,
  env: Record<string, string> = {},
): Promise<void> {
  const { failed } = await spawnProcess(scope, command, {
    env: { ...process.env, ...env },
    stdio: 'inherit',
  });
  if (failed) throw new CommandError(`\`${command.join(' ')}\` failed.`);
}

interface ServerOptions {
  name: string;
  command: CommandLine;
  cwd?: string;
  env?: Record<string, string>;
  logPath: string;
  /** Matches the output line that says the server accepts requests. */
  readyPattern: RegExp;
  /** Matches an output line that means failure although the process keeps running. */
  failurePattern?: RegExp;
}

/** Starts a server that lives as long as `scope`. Its exit fails the command. */
export function startServer(scope: CommandScope, options: ServerOptions): Promise<void> {
  const { name, command, cwd = ROOT_DIRECTORY, env, logPath } = options;
  const subprocess = spawnProcess(scope, command, {
    cwd,
    env: { ...process.env, ...env, NO_COLOR: '1' },
    all: true,
    buffer: false,
  });

  const log = createWriteStream(logPath);
  let recentLines: string[] = [];
  function reportFailure() {
    const summary = `${name} failed. The full log is ${path.relative(ROOT_DIRECTORY, logPath)}.`;
    scope.fail(new CommandError([...recentLines, '', summary].join('\n')));
  }
  void subprocess.then(reportFailure);

  return new Promise((resolve) => {
    let isReady = false;
    createInterface({ input: subprocess.all as Readable }).on('line', (line) => {
      log.write(`${line}\n`);
      recentLines = [...recentLines, line].slice(-REPORTED_LOG_LINE_COUNT);
      if (!isReady && options.failurePattern?.test(line)) reportFailure();
      if (options.readyPattern.test(line)) {
        isReady = true;
        resolve();
      }
    });
  });
}
