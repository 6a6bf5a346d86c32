import { chromium, type Browser, type Page } from '@playwright/test';
import { noop } from 'es-toolkit';
import { getServiceUrl } from '../ports';
import type { TestAccount } from '../seed/testAccount';
import type { FrontendName } from '../stack/frontends';
import { readStackAddress } from '../stack/readStackAddress';
import type { CommandScope } from '../stack/runCommand';
import { ID_TOKEN_PARAMETER } from '../testLogins';
import { getChromiumLaunchOptions } from './chromium';
import { getViewport, type ViewportName } from './viewports';

const ACTION_TIMEOUT_MS = 60_000;
/** The first request waits for a bundle with an empty cache. */
const NAVIGATION_TIMEOUT_MS = 600_000;
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

export async function launchBrowser(scope: CommandScope): Promise<Browser> {
  // The command's scope closes the browser; Playwright's own handler would exit before the cleanups.
  const browser = await chromium.launch({ ...getChromiumLaunchOptions(), handleSIGINT: false });
  scope.defer(() => browser.close());
  return browser;
}

/** Resizes `page` and sets its safe-area insets, as a rotation does. */
export async function setViewport(page: Page, viewportName: ViewportName): Promise<void> {
  const { width, height, insets = NO_INSETS } = getViewport(viewportName);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
}

/** Opens a blank page with storage of its own. Close it with `page.context().close()`. */
export async function createPage(browser: Browser, viewportName: ViewportName): Promise<Page> {
  const { deviceScaleFactor, hasTouch } = getViewport(viewportName);
  const context = await browser.newContext({ deviceScaleFactor, hasTouch, locale: 'en-US' });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
  // Only hot reloading uses WebSockets. Unconnected, it cannot reload a page when a file is saved.
  await context.routeWebSocket(/./, noop);
  const page = await context.newPage();
  await setViewport(page, viewportName);
  return page;
}

/** Loads a dev entry, signed in as `account`, or as a guest when it is null. */
export async function openFrontend(
  page: Page,
  frontendName: FrontendName,
  account: TestAccount | null,
  path = '/',
): Promise<void> {
  const url = new URL(path, getServiceUrl(readStackAddress(), frontendName));
  if (account) url.searchParams.set(ID_TOKEN_PARAMETER, account.googleIdToken);
  await page.goto(url.href);
}
