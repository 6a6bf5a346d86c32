import { getViewport } from '../../browser/viewports';
import { LONG_TEXT_ITEMS } from '../longTextItems';
import type { Scenario, ScenarioContext } from '../scenario';

/** A resize alone leaves `screen.orientation` unchanged. */
async function rotateToLandscape({ page, setViewport }: ScenarioContext) {
  const { width, height, deviceScaleFactor } = getViewport('landscape');
  await setViewport('landscape');
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setDeviceMetricsOverride', {
    width,
    height,
    deviceScaleFactor,
    mobile: false,
    screenOrientation: { type: 'landscapePrimary', angle: 90 },
  });
  await page.getByRole('button', { name: 'Close Coverflow' }).waitFor();
}

/** Moves the scrubber to 40% of the list. */
async function scrubForward({ page }: ScenarioContext) {
  await page.getByRole('slider', { name: 'Position' }).click({ position: { x: 54, y: 30 } });
}

async function rotateToCoverflow(context: ScenarioContext) {
  await context.page.getByRole('button', { name: 'Coverflow' }).waitFor();
  await rotateToLandscape(context);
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
    async run(context) {
      await context.page.getByText('No dolls yet').waitFor();
      await rotateToLandscape(context);
    },
  },
  {
    name: 'no-match',
    async run(context) {
      await context.page.getByRole('searchbox').fill('unicorn');
      await rotateToLandscape(context);
    },
  },
  {
    name: 'loading',
    prepare: ({ network }) => network.stallRequests('firestore'),
    async run(context) {
      await context.page.getByRole('tab', { name: 'Collection' }).waitFor();
      await rotateToLandscape(context);
    },
  },
];
