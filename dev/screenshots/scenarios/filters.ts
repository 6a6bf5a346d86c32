import type { Page } from '@playwright/test';
import { LONG_TEXT_ITEMS } from '../longTextItems';
import type { Scenario, ScenarioContext } from '../scenario';

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

async function chooseOption(page: Page, selectName: string, optionName: string) {
  await pressButton(page, selectName);
  await page.getByRole('radio', { name: optionName, exact: true }).click();
}

async function enterTwoFilters({ page }: ScenarioContext) {
  await pressButton(page, 'Filter');
  await chooseOption(page, 'Filter by', 'Purchase price');
  await page.getByLabel('Purchase price from').fill('20');
  await page.getByLabel('Purchase price to').fill('200');
  await pressButton(page, 'Add a filter');
  await page.getByRole('textbox', { name: 'Brand' }).fill('Orielle');
  await chooseOption(page, 'Sort by', 'Title');
}

export const scenarios: Scenario[] = [
  {
    name: 'sheet',
    async run(context) {
      await enterTwoFilters(context);
      await context.capture();
      await context.page.getByRole('button', { name: /^Show \d/ }).click();
      await context.capture('applied');
    },
  },
  {
    name: 'inputs',
    async run({ page, capture }) {
      await pressButton(page, 'Filter');
      await capture('blank');
      await pressButton(page, 'Filter by');
      await capture('fields');
      await page.getByRole('radio', { name: 'Purchase date' }).click();
      await page
        .getByRole('checkbox', { name: /^20\d\d/ })
        .first()
        .click();
      await pressButton(page, 'Add a filter');
      await chooseOption(page, 'Filter by', 'Condition');
      await page.getByRole('checkbox', { name: /^Mint in box/ }).click();
      await capture('date-and-condition');
      await pressButton(page, 'Reset');
      await chooseOption(page, 'Filter by', 'Year');
      await page.getByLabel('Year from').fill('2000');
      await page.getByLabel('Year to').fill('1990');
      await page.getByRole('alert').waitFor();
      await capture('reversed-range');
    },
  },
  { name: 'small-phone', viewport: 'smallPhone', run: enterTwoFilters },
  { name: 'tablet', viewport: 'tablet', run: enterTwoFilters },
  { name: 'midnight', account: { profile: { themeId: 'midnight' } }, run: enterTwoFilters },
  {
    name: 'long-text',
    viewport: 'smallPhone',
    account: { items: LONG_TEXT_ITEMS },
    async run({ page, capture }) {
      await pressButton(page, 'Filter');
      await page.getByRole('checkbox').first().click();
      await capture();
      await page.getByRole('button', { name: /^Show \d/ }).click();
      await capture('applied');
    },
  },
];
