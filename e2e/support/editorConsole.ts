import type { Locator, Page } from '@playwright/test';

import type { UploadFile } from './apiClient';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name });
}

export async function openConsole(
  page: Page,
  t: (key: string) => string,
): Promise<void> {
  await getButton(page, t('home:header.menu')).click();
  await getButton(page, t('shell:drawer.editorConsole')).click();
}

export function createCsvFile(lines: string[]): UploadFile {
  return {
    name: 'semaine-3.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n')),
  };
}

export async function chooseFile(
  page: Page,
  buttonName: string,
  file: UploadFile,
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await chooser).setFiles(file);
}
