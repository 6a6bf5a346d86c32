import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { Image } from 'expo-image';
import { readDocument, seedItems } from '../helpers/accounts';
import { buildItem, createTestId } from '../helpers/builders';
import { failUploads, pickPhoto, readItem, renderDollDetail } from '../helpers/dollScreens';
import { pressButton, renderApp } from '../helpers/renderApp';

// No image ever loads under Jest, which is the same as a request that never finishes.
describe('slow images', () => {
  const listRequestedUris = () =>
    screen.UNSAFE_queryAllByType(Image).map((image) => image.props.source);

  test('the grid shows titles at once and requests only thumbnails', async () => {
    const imageKey = createTestId();
    const { device } = await renderApp({ items: [buildItem({ imageKey })] });

    expect(await screen.findByText('Apple Girl')).toBeOnTheScreen();
    const { urlFor } = device.clientOptions.mediaStore;
    expect(listRequestedUris()).toContain(urlFor(imageKey, 'thumbnail'));
    expect(listRequestedUris()).not.toContain(urlFor(imageKey, 'original'));
  });

  test('a photo that failed offline is requested again after reconnecting', async () => {
    const imageKey = createTestId();
    const { fakes, device } = await renderApp({ items: [buildItem({ imageKey })] });
    await screen.findByText('Apple Girl');
    fakes.network.setConnected(false);
    await screen.findByText("You're offline");
    fireEvent(screen.UNSAFE_getByType(Image), 'error');
    expect(listRequestedUris()).toEqual([]);

    fakes.network.setConnected(true);

    const thumbnailUrl = device.clientOptions.mediaStore.urlFor(imageKey, 'thumbnail');
    await waitFor(() => expect(listRequestedUris()).toEqual([thumbnailUrl]));
  });

  test('Doll Detail shows the thumbnail until the original has loaded', async () => {
    const imageKey = createTestId();
    const { device } = await renderDollDetail({ imageKey });

    const { urlFor } = device.clientOptions.mediaStore;
    expect(screen.UNSAFE_getAllByType(Image).map((image) => image.props)).toContainEqual(
      expect.objectContaining({
        source: urlFor(imageKey, 'original'),
        placeholder: urlFor(imageKey, 'thumbnail'),
      }),
    );
  });
});

describe('Doll Detail', () => {
  test('"Move to wishlist" moves the doll', async () => {
    const { user, account, item } = await renderDollDetail();

    await pressButton(user, 'Move to wishlist');

    expect(await screen.findByText('On your wishlist')).toBeOnTheScreen();
    expect(await readItem(account, item.dollId)).toMatchObject({ status: 'wishlist' });
  });

  test('"Remove" returns to the list and leaves the catalog entry', async () => {
    const { user, item } = await renderDollDetail();

    await pressButton(user, 'Remove');

    expect(await screen.findByText('No dolls yet')).toBeOnTheScreen();
    expect(await readDocument(`catalog/${item.dollId}`)).toMatchObject({ title: 'Apple Girl' });
  });

  test('Undo brings a removed doll back with its details', async () => {
    const { user, account, item } = await renderDollDetail({ personalNotes: 'Boxed.' });
    await pressButton(user, 'Remove');

    await pressButton(user, 'Undo');

    await screen.findByText('Restored “Apple Girl”.');
    expect(await readItem(account, item.dollId)).toMatchObject({
      removedAt: null,
      personalNotes: 'Boxed.',
    });
  });

  test('offline without the pack, every write control is disabled', async () => {
    const { fakes } = await renderDollDetail();

    fakes.network.setConnected(false);

    await screen.findByText("You're offline");
    const writeControls = screen.getAllByRole('button', { name: /^(Edit|Add|Move|Remove)/ });
    expect(writeControls).toHaveLength(8);
    for (const control of writeControls) expect(control).toBeDisabled();
  });
});

describe('My photos', () => {
  test('an added photo is stored on the item and not in the catalog', async () => {
    const app = await renderDollDetail();

    await pickPhoto(app, 'Add to my photos');

    await screen.findByRole('button', { name: 'My photo 1, cover' });
    expect((await readItem(app.account, app.item.dollId)).photoKeys).toHaveLength(1);
    expect(await readDocument(`catalog/${app.item.dollId}`)).toMatchObject({ imageKey: null });
  });

  test('a failed upload can be retried', async () => {
    const app = await renderDollDetail();
    const uploadSpy = failUploads(app);
    await pickPhoto(app, 'Add to my photos');
    await screen.findByText('Photo not uploaded, retry.');
    uploadSpy.mockRestore();

    await pressButton(app.user, 'Retry');

    expect(await screen.findByRole('button', { name: 'My photo 1, cover' })).toBeOnTheScreen();
  });

  test('a photo added on another device meanwhile is kept', async () => {
    const app = await renderDollDetail();
    const uploadSpy = failUploads(app);
    await pickPhoto(app, 'Add to my photos');
    await screen.findByText('Photo not uploaded, retry.');
    uploadSpy.mockImplementation(async () => {
      await seedItems(app.account.uid, [{ ...app.item, photoKeys: [createTestId()] }]);
      return { kind: 'ok' };
    });

    await pressButton(app.user, 'Retry');

    await screen.findByRole('button', { name: /^My photo 2/ });
    expect((await readItem(app.account, app.item.dollId)).photoKeys).toHaveLength(2);
  });

  test('a doll with 12 photos names the limit instead of offering another', async () => {
    await renderDollDetail({ photoKeys: range(12).map(createTestId) });

    expect(screen.getByText(/up to 12 of your photos/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add to my photos' })).not.toBeOnTheScreen();
  });

  test('a photo can be made the cover', async () => {
    const photoKeys = [createTestId(), createTestId()];
    const { user, account, item } = await renderDollDetail({ imageKey: createTestId(), photoKeys });
    await pressButton(user, 'My photo 2');

    await pressButton(user, 'Use as cover');

    await screen.findByText('Updated “Apple Girl”.');
    expect(await readItem(account, item.dollId)).toMatchObject({ coverPhotoKey: photoKeys[1] });
  });

  test('removing the last photo shows the one before it', async () => {
    const photoKeys = [createTestId(), createTestId(), createTestId()];
    const { user, account, item } = await renderDollDetail({ photoKeys });
    await pressButton(user, 'My photo 3');

    await pressButton(user, 'Remove photo');
    await pressButton(user, 'Remove');

    expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
    expect((await readItem(account, item.dollId)).photoKeys).toEqual(photoKeys.slice(0, 2));
  });
});
