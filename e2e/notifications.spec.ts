import { expect, test } from './support';
import { TYPICAL_CV } from './support/cvs';
import { publishListing, signUpPublisher } from './support/housing';

test('a decision rings the bell live, and its row opens the listing', async ({
  page,
  device,
  accounts,
}) => {
  const publisher = await signUpPublisher(accounts);
  await device.open(publisher);
  await expect(page.getByLabel('1 day in a row')).toBeVisible();

  await publishListing(accounts, publisher);
  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await page
    .getByRole('button', { name: /^Unread, Your listing is online/ })
    .click();

  await expect(page.getByText(/Au troisième étage/)).toBeVisible();
  await expect
    .poll(
      async () => (await publisher.api.get('/home')).unreadNotificationCount,
    )
    .toBe(0);
});

test("the worker e-mails an application and its status in each user's language", async ({
  accounts,
  inbox,
}) => {
  const recruiter = await accounts.signUp({
    role: 'recruiter',
    language: 'fr',
  });
  const student = await accounts.signUp({ language: 'en' });
  const editor = await accounts.signIn('editor');
  const offer = await recruiter.api.post('/offers', {
    title: 'Guide de musée',
    profession: 'Culture',
    companyName: 'Musée Valmont',
    city: 'Arles',
    contractType: 'studentJob',
    description:
      'Tu accueilles les visiteurs et tu mènes les visites du week-end.',
  });
  await editor.api.post('/moderation/decisions', {
    targetType: 'offer',
    targetId: offer.id,
    decision: 'publish',
  });
  const cv = await student.api.post('/cvs', TYPICAL_CV);
  const getLastSubject = async (email: string) =>
    (await inbox.getMessages(email))[0].subject;

  const application = await student.api.post('/applications', {
    offerId: offer.id,
    cvId: cv.id,
  });
  await recruiter.api.patch(`/applications/${application.id}`, {
    status: 'shortlisted',
  });

  await expect
    .poll(() => getLastSubject(recruiter.user.email))
    .toBe('Nouvelle candidature : Guide de musée');
  await expect
    .poll(() => getLastSubject(student.user.email))
    .toBe('You are shortlisted: Guide de musée');
});
