import { createItem, type CatalogDoll, type Item, type PersonalFields } from '@vitrine/domain';
import { union } from 'es-toolkit';
import { generatePersonalFields } from './generatePersonalFields';
import { createRandomSource } from './randomSource';
import { getSampleDoll, SAMPLE_DOLLS } from './sampleDolls';

const NEWEST_ADDED_AT = Date.UTC(2025, 11, 12, 12);
const ADDED_INTERVAL_MS = 11 * 24 * 60 * 60 * 1000;

/** The most recently added dolls, newest first. */
const RECENT_TITLES = [
  'The Holiday Angel',
  'Amélie in Rose',
  'Blossom Hana',
  'Emerald Soirée',
  'Nana’s Dorothy',
  'Ballerina #2',
  'First Snow Noëlle',
  'Clara Rosenthau',
  'Babcia Marysia',
];

const WISHLIST_NOTES: Record<string, string | null> = {
  'The Snow Queen': 'Only with the numbered certificate.',
  'The Golden Jubilee': 'Ask at the spring doll show.',
  Pierrette: null,
  'Sunflower Jagna': 'To go with Babcia Marysia.',
  'Valentine Zoé': null,
  'Lavender Promenade': null,
};

/** The sample doll that only the second collector owns. */
const UNOWNED_TITLE = 'Rainy Day Renée';

const FIXED_DETAILS: Record<string, Partial<PersonalFields>> = {
  'The Holiday Angel': {
    purchasePriceCents: 4500,
    currentValueCents: 12_000,
    purchaseDate: '2019-12-12',
    storageLocation: 'Living room cabinet',
    condition: 'mint_in_box',
    personalNotes: 'A Christmas present. Still has her certificate.',
  },
  'Amélie in Rose': { purchasePriceCents: 38_000, currentValueCents: 95_000, condition: 'mint' },
  'Blossom Hana': { quantity: 3, condition: 'mint' },
  'Ballerina #2': { quantity: 2, condition: 'good' },
};

function createSampleItem(doll: CatalogDoll, index: number): Item {
  const addedAt = NEWEST_ADDED_AT - index * ADDED_INTERVAL_MS;
  const wishlistNotes = WISHLIST_NOTES[doll.title];
  if (wishlistNotes !== undefined) {
    return { ...createItem(doll, 'wishlist', addedAt), personalNotes: wishlistNotes };
  }
  return {
    ...createItem(doll, 'owned', addedAt),
    ...generatePersonalFields(createRandomSource(doll.id)),
    quantity: 1,
    ...FIXED_DETAILS[doll.title],
  };
}

/** The sample collector's items: 30 owned and 6 on the wishlist. */
export const SAMPLE_ITEMS: Item[] = union(RECENT_TITLES.map(getSampleDoll), SAMPLE_DOLLS)
  .filter((doll) => doll.title !== UNOWNED_TITLE)
  .map(createSampleItem);

export const SECOND_COLLECTOR_ITEMS: Item[] = [UNOWNED_TITLE, ...RECENT_TITLES.slice(0, 3)].map(
  (title) => createItem(getSampleDoll(title), 'owned', NEWEST_ADDED_AT),
);
