import type { Page } from '@playwright/test';
import { PRODUCTS } from '@vitrine/domain';
import type { Scenario } from '../scenario';

async function openSettings(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByText('Synced just now').waitFor();
}

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

function scrollToEnd(page: Page): Promise<void> {
  return page.getByText(/^Vitrine \d/).scrollIntoViewIfNeeded();
}

function scrollToTop(page: Page): Promise<void> {
  return page.getByText('Test Collector').evaluate((name) => name.scrollIntoView({ block: 'end' }));
}

export const scenarios: Scenario[] = [
  {
    name: 'free',
    async run({ page, capture, setViewport }) {
      await openSettings(page);
      await capture();
      await scrollToEnd(page);
      await capture('scrolled');
      await pressButton(page, 'Currency');
      await capture('currency');
      await pressButton(page, 'Close');
      await pressButton(page, 'Sign out');
      await capture('sign-out');
      await pressButton(page, 'Stay signed in');
      for (const viewport of ['smallPhone', 'tablet', 'landscape'] as const) {
        await setViewport(viewport);
        await scrollToTop(page);
        await capture(viewport);
      }
    },
  },
  {
    name: 'store',
    async run({ page, capture, setViewport, network }) {
      await openSettings(page);
      await pressButton(page, 'Unlock all');
      await page.getByText('Buy $3.99').waitFor();
      await capture();
      for (const viewport of ['smallPhone', 'tablet'] as const) {
        await setViewport(viewport);
        await capture(viewport);
      }
      await setViewport('phone');

      await page.evaluate(() => (window.vitrinePreview.billing.nextOutcome = 'refused'));
      await pressButton(page, /^Buy Offline/);
      await page.getByText('declined').waitFor();
      await capture('refused');

      await page.evaluate(() => (window.vitrinePreview.billing.nextOutcome = 'purchased'));
      await pressButton(page, /^Buy Offline/);
      await page.getByText('Owned').waitFor();
      await capture('purchased');

      await page.evaluate(() => (window.vitrinePreview.billing.nextOutcome = 'pending'));
      await pressButton(page, /^Buy Export/);
      await page.getByText('waiting for approval').waitFor();
      await capture('pending');

      await page.evaluate(() => (window.vitrinePreview.billing.nextOutcome = 'purchased'));
      await network.refuseRequests('functions', 'validatePurchase');
      await pressButton(page, /^Buy Themes/);
      await page.getByText('Confirming').waitFor();
      await capture('unconfirmed');
    },
  },
  {
    name: 'store-closed',
    async run({ page, capture, network }) {
      await openSettings(page);
      await page.evaluate(() => (window.vitrinePreview.billing.storeStatus = 'unavailable'));
      await pressButton(page, 'Export');
      await page.getByText("Purchases aren't available").waitFor();
      await capture('unavailable');
      await pressButton(page, 'Close');

      await page.evaluate(() => (window.vitrinePreview.billing.storeStatus = 'unreachable'));
      await pressButton(page, 'Export');
      await page.getByText("Prices couldn't be loaded.").waitFor();
      await capture('unreachable');

      await network.goOffline();
      await page.getByText('Connect to buy').waitFor();
      await capture('offline');
      await pressButton(page, 'Close');
      await capture('offline-settings');
    },
  },
  {
    name: 'midnight',
    account: { profile: { themeId: 'midnight' } },
    async run({ page, capture }) {
      await openSettings(page);
      await capture();
      await pressButton(page, 'Export');
      await page.getByText('Buy $3.99').waitFor();
      await capture('store');
      await pressButton(page, 'Close');
      await scrollToEnd(page);
      await capture('scrolled');
      await pressButton(page, 'Delete account');
      await capture('delete-account');
    },
  },
  {
    name: 'offline-pack',
    account: { products: PRODUCTS },
    prepare: ({ network }) => network.stallRequests('media', 'original'),
    async run({ page, capture, network }) {
      await openSettings(page);
      await page.getByText(/Downloading photos · [1-9]\d%/).waitFor();
      await capture('downloading');

      await page.evaluate(() => (window.vitrinePreview.disk.isFull = true));
      await network.restore();
      await page.getByText('This device is full').waitFor();
      await capture('disk-full');

      await page.evaluate(() => (window.vitrinePreview.disk.isFull = false));
      await pressButton(page, 'Try again');
      await page.getByText('Everything is on this device').waitFor();
      await capture('complete');

      await network.goOffline();
      await page.getByRole('tab', { name: 'Wishlist' }).click();
      await page
        .getByRole('button', { name: /^Got it/ })
        .first()
        .click();
      await pressButton(page, 'Dismiss');
      await page.getByRole('tab', { name: 'Settings' }).click();
      await capture('pending');
      await page.getByRole('switch', { name: 'Offline mode' }).click();
      await capture('turn-off');
      await pressButton(page, 'Keep it on');
      await pressButton(page, 'Sign out');
      await capture('sign-out');
    },
  },
  {
    name: 'delete-account',
    async run({ page, capture, network }) {
      await openSettings(page);
      await pressButton(page, 'Delete account');
      await capture();
      await network.dropRequests('functions', 'deleteAccount');
      await pressButton(page, 'Delete my account');
      await page.getByText('The connection was lost').waitFor();
      await capture('failed');
      await network.stallRequests('functions', 'deleteAccount');
      await pressButton(page, 'Delete my account');
      await page.getByText('can take a minute').waitFor();
      await capture('deleting');
    },
  },
];
