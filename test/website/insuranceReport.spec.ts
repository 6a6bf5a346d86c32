import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { createDevMediaStore } from '../../dev/media/createDevMediaStore';
import { readStackAddress } from '../../dev/stack/readStackAddress';
import { createTestAccount } from '../helpers/accounts';
import { buildItem, createTestId } from '../helpers/builders';
import { expectDolls, getButton, openSite, PHOTO_PATH, test } from './site';

/** Prints the report from Collection, and returns what its frame showed when printing began. */
async function printReport(page: Page) {
  await page.evaluate(() => {
    const recordPrint = ({ target: frame }) =>
      frame.contentWindow?.addEventListener('beforeprint', () => {
        const { body, images } = frame.contentDocument;
        const loadedImageCount = [...images].filter((image) => image.naturalWidth > 0).length;
        globalThis.printedReport = { text: body.textContent, loadedImageCount };
      });
    document.addEventListener('load', recordPrint, { capture: true });
  });
  await getButton(page, 'Insurance report').click();
  await getButton(page, 'Print or save as PDF').click();
  return (await page.waitForFunction(() => globalThis.printedReport)).jsonValue();
}

async function uploadPhoto(): Promise<string> {
  const account = await createTestAccount();
  const mediaStore = createDevMediaStore(readStackAddress(), async () => account.firebaseIdToken);
  const key = createTestId();
  await mediaStore.upload(key, await readFile(PHOTO_PATH), 'image/jpeg', { purpose: 'catalog' });
  return key;
}

test('Collection offers no report without the Export pack', async ({ page }) => {
  await openSite(page, { items: [buildItem()] });
  await expectDolls(page, ['Apple Girl']);

  await expect(getButton(page, 'Insurance report')).toHaveCount(0);
});

test('the report lists the dolls that the search shows', async ({ page }) => {
  const items = [buildItem({ title: 'Apple Girl' }), buildItem({ title: 'The Zebra' })];
  await openSite(page, { items, products: ['export'] }, '/collection?q=zebra');

  const { text } = await printReport(page);

  expect(text).toContain('The Zebra');
  expect(text).not.toContain('Apple Girl');
});

test('the report is printed with its photos loaded', async ({ page }) => {
  const items = [buildItem({ imageKey: await uploadPhoto() })];
  await openSite(page, { items, products: ['export'] });

  expect((await printReport(page)).loadedImageCount).toBe(1);
});

test('printing the report closes its dialog', async ({ page }) => {
  await openSite(page, { items: [buildItem()], products: ['export'] });

  await printReport(page);

  await expect(page.locator('dialog')).toHaveCount(0);
});

test('the printed document is removed at the next input', async ({ page }) => {
  await openSite(page, { items: [buildItem()], products: ['export'] });
  await printReport(page);
  await page.locator('dialog').waitFor({ state: 'detached' });

  await page.keyboard.press('Tab');

  await expect(page.locator('iframe')).toHaveCount(0);
});
