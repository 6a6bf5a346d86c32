import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { uniq } from 'es-toolkit';
import { z } from 'zod';

const sourceMapSchema = z.object({ sources: z.array(z.string()) });
// Metro writes paths from the repository root ("/src/…"), Vite and esbuild relative ones ("../../src/…").
const LEADING_PATH_SEGMENTS = /^(\.{0,2}\/)+/;
const DEV_MODULE = /^(dev|test|bench)\/|^(?!.*node_modules\/).*\.test\.tsx?$/;

/** Returns those of a source map's `sources` that must not ship. */
export function findDevModules(sources: string[]): string[] {
  const modulePaths = sources.map((source) => source.replace(LEADING_PATH_SEGMENTS, ''));
  return modulePaths.filter((modulePath) => DEV_MODULE.test(modulePath));
}

/** Lists the modules of every source map under `outputDirectory`. */
export async function listBundledModules(outputDirectory: string): Promise<string[]> {
  const filePaths = await readdir(outputDirectory, { recursive: true });
  const sourceLists = await Promise.all(
    filePaths
      .filter((filePath) => filePath.endsWith('.map'))
      .map(async (filePath) => {
        const json = await readFile(path.join(outputDirectory, filePath), 'utf8');
        return sourceMapSchema.parse(JSON.parse(json)).sources;
      }),
  );
  return uniq(sourceLists.flat());
}
