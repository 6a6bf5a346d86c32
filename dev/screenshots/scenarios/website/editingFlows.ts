import { randomBytes } from 'node:crypto';
import path from 'node:path';
import type { Page } from '@playwright/test';
import {
  catalogDollSchema,
  encodeRandomId,
  RANDOM_ID_BYTE_COUNT,
  type Item,
} from '@vitrine/domain';
import { CORRECTED_DOLL_TITLE, getSampleDoll } from '../../../samples/sampleDolls';
import { SAMPLE_ITEMS } from '../../../samples/sampleItems';
import { editAsAnotherCollector } from '../../../seed/editAsAnotherCollector';
import { ROOT_DIRECTORY } from '../../../stack/paths';
import { clickButton, clickLink, waitForText, type Flow } from './flow';

const PHOTO_PATH = path.join(ROOT_DIRECTORY, 'assets/sign-in/winter.jpg');

const EDITED_TITLE = 'Amélie in Rose';

/** The sample items, with a new doll in place of the edited one, which other scenarios show. */
function createEditableItems(): Item[] {
  const dollId = encodeRandomId(randomBytes(RANDOM_ID_BYTE_COUNT));
  return SAMPLE_ITEMS.map((item) =>
    item.catalogDoll.title === EDITED_TITLE ? { ...item, dollId } : item,
  );
}

async function correctOpenDollAsAnotherCollector(page: Page): Promise<void> {
  const dollId = new URL(page.url()).searchParams.get('doll');
  const doll = catalogDollSchema.parse({ ...getSampleDoll(EDITED_TITLE), id: dollId });
  await editAsAnotherCollector(doll, { year: 1961, edition: 'Second edition', country: 'Belgium' });
}

export const EDITING_FLOWS: Flow[] = [
  {
    name: 'personal',
    async run({ page, network, capture }) {
      await clickLink(page, CORRECTED_DOLL_TITLE);
      await clickButton(page, 'Edit personal details');
      await page.getByLabel('Current value').fill('-185');
      await clickButton(page, 'Save');
      await capture('invalid');
      await clickButton(page, 'Cancel');
      await capture('discard');
      await clickButton(page, 'Discard changes');

      await page.locator('input[type=file]').setInputFiles(PHOTO_PATH);
      await page.getByRole('button', { name: 'My photo 1' }).waitFor();
      await network.dropRequests('functions', 'media');
      await page.locator('input[type=file]').setInputFiles(PHOTO_PATH);
      await page.getByRole('button', { name: 'Retry' }).scrollIntoViewIfNeeded();
      await capture('my-photos');
      await network.restore();
      await clickButton(page, 'My photo 1');
      await capture('my-photo-viewer');
      await clickButton(page, 'Close');

      await clickButton(page, 'Remove');
      await waitForText(page, 'Undo');
      await capture('removed');
      await page.goBack();
      await capture('missing-doll');
    },
  },
  {
    name: 'catalog',
    createItems: createEditableItems,
    async run({ page, network, capture }) {
      await clickLink(page, EDITED_TITLE);
      await clickButton(page, 'Edit catalog details');
      await page.getByLabel('Year').fill('1960');
      await page.getByLabel('Edition').fill('Numbered');
      await capture('edit');
      await correctOpenDollAsAnotherCollector(page);
      await clickButton(page, 'Save for everyone');
      await waitForText(page, 'Reapply and save');
      await capture('conflict');
      await clickButton(page, 'Reapply and save');
      await clickButton(page, 'History');
      await waitForText(page, 'Restore this version');
      await capture('history');
      await clickButton(page, 'Restore this version');
      await capture('restore');
      await clickButton(page, 'Cancel');
      await clickButton(page, 'Close');

      await network.dropRequests('functions', 'media');
      await clickButton(page, 'Edit catalog details');
      await page.getByRole('dialog').locator('input[type=file]').setInputFiles(PHOTO_PATH);
      await waitForText(page, 'Retry upload');
      await capture('upload-failed');
      await page.getByLabel('Year').fill('1962');
      await clickButton(page, 'Save for everyone');
      await waitForText(page, 'Everything else is saved.');
      await capture('saved-without-photo');
    },
  },
  {
    name: 'add',
    path: '/collection/add',
    async run({ page, network, capture }) {
      await page.getByRole('searchbox').fill('Amara Vale');
      await waitForText(page, /matches in the shared catalog/);
      await capture('results');
      await clickButton(page, 'Add another');
      await waitForText(page, 'Raise quantity');
      await capture('duplicate');
      await clickButton(page, 'Cancel');
      await page.getByRole('searchbox').fill('zeppelin');
      await waitForText(page, 'Not in the catalog yet');
      await capture('no-match');
      await clickButton(page, 'Create new doll');
      await page.getByLabel('Title').fill('Holiday Angel');
      await waitForText(page, 'Already in the catalog?');
      await capture('new-doll');
      await network.goOffline();
      await waitForText(page, 'What you entered stays here.');
      await capture('new-doll-offline');
    },
  },
];
