import path from 'node:path';
import { findDevModules, listBundledModules } from '../bundles/bundledModules';
import { CommandError } from '../stack/CommandError';
import { EXPO_ENV } from '../stack/frontends';
import { BUILD_DIRECTORY } from '../stack/paths';
import { runProgram } from '../stack/processes';
import { runCommand } from '../stack/runCommand';

// React Native ships no Hermes compiler for Linux on Arm.
const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');

/** The npm arguments of each build, by its output directory under `build/`. */
const NPM_ARGUMENTS = {
  functions: ['run', 'build', '--workspace=functions'],
  website: ['run', 'build', '--workspace=website'],
  app: ['run', 'build:app', ...(hasHermesCompiler ? [] : ['--', '--no-bytecode'])],
};

async function assertProductionModulesOnly(name: string): Promise<void> {
  const modulePaths = await listBundledModules(path.join(BUILD_DIRECTORY, name));
  if (modulePaths.length === 0) throw new CommandError(`build/${name} has no source map to check.`);
  const devModules = findDevModules(modulePaths);
  if (devModules.length > 0) {
    throw new CommandError(`build/${name} holds development modules:\n${devModules.join('\n')}`);
  }
  console.log(`build/${name}: ${modulePaths.length} modules, none from dev/, test/ or bench/.`);
}

runCommand(async (scope) => {
  for (const [name, npmArguments] of Object.entries(NPM_ARGUMENTS)) {
    await runProgram(scope, ['npm', ...npmArguments], EXPO_ENV);
    await assertProductionModulesOnly(name);
  }
});
