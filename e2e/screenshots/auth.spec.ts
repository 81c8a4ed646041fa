import { captureScreen, createEmail, expect, test } from '../support';

const HOME_PATTERN = '**/api/home';

test('sign-up', async ({ page, device, inbox, t }) => {
  const email = createEmail();
  const getButton = (name: string) =>
    page.getByRole('button', { name, exact: true });
  await device.open();
  await expect(getButton(t('auth:welcome.email'))).toBeVisible();
  await captureScreen(page, 'auth-welcome');

  await getButton(t('auth:welcome.email')).click();
  await page.getByRole('textbox', { name: t('auth:email.label') }).fill(email);
  await captureScreen(page, 'auth-email');

  await getButton(t('auth:email.submit')).click();
  await page.getByLabel(t('auth:code.label')).fill('482917');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'auth-code-error');

  await page.getByLabel(t('auth:code.label')).fill(await inbox.getCode(email));
  await expect(getButton(t('actions.later'))).toBeVisible();
  await captureScreen(page, 'auth-passkey-offer');

  await getButton(t('actions.later')).click();
  await getButton(t('auth:profile.submit')).click();
  await captureScreen(page, 'auth-profile-errors');

  await page.getByLabel(t('auth:profile.name')).fill('Inès Marchal');
  await page
    .getByRole('radio', { name: t('studyLevel.businessSchool') })
    .click();
  await page.getByLabel(t('auth:profile.city')).fill('Lyon');
  await page.getByRole('checkbox').click();
  await captureScreen(page, 'auth-profile');

  await getButton(t('auth:profile.submit')).click();
  await expect(page.getByText(t('home:streak.inARow'))).toBeVisible();
  await captureScreen(page, 'home-new-user');
});

test('Home of a regular user', async ({ page, device, accounts, t }) => {
  const account = await accounts.signUp();
  const home = await account.api.get('/home');
  await page.route(HOME_PATTERN, route =>
    route.fulfill({
      json: {
        ...home,
        user: { ...home.user, streakDays: 12 },
        lastScore: { exam: 'TOEIC', scaledScore: 745 },
        openAttempt: { exam: 'TOEIC', part: '3', answeredCount: 6, total: 20 },
        dueCardCount: 18,
        applicationCount: 4,
        unreadNotificationCount: 2,
        newestOffers: [
          {
            id: '1',
            title: 'Analyste financier junior',
            companyName: 'Orvelle Finance',
            city: 'Lyon',
            contractType: 'internship',
          },
        ],
      },
    }),
  );
  await device.open(account);
  await expect(page.getByText('745')).toBeVisible();
  await captureScreen(page, 'home');

  await page.getByRole('button', { name: t('home:header.menu') }).click();
  await captureScreen(page, 'home-drawer');
});

test('Home and sync states', async ({ page, device, accounts, t }) => {
  await page.route(HOME_PATTERN, () => {});
  await device.open(await accounts.signUp());
  await expect(page.getByLabel(t('states.loading'))).toBeVisible();
  await captureScreen(page, 'home-loading');

  await page.route(HOME_PATTERN, route => route.fulfill({ status: 500 }));
  await device.restart();
  await expect(page.getByText(t('errors.internalError'))).toBeVisible();
  await captureScreen(page, 'home-error');

  await device.goOffline();
  await device.restart();
  await page.getByText(t('home:header.goal.TOEIC')).click();
  await captureScreen(page, 'home-goal-sheet');
  await page.getByRole('radio', { name: /CFA/ }).click();
  await expect(page.getByRole('radio')).toHaveCount(0);
  await captureScreen(page, 'home-offline');

  await page.route('**/api/me', route =>
    route.fulfill({ status: 422, json: { code: 'validationFailed' } }),
  );
  await device.goOnline();
  await page
    .getByRole('button', { name: t('shell:sync.failedAction'), exact: true })
    .click();
  await captureScreen(page, 'sync-failed-writes');
});
