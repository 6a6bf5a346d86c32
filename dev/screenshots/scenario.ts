import type { Page } from '@playwright/test';
import type { NetworkFaults } from '../browser/networkFaults';
import type { ViewportName } from '../browser/viewports';
import type { TestAccountOptions } from '../seed/createTestAccount';
import type { TestAccount } from '../seed/testAccount';
import type { FrontendName } from '../stack/frontends';

export interface ScenarioContext {
  page: Page;
  account: TestAccount;
  network: NetworkFaults;
  /** Waits until the page stops changing, then writes `<area>/<scenario>[-<stepName>].png`. */
  capture: (stepName?: string) => Promise<void>;
  setViewport: (viewportName: ViewportName) => Promise<void>;
}

/** Each module in `scenarios/` exports `scenarios: Scenario[]`. */
export interface Scenario {
  name: string;
  /** Defaults to `preview`. */
  frontend?: FrontendName;
  /** Defaults to `phone` in the preview and `desktop` on the website. */
  viewport?: ViewportName;
  /** The first URL path. */
  path?: string;
  /** The scenario's own account. `items` defaults to the samples; a paid theme adds its pack. */
  account?: TestAccountOptions;
  /** True loads the page signed out. */
  isGuest?: boolean;
  /** Console errors that the scenario causes on purpose. */
  expectedErrors?: RegExp[];
  /** Runs before the page loads. */
  prepare?: (context: ScenarioContext) => Promise<unknown>;
  /** Drives the loaded page. Without a `capture` call, its final state is captured. */
  run: (context: ScenarioContext) => Promise<unknown>;
}
