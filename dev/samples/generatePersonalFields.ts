import { convertToCalendarDate, type Condition, type PersonalFields } from '@vitrine/domain';
import type { RandomSource } from './randomSource';

/** Repeated entries are more frequent. */
const WEIGHTED_CONDITIONS: Condition[] = [
  ...Array<Condition>(5).fill('mint_in_box'),
  ...Array<Condition>(4).fill('mint'),
  ...Array<Condition>(3).fill('good'),
  'fair',
  'poor',
];
const STORAGE_LOCATIONS = [
  'Living room cabinet',
  'Hall vitrine, top shelf',
  'Hall vitrine, bottom shelf',
  'Guest room',
  'Attic, box 2',
  'Attic, box 14',
];
const PERSONAL_NOTES = [
  'A birthday present. Still has her certificate.',
  'Found at the spring doll show; the box has light shelf wear.',
  'One shoe is a replacement.',
  'From an estate sale. Hair reset, original outfit.',
  'Keep out of direct sunlight.',
];
const FIRST_PURCHASE_TIME = Date.UTC(2014, 0, 1);
const LAST_PURCHASE_TIME = Date.UTC(2025, 11, 1);

/** Generates the details of an owned doll, with the gaps that a real inventory has. */
export function generatePersonalFields(random: RandomSource): PersonalFields {
  const priceCents = random.getInteger(15, 240) * 100 - random.pickValue([0, 0, 1, 5, 50]);
  const valueCents = Math.round((priceCents * random.getInteger(80, 260)) / 50_000) * 500;
  const purchaseTime = random.getInteger(FIRST_PURCHASE_TIME, LAST_PURCHASE_TIME);
  return {
    purchasePriceCents: random.keepValue(0.9, priceCents),
    currentValueCents: random.keepValue(0.85, valueCents),
    purchaseDate: random.keepValue(0.85, convertToCalendarDate(purchaseTime)),
    storageLocation: random.keepValue(0.9, random.pickValue(STORAGE_LOCATIONS)),
    condition: random.keepValue(0.95, random.pickValue(WEIGHTED_CONDITIONS)),
    quantity: random.keepValue(0.08, random.getInteger(2, 4)) ?? 1,
    personalNotes: random.keepValue(0.3, random.pickValue(PERSONAL_NOTES)),
  };
}
