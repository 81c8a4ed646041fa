import type { Page } from '@playwright/test';

import { createEmail, expect, test } from './support';

async function requestCode(page: Page, email: string) {
  await page.getByRole('button', { name: 'Get a code by e-mail' }).click();
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await page.getByRole('button', { name: 'Send my code' }).click();
}

async function enterCode(page: Page, code: string) {
  await page.getByLabel('6-digit code').fill(code);
}

async function completeProfile(page: Page) {
  await page.getByLabel('Your name').fill('Inès Marchal');
  await page.getByRole('radio', { name: 'Business school' }).click();
  await page.getByLabel('Your city').fill('Lyon');
  await page.getByRole('checkbox', { name: /I accept the terms/ }).click();
  await page.getByRole('button', { name: 'Let’s go' }).click();
}

async function signOut(page: Page) {
  await page.getByRole('button', { name: 'Open the menu' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
}

async function chooseCfaGoal(page: Page) {
  await page.getByRole('button', { name: /Goal: TOEIC/ }).click();
  await page.getByRole('radio', { name: /CFA/ }).click();
  await expect(page.getByText('Goal: CFA')).toBeVisible();
}

function createWrongCode(code: string) {
  return code === '000000' ? '111111' : '000000';
}

test('acceptance 1: a new user signs up, completes setup, and has streak 1 and empty lists', async ({
  page,
  device,
  inbox,
}) => {
  const email = createEmail();
  await device.open();

  await requestCode(page, email);
  await enterCode(page, await inbox.getCode(email));
  await page.getByRole('button', { name: 'Later' }).click();
  await completeProfile(page);

  await expect(page.getByLabel('1 day in a row')).toBeVisible();
  await expect(page.getByText('Business school · Lyon')).toBeVisible();
  await page.getByRole('tab', { name: 'CV' }).click();
  await expect(
    page.getByRole('heading', { name: 'Create your first CV' }),
  ).toBeVisible();
  await page.getByRole('tab', { name: 'Jobs' }).click();
  await page.getByRole('tab', { name: 'Applications' }).click();
  await expect(
    page.getByRole('heading', { name: 'No applications yet' }),
  ).toBeVisible();
});

test('on a small phone, unaccepted terms are scrolled into view', async ({
  page,
  device,
  accounts,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await device.open(await accounts.signInWithCode(createEmail()));
  await page.getByRole('button', { name: 'Later' }).click();
  await page.getByLabel('Your name').fill('Inès Marchal');
  await page.getByRole('radio', { name: 'Business school' }).click();

  await page.getByRole('button', { name: 'Let’s go' }).click();

  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});

test('a passkey created at sign-up signs the user in again', async ({
  page,
  device,
  inbox,
}) => {
  const email = createEmail();
  await device.addVirtualAuthenticator();
  await device.open();
  await requestCode(page, email);
  await enterCode(page, await inbox.getCode(email));
  await page.getByRole('button', { name: 'Create a passkey' }).click();
  await completeProfile(page);
  await signOut(page);

  await page.getByRole('button', { name: 'Continue with a passkey' }).click();

  await expect(page.getByText('Business school · Lyon')).toBeVisible();
});

test('wrong codes count down the attempts, then ask to wait', async ({
  page,
  device,
  inbox,
}) => {
  const email = createEmail();
  await device.open();
  await requestCode(page, email);
  const code = await inbox.getCode(email);

  for (const remainingCount of [4, 3, 2, 1]) {
    await enterCode(page, createWrongCode(code));
    await expect(
      page.getByText(`You have ${remainingCount} attempt`),
    ).toBeVisible();
    await page.getByRole('button', { name: 'Try again' }).click();
  }
  await enterCode(page, createWrongCode(code));
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await enterCode(page, code);

  await expect(page.getByText(/Wait 15 min/)).toBeVisible();
});

test('sign-out revokes the session on the server', async ({
  page,
  device,
  accounts,
}) => {
  const account = await accounts.signUp();
  await device.open(account);

  await signOut(page);

  await expect
    .poll(async () => (await account.api.send('GET', '/me')).status())
    .toBe(401);
});

test('a change made offline survives a restart and reaches the server', async ({
  page,
  device,
  accounts,
}) => {
  const account = await accounts.signUp();
  await device.open(account);
  await device.goOffline();
  await chooseCfaGoal(page);

  await device.restart();
  await expect(page.getByText('1 profile change waiting')).toBeVisible();
  await device.goOnline();

  await expect
    .poll(async () => (await account.api.get('/me')).targetExam)
    .toBe('CFA');
});

test('S3: a change queued under a revoked session is sent after sign-in', async ({
  page,
  device,
  accounts,
  inbox,
}) => {
  const account = await accounts.signUp();
  const { email } = account.user;
  await device.open(account);
  await device.goOffline();
  await chooseCfaGoal(page);
  await account.api.post('/auth/sign-out');

  await device.goOnline();
  await expect(page.getByText(/Your session has expired/)).toBeVisible();
  await requestCode(page, email);
  await expect(page.getByLabel('6-digit code')).toBeAttached();
  await enterCode(page, await inbox.getCode(email));

  const { api } = await accounts.signInWithCode(email);
  await expect.poll(async () => (await api.get('/me')).targetExam).toBe('CFA');
});
