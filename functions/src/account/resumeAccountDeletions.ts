import { logger } from 'firebase-functions/logger';
import type { Backend } from '../common/backend';
import { readPages } from '../common/readPages';
import { deleteAccount } from './deleteAccount';

/** Completes each deletion that a timeout or an outage interrupted and no client retried. */
export async function resumeAccountDeletions(backend: Backend): Promise<void> {
  const markersQuery = backend.firestore
    .collection('deletedUsers')
    .where('completedAt', '==', null);

  for await (const page of readPages(markersQuery)) {
    for (const { id: userId } of page) {
      // One failing account must not hold back the others; the next run tries it again.
      await deleteAccount(backend, userId).catch((error: unknown) => {
        logger.error(`Deletion of account ${userId} failed.`, error);
      });
    }
  }
}
