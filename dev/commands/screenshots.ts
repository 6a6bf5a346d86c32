import path from 'node:path';
import { parseArgs } from 'node:util';
import { uniq } from 'es-toolkit';
import { launchBrowser } from '../browser/pages';
import { DEV_BASE_PORT, SCREENSHOTS_BASE_PORT } from '../ports';
import { seedSampleData } from '../samples/seedSampleData';
import { runScenario } from '../screenshots/runScenario';
import type { Scenario } from '../screenshots/scenario';
import { prepareStack, startBackend } from '../stack/backend';
import { CommandError } from '../stack/CommandError';
import { startDevServer } from '../stack/frontends';
import { loadModules } from '../stack/loadModules';
import { ROOT_DIRECTORY } from '../stack/paths';
import { selectStackAddress } from '../stack/readStackAddress';
import { runCommand } from '../stack/runCommand';

const SCENARIO_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/screenshots/scenarios');

/** Returns the scenarios whose `<area>/<name>` path starts with one of `prefixes`, or all. */
async function selectScenarios(prefixes: string[]) {
  const matchesAny = (test: (prefix: string) => boolean) =>
    prefixes.length === 0 || prefixes.some(test);
  const areas = await loadModules<{ scenarios?: Scenario[] }>(SCENARIO_DIRECTORY, (name) =>
    matchesAny((prefix) => name.startsWith(prefix) || prefix.startsWith(`${name}/`)),
  );
  return areas
    .flatMap(({ name, exports: { scenarios = [] } }) =>
      scenarios.map((scenario) => ({ scenarioPath: `${name}/${scenario.name}`, scenario })),
    )
    .filter(({ scenarioPath }) => matchesAny((prefix) => scenarioPath.startsWith(prefix)));
}

runCommand(async (scope) => {
  const { values: flags, positionals: prefixes } = parseArgs({
    options: { reuse: { type: 'boolean' }, 'large-text': { type: 'boolean' } },
    allowPositionals: true,
  });
  const address = selectStackAddress(flags.reuse ? DEV_BASE_PORT : SCREENSHOTS_BASE_PORT);
  const hasLargeText = flags['large-text'] ?? false;
  // The website follows the browser's text size, which the preview's simulation does not set.
  const selection = (await selectScenarios(prefixes)).filter(
    ({ scenario }) => !hasLargeText || scenario.frontend !== 'website',
  );
  if (selection.length === 0)
    throw new CommandError(`No scenario matches "${prefixes.join(' ')}".`);

  const browser = await launchBrowser(scope);
  if (!flags.reuse) {
    const frontendNames = uniq(selection.map(({ scenario }) => scenario.frontend ?? 'preview'));
    await prepareStack(address, frontendNames);
    await Promise.all([
      startBackend(scope, address),
      ...frontendNames.map((name) => startDevServer(scope, address, name)),
    ]);
  }
  await seedSampleData();

  const failedPaths = [];
  for (const { scenarioPath, scenario } of selection) {
    const problems = await runScenario(browser, scenarioPath, scenario, { hasLargeText });
    if (problems.length === 0) continue;
    failedPaths.push(scenarioPath);
    console.error(`FAILED ${scenarioPath}\n${problems.join('\n')}\n`);
  }
  if (failedPaths.length > 0) throw new CommandError(`Failed scenarios: ${failedPaths.join(', ')}`);
});
