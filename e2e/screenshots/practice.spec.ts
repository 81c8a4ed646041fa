import type { Page } from '@playwright/test';

import { captureScreen, expect, test } from '../support';
import {
  answerExamFor745,
  completeSet,
  getWrongIndex,
  SHORT_EXAM,
  startSet,
} from '../support/practice';

const DAY_SECONDS = 86_400;

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name }).last();
}

function getOption(page: Page, index = 0) {
  return page.getByRole('radio', {
    name: new RegExp(`^${'ABCD'[index]}(,|$)`),
  });
}

test('picker and progress of a new user', async ({
  page,
  device,
  accounts,
  t,
}) => {
  await device.open(await accounts.signUp());
  await page.getByRole('tab', { name: t('shell:tabs.Practice') }).click();
  await expect(page.getByText(t('practice:shortcuts.readySet'))).toBeAttached();
  await page
    .getByRole('tab', { name: t('practice:sections.listening') })
    .click();
  await captureScreen(page, 'practice-picker');

  await page.getByRole('tab', { name: 'CFA' }).click();
  await page.getByRole('radio', { name: t('practice:picker.timed') }).click();
  await captureScreen(page, 'practice-picker-cfa-exam');

  await getButton(page, t('practice:progress.title')).click();
  await expect(
    getButton(page, t('practice:progress.emptyAction')),
  ).toBeVisible();
  await captureScreen(page, 'practice-progress-empty');

  await getButton(page, t('practice:progress.emptyAction')).click();
  await device.goOffline();
  await captureScreen(page, 'practice-picker-offline');
});

test('loading and error states', async ({ page, device, accounts, t }) => {
  const student = await accounts.signUp();
  const set = await startSet(student, '5', 10);
  const pattern = new RegExp(`/api/(progress|attempts/${set.id})`);

  for (const state of ['loading', 'error']) {
    await page.route(pattern, async route => {
      if (state === 'error') {
        await route.fulfill({ status: 500 });
      }
    });
    const indicator =
      state === 'error'
        ? getButton(page, t('actions.retry'))
        : page.getByLabel(t('states.loading')).last();
    await device.open(student);
    await page.getByText(t('home:slides.resume'), { exact: true }).click();
    await expect(indicator).toBeVisible();
    await captureScreen(page, `practice-question-${state}`);

    await getButton(page, t('actions.close')).click();
    await page.getByRole('tab', { name: t('shell:tabs.Practice') }).click();
    await getButton(page, t('practice:progress.title')).click();
    await expect(indicator).toBeVisible();
    await captureScreen(page, `practice-progress-${state}`);
  }
});

test('questions of a set', async ({ page, device, accounts, t }) => {
  const student = await accounts.signUp({ isPremium: true });
  for (const part of ['1', '6', '7', 'fixedIncome', '3']) {
    const [question] = (await startSet(student, part, 6)).questions;
    await device.open(student);
    await page.getByRole('tab', { name: t('shell:tabs.Practice') }).click();
    await page
      .getByRole('button', { name: t('practice:shortcuts.openSet') })
      .filter({ hasText: t(`practice:parts.${part}`) })
      .click();
    await expect(getOption(page)).toBeAttached();
    await captureScreen(page, `practice-question-${part}`);
    await getOption(
      page,
      part === '7' ? question.correctIndex : getWrongIndex(question),
    ).click();
    await expect(getButton(page, t('practice:question.next'))).toBeVisible();
    await captureScreen(page, `practice-feedback-${part}`);
  }
  await getButton(page, t('practice:downloads.title')).click();
  await captureScreen(page, 'practice-download');

  await getButton(page, t('actions.close')).click();
  await getButton(page, t('practice:question.next')).click();
  await device.goOffline();
  await captureScreen(page, 'practice-audio-offline');
});

