import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import { onDocumentUpdated } from 'firebase-functions/firestore';
import { onCall, onRequest } from 'firebase-functions/https';
import type { GlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';
import { deleteAccount } from './account/deleteAccount';
import { resumeAccountDeletions } from './account/resumeAccountDeletions';
import { createDoll } from './catalog/createDoll';
import { propagateDoll } from './catalog/propagateDoll';
import { updateDoll } from './catalog/updateDoll';
import { deleteExpiredData } from './deleteExpiredData';
import { importDolls } from './import/importDolls';
import { matchImportedDolls } from './import/matchImportedDolls';
import { undoImport } from './import/undoImport';
import { handleMediaRequest } from './media/handleMediaRequest';
import type { ObjectStore } from './media/objectStore';
import type { StoreVerifiers } from './purchases/storeVerifier';
import { validatePurchase } from './purchases/validatePurchase';
import { requireUserId } from './common/authentication';
import { parseDollDocument } from './common/documents';

/** The getters run within a request, because a secret has no value while functions are deployed. */
export interface FunctionDependencies {
  auth: Auth;
  firestore: Firestore;
  getObjectStore: () => ObjectStore;
  getStoreVerifiers: () => StoreVerifiers;
  /** The secrets that each getter reads. */
  secrets?: Record<'objectStore' | 'storeVerifiers', GlobalOptions['secrets']>;
}

const BULK_WORK_OPTIONS = { timeoutSeconds: 540, memory: '512MiB' } as const;

// The timeout includes receiving the body: 15 MB at 20 kB/s. A progressive photo of 100 megapixels
// needs about 1 GiB, so an instance handles one request at a time.
const MEDIA_OPTIONS = { timeoutSeconds: 900, memory: '2GiB', concurrency: 1, cors: true } as const;

/** Returns every Cloud Function under its deployed name. */
export function createFunctions(dependencies: FunctionDependencies) {
  const { firestore, getObjectStore, getStoreVerifiers, secrets } = dependencies;
  const getBackend = () => ({ auth: dependencies.auth, firestore, objectStore: getObjectStore() });
  const deletionOptions = { ...BULK_WORK_OPTIONS, secrets: secrets?.objectStore ?? [] };

  return {
    createDoll: onCall(({ auth, data }) => createDoll(firestore, requireUserId(auth), data)),

    updateDoll: onCall(({ auth, data }) => updateDoll(firestore, requireUserId(auth), data)),

    matchImportedDolls: onCall(({ auth, data }) =>
      matchImportedDolls(firestore, requireUserId(auth), data),
    ),

    importDolls: onCall(({ auth, data }) => importDolls(firestore, requireUserId(auth), data)),

    undoImport: onCall(({ auth, data }) => undoImport(firestore, requireUserId(auth), data)),

    propagateDoll: onDocumentUpdated(
      { ...BULK_WORK_OPTIONS, document: 'catalog/{dollId}', retry: true },
      async ({ data: change }) => {
        // Anonymizing createdBy also updates a doll, without a new version.
        if (!change || change.after.get('version') === change.before.get('version')) return;
        await propagateDoll(firestore, parseDollDocument(change.after));
      },
    ),

    media: onRequest(
      { ...MEDIA_OPTIONS, secrets: secrets?.objectStore ?? [] },
      async (request, response) => {
        const { status, body } = await handleMediaRequest(getBackend(), request);
        response.status(status).json(body);
      },
    ),

    validatePurchase: onCall({ secrets: secrets?.storeVerifiers ?? [] }, ({ auth, data }) =>
      validatePurchase(firestore, getStoreVerifiers(), requireUserId(auth), data),
    ),

    deleteAccount: onCall(deletionOptions, async ({ auth }) => {
      await deleteAccount(getBackend(), requireUserId(auth));
      return {};
    }),

    resumeAccountDeletions: onSchedule({ ...deletionOptions, schedule: 'every 60 minutes' }, () =>
      resumeAccountDeletions(getBackend()),
    ),

    deleteExpiredData: onSchedule({ ...deletionOptions, schedule: 'every 6 hours' }, () =>
      deleteExpiredData(getBackend(), Date.now()),
    ),
  };
}
