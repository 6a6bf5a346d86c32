import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { generateItems } from '../../samples/generateItems';
import type { Scenario } from '../scenario';

async function openReportSheet(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Insurance report/ }).click();
  await page.getByRole('dialog', { name: 'Insurance report' }).waitFor();
}

export const scenarios: Scenario[] = [
  {
    name: 'sheet',
    account: { products: ['export'] },
    async run({ page, network, capture }) {
      await openReportSheet(page);
      await page.getByText('Total value', { exact: true }).waitFor();
      await capture('summary');

      await network.dropRequests('media');
      await page.getByRole('button', { name: 'Create PDF' }).click();
      await page.getByText(/couldn’t be loaded/).waitFor();
      await capture('photos-missing');

      await network.stallRequests('media');
      await page.getByRole('button', { name: 'Try again' }).click();
      await capture('loading');

      // The preview downloads the HTML that a phone prints.
      const [download] = await Promise.all([page.waitForEvent('download'), network.restore()]);
      const html = await readFile(await download.path(), 'utf8');
      await page.goto('about:blank');
      await page.setViewportSize({ width: 720, height: 900 });
      await page.setContent(html);
      await capture('document');
    },
  },
  {
    name: 'sheet-empty',
    viewport: 'smallPhone',
    account: { items: [], products: ['export'] },
    async run({ page }) {
      await openReportSheet(page);
      await page.getByText(/no dolls to list/).waitFor();
    },
  },
  {
    name: 'sheet-large-midnight',
    viewport: 'smallPhone',
    account: {
      items: generateItems(800),
      includeCatalog: false,
      products: ['export'],
      profile: { themeId: 'midnight' },
    },
    async run({ page }) {
      await openReportSheet(page);
      await page.getByText('Total value', { exact: true }).waitFor();
    },
  },
  {
    name: 'website',
    frontend: 'website',
    path: '/settings',
    account: { products: ['export'] },
    async run({ page, network, capture }) {
      await page.getByRole('button', { name: 'Create report' }).click();
      await page.getByText('Total value', { exact: true }).waitFor();
      await capture('summary');

      await network.dropRequests('media');
      await page.getByRole('button', { name: 'Print or save as PDF' }).click();
      await page.getByText(/couldn’t be loaded/).waitFor();
      await capture('photos-missing');
    },
  },
];
