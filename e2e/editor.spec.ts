import { readFile } from 'node:fs/promises';

import { expect, test } from './support';
import {
  chooseFile,
  createCsvFile,
  getButton,
  openConsole,
} from './support/editorConsole';

test('an editor takes a question from a spreadsheet to a student’s practice set', async ({
  page,
  device,
  createDevice,
  accounts,
  t,
}) => {
  const stem = 'Quel contrat échange deux flux d’intérêts';
  await device.open(await accounts.signUp({ role: 'editor' }));
  await openConsole(page, t);

  await getButton(page, t('editor:console.import')).click();
  await chooseFile(
    page,
    t('editor:import.pick'),
    createCsvFile([
      'Examen;Thème;Énoncé;A;B;C;D;Bonne réponse;Explication',
      `CFA;Produits dérivés;${stem};Un call;Un swap;Un put;Un cap;B;Le swap échange des flux.`,
    ]),
  );
  await expect(page.getByText(t('editor:import.checked.title'))).toBeVisible();
  await getButton(page, /^Import(er)? 1 /).click();
  await getButton(page, t('editor:import.open.questions')).click();
  await getButton(page, t('editor:questions.select')).click();
  await page.getByRole('checkbox', { name: stem }).click();
  await page
    .getByRole('button', {
      name: t('editor:status.published.action'),
      exact: true,
    })
    .click();
  await expect(getButton(page, stem)).toContainText(
    t('editor:states.published'),
  );

  // Sets draw unseen authored questions first, in random order.
  const student = await accounts.signUp({ isPremium: true });
  let attempt;
  let index = -1;
  for (let count = 0; count < 20 && index < 0; count++) {
    attempt = await student.api.post('/attempts', {
      exam: 'CFA',
      mode: 'practice',
      part: 'derivatives',
      questionCount: 20,
    });
    index = attempt.questions.findIndex(
      (question: { stem: string }) => question.stem === stem,
    );
    for (const { id } of attempt.questions.slice(
      0,
      index < 0 ? undefined : index,
    )) {
      await student.api.put(`/attempts/${attempt.id}/answers/${id}`, {
        chosenIndex: 0,
        answeredAt: new Date().toISOString(),
      });
    }
  }
  expect(attempt.questions[index]).toMatchObject({
    stem,
    options: ['Un call', 'Un swap', 'Un put', 'Un cap'],
    correctIndex: 1,
  });
  const phone = await createDevice();
  await phone.open(student);
  await getButton(phone.page, t('home:slides.resume')).first().click();
  await expect(phone.page.getByText(stem)).toBeVisible();
});

test('an editor fills a deck from Anki and exports it', async ({
  page,
  device,
  accounts,
  t,
}) => {
  const editor = await accounts.signUp({ role: 'editor' });
  const subject = await editor.api.post('/subjects', {
    name: 'Anglais RH',
    icon: 'globe',
  });
  await editor.api.post('/decks', {
    subjectId: subject.id,
    title: 'Recrutement',
  });
  await device.open(editor);
  await openConsole(page, t);
  await getButton(page, t('editor:console.subjects')).click();
  await getButton(page, 'Anglais RH').click();
  await page.getByText(t('editor:subject.decksTab'), { exact: true }).click();
  await getButton(page, 'Recrutement').click();
  await getButton(page, t('editor:console.import')).click();

  await chooseFile(
    page,
    t('editor:import.pick'),
    createCsvFile(['#separator:tab', '#html:true', '<b>hire</b>\tembaucher']),
  );
  await getButton(page, /^Import(er)? 1 /).click();
  await expect(page.getByText(t('editor:import.done.title'))).toBeVisible();
  await getButton(page, t('editor:import.restart')).click();
  const download = page.waitForEvent('download');
  await getButton(page, t('editor:export.action')).click();

  expect(await readFile(await (await download).path(), 'utf8')).toMatch(
    /hire[;,]embaucher/,
  );
});

test('a note written in the console reaches students with its image', async ({
  page,
  device,
  accounts,
  t,
}) => {
  const editor = await accounts.signUp({ role: 'editor' });
  const subject = await editor.api.post('/subjects', {
    name: 'Audit interne',
    icon: 'scale',
  });
  await device.open(editor);
  await openConsole(page, t);
  await getButton(page, t('editor:console.subjects')).click();
  await getButton(page, 'Audit interne').click();
  await getButton(page, t('editor:note.new')).click();

  await page
    .getByRole('textbox', { name: t('editor:form.title'), exact: true })
    .fill('Le risque');
  await chooseFile(page, t('editor:note.insertImage'), {
    name: 'chart.png',
    mimeType: 'image/png',
    buffer: await page.screenshot(),
  });
  await expect(
    page.getByRole('textbox', { name: t('editor:note.body'), exact: true }),
  ).toHaveValue(/\/media\//);
  await getButton(page, t('actions.save')).click();
  await expect(getButton(page, 'Le risque')).toBeVisible();

  const { api } = await accounts.signUp();
  const { items } = await api.get(`/notes?subjectId=${subject.id}`);
  const { bodyMarkdown } = await api.get(`/notes/${items[0].id}`);
  expect(
    (await api.send('GET', bodyMarkdown.match(/\((.*)\)/)[1])).status(),
  ).toBe(200);
});
