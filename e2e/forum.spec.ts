import { expect, test } from './support';
import {
  createThread,
  createUniqueTitle,
  ForumPage,
  reportAsNewUsers,
} from './support/forum';

test('acceptance 7: the third report moves a thread from the list to the editor queue', async ({
  page,
  device,
  createDevice,
  accounts,
  t,
}) => {
  const forum = new ForumPage(page, t);
  const thread = await createThread(
    await accounts.signUp(),
    createUniqueTitle('Sujet douteux'),
  );
  await reportAsNewUsers(accounts, thread.id, ['fraud', 'fraud']);
  await device.open(await accounts.signUp());
  await forum.openThread(thread.title);

  await forum.press('forum:thread.actions');
  await forum.press('actions.report');
  await page.getByRole('radio', { name: t('moderation:reason.spam') }).click();
  await forum.press('moderation:report.submit');

  await forum.press('forum:thread.goneAction');
  await expect(page.getByText(t('forum:list.noResultMessage'))).toBeVisible();
  const editorDevice = await createDevice();
  await editorDevice.open(await accounts.signIn('editor'));
  await new ForumPage(editorDevice.page, t).openFromDrawer('moderation');
  await expect(editorDevice.page.getByText(thread.title)).toBeVisible();
  await expect(
    editorDevice.page
      .getByText(t('moderation:cause.hidden', { count: 3 }))
      .first(),
  ).toBeVisible();
});

test('F2: a search without accents finds an accented title', async ({
  page,
  device,
  accounts,
  t,
}) => {
  const forum = new ForumPage(page, t);
  const student = await accounts.signUp();
  const thread = await createThread(
    student,
    createUniqueTitle('Échéance du dossier'),
  );
  await createThread(student, 'Dossier de bourse');
  await device.open(student);
  await forum.openFromDrawer('forum');
  await expect(forum.getThreadCard('Dossier de bourse').first()).toBeVisible();

  await forum.search('echeance');

  await expect(forum.getThreadCard('Dossier de bourse')).toHaveCount(0);
  await expect(forum.getThreadCard(thread.title)).toBeVisible();
});

test('a student posts a thread with photos, edits it and deletes it', async ({
  page,
  device,
  accounts,
  t,
}) => {
  const forum = new ForumPage(page, t);
  const title = createUniqueTitle('Deux schémas');
  await device.open(await accounts.signUp());
  await forum.openFromDrawer('forum');

  await forum.press('forum:list.create');
  await forum.chooseFirstSubject();
  await forum.fill('forum:form.title', title);
  await forum.fill('forum:form.body', 'Lequel des deux est juste, selon vous');
  await forum.pickTwoPhotos();
  await expect(
    forum.getButton(t('moderation:photos.remove', { number: 2 })),
  ).toBeVisible();
  await forum.press('forum:form.submit');
  await expect(page.getByRole('heading', { name: title })).toBeVisible();

  await forum.press('moderation:photos.position', { number: '1', total: '2' });
  await forum.press('moderation:photos.next');
  await expect(
    page.getByRole('heading', {
      name: t('moderation:photos.position', { number: 2, total: 2 }),
    }),
  ).toBeVisible();
  await forum.press('actions.close');

  await forum.press('forum:thread.actions');
  await forum.press('actions.edit');
  await forum.fill('forum:form.title', `${title} bis`);
  await forum.press('actions.save');
  await expect(
    page.getByRole('heading', { name: `${title} bis` }),
  ).toBeVisible();

  await forum.press('forum:thread.actions');
  await forum.press('actions.delete');
  await expect(page.getByText(t('forum:thread.deleteMessage'))).toBeVisible();
  await forum.press('actions.delete');
  await expect(page.getByRole('searchbox')).toBeVisible();
  await expect(forum.getThreadCard(title)).toHaveCount(0);
});

test('a reply arrives live and the author accepts it', async ({
  page,
  device,
  accounts,
  t,
}) => {
  const forum = new ForumPage(page, t);
  const author = await accounts.signUp();
  const replier = await accounts.signUp({ displayName: 'Léna Dorval' });
  const thread = await createThread(author, createUniqueTitle('Méthode'));
  await device.open(author);
  await forum.openThread(thread.title);
  await expect(page.getByText(t('forum:thread.noReplyMessage'))).toBeVisible();

  await replier.api.post(`/threads/${thread.id}/posts`, {
    body: 'Un examen blanc par semaine.',
  });
  await forum.press('forum:post.actions', { name: 'Léna D.' });
  await forum.press('forum:post.accept');

  await expect(page.getByText(t('forum:post.accepted'))).toBeVisible();
});

test('a reply to a long thread scrolls into view', async ({
  page,
  device,
  accounts,
  t,
}) => {
  const forum = new ForumPage(page, t);
  const student = await accounts.signUp();
  const thread = await createThread(student, createUniqueTitle('Long fil'));
  for (let index = 0; index < 45; index++) {
    await student.api.post(`/threads/${thread.id}/posts`, {
      body: `Réponse ${index}`,
    });
  }
  await device.open(student);
  await forum.openThread(thread.title);

  await forum.fill('forum:reply.label', 'Le mot de la fin');
  await forum.press('actions.send');

  await expect(page.getByText('Réponse 44')).toBeInViewport();
  await expect(page.getByText('Le mot de la fin')).toBeInViewport();
});

test('a reply and a vote made offline reach the server on reconnection', async ({
  page,
  device,
  accounts,
  t,
}) => {
  const forum = new ForumPage(page, t);
  const student = await accounts.signUp();
  const thread = await createThread(
    student,
    createUniqueTitle('Dans le train'),
  );
  await device.open(student);
  await forum.openThread(thread.title);
  await device.goOffline();

  await page.getByRole('checkbox').click();
  await forum.fill('forum:reply.label', 'Écrit dans un tunnel');
  await forum.press('actions.send');
  await expect(
    page.getByText(t('forum:post.pending'), { exact: true }),
  ).toBeVisible();
  await device.goOnline();

  await expect
    .poll(() => student.api.get(`/threads/${thread.id}`))
    .toMatchObject({ upvotes: 1, replyCount: 1 });
  await expect(page.getByText('Écrit dans un tunnel')).toHaveCount(1);
});

test("blocking a thread's author takes the thread out of the list", async ({
  page,
  device,
  accounts,
  t,
}) => {
  const forum = new ForumPage(page, t);
  const thread = await createThread(
    await accounts.signUp({ displayName: 'Tom Vidal' }),
    createUniqueTitle('Encore moi'),
  );
  await device.open(await accounts.signUp());
  await forum.openThread(thread.title);

  await forum.press('forum:thread.actions');
  await forum.press('moderation:block.action', { name: 'Tom V.' });
  await forum.press('moderation:block.confirm');

  await expect(page.getByText(t('forum:list.noResultMessage'))).toBeVisible();
});
