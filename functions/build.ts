import { build } from 'esbuild';
import path from 'node:path';
import { getBundleOptions, writeDeployManifest } from './bundle';

/** The functions `source` of firebase.json. */
const OUTPUT_DIRECTORY = path.join(__dirname, '../build/functions');

async function buildFunctions(): Promise<void> {
  const entryPoint = path.join(__dirname, 'src/index.ts');
  await build({ ...getBundleOptions(entryPoint, OUTPUT_DIRECTORY), sourcemap: true });
  await writeDeployManifest(OUTPUT_DIRECTORY);
}

void buildFunctions();
