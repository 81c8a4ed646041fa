import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { expect, test } from './support';
import { openSettings } from './support/settings';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

test('acceptance 12: deletion signs every phone out, and signing in reports the account as closed', async ({
  page,
  device,
  createDevice,
  accounts,
  inbox,
  t,
}) => {
  const student = await accounts.signUp();
  const otherPhone = await createDevice();
  await otherPhone.open(student);
  await device.open(student);
  await openSettings(page, t);

  await getButton(page, 'Delete my account').click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Delete for good').click();

  await expect(
    otherPhone.page.getByText('This account is closed.'),
  ).toBeVisible();
  await getButton(page, 'Get a code by e-mail').click();
  await page
    .getByRole('textbox', { name: 'E-mail address' })
    .fill(student.user.email);
  await getButton(page, 'Send my code').click();
  await expect(page.getByLabel('6-digit code')).toBeVisible();
  await page
    .getByLabel('6-digit code')
    .fill(await inbox.getCode(student.user.email));
  await expect(page.getByRole('alert').filter({ visible: true })).toContainText(
    'This account is closed.',
  );
});

test('the public page deletes an account with a mailed code', async ({
  page,
  accounts,
  inbox,
}) => {
  const { user, api } = await accounts.signUp();
  await page.goto('/api/delete-account');

  await page.getByLabel('E-mail address of the account').fill(user.email);
  await getButton(page, 'Send me a code').click();
  await expect(page.getByLabel('6-digit code')).toBeVisible();
  await page.getByLabel('6-digit code').fill(await inbox.getCode(user.email));
  await getButton(page, 'Delete my account').click();

  await expect(page.getByRole('status')).toContainText(
    'Your account is closed',
  );
  expect((await api.send('GET', '/me')).status()).toBe(403);
});

test('the export is a JSON file with the user’s profile', async ({
  page,
  device,
  accounts,
  t,
}) => {
  const student = await accounts.signUp();
  await device.open(student);
  await openSettings(page, t);

  const download = page.waitForEvent('download');
  await getButton(page, /Export my data/).click();

  const { records } = JSON.parse(
    readFileSync(await (await download).path(), 'utf8'),
  );
  expect(records.users).toMatchObject([{ email: student.user.email }]);
});

test('the chosen language survives a restart and reaches the server', async ({
  page,
  device,
  accounts,
  t,
}) => {
  const student = await accounts.signUp({ language: 'en' });
  await device.open(student);
  await openSettings(page, t);

  await getButton(page, /Language/).click();
  await page.getByRole('radio', { name: 'Français' }).click();

  await expect
    .poll(() => student.api.get('/me'))
    .toMatchObject({ language: 'fr' });
  await device.restart();
  await expect(page.getByRole('tab', { name: 'Accueil' })).toBeVisible();
});
