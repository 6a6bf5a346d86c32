import { fireEvent, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { readDocument } from './accounts';
import { buildItem, createTestId } from './builders';
import { pressButton, renderApp, type User } from './renderApp';

const JPEG_BYTES = readFileSync('dev/samples/photos/05.jpg');

export const TRUNCATED_JPEG_BYTES = JPEG_BYTES.subarray(0, 5000);

/** Returns a word that no other test's doll contains, since all tests share one catalog. */
export function createUniqueWord(): string {
  return `w${createTestId().slice(0, 10)}`;
}

export function readItem(account, dollId: string) {
  return readDocument(`users/${account.uid}/items/${dollId}`);
}

export async function fillInput(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function openDoll(user: User, title: string): Promise<void> {
  await pressButton(user, new RegExp(`^${title}, `));
  await waitForDollDetail();
}

export async function waitForDollDetail(): Promise<void> {
  await screen.findByRole('heading', { name: 'Catalog details' });
}

/** Renders the app on Doll Detail of the account's only doll. */
export async function renderDollDetail(itemOverrides = {}, appOptions = {}) {
  const item = buildItem(itemOverrides);
  const app = await renderApp({ items: [item], ...appOptions });
  await openDoll(app.user, item.catalogDoll.title);
  return { ...app, item };
}

/** Opens the photo source sheet with `buttonName`, and picks `bytes` from the camera roll. */
export async function pickPhoto(
  { user, fakes },
  buttonName: string,
  bytes = JPEG_BYTES,
): Promise<void> {
  const photo = { uri: 'file:///photo.jpg', bytes, contentType: 'image/jpeg' };
  fakes.photoPicker.nextResult = { kind: 'picked', photo };
  await pressButton(user, buttonName);
  await pressButton(user, 'Choose from photos');
}

/** Makes uploads fail as on a lost connection, until the returned spy is restored. */
export function failUploads({ device }) {
  return jest
    .spyOn(device.clientOptions.mediaStore, 'upload')
    .mockResolvedValue({ kind: 'offline' });
}
