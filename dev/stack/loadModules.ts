import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

/** Imports the TypeScript modules of `directory` whose name passes `isSelected`. */
export async function loadModules<Exports>(
  directory: string,
  isSelected: (name: string) => boolean,
): Promise<{ name: string; exports: Exports }[]> {
  const names = (await readdir(directory))
    .filter((fileName) => fileName.endsWith('.ts'))
    .map((fileName) => path.basename(fileName, '.ts'))
    .filter(isSelected);
  return Promise.all(
    names.map(async (name) => ({
      name,
      exports: await import(pathToFileURL(path.join(directory, `${name}.ts`)).href),
    })),
  );
}
