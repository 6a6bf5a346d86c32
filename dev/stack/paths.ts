import path from 'node:path';
import type { StackAddress } from '../ports';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'build');

/** Returns the directory of a stack's generated configuration, bundles and logs. */
export function getStackDirectory({ basePort }: StackAddress): string {
  return path.join(BUILD_DIRECTORY, 'stacks', String(basePort));
}
