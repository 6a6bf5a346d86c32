import type { Page } from '@playwright/test';
import { randomInt } from 'node:crypto';
import { createWorkbook } from '../../import/createWorkbook';
import { chooseImportFile, pressButton } from '../../import/driveImport';
import { SAMPLE_DOLLS } from '../../samples/sampleDolls';
import { SAMPLE_ITEMS } from '../../samples/sampleItems';
import type { Scenario, ScenarioContext } from '../scenario';

const ACCOUNT = { items: SAMPLE_ITEMS.filter((item) => item.dollId === SAMPLE_DOLLS[3]?.id) };
const NOT_UTF8_BYTES = Uint8Array.of(0x4b, 0xe4, 0x74, 0x68, 0x65);
const QUESTIONS_WORKBOOK = createWorkbook(
  ['Vintage', 'Modern'].map((name) => ({
    name,
    rows: [
      ['Name', 'Date bought'],
      ['Winter Waltz', '03/04/2021'],
    ],
  })),
);

/** Some sample dolls, two that are new to the catalog on every run, and rows with problems. */
function createDollsCsv(): string {
  const sampleRows = SAMPLE_DOLLS.slice(0, 8).map(
    ({ title, brand, year, line, edition, stockNumber }) =>
      [title, brand, year, '64.00', 'Bedroom shelf', 'Spring doll fair', line, edition, stockNumber]
        .map((cell) => `"${cell ?? ''}"`)
        .join(','),
  );
  const newRow = `Aunt May’s Clara,Wrenhollow,1951,40,Attic,,,,WH-${randomInt(1e5)}`;
  return [
    'Doll name,Maker,Yr,Paid,Where kept,Seller,Series,Edition,Stock #',
    sampleRows[0],
    newRow,
    ...sampleRows.slice(1),
    `Lantern Night,Zorenka,c. 1900,gift,Hall,,,,Z-${randomInt(1e5)}`,
    newRow,
    'Rag doll from the market,,1980',
    ...[1962, 1975, 1988].map((year) => `,Pipwillow,${year}`),
  ].join('\n');
}

async function openImportScreen(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, /^Import/);
}

function scrollTo(page: Page, text: string | RegExp): Promise<void> {
  return page
    .getByText(text)
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

async function captureMainSteps({ page, capture }: ScenarioContext): Promise<void> {
  await page.getByText('Bring in your spreadsheet').waitFor();
  await capture('file');
  await chooseImportFile(page, 'my-dolls.csv', createDollsCsv());
  await page.getByText('my-dolls.csv').waitFor();
  await capture('columns');
  await scrollTo(page, /^Title and Brand are required/);
  await capture('columns-end');
  await pressButton(page, /^Preview/);
  await page.getByText('Need a fix').waitFor();
  await capture('review');
  await scrollTo(page, /repeats a doll/);
  await page.getByText('Matched in the catalog').first().waitFor();
  await capture('review-dolls');
  await pressButton(page, /^Import \d/);
  await page.getByText('Your dolls are in').last().waitFor();
  await capture('summary');
}

async function captureQuestions({ page, capture }: ScenarioContext): Promise<void> {
  await chooseImportFile(page, 'old.csv', NOT_UTF8_BYTES);
  await page.getByText('CSV UTF-8').waitFor();
  await capture('refused-file');
  await chooseImportFile(page, 'no-header.csv', 'Winter Waltz,Zorenka,2001');
  await pressButton(page, /^Preview/);
  await capture('no-header');
  await chooseImportFile(page, 'Inventory.xlsx', QUESTIONS_WORKBOOK);
  await page.getByText('Inventory.xlsx').waitFor();
  await capture('questions');
  await pressButton(page, /^Preview/);
  await capture('questions-unanswered');
}

async function captureFailures({ page, capture, network }: ScenarioContext): Promise<void> {
  await chooseImportFile(page, 'my-dolls.csv', createDollsCsv());
  await network.refuseRequests('functions', 'matchImportedDolls');
  await pressButton(page, /^Preview/);
  await page.getByText('Something went wrong').waitFor();
  await capture('lookup-failed');
  await network.restore();

  await network.stallRequests('functions', 'matchImportedDolls');
  await pressButton(page, /^Preview/);
  await capture('matching');
  await network.restore();
  await page.getByText('Need a fix').waitFor();

  await network.goOffline();
  await page.getByText('Importing needs a connection').waitFor();
  await capture('offline');
  await network.restore();

  await network.dropRequests('functions', 'importDolls');
  await pressButton(page, /^Import \d/);
  await page.getByText('Import paused').last().waitFor();
  await capture('paused');
  await network.restore();

  await network.stallRequests('functions', 'importDolls');
  await pressButton(page, 'Continue import');
  await capture('importing');
  await network.restore();

  await page.getByText('Your dolls are in').last().waitFor();
  await pressButton(page, 'Undo import');
  await capture('undo-question');
  await network.dropRequests('functions', 'undoImport');
  await pressButton(page, 'Remove the dolls');
  await page.getByText('Undo isn’t finished').last().waitFor();
  await capture('undo-failed');
  await network.restore();

  await network.stallRequests('functions', 'undoImport');
  await pressButton(page, 'Finish undo');
  await capture('undoing');
  await network.restore();
  await page.getByText('Import undone').last().waitFor();
  await capture('undone');
}

async function captureSheets({ page, capture }: ScenarioContext): Promise<void> {
  await chooseImportFile(page, 'my-dolls.csv', createDollsCsv());
  await pressButton(page, 'Seller goes into');
  await capture('targets');
  await page.getByRole('radio', { name: 'Don’t import' }).click();
  await scrollTo(page, 'Where kept');
  await capture('skipped-column');
  await pressButton(page, 'Close');
  await capture('leave-question');
  await pressButton(page, 'Stay');
  await pressButton(page, /^Preview/);
  await pressButton(page, 'See all');
  await capture('skipped-rows');
}

function createAppScenario(
  name: string,
  run: Scenario['run'],
  options?: Partial<Scenario>,
): Scenario {
  return {
    name,
    account: ACCOUNT,
    ...options,
    run: (context) => openImportScreen(context.page).then(() => run(context)),
  };
}

function createWebsiteScenario(
  name: string,
  run: Scenario['run'],
  options?: Partial<Scenario>,
): Scenario {
  return {
    name: `website-${name}`,
    frontend: 'website',
    path: '/import',
    account: ACCOUNT,
    run,
    ...options,
  };
}

const MIDNIGHT = { account: { ...ACCOUNT, profile: { themeId: 'midnight' } } } as const;

export const scenarios: Scenario[] = [
  createAppScenario('steps', captureMainSteps),
  createAppScenario('small-midnight', captureMainSteps, { ...MIDNIGHT, viewport: 'smallPhone' }),
  createAppScenario('questions', captureQuestions),
  createAppScenario('failures', captureFailures),
  createAppScenario('sheets', captureSheets),
  createWebsiteScenario('steps', captureMainSteps),
  createWebsiteScenario('small-midnight', captureMainSteps, {
    ...MIDNIGHT,
    viewport: 'phoneBrowser',
  }),
  createWebsiteScenario('questions', captureQuestions),
  createWebsiteScenario('failures', captureFailures),
];
