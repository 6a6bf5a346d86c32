import {
  CATALOG_FIELD_NAMES,
  saveDollResponseSchema,
  type CatalogDoll,
  type CatalogFields,
} from '@vitrine/domain';
import { pick } from 'es-toolkit';
import { callFunction } from './callFunction';
import { signInTestAccount } from './testAccount';

/** Corrects `doll` from a new account, through `updateDoll`. Resolves to the new version. */
export async function editAsAnotherCollector(
  doll: CatalogDoll,
  changes: Partial<CatalogFields>,
): Promise<CatalogDoll> {
  const fields = { ...pick(doll, CATALOG_FIELD_NAMES), ...changes };
  const request = { dollId: doll.id, expectedVersion: doll.version, fields };
  const response = saveDollResponseSchema.parse(
    await callFunction(await signInTestAccount(), 'updateDoll', request),
  );
  if (response.kind !== 'saved')
    throw new Error(`Version ${doll.version} of doll ${doll.id} is outdated.`);
  return response.doll;
}
