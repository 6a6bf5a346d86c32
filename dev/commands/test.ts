import { findChromium } from '../browser/chromium';
import { TEST_BASE_PORT } from '../ports';
import { prepareStack, startBackend } from '../stack/backend';
import { serveOptimizedBuild } from '../stack/frontends';
import { runProgram } from '../stack/processes';
import { selectStackAddress } from '../stack/readStackAddress';
import { runCommand } from '../stack/runCommand';

// Without arguments both runners run. `--website` passes the remaining arguments to Playwright
// alone; any other arguments go to Jest alone.
runCommand(async (scope) => {
  const commandArguments = process.argv.slice(2);
  const runnerArguments = commandArguments.filter((argument) => argument !== '--website');
  const shouldRunJest = !commandArguments.includes('--website');
  const shouldRunPlaywright = !shouldRunJest || commandArguments.length === 0;

  const address = selectStackAddress(TEST_BASE_PORT);
  if (shouldRunPlaywright) findChromium();
  await prepareStack(address, shouldRunPlaywright ? ['website'] : []);
  await startBackend(scope, address);

  if (shouldRunJest) await runProgram(scope, ['jest', ...runnerArguments]);
  if (shouldRunPlaywright) {
    await serveOptimizedBuild(scope, address, 'website');
    await runProgram(scope, ['playwright', 'test', ...runnerArguments]);
  }
});
