import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { defineJsonSecret } from 'firebase-functions/params';
import { createFunctions } from './createFunctions';
import { createS3ObjectStore, s3SettingsSchema } from './media/objectStore';
import { createStoreVerifiers } from './purchases/createStoreVerifiers';

const bucketSecret = defineJsonSecret('PHOTO_BUCKET_SETTINGS');
const storeSecret = defineJsonSecret('STORE_SETTINGS');

const app = initializeApp();

export = createFunctions({
  auth: getAuth(app),
  firestore: getFirestore(app),
  getObjectStore: () => createS3ObjectStore(s3SettingsSchema.parse(bucketSecret.value())),
  getStoreVerifiers: () => createStoreVerifiers(storeSecret.value()),
  secrets: { objectStore: [bucketSecret], storeVerifiers: [storeSecret] },
});
