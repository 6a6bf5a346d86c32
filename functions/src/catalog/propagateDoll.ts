import type { CatalogDoll } from '@vitrine/domain';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { createCatalogCopyUpdate } from '../common/documents';
import { readPages } from '../common/readPages';

const VERSION_FIELD_PATH = 'catalogDoll.version';

/** Copies `doll` into every item that holds an older version, removed items included. */
export async function propagateDoll(firestore: Firestore, doll: CatalogDoll): Promise<void> {
  // Triggers can be repeated and reordered, so a lower version must not overwrite a higher one.
  const isOutdated = (item: DocumentSnapshot) =>
    item.exists && item.get(VERSION_FIELD_PATH) < doll.version;
  const update = createCatalogCopyUpdate(doll);
  const itemsQuery = firestore
    .collectionGroup('items')
    .where('dollId', '==', doll.id)
    .select(VERSION_FIELD_PATH);

  for await (const page of readPages(itemsQuery)) {
    const references = page.filter(isOutdated).map((item) => item.ref);
    if (references.length === 0) continue;
    await firestore.runTransaction(async (transaction) => {
      const items = await transaction.getAll(...references, { fieldMask: [VERSION_FIELD_PATH] });
      for (const item of items.filter(isOutdated)) transaction.update(item.ref, update);
    });
  }
}
