import type { Page } from '@playwright/test';

import { expect, test } from './support';
import { completeSet, startSet } from './support/practice';
import { openSettings } from './support/settings';

const DAY_SECONDS = 24 * 60 * 60;

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

async function startTenQuestions(page: Page) {
  await page.getByRole('tab', { name: 'Practice' }).click();
  await page.getByRole('radio', { name: '10', exact: true }).click();
  await getButton(page, 'Start 10 questions').click();
}

async function answerTenQuestions(page: Page) {
  for (let index = 0; index < 10; index++) {
    await page.getByRole('radio', { name: /^A(,|$)/ }).click();
    await getButton(page, /^(Next question|See my result)$/).click();
  }
  await expect(page.getByText(/^\d+ \/ 10$/).first()).toBeVisible();
}

test('a user reaches the limit, buys, practises without limit or ads, and is limited again after expiry', async ({
  page,
  device,
  accounts,
  clock,
}) => {
  test.slow();
  const limitHeading = page.getByRole('heading', {
    name: 'Daily limit reached',
  });
  const student = await accounts.signUp();
  await completeSet(student, await startSet(student, '5', 20), 10);
  await device.open(student);
  await startTenQuestions(page);
  await answerTenQuestions(page);
  await expect(page.getByText('Ad placeholder')).toBeVisible();
  await getButton(page, 'New set').click();
  await expect(limitHeading).toBeVisible();

  await getButton(page, 'Get Premium').click();
  await expect(page.getByText('Welcome to Premium!')).toBeVisible();
  await device.restart();
  await startTenQuestions(page);
  await answerTenQuestions(page);
  await expect(getButton(page, 'New set')).toBeVisible();
  await expect(page.getByText('Ad placeholder')).toBeHidden();

  await clock.advance(32 * DAY_SECONDS);
  await expect(page.getByText('Ad placeholder')).toBeVisible();
  await page.goto('about:blank');
  await completeSet(student, await startSet(student, '5', 30), 10);
  await device.restart();
  await startTenQuestions(page);
  await expect(limitHeading).toBeVisible();
});

test('a refused receipt leaves the user free', async ({
  page,
  device,
  accounts,
  t,
}) => {
  const student = await accounts.signUp();
  await device.setPurchaseOutcome('refused');
  await device.open(student);
  await openSettings(page, t);
  await getButton(page, /Get Premium.*no ads/).click();

  await getButton(page, 'Get Premium').click();

  await expect(page.getByRole('alert')).toContainText(
    'did not confirm this purchase',
  );
  expect(await student.api.get('/me')).toMatchObject({ isPremium: false });
});
