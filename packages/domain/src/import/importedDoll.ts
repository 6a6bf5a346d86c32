import { z } from 'zod';
import { createCatalogInputSchema } from '../catalog/catalogDoll';
import { itemStatusSchema, personalFieldsSchema } from '../items/item';
import { randomIdSchema } from '../values/randomId';

const LAST_FIRESTORE_TIME = Date.UTC(9999, 11, 31);

/** Epoch milliseconds that a Firestore timestamp can hold. */
export const importTimeSchema = z.int().min(0).max(LAST_FIRESTORE_TIME);

/** One doll of a file, with its catalog and personal fields side by side. */
export function createImportedDollSchema(currentYear: number) {
  return createCatalogInputSchema(currentYear)
    .omit({ imageKey: true })
    .extend({
      ...personalFieldsSchema.shape,
      status: itemStatusSchema,
      /** Null for the time of the import. */
      addedAt: importTimeSchema.nullable(),
      /** The catalog doll that the row names, if any. */
      dollId: randomIdSchema.nullable(),
    });
}
export type ImportedDoll = z.infer<ReturnType<typeof createImportedDollSchema>>;

export interface RejectedRow {
  rowNumber: number;
  /** A sentence for the user, such as "No brand." */
  reason: string;
}
