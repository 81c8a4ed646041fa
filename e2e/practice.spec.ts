import type { Page } from '@playwright/test';

import { createEmail, expect, test } from './support';
import {
  answerExamFor745,
  completeSet,
  FULL_EXAM,
  getWrongIndex,
  SHORT_EXAM,
  startSet,
  type Attempt,
} from './support/practice';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

function getOption(page: Page, index: number) {
  return page.getByRole('radio', {
    name: new RegExp(`^${'ABCD'[index]}(,|$)`),
  });
}

async function openPicker(page: Page) {
  await page.getByRole('tab', { name: 'Practice' }).click();
}

async function resumeFromHome(page: Page) {
  await page.getByText('Resume', { exact: true }).click();
}

async function startFromPicker(
  page: Page,
  buttonName: string,
): Promise<Attempt> {
  const response = page.waitForResponse('**/api/attempts');
  await getButton(page, buttonName).click();
  return (await response).json();
}

async function answerQuestions(page: Page, count: number) {
  for (let index = 0; index < count; index++) {
    await getOption(page, 0).click();
    await getButton(page, /^(Next question|See my result)$/).click();
  }
}

function readAudio(page: Page) {
  return page.locator('audio').evaluate((audio: HTMLAudioElement) => ({
    source: audio.src,
    position: audio.currentTime,
    isPlaying: !audio.paused,
  }));
}

test('a new user goes offline halfway through a set and finds every answer on the server', async ({
  page,
  device,
  inbox,
  accounts,
}) => {
  const email = createEmail();
  await device.open();
  await getButton(page, 'Get a code by e-mail').click();
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await getButton(page, 'Send my code').click();
  await page.getByLabel('6-digit code').fill(await inbox.getCode(email));
  await getButton(page, 'Later').click();
  await page.getByLabel('Your name').fill('Inès Marchal');
  await page.getByRole('radio', { name: 'Business school' }).click();
  await page.getByLabel('Your city').fill('Lyon');
  await page.getByRole('checkbox').click();
  await getButton(page, 'Let’s go').click();
  await expect(page.getByLabel('1 day in a row')).toBeVisible();
  await openPicker(page);
  await page.getByRole('radio', { name: '10', exact: true }).click();
  const set = await startFromPicker(page, 'Start 10 questions');

  await answerQuestions(page, 5);
  await device.goOffline();
  await answerQuestions(page, 5);
  const correctCount = set.questions.filter(
    item => item.correctIndex === 0,
  ).length;
  await expect(page.getByText(`${correctCount} / 10`)).toBeVisible();
  await device.restart();
  await device.goOnline();

  const { api } = await accounts.signInWithCode(email);
  await expect
    .poll(() => api.get(`/attempts/${set.id}`))
    .toMatchObject({
      state: 'submitted',
      answeredCount: 10,
      scoreCorrect: correctCount,
    });
});

test('acceptance 2: a free user at 30 answers sees the limit screen with a Premium offer', async ({
  page,
  device,
  accounts,
}) => {
  const student = await accounts.signUp();
  await completeSet(student, await startSet(student, '5', 30), 20);
  await device.open(student);
  await openPicker(page);

  await getButton(page, 'Start 20 questions').click();

  await expect(
    page.getByRole('heading', { name: 'Daily limit reached' }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: /Premium/ })).toBeVisible();
});

test('acceptance 3: a wrong option shows the correct one and the explanation at once', async ({
  page,
  device,
  accounts,
}) => {
  await device.open(await accounts.signUp());
  await openPicker(page);
  const [question] = (await startFromPicker(page, 'Start 20 questions'))
    .questions;
  await page.route('**/answers/*', () => {});

  await getOption(page, getWrongIndex(question)).click();

  await expect(getOption(page, question.correctIndex!)).toHaveAccessibleName(
    /Correct$/,
  );
  await expect(getOption(page, getWrongIndex(question))).toHaveAccessibleName(
    /Your choice$/,
  );
  await expect(
    page.getByText(question.explanation!.replaceAll('**', '')),
  ).toBeVisible();
});

