import { screen, waitFor } from '@testing-library/react-native';
import { getCatalogDoll } from '@vitrine/domain';
import { editAsAnotherCollector } from '../../dev/seed/editAsAnotherCollector';
import { createTestAccount, readDocument } from '../helpers/accounts';
import { createTestId } from '../helpers/builders';
import {
  failUploads,
  fillInput,
  pickPhoto,
  renderDollDetail,
  TRUNCATED_JPEG_BYTES,
  waitForDollDetail,
} from '../helpers/dollScreens';
import { pressButton } from '../helpers/renderApp';
import { createTestClient } from '../helpers/testClient';
import { waitUntil } from '../helpers/waitUntil';

const readDoll = (item) => readDocument(`catalog/${item.dollId}`);
const readRevision = (item, version) => readDocument(`catalog/${item.dollId}/revisions/${version}`);

async function renderCatalogEdit(itemOverrides = {}) {
  const app = await renderDollDetail({ year: 1998, ...itemOverrides });
  await pressButton(app.user, 'Edit: Catalog details');
  return app;
}

async function saveAndReturn(user, buttonName = 'Save for everyone') {
  await pressButton(user, buttonName);
  await waitForDollDetail();
}

describe('Catalog Edit', () => {
  test('acceptance 7: a correction reaches another owner and is recorded', async () => {
    const { user, item, account } = await renderCatalogEdit();
    const { session } = await createTestClient(await createTestAccount({ items: [item] }));
    const getOtherOwnersYear = () => session.itemStore.getState().owned[0].catalogDoll.year;

    await fillInput('Year', '1999');
    await saveAndReturn(user);

    await waitUntil(() => getOtherOwnersYear() !== 1998);
    expect(getOtherOwnersYear()).toBe(1999);
    expect(await readRevision(item, 2)).toMatchObject({
      userId: account.uid,
      changedFields: { year: { old: 1998, new: 1999 } },
    });
  });

  test("another collector's correction appears on the open Doll Detail", async () => {
    const { item } = await renderDollDetail({ year: 1998 });

    await editAsAnotherCollector(getCatalogDoll(item), { year: 1999 });

    expect(await screen.findByLabelText('Year: 1999')).toBeOnTheScreen();
  });

  test('changing only the title keeps the photo', async () => {
    const imageKey = createTestId();
    const { user, item } = await renderCatalogEdit({ imageKey });

    await fillInput('Title', 'Violet');
    await saveAndReturn(user);

    expect(await readDoll(item)).toMatchObject({ title: 'Violet', imageKey });
    expect(Object.keys((await readRevision(item, 2)).changedFields)).toEqual(['title']);
  });

  test('a save without a change writes no revision', async () => {
    const { user, item } = await renderCatalogEdit({ notes: 'Stored with a line break.\n' });

    await saveAndReturn(user);

    expect(await readRevision(item, 2)).toBeUndefined();
  });
});

describe('a version conflict', () => {
  async function renderConflict(theirChanges, prepareForm = async () => {}) {
    const app = await renderCatalogEdit();
    await fillInput('Year', '1997');
    await prepareForm(app);
    await editAsAnotherCollector(getCatalogDoll(app.item), theirChanges);
    await pressButton(app.user, 'Save for everyone');
    await screen.findByText('This doll was just edited');
    return app;
  }

  test('acceptance 12: the second user to save sees both values', async () => {
    const { item } = await renderConflict({ year: 1999 });

    expect(screen.getByRole('radio', { name: 'Year, Their value: 1999' })).not.toBeChecked();
    expect(screen.getByRole('radio', { name: 'Year, My value: 1997' })).toBeChecked();
    expect(await readDoll(item)).toMatchObject({ year: 1999, version: 2 });
  });

  test('reapplying keeps a field that the user did not touch', async () => {
    const { user, item } = await renderConflict({ edition: 'Holiday' });

    await saveAndReturn(user, 'Reapply and save');

    expect(await readDoll(item)).toMatchObject({ year: 1997, edition: 'Holiday', version: 3 });
  });

  test('choosing their value keeps it', async () => {
    const { user, item } = await renderConflict({ year: 1999 });

    await user.press(screen.getByRole('radio', { name: 'Year, Their value: 1999' }));
    await saveAndReturn(user, 'Reapply and save');

    expect(await readDoll(item)).toMatchObject({ year: 1999, version: 2 });
  });

  test('reapplying keeps a chosen photo', async () => {
    const { user, item } = await renderConflict({ year: 1999 }, (app) =>
      pickPhoto(app, 'Add a photo'),
    );

    await saveAndReturn(user, 'Reapply and save');

    expect(await readDoll(item)).toMatchObject({ imageKey: expect.any(String) });
  });
});

