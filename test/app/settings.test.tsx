import { screen, waitFor } from '@testing-library/react-native';
import { themes } from '@vitrine/theme';
import Papa from 'papaparse';
import { createFakeReceipt } from '../../dev/functions/fakeReceipts';
import { readDocument, seedEntitlements } from '../helpers/accounts';
import { buildItem, createTestId } from '../helpers/builders';
import { openTab, pressButton, renderApp } from '../helpers/renderApp';

const STORE_TITLE = 'More for your collection';

async function renderSettings(options = {}) {
  const app = await renderApp(options);
  await openTab(app.user, 'Settings');
  return app;
}

function waitForProfile(account, expected) {
  return waitFor(async () => {
    expect(await readDocument(`users/${account.uid}`)).toMatchObject(expected);
  });
}

describe('export', () => {
  test('acceptance 10: Export opens the Store, and the purchase continues with the CSV', async () => {
    const { user, fakes } = await renderSettings({
      items: [
        buildItem({ title: 'Apple Girl' }),
        buildItem({ title: 'Zebra', status: 'wishlist' }),
      ],
    });

    await pressButton(user, 'Export');
    expect(await screen.findByText(STORE_TITLE)).toBeOnTheScreen();
    expect(fakes.sharing.sharedFiles).toEqual([]);
    await pressButton(user, /^Buy Export/);

    await waitFor(() => expect(fakes.sharing.sharedFiles).toHaveLength(1));
    const { data } = Papa.parse(fakes.sharing.sharedFiles[0].text, {
      header: true,
      skipEmptyLines: true,
    });
    expect(data.map((row) => row.Title).sort()).toEqual(['Apple Girl', 'Zebra']);
  });

  test('with the pack, Export shares the file at once', async () => {
    const { user, fakes } = await renderSettings({ items: [buildItem()], products: ['export'] });

    await pressButton(user, 'Export');

    await waitFor(() => expect(fakes.sharing.sharedFiles[0].fileName).toMatch(/\.csv$/));
  });

  test('a file that cannot be written is reported', async () => {
    const { user, fakes } = await renderSettings({ items: [buildItem()], products: ['export'] });
    fakes.sharing.error = new Error('No space left on device');

    await pressButton(user, 'Export');

    expect(await screen.findByText(/export couldn't be saved/)).toBeOnTheScreen();
  });
});

describe('store', () => {
  test.each([
    ['refused', /declined the payment/],
    ['pending', /waiting for approval/],
  ])('a %s payment is explained and unlocks nothing', async (outcome, expectedMessage) => {
    const { user, fakes } = await renderSettings();
    fakes.billing.nextOutcome = outcome;
    await pressButton(user, 'Export');

    await pressButton(user, /^Buy Export/);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(fakes.sharing.sharedFiles).toEqual([]);
  });

  test('without store billing, the sheet says so and offers nothing to buy', async () => {
    const { user, fakes } = await renderSettings();
    fakes.billing.storeStatus = 'unavailable';

    await pressButton(user, 'Export');

    expect(await screen.findByText("Purchases aren't available")).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Buy/ })).not.toBeOnTheScreen();
  });

  test('prices that failed to load can be loaded again', async () => {
    const { user, fakes } = await renderSettings();
    fakes.billing.storeStatus = 'unreachable';
    await pressButton(user, 'Export');
    await screen.findByText("Prices couldn't be loaded.");

    fakes.billing.storeStatus = 'available';
    await pressButton(user, 'Try again');

    expect(await screen.findByText('Buy $2.99')).toBeOnTheScreen();
  });

  test('closing the sheet drops what the user asked for', async () => {
    const { user, fakes, account } = await renderSettings({ items: [buildItem()] });
    await pressButton(user, 'Export');
    await pressButton(user, 'Close');

    await seedEntitlements(account.uid, ['export', 'offline']);

    await waitFor(() => expect(screen.queryAllByText('Unlock')).toHaveLength(0));
    expect(fakes.sharing.sharedFiles).toEqual([]);
  });

  test('buying Offline from its row turns offline mode on', async () => {
    const { user } = await renderSettings();
    await pressButton(user, 'Offline mode');

    await pressButton(user, /^Buy Offline/);

    expect(await screen.findByRole('switch', { name: 'Offline mode' })).toBeChecked();
  });

  test('"Restore purchases" unlocks what the store account owns', async () => {
    const { user, fakes } = await renderSettings();
    fakes.billing.receipts = [createFakeReceipt('themes', createTestId())];

    await pressButton(user, 'Restore purchases');

    expect(await screen.findByText('Unlocked: Themes.')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Midnight' })).toBeOnTheScreen();
  });
});

describe('themes', () => {
  test('a locked theme is applied and saved after its purchase', async () => {
    const { user, account } = await renderSettings();
    await user.press(await screen.findByRole('radio', { name: 'Midnight, locked' }));

    await pressButton(user, /^Buy Themes/);

    expect(await screen.findByRole('radio', { name: 'Midnight', checked: true })).toBeOnTheScreen();
    await waitForProfile(account, { themeId: 'midnight' });
  });

  test('a restart shows no other theme first', async () => {
    const { fakes, restartApp } = await renderApp({
      products: ['themes'],
      profile: { themeId: 'midnight' },
    });
    fakes.systemUi.applyTheme.mockClear();

    await restartApp();

    expect(fakes.systemUi.applyTheme.mock.calls).toEqual([[themes.midnight]]);
  });
});

describe('preferences', () => {
  test('the currency is saved in the profile', async () => {
    const { user, account } = await renderSettings();
    await pressButton(user, 'Currency');

    await user.press(await screen.findByRole('radio', { name: 'Euro (EUR)' }));

    await waitForProfile(account, { currencyCode: 'EUR' });
  });

  test('the articles setting is saved in the profile', async () => {
    const { user, account } = await renderSettings();

    await user.press(await screen.findByRole('switch', { name: 'Ignore leading The/A/An' }));

    await waitForProfile(account, { ignoreArticles: false });
  });
});
