import type { Page } from '@playwright/test';

/** The import screens of the preview and of the website have the same button names. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export async function chooseImportFile(
  page: Page,
  name: string,
  content: string | Uint8Array,
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^(Choose a file|Change file)$/);
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}
