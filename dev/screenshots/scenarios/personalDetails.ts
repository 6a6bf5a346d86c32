import type { Page } from '@playwright/test';
import { seedItems } from '../../seed/seedDocuments';
import {
  buildEditableItem,
  captureOtherViewports,
  getButton,
  getInput,
  openDoll,
} from '../dollPages';
import type { Scenario } from '../scenario';

const changedItem = buildEditableItem({}, { purchasePriceCents: 4000 });
const removedItem = buildEditableItem({ title: 'Winter Fair Find', imageKey: null });
const contestedItem = buildEditableItem({}, { personalNotes: 'Boxed.' });

async function openForm(page: Page, title: string) {
  await openDoll(page, title);
  await getButton(page, 'Edit personal details').click();
}

async function savePurchase(page: Page, title: string) {
  await openForm(page, title);
  await getInput(page, 'Purchase price').fill('65');
  await getInput(page, 'Storage location').fill('Show bag');
  await getButton(page, 'Save').click();
  await page.getByText('Show bag', { exact: true }).waitFor();
  await getButton(page, 'Back').click();
}

export const scenarios: Scenario[] = [
  {
    name: 'form',
    async run(context) {
      const { page, network, capture } = context;
      await openForm(page, 'The Holiday Angel');
      await getInput(page, 'Current value').fill('-185');
      await getButton(page, 'Save').click();
      await page.getByText('Enter 0 or more.').waitFor();
      await capture('error');
      await captureOtherViewports(context, 'error');

      await getInput(page, 'Current value').fill('185');
      await getButton(page, 'Increase quantity').click();
      await getInput(page, 'Storage location').fill('');
      await capture('suggestions');
      await network.refuseRequests('firestore', 'commit', 403);
      await getButton(page, 'Save').click();
      await page.getByText('Not saved').waitFor();
      await capture('not-saved');
      await network.goOffline();
      await page.getByText('What you entered stays here.').waitFor();
      await capture('offline');
    },
  },
  {
    name: 'conflict',
    account: { items: [contestedItem] },
    async run({ page, account }) {
      await openForm(page, contestedItem.catalogDoll.title);
      await getInput(page, 'Current value').fill('185');
      await getInput(page, 'Personal notes').fill(
        'Boxed. The certificate is inside the lid, under the tissue.',
      );
      await seedItems(account.uid, [{ ...contestedItem, personalNotes: 'Boxed, with a stand.' }]);
      await getButton(page, 'Save').click();
      await getButton(page, 'Save these values').waitFor();
    },
  },
  {
    name: 'queued-conflicts',
    account: { items: [changedItem, removedItem], products: ['offline'] },
    async run({ page, account, network, capture }) {
      await page.getByRole('searchbox').waitFor();
      await network.goOffline();
      await savePurchase(page, changedItem.catalogDoll.title);
      await savePurchase(page, removedItem.catalogDoll.title);
      await seedItems(account.uid, [
        { ...changedItem, purchasePriceCents: 5500 },
        { ...removedItem, removedAt: Date.now() },
      ]);
      await network.restore();
      await page.getByText('2 dolls changed elsewhere').waitFor();
      await getButton(page, 'Review').click();
      await getButton(page, 'Save these values').waitFor();
      await capture('changed');
      await getButton(page, 'Save these values').click();
      await getButton(page, 'Save these values').waitFor({ state: 'detached' });
      await capture('removed');
      await getButton(page, 'Restore and save').click();
      await page.getByText('Nothing to review').waitFor();
      await capture('empty');
    },
  },
];
