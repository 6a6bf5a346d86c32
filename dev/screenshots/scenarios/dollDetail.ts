import { THEME_IDS } from '@vitrine/domain';
import { SAMPLE_PHOTOS } from '../../samples/sampleDolls';
import { seedItems } from '../../seed/seedDocuments';
import {
  buildEditableItem,
  captureOtherViewports,
  choosePhoto,
  getButton,
  openDoll,
  SAMPLE_PHOTO_PATH,
  scrollToCenter,
} from '../dollPages';
import type { Scenario } from '../scenario';

const PHOTO_KEYS = SAMPLE_PHOTOS.map((photo) => photo.key);
const LONG_TITLE = 'The Very Long Anniversary Edition '.repeat(6).slice(0, 200);

const itemWithPhotos = buildEditableItem({}, { photoKeys: PHOTO_KEYS.slice(1, 4) });
const itemWithoutPhoto = buildEditableItem({ title: 'Attic Find', imageKey: null, notes: null });
const longTextItem = buildEditableItem(
  { title: LONG_TITLE, edition: LONG_TITLE, manufacturer: 'W'.repeat(60) },
  {
    purchasePriceCents: 9_999_999_999,
    currentValueCents: 1_250_000,
    quantity: 12,
    photoKeys: PHOTO_KEYS.slice(1, 13),
  },
);
const nonLatinItem = buildEditableItem(
  {
    title: '市松人形 さくら 振袖 桐箱入り 限定版',
    brand: '吉徳大光',
    line: 'Матрёшка «Василиса»',
    imageKey: null,
  },
  { personalNotes: 'عروسة المولد التقليدية', storageLocation: '押し入れ' },
);

export const scenarios: Scenario[] = [
  ...THEME_IDS.map((themeId): Scenario => ({
    name: `theme-${themeId}`,
    account: { profile: { themeId } },
    async run({ page, capture }) {
      await openDoll(page, 'The Holiday Angel');
      await capture('top');
      await scrollToCenter(page.getByRole('heading', { name: 'Personal details' }));
      await capture('details');
    },
  })),
  {
    name: 'photos',
    account: { items: [itemWithPhotos] },
    async run(context) {
      const { page, capture } = context;
      await openDoll(page, itemWithPhotos.catalogDoll.title);
      await captureOtherViewports(context, 'top');
      await scrollToCenter(getButton(page, 'Remove'));
      await capture('end');
      await getButton(page, 'My photo 2').click();
      await getButton(page, 'Use as cover').waitFor();
      await capture('viewer');
      await captureOtherViewports(context, 'viewer');
      await getButton(page, 'Remove photo').click();
      await capture('viewer-remove');
    },
  },
  {
    name: 'no-photo',
    account: { items: [itemWithoutPhoto] },
    async run({ page, network, capture }) {
      await openDoll(page, 'Attic Find');
      await capture();
      await getButton(page, 'Add a photo').click();
      await capture('source');
      await getButton(page, 'Take a photo').click();
      await getButton(page, 'Open Settings').waitFor();
      await capture('permission');
      await getButton(page, 'Not now').click();
      await page.getByRole('dialog').waitFor({ state: 'detached' });

      await network.dropRequests('functions', 'media');
      await getButton(page, 'Add a photo').click();
      await choosePhoto(page, SAMPLE_PHOTO_PATH);
      await page.getByText('Photo not uploaded, retry.').waitFor();
      await capture('upload-failed');
      await network.restore();
      await getButton(page, 'Retry').click();
      await getButton(page, 'My photo 1, cover').waitFor();
      await capture('uploaded');
    },
  },
  {
    name: 'unusual',
    account: { items: [longTextItem, nonLatinItem] },
    async run({ page, account, network, capture, setViewport }) {
      await openDoll(page, LONG_TITLE);
      await scrollToCenter(getButton(page, 'Edit personal details'));
      await capture('long-text');
      await setViewport('smallPhone');
      await scrollToCenter(getButton(page, 'Edit personal details'));
      await capture('long-text-smallPhone');
      await setViewport('phone');
      await scrollToCenter(getButton(page, 'My photo 12'));
      await capture('twelve-photos');
      await seedItems(account.uid, [{ ...longTextItem, removedAt: Date.now() }]);
      await getButton(page, 'Add it back').waitFor();
      await capture('removed');

      await getButton(page, 'Back').click();
      await openDoll(page, nonLatinItem.catalogDoll.title);
      await network.goOffline();
      await page.getByText("You're offline").last().waitFor();
      await scrollToCenter(page.getByRole('heading', { name: 'Catalog details' }));
      await capture('non-latin-offline');
    },
  },
];
