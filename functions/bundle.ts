import { pick } from 'es-toolkit';
import type { BuildOptions } from 'esbuild';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import manifest from './package.json';

/** Installed at deployment. Everything else, the workspace packages included, is inlined. */
const EXTERNAL_PACKAGES = [
  'firebase-admin',
  'firebase-functions',
  'google-auth-library',
  'sharp',
] as const;

export function getBundleOptions(entryPoint: string, outputDirectory: string): BuildOptions {
  return {
    entryPoints: [entryPoint],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: [...EXTERNAL_PACKAGES],
  };
}

/** Writes the `package.json` that makes `outputDirectory` a Firebase functions source. */
export async function writeDeployManifest(outputDirectory: string): Promise<void> {
  const deployManifest = {
    ...pick(manifest, ['name', 'version', 'private']),
    main: 'index.js',
    dependencies: pick(manifest.dependencies, EXTERNAL_PACKAGES),
  };
  await writeFile(
    path.join(outputDirectory, 'package.json'),
    JSON.stringify(deployManifest, null, 2),
  );
}
