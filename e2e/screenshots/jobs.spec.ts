import type { Page } from '@playwright/test';

import { captureScreen, expect, test } from '../support';
import { sendDecision } from '../support/offers';

const SEARCH_PATTERN = '**/api/offers?*';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

test('a student searches and applies', async ({
  page,
  device,
  accounts,
  t,
}) => {
  await device.open(await accounts.signIn('student'));
  await page.getByRole('tab', { name: t('shell:tabs.Jobs') }).click();
  await page.getByRole('searchbox').fill('Finance');
  await getButton(page, new RegExp(t('jobs:city.all'))).click();
  await expect(page.getByRole('radio', { name: 'Paris' })).toBeVisible();
  await captureScreen(page, 'jobs-city');

  await page.getByRole('radio', { name: 'Lyon', exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page
    .getByRole('checkbox', { name: t('contractType.internship') })
    .click();
  await expect(getButton(page, /Analyste crédit/)).toBeHidden();
  // Playwright's clicks scroll the list and the chip row.
  await getButton(
    page,
    t('jobs:city.filter', { city: 'Lyon' }),
  ).scrollIntoViewIfNeeded();
  await page.getByRole('searchbox').scrollIntoViewIfNeeded();
  await captureScreen(page, 'jobs-search');

  await getButton(page, /Analyste financier junior/).click();
  await expect(getButton(page, t('jobs:offer.apply'))).toBeVisible();
  await captureScreen(page, 'jobs-offer');
  await page
    .getByText(t('jobs:offer.expiresOn'))
    .evaluate(element => element.scrollIntoView({ block: 'start' }));
  await captureScreen(page, 'jobs-offer-end');

  await getButton(page, t('jobs:offer.apply')).click();
  await page
    .getByRole('textbox', { name: t('jobs:apply.message') })
    .fill(
      'Bonjour, je cherche un stage de six mois en analyse à partir de juillet.',
    );
  await captureScreen(page, 'jobs-apply');

  await getButton(page, t('actions.close')).click();
  await getButton(page, t('actions.back')).click();
  await getButton(page, /Assistant audit financier/).click();
  await expect(getButton(page, t('jobs:offer.viewApplication'))).toBeVisible();
  await captureScreen(page, 'jobs-offer-applied');

  await getButton(page, t('actions.back')).click();
  await page
    .getByRole('tab', { name: t('jobs:segments.applications') })
    .click();
  await expect(getButton(page, /Assistant achats/)).toBeVisible();
  await captureScreen(page, 'jobs-applications');

  await getButton(page, /Assistant audit financier/).click();
  await expect(getButton(page, t('jobs:application.withdraw'))).toBeVisible();
  await captureScreen(page, 'jobs-application');
});

test('empty and failing states', async ({ page, device, accounts, t }) => {
  await device.open(await accounts.signUp());
  await page.route(SEARCH_PATTERN, () => {});
  await page.getByRole('tab', { name: t('shell:tabs.Jobs') }).click();
  await captureScreen(page, 'jobs-loading');

  await page.route(SEARCH_PATTERN, route => route.abort());
  await page.getByRole('searchbox').fill('audit');
  await expect(getButton(page, t('actions.retry'))).toBeVisible();
  await captureScreen(page, 'jobs-error');

  await page.unroute(SEARCH_PATTERN);
  await page.getByRole('searchbox').fill('Océanographe');
  await getButton(page, t('jobs:search.save')).click();
  await expect(getButton(page, t('jobs:search.saved'))).toBeVisible();
  await captureScreen(page, 'jobs-no-match');

  await expect(page.getByText(t('jobs:search.savedToast'))).toBeHidden();
  await getButton(page, t('jobs:saved.title')).click();
  await captureScreen(page, 'jobs-saved-searches');

  await getButton(page, t('actions.close')).click();
  await page.getByRole('searchbox').fill('Serveuse');
  await getButton(page, /Serveur H\/F/).click();
  await getButton(page, t('jobs:offer.apply')).click();
  await expect(getButton(page, t('jobs:apply.createCv'))).toBeVisible();
  await captureScreen(page, 'jobs-apply-no-cv');

  await getButton(page, t('actions.close')).click();
  await getButton(page, t('actions.back')).click();
  await page
    .getByRole('tab', { name: t('jobs:segments.applications') })
    .click();
  await expect(getButton(page, t('jobs:applications.browse'))).toBeVisible();
  await captureScreen(page, 'jobs-applications-empty');

  await device.goOffline();
  await page.getByRole('tab', { name: t('jobs:segments.offers') }).click();
  await page.getByRole('searchbox').fill('Droit');
  await expect(page.getByText(t('states.offlineMessage'))).toBeVisible();
  await captureScreen(page, 'jobs-offline');
});

test('a recruiter request', async ({ page, device, accounts, t }) => {
  const account = await accounts.signUp();
  await device.open(account);
  await getButton(page, t('home:header.menu')).click();
  await getButton(page, t('shell:drawer.becomeRecruiter')).click();
  await page
    .getByLabel(t('recruiter:request.companyName'))
    .fill('Maison Brumel');
  await page.getByLabel('SIRET').fill('123 456 782 00010');
  await getButton(page, t('recruiter:request.submit')).click();
  await expect(getButton(page, t('actions.done'))).toBeVisible();
  await captureScreen(page, 'recruiter-request-pending');

  const { request } = await account.api.get('/me/recruiter-request');
  await sendDecision(accounts, 'recruiterRequest', request.id, 'reject');
  await expect(
    page.getByText(t('recruiter:request.rejectedTitle')),
  ).toBeVisible();
  await captureScreen(page, 'recruiter-request-rejected');
});

test('the recruiter space', async ({ page, device, accounts, t }) => {
  await device.open(await accounts.signIn('recruiter'));
  await getButton(page, t('home:header.menu')).click();
  await getButton(page, t('shell:drawer.recruiterSpace')).click();
  await expect(page.getByText(t('recruiter:state.pending'))).toBeVisible();
  await captureScreen(page, 'recruiter-offers');

  await getButton(page, t('recruiter:offer.edit')).click();
  await expect(getButton(page, t('recruiter:form.submit'))).toBeVisible();
  await captureScreen(page, 'recruiter-offer-form');
  await page.getByText(t('recruiter:form.expiresOn')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'recruiter-offer-form-end');

  await getButton(page, t('actions.back')).click();
  await getButton(page, /^3 /).scrollIntoViewIfNeeded();
  await captureScreen(page, 'recruiter-offers-end');
  await getButton(page, /^3 /).click();
  await expect(getButton(page, /Camille Nguyen/)).toBeVisible();
  await captureScreen(page, 'recruiter-applicants');

  await getButton(page, /Camille Nguyen/).click();
  await expect(
    getButton(page, t('recruiter:applicant.shortlist')),
  ).toBeVisible();
  await captureScreen(page, 'recruiter-applicant');

  await getButton(page, new RegExp(t('jobs:application.openCv'))).click();
  await expect(page.getByTestId('pdf-page')).toBeVisible();
  await captureScreen(page, 'recruiter-applicant-pdf');
});
