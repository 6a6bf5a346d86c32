import type { Page } from '@playwright/test';
import { THEME_IDS, type CatalogFields, type Item } from '@vitrine/domain';
import { generateItems } from '../../samples/generateItems';
import { SAMPLE_ITEMS } from '../../samples/sampleItems';
import type { Scenario, ScenarioContext } from '../scenario';

const UNUSUAL_TITLES = [
  '1997 Happy Holidays® Barbie® Doll',
  'The Very Long Anniversary Edition '.repeat(6).slice(0, 200),
  'W'.repeat(200),
  '市松人形 さくら 振袖 桐箱入り 限定版',
  'Матрёшка «Василиса Прекрасная»',
  'عروسة المولد التقليدية',
  '한복 입은 신부 인형',
  'ตุ๊กตานางรำไทย',
  'A',
];

function replaceCatalogFields(item: Item, fields: Partial<CatalogFields>): Item {
  return { ...item, catalogDoll: { ...item.catalogDoll, ...fields } };
}

const UNUSUAL_ITEMS = generateItems(UNUSUAL_TITLES.length, { seed: 'titles', photoShare: 0.7 }).map(
  (item, index) => replaceCatalogFields(item, { title: UNUSUAL_TITLES[index] }),
);

const getButton = (page: Page, name: string) => page.getByRole('button', { name }).first();
const waitForDolls = (page: Page) => page.getByRole('searchbox').waitFor();

async function openWishlist(page: Page) {
  await page.getByRole('tab', { name: 'Wishlist' }).click();
}

async function captureBothViews({ page, capture }: ScenarioContext, prefix = '') {
  await page.getByRole('radio', { name: 'Library' }).click();
  await capture(`${prefix}library`);
  await page.getByRole('radio', { name: 'List' }).click();
  await capture(`${prefix}list`);
}

async function selectDolls(page: Page, titles: string[]) {
  await getButton(page, 'Select dolls').click();
  for (const name of titles) await page.getByRole('checkbox', { name }).click();
}

export const scenarios: Scenario[] = [
  ...THEME_IDS.map((themeId): Scenario => ({
    name: `theme-${themeId}`,
    account: { profile: { themeId } },
    run: captureBothViews,
  })),
  ...(['smallPhone', 'tablet', 'landscape'] as const).map((viewport): Scenario => ({
    name: `size-${viewport}`,
    viewport,
    async run(context) {
      await captureBothViews(context);
      await openWishlist(context.page);
      await captureBothViews(context, 'wishlist-');
      await selectDolls(context.page, ['The Snow Queen']);
      await context.capture('selection');
    },
  })),
  { name: 'unusual-titles', account: { items: UNUSUAL_ITEMS }, run: captureBothViews },
  {
    name: 'no-photos',
    account: { items: generateItems(300), includeCatalog: false },
    run: captureBothViews,
  },
  {
    name: 'no-photos-one-brand',
    account: {
      items: generateItems(300).map((item) => replaceCatalogFields(item, { brand: 'Amara Vale' })),
      includeCatalog: false,
      profile: { themeId: 'midnight' },
    },
    run: ({ page }) => waitForDolls(page),
  },
  {
    name: 'empty',
    account: { items: [] },
    async run({ page, capture }) {
      await page.getByText('No dolls yet').waitFor();
      await capture('collection');
      await openWishlist(page);
      await capture('wishlist');
    },
  },
  {
    name: 'unavailable',
    prepare: ({ network }) => network.stallRequests('firestore'),
    async run({ page, network, capture }) {
      await page.getByRole('progressbar', { name: 'Loading dolls' }).waitFor();
      await capture('loading');
      await network.goOffline();
      await page.getByText("You're offline").waitFor();
      await capture('offline');
    },
  },
  {
    name: 'refused',
    prepare: ({ network }) => network.refuseRequests('firestore', '', 403),
    run: ({ page }) => page.getByText("Your dolls couldn't be loaded").waitFor(),
  },
  {
    name: 'search',
    async run({ page, capture }) {
      await page.getByRole('searchbox').fill('ballerina');
      await capture('matches');
      await page.getByRole('searchbox').fill('ballerina zebra');
      await capture('no-match');
    },
  },
  {
    name: 'offline-without-pack',
    async run({ page, network, capture }) {
      await waitForDolls(page);
      await page.waitForFunction('[...document.images].every((image) => image.complete)');
      await network.goOffline();
      await page.getByText('View only until you reconnect.').waitFor();
      await capture();
    },
  },
  {
    name: 'offline-with-pack',
    account: { products: ['offline'] },
    async run({ page, network }) {
      await waitForDolls(page);
      await openWishlist(page);
      await getButton(page, 'Got it').waitFor();
      await network.goOffline();
      await page.getByText('Changes sync when you reconnect.').last().waitFor();
      await getButton(page, 'Got it').click();
      await page.getByText('1 change waiting to sync.').last().waitFor();
    },
  },
  {
    name: 'wishlist',
    async run(context) {
      await openWishlist(context.page);
      await captureBothViews(context);
      await getButton(context.page, 'Got it').click();
      await getButton(context.page, 'Undo').waitFor();
      await context.capture('got-it');
    },
  },
  {
    name: 'selection',
    async run({ page, capture }) {
      await selectDolls(page, ['The Holiday Angel', 'Blossom Hana', 'Emerald Soirée']);
      await capture('library');
      await getButton(page, 'Set location').click();
      await capture('location');
      await getButton(page, 'Close').click();
      await getButton(page, 'Set condition').click();
      await capture('condition');
      await getButton(page, 'Close').click();
      await page.getByRole('radio', { name: 'List' }).click();
      await capture('list');
      await getButton(page, 'Select all').click();
      await getButton(page, 'Remove').click();
      await capture('removal');
    },
  },
  {
    name: 'bulk-edit',
    async run({ page, network, capture }) {
      await selectDolls(page, ['The Holiday Angel', 'Blossom Hana']);
      await network.stallRequests('firestore', ':batchGet');
      await getButton(page, 'Move to wishlist').click();
      await capture('progress');
      await page.getByRole('alert').waitFor();
      await capture('failed');
    },
  },
  ...SAMPLE_ITEMS.filter(({ catalogDoll }) =>
    ['The Holiday Angel', 'Nana’s Dorothy'].includes(catalogDoll.title),
  ).map(({ catalogDoll }): Scenario => ({
    name: catalogDoll.imageKey === null ? 'share-without-photo' : 'share',
    async run({ page }) {
      await getButton(page, catalogDoll.title).click();
      await getButton(page, 'Share').click();
      await page.getByRole('dialog').getByRole('button', { name: 'Share' }).click({ trial: true });
    },
  })),
];
