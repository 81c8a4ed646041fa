import type { Page } from '@playwright/test';

import { expect, test } from './support';
import {
  decideOnListing,
  drawPhoto,
  openDrawerItem,
  openOwnListings,
  publishListing,
  signUpPublisher,
} from './support/housing';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

test('a listing goes from the form, through a rejection, to search', async ({
  page,
  device,
  accounts,
  t,
}) => {
  const publisher = await signUpPublisher(accounts);
  const photo = await drawPhoto(page, 'wheat');
  const searchListings = () =>
    publisher.api.get('/housing-listings?city=vannes');
  await device.open(publisher);
  await openOwnListings(page, t);
  await getButton(page, 'Post a listing').click();

  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add a photo').click();
  await (await fileChooser).setFiles(photo);
  for (const [name, value] of Object.entries({
    Title: 'Studio sur le port',
    City: 'Vannes',
    'Rent (€)': '480',
    'Floor area': '19',
    Description: 'Studio rénové, libre en février.',
  })) {
    await page.getByRole('textbox', { name }).fill(value);
  }
  for (const name of [/^Energy class/, /^Climate class/]) {
    await getButton(page, name).click();
    await page.getByRole('radio', { name: 'Class C' }).click();
    await expect(page.getByRole('radio', { name: 'Class C' })).toHaveCount(0);
  }
  await getButton(page, 'Submit for review').click();
  await expect(page.getByText('Pending', { exact: true })).toBeVisible();

  const { items } = await publisher.api.get('/me/housing-listings');
  await decideOnListing(accounts, items[0].id, 'reject', 'Précisez l’étage.');
  await expect(page.getByText('Précisez l’étage.')).toBeVisible();
  await getButton(page, 'Edit').click();
  await page
    .getByRole('textbox', { name: 'Description' })
    .fill('Studio rénové au deuxième étage.');
  await getButton(page, 'Submit for review').click();
  await expect(page.getByText('Pending', { exact: true })).toBeVisible();
  expect((await searchListings()).totalCount).toBe(0);

  await decideOnListing(accounts, items[0].id, 'publish');
  await expect(page.getByText('Published', { exact: true })).toBeVisible();
  expect((await searchListings()).items).toMatchObject([
    {
      description: 'Studio rénové au deuxième étage.',
      energyClass: 'C',
      photoUrls: [expect.stringContaining('/media/')],
    },
  ]);
});

test('a student filters by city and maximum rent', async ({
  page,
  device,
  accounts,
  t,
}) => {
  const publisher = await signUpPublisher(accounts);
  const city = 'Saint-Malo';
  await publishListing(accounts, publisher, {
    city,
    title: 'Studio abordable',
    rentEuros: 500,
  });
  await publishListing(accounts, publisher, {
    city,
    title: 'Studio avec vue',
    rentEuros: 501,
  });
  await device.open(await accounts.signUp());
  await openDrawerItem(page, t, 'Housing');

  await getButton(page, 'City: Lyon').click();
  await page.getByLabel('Search for a city').fill('st malo');
  await page.getByRole('radio', { name: city }).click();
  await expect(page.getByText('2 listings')).toBeVisible();
  await getButton(page, 'Rent').click();
  await page.getByRole('radio', { name: '€500' }).click();

  await expect(page.getByText('1 listing', { exact: true })).toBeVisible();
  await expect(page.getByText('Studio abordable')).toBeVisible();
});

test('a reported listing reaches the moderation queue', async ({
  page,
  device,
  accounts,
  t,
}) => {
  const city = 'Quimper';
  const listingId = await publishListing(
    accounts,
    await signUpPublisher(accounts),
    { city },
  );
  const editor = await accounts.signIn('editor');
  await device.open(await accounts.signUp({ city }));
  await openDrawerItem(page, t, 'Housing');
  await page.getByText('Studio lumineux sur cour').click();

  await getButton(page, 'Report the listing').click();
  await page.getByRole('radio', { name: 'Fraud' }).click();
  await getButton(page, 'Send report').click();

  await expect
    .poll(async () => (await editor.api.get('/moderation/queue')).items)
    .toContainEqual(
      expect.objectContaining({ targetId: listingId, cause: 'reported' }),
    );
});
