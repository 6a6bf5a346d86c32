import { screen, waitFor } from '@testing-library/react-native';
import { seedItems } from '../helpers/accounts';
import { fillInput, readItem, renderDollDetail, waitForDollDetail } from '../helpers/dollScreens';
import { pressButton } from '../helpers/renderApp';
import { waitUntilListening } from '../helpers/testClient';
import { waitUntil } from '../helpers/waitUntil';

async function renderPersonalDetails(itemOverrides = {}, appOptions = {}) {
  const app = await renderDollDetail(itemOverrides, appOptions);
  await pressButton(app.user, 'Edit personal details');
  return app;
}

async function saveAndReturn(user, buttonName = 'Save') {
  await pressButton(user, buttonName);
  await waitForDollDetail();
}

/** Stores `changes` as another device would, and waits until the app has synced them. */
async function changeElsewhere({ account, item, client }, changes) {
  const getSyncedAt = () =>
    client.getSession().itemStore.getState().itemsById.get(item.dollId).syncedAt;
  await waitUntilListening(client);
  const previousSyncedAt = getSyncedAt();
  await seedItems(account.uid, [{ ...item, ...changes }]);
  await waitFor(() => expect(getSyncedAt()).toBeGreaterThan(previousSyncedAt));
}

describe('Personal Details Edit', () => {
  test('every field is saved', async () => {
    const { user, account, item } = await renderPersonalDetails();
    await fillInput('Purchase price', '24,95');
    await fillInput('Current value', '$1,250.00');
    await pressButton(user, 'Purchase date');
    await fillInput('Date picker', '2024-03-01');
    await pressButton(user, 'Increase quantity');
    await user.press(screen.getByRole('radio', { name: 'Mint in box' }));
    await fillInput('Storage location', 'Attic');
    await fillInput('Personal notes', 'Boxed.');

    await saveAndReturn(user);

    expect(await readItem(account, item.dollId)).toMatchObject({
      purchasePriceCents: 2495,
      currentValueCents: 125000,
      purchaseDate: '2024-03-01',
      quantity: 2,
      condition: 'mint_in_box',
      storageLocation: 'Attic',
      personalNotes: 'Boxed.',
    });
  });

  test('the purchase date can be cleared', async () => {
    const { user, account, item } = await renderPersonalDetails({ purchaseDate: '2024-03-01' });
    await pressButton(user, 'Clear Purchase date');

    await saveAndReturn(user);

    expect(await readItem(account, item.dollId)).toMatchObject({ purchaseDate: null });
  });

  test('an invalid amount shows an error and keeps the typed text', async () => {
    const { user } = await renderPersonalDetails();
    await fillInput('Purchase price', '12.345');

    await pressButton(user, 'Save');

    expect(await screen.findByText('Enter a price like 24.95.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Purchase price')).toHaveDisplayValue('12.345');
  });

  test('closing with unsaved changes asks first', async () => {
    const { user } = await renderPersonalDetails();
    await fillInput('Personal notes', 'Boxed.');

    await pressButton(user, 'Close');
    await pressButton(user, 'Keep editing');

    expect(await screen.findByLabelText('Personal notes')).toHaveDisplayValue('Boxed.');
  });

  test('discarding the changes closes the form', async () => {
    const { user } = await renderPersonalDetails();
    await fillInput('Personal notes', 'Boxed.');
    await pressButton(user, 'Close');

    await saveAndReturn(user, 'Discard changes');

    expect(screen.queryByText('Boxed.')).not.toBeOnTheScreen();
  });

  test('the form keeps its text while offline and saves after reconnecting', async () => {
    const { user, fakes } = await renderPersonalDetails();
    await fillInput('Purchase price', '40');
    fakes.network.setConnected(false);
    await screen.findByRole('button', { name: 'Save', disabled: true });

    fakes.network.setConnected(true);
    await saveAndReturn(user);

    expect(screen.getByLabelText('Purchase price: $40.00')).toBeOnTheScreen();
  });

  test('the form does not say "offline" when the server refuses to sync', async () => {
    const { client } = await renderPersonalDetails();

    client.getSession().syncStore.setState({ status: 'refused' });

    expect(await screen.findByText(/Save it once syncing works again/)).toBeOnTheScreen();
    expect(screen.queryByText("You're offline")).not.toBeOnTheScreen();
  });

  test.each([
    ['changed again', '45', 4500],
    ['put back', '', null],
  ])('a value %s after an unconfirmed save is stored', async (_label, text, expectedCents) => {
    const { user, account, item, client } = await renderPersonalDetails();
    const session = client.getSession();
    const { editItems, itemStore } = session;
    await fillInput('Purchase price', '40');
    jest.spyOn(session, 'editItems').mockImplementationOnce(async (edits) => {
      await editItems(edits);
      return { savedEdits: [], conflicts: [], failedEdits: edits, failure: { kind: 'offline' } };
    });
    await pressButton(user, 'Save');
    await screen.findByText('Not saved');
    await waitFor(() => expect(itemStore.getState().owned[0].purchasePriceCents).toBe(4000));

    await fillInput('Purchase price', text);
    await saveAndReturn(user);

    expect((await readItem(account, item.dollId)).purchasePriceCents).toBe(expectedCents);
  });

  test('a field that was changed elsewhere and not in the form keeps its new value', async () => {
    const app = await renderPersonalDetails();
    await fillInput('Purchase price', '40');
    await changeElsewhere(app, { storageLocation: 'Attic' });

    await saveAndReturn(app.user);

    expect(await readItem(app.account, app.item.dollId)).toMatchObject({
      purchasePriceCents: 4000,
      storageLocation: 'Attic',
    });
  });

  test.each([
    ['Other device: $55.00', 5500],
    ['This device: $40.00', 4000],
  ])(
    'a field changed in both places asks, and "%s" is kept when chosen',
    async (choice, expectedCents) => {
      const app = await renderPersonalDetails();
      await fillInput('Purchase price', '40');
      await changeElsewhere(app, { purchasePriceCents: 5500 });
      await pressButton(app.user, 'Save');

      await app.user.press(await screen.findByRole('radio', { name: `Purchase price, ${choice}` }));
      await saveAndReturn(app.user, 'Save these values');

      expect(await readItem(app.account, app.item.dollId)).toMatchObject({
        purchasePriceCents: expectedCents,
      });
    },
  );
});

