import { purgeRemovedItems } from './items/purgeRemovedItems';
import { cleanUpUploads } from './media/cleanUpUploads';
import type { Backend } from './common/backend';

/** The purge runs first, because it makes the purged items' photos due for the clean-up. */
export async function deleteExpiredData({ firestore, objectStore }: Backend, now: number) {
  await purgeRemovedItems(firestore, now);
  await cleanUpUploads(firestore, objectStore, now);
}
