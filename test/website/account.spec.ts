import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { readDocument, seedEntitlements } from '../helpers/accounts';
import { buildItem } from '../helpers/builders';
import { getButton, openDoll, openPage, openSite, test } from './site';

/** Returns every record of every IndexedDB database and all web storage, as text. */
async function readBrowserStorage(page) {
  const state = await page.context().storageState({ indexedDB: true });
  return JSON.stringify([state, await page.evaluate(() => ({ ...sessionStorage }))]);
}

test('a guest signs in and arrives at the page of the link', async ({ page }) => {
  await page.goto('/insights');

  await getButton(page, 'Continue with Google').click();
  await getButton(page, 'Sign in as New Collector').click();

  await expect(page.getByRole('heading', { name: 'Insights' })).toBeVisible();
});

test('a cancelled sign-in says that it failed', async ({ page }) => {
  await page.goto('/');

  await getButton(page, 'Continue with Google').click();
  await page.getByRole('dialog').press('Escape');

  await expect(page.getByRole('alert')).toHaveText('Sign-in failed, try again.');
});

test('a new account sees the empty collection', async ({ page }) => {
  await openSite(page);

  await expect(page.getByRole('heading', { name: 'No dolls yet' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Add a doll' })).toBeVisible();
});

test('signing out in one tab leaves nothing of the account in the browser', async ({ page }) => {
  const account = await openSite(page, { items: [buildItem({ personalNotes: 'Safe code' })] });
  const secondTab = await page.context().newPage();
  await secondTab.goto('/settings');
  await expect.poll(() => readBrowserStorage(page)).toContain('Safe code');

  await getButton(secondTab, 'Sign out').click();

  await expect(getButton(page, 'Continue with Google')).toBeVisible();
  const accountData = new RegExp(`${account.uid}|${account.email}|Safe code`);
  await expect.poll(() => readBrowserStorage(page)).not.toMatch(accountData);
});

test('a locked pack says that it is bought in the app', async ({ page }) => {
  await openSite(page, {}, '/settings');

  await expect(page.getByText('Buy the Themes pack in the Vitrine app')).toBeVisible();
  await expect(page.getByText('Buy the Export pack in the Vitrine app').first()).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Midnight' })).toBeDisabled();
});

test('a theme bought in the app applies without a reload', async ({ page }) => {
  const account = await openSite(page, {}, '/settings');

  await seedEntitlements(account.uid, ['themes']);
  await page.getByRole('radio', { name: 'Midnight' }).click();

  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
  await expect
    .poll(() => readDocument(`users/${account.uid}`))
    .toMatchObject({ themeId: 'midnight' });
});

test('amounts follow the chosen currency', async ({ page }) => {
  await openDoll(page, buildItem({ purchasePriceCents: 2495 }));

  await openPage(page, 'Settings');
  await page.getByLabel('Currency').selectOption('Euro');
  await page.goBack();

  await expect(page.getByText('€24.95')).toBeVisible();
});

test('Export downloads a header and one row per doll', async ({ page }) => {
  const items = [buildItem(), buildItem({ status: 'wishlist' })];
  await openSite(page, { items, products: ['export'] }, '/settings');

  const download = page.waitForEvent('download');
  await getButton(page, 'Download CSV').click();

  const text = await readFile(await (await download).path(), 'utf8');
  expect(text.trim().split('\r\n')).toEqual([
    expect.stringContaining('Personal notes'),
    expect.stringContaining('Apple Girl'),
    expect.stringContaining('Apple Girl'),
  ]);
});

test('deleting the account removes its dolls and signs out', async ({ page }) => {
  const item = buildItem();
  const account = await openSite(page, { items: [item] }, '/settings');

  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete my account').click();

  await expect(getButton(page, 'Continue with Google')).toBeVisible();
  expect(await readDocument(`users/${account.uid}/items/${item.dollId}`)).toBeUndefined();
});

test.describe('in a German browser', () => {
  test.use({ locale: 'de-DE' });

  test('a new account uses euros and a decimal comma', async ({ page }) => {
    await openDoll(page, buildItem({ purchasePriceCents: 123_450 }));

    await expect(page.getByText('1.234,50 €')).toBeVisible();
  });
});
