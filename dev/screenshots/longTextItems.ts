import type { Item } from '@vitrine/domain';
import { generateItems } from '../samples/generateItems';

const TITLES = [
  '1997 Happy Holidays® 10th Anniversary Special Edition Gift Set with Stand and Certificate',
  '市松人形 さくら 振袖 桐箱入り 限定版',
  'Матрёшка «Василиса Прекрасная»',
];
const BRANDS = [
  'The Royal Thuringian Bisque and Porcelain Doll Manufactory',
  '吉徳大光',
  'Сергиево-Посадская фабрика игрушки',
  'دمى المولد',
];
const LOCATIONS = ['Upstairs guest room, glass cabinet by the window, second shelf', '押し入れ'];

/** Items without photos, with long and non-Latin text, large amounts and widely spread years. */
export const LONG_TEXT_ITEMS: Item[] = generateItems(24, { seed: 'longText' }).map(
  (item, index) => ({
    ...item,
    catalogDoll: {
      ...item.catalogDoll,
      title: TITLES[index % TITLES.length] ?? '',
      brand: BRANDS[index % BRANDS.length] ?? '',
      year: 2025 - index * 6,
    },
    storageLocation: LOCATIONS[index % 3] ?? null,
    purchasePriceCents: 9_000_000 + index,
    currentValueCents: 400_000 * (index + 1),
  }),
);
