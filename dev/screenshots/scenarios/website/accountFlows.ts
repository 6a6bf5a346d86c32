import { PRODUCTS } from '@vitrine/domain';
import { clickButton, clickLink, waitForText, type Flow } from './flow';

export const ACCOUNT_FLOWS: Flow[] = [
  {
    name: 'sign-in',
    isGuest: true,
    themeIds: ['walnut'],
    async run({ page, capture }) {
      await waitForText(page, 'Continue with Google');
      await capture('idle');
      await clickButton(page, 'Continue with Google');
      await clickButton(page, 'Close');
      await waitForText(page, 'Sign-in failed');
      await capture('failed');
    },
  },
  {
    name: 'settings',
    path: '/settings',
    expectedErrors: [/dynamically imported module|Unable to preload/],
    account: { products: PRODUCTS },
    async run({ page, network, capture }) {
      await waitForText(page, 'Download CSV');
      await capture('with-packs');
      await clickButton(page, 'Delete account');
      await capture('deletion');
      await clickButton(page, 'Cancel');
      await network.goOffline();
      await clickLink(page, 'Import');
      await waitForText(page, 'Page not shown');
      await capture('page-error');
    },
  },
  {
    name: 'new-account',
    account: { items: [] },
    async run({ page, capture }) {
      await waitForText(page, 'No dolls yet');
      await capture('collection');
      await clickLink(page, 'Wishlist');
      await capture('wishlist');
      await clickLink(page, 'Insights');
      await capture('insights');
      await clickLink(page, 'Settings');
      await capture('settings');
      await page.goto(new URL('/missing', page.url()).href);
      await waitForText(page, 'Page not found');
      await capture('not-found');
    },
  },
  {
    name: 'first-sync',
    themeIds: ['walnut'],
    prepare: ({ network }) => network.stallRequests('firestore'),
    async run({ page, network, capture }) {
      await page.getByRole('status', { name: 'Loading your dolls' }).waitFor();
      await capture('loading');
      await network.goOffline();
      await waitForText(page, "You're offline");
      await capture('offline');
      await network.restore();
      await network.refuseRequests('firestore', '', 403);
      await page.reload();
      await waitForText(page, 'Something went wrong');
      await capture('error');
    },
  },
];
