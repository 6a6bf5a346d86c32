import type { Page } from '@playwright/test';
import { FREE_THEME_ID, type Item, type ThemeId } from '@vitrine/domain';
import type { Scenario, ScenarioContext } from '../../scenario';

/** A walk through the website, captured at a desktop and a phone width in each of its themes. */
export interface Flow extends Omit<Scenario, 'frontend' | 'viewport'> {
  /** Defaults to Walnut and Midnight. */
  themeIds?: ThemeId[];
  /** Creates the items of one run, for a flow that changes their catalog dolls. */
  createItems?: () => Item[];
}

function captureAtBothWidths(context: ScenarioContext): ScenarioContext['capture'] {
  return async (stepName) => {
    await context.capture(`${stepName}-desktop`);
    await context.setViewport('phoneBrowser');
    await context.capture(`${stepName}-phone`);
    await context.setViewport('desktop');
  };
}

export function createScenarios(flow: Flow): Scenario[] {
  const { themeIds = [FREE_THEME_ID, 'midnight'], createItems, account } = flow;
  return themeIds.map((themeId) => ({
    ...flow,
    name: `${flow.name}-${themeId}`,
    frontend: 'website',
    account: { items: createItems?.(), ...account, profile: { themeId } },
    run: (context) => flow.run({ ...context, capture: captureAtBothWidths(context) }),
  }));
}

export function clickButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function clickLink(page: Page, name: string): Promise<void> {
  return page.getByRole('link', { name }).first().click();
}

export function waitForText(page: Page, text: string | RegExp): Promise<void> {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}
