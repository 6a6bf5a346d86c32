import { expect } from '@playwright/test';
import { createWorkbook } from '../../dev/import/createWorkbook';
import { createTestId } from '../helpers/builders';
import { chooseFile, expectDolls, getButton, openPage, openSite, test } from './site';

async function chooseSpreadsheet(page, content) {
  await openSite(page, {}, '/import');
  const file = {
    name: 'dolls',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  };
  await chooseFile(page, 'Choose a file', file);
}

test('the dolls of a workbook appear in the collection', async ({ page }) => {
  await chooseSpreadsheet(page, createWorkbook([{ name: 'A', rows: [['Name'], ['Apple Girl']] }]));
  await page.getByLabel('Brand for all dolls').fill(createTestId());
  await getButton(page, 'Preview 1 row').click();
  await getButton(page, 'Import 1 doll').click();

  await page.getByRole('link', { name: 'See my dolls' }).click();

  await expectDolls(page, ['Apple Girl']);
});

test('a file without a header row can be mapped by hand', async ({ page }) => {
  await chooseSpreadsheet(page, `${createTestId()},Apple Girl`);

  await page.getByLabel('Column A goes into').selectOption('brand');
  await page.getByLabel('Column B goes into').selectOption('title');
  await getButton(page, 'Preview 1 row').click();

  await expect(page.getByRole('list', { name: 'Dolls in the file' })).toContainText('Apple Girl');
});

test('a batch whose response is lost is counted once after continuing', async ({ page }) => {
  await chooseSpreadsheet(page, `Name,Brand\nApple Girl,${createTestId()}`);
  await getButton(page, 'Preview 1 row').click();
  await page.route('**/importDolls', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await getButton(page, 'Import 1 doll').click();

  await getButton(page, 'Continue import').click();

  await expect(page.getByText('Added 1 doll · 1 piece.')).toBeVisible();
});

test('leaving with a chosen file asks first', async ({ page }) => {
  await chooseSpreadsheet(page, 'Name,Brand\nApple Girl,Pipwillow');
  await getButton(page, 'Preview 1 row').waitFor();

  await openPage(page, 'Wishlist');

  await expect(page.getByRole('dialog')).toContainText('Nothing has been added yet.');
});