test('acceptance 4: a short exam expires and its blanks count as wrong', async ({
  page,
  device,
  accounts,
  clock,
}) => {
  const student = await accounts.signUp();
  await device.open(student);
  await openPicker(page);
  await page.getByRole('radio', { name: /Mock exam/ }).click();
  const exam = await startFromPicker(page, 'Start the mock exam');
  await answerQuestions(page, 2);
  await expect
    .poll(() => student.api.get(`/attempts/${exam.id}`))
    .toMatchObject({ answeredCount: 2 });

  await clock.advance(30 * 60 - 5);

  await expect(
    page.getByText('48 blank answers count as wrong.'),
  ).toBeVisible();
  const result: Attempt = await student.api.get(`/attempts/${exam.id}`);
  expect(result.state).toBe('expired');
  await expect(page.getByText(`${result.scoreCorrect} / 50`)).toBeVisible();
});

test('acceptance 5: 80 listening and 70 reading answers estimate 397 + 348 = 745', async ({
  page,
  device,
  accounts,
}) => {
  const student = await accounts.signUp();
  await answerExamFor745(accounts, student);
  await device.open(student);
  await resumeFromHome(page);

  await getButton(page, 'Check my answers').click();
  await getButton(page, 'Finish').click();
  await getButton(page, 'Submit').click();

  await expect(page.getByLabel('Listening, 397 out of 495')).toBeVisible();
  await expect(page.getByLabel('Reading, 348 out of 495')).toBeVisible();
  await expect(page.getByLabel('745 out of 990')).toBeVisible();
  await expect(page.getByText('estimate', { exact: true })).toBeVisible();
});

test('Q1: questions 32 to 34 share a clip, and question 35 starts its own', async ({
  page,
  device,
  accounts,
}) => {
  const student = await accounts.signUp();
  const exam: Attempt = await student.api.post('/attempts', FULL_EXAM);
  await device.open(student);
  await resumeFromHome(page);
  await getButton(page, 'Show all questions').click();
  await getButton(page, 'Question 32, Blank').click();
  await getButton(page, 'Play').click();
  await expect
    .poll(async () => (await readAudio(page)).position)
    .toBeGreaterThan(4);

  await answerQuestions(page, 2);
  const atQuestion34 = await readAudio(page);
  await answerQuestions(page, 1);

  expect(atQuestion34.source).toContain(exam.questions[31].audioUrl);
  expect(atQuestion34.isPlaying).toBe(true);
  expect(atQuestion34.position).toBeGreaterThan(4);
  await expect
    .poll(async () => (await readAudio(page)).source)
    .toContain(exam.questions[34].audioUrl);
  expect((await readAudio(page)).position).toBeLessThan(4);
});

test('a killed app resumes its exam with the server’s countdown, whatever the phone’s clock says', async ({
  page,
  device,
  accounts,
}) => {
  const student = await accounts.signUp();
  await student.api.post('/attempts', SHORT_EXAM);
  await device.open(student);
  await resumeFromHome(page);
  await answerQuestions(page, 1);
  await getOption(page, 2).click();
  await expect(getOption(page, 2)).toBeChecked();

  await device.setClockOffset(3600);
  await device.restart();
  await resumeFromHome(page);

  await expect(getOption(page, 2)).toBeChecked();
  await expect(page.getByRole('timer')).toHaveAccessibleName(
    /Time left: 2[89]:/,
  );
});

test('a set starts offline from the one kept ready', async ({
  page,
  device,
  accounts,
}) => {
  const student = await accounts.signUp();
  await device.open(student);
  await openPicker(page);
  await expect(getButton(page, /Set ready offline/)).toBeVisible();
  await device.goOffline();

  await getButton(page, /Set ready offline/).click();
  await answerQuestions(page, 2);
  await device.goOnline();

  await expect
    .poll(() => student.api.get('/practice/overview'))
    .toMatchObject({
      usage: { questionsAnswered: 2 },
      openSet: { answeredCount: 2, total: 20 },
      prefetchedSet: { total: 10 },
    });
});

test('downloaded audio plays offline', async ({ page, device, accounts }) => {
  const student = await accounts.signUp();
  await startSet(student, '3', 10);
  await device.open(student);
  await resumeFromHome(page);
  await getButton(page, 'Offline audio').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Download the audio/ })
    .click();
  await expect(
    page.getByRole('dialog').getByText('Audio downloaded'),
  ).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await device.goOffline();

  await getButton(page, 'Play').click();

  await expect
    .poll(async () => (await readAudio(page)).position)
    .toBeGreaterThan(0);
});
