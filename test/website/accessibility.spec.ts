import { expect } from '@playwright/test';
import { PRODUCTS } from '@vitrine/domain';
import axe from 'axe-core';
import { generateItems } from '../../dev/samples/generateItems';
import { buildItem } from '../helpers/builders';
import {
  chooseFile,
  getButton,
  getDollLinks,
  getPanel,
  openDoll,
  openPage,
  openSite,
  PHOTO_PATH,
  test,
} from './site';

/** Expects no axe violation and no horizontal overflow, at a desktop and a phone width. */
async function expectAccessible(page, stateName) {
  await page.evaluate(axe.source);
  for (const width of [360, 1440]) {
    await page.setViewportSize({ width, height: 900 });
    const { violations } = await page.evaluate('axe.run({ resultTypes: ["violations"] })');
    const problems = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html}`),
    );
    const pageWidth = await page.evaluate('document.documentElement.scrollWidth');
    expect.soft({ problems, pageWidth }, `${stateName} at ${width} px`).toEqual({
      problems: [],
      pageWidth: width,
    });
  }
}

async function expectAccessibleDialog(page, buttonName) {
  await getButton(page, buttonName).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectAccessible(page, buttonName);
  await page.keyboard.press('Escape');
}

test('axe finds no violation on the sign-in page', async ({ page }) => {
  await page.goto('/');
  await expect(getButton(page, 'Continue with Google')).toBeVisible();

  await expectAccessible(page, 'Sign-in');
});

for (const themeId of ['walnut', 'midnight']) {
  const account = { products: PRODUCTS, profile: { themeId } };

  test(`axe finds no violation on any page in ${themeId}`, async ({ page }) => {
    const items = generateItems(8, { seed: `axe-${themeId}`, wishlistShare: 0.4 });
    await openSite(page, { ...account, items });

    for (const name of ['Collection', 'Wishlist', 'Insights', 'Settings']) {
      await openPage(page, name);
      await expect(page.getByRole('heading', { level: 1 })).toHaveText(name);
      await expectAccessible(page, name);
    }
    for (const [path, text] of [
      ['/wishlist?view=list', 'Got it'],
      ['/collection/add', 'Add to collection'],
      ['/import', 'spreadsheet'],
      ['/missing', 'Nothing on this shelf'],
    ]) {
      await page.goto(path);
      await expect(page.getByText(text).first()).toBeVisible();
      await expectAccessible(page, path);
    }
  });

  test(`axe finds no violation in the panel and dialogs in ${themeId}`, async ({ page }) => {
    await openDoll(page, buildItem({ purchasePriceCents: 100, currentValueCents: 50 }), account);
    await chooseFile(page, 'Add a photo', PHOTO_PATH);
    await expect(getButton(page, 'Zoom photo')).toBeVisible();

    await expectAccessible(page, 'Panel');
    for (const buttonName of ['Edit personal details', 'Edit catalog details', 'Zoom photo']) {
      await expectAccessibleDialog(page, buttonName);
    }
    await expectAccessibleDialog(page, 'History');
    await getButton(page, 'Close details').click();
    await expectAccessibleDialog(page, 'Filter');
  });
}

test('the keyboard skips to the list, moves along a shelf and opens a doll', async ({ page }) => {
  await openSite(page, {
    items: [buildItem({ addedAt: 2 }), buildItem({ title: 'Ursula', addedAt: 1 })],
  });
  await expect(getDollLinks(page)).toHaveCount(2);

  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  while (
    !(await getDollLinks(page)
      .first()
      .evaluate((link) => link.matches(':focus')))
  ) {
    await page.keyboard.press('Tab');
  }
  await page.keyboard.press('ArrowRight');
  await page.keyboard.press('Enter');

  await expect(getPanel(page)).toBeFocused();
  await expect(getPanel(page).getByRole('heading', { name: 'Ursula' })).toBeVisible();
});

test("closing the panel returns the focus to the doll's tile", async ({ page }) => {
  await openDoll(page, buildItem());

  await getPanel(page).press('Escape');

  await expect(getDollLinks(page)).toBeFocused();
});

test('Undo is one Tab away after a removal', async ({ page }) => {
  await openDoll(page, buildItem());
  await getButton(page, 'Remove').press('Enter');
  await expect(getPanel(page)).toBeHidden();

  await page.keyboard.press('Tab');

  await expect(getButton(page, 'Undo')).toBeFocused();
});

test('the + key zooms the photo', async ({ page }) => {
  await openDoll(page, buildItem());
  await chooseFile(page, 'Add a photo', PHOTO_PATH);
  await getButton(page, 'Zoom photo').press('Enter');
  const photo = page.getByRole('dialog').locator('img').last();
  const getWidth = async () => (await photo.boundingBox())?.width;
  const initialWidth = await getWidth();

  await page.keyboard.press('Tab');
  await page.keyboard.press('+');

  await expect.poll(getWidth).toBeGreaterThan(initialWidth);
});

test('closing a dialog returns the focus to its button', async ({ page }) => {
  await openDoll(page, buildItem());
  await getButton(page, 'Edit personal details').press('Enter');
  await expect(page.getByLabel('Purchase price')).toBeFocused();

  await page.keyboard.press('Escape');

  await expect(getButton(page, 'Edit personal details')).toBeFocused();
});
