import { SAMPLE_ITEMS } from '../../samples/sampleItems';
import { captureOtherViewports, getButton, getInput } from '../dollPages';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'search',
    account: { items: SAMPLE_ITEMS.filter((item) => item.catalogDoll.title !== 'Ballerina #2') },
    async run(context) {
      const { page, network, capture } = context;
      const searchField = page.getByPlaceholder('Title, brand, year or stock number');
      await page.getByRole('searchbox').waitFor();
      await network.stallRequests('firestore', 'runQuery');
      await getButton(page, 'Add a doll').click();
      await page.getByRole('progressbar', { name: 'Loading dolls' }).waitFor();
      await capture('loading');
      await network.restore();

      await searchField.fill('amara ballerina');
      await page.getByText(/matches in the shared catalog/).waitFor();
      await capture('results');
      await captureOtherViewports(context, 'results');
      await getButton(page, /^Add another/).click();
      await getButton(page, 'Raise quantity').waitFor();
      await capture('duplicate');
      await getButton(page, 'Cancel').click();

      await searchField.fill('Zenobia');
      await page.getByText('No matches in the catalog').waitFor();
      await capture('no-match');
      await network.refuseRequests('firestore', 'runQuery', 403);
      await searchField.fill('Zenobia 2');
      await page.getByText("The catalog didn't load").waitFor();
      await capture('error');
      await network.restore();
      await network.goOffline();
      await searchField.fill('Zenobia 3');
      await page.getByRole('heading', { name: "You're offline" }).waitFor();
      await capture('offline');
    },
  },
  {
    name: 'create',
    async run({ page, capture }) {
      await getButton(page, 'Add a doll').click();
      await getButton(page, 'Create new doll').click();
      await getInput(page, 'Title').waitFor();
      await capture('empty');
      await getInput(page, 'Year').fill('199');
      await getButton(page, 'Create and add to collection').click();
      await page.getByText('Enter a title.').waitFor();
      await capture('errors');
      await getInput(page, 'Year').fill('');
      await getInput(page, 'Title').fill('Ballerina');
      await page.getByText('Already in the catalog?').waitFor();
      await getInput(page, 'Brand').focus();
      await capture('suggestions');
      await getButton(page, 'Compare').click();
      await capture('likely-duplicates');
      await getButton(page, 'Mine is different').click();
      await page.getByRole('dialog').waitFor({ state: 'detached' });
      await getButton(page, 'Close').click();
      await getButton(page, 'Keep editing').waitFor();
      await capture('unsaved');
    },
  },
];