describe('a queued conflict', () => {
  async function queueConflictingPrice(remoteChanges) {
    const app = await renderPersonalDetails({}, { products: ['offline'] });
    app.fakes.network.setConnected(false);
    await fillInput('Purchase price', '40');
    await saveAndReturn(app.user);
    await seedItems(app.account.uid, [{ ...app.item, ...remoteChanges }]);
    app.fakes.network.setConnected(true);
    await waitFor(() =>
      expect(app.client.getSession().queueStore.getState().conflicts).toHaveLength(1),
    );
    return app;
  }

  async function waitForStoredPrice({ account, item }, cents) {
    await waitUntil(
      async () => (await readItem(account, item.dollId)).purchasePriceCents === cents,
    );
  }

  test("is still shown with the user's value after a restart", async () => {
    const { user, restartApp } = await queueConflictingPrice({ purchasePriceCents: 5500 });

    await restartApp();
    await pressButton(user, 'Review');

    expect(
      await screen.findByRole('radio', { name: 'Purchase price, This device: $40.00' }),
    ).toBeChecked();
  });

  test('on a doll removed elsewhere can restore the doll with the edit', async () => {
    const app = await queueConflictingPrice({ removedAt: Date.now() });
    await pressButton(app.user, 'Back');
    await pressButton(app.user, 'Review');

    await pressButton(app.user, 'Restore and save');

    await screen.findByText('Nothing to review');
    await waitForStoredPrice(app, 4000);
    expect(await readItem(app.account, app.item.dollId)).toMatchObject({ removedAt: null });
  });

  test('that no other change explains is not blamed on another device', async () => {
    const app = await queueConflictingPrice({ purchasePriceCents: 5500 });
    await changeElsewhere(app, { purchasePriceCents: null });

    await pressButton(app.user, 'Review');

    expect(await screen.findByText(/These changes haven't been saved/)).toBeOnTheScreen();
  });

  test('can be discarded, which keeps the stored value', async () => {
    const { user, account, item } = await queueConflictingPrice({ purchasePriceCents: 5500 });
    await pressButton(user, 'Review');

    await pressButton(user, 'Discard my changes');
    await pressButton(user, 'Discard changes');

    await screen.findByText('Nothing to review');
    expect(await readItem(account, item.dollId)).toMatchObject({ purchasePriceCents: 5500 });
  });
});
