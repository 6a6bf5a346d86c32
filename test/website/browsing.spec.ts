import { expect } from '@playwright/test';
import { generateItems } from '../../dev/samples/generateItems';
import { buildItem } from '../helpers/builders';
import { expectDolls, getButton, getDollLinks, getPanel, openDoll, openSite, test } from './site';

const ALL_TITLES = ['The Zebra', 'Apple Girl', 'Ursula'];

function buildItems() {
  return [
    buildItem({ title: 'The Zebra', brand: 'Zorenka', purchasePriceCents: 4000, addedAt: 3 }),
    buildItem({ title: 'Apple Girl', purchasePriceCents: 12_000, addedAt: 2 }),
    buildItem({ title: 'Ursula', storageLocation: 'Attic', addedAt: 1 }),
  ];
}

async function addPriceFilter(page, from, to) {
  await getButton(page, 'Filter').click();
  await page.getByLabel('Field').selectOption('Purchase price');
  await page.getByLabel('From').fill(from);
  await page.getByLabel('To', { exact: true }).fill(to);
}

test('search narrows the shelves by personal text', async ({ page }) => {
  await openSite(page, { items: buildItems() });

  await page.getByRole('searchbox').pressSequentially('attic');

  await expectDolls(page, ['Ursula']);
});

test('a search without a match can be cleared', async ({ page }) => {
  await openSite(page, { items: buildItems() });
  await page.getByRole('searchbox').fill('zeppelin');

  await page.getByText('Clear search').click();

  await expectDolls(page, ALL_TITLES);
  await expect(page.getByRole('searchbox')).toBeEmpty();
});

test('a search without a match continues in the catalog', async ({ page }) => {
  await openSite(page, { items: buildItems() });
  await page.getByRole('searchbox').fill('zeppelin');

  await page.getByRole('link', { name: 'Search the catalog' }).click();

  await expect(page.getByRole('searchbox', { name: 'Search the catalog' })).toHaveValue('zeppelin');
});

test('a price range keeps only the dolls inside it', async ({ page }) => {
  await openSite(page, { items: buildItems() });

  await addPriceFilter(page, '50', '200');
  await getButton(page, 'Show 1 doll').click();

  await expectDolls(page, ['Apple Girl']);
});

test('a reversed range gets an inline message', async ({ page }) => {
  await openSite(page, { items: buildItems() });

  await addPriceFilter(page, '200', '50');

  await expect(page.getByLabel('To', { exact: true })).toHaveAccessibleDescription(
    'Put the lower number first.',
  );
});

test('a brand shortcut filters until its chip is removed', async ({ page }) => {
  await openSite(page, { items: buildItems() });

  await page.getByRole('link', { name: 'Zorenka 1' }).click();
  await expectDolls(page, ['The Zebra']);
  await page.getByRole('button', { name: /Remove filter/ }).click();

  await expectDolls(page, ALL_TITLES);
});

test('a column header sorts the table, and reverses it at the second click', async ({ page }) => {
  await openSite(page, { items: buildItems() }, '/collection?view=list');

  await getButton(page, 'Title').click();
  await expectDolls(page, ['Apple Girl', 'Ursula', 'The Zebra']);
  await getButton(page, 'Title').click();

  await expectDolls(page, ['The Zebra', 'Ursula', 'Apple Girl']);
});

test('a reload keeps the view, search, filter and open doll', async ({ page }) => {
  await openSite(page, { items: buildItems() });
  await page.getByRole('radio', { name: 'Table' }).click();
  await page.getByRole('link', { name: 'Pipwillow 2' }).click();
  await expectDolls(page, ['Apple Girl', 'Ursula']);
  await page.getByRole('searchbox').fill('apple');
  await getDollLinks(page).first().click();
  await expect(getPanel(page)).toBeVisible();

  await page.reload();

  await expect(getPanel(page).getByRole('heading', { name: 'Apple Girl' })).toBeVisible();
  await expect(page.getByRole('table')).toBeVisible();
  await expect(page.getByRole('searchbox')).toHaveValue('apple');
  await expect(page.getByRole('button', { name: /Remove filter/ })).toContainText('Pipwillow');
});

test('Back closes the doll and keeps the search', async ({ page }) => {
  await openSite(page, { items: buildItems() });
  await page.getByRole('searchbox').fill('zebra');
  await getDollLinks(page).first().click();
  await expect(getPanel(page)).toBeVisible();

  await page.goBack();

  await expect(getPanel(page)).toBeHidden();
  await expectDolls(page, ['The Zebra']);
});

test('Back returns from the table to the shelves', async ({ page }) => {
  await openSite(page, { items: buildItems() });
  await page.getByRole('radio', { name: 'Table' }).click();
  await expect(page).toHaveURL(/view=list/);

  await page.goBack();

  await expect(page.getByRole('radio', { name: 'Shelves' })).toBeChecked();
});

test('a damaged bookmark still opens the collection', async ({ page }) => {
  await openSite(page, { items: buildItems() }, '/collection?filter={"field&sort=size&view=3d');

  await expectDolls(page, ALL_TITLES);
});

test('a title that contains HTML shows as text', async ({ page }) => {
  const title = '<img src=x onerror="alert(1)"> & <b>Bold</b>';

  await openDoll(page, buildItem({ title }));

  await expectDolls(page, [title]);
  await expect(getPanel(page).getByRole('heading', { level: 2 })).toHaveText(title);
});

test('a bar in Insights opens the collection with its filter', async ({ page }) => {
  await openSite(page, { items: buildItems() }, '/insights');

  await page.getByRole('link', { name: 'Attic: 1 doll' }).click();

  await expectDolls(page, ['Ursula']);
});

for (const viewMode of ['library', 'list']) {
  test(`the ${viewMode} view mounts only a part of 400 dolls, and reaches the last`, async ({
    page,
  }) => {
    const lastItem = buildItem({ title: 'Oldest Doll', addedAt: 1 });
    const items = [...generateItems(399), lastItem];
    await openSite(page, { items, includeCatalog: false }, `/collection?view=${viewMode}`);

    await getDollLinks(page).first().press('End');

    const lastLink = page.getByRole('link', { name: 'Oldest Doll' });
    await expect(lastLink).toBeFocused();
    await expect(lastLink).toBeInViewport();
    expect(await getDollLinks(page).count()).toBeLessThan(60);
  });
}

test('a bookmarked doll far down the list is scrolled into view', async ({ page }) => {
  const lastItem = buildItem({ title: 'Oldest Doll', addedAt: 1 });
  const items = [...generateItems(99), lastItem];

  await openDoll(page, lastItem, { items, includeCatalog: false });

  await expect(page.getByRole('link', { name: 'Oldest Doll' })).toBeInViewport();
});
