import { expect } from '@playwright/test';
import { createItemEdit, createRemoveEdit } from '@vitrine/domain';
import { seedCatalogDolls } from '../helpers/accounts';
import { buildDoll, buildItem } from '../helpers/builders';
import { createTestClient } from '../helpers/testClient';
import {
  expectDolls,
  expectStoredItem,
  getButton,
  getPanel,
  openDoll,
  openPage,
  openSite,
  test,
} from './site';

async function saveStorageLocation(page, text) {
  await getButton(page, 'Edit personal details').click();
  await page.getByLabel('Storage location').fill(text);
  await getButton(page, 'Save').click();
}

test("a doll added by the phone app's client appears without a reload", async ({ page }) => {
  const doll = buildDoll({ title: 'From the Phone' });
  await seedCatalogDolls([doll]);
  const { session } = await createTestClient(await openSite(page));

  await session.addItem(doll.id, 'owned');

  await expectDolls(page, ['From the Phone']);
});

test("an edit on the website reaches the phone app's client", async ({ page }) => {
  const { session } = await createTestClient(await openDoll(page, buildItem()));

  await saveStorageLocation(page, 'Attic');

  await expect.poll(() => session.itemStore.getState().owned[0].storageLocation).toBe('Attic');
});

test('an edit in one tab appears in a second tab', async ({ page }) => {
  await openDoll(page, buildItem());
  const secondTab = await page.context().newPage();
  await secondTab.goto(page.url());

  await saveStorageLocation(secondTab, 'Attic');

  await expect(getPanel(page).getByText('Attic')).toBeVisible();
});

test('a field changed on the phone during an edit asks which value to keep', async ({ page }) => {
  const item = buildItem();
  const account = await openDoll(page, item);
  const { session } = await createTestClient(account);
  await getButton(page, 'Edit personal details').click();
  await page.getByLabel('Storage location').fill('Attic');
  await session.editItems([createItemEdit(item, { storageLocation: 'Cellar' })]);

  await getButton(page, 'Save').click();
  await expect(page.getByRole('radio', { name: /Cellar/ })).toBeVisible();
  await page.getByRole('radio', { name: /Attic/ }).check();
  await page.getByRole('dialog').last().getByRole('button').last().click();

  await expectStoredItem(account, item).toMatchObject({ storageLocation: 'Attic' });
});

test('a form keeps its text when the phone removes the doll', async ({ page }) => {
  const item = buildItem();
  const { session } = await createTestClient(await openDoll(page, item));
  await getButton(page, 'Edit personal details').click();
  await page.getByLabel('Storage location').fill('Attic');

  await session.editItems([createRemoveEdit(item, Date.now())]);

  await expect(page.getByText('Not in your lists')).toBeAttached();
  await expect(page.getByLabel('Storage location')).toHaveValue('Attic');
});

test('offline is read-only, even with the Offline pack', async ({ page }) => {
  await openDoll(page, buildItem(), { products: ['offline'] });

  await page.context().setOffline(true);

  await expect(page.getByRole('alert')).toContainText("You're offline");
  await expectDolls(page, ['Apple Girl']);
  for (const name of ['Edit personal details', 'Edit catalog details', 'Add a photo', 'Remove']) {
    await expect(getButton(page, name)).toBeDisabled();
  }
});

test('a page that cannot be downloaded offline leaves the collection usable', async ({ page }) => {
  await openSite(page, { items: [buildItem()] }, '/settings');
  await page.context().setOffline(true);

  await page.getByRole('link', { name: 'Import' }).click();
  await expect(page.getByText('Check your connection')).toBeVisible();
  await openPage(page, 'Collection');

  await expectDolls(page, ['Apple Girl']);
});

test('changes made meanwhile arrive after reconnecting', async ({ page }) => {
  const item = buildItem();
  const { session } = await createTestClient(await openDoll(page, item));
  await page.context().setOffline(true);
  await expect(page.getByText("You're offline")).toBeVisible();
  await session.editItems([createItemEdit(item, { storageLocation: 'Cellar' })]);

  await page.context().setOffline(false);

  await expect(getPanel(page).getByText('Cellar')).toBeVisible();
  await expect(page.getByText("You're offline")).toBeHidden();
});
