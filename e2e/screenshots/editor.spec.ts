import { captureScreen, expect, test } from '../support';
import {
  chooseFile,
  createCsvFile,
  getButton,
  openConsole,
} from '../support/editorConsole';

const HEADER = 'Examen;Partie;Énoncé;A;B;C;D;Bonne réponse;Explication;Notes';
const ROW =
  'TOEIC;5;The audit is due _____ Friday.;by;at;of;to;A;**By** marque une échéance.';

test.beforeEach(async ({ page, device, accounts, t }) => {
  await device.open(await accounts.signUp({ role: 'editor' }));
  await openConsole(page, t);
});

test('imports and questions', async ({ page, t }) => {
  await expect(
    page.getByText(t('editor:console.publishedQuestions')),
  ).toBeVisible();
  await captureScreen(page, 'editor-console');
  await getButton(page, t('editor:console.import')).click();
  await captureScreen(page, 'editor-import');
  await chooseFile(
    page,
    t('editor:import.pick'),
    createCsvFile([HEADER, ROW, ROW, 'TOEIC;9;Stem;a;b;c;d;E;Car.']),
  );
  await expect(page.getByText(t('editor:import.fixErrors'))).toBeVisible();
  await captureScreen(page, 'editor-import-errors');
  await chooseFile(
    page,
    t('editor:import.pickAgain'),
    createCsvFile([HEADER, ROW]),
  );
  await expect(page.getByText(t('editor:import.checked.title'))).toBeVisible();
  await captureScreen(page, 'editor-import-checked');

  await getButton(page, /^Import(er)? 1 /).click();
  await getButton(page, t('editor:import.open.questions')).click();
  await getButton(page, t('editor:questions.select')).waitFor();
  await captureScreen(page, 'editor-questions');
  await getButton(page, t('editor:questions.select')).click();
  await page.getByRole('checkbox', { name: 'The audit is due' }).click();
  await captureScreen(page, 'editor-questions-selection');
  await getButton(page, t('actions.cancel')).click();
  await getButton(page, 'The audit is due').click();
  await page.getByLabel(t('editor:question.stem')).waitFor();
  await captureScreen(page, 'editor-question-form');
  await page.getByText(t('editor:form.previewTab')).click();
  await captureScreen(page, 'editor-question-preview');

  await getButton(page, t('actions.back')).click();
  await page
    .getByPlaceholder(t('editor:questions.searchPlaceholder'))
    .fill('zzzz');
  await page.getByText(t('editor:empty.search.message')).waitFor();
  await captureScreen(page, 'editor-questions-empty');
  await getButton(page, t('editor:question.new')).click();
  await getButton(page, t('editor:question.part')).click();
  await page.getByRole('radio', { name: /Conversations/ }).click();
  await getButton(page, t('actions.save')).click();
  await captureScreen(page, 'editor-group-errors');
});

test('subjects, notes and decks', async ({ page, t }) => {
  const name = `Marketing ${test.info().project.name}`;
  const getField = (key: string) =>
    page.getByRole('textbox', { name: t(key), exact: true });
  await getButton(page, t('editor:console.subjects')).click();
  await getButton(page, t('editor:subject.new')).click();
  await getField('editor:subject.name').fill(name);
  await captureScreen(page, 'editor-subject-form');
  await getButton(page, t('actions.save')).click();
  await getButton(page, name).waitFor();
  await captureScreen(page, 'editor-subjects');

  await getButton(page, name).click();
  await getButton(page, t('editor:note.new')).click();
  await getField('editor:form.title').fill('Segmenter un marché');
  await getField('editor:note.body').fill(
    '## Trois critères\n\n- **Âge**\n- Revenu\n- Usage',
  );
  await captureScreen(page, 'editor-note-form');
  await page.getByText(t('editor:form.previewTab')).click();
  await captureScreen(page, 'editor-note-preview');
  await getButton(page, t('actions.save')).click();
  await getButton(page, 'Segmenter').waitFor();
  await captureScreen(page, 'editor-notes');

  await page.getByText(t('editor:subject.decksTab'), { exact: true }).click();
  await getButton(page, t('editor:deck.new')).click();
  await getField('editor:form.title').fill('Vocabulaire');
  await getButton(page, t('actions.save')).click();
  await getButton(page, 'Vocabulaire').click();
  await getButton(page, t('editor:card.new')).click();
  await getField('editor:card.front').fill('market share');
  await getField('editor:card.back').fill('part de marché');
  await captureScreen(page, 'editor-card-form');
  await getButton(page, t('actions.save')).click();
  await getButton(page, 'market share').waitFor();
  await captureScreen(page, 'editor-cards');
});