test('result of a set and daily limit', async ({
  page,
  device,
  accounts,
  t,
}) => {
  const student = await accounts.signUp();
  await completeSet(student, await startSet(student, '5', 29), 20);
  const [question] = (await startSet(student, '5', 10)).questions;
  await device.open(student);
  await page.getByText(t('home:slides.resume'), { exact: true }).click();
  await getOption(page, question.correctIndex).click();
  await getButton(page, t('practice:question.seeResult')).click();
  await expect(
    page.getByText(t('practice:result.estimate'), { exact: true }),
  ).toBeVisible();
  await captureScreen(page, 'practice-result-set');

  await getButton(page, t('practice:result.newSet')).click();
  await expect(getButton(page, t('actions.later'))).toBeVisible();
  await captureScreen(page, 'practice-limit');
});

test('timed exam', async ({ page, device, accounts, clock, t }) => {
  const student = await accounts.signUp();
  await student.api.post('/attempts', SHORT_EXAM);
  await device.open(student);
  await page.getByText(t('home:slides.resume'), { exact: true }).click();
  for (let index = 0; index < 7; index++) {
    await getOption(page, index % 4).click();
    await getButton(page, t('practice:question.next')).click();
  }
  await getOption(page, 1).click();
  await expect(getOption(page, 1)).toBeChecked();
  await getButton(page, t('practice:exam.flag')).click();
  await captureScreen(page, 'practice-exam');

  await getButton(page, t('practice:question.next')).click();
  await getButton(page, t('practice:grid.open')).click();
  await captureScreen(page, 'practice-exam-grid');
  await getButton(page, t('practice:exam.finish')).click();
  await captureScreen(page, 'practice-exam-confirm');

  await getButton(page, t('actions.close')).click();
  await device.goOffline();
  await clock.advance(26 * 60);
  await getOption(page).click();
  await expect(
    page.getByText(t('practice:exam.unsent', { count: 1 })),
  ).toBeVisible();
  await captureScreen(page, 'practice-exam-unsent');

  await clock.advance(5 * 60);
  await expect(page.getByText(t('practice:exam.scoringOffline'))).toBeVisible();
  await captureScreen(page, 'practice-exam-time-up');

  await device.goOnline();
  await expect(
    page.getByText(t('practice:result.expired'), { exact: true }),
  ).toBeVisible();
  await captureScreen(page, 'practice-result-expired');
});

test('result, review and progress', async ({
  page,
  device,
  accounts,
  clock,
  t,
}) => {
  const student = await accounts.signUp({ isPremium: true });
  for (const correctCount of [5, 6, 5, 7]) {
    await completeSet(student, await startSet(student, '5', 10), correctCount);
    await clock.advance(7 * DAY_SECONDS);
  }
  const exam = await answerExamFor745(accounts, student);
  await clock.advance(112 * 60);
  await student.api.post(`/attempts/${exam.id}/submit`);
  await device.open(student);
  await getButton(page, t('home:score.title')).click();
  await expect(page.getByText('150 / 200')).toBeVisible();
  await captureScreen(page, 'practice-result');

  await getButton(page, t('practice:result.review')).click();
  await getButton(page, t('practice:grid.open')).click();
  await captureScreen(page, 'practice-review-grid');
  await getButton(page, 'Question 40,').click();
  await captureScreen(page, 'practice-review');

  await device.restart();
  await page.getByRole('tab', { name: t('shell:tabs.Practice') }).click();
  await getButton(page, t('practice:progress.title')).click();
  await expect(page.getByText(t('practice:progress.thisWeek'))).toBeVisible();
  await captureScreen(page, 'practice-progress');

  await getButton(page, t('practice:target.set')).click();
  await page.getByRole('textbox').fill('1000');
  await getButton(page, t('actions.save')).click();
  await captureScreen(page, 'practice-target');
  await page.getByRole('textbox').fill('785');
  await getButton(page, t('actions.save')).click();
  await getButton(
    page,
    t('practice:history.estimate', { score: 745 }),
  ).scrollIntoViewIfNeeded();
  await captureScreen(page, 'practice-progress-end');
});
