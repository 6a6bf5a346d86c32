import path from 'node:path';
import { test as baseTest, expect, type Locator, type Page } from '@playwright/test';
import type { Item } from '@vitrine/domain';
import { openFrontend } from '../../dev/browser/pages';
import { createTestAccount, readDocument, type TestAccountOptions } from '../helpers/accounts';
import { disposeTestClients } from '../helpers/testClient';

export const PHOTO_PATH = path.join(__dirname, '../../assets/sign-in/winter.jpg');

/** Also fails a test whose page throws, and stops the app clients that the test started. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await runTest(page);
    await disposeTestClients();
    expect(errors).toEqual([]);
  },
});

/** Creates an account, opens `urlPath` signed in to it, and waits for the first sync. */
export async function openSite(page: Page, options: TestAccountOptions = {}, urlPath = '/') {
  const account = await createTestAccount(options);
  await openFrontend(page, 'website', account, urlPath);
  await expect(page.getByText('Synced just now').first()).toBeAttached();
  return account;
}

/** Opens the site at the panel of `item`, in an account that holds only this item. */
export function openDoll(page: Page, item: Item, options: TestAccountOptions = {}) {
  const listPath = item.status === 'owned' ? '/collection' : '/wishlist';
  return openSite(page, { items: [item], ...options }, `${listPath}?doll=${item.dollId}`);
}

export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getPanel(page: Page): Locator {
  return page.getByRole('region', { name: 'Doll details' });
}

/** The links of the mounted tiles or table rows, in list order. */
export function getDollLinks(page: Page): Locator {
  return page.getByLabel('Dolls', { exact: true }).getByRole('link');
}

export function expectDolls(page: Page, titles: string[]): Promise<void> {
  return expect(getDollLinks(page).locator('strong')).toHaveText(titles);
}

export function openPage(page: Page, name: string): Promise<void> {
  return page.getByRole('navigation', { name: 'Main' }).getByRole('link', { name }).click();
}

export async function chooseFile(
  page: Page,
  buttonName: string,
  file: Parameters<Locator['setInputFiles']>[0],
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).last().click();
  await (await fileChooser).setFiles(file);
}

/** Polls the stored document of `item`. */
export function expectStoredItem(account: { uid: string }, item: Item) {
  return expect.poll(() => readDocument(`users/${account.uid}/items/${item.dollId}`));
}
