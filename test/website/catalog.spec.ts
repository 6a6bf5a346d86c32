import { expect } from '@playwright/test';
import { getCatalogDoll } from '@vitrine/domain';
import { createNetworkFaults } from '../../dev/browser/networkFaults';
import { editAsAnotherCollector } from '../../dev/seed/editAsAnotherCollector';
import { readDocument, seedCatalogDolls } from '../helpers/accounts';
import { buildDoll, buildItem, createTestId } from '../helpers/builders';
import {
  chooseFile,
  expectDolls,
  expectStoredItem,
  getButton,
  getPanel,
  openDoll,
  openPage,
  openSite,
  PHOTO_PATH,
  test,
} from './site';

/** Returns a title of one word that no other test's doll has. */
function createUniqueTitle() {
  return `Doll${createTestId().slice(0, 10)}`;
}

function expectCatalogDoll(item) {
  return expect.poll(() => readDocument(`catalog/${item.dollId}`));
}

async function searchCatalog(page, title) {
  await page.getByRole('searchbox').fill(title);
  await expect(page.getByText('1 match in the shared catalog')).toBeVisible();
}

test('a doll found in the catalog is added to the wishlist', async ({ page }) => {
  const doll = buildDoll({ title: createUniqueTitle() });
  await seedCatalogDolls([doll]);
  await openSite(page, {}, '/collection/add');

  await searchCatalog(page, doll.title);
  await getButton(page, 'Add to wishlist').click();
  await expect(page.getByText('On your wishlist')).toBeVisible();
  await openPage(page, 'Wishlist');

  await expectDolls(page, [doll.title]);
});

test('adding an owned doll offers to raise its quantity', async ({ page }) => {
  const item = buildItem({ title: createUniqueTitle() });
  const account = await openSite(page, { items: [item] }, '/collection/add');

  await searchCatalog(page, item.catalogDoll.title);
  await getButton(page, 'Add another').click();
  await getButton(page, 'Raise quantity').click();

  await expectStoredItem(account, item).toMatchObject({ quantity: 2 });
});

test('a new doll opens in the list that the user came from', async ({ page }) => {
  const title = createUniqueTitle();
  await openSite(page, {}, '/wishlist');

  await page.getByRole('link', { name: 'Add a doll' }).click();
  await getButton(page, 'Create new doll').first().click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('combobox', { name: 'Brand' }).fill('Amara Vale');
  await getButton(page, 'Create and add to wishlist').click();

  await expectDolls(page, [title]);
  await expect(getPanel(page).getByText('On your wishlist')).toBeVisible();
});

test('a correction with a photo reaches the shared catalog', async ({ page }) => {
  const item = buildItem({ year: 1998 });
  await openDoll(page, item);

  await getButton(page, 'Edit catalog details').click();
  await page.getByLabel('Year').fill('1997');
  await chooseFile(page, 'Add a photo', PHOTO_PATH);
  await expect(page.getByAltText('Catalog photo')).toBeVisible();
  await getButton(page, 'Save for everyone').click();

  await expectCatalogDoll(item).toMatchObject({ year: 1997, imageKey: expect.any(String) });
  await expect(getButton(page, 'Zoom photo')).toBeVisible();
});

test('a failed upload saves the rest of the correction and offers a retry', async ({ page }) => {
  const item = buildItem({ year: 1998 });
  await openDoll(page, item);
  const network = createNetworkFaults(page);
  await network.dropRequests('functions', 'media');
  await getButton(page, 'Edit catalog details').click();
  await page.getByLabel('Year').fill('1997');
  await chooseFile(page, 'Add a photo', PHOTO_PATH);
  await expect(page.getByText('Photo not uploaded, retry.')).toBeVisible();

  await getButton(page, 'Save for everyone').click();
  await expectCatalogDoll(item).toMatchObject({ year: 1997, imageKey: null });
  await network.restore();
  await getButton(page, 'Retry photo upload').click();

  await expectCatalogDoll(item).toMatchObject({ year: 1997, imageKey: expect.any(String) });
});

test('a version conflict lets the user choose a value per field', async ({ page }) => {
  const item = buildItem({ year: 1998, edition: 'Standard' });
  await openDoll(page, item);
  await getButton(page, 'Edit catalog details').click();
  await page.getByLabel('Year').fill('1997');
  await page.getByLabel('Edition').fill('Numbered');
  await editAsAnotherCollector(getCatalogDoll(item), {
    year: 1999,
    edition: 'Holiday',
    country: 'Japan',
  });

  await getButton(page, 'Save for everyone').click();
  await page.getByRole('radio', { name: 'Their value Holiday' }).check();
  await page.getByRole('radio', { name: 'My value 1997' }).check();
  await getButton(page, 'Reapply and save').click();

  await expectCatalogDoll(item).toMatchObject({ year: 1997, edition: 'Holiday', country: 'Japan' });
});

test('History restores an earlier version', async ({ page }) => {
  const item = buildItem({ year: 1998 });
  await openDoll(page, item);
  const doll = await editAsAnotherCollector(getCatalogDoll(item), { year: 1999 });
  await editAsAnotherCollector(doll, { year: 2005 });
  await getPanel(page).getByText('Pipwillow · 2005').waitFor();

  await getButton(page, 'History').click();
  await getButton(page, 'Restore this version').click();
  await getButton(page, 'Restore for everyone').click();

  await expectCatalogDoll(item).toMatchObject({ year: 1999, version: 4 });
});
