import { readFile } from 'node:fs/promises';
import { getCatalogDoll } from '@vitrine/domain';
import { editAsAnotherCollector } from '../../seed/editAsAnotherCollector';
import {
  buildEditableItem,
  captureOtherViewports,
  choosePhoto,
  getButton,
  getInput,
  openDoll,
  SAMPLE_PHOTO_PATH,
} from '../dollPages';
import type { Scenario } from '../scenario';

const contestedItem = buildEditableItem({ edition: 'Numbered' });
const photographedItem = buildEditableItem();

export const scenarios: Scenario[] = [
  {
    name: 'conflict',
    account: { items: [contestedItem] },
    async run(context) {
      const { page, capture, setViewport } = context;
      await openDoll(page, contestedItem.catalogDoll.title);
      await getButton(page, 'Edit: Catalog details').click();
      await getInput(page, 'Year').fill('1997');
      await getInput(page, 'Year').blur();
      await capture('form');
      await captureOtherViewports(context, 'form');

      await editAsAnotherCollector(getCatalogDoll(contestedItem), {
        year: 1999,
        edition: 'Holiday edition',
      });
      await getButton(page, 'Save for everyone').click();
      await getButton(page, 'Reapply and save').waitFor();
      await capture('prompt');
      await setViewport('smallPhone');
      await capture('prompt-smallPhone');
    },
  },
  {
    name: 'photo',
    account: { items: [photographedItem] },
    async run({ page, network, capture }) {
      await openDoll(page, photographedItem.catalogDoll.title);
      await getButton(page, 'Edit: Catalog details').click();
      await getInput(page, 'Edition').fill('Gold label');

      await network.stallRequests('functions', 'media');
      await getButton(page, 'Replace photo').click();
      await capture('source');
      const truncatedJpeg = (await readFile(SAMPLE_PHOTO_PATH)).subarray(0, 5000);
      await choosePhoto(page, { name: 'doll.jpg', mimeType: 'image/jpeg', buffer: truncatedJpeg });
      await page.getByRole('progressbar', { name: 'Uploading photo' }).waitFor();
      await capture('uploading');
      await network.restore();
      await page.getByRole('alert').waitFor();
      await capture('rejected');

      await network.dropRequests('functions', 'media');
      await getButton(page, 'Replace photo').click();
      await choosePhoto(page, SAMPLE_PHOTO_PATH);
      await page.getByText('Photo not uploaded, retry.').waitFor();
      await getButton(page, 'Save for everyone').click();
      await page.getByText('Everything else is saved.').waitFor();
      await capture('saved-without-photo');
      await network.restore();
      await getButton(page, 'Retry photo upload').click();
      await page.getByText('Saved for everyone.').waitFor();

      await network.stallRequests('firestore', 'runQuery');
      await getButton(page, /^History/).click();
      await page.getByRole('progressbar', { name: 'Loading history' }).waitFor();
      await capture('history-loading');
      await network.restore();
      await getButton(page, 'Restore this version: version 2').waitFor();
      await capture('history-photo');
    },
  },
  {
    name: 'history',
    async run(context) {
      const { page, network, capture } = context;
      await openDoll(page, 'The Holiday Angel');
      await network.refuseRequests('firestore', 'runQuery', 403);
      await getButton(page, /^History/).click();
      await page.getByText("The history didn't load").waitFor();
      await capture('error');
      await network.restore();
      await network.goOffline();
      await getButton(page, 'Try again').click();
      await page.getByRole('heading', { name: "You're offline" }).waitFor();
      await capture('offline');
      await network.restore();

      await getButton(page, /^Restore this version/).waitFor();
      await capture('list');
      await captureOtherViewports(context, 'list');
      await getButton(page, /^Restore this version/).click();
      await getButton(page, 'Restore for everyone').waitFor();
      await capture('restore');
    },
  },
];
