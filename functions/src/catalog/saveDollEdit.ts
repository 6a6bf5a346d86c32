import type { CatalogDoll, CatalogFields } from '@vitrine/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import {
  createCatalogCopyUpdate,
  createDollUpdate,
  createRevisionDocument,
} from '../common/documents';
import { consumeRateLimit } from '../common/rateLimit';
import { getDollReference, getItemReference, getRevisionsCollection } from '../common/references';
import { assertPhotoIsAttachable, markPhotoAsUsed } from './catalogPhoto';

interface DollEdit {
  userId: string;
  storedDoll: CatalogDoll;
  fields: Partial<CatalogFields>;
}

/** Writes the next version of `storedDoll` with its revision, and returns that version. */
export async function saveDollEdit(
  firestore: Firestore,
  transaction: Transaction,
  { userId, storedDoll, fields }: DollEdit,
): Promise<CatalogDoll> {
  const doll = { ...storedDoll, ...fields, version: storedDoll.version + 1 };
  const isPhotoChanged = doll.imageKey !== storedDoll.imageKey;
  const editorItem = await transaction.get(getItemReference(firestore, userId, doll.id));
  if (isPhotoChanged) await assertPhotoIsAttachable(firestore, transaction, doll, userId);
  await consumeRateLimit(firestore, transaction, { userId, action: 'catalogEdit' });

  const revision = createRevisionDocument(storedDoll, doll, userId);
  transaction.update(getDollReference(firestore, doll.id), createDollUpdate(doll));
  transaction.create(getRevisionsCollection(firestore, doll.id).doc(revision.id), revision);
  if (isPhotoChanged) markPhotoAsUsed(firestore, transaction, doll);
  // The editor sees the result without waiting for the propagation trigger.
  if (editorItem.exists) transaction.update(editorItem.ref, createCatalogCopyUpdate(doll));
  return doll;
}
