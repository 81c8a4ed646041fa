import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { expect, test } from './support';
import { createCompleteCv, publishOffer, sendDecision } from './support/offers';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

async function openJobs(page: Page) {
  await page.getByRole('tab', { name: 'Jobs' }).click();
}

async function openDrawerItem(page: Page, name: RegExp) {
  await getButton(page, 'Open the menu').click();
  await getButton(page, name).click();
}

async function startApplication(page: Page, title: string) {
  await openJobs(page);
  await getButton(page, new RegExp(title)).click();
  await getButton(page, 'Apply').click();
  await page
    .getByRole('textbox', { name: 'Message' })
    .fill('Disponible en juillet.');
}

test('acceptance 9: city Lyon and contract type internship list the offer', async ({
  page,
  device,
  accounts,
}) => {
  await publishOffer(accounts, { title: 'Assistant fiscaliste' });
  await publishOffer(accounts, { title: 'Actuaire à Nantes', city: 'Nantes' });
  await publishOffer(accounts, {
    title: 'Courtier confirmé',
    contractType: 'permanent',
  });
  await device.open(await accounts.signUp());
  await openJobs(page);
  await expect(getButton(page, /Actuaire à Nantes/)).toBeVisible();

  await getButton(page, 'City: All of France').click();
  await page.getByRole('radio', { name: 'Lyon', exact: true }).click();
  await page.getByRole('checkbox', { name: 'Internship' }).click();

  await expect(getButton(page, /Actuaire à Nantes/)).toBeHidden();
  await expect(getButton(page, /Courtier confirmé/)).toBeHidden();
  await expect(getButton(page, /Assistant fiscaliste/)).toBeVisible();
});

test('acceptance 10: a second application shows "Already applied", and the recruiter gets the PDF', async ({
  page,
  device,
  createDevice,
  accounts,
}) => {
  const { recruiter } = await publishOffer(accounts, {
    title: 'Analyste fusions',
  });
  const student = await accounts.signUp();
  await createCompleteCv(student);
  const secondPhone = await createDevice();
  await device.open(student);
  await secondPhone.open(student);
  await startApplication(page, 'Analyste fusions');
  await startApplication(secondPhone.page, 'Analyste fusions');

  await getButton(page, 'Send my application').dblclick();
  await expect(getButton(page, 'View my application')).toBeVisible();
  await getButton(secondPhone.page, 'Send my application').click();
  await expect(
    secondPhone.page.getByRole('dialog').getByText('Already applied'),
  ).toBeVisible();

  const recruiterPhone = await createDevice();
  const recruiterPage = recruiterPhone.page;
  await recruiterPhone.open(recruiter);
  await openDrawerItem(recruiterPage, /Recruiter space/);
  await getButton(recruiterPage, '1 application').click();
  await getButton(recruiterPage, /Inès Marchal/).click();
  await expect(recruiterPage.getByText('Disponible en juillet.')).toBeVisible();
  await getButton(recruiterPage, /Open the CV/).click();
  const download = recruiterPage.waitForEvent('download');
  await getButton(recruiterPage, 'Share').click();
  expect(readFileSync(await (await download).path(), 'latin1')).toMatch(
    /^%PDF-/,
  );
});

test('J4: an offer that closes under the open sheet refuses, and the message stays', async ({
  page,
  device,
  accounts,
}) => {
  const { recruiter, offer } = await publishOffer(accounts, {
    title: 'Gestionnaire paie',
  });
  const student = await accounts.signUp();
  await createCompleteCv(student);
  await device.open(student);
  await startApplication(page, offer.title);

  await recruiter.api.post(`/offers/${offer.id}/close`);
  await getButton(page, 'Send my application').click();

  await expect(
    page.getByRole('dialog').getByText(/This offer is closed/),
  ).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue(
    'Disponible en juillet.',
  );
});

test('a status set by the recruiter reaches the open timeline', async ({
  page,
  device,
  createDevice,
  accounts,
}) => {
  const { recruiter, offer } = await publishOffer(accounts, {
    title: 'Chargé de recouvrement',
  });
  const student = await accounts.signUp();
  const cv = await createCompleteCv(student);
  await student.api.post('/applications', { offerId: offer.id, cvId: cv.id });
  await device.open(student);
  await openDrawerItem(page, /My applications/);
  const recruiterPhone = await createDevice();
  await recruiterPhone.open(recruiter);
  await openDrawerItem(recruiterPhone.page, /Recruiter space/);
  await getButton(recruiterPhone.page, '1 application').click();

  await getButton(recruiterPhone.page, /Inès Marchal/).click();
  await expect(page.getByRole('img', { name: 'Viewed' })).toBeVisible();
  await getButton(recruiterPhone.page, 'Shortlist').click();

  await expect(page.getByRole('img', { name: 'Shortlisted' })).toBeVisible();
});

test('a saved search notifies of a new match', async ({
  page,
  device,
  accounts,
}) => {
  const student = await accounts.signUp();
  await device.open(student);
  await openJobs(page);
  await page.getByRole('searchbox').fill('fleuriste');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Saved')).toBeVisible();

  await publishOffer(accounts, { title: 'Fleuriste H/F' });

  await expect
    .poll(
      async () => (await student.api.get('/home')).unreadNotificationCount,
      { timeout: 15_000 },
    )
    .toBe(1);
});

test('an approved student becomes a recruiter and submits an offer', async ({
  page,
  device,
  accounts,
}) => {
  const account = await accounts.signUp();
  await device.open(account);
  await openDrawerItem(page, /recruit/i);
  await page.getByLabel('Company name').fill('Maison Brumel');
  await page.getByLabel('SIRET').fill('123 456 782 00010');
  await getButton(page, 'Send the request').click();
  await expect(page.getByText(/We are checking Maison Brumel/)).toBeVisible();
  const { request } = await account.api.get('/me/recruiter-request');
  await sendDecision(accounts, 'recruiterRequest', request.id);

  await getButton(page, 'New offer').click();
  await page.getByLabel('Job title').fill('Étalagiste');
  await page.getByLabel('Profession').fill('Vente');
  await page.getByLabel('Description').fill('Création des vitrines de saison.');
  await getButton(page, 'Submit for review').click();

  await expect(page.getByText('Pending', { exact: true })).toBeVisible();
  const { items } = await account.api.get('/me/offers');
  expect(items).toMatchObject([
    { title: 'Étalagiste', companyName: 'Maison Brumel' },
  ]);
});
