import { rm } from 'node:fs/promises';
import path from 'node:path';
import type { Browser } from '@playwright/test';
import { FREE_THEME_ID, getCatalogDoll } from '@vitrine/domain';
import { FONT_SCALE_PARAMETER } from '../app/browser/fontScaleParameter';
import { createNetworkFaults } from '../browser/networkFaults';
import { createPage, openFrontend, setViewport } from '../browser/pages';
import { SAMPLE_ITEMS } from '../samples/sampleItems';
import { SAMPLE_DOLLS } from '../samples/sampleDolls';
import { createTestAccount } from '../seed/createTestAccount';
import { seedCatalogDolls } from '../seed/seedDocuments';
import { BUILD_DIRECTORY, ROOT_DIRECTORY } from '../stack/paths';
import { captureSettledPage } from './captureSettledPage';
import type { Scenario, ScenarioContext } from './scenario';

const LARGE_TEXT_PATH = `/?${FONT_SCALE_PARAMETER}=2`;
const DEFAULT_VIEWPORTS = { preview: 'phone', website: 'desktop' } as const;
/** What Chromium and the Firestore SDK log about a failed request. */
const NETWORK_ERRORS = [/Failed to load resource/, /@firebase\/firestore/];
const SAMPLE_DOLL_IDS = new Set(SAMPLE_DOLLS.map((doll) => doll.id));

async function createScenarioAccount({ account: options = {} }: Scenario) {
  const { items = SAMPLE_ITEMS, products = [], profile, includeCatalog = true } = options;
  const hasPaidTheme = (profile?.themeId ?? FREE_THEME_ID) !== FREE_THEME_ID;
  const newDolls = items.map(getCatalogDoll).filter((doll) => !SAMPLE_DOLL_IDS.has(doll.id));
  if (includeCatalog) await seedCatalogDolls(newDolls);
  return createTestAccount({
    ...options,
    items,
    includeCatalog: false,
    products: hasPaidTheme ? [...products, 'themes'] : products,
  });
}

/** Runs `scenario` in a new account and page. Returns its failures and unexpected console errors. */
export async function runScenario(
  browser: Browser,
  scenarioPath: string,
  scenario: Scenario,
  { hasLargeText }: { hasLargeText: boolean },
): Promise<string[]> {
  const { frontend = 'preview', viewport = DEFAULT_VIEWPORTS[frontend] } = scenario;
  const account = await createScenarioAccount(scenario);
  const page = await createPage(browser, viewport);
  const network = createNetworkFaults(page);
  const firstPath = hasLargeText ? LARGE_TEXT_PATH : scenario.path;
  const outputDirectory = path.join(
    BUILD_DIRECTORY,
    `screenshots${hasLargeText ? '-large-text' : ''}`,
  );
  const getOutputPath = (stepName?: string) =>
    path.join(outputDirectory, `${scenarioPath}${stepName ? `-${stepName}` : ''}.png`);

  const problems: string[] = [];
  function recordError(message: string) {
    const patterns = [
      ...(scenario.expectedErrors ?? []),
      ...(network.wasUsed() ? NETWORK_ERRORS : []),
    ];
    if (!patterns.some((pattern) => pattern.test(message))) problems.push(message);
  }
  page.on('pageerror', (error) => recordError(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') recordError(`${message.text()} (${message.location().url})`);
  });

  let captureCount = 0;
  const context: ScenarioContext = {
    page,
    account,
    network,
    setViewport: (viewportName) => setViewport(page, viewportName),
    async capture(stepName) {
      captureCount += 1;
      await captureSettledPage(page, getOutputPath(stepName));
      console.log(path.relative(ROOT_DIRECTORY, getOutputPath(stepName)));
    },
  };

  await rm(getOutputPath('FAILED'), { force: true });
  try {
    await scenario.prepare?.(context);
    await openFrontend(page, frontend, scenario.isGuest ? null : account, firstPath);
    await scenario.run(context);
    if (captureCount === 0) await context.capture();
  } catch (error) {
    problems.push(String(error));
    await context.capture('FAILED');
  }
  page.removeAllListeners();
  await page.context().close();
  return [...new Set(problems)];
}
