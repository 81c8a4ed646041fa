import { captureScreen, expect, test } from '../support';
import { addMistake, createSubject, reachIntervalFour } from '../support/study';

const SUBJECTS_PATTERN = '**/api/subjects';

test('study', async ({ page, device, accounts, t }) => {
  test.slow();
  const getButton = (name: string) =>
    page.getByRole('button', { name }).first();
  const { name, noteTitle, cardIds } = await createSubject(accounts);
  const student = await accounts.signUp();
  await reachIntervalFour(student.api, cardIds);
  await addMistake(student.api);
  await device.open(student);
  await page.getByRole('tab', { name: t('shell:tabs.Study') }).click();
  await expect(getButton(name)).toBeVisible();
  await captureScreen(page, 'study-subjects');

  await getButton(name).click();
  await expect(getButton(noteTitle)).toBeVisible();
  await captureScreen(page, 'study-subject');

  await getButton(noteTitle).click();
  await getButton(t('study:note.addBookmark')).click();
  await captureScreen(page, 'study-note');
  await page.getByTestId('note-article').evaluate(element => {
    element.scrollTop = element.scrollHeight;
  });
  await captureScreen(page, 'study-note-end');

  await getButton(t('study:note.study')).click();
  await expect(getButton(t('study:flashcards.showAnswer'))).toBeVisible();
  await captureScreen(page, 'study-card-front');
  for (const [index, rating] of [
    'good',
    'again',
    'hard',
    'easy',
    'good',
  ].entries()) {
    await getButton(t('study:flashcards.showAnswer')).click();
    if (index < 2) {
      await captureScreen(page, `study-card-back-${index + 1}`);
    }
    await getButton(`${t(`study:rating.${rating}`)},`).click();
  }
  await expect(getButton(t('study:summary.startAnother'))).toBeVisible();
  await captureScreen(page, 'study-summary');

  await getButton(t('study:backToSubjects')).click();
  await getButton(t('study:bookmarks.open')).click();
  await expect(getButton(noteTitle)).toBeVisible();
  await captureScreen(page, 'study-bookmarks');

  await getButton(t('actions.back')).click();
  await getButton(t('study:search.label')).click();
  await page.getByRole('searchbox').fill('van');
  await expect(getButton(noteTitle)).toBeVisible();
  await captureScreen(page, 'study-search');

  await getButton(t('actions.back')).click();
  await getButton(t('study:mistakes.name')).click();
  await expect(getButton(t('study:mistakes.study'))).toBeVisible();
  await captureScreen(page, 'study-mistakes');
  await getButton(t('study:mistakes.study')).click();
  await expect(getButton(t('study:flashcards.showAnswer'))).toBeVisible();
  await captureScreen(page, 'study-mistake-front');
  await getButton(t('study:flashcards.showAnswer')).click();
  await captureScreen(page, 'study-mistake-back');

  await device.goOffline();
  await getButton(`${t('study:rating.good')},`).click();
  await getButton(t('study:backToSubjects')).click();
  await captureScreen(page, 'study-offline');

  await device.goOnline();
  await getButton(name).click();
  await page.getByRole('tab', { name: t('study:subject.deck') }).click();
  await getButton(t('study:download.start', { name })).click();
  await expect(page.getByText(t('study:download.doneTitle'))).toBeVisible();
  await captureScreen(page, 'study-subject-decks');
});

test('study states', async ({ page, device, accounts, t }) => {
  const getButton = (name: string) =>
    page.getByRole('button', { name }).first();
  await page.route(SUBJECTS_PATTERN, () => {});
  await device.open(await accounts.signUp());
  await page.getByRole('tab', { name: t('shell:tabs.Study') }).click();
  await captureScreen(page, 'study-loading');

  await page.route(SUBJECTS_PATTERN, route => route.fulfill({ status: 500 }));
  await device.restart();
  await page.getByRole('tab', { name: t('shell:tabs.Study') }).click();
  await expect(getButton(t('actions.retry'))).toBeVisible();
  await captureScreen(page, 'study-error');

  await page.route(SUBJECTS_PATTERN, route =>
    route.fulfill({ json: { items: [] } }),
  );
  await getButton(t('actions.retry')).click();
  await expect(getButton(t('study:refresh'))).toBeVisible();
  await captureScreen(page, 'study-empty');

  await getButton(t('study:bookmarks.open')).click();
  await expect(getButton(t('study:bookmarks.browse'))).toBeVisible();
  await captureScreen(page, 'study-bookmarks-empty');
});

test('study settings', async ({ page, device, accounts, t }) => {
  const getButton = (name: string) =>
    page.getByRole('button', { name }).first();
  const { name } = await createSubject(accounts);
  await device.open(await accounts.signUp());
  await getButton(t('home:header.menu')).click();
  await getButton(t('shell:drawer.settings')).click();
  await getButton(t('settings:downloads.title')).click();
  await getButton(t('study:download.start', { name })).click();
  await expect(getButton(t('study:download.remove', { name }))).toBeVisible();
  await captureScreen(page, 'study-downloads');

  await getButton(t('actions.back')).click();
  await getButton(t('settings:notifications.title')).click();
  await page.getByRole('switch', { name: t('study:reminder.label') }).click();
  await expect
    .poll(() => device.getScheduledReminder())
    .toMatchObject({ hour: 19 });
  await captureScreen(page, 'study-reminder');

  await getButton(t('study:reminder.time')).click();
  await expect(getButton(t('actions.save'))).toBeVisible();
  await captureScreen(page, 'study-reminder-time');
});
