import './disableMetadataDetection';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { createFunctions } from '../../functions/src/createFunctions';
import { connectMediaServer } from '../media/connectMediaServer';
import { verifyFakeReceipt } from './verifyFakeReceipt';

const app = initializeApp();

export = createFunctions({
  auth: getAuth(app),
  firestore: getFirestore(app),
  getObjectStore: () => connectMediaServer(z.url().parse(process.env.VITRINE_MEDIA_URL)),
  getStoreVerifiers: () => ({ appStore: verifyFakeReceipt, playStore: verifyFakeReceipt }),
});
