import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/browser/chromium';
import { getServiceUrl } from './dev/ports';
import { readStackAddress } from './dev/stack/readStackAddress';

// `npm test` starts the emulators and serves the website before it runs these tests.
export default defineConfig({
  testDir: 'test/website',
  outputDir: 'build/playwright',
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: getServiceUrl(readStackAddress(), 'website'),
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 1440, height: 900 },
    locale: 'en-US',
    reducedMotion: 'reduce',
    screenshot: 'only-on-failure',
  },
});
