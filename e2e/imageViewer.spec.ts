import type { Locator } from '@playwright/test';

import { expect, test as base } from './support';
import {
  drawPhoto,
  openDrawerItem,
  publishListing,
  signUpPublisher,
  TYPICAL_LISTING,
} from './support/housing';

const FRAME_WIDTH = 390;

/** `photo` is a listing's photo in the open viewer. */
const test = base.extend<{ photo: Locator }>({
  photo: async ({ page, device, accounts, t }, provide) => {
    const publisher = await signUpPublisher(accounts);
    const city = `Ville${publisher.user.id.slice(-8)}`;
    const { url } = await publisher.api.upload(
      '/media?visibility=public',
      await drawPhoto(page, 'wheat'),
    );
    await publishListing(accounts, publisher, { city, photoUrls: [url] });
    await device.open(await accounts.signUp({ city }));
    await openDrawerItem(page, t, 'Housing');
    await page.getByText(TYPICAL_LISTING.title).click();
    await page.getByRole('button', { name: 'Photo 1 of 1' }).click();
    await provide(
      page.getByRole('dialog').getByRole('img', { name: 'Photo 1 of 1' }),
    );
  },
});

async function getScale(photo: Locator) {
  const box = await photo.boundingBox();
  return (box?.width ?? 0) / FRAME_WIDTH;
}

async function pinchOpen(photo: Locator) {
  await photo.hover();
  const page = photo.page();
  const session = await page.context().newCDPSession(page);
  for (let distance = 10; distance <= 190; distance += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 10 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: 195, y: 400 - distance },
        { x: 195, y: 400 + distance },
      ],
    });
  }
}

test('a pinch zooms a photo up to four times', async ({ photo }) => {
  await pinchOpen(photo);

  await expect.poll(() => getScale(photo)).toBeCloseTo(4);
});
