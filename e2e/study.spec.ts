import type { Page } from '@playwright/test';

import { expect, test } from './support';
import {
  addMistake,
  createCards,
  createSubject,
  reachIntervalFour,
} from './support/study';

const DAY_MS = 86_400_000;

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name });

async function openSubject(page: Page, name: string) {
  await page.getByRole('tab', { name: 'Study' }).click();
  await getButton(page, name).click();
}

async function openDeck(page: Page, subjectName: string) {
  await openSubject(page, subjectName);
  await page.getByRole('tab', { name: 'Cards' }).click();
  await getButton(page, 'Vocabulaire').click();
}

async function rateCards(page: Page, rating: string, cardCount: number) {
  for (let index = 0; index < cardCount; index++) {
    await getButton(page, 'Show answer').click();
    await getButton(page, new RegExp(`^${rating},`)).click();
  }
}

async function listIntervals(api): Promise<number[]> {
  const { items } = await api.get('/card-schedules');
  return items.map(schedule => schedule.intervalDays);
}

test('acceptance 6: Good on interval 4 and ease 2.5 is due in 10 days', async ({
  page,
  device,
  accounts,
}) => {
  const { cardIds } = await createSubject(accounts, { cards: createCards(1) });
  const student = await accounts.signUp();
  await reachIntervalFour(student.api, cardIds);
  await device.open(student);

  await page.getByRole('tab', { name: 'Study' }).click();
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await page.getByText('Front 0').click();
  await getButton(page, 'Good, 10 days').click();

  await expect.poll(() => listIntervals(student.api)).toEqual([10]);
  const [{ dueAt, ease }] = (await student.api.get('/card-schedules')).items;
  expect(ease).toBe(2.5);
  expect((Date.parse(dueAt) - Date.now()) / DAY_MS).toBeCloseTo(10, 2);
});

for (const restartsOffline of [false, true]) {
  test(`acceptance 11: five offline reviews reach the server on reconnect${restartsOffline ? ', after a restart' : ''}`, async ({
    page,
    device,
    accounts,
  }) => {
    const { name } = await createSubject(accounts, { cards: createCards(6) });
    const student = await accounts.signUp();
    await device.open(student);
    await openDeck(page, name);
    await expect(page.getByText('1 of 6')).toBeVisible();
    await device.goOffline();

    await rateCards(page, 'Good', 5);
    await expect(page.getByText('6 of 6')).toBeVisible();
    if (restartsOffline) {
      await device.restart();
      await openDeck(page, name);
      await expect(page.getByText('1 of 1')).toBeVisible();
    }
    await expect(
      page.getByText('5 reviews waiting to be sent').filter({ visible: true }),
    ).toBeVisible();
    expect(await listIntervals(student.api)).toEqual([]);
    await device.goOnline();

    await expect
      .poll(() => listIntervals(student.api))
      .toEqual([2, 2, 2, 2, 2]);
  });
}

test('an undo made offline leaves only the second rating on the server', async ({
  page,
  device,
  accounts,
}) => {
  const { name, cardIds } = await createSubject(accounts, {
    cards: createCards(1),
  });
  const student = await accounts.signUp();
  await reachIntervalFour(student.api, cardIds);
  await device.open(student);
  await openDeck(page, name);
  await expect(page.getByText('1 of 1')).toBeVisible();
  await device.goOffline();

  await rateCards(page, 'Easy', 1);
  await getButton(page, 'Undo the last rating').click();
  await rateCards(page, 'Hard', 1);
  await device.goOnline();

  await expect.poll(() => listIntervals(student.api)).toEqual([5]);
});

test('a downloaded subject is read and bookmarked after a restart offline', async ({
  page,
  device,
  accounts,
}) => {
  const { name, noteTitle } = await createSubject(accounts);
  const student = await accounts.signUp();
  await device.open(student);
  await openSubject(page, name);
  await getButton(page, `Download ${name}`).click();
  await expect(page.getByText('Available offline')).toBeVisible();
  await device.goOffline();
  await device.restart();

  await openSubject(page, name);
  await getButton(page, noteTitle).click();
  await expect(page.getByText('Lire le résultat')).toBeVisible();
  await getButton(page, 'Save this note').click();
  await device.goOnline();

  await expect
    .poll(async () => (await student.api.get('/bookmarks')).items)
    .toMatchObject([{ title: noteTitle }]);
});

test('an image of a downloaded subject is shown after a restart offline', async ({
  page,
  device,
  accounts,
}) => {
  const editor = await accounts.signIn('editor');
  const { url } = await editor.api.upload('/media?visibility=public', {
    name: 'chart.png',
    mimeType: 'image/png',
    buffer: await page.screenshot(),
  });
  const { name, noteTitle } = await createSubject(accounts, {
    noteBody: `Before the chart.\n\n![Chart](${url})`,
  });
  await device.open(await accounts.signUp());
  await openSubject(page, name);
  await getButton(page, `Download ${name}`).click();
  await expect(page.getByText('Available offline')).toBeVisible();
  await device.goOffline();
  await device.restart();

  await openSubject(page, name);
  await getButton(page, noteTitle).click();

  await expect(
    page.getByRole('img', { name: 'Chart' }).locator('img'),
  ).toHaveJSProperty('naturalWidth', 390);
});

test('Home resumes a note where it was left', async ({
  page,
  device,
  accounts,
}) => {
  const { name, noteTitle } = await createSubject(accounts);
  const student = await accounts.signUp();
  await device.open(student);
  await openSubject(page, name);
  await getButton(page, noteTitle).click();
  const article = page.getByTestId('note-article');
  await article.evaluate(element => {
    element.scrollTop = (element.scrollHeight - element.clientHeight) / 2;
  });
  await expect
    .poll(async () => (await student.api.get('/home')).reading?.progress)
    .toBe(0.5);

  await device.restart();
  await getButton(page, noteTitle).click();

  await expect
    .poll(() =>
      article.evaluate(
        element =>
          element.scrollTop / (element.scrollHeight - element.clientHeight),
      ),
    )
    .toBeCloseTo(0.5, 1);
});

test('a missed question is studied from "My mistakes"', async ({
  page,
  device,
  accounts,
}) => {
  const student = await accounts.signUp();
  const question = await addMistake(student.api);
  await device.open(student);

  await page.getByRole('tab', { name: 'Study' }).click();
  await getButton(page, 'My mistakes').click();
  await getButton(page, 'Study my mistakes').click();
  await getButton(page, 'Show answer').click();

  await expect(
    page.getByRole('heading', {
      name: question.options[question.correctIndex],
    }),
  ).toBeVisible();
});
