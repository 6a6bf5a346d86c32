import { z } from 'zod';
import { CATALOG_FIELD_NAMES, type CatalogFields } from './catalogDoll';

const revisionValueSchema = z.union([z.string(), z.number(), z.null()]);

export const catalogRevisionSchema = z.object({
  id: z.string(),
  dollId: z.string(),
  /** Null once the author has deleted their account. */
  userId: z.string().nullable(),
  /** The doll's version after this revision; 1 is the creation. */
  version: z.int().min(1),
  changedFields: z.partialRecord(
    z.enum(CATALOG_FIELD_NAMES),
    z.object({ old: revisionValueSchema, new: revisionValueSchema }),
  ),
  createdAt: z.number(),
});
export type CatalogRevision = z.infer<typeof catalogRevisionSchema>;
export type ChangedFields = CatalogRevision['changedFields'];

/** Lists the fields that differ. `oldFields` is null for a creation. */
export function diffCatalogFields(
  oldFields: CatalogFields | null,
  newFields: CatalogFields,
): ChangedFields {
  const changedFields: ChangedFields = {};
  for (const name of CATALOG_FIELD_NAMES) {
    const oldValue = oldFields?.[name] ?? null;
    if (oldValue !== newFields[name]) changedFields[name] = { old: oldValue, new: newFields[name] };
  }
  return changedFields;
}