describe('the catalog photo', () => {
  async function saveWithFailedUpload() {
    const app = await renderCatalogEdit();
    const uploadSpy = failUploads(app);
    await fillInput('Year', '1999');
    await pickPhoto(app, 'Add a photo');
    await pressButton(app.user, 'Save for everyone');
    await screen.findByText('Everything else is saved.');
    uploadSpy.mockRestore();
    return app;
  }

  test('a failed upload saves the edit without the image', async () => {
    const { item } = await saveWithFailedUpload();

    expect(screen.getByText('Photo not uploaded, retry.')).toBeOnTheScreen();
    expect(await readDoll(item)).toMatchObject({ year: 1999, imageKey: null });
  });

  test('the retry attaches the photo', async () => {
    const { user, item } = await saveWithFailedUpload();

    await saveAndReturn(user, 'Retry photo upload');

    expect(await readDoll(item)).toMatchObject({ year: 1999, imageKey: expect.any(String) });
  });

  test('discarding the form while a save waits for the upload saves nothing', async () => {
    const app = await renderCatalogEdit();
    let finishUpload;
    failUploads(app).mockReturnValue(new Promise((resolve) => (finishUpload = resolve)));
    await fillInput('Year', '1999');
    await pickPhoto(app, 'Add a photo');
    await pressButton(app.user, 'Save for everyone');
    await pressButton(app.user, 'Close');
    await saveAndReturn(app.user, 'Discard changes');

    finishUpload({ kind: 'offline' });

    await waitFor(() => expect(app.client.getSession().queryClient.isMutating()).toBe(0));
    expect(await readDoll(app.item)).toMatchObject({ year: 1998 });
  });

  test('a truncated file is named as damaged, and the form keeps its values', async () => {
    const app = await renderCatalogEdit();
    await fillInput('Year', '1999');

    await pickPhoto(app, 'Add a photo', TRUNCATED_JPEG_BYTES);

    expect(await screen.findByText(/damaged/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Year')).toHaveDisplayValue('1999');
  });

  test('a refused permission offers to open Settings', async () => {
    const { user, fakes } = await renderCatalogEdit();
    fakes.photoPicker.nextResult = { kind: 'permissionDenied' };
    await pressButton(user, 'Add a photo');
    await pressButton(user, 'Take a photo');

    await pressButton(user, 'Open Settings');

    expect(fakes.systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
  });
});

describe('History', () => {
  test("a revision shows its author and a field's old and new value", async () => {
    const { user, item } = await renderDollDetail({ year: 1998 });
    await editAsAnotherCollector(getCatalogDoll(item), { year: 1999 });

    await pressButton(user, /^History/);

    expect(await screen.findByText('Another collector edited this doll')).toBeOnTheScreen();
    expect(screen.getByLabelText('Year: from 1998 to 1999')).toBeOnTheScreen();
  });

  test('restoring a version brings back its photo, in a revision of its own', async () => {
    const app = await renderCatalogEdit();
    const { user, item } = app;
    await pickPhoto(app, 'Add a photo');
    await saveAndReturn(user);
    const { imageKey } = await readDoll(item);
    await editAsAnotherCollector(
      { ...getCatalogDoll(item), version: 2 },
      { imageKey: null, year: 1900 },
    );
    await pressButton(user, /^History/);

    await pressButton(user, 'Restore this version: version 2');
    await pressButton(user, 'Restore for everyone');

    expect(await screen.findByText(/Version 4$/)).toBeOnTheScreen();
    expect(await readDoll(item)).toMatchObject({ imageKey, year: 1998, version: 4 });
  });

  test('restoring does not overwrite an edit made since the history was loaded', async () => {
    const { user, item } = await renderDollDetail({ year: 1998 });
    const secondVersion = await editAsAnotherCollector(getCatalogDoll(item), { year: 1999 });
    const thirdVersion = await editAsAnotherCollector(secondVersion, { year: 2000 });
    await pressButton(user, /^History/);
    await pressButton(user, 'Restore this version: version 2');
    await editAsAnotherCollector(thirdVersion, { edition: 'Holiday' });

    await pressButton(user, 'Restore for everyone');

    expect(await screen.findByText(/^This doll was just edited/)).toBeOnTheScreen();
    expect(await readDoll(item)).toMatchObject({ year: 2000, edition: 'Holiday' });
  });
});
