import { matchImportedDollsRequestSchema, type MatchImportedDollsResponse } from '@vitrine/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { runUserTransaction } from '../common/authentication';
import { parseRequest } from '../common/errors';
import { findCatalogDolls } from './findCatalogDolls';

/** Tells the review which dolls the catalog already has. It writes nothing. */
export async function matchImportedDolls(
  firestore: Firestore,
  userId: string,
  data: unknown,
): Promise<MatchImportedDollsResponse> {
  const { lookups } = parseRequest(matchImportedDollsRequestSchema, data);
  return runUserTransaction(firestore, userId, async () => ({
    matches: await findCatalogDolls(firestore, lookups),
  }));
}
