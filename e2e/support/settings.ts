import type { Page } from '@playwright/test';

/** Opens Settings from Home's drawer. `t` is the fixture of that name. */
export async function openSettings(
  page: Page,
  t: (key: string) => string,
): Promise<void> {
  await page.getByRole('button', { name: t('home:header.menu') }).click();
  await page.getByRole('button', { name: t('shell:drawer.settings') }).click();
}
