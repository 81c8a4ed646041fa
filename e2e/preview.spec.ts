import { expect, test } from './support';

test('a student stays signed in after a restart without a connection', async ({
  page,
  device,
  accounts,
}) => {
  await device.open(await accounts.signUp());
  await expect(page.getByRole('tab').first()).toBeVisible();

  await device.goOffline();
  await device.restart();

  await expect(page.getByRole('tab').first()).toBeVisible();
});

test.describe('on a wide window', () => {
  test.use({ viewport: { width: 1200, height: 900 }, isMobile: false });

  test('the preview shows the code mailed to a test login', async ({
    page,
    accounts,
    inbox,
  }) => {
    const { user } = await accounts.signIn('student');

    await page.goto('/');

    await expect(page.getByRole('article').first()).toContainText(
      await inbox.getCode(user.email),
    );
  });
});
