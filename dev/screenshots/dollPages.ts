import { randomBytes } from 'node:crypto';
import path from 'node:path';
import type { Locator, Page } from '@playwright/test';
import {
  createItem,
  encodeRandomId,
  RANDOM_ID_BYTE_COUNT,
  type CatalogFields,
  type EditableFields,
  type Item,
} from '@vitrine/domain';
import { getSampleDoll } from '../samples/sampleDolls';
import { ROOT_DIRECTORY } from '../stack/paths';
import type { ScenarioContext } from './scenario';

export const SAMPLE_PHOTO_PATH = path.join(ROOT_DIRECTORY, 'dev/samples/photos/05.jpg');

/** Builds an owned doll that a scenario may edit, since no other scenario has it. */
export function buildEditableItem(
  catalogFields: Partial<CatalogFields> = {},
  personalFields: Partial<EditableFields> = {},
): Item {
  const doll = {
    ...getSampleDoll('The Holiday Angel'),
    id: encodeRandomId(randomBytes(RANDOM_ID_BYTE_COUNT)),
    version: 1,
    title: 'The Christmas Star',
    brand: 'Ottilie Brandt',
    ...catalogFields,
  };
  return { ...createItem(doll, 'owned', Date.UTC(2025, 0, 15, 12)), ...personalFields };
}

/** The screens below the top one stay in the page, so the last match is the visible one. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true }).last();
}

export function getInput(page: Page, label: string): Locator {
  return page.getByRole('textbox', { name: label, exact: true });
}

export async function openDoll(page: Page, title: string): Promise<void> {
  await page
    .getByRole('button', { name: `${title}, ` })
    .first()
    .click();
  await page.getByRole('heading', { name: 'Catalog details' }).waitFor();
}

export function scrollToCenter(locator: Locator): Promise<void> {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

/** Chooses `file` in the open photo source sheet. */
export async function choosePhoto(
  page: Page,
  file: Parameters<Locator['setInputFiles']>[0],
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from photos').click();
  await (await fileChooser).setFiles(file);
}

/** Captures the current screen on a small phone, in landscape and on a tablet. */
export async function captureOtherViewports(
  { capture, setViewport }: ScenarioContext,
  stepName: string,
): Promise<void> {
  for (const viewportName of ['smallPhone', 'landscape', 'tablet'] as const) {
    await setViewport(viewportName);
    await capture(`${stepName}-${viewportName}`);
  }
  await setViewport('phone');
}
