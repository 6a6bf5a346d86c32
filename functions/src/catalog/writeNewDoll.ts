import type { CatalogDoll } from '@vitrine/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { createDollDocument, createRevisionDocument } from '../common/documents';
import { getDollReference, getRevisionsCollection } from '../common/references';

/** Writes a catalog doll and its first revision. The transaction fails if the doll exists. */
export function writeNewDoll(
  firestore: Firestore,
  transaction: Transaction,
  doll: CatalogDoll,
  userId: string,
): void {
  const revision = createRevisionDocument(null, doll, userId);
  transaction.create(getDollReference(firestore, doll.id), createDollDocument(doll, userId));
  transaction.create(getRevisionsCollection(firestore, doll.id).doc(revision.id), revision);
}
