import { z } from 'zod';
import { catalogCopySchema, type CatalogDoll } from '../catalog/catalogDoll';
import {
  MAX_MONEY_CENTS,
  MAX_NOTES_LENGTH,
  MAX_PERSONAL_PHOTO_COUNT,
  MAX_QUANTITY,
  MAX_STORAGE_LOCATION_LENGTH,
} from '../limits';
import { calendarDateSchema } from '../values/calendarDate';
import { createTextSchema } from '../values/textSchema';

export const itemStatusSchema = z.enum(['owned', 'wishlist']);
export type ItemStatus = z.infer<typeof itemStatusSchema>;

/** Ordered from the best grade to the worst. */
export const CONDITIONS = ['mint_in_box', 'mint', 'good', 'fair', 'poor'] as const;
export type Condition = (typeof CONDITIONS)[number];
export const CONDITION_LABELS: Record<Condition, string> = {
  mint_in_box: 'Mint in box',
  mint: 'Mint',
  good: 'Good',
  fair: 'Fair',
  poor: 'Poor',
};

const QUANTITY_MESSAGE = `Enter a quantity from 1 to ${MAX_QUANTITY}.`;
const centsSchema = z
  .int()
  .min(0, 'Enter 0 or more.')
  .max(MAX_MONEY_CENTS, 'Enter an amount under 100 million.');

/** The fields of Personal Details Edit. An empty field is null; money is per piece. */
export const personalFieldsSchema = z.object({
  purchasePriceCents: centsSchema.nullable(),
  currentValueCents: centsSchema.nullable(),
  purchaseDate: calendarDateSchema.nullable(),
  storageLocation: createTextSchema(MAX_STORAGE_LOCATION_LENGTH).nullable(),
  condition: z.enum(CONDITIONS).nullable(),
  quantity: z.int(QUANTITY_MESSAGE).min(1, QUANTITY_MESSAGE).max(MAX_QUANTITY, QUANTITY_MESSAGE),
  personalNotes: createTextSchema(MAX_NOTES_LENGTH).nullable(),
});
export type PersonalFields = z.infer<typeof personalFieldsSchema>;

export const EMPTY_PERSONAL_FIELDS: PersonalFields = {
  purchasePriceCents: null,
  currentValueCents: null,
  purchaseDate: null,
  storageLocation: null,
  condition: null,
  quantity: 1,
  personalNotes: null,
};

/** Every field that a patch can change. Times are epoch milliseconds. */
export const editableFieldsSchema = personalFieldsSchema.extend({
  status: itemStatusSchema,
  photoKeys: z.array(z.string()).max(MAX_PERSONAL_PHOTO_COUNT),
  coverPhotoKey: z.string().nullable(),
  addedAt: z.number(),
  removedAt: z.number().nullable(),
});
export type EditableFields = z.infer<typeof editableFieldsSchema>;
export type EditableFieldName = keyof EditableFields;

export const itemSchema = editableFieldsSchema.extend({
  dollId: z.string(),
  catalogDoll: catalogCopySchema,
  /** Server time of the owner's last edit. */
  updatedAt: z.number(),
  /** Server time of the last write by anyone; 0 until the server's copy has been read. */
  syncedAt: z.number(),
});
export type Item = z.infer<typeof itemSchema>;

export function createItem(doll: CatalogDoll, status: ItemStatus, now: number): Item {
  const { id, ...catalogDoll } = doll;
  return {
    ...EMPTY_PERSONAL_FIELDS,
    dollId: id,
    catalogDoll,
    status,
    photoKeys: [],
    coverPhotoKey: null,
    addedAt: now,
    removedAt: null,
    updatedAt: now,
    syncedAt: 0,
  };
}

export function getCatalogDoll(item: Item): CatalogDoll {
  return { id: item.dollId, ...item.catalogDoll };
}

/** Ignores a cover whose photo another device removed at the time the cover was chosen. */
export function getPersonalCoverKey({ coverPhotoKey, photoKeys }: Item): string | null {
  return coverPhotoKey !== null && photoKeys.includes(coverPhotoKey) ? coverPhotoKey : null;
}

/** Returns the key of the photo that represents `item` in its owner's views. */
export function getCoverImageKey(item: Item): string | null {
  return getPersonalCoverKey(item) ?? item.catalogDoll.imageKey;
}
