import { screen } from '@testing-library/react-native';
import { createWorkbook } from '../../dev/import/createWorkbook';
import { createTestId } from '../helpers/builders';
import { buildImportFile } from '../helpers/importFiles';
import { loseNextResponse } from '../helpers/loseNextResponse';
import { pressButton, renderApp } from '../helpers/renderApp';

/** Opens Import from the empty collection and chooses a file with `content`. */
async function chooseFile(content) {
  const app = await renderApp();
  app.fakes.documentPicker.nextDocument = buildImportFile(content);
  await pressButton(app.user, /^Import/);
  await pressButton(app.user, 'Choose a file');
  return app;
}

async function importOneDoll() {
  const app = await chooseFile(`Name,Brand\nApple Girl,${createTestId()}`);
  await pressButton(app.user, 'Preview 1 row');
  await pressButton(app.user, 'Import 1 doll');
  await screen.findByText('Your dolls are in');
  return app;
}

test('an imported doll appears in the collection', async () => {
  const { user } = await importOneDoll();

  await pressButton(user, 'See my dolls');

  expect(await screen.findByRole('button', { name: /^Apple Girl/ })).toBeOnTheScreen();
});

test('after Undo the same file can be imported again', async () => {
  const { user } = await importOneDoll();
  await pressButton(user, 'Undo import');
  await pressButton(user, 'Remove the dolls');

  await pressButton(user, 'Match columns again');
  await pressButton(user, 'Preview 1 row');

  expect(await screen.findByText('Matched in the catalog')).toBeOnTheScreen();
});

test('an Undo that failed can be finished', async () => {
  const { user } = await importOneDoll();
  loseNextResponse('undoImport');
  await pressButton(user, 'Undo import');
  await pressButton(user, 'Remove the dolls');
  await screen.findByText('Undo isn’t finished');

  await pressButton(user, 'Finish undo');

  expect(await screen.findByText('Import undone')).toBeOnTheScreen();
});

test('the review waits for the brand and the date order', async () => {
  const { user } = await chooseFile('Name,Bought\nApple Girl,03/04/2021\n,03/04/2021');
  await pressButton(user, 'Preview 2 rows');
  await screen.findByText(/Choose whether the day or the month comes first/);

  await user.paste(screen.getByLabelText(/^Brand for all dolls/), createTestId());
  await user.press(screen.getByRole('radio', { name: 'Day first' }));
  await pressButton(user, 'Preview 2 rows');

  expect(await screen.findByText('Row 3: No title.')).toBeOnTheScreen();
});

test('a workbook that the zip library would inflate in a Worker is read', async () => {
  const rows = Array.from({ length: 600 }, (_row, index) => [`Doll ${index}`, 'x'.repeat(1000)]);

  await chooseFile(createWorkbook([{ name: 'Dolls', rows: [['Name', 'Notes'], ...rows] }]));

  expect(await screen.findByText('600 rows · 2 columns')).toBeOnTheScreen();
});

test('a file that is not UTF-8 is refused with the way to save it', async () => {
  await chooseFile(Uint8Array.of(0x4b, 0xe4, 0x74, 0x68, 0x65));

  expect(await screen.findByText(/save it as “CSV UTF-8”/)).toBeOnTheScreen();
});
