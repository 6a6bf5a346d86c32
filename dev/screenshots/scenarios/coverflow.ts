import { LONG_TEXT_ITEMS } from '../longTextItems';
import type { Scenario, ScenarioContext } from '../scenario';

/** Drags the scrubber to 40% of the list. */
async function scrubForward({ page }: ScenarioContext) {
  await page.getByRole('slider', { name: 'Position' }).click({ position: { x: 54, y: 30 } });
}

async function rotateToCoverflow(context: ScenarioContext) {
  await context.page.getByRole('button', { name: 'Coverflow' }).waitFor();
  await context.setViewport('landscape');
  await scrubForward(context);
}

async function pressCoverflowButton(context: ScenarioContext) {
  await context.page.getByRole('button', { name: 'Coverflow' }).click();
  await scrubForward(context);
}

export const scenarios: Scenario[] = [
  { name: 'landscape', run: rotateToCoverflow },
  { name: 'midnight', account: { profile: { themeId: 'midnight' } }, run: rotateToCoverflow },
  { name: 'long-text', account: { items: LONG_TEXT_ITEMS }, run: rotateToCoverflow },
  { name: 'portrait', run: pressCoverflowButton },
  { name: 'tablet', viewport: 'tablet', run: pressCoverflowButton },
  {
    name: 'small-phone',
    viewport: 'smallPhone',
    account: { items: LONG_TEXT_ITEMS },
    run: pressCoverflowButton,
  },
  {
    name: 'empty',
    account: { items: [] },
    async run({ page, setViewport }) {
      await page.getByText('No dolls yet').waitFor();
      await setViewport('landscape');
      await page.getByRole('button', { name: 'Close Coverflow' }).waitFor();
    },
  },
  {
    name: 'no-match',
    async run({ page, setViewport }) {
      await page.getByRole('searchbox').fill('unicorn');
      await setViewport('landscape');
      await page.getByRole('button', { name: 'Close Coverflow' }).waitFor();
    },
  },
  {
    name: 'loading',
    prepare: ({ network }) => network.stallRequests('firestore'),
    async run({ page, setViewport }) {
      await page.getByRole('tab', { name: 'Collection' }).waitFor();
      await setViewport('landscape');
      await page.getByRole('button', { name: 'Close Coverflow' }).waitFor();
    },
  },
];
