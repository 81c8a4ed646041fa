import type { Page } from '@playwright/test';

import { captureScreen, expect, test } from '../support';
import { openSettings } from '../support/settings';

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name }).filter({ visible: true }).last();
}

test('paywall', async ({ page, device, accounts, t }) => {
  const buyButton = getButton(page, t('premium:offer.buy'));
  await device.open(await accounts.signUp());
  await openSettings(page, t);
  await getButton(page, t('settings:subscription.benefits')).click();
  await expect(buyButton).toBeVisible();
  await captureScreen(page, 'premium-paywall');

  await device.setPurchaseOutcome('refused');
  await buyButton.click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'premium-refused');

  await device.setPurchaseOutcome('pending');
  await buyButton.click();
  await expect(page.getByText(t('premium:purchase.pending'))).toBeVisible();
  await captureScreen(page, 'premium-pending');

  await device.goOffline();
  await captureScreen(page, 'premium-offline');
});

test('subscriber', async ({ page, device, accounts, t }) => {
  await device.open(await accounts.signUp({ isPremium: true }));
  await openSettings(page, t);
  await getButton(page, t('settings:subscription.active')).click();
  await expect(getButton(page, t('premium:active.manage'))).toBeVisible();
  await captureScreen(page, 'premium-active');

  await getButton(page, t('actions.close')).click();
  await getButton(page, t('settings:deletion.action')).click();
  await page.getByRole('textbox').fill('DELETE');
  await captureScreen(page, 'settings-deletion');
});

test('settings', async ({ page, device, accounts, t }) => {
  test.slow();
  async function captureSubscreen(
    rowName: string,
    name: string,
    arrange?: () => Promise<void>,
  ) {
    await getButton(page, rowName).click();
    await page.waitForLoadState('networkidle');
    await arrange?.();
    await captureScreen(page, `settings-${name}`);
    await getButton(page, t('actions.back')).click();
  }

  const student = await accounts.signUp();
  await device.addVirtualAuthenticator();
  await device.open(student);
  await openSettings(page, t);
  await expect(page.getByText(student.user.email)).toBeVisible();
  await captureScreen(page, 'settings-top');
  await getButton(page, t('settings:deletion.action')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-bottom');

  await captureSubscreen(student.user.displayName, 'profile');
  await captureSubscreen(t('settings:notifications.title'), 'notifications');
  await captureSubscreen(t('settings:downloads.title'), 'downloads');
  await captureSubscreen(t('settings:passkeys.title'), 'passkeys-empty');
  await captureSubscreen(t('auth:legal.terms'), 'terms');
  await captureSubscreen(t('settings:about.title'), 'about');
  await captureSubscreen(t('settings:help.title'), 'help', () =>
    getButton(page, t('settings:help.score.question')).click(),
  );
  await captureSubscreen(t('settings:passkeys.title'), 'passkeys', async () => {
    await getButton(page, t('auth:passkeyOffer.create')).click();
    await expect(
      page.getByText(t('settings:passkeys.unnamed'), { exact: true }),
    ).toBeVisible();
  });

  await getButton(page, t('settings:language.title')).click();
  await captureScreen(page, 'settings-language');
});

test('blocked users', async ({ page, device, accounts, t }) => {
  const name = 'Maximilien-Alexandre';
  const student = await accounts.signUp();
  const blocked = await accounts.signUp({ displayName: name });
  await student.api.put(`/blocks/${blocked.user.id}`);
  await device.open(student);
  await openSettings(page, t);
  await getButton(page, t('settings:blockedUsers')).click();
  const unblockButton = getButton(
    page,
    t('moderation:blocked.actionFor', { name }),
  );
  await expect(unblockButton).toBeVisible();
  await captureScreen(page, 'settings-blocked-users');

  await unblockButton.click();
  await expect(
    page.getByText(t('moderation:blocked.emptyMessage')),
  ).toBeVisible();
  await captureScreen(page, 'settings-blocked-users-empty');
});

test('public pages', async ({ page }) => {
  await page.goto('/api/delete-account');
  await captureScreen(page, 'web-deletion');
  await page.goto('/api/privacy');
  await captureScreen(page, 'web-privacy');
});
