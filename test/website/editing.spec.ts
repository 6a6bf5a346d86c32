import { expect } from '@playwright/test';
import { createNetworkFaults } from '../../dev/browser/networkFaults';
import { buildItem } from '../helpers/builders';
import {
  chooseFile,
  expectDolls,
  expectStoredItem,
  getButton,
  getDollLinks,
  getPanel,
  openDoll,
  openPage,
  openSite,
  PHOTO_PATH,
  test,
} from './site';

async function editStorageLocation(page, text) {
  await getButton(page, 'Edit personal details').click();
  await page.getByLabel('Storage location').fill(text);
}

test('personal details are saved', async ({ page }) => {
  const item = buildItem();
  const account = await openDoll(page, item);

  await editStorageLocation(page, 'Hall cabinet');
  await page.getByLabel('Purchase price').fill('1,024.50');
  await page.getByLabel('Purchase date').fill('2019-12-12');
  await page.getByLabel('Condition').selectOption('Mint in box');
  await getButton(page, 'Save').click();

  await expect(getPanel(page).getByText('$1,024.50')).toBeVisible();
  await expectStoredItem(account, item).toMatchObject({
    storageLocation: 'Hall cabinet',
    purchasePriceCents: 102_450,
    purchaseDate: '2019-12-12',
    condition: 'mint_in_box',
  });
});

test('an invalid amount gets an inline message and the focus', async ({ page }) => {
  await openDoll(page, buildItem());
  await getButton(page, 'Edit personal details').click();

  await page.getByLabel('Current value').fill('-185');
  await getButton(page, 'Save').click();

  await expect(page.getByLabel('Current value')).toHaveAccessibleDescription('Enter 0 or more.');
  await expect(page.getByLabel('Current value')).toBeFocused();
});

test('a half-typed date is not saved as an empty one', async ({ page }) => {
  await openDoll(page, buildItem({ purchaseDate: '2019-12-12' }));
  await getButton(page, 'Edit personal details').click();

  await page.getByLabel('Purchase date').press('Backspace');
  await getButton(page, 'Save').click();

  await expect(page.locator('input:user-invalid')).toHaveAccessibleName('Purchase date');
  await expect(page.getByLabel('Purchase date')).toBeFocused();
});

test('Escape asks before it discards typed text', async ({ page }) => {
  await openDoll(page, buildItem());
  await editStorageLocation(page, 'Attic');

  await page.keyboard.press('Escape');
  await getButton(page, 'Keep editing').click();

  await expect(page.getByLabel('Storage location')).toHaveValue('Attic');
});

test('Back asks before it discards typed text', async ({ page }) => {
  await openSite(page, { items: [buildItem()] });
  await getDollLinks(page).first().click();
  await editStorageLocation(page, 'Attic');

  await page.evaluate(() => history.back());
  await getButton(page, 'Discard changes').click();

  await expect(getPanel(page)).toBeHidden();
});

test('a failed save keeps the form, and succeeds after reconnecting', async ({ page }) => {
  const item = buildItem();
  const account = await openDoll(page, item);
  const network = createNetworkFaults(page);
  await editStorageLocation(page, 'Attic');

  await network.dropRequests('firestore');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await network.restore();
  await getButton(page, 'Save').click();

  await expectStoredItem(account, item).toMatchObject({ storageLocation: 'Attic' });
});

test('"Got it" moves a doll from the wishlist to the collection', async ({ page }) => {
  await openSite(page, { items: [buildItem({ status: 'wishlist' })] }, '/wishlist');

  await getButton(page, 'Got it: Apple Girl').click();
  await expect(page.getByRole('heading', { name: 'No wishes yet' })).toBeVisible();
  await openPage(page, 'Collection');

  await expectDolls(page, ['Apple Girl']);
});

test('the panel moves a doll to the wishlist', async ({ page }) => {
  const item = buildItem();
  const account = await openDoll(page, item);

  await getButton(page, 'Move to wishlist').click();

  await expectStoredItem(account, item).toMatchObject({ status: 'wishlist' });
});

test('Undo brings a removed doll back', async ({ page }) => {
  await openDoll(page, buildItem());

  await getButton(page, 'Remove').click();
  await expect(page.getByRole('heading', { name: 'No dolls yet' })).toBeVisible();
  await getButton(page, 'Undo').click();

  await expectDolls(page, ['Apple Girl']);
});

test("the user's own photo becomes the cover of a doll without one", async ({ page }) => {
  await openDoll(page, buildItem());

  await chooseFile(page, 'Add a photo', PHOTO_PATH);

  await expect(getButton(page, 'My photo 1 Cover')).toBeVisible();
  await expect(getDollLinks(page).locator('img')).not.toHaveJSProperty('naturalWidth', 0);
});

test("the viewer removes the user's own photo", async ({ page }) => {
  const item = buildItem();
  const account = await openDoll(page, item);
  await chooseFile(page, 'Add a photo', PHOTO_PATH);

  await getButton(page, 'My photo 1 Cover').click();
  await getButton(page, 'Remove photo').click();

  await expectStoredItem(account, item).toMatchObject({ photoKeys: [], coverPhotoKey: null });
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the viewer zooms the photo', async ({ page }) => {
  await openDoll(page, buildItem());
  await chooseFile(page, 'Add a photo', PHOTO_PATH);
  await getButton(page, 'Zoom photo').click();
  const photo = page.getByRole('dialog').locator('img').last();
  const getWidth = async () => (await photo.boundingBox())?.width;
  const initialWidth = await getWidth();

  await getButton(page, 'Zoom in').click();

  await expect.poll(getWidth).toBeGreaterThan(initialWidth);
});

test('a file that is not a photo gets a message that names the cause', async ({ page }) => {
  await openDoll(page, buildItem());

  const file = { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('Not a photo') };
  await chooseFile(page, 'Add a photo', file);

  await expect(getPanel(page).getByRole('alert')).toContainText('JPEG or PNG');
});
