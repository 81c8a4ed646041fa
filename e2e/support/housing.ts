import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Account, Accounts } from './accounts';
import type { UploadFile } from './apiClient';

export const TYPICAL_LISTING = {
  title: 'Studio lumineux sur cour',
  city: 'Annecy',
  rentEuros: 540,
  chargesEuros: 45,
  depositEuros: 495,
  surfaceM2: 21,
  isFurnished: true,
  energyClass: 'D',
  climateClass: 'B',
  description:
    'Au troisième étage, à dix minutes du campus. Eau et internet compris.',
};

export function signUpPublisher(accounts: Accounts): Promise<Account> {
  return accounts.signUp({ role: 'recruiter', displayName: 'Claire Vasseur' });
}

export async function decideOnListing(
  accounts: Accounts,
  targetId: string,
  decision: string,
  reason?: string,
): Promise<void> {
  const editor = await accounts.signIn('editor');
  await editor.api.post('/moderation/decisions', {
    targetType: 'housing',
    targetId,
    decision,
    reason,
  });
}

/** Returns the ID of a new published listing. */
export async function publishListing(
  accounts: Accounts,
  publisher: Account,
  overrides: object = {},
): Promise<string> {
  const { id } = await publisher.api.post('/housing-listings', {
    ...TYPICAL_LISTING,
    ...overrides,
  });
  await decideOnListing(accounts, id, 'publish');
  return id;
}

/** Draws a room in `page`, which must not show the app yet. */
export async function drawPhoto(
  page: Page,
  wallColor: string,
): Promise<UploadFile> {
  await page.setContent(`<svg width="900" height="600" viewBox="0 0 90 60">
    <path d="M0 0h90v44H0z" fill="${wallColor}"/><path d="M0 44h90v16H0z" fill="#b98a5e"/>
    <path d="M52 12h24v22H52z" fill="#bfe1f5" stroke="#fff"/><path d="M10 34h32v14H10z" fill="#46627f"/></svg>`);
  return {
    name: 'room.png',
    mimeType: 'image/png',
    buffer: await page.locator('svg').screenshot(),
  };
}

export async function openDrawerItem(
  page: Page,
  t: TFunction,
  label: string,
): Promise<void> {
  await page.getByRole('button', { name: t('home:header.menu') }).click();
  await page.getByRole('button', { name: new RegExp(`^${label}`) }).click();
}

export async function openOwnListings(page: Page, t: TFunction): Promise<void> {
  await openDrawerItem(page, t, t('shell:drawer.recruiterSpace'));
  await page
    .getByText(t('recruiter:space.listings'), { exact: true })
    .last()
    .click();
}
