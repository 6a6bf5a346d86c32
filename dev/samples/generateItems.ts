import { createItem, type CatalogDoll, type Item } from '@vitrine/domain';
import dollRecords from './dolls.json';
import { generatePersonalFields } from './generatePersonalFields';
import { createRandomSource, type RandomSource } from './randomSource';
import { SAMPLE_PHOTOS } from './sampleDolls';

const splitWords = (text: string) => text.split(' ');

const NAMES = splitWords(
  'Amélie Beatrice Clara Dorothy Élodie Fiona Greta Hana Isla Josie Kirsten Liesel Marigold ' +
    'Noëlle Odette Poppy Quinn Renée Sakura Tilly Ursula Violet Wilhelmina Ximena Yvette Zosia さくら Алёнка',
);
const ADJECTIVES = splitWords(
  'Enchanted Golden Midnight Winter Spring Radiant Victorian Crystal Happy Royal Little Vintage ' +
    'Moonlit Scarlet Emerald Dazzling Country Parisian Silken Twilight',
);
const NOUNS = splitWords(
  'Holidays Ballerina Princess Bride Angel Soirée Garden Gala Picnic Masquerade Voyage Rose ' +
    'Anniversary Carnival Serenade Dream Promenade Jubilee',
);
const CATALOG_NOTES = [
  'Rooted hair and hand-painted face. Sold with a stand and a certificate of authenticity.',
  'Early boxes misprint the stock number.',
];
const NEWEST_ADDED_AT = Date.UTC(2025, 11, 1);
const OLDEST_ADDED_AT = Date.UTC(2020, 0, 1);

function generateTitle(random: RandomSource, brand: string, year: number): string {
  const name = random.pickValue(NAMES);
  const theme = `${random.pickValue(ADJECTIVES)} ${random.pickValue(NOUNS)}`;
  return random.pickValue([
    `${theme} ${name}`,
    `The ${theme}`,
    `${name} #${random.getInteger(1, 40)}`,
    `${year} ${theme}® ${brand}® Doll`,
    `${name}’s ${theme} Gift Set`,
  ]);
}

function generateDoll(random: RandomSource, photoShare: number): CatalogDoll {
  const { brand, line, country, manufacturer } = random.pickValue(dollRecords);
  const year = random.getInteger(1950, 2025);
  return {
    id: random.getId(),
    version: 1,
    title: generateTitle(random, brand, year),
    brand,
    line: random.keepValue(0.8, line),
    type: random.keepValue(0.8, random.pickValue(dollRecords).type),
    year: random.keepValue(0.95, year),
    edition: random.keepValue(0.5, random.pickValue(dollRecords).edition),
    country: random.keepValue(0.7, country),
    manufacturer: random.keepValue(0.7, manufacturer),
    stockNumber: random.keepValue(0.8, `${brand.charAt(0)}${random.getInteger(1000, 99_999)}`),
    notes: random.keepValue(0.15, random.pickValue(CATALOG_NOTES)),
    imageKey: random.keepValue(photoShare, random.pickValue(SAMPLE_PHOTOS).key),
  };
}

interface GeneratorOptions {
  /** Equal seeds give equal items, IDs included. */
  seed?: string;
  /** The fraction of dolls with a sample photo, which exists once the sample data is seeded. */
  photoShare?: number;
  wishlistShare?: number;
}

/** Generates a large collection with realistic titles, repeated values and empty fields. */
export function generateItems(count: number, options: GeneratorOptions = {}): Item[] {
  const { seed = 'collection', photoShare = 0, wishlistShare = 0 } = options;
  const random = createRandomSource(seed);
  return Array.from({ length: count }, () => {
    const status = random.keepValue(wishlistShare, 'wishlist' as const) ?? 'owned';
    const addedAt = random.getInteger(OLDEST_ADDED_AT, NEWEST_ADDED_AT);
    const item = createItem(generateDoll(random, photoShare), status, addedAt);
    return { ...item, ...generatePersonalFields(random), syncedAt: addedAt };
  });
}
