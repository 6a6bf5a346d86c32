import { createAccountToken } from '@vitrine/domain';
import { FirebaseAuthError, type Auth } from 'firebase-admin/auth';
import { FieldValue, type Firestore, type Query } from 'firebase-admin/firestore';
import type { Backend } from '../common/backend';
import { createRemovalUpdate, deletePhotoFiles } from '../media/deletePhoto';
import type { ObjectStore } from '../media/objectStore';
import { readPages } from '../common/readPages';
import { getDeletedUserReference, getUserReference } from '../common/references';

/** Deletes the profile with its items, entitlements and rate counters. */
async function deleteUserDocuments(firestore: Firestore, userId: string) {
  // The default writer starts at 500 deletions a second, which the user would wait for.
  const writer = firestore.bulkWriter({ throttling: false });
  try {
    await firestore.recursiveDelete(getUserReference(firestore, userId), writer);
  } finally {
    await writer.close();
  }
}

/** Sets `fieldName` to null in each document of `query` where it equals `userId`. */
async function anonymizeDocuments(query: Query, fieldName: string, userId: string) {
  for await (const page of readPages(query.where(fieldName, '==', userId).select())) {
    const batch = query.firestore.batch();
    for (const { ref } of page) batch.update(ref, { [fieldName]: null });
    await batch.commit();
  }
}

/** Selects by upload record, never by the keys that items list, which their owner controls. */
async function deletePersonalPhotos(
  firestore: Firestore,
  objectStore: ObjectStore,
  userId: string,
) {
  const uploadsQuery = firestore
    .collection('uploads')
    .where('userId', '==', userId)
    .where('purpose', '==', 'personal')
    .select();
  for await (const page of readPages(uploadsQuery)) {
    await Promise.all(
      page.map(async ({ id: key, ref }) => {
        await ref.update(createRemovalUpdate());
        await deletePhotoFiles(firestore, objectStore, key);
      }),
    );
  }
}

async function deleteAuthUser(auth: Auth, userId: string) {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
  }
}

/** Deletes the account of `userId`. Every step is idempotent, so it can be run again. */
export async function deleteAccount(
  { auth, firestore, objectStore }: Backend,
  userId: string,
): Promise<void> {
  // Written first: rules and functions refuse the user's writes from here on.
  const marker = getDeletedUserReference(firestore, userId);
  await marker.set({ accountToken: createAccountToken(userId), completedAt: null });

  await deleteUserDocuments(firestore, userId);
  await anonymizeDocuments(firestore.collectionGroup('revisions'), 'userId', userId);
  await anonymizeDocuments(firestore.collection('catalog'), 'createdBy', userId);
  await anonymizeDocuments(firestore.collection('purchases'), 'userId', userId);
  await deletePersonalPhotos(firestore, objectStore, userId);
  await anonymizeDocuments(firestore.collection('uploads'), 'userId', userId);
  await deleteAuthUser(auth, userId);

  await marker.update({ completedAt: FieldValue.serverTimestamp() });
}
