import type { Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';

import { expect, test } from './support';
import { getButton, openCvTab, TYPICAL_CV } from './support/cvs';
import { answerExamFor745 } from './support/practice';

async function openCv(page: Page, title: string) {
  await openCvTab(page);
  await getButton(page, new RegExp(`^${title}`)).click();
}

async function createCvWithDegree(page: Page) {
  await getButton(page, 'Create my CV').click();
  await getButton(page, 'Add').click();
  await page.getByLabel('Degree').fill('MSc Finance');
  await getButton(page, 'Done').click();
}

async function setHeadline(page: Page, headline: string) {
  await getButton(page, /^Identity/).click();
  await page.getByLabel('Headline').fill(headline);
  await getButton(page, 'Done').click();
}

async function readSharedPdf(page: Page, buttonName = 'Export as PDF') {
  const downloadEvent = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  const download = await downloadEvent;
  const text = execFileSync('pdftotext', [
    await download.path(),
    '-',
  ]).toString();
  return { name: download.suggestedFilename(), text };
}

test('acceptance 1: a new user has an empty CV list', async ({
  page,
  device,
  accounts,
}) => {
  await device.open(await accounts.signUp());

  await openCvTab(page);

  await expect(
    page.getByRole('heading', { name: 'Create your first CV' }),
  ).toBeVisible();
});

test('acceptance 8: a CV with identity and education exports, and is blocked without the education', async ({
  page,
  device,
  accounts,
}) => {
  await device.open(await accounts.signUp());
  await openCvTab(page);
  await createCvWithDegree(page);
  await getButton(page, 'Preview').click();

  expect((await readSharedPdf(page)).text).toMatch(
    /Inès Marchal.*Education\s+MSc Finance/s,
  );

  await getButton(page, 'Back').click();
  await getButton(page, 'Edit MSc Finance').click();
  await getButton(page, 'Delete this entry').click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Preview').click();

  await expect(
    page.getByText('Add at least one education entry to export this CV.'),
  ).toBeVisible();
  await expect(getButton(page, 'Export as PDF')).toBeDisabled();
});

test('C4: a CV titled "CV été 2027/28" is shared under a valid name', async ({
  page,
  device,
  accounts,
}) => {
  const student = await accounts.signUp();
  await student.api.post('/cvs', { ...TYPICAL_CV, title: 'CV été 2027/28' });
  await device.open(student);
  await openCv(page, 'CV été');
  await getButton(page, 'Preview').click();

  expect((await readSharedPdf(page)).name).toBe('CV-Inès-Marchal.pdf');
});

test('C3: an emoji is named before the export, and the other characters are intact', async ({
  page,
  device,
  accounts,
}) => {
  const student = await accounts.signUp();
  await student.api.post('/cvs', TYPICAL_CV);
  await device.open(student);
  await openCv(page, TYPICAL_CV.title);
  await setHeadline(page, 'Œuvre, Łódź, Nguyễn, 15 € 🚀');
  await getButton(page, 'Preview').click();

  await getButton(page, 'Export as PDF').click();

  await expect(page.getByRole('alertdialog')).toContainText(
    'do not include: 🚀',
  );
  expect((await readSharedPdf(page, 'Export without them')).text).toContain(
    'Œuvre, Łódź, Nguyễn, 15 €',
  );
});

test('a CV created and edited offline is exported whole after a restart', async ({
  page,
  device,
  accounts,
}) => {
  await device.open(await accounts.signUp());
  await openCvTab(page);
  await expect(getButton(page, 'Create my CV')).toBeVisible();
  await device.goOffline();
  await createCvWithDegree(page);
  await setHeadline(page, 'Written on the train');
  await expect(getButton(page, 'Preview')).toBeVisible();
  await device.restart();
  await openCv(page, 'My CV');
  await getButton(page, 'Preview').click();

  await device.goOnline();

  expect((await readSharedPdf(page)).text).toMatch(
    /Written on the train.*MSc Finance/s,
  );
});

test('the estimate of a timed exam is imported and printed as an estimate', async ({
  page,
  device,
  accounts,
}) => {
  const student = await accounts.signUp();
  const exam = await answerExamFor745(accounts, student);
  await student.api.post(`/attempts/${exam.id}/submit`);
  await student.api.post('/cvs', { ...TYPICAL_CV, language: 'en' });
  await device.open(student);
  await openCv(page, TYPICAL_CV.title);
  await getButton(page, /^Languages/).click();

  await getButton(page, 'Import').click();
  await getButton(page, 'Preview').click();

  expect((await readSharedPdf(page)).text).toMatch(
    /745.*estimate|estimate.*745/i,
  );
});

test('successive saves of one phone never conflict', async ({
  page,
  device,
  accounts,
}) => {
  const student = await accounts.signUp();
  const { id } = await student.api.post('/cvs', TYPICAL_CV);
  await device.open(student);
  await openCv(page, TYPICAL_CV.title);

  for (let moveCount = 0; moveCount < 4; moveCount += 1) {
    await getButton(page, 'Move Education down').click();
  }
  await setHeadline(page, 'Analyst');

  await expect
    .poll(() => student.api.get(`/cvs/${id}`))
    .toMatchObject({
      identity: { headline: 'Analyst' },
      sections: [{}, {}, {}, {}, { type: 'education' }],
    });
});

test('edits from two devices can both be kept', async ({
  page,
  device,
  createDevice,
  accounts,
}) => {
  const student = await accounts.signUp();
  const listHeadlines = async () =>
    (await student.api.get('/cvs')).items
      .map(cv => cv.identity.headline)
      .sort();
  await student.api.post('/cvs', TYPICAL_CV);
  await device.open(student);
  await openCv(page, TYPICAL_CV.title);
  await device.goOffline();
  await setHeadline(page, 'From the phone');
  const tablet = await createDevice();
  await tablet.open(student);
  await openCv(tablet.page, TYPICAL_CV.title);
  await setHeadline(tablet.page, 'From the tablet');
  await expect.poll(listHeadlines).toEqual(['From the tablet']);

  await device.goOnline();
  await expect(page.getByText('From the tablet')).toBeVisible();
  await getButton(page, 'Keep both').click();

  await expect
    .poll(listHeadlines)
    .toEqual(['From the phone', 'From the tablet']);
});

test('a picked photo is shown in the form and embedded in the PDF', async ({
  page,
  device,
  accounts,
}) => {
  const student = await accounts.signUp();
  const { id } = await student.api.post('/cvs', TYPICAL_CV);
  await device.open(student);
  await openCv(page, TYPICAL_CV.title);
  await getButton(page, /^Identity/).click();
  const buffer = await page.screenshot({ type: 'jpeg' });

  const chooserEvent = page.waitForEvent('filechooser');
  await getButton(page, 'Add a photo').click();
  await (
    await chooserEvent
  ).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });

  await expect(page.getByRole('img', { name: 'CV photo' })).toBeVisible();
  await expect
    .poll(async () => (await student.api.send('GET', `/cvs/${id}/pdf`)).text())
    .toContain('/Subtype /Image');
});
