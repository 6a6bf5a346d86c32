import { EMPTY_PERSONAL_FIELDS } from '@vitrine/domain';
import { generateItems } from '../../samples/generateItems';
import { LONG_TEXT_ITEMS } from '../longTextItems';
import type { Scenario, ScenarioContext } from '../scenario';

function openInsights({ page }: ScenarioContext) {
  return page.getByRole('tab', { name: 'Insights' }).click();
}

async function captureAllCards(context: ScenarioContext) {
  const { page, capture } = context;
  await openInsights(context);
  await page.getByRole('heading', { name: 'Collection value' }).waitFor();
  await capture('top');
  for (const [stepName, heading] of [
    ['middle', 'By decade'],
    ['bottom', 'By storage location'],
  ]) {
    await page
      .getByRole('heading', { name: heading })
      .evaluate((element) => element.parentElement?.parentElement?.scrollIntoView());
    await capture(stepName);
  }
}

const ITEMS_WITHOUT_DETAILS = generateItems(300).map((item) => ({
  ...item,
  ...EMPTY_PERSONAL_FIELDS,
}));

export const scenarios: Scenario[] = [
  { name: 'samples', run: captureAllCards },
  { name: 'midnight', account: { profile: { themeId: 'midnight' } }, run: captureAllCards },
  { name: 'tablet', viewport: 'tablet', run: captureAllCards },
  { name: 'without-details', account: { items: ITEMS_WITHOUT_DETAILS }, run: captureAllCards },
  {
    name: 'long-text',
    viewport: 'smallPhone',
    account: { items: LONG_TEXT_ITEMS },
    run: captureAllCards,
  },
  {
    name: 'empty',
    account: { items: [] },
    async run(context) {
      await openInsights(context);
      await context.page.getByText('No insights yet').waitFor();
    },
  },
  {
    name: 'loading',
    prepare: ({ network }) => network.stallRequests('firestore'),
    run: openInsights,
  },
  {
    name: 'offline',
    async run(context) {
      await openInsights(context);
      await context.page.getByRole('heading', { name: 'Collection value' }).waitFor();
      await context.network.goOffline();
      await context.page
        .getByText(/You.re offline/)
        .last()
        .waitFor();
    },
  },
];
