import { screen, waitFor } from '@testing-library/react-native';
import { buildItem, createTestId } from '../helpers/builders';
import { openTab, pressButton, renderApp } from '../helpers/renderApp';

async function openReportSheet(user) {
  await openTab(user, 'Settings');
  await pressButton(user, /^Insurance report/);
}

async function waitForSharedHtml(fakes) {
  await waitFor(() => expect(fakes.sharing.sharedFiles).toHaveLength(1));
  return fakes.sharing.sharedFiles[0].text;
}

/** Fails the first attempt to load the only photo, which leaves the sheet asking what to do. */
async function renderMissingPhotoPrompt() {
  const app = await renderApp({
    items: [buildItem({ imageKey: createTestId() })],
    products: ['export'],
  });
  app.fakes.photoEncoder.encodeDataUrl.mockRejectedValueOnce(new Error('Connection reset'));
  await openReportSheet(app.user);
  await pressButton(app.user, 'Create PDF');
  await screen.findByText('1 photo couldn’t be loaded. Check your connection.');
  return app;
}

test('the report opens the Store sheet without the Export pack', async () => {
  const { user } = await renderApp({ items: [buildItem()] });

  await openReportSheet(user);

  expect(await screen.findByRole('button', { name: /^Buy Export/ })).toBeOnTheScreen();
});

test('the report lists the dolls that the Collection search shows', async () => {
  const items = [buildItem({ title: 'Apple Girl' }), buildItem({ title: 'The Zebra' })];
  const { user, fakes } = await renderApp({ items, products: ['export'] });
  await user.paste(await screen.findByRole('searchbox'), 'zebra');
  await openReportSheet(user);

  await pressButton(user, 'Create PDF');

  const html = await waitForSharedHtml(fakes);
  expect(html).toContain('The Zebra');
  expect(html).not.toContain('Apple Girl');
});

test('trying again embeds a photo that failed to load', async () => {
  const { user, fakes } = await renderMissingPhotoPrompt();

  await pressButton(user, 'Try again');

  expect(await waitForSharedHtml(fakes)).toContain('src="data:');
});

test('continuing marks a photo that failed to load', async () => {
  const { user, fakes } = await renderMissingPhotoPrompt();

  await pressButton(user, 'Continue without them');

  expect(await waitForSharedHtml(fakes)).toContain('Not loaded');
});

test('a failure to create the PDF is shown', async () => {
  const { user, fakes } = await renderApp({ items: [buildItem()], products: ['export'] });
  fakes.sharing.error = new Error('Disk full');
  await openReportSheet(user);

  await pressButton(user, 'Create PDF');

  expect(await screen.findByText('The report couldn’t be created. Try again.')).toBeOnTheScreen();
});

test('an empty collection has no report', async () => {
  const { user } = await renderApp({ products: ['export'] });

  await openReportSheet(user);

  expect(await screen.findByRole('button', { name: 'Create PDF' })).toBeDisabled();
});
