import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { writeDocuments } from '../helpers/accounts';
import { buildItem } from '../helpers/builders';
import { readItem } from '../helpers/dollScreens';
import { buildItems, findTile, waitForTileCount } from '../helpers/listScreens';
import { pressButton, renderApp } from '../helpers/renderApp';

async function enterSearchText(text) {
  fireEvent.changeText(await screen.findByRole('searchbox'), text);
}

async function selectDolls(user, titles) {
  await pressButton(user, 'Select dolls');
  for (const name of titles) await user.press(await screen.findByRole('checkbox', { name }));
}

describe('multi-select', () => {
  test('a long press selects a doll', async () => {
    const { user } = await renderApp({ items: buildItems() });

    await user.longPress(await findTile('Violet'), { duration: 700 });

    expect(screen.getByText('1 selected')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Violet' })).toBeChecked();
  });

  test('"Select all" moves only the dolls that match the search', async () => {
    const { user } = await renderApp({
      items: [...buildItems(), buildItem({ title: 'Violetta' })],
    });
    await enterSearchText('violet');
    await selectDolls(user, []);

    await pressButton(user, 'Select all');
    await pressButton(user, 'Move to wishlist');

    expect(await screen.findByText('Moved 2 dolls to your wishlist.')).toBeOnTheScreen();
    expect(await screen.findByText('0 of 2')).toBeOnTheScreen();
  });

  test('"Set location" saves the trimmed text', async () => {
    const items = buildItems();
    const { user, account } = await renderApp({ items });
    await selectDolls(user, ['Apple Girl', 'Violet']);

    await pressButton(user, 'Set location');
    fireEvent.changeText(screen.getByLabelText('Storage location'), ' Hall cabinet ');
    await pressButton(user, 'Save');
    await screen.findByText('Updated 2 dolls.');

    const documents = await Promise.all(items.map((item) => readItem(account, item.dollId)));
    const locations = documents.map((document) => document.storageLocation);
    expect(locations).toEqual(['Hall cabinet', 'Hall cabinet', null]);
  });

  test('a location over the limit gets an inline error', async () => {
    const { user } = await renderApp({ items: buildItems() });
    await selectDolls(user, ['Violet']);
    await pressButton(user, 'Set location');

    fireEvent.changeText(screen.getByLabelText('Storage location'), 'x'.repeat(101));

    expect(screen.getByRole('alert')).toHaveTextContent(/100 characters/);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('"Set condition" shows on each selected row', async () => {
    const { user } = await renderApp({ items: buildItems(), profile: { viewMode: 'list' } });
    await selectDolls(user, ['Apple Girl', 'Violet']);

    await pressButton(user, 'Set condition');
    await pressButton(user, 'Mint in box');

    await waitFor(() => expect(screen.getAllByText('Mint in box')).toHaveLength(2));
  });

  test('Undo brings removed dolls back', async () => {
    const { user } = await renderApp({ items: buildItems() });
    await selectDolls(user, ['Apple Girl', 'Violet']);
    await pressButton(user, 'Remove');
    await waitForTileCount(1);

    await pressButton(user, 'Undo');

    await waitForTileCount(3);
  });

  test('removing more than ten dolls is confirmed first', async () => {
    const { user } = await renderApp({ items: Array.from({ length: 11 }, () => buildItem()) });
    await selectDolls(user, []);
    await pressButton(user, 'Select all');

    await pressButton(user, 'Remove');
    await pressButton(user, 'Remove 11 dolls');

    expect(await screen.findByText('No dolls yet')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Wishlist' })).toBeOnTheScreen();
  });

  test('a doll that could not be saved is named and stays selected', async () => {
    const items = buildItems();
    const { user, account } = await renderApp({ items });
    await selectDolls(user, ['Apple Girl', 'Violet']);
    // An old syncedAt keeps this change from reaching the app before its own edit.
    const changes = { condition: 'poor', syncedAt: new Date(0) };
    const document = { ...(await readItem(account, items[1].dollId)), ...changes };
    await writeDocuments([[`users/${account.uid}/items/${items[1].dollId}`, document]]);

    await pressButton(user, 'Set condition');
    await pressButton(user, 'Good');

    expect(await screen.findByText(/Skipped “Violet”/)).toBeOnTheScreen();
    expect(await screen.findByText('1 selected')).toBeOnTheScreen();
  });
});
