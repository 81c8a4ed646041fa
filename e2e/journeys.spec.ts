import type { Page } from '@playwright/test';

import { expect, test } from './support';
import { getButton } from './support/cvs';
import type { Device } from './support/device';
import { createThread, createUniqueTitle, ForumPage } from './support/forum';
import {
  openDrawerItem,
  publishListing,
  signUpPublisher,
} from './support/housing';
import { createCompleteCv, publishOffer } from './support/offers';

/** Restarts the app, then opens the unread notification that starts with `headline`. */
async function openNotification(device: Device, headline: string) {
  await device.restart();
  await getButton(device.page, /^Notifications, \d+ unread/).click();
  await getButton(device.page, new RegExp(`^Unread, ${headline}`)).click();
}

function getVisibleText(page: Page, text: string) {
  return page.getByText(text).filter({ visible: true }).first();
}

test('a recruiter request leads to a shortlisted student, through the queue and the notifications', async ({
  page,
  device,
  createDevice,
  accounts,
  t,
}) => {
  test.slow();
  const companyName = createUniqueTitle('Atelier');
  const title = createUniqueTitle('Relieur');
  const student = await accounts.signUp({ displayName: 'Maëlle Roux' });
  await createCompleteCv(student);
  const editorPhone = await createDevice();
  const queue = new ForumPage(editorPhone.page, t);
  await editorPhone.open(await accounts.signIn('editor'));
  await queue.openFromDrawer('moderation');

  await test.step('the editor approves the request', async () => {
    await device.open(await accounts.signUp({ displayName: 'Paul Garnier' }));
    await openDrawerItem(page, t, t('shell:drawer.becomeRecruiter'));
    await page.getByLabel('Company name').fill(companyName);
    await page.getByLabel('SIRET').fill('123 456 782 00010');
    await getButton(page, 'Send the request').click();
    await queue.pressDecision('approve', companyName);
    await openNotification(device, 'Recruiter account approved');
  });

  await test.step('the editor publishes the offer', async () => {
    await getButton(page, 'New offer').click();
    await page.getByLabel('Job title').fill(title);
    await page.getByLabel('Profession').fill('Artisanat');
    await page
      .getByLabel('Description')
      .fill('Restauration de livres anciens.');
    await getButton(page, 'Submit for review').click();
    await queue.pressDecision('publish', title);
    await openNotification(device, 'Your offer is online');
    await expect(page.getByText('Published', { exact: true })).toBeVisible();
  });

  const studentPhone = await createDevice();
  const studentPage = studentPhone.page;
  await test.step('the student applies', async () => {
    await studentPhone.open(student);
    await studentPage.getByRole('tab', { name: 'Jobs' }).click();
    await studentPage.getByRole('searchbox').fill(title);
    await getButton(studentPage, new RegExp(title)).click();
    await getButton(studentPage, 'Apply').click();
    await getButton(studentPage, 'Send my application').click();
    await expect(getButton(studentPage, 'View my application')).toBeVisible();
  });

  await openNotification(device, 'New application');
  await getButton(page, /Maëlle Roux/).click();
  await getButton(page, 'Shortlist').click();
  await expect(getButton(page, 'Shortlist')).toBeHidden();

  await openNotification(studentPhone, 'You are shortlisted');
  await expect(
    studentPage.getByRole('img', { name: 'Shortlisted' }),
  ).toBeVisible();
});

test('a reported listing is removed in the queue, and its publisher reads the reason', async ({
  page,
  device,
  accounts,
  t,
}) => {
  const screen = new ForumPage(page, t);
  const title = createUniqueTitle('Loft');
  const city = 'Figeac';
  const publisher = await signUpPublisher(accounts);
  await publishListing(accounts, publisher, { title, city });

  await device.open(await accounts.signUp({ city }));
  await openDrawerItem(page, t, 'Housing');
  await page.getByText(title).click();
  await screen.press('housing:detail.report');
  await page.getByRole('radio', { name: 'Fraud' }).click();
  await screen.press('moderation:report.submit');
  await expect(page.getByText(t('moderation:report.sent'))).toBeVisible();

  await device.open(await accounts.signIn('editor'));
  await screen.openFromDrawer('moderation');
  await screen.pressDecision('remove', title);
  await screen.fill('moderation:decision.reason', 'Acompte exigé sans visite.');
  await screen.press('moderation:decision.removeSubmit');
  await expect(page.getByText(title)).toHaveCount(0);

  await device.open(publisher);
  await openNotification(device, 'Listing removed');
  await expect(getButton(page, 'Edit')).toBeVisible();
  await expect(
    getVisibleText(page, 'Acompte exigé sans visite.'),
  ).toBeVisible();
});

test('the notification of a closed offer opens the application', async ({
  page,
  device,
  accounts,
}) => {
  const title = createUniqueTitle('Archiviste');
  const { recruiter, offer } = await publishOffer(accounts, { title });
  const student = await accounts.signUp();
  const cv = await createCompleteCv(student);
  await student.api.post('/applications', { offerId: offer.id, cvId: cv.id });
  await recruiter.api.post(`/offers/${offer.id}/close`);

  await device.open(student);
  await openNotification(device, 'Offer closed');

  await expect(getButton(page, /Open the CV/)).toBeVisible();
  await expect(getVisibleText(page, title)).toBeVisible();
});

test('the notification of a reply opens its thread', async ({
  page,
  device,
  accounts,
}) => {
  const body = 'Commence par les annales.';
  const author = await accounts.signUp();
  const thread = await createThread(author, createUniqueTitle('Méthode'));
  const responder = await accounts.signUp();
  await responder.api.post(`/threads/${thread.id}/posts`, { body });

  await device.open(author);
  await openNotification(device, 'New reply');

  await expect(page.getByText(body)).toBeVisible();
});
