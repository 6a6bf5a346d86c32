import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'guest',
    isGuest: true,
    async run({ page, capture, setViewport }) {
      const signInButton = page.getByRole('button', { name: 'Continue with Google' });
      await signInButton.waitFor();
      await capture();
      for (const viewport of ['tablet', 'landscape', 'smallPhone'] as const) {
        await setViewport(viewport);
        await capture(viewport);
      }
      await signInButton.click();
      await page.getByRole('button', { name: 'Cancel' }).waitFor();
      await capture('test-logins');
      await page.getByRole('button', { name: 'Cancel' }).click();
      await page.getByText('Sign-in failed, try again.').waitFor();
      await capture('failed-smallPhone');
      await setViewport('phone');
      await capture('failed');
    },
  },
  {
    name: 'error-boundary',
    isGuest: true,
    expectedErrors: [/Simulated crash/],
    async run({ page }) {
      await page.getByRole('button', { name: 'Continue with Google' }).waitFor();
      await page.evaluate(() => window.vitrinePreview.crash());
      await page.getByText('Something went wrong').waitFor();
    },
  },
];
