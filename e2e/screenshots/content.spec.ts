// Captures the bundled content and the data of a regular user, with no mocked response.
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { captureScreen, expect, test } from '../support';
import { openCvTab, TYPICAL_CV } from '../support/cvs';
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

function getOption(page: Page, index: number) {
  return page.getByRole('radio', {
    name: new RegExp(`^${'ABCD'[index]}(,|$)`),
  });
}

async function centerText(page: Page, text: string) {
  await page
    .getByText(text)
    .last()
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
}

/** Rates `cardCount` cards, then shows the answer of the next one. */
async function showAnswerAfter(page: Page, t: TFunction, cardCount: number) {
  for (let index = 0; index < cardCount; index++) {
    await getButton(page, t('study:flashcards.showAnswer')).click();
    await getButton(page, `${t('study:rating.good')},`).click();
  }
  await getButton(page, t('study:flashcards.showAnswer')).click();
}

test('notes, sheets and cards', async ({ page, device, accounts, t }) => {
  await device.open(await accounts.signUp());
  await page.getByRole('tab', { name: t('shell:tabs.Study') }).click();
  await expect(getButton(page, 'Finance d’entreprise')).toBeVisible();
  await captureScreen(page, 'content-subjects');

  await getButton(page, 'Finance d’entreprise').click();
  await expect(getButton(page, 'Le coût du capital')).toBeVisible();
  await captureScreen(page, 'content-subject');

  await getButton(page, 'Comprendre la VAN').click();
  await expect(getButton(page, t('study:note.openSheet'))).toBeVisible();
  await captureScreen(page, 'content-note');
  await centerText(page, 'VAN = −I');
  await captureScreen(page, 'content-note-formula');
  await centerText(page, 'Les flux actualisés totalisent');
  await captureScreen(page, 'content-note-table');

  await getButton(page, t('study:note.openSheet')).click();
  await expect(
    page.getByText(`· ${t('study:note.kind.sheet')}`).last(),
  ).toBeVisible();
  await captureScreen(page, 'content-sheet');

  await getButton(page, t('study:note.study')).click();
  await showAnswerAfter(page, t, 4);
  await captureScreen(page, 'content-card-formula');
  await getButton(page, `${t('study:rating.good')},`).click();
  await showAnswerAfter(page, t, 1);
  await captureScreen(page, 'content-card-amount');

  await device.restart();
  await page.getByRole('tab', { name: t('shell:tabs.Study') }).click();
  await getButton(page, 'Anglais des affaires').click();
  await page.getByRole('tab', { name: t('study:subject.deck') }).click();
  await getButton(page, 'E-mails et appels').click();
  await showAnswerAfter(page, t, 6);
  await captureScreen(page, 'content-card');
});

test('a regular user', async ({ page, device, accounts, clock, t }) => {
  const student = await accounts.signUp({ isPremium: true });
  const exam = await answerExamFor745(accounts, student);
  await clock.advance(112 * 60);
  await student.api.post(`/attempts/${exam.id}/submit`);
  for (const correctCount of [14, 15, 14, 15, 16, 15, 17, 16, 17, 17, 18]) {
    await clock.advance(DAY_SECONDS);
    await student.api.get('/home');
    await completeSet(student, await startSet(student, '5', 20), correctCount);
  }
  await student.api.post('/cvs', TYPICAL_CV);
  const set = await startSet(student, '5', 20);
  for (const { id, correctIndex } of set.questions.slice(0, 6)) {
    await student.api.put(`/attempts/${set.id}/answers/${id}`, {
      chosenIndex: correctIndex,
    });
  }
  await device.open(student);
  await expect(page.getByText('745')).toBeVisible();
  await captureScreen(page, 'content-home');

  await page.getByText(t('home:slides.resume'), { exact: true }).click();
  await getOption(page, getWrongIndex(set.questions[6])).click();
  await expect(getButton(page, t('practice:question.next'))).toBeVisible();
  await captureScreen(page, 'content-feedback');

  await getButton(page, t('actions.close')).click();
  await getButton(page, t('home:score.title')).click();
  await expect(page.getByText('150 / 200')).toBeVisible();
  await captureScreen(page, 'content-result');

  await getButton(page, t('actions.close')).click();
  await page.getByRole('tab', { name: t('shell:tabs.Practice') }).click();
  await expect(page.getByText(t('practice:shortcuts.readySet'))).toBeAttached();
  await captureScreen(page, 'content-picker');
  await getButton(page, t('practice:progress.title')).click();
  await expect(page.getByText(t('practice:progress.thisWeek'))).toBeVisible();
  await captureScreen(page, 'content-progress');

  await getButton(page, t('actions.back')).click();
  await openCvTab(page);
  await page.getByText(TYPICAL_CV.title).click();
  await getButton(page, t('cv:preview.title')).click();
  await expect(page.getByTestId('pdf-page')).toBeVisible();
  await captureScreen(page, 'content-cv');

  const timedExam = await student.api.post('/attempts', SHORT_EXAM);
  for (const { id } of timedExam.questions.slice(0, 27)) {
    await student.api.put(`/attempts/${timedExam.id}/answers/${id}`, {
      chosenIndex: 1,
    });
  }
  await clock.advance(18 * 60);
  await device.restart();
  await page.getByRole('tab', { name: t('shell:tabs.Practice') }).click();
  await getButton(page, t('practice:shortcuts.exam')).click();
  await getOption(page, 2).click();
  await expect(getOption(page, 2)).toBeChecked();
  await captureScreen(page, 'content-exam');
});

test('a CFA calculation', async ({ page, device, accounts, t }) => {
  const student = await accounts.signUp({ isPremium: true });
  // Calculations come from templates, which follow the authored questions.
  await completeSet(student, await startSet(student, 'fixedIncome', 40), 30);
  const set = await startSet(student, 'fixedIncome', 40);
  const lengths = set.questions.map(({ options, explanation = '' }) =>
    /\d/.test(options[0]) ? explanation.length : 0,
  );
  const longestIndex = lengths.indexOf(Math.max(...lengths));
  for (const { id } of set.questions.slice(0, longestIndex)) {
    await student.api.put(`/attempts/${set.id}/answers/${id}`, {
      chosenIndex: 0,
    });
  }
  await device.open(student);
  await page.getByText(t('home:slides.resume'), { exact: true }).click();
  await expect(getOption(page, 0)).toBeVisible();
  await captureScreen(page, 'content-cfa');

  await getOption(page, getWrongIndex(set.questions[longestIndex])).click();
  await expect(getButton(page, t('practice:question.next'))).toBeVisible();
  await captureScreen(page, 'content-cfa-feedback');
});

test('applications', async ({ page, device, accounts, t }) => {
  const student = await accounts.signIn('student');
  const { items } = await student.api.get('/applications');
  await device.open(student);
  await page.getByRole('tab', { name: t('shell:tabs.Jobs') }).click();
  await page
    .getByRole('tab', { name: t('jobs:segments.applications') })
    .click();
  await expect(getButton(page, items[0].offer.title)).toBeVisible();
  await captureScreen(page, 'content-applications');
});
