import { expect, test } from './support';
import {
  createThread,
  createUniqueTitle,
  ForumPage,
  reportAsNewUsers,
} from './support/forum';

test('a thread held by a blocked term enters the queue live, and is visible once restored', async ({
  page,
  device,
  accounts,
  t,
}) => {
  const forum = new ForumPage(page, t);
  const reader = await accounts.signUp();
  await device.open(await accounts.signIn('editor'));
  await forum.openFromDrawer('moderation');

  const thread = await createThread(
    await accounts.signUp(),
    createUniqueTitle('Peine pour un faux diplôme'),
  );
  await forum.pressDecision('restore', thread.title);

  await expect(page.getByText(thread.title)).toHaveCount(0);
  expect(await reader.api.get(`/threads/${thread.id}`)).toMatchObject({
    state: 'visible',
  });
});

test('a removal enters the audit log with its reason', async ({
  page,
  device,
  accounts,
  t,
}) => {
  const forum = new ForumPage(page, t);
  const thread = await createThread(
    await accounts.signUp(),
    createUniqueTitle('Publicité'),
  );
  const reason = createUniqueTitle('Motif');
  await reportAsNewUsers(accounts, thread.id, ['spam']);
  await device.open(await accounts.signIn('editor'));
  await forum.openFromDrawer('moderation');

  await forum.pressDecision('remove', thread.title);
  await forum.fill('moderation:decision.reason', reason);
  await forum.press('moderation:decision.removeSubmit');
  await expect(page.getByText(thread.title)).toHaveCount(0);
  await forum.press('moderation:queue.tools');
  await forum.press('moderation:audit.menu');

  await expect(page.getByText(reason)).toBeVisible();
});

test('a suspended user is refused until an editor reinstates them', async ({
  page,
  device,
  accounts,
  t,
}) => {
  const forum = new ForumPage(page, t);
  const name = `Hugo${Date.now()}`;
  const author = await accounts.signUp({ displayName: name });
  const thread = await createThread(author, createUniqueTitle('Insultes'));
  await reportAsNewUsers(accounts, thread.id, ['harassment']);
  await device.open(await accounts.signIn('editor'));
  await forum.openFromDrawer('moderation');

  await page.getByText(thread.title).click();
  await forum.press('moderation:suspension.action', { name });
  await forum.fill('moderation:decision.reason', 'Insultes répétées');
  await forum.press('moderation:suspension.confirm');
  await expect(
    page.getByText(t('moderation:queue.authorSuspended'), { exact: true }),
  ).toBeVisible();
  await expect(author.api.get('/me')).rejects.toThrow('accountSuspended');

  await forum.press('moderation:queue.tools');
  await forum.press('moderation:suspended.menu');
  await forum.press('moderation:suspended.actionFor', { name });
  await expect(page.getByText(name, { exact: true })).toHaveCount(0);
  expect((await accounts.signInWithCode(author.user.email)).user.id).toBe(
    author.user.id,
  );
});
