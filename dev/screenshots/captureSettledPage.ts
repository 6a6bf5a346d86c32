import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';

const FRAME_INTERVAL_MS = 250;
/** A spinner never settles, so the number of frames is limited. */
const MAX_FRAME_COUNT = 8;
const IMAGE_TIMEOUT_MS = 10_000;

function waitForImages(page: Page): Promise<unknown> {
  const condition = `[...document.images].every((image) => image.complete || image.loading === 'lazy')`;
  // A scenario can stall the media store on purpose.
  return Promise.allSettled([page.waitForFunction(condition, null, { timeout: IMAGE_TIMEOUT_MS })]);
}

/** To reach a control, Playwright also scrolls clipped containers, which no user can scroll. */
function resetClippedContainers(page: Page): Promise<void> {
  return page.evaluate(() => {
    for (const element of document.querySelectorAll('div')) {
      if (getComputedStyle(element).overflowY === 'hidden') element.scrollTop = 0;
    }
  });
}

/** Writes a screenshot once images have loaded and two consecutive frames are equal. */
export async function captureSettledPage(page: Page, outputPath: string): Promise<void> {
  await resetClippedContainers(page);
  await waitForImages(page);
  let frame = await page.screenshot();
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount += 1) {
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    const previousFrame = frame;
    frame = await page.screenshot();
    if (frame.equals(previousFrame)) break;
  }
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(outputPath, frame);
}
