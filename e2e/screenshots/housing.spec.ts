import type { Page } from '@playwright/test';

import { captureScreen, expect, test } from '../support';
import {
  drawPhoto,
  openDrawerItem,
  openOwnListings,
  publishListing,
  signUpPublisher,
  TYPICAL_LISTING,
} from '../support/housing';

const SEARCH_PATTERN = '**/api/housing-listings?*';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

async function captureWithText(page: Page, text: string, name: string) {
  const element = page.getByText(text).filter({ visible: true }).last();
  await element.scrollIntoViewIfNeeded();
  await expect(element).toBeInViewport();
  await captureScreen(page, name);
}

test('housing search and conversation', async ({
  page,
  device,
  accounts,
  t,
}) => {
  const publisher = await signUpPublisher(accounts);
  const photoUrls: string[] = [];
  for (const wallColor of ['wheat', 'lavender']) {
    const photo = await drawPhoto(page, wallColor);
    photoUrls.push(
      (await publisher.api.upload('/media?visibility=public', photo)).url,
    );
  }
  const listingId = await publishListing(accounts, publisher, {
    city: 'Lyon 6e',
    photoUrls,
  });
  const student = await accounts.signUp();
  await device.open(student);
  await openDrawerItem(page, t, t('shell:drawer.housing'));
  await pressButton(page, t('housing:search.rent'));
  await captureScreen(page, 'housing-rent-sheet');
  await page.getByRole('radio', { name: /650/ }).click();
  await expect(page.getByRole('radio', { name: /650/ })).toHaveCount(0);
  await captureScreen(page, 'housing-search');

  await page.getByText(TYPICAL_LISTING.title).first().click();
  await captureWithText(page, '1 / 2', 'housing-detail');
  await captureWithText(page, t('housing:safetyTip'), 'housing-detail-end');
  await pressButton(page, t('housing:write'));
  await captureWithText(
    page,
    t('housing:conversation.emptyMessage'),
    'conversation-empty',
  );

  await student.api.post('/messages', {
    listingId,
    body: 'Bonjour, le studio est-il toujours disponible en février ?',
  });
  await publisher.api.post('/messages', {
    listingId,
    toId: student.user.id,
    body: 'Bonjour Inès, oui. Je fais visiter jeudi à 18 h.',
  });
  await expect(page.getByText(/Je fais visiter/)).toBeVisible();
  await device.goOffline();
  await page.getByRole('textbox').fill('Parfait, à jeudi !');
  await pressButton(page, t('actions.send'));
  await captureWithText(
    page,
    t('housing:conversation.delivery.pending'),
    'conversation-offline',
  );

  await device.goOnline();
  await pressButton(
    page,
    t('housing:conversation.block', { name: 'Claire Vasseur' }),
  );
  await pressButton(page, t('moderation:block.confirm'));
  await captureWithText(
    page,
    t('housing:errors.recipientBlocked'),
    'conversation-blocked',
  );
  await device.restart();
  await openDrawerItem(page, t, t('shell:drawer.messages'));
  await captureWithText(
    page,
    t('housing:inbox.emptyMessage.student'),
    'inbox-empty',
  );
});

test('housing search states', async ({ page, device, accounts, t }) => {
  await page.route(SEARCH_PATTERN, () => {});
  await device.open(await accounts.signUp({ city: 'Aurillac' }));
  await openDrawerItem(page, t, t('shell:drawer.housing'));
  await expect(page.getByLabel(t('housing:search.loading'))).toBeVisible();
  await captureScreen(page, 'housing-loading');

  await page.route(SEARCH_PATTERN, route => route.fulfill({ status: 500 }));
  await device.restart();
  await openDrawerItem(page, t, t('shell:drawer.housing'));
  await captureWithText(page, t('errors.internalError'), 'housing-error');

  await page.unroute(SEARCH_PATTERN);
  await pressButton(page, t('actions.retry'));
  await captureWithText(
    page,
    t('housing:search.noMatchMessage'),
    'housing-empty',
  );

  await device.goOffline();
  await pressButton(page, t('housing:search.clearFilters'));
  await captureWithText(page, t('states.offlineMessage'), 'housing-offline');
});

test("a publisher's listings, form and inbox", async ({
  page,
  device,
  accounts,
  t,
}) => {
  await device.open(await accounts.signIn('recruiter'));
  await openDrawerItem(page, t, t('shell:drawer.messages'));
  await captureWithText(page, 'Yanis Belkacem', 'inbox');

  await device.restart();
  await openOwnListings(page, t);
  await captureWithText(page, t('housing:own.rejectionReason'), 'housing-own');
  await page
    .getByRole('button', { name: t('actions.edit'), exact: true })
    .nth(1)
    .click();
  await captureWithText(page, t('housing:form.editTitle'), 'housing-form-edit');

  await pressButton(page, t('actions.close'));
  await pressButton(page, t('housing:own.create'));
  await pressButton(page, t('housing:form.submit'));
  await captureWithText(page, t('housing:climateClass'), 'housing-form-errors');
});

test('notifications', async ({ page, device, accounts, t }) => {
  await device.open(await accounts.signUp());
  await pressButton(page, /^Notifications/);
  await captureWithText(
    page,
    t('notifications:emptyMessage'),
    'notifications-empty',
  );

  const items = [
    [
      'applicationStatus',
      'application',
      'shortlisted',
      'Assistant audit financier',
    ],
    ['reply', 'thread', '', 'Comment progresser en partie 7 ?'],
    ['savedSearchMatch', 'offer', '', 'Analyste financier junior'],
    [
      'moderationDecision',
      'housing',
      'reject',
      'Chambre proche de la Part-Dieu',
      'La description doit préciser les équipements.',
    ],
    ['application', 'offer', '', 'Chargé de trésorerie'],
    ['offerClosed', 'application', '', 'Assistant achats'],
  ].map(([kind, targetType, outcome, title, reason = ''], index) => ({
    ...{ id: String(index), kind, targetType, outcome, title, reason },
    isRead: index > 1,
    createdAt: new Date(Date.now() - 4 ** index * 600_000).toISOString(),
  }));
  await page.route('**/api/notifications', route =>
    route.fulfill({ json: { items } }),
  );
  await device.open(await accounts.signUp());
  await pressButton(page, /^Notifications/);
  await captureWithText(page, 'Assistant audit financier', 'notifications');
});

test('a closed listing', async ({ page, device, accounts, t }) => {
  const publisher = await signUpPublisher(accounts);
  const city = 'Cahors';
  const listingId = await publishListing(accounts, publisher, { city });
  await device.open(await accounts.signUp({ city }));
  await openDrawerItem(page, t, t('shell:drawer.housing'));
  await expect(page.getByText(TYPICAL_LISTING.title)).toBeVisible();
  await publisher.api.post(`/housing-listings/${listingId}/close`);
  await page.getByText(TYPICAL_LISTING.title).click();
  await captureWithText(
    page,
    t('housing:errors.listingUnavailable'),
    'housing-unavailable',
  );

  await device.open(publisher);
  await openOwnListings(page, t);
  await page.getByText(TYPICAL_LISTING.title).click();
  await captureWithText(
    page,
    t('housing:detail.deposit'),
    'housing-detail-own',
  );
});
