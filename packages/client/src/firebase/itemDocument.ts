import { itemSchema, type EditableFields, type Item } from '@vitrine/domain';
import { serverTimestamp, Timestamp, type DocumentData } from 'firebase/firestore/lite';
import { z } from 'zod';

const compiledItemSchema = z.compile(itemSchema);

/** Accepts the `Timestamp` class of either Firestore SDK. */
function convertToMillis(timestamp: { toMillis(): number } | null): number | null {
  return timestamp && Math.floor(timestamp.toMillis());
}

export function parseItemDocument(data: DocumentData): Item {
  return compiledItemSchema.parse({
    ...data,
    addedAt: convertToMillis(data.addedAt),
    removedAt: convertToMillis(data.removedAt),
    updatedAt: convertToMillis(data.updatedAt),
    syncedAt: convertToMillis(data.syncedAt),
  });
}

/** Returns the document fields that store `values`, with the fields that every write must set. */
export function createItemUpdate(values: Partial<EditableFields>): DocumentData {
  const { addedAt, removedAt } = values;
  return {
    ...values,
    ...(typeof addedAt === 'number' && { addedAt: Timestamp.fromMillis(addedAt) }),
    ...(typeof removedAt === 'number' && { removedAt: Timestamp.fromMillis(removedAt) }),
    purgedAt: null,
    updatedAt: serverTimestamp(),
    syncedAt: serverTimestamp(),
  };
}
