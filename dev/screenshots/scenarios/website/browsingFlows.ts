import type { Item } from '@vitrine/domain';
import { generateItems } from '../../../samples/generateItems';
import { LONG_TEXT_ITEMS } from '../../longTextItems';
import { clickButton, clickLink, waitForText, type Flow } from './flow';

const LONG_TITLE =
  '1997 Happy Holidays® Special Edition Porcelain Angel with Hand-Painted Wings and Certificate, 10th Anniversary';
const UNUSUAL_TITLES = [
  LONG_TITLE,
  '市松人形 さくら',
  'Матрёшка «Хохлома»',
  'دمية العروس',
  '한복 인형',
];

/** A collection as an import leaves it: large, without photos, and with unusual titles. */
function createImportedItems(): Item[] {
  return generateItems(800, { seed: 'website', photoShare: 0 }).map((item, index) => {
    const title = UNUSUAL_TITLES[index];
    if (title === undefined) return item;
    const addedAt = Date.UTC(2026, 11, 31) - index;
    return { ...item, status: 'owned', addedAt, catalogDoll: { ...item.catalogDoll, title } };
  });
}

export const BROWSING_FLOWS: Flow[] = [
  {
    name: 'browse',
    async run({ page, network, capture }) {
      await waitForText(page, 'The Holiday Angel');
      await capture('shelves');
      await clickLink(page, 'The Holiday Angel');
      await capture('panel');
      await clickButton(page, 'Zoom photo');
      await capture('photo-viewer');
      await clickButton(page, 'Close');
      await clickButton(page, 'Close details');
      await clickLink(page, 'Wishlist');
      await capture('wishlist-shelves');
      await page.getByRole('radio', { name: 'Table' }).click();
      await capture('wishlist-table');
      await clickLink(page, 'Insights');
      await capture('insights');
      await clickLink(page, 'Collection');
      await capture('table');
      await clickLink(page, 'The Holiday Angel');
      await network.goOffline();
      await waitForText(page, "You're offline");
      await capture('offline');
    },
  },
  {
    name: 'filter',
    async run({ page, capture }) {
      await clickLink(page, 'Maison Orielle 5');
      await clickButton(page, 'Filter');
      await clickButton(page, 'Add a filter');
      const filter = page.getByRole('group', { name: 'Filter 2' });
      await filter.getByLabel('Field').selectOption('Purchase price');
      await filter.getByLabel('From').fill('20');
      await filter.getByLabel('To', { exact: true }).fill('10');
      await waitForText(page, 'Put the lower number first.');
      await capture('invalid-range');
      await filter.getByLabel('To', { exact: true }).fill('400');
      await page.keyboard.press('Enter');
      await capture('active');
      await page.getByRole('searchbox').fill('zeppelin');
      await capture('no-match');
    },
  },
  {
    name: 'long-text',
    themeIds: ['walnut'],
    account: { items: LONG_TEXT_ITEMS, includeCatalog: false, products: ['export'] },
    async run({ page, capture }) {
      await waitForText(page, 'Happy Holidays');
      await capture('shelves');
      await clickLink(page, 'Happy Holidays');
      await capture('panel');
      await clickLink(page, 'Insights');
      await capture('insights');
    },
  },
  {
    name: 'imported',
    createItems: createImportedItems,
    account: { includeCatalog: false },
    async run({ page, capture }) {
      await waitForText(page, LONG_TITLE);
      await capture('shelves');
      await clickLink(page, LONG_TITLE);
      await capture('panel');
      await clickButton(page, 'Close details');
      await page.getByRole('radio', { name: 'Table' }).click();
      await capture('table');
      await clickLink(page, 'Insights');
      await capture('insights');
    },
  },
];
