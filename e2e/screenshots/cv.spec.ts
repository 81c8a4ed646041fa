import type { Page } from '@playwright/test';

import { captureScreen, expect, test } from '../support';
import { getButton, openCvTab, TYPICAL_CV } from '../support/cvs';
import { answerExamFor745 } from '../support/practice';

const LIST_PATTERN = '**/api/cvs';

function getRow(page: Page, title: string) {
  return getButton(page, new RegExp(`^${title}`));
}

test('first CV', async ({ page, device, accounts, t }) => {
  await page.route(LIST_PATTERN, () => {});
  await device.open(await accounts.signUp());
  await openCvTab(page);
  await captureScreen(page, 'cv-list-loading');

  await page.route(LIST_PATTERN, route => route.fulfill({ status: 500 }));
  await device.restart();
  await openCvTab(page);
  await expect(page.getByText(t('errors.internalError'))).toBeVisible();
  await captureScreen(page, 'cv-list-error');

  await page.unroute(LIST_PATTERN);
  await getButton(page, t('actions.retry')).click();
  await expect(getButton(page, t('cv:list.emptyAction'))).toBeVisible();
  await captureScreen(page, 'cv-list-empty');

  await getButton(page, t('cv:list.emptyAction')).click();
  await expect(getButton(page, t('actions.add'))).toBeVisible();
  await captureScreen(page, 'cv-editor-new');

  await getButton(page, t('cv:preview.title')).click();
  await captureScreen(page, 'cv-preview-blocked');

  await getButton(page, t('cv:blocked.educationAction')).click();
  await page.getByLabel(t('cv:item.startYear')).fill('26');
  await getButton(page, t('actions.done')).click();
  await captureScreen(page, 'cv-item-errors');
});

test('a complete CV', async ({ page, device, accounts, t }) => {
  const student = await accounts.signUp();
  await student.api.post('/cvs', {
    ...TYPICAL_CV,
    title: 'Job étudiant en librairie, été 2027',
    templateId: 'classic',
    sections: [],
  });
  const { id } = await student.api.post('/cvs', TYPICAL_CV);
  const exam = await answerExamFor745(accounts, student);
  await student.api.post(`/attempts/${exam.id}/submit`);
  await device.open(student);
  await openCvTab(page);
  await expect(getRow(page, TYPICAL_CV.title)).toBeVisible();
  await captureScreen(page, 'cv-list');

  await getRow(page, TYPICAL_CV.title).click();
  await getRow(page, t('cv:sections.languages')).click();
  await expect(getButton(page, t('cv:toeic.import'))).toBeVisible();
  await captureScreen(page, 'cv-editor');

  await getButton(page, t('cv:toeic.import')).click();
  await getButton(page, t('cv:editor.editItem', { title: 'Anglais' })).click();
  await captureScreen(page, 'cv-item-language');
  await getButton(page, t('actions.back')).click();

  await getRow(page, t('cv:sections.experience')).click();
  await getButton(page, /Assistante/).click();
  await captureScreen(page, 'cv-item-experience');
  await getButton(page, t('actions.back')).click();

  await getButton(
    page,
    t('cv:list.actions', { title: TYPICAL_CV.title }),
  ).click();
  await captureScreen(page, 'cv-menu');
  await getButton(page, t('cv:actions.rename')).click();
  await expect(page.getByLabel(t('cv:actions.titleLabel'))).toBeVisible();
  await captureScreen(page, 'cv-rename');
  await getButton(page, t('actions.save')).click();

  await getButton(page, t('cv:editor.template')).click();
  await captureScreen(page, 'cv-templates');
  await getButton(page, t('actions.done')).click();

  await getButton(page, t('cv:preview.title')).click();
  await expect(page.getByTestId('pdf-page')).toBeVisible();
  await captureScreen(page, 'cv-preview');
  await getButton(page, t('actions.back')).click();

  await getRow(page, t('cv:sections.identity')).click();
  await captureScreen(page, 'cv-identity');
  await page.getByLabel(t('cv:identity.headline')).fill('Future analyste 🚀');
  await getButton(page, t('actions.done')).click();
  await getButton(page, t('cv:preview.title')).click();
  await expect(page.getByTestId('pdf-page')).toBeVisible();
  await captureScreen(page, 'cv-preview-characters');

  await device.goOffline();
  await page.getByRole('radio', { name: t('cv:templates.compact') }).click();
  await captureScreen(page, 'cv-preview-offline');

  const stored = await student.api.get(`/cvs/${id}`);
  await student.api.put(`/cvs/${id}`, {
    ...stored,
    identity: TYPICAL_CV.identity,
    baseVersion: stored.version,
  });
  await device.goOnline();
  await expect(
    page.getByText(TYPICAL_CV.identity.headline).filter({ visible: true }),
  ).toBeVisible();
  await captureScreen(page, 'cv-conflict');
});
