import type { Firestore } from 'firebase-admin/firestore';

export function getDollReference(firestore: Firestore, dollId: string) {
  return firestore.collection('catalog').doc(dollId);
}

export function getRevisionsCollection(firestore: Firestore, dollId: string) {
  return getDollReference(firestore, dollId).collection('revisions');
}

export function getUserReference(firestore: Firestore, userId: string) {
  return firestore.collection('users').doc(userId);
}

export function getItemsCollection(firestore: Firestore, userId: string) {
  return getUserReference(firestore, userId).collection('items');
}

export function getItemReference(firestore: Firestore, userId: string, dollId: string) {
  return getItemsCollection(firestore, userId).doc(dollId);
}

export function getDeletedUserReference(firestore: Firestore, userId: string) {
  return firestore.collection('deletedUsers').doc(userId);
}

export function getUploadReference(firestore: Firestore, key: string) {
  return firestore.collection('uploads').doc(key);
}
