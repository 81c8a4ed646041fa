import { test, type Page } from '@playwright/test';
import path from 'node:path';

import { rootDirectory } from './baseConfig';

const MAX_CAPTURE_COUNT = 8;

/** Saves the viewport as `artifacts/screenshots/NAME.PROJECT.png`, once two captures in a row are equal. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const fileName = `${name}.${test.info().project.name}.png`;
  const options = {
    path: path.join(rootDirectory, 'artifacts/screenshots', fileName),
    animations: 'disabled',
  } as const;

  let previousImage = await page.screenshot(options);
  for (let count = 1; count < MAX_CAPTURE_COUNT; count++) {
    const image = await page.screenshot(options);
    if (image.equals(previousImage)) {
      return;
    }
    previousImage = image;
  }
}
