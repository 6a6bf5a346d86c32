import { z } from 'zod';
import { catalogDollSchema } from '../catalog/catalogDoll';
import { randomIdSchema } from '../values/randomId';
import { createImportedDollSchema, importTimeSchema } from './importedDoll';

export const MATCH_BATCH_SIZE = 500;
export const IMPORT_BATCH_SIZE = 150;
export const UNDO_BATCH_SIZE = 400;

const MAX_MATCH_KEY_LENGTH = 20_000;

const dollLookupSchema = z.object({
  dollId: randomIdSchema.nullable(),
  matchKey: z.string().min(1).max(MAX_MATCH_KEY_LENGTH),
});
export type DollLookup = z.infer<typeof dollLookupSchema>;

export const matchImportedDollsRequestSchema = z.object({
  lookups: z.array(dollLookupSchema).min(1).max(MATCH_BATCH_SIZE),
});
export type MatchImportedDollsRequest = z.infer<typeof matchImportedDollsRequestSchema>;

export const matchImportedDollsResponseSchema = z.object({
  /** One per lookup; null for a doll that the catalog lacks. */
  matches: z.array(catalogDollSchema.nullable()),
});
export type MatchImportedDollsResponse = z.infer<typeof matchImportedDollsResponseSchema>;

export function createImportDollsRequestSchema(currentYear: number) {
  return z.object({
    /**
     * Identifies one import across batches and retries. It is stored as each item's `updatedAt`,
     * so an item that still has it was added by this import and has not been edited since.
     */
    importedAt: importTimeSchema,
    dolls: z.array(createImportedDollSchema(currentYear)).min(1).max(IMPORT_BATCH_SIZE),
  });
}
export type ImportDollsRequest = z.infer<ReturnType<typeof createImportDollsRequestSchema>>;

export const importDollsResponseSchema = z.object({
  /** One per doll: false for a doll that was in the account before this import. */
  addedFlags: z.array(z.boolean()),
});
export type ImportDollsResponse = z.infer<typeof importDollsResponseSchema>;

export const undoImportRequestSchema = z.object({ importedAt: importTimeSchema });
export type UndoImportRequest = z.infer<typeof undoImportRequestSchema>;

export const undoImportResponseSchema = z.object({ removedCount: z.int(), hasMore: z.boolean() });
export type UndoImportResponse = z.infer<typeof undoImportResponseSchema>;
