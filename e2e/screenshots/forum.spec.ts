import { captureScreen, expect, test } from '../support';
import { ForumPage } from '../support/forum';

const LIST_PATTERN = /\/api\/threads\?/;

test('reading the forum', async ({ page, device, accounts, t }) => {
  const forum = new ForumPage(page, t);
  await device.open(await accounts.signUp());
  await forum.openFromDrawer('forum');
  await expect(forum.getThreadCard('Partie 3')).toBeVisible();
  await captureScreen(page, 'forum-list');

  await forum.search('ornithorynque');
  await expect(page.getByText(t('forum:list.noResultMessage'))).toBeVisible();
  await captureScreen(page, 'forum-no-result');

  await forum.search('');
  await forum.getThreadCard('Partie 3').click();
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'forum-thread');

  await forum.press('forum:thread.actions');
  await captureScreen(page, 'forum-thread-menu');

  await forum.press('actions.report');
  await page.getByRole('radio', { name: t('moderation:reason.spam') }).click();
  await captureScreen(page, 'forum-report');
  await forum.press('actions.close');

  await device.goOffline();
  await forum.fill('forum:reply.label', 'Merci, j’essaie dès ce soir.');
  await forum.press('actions.send');
  await forum.fill(
    'forum:reply.label',
    'Une autre question : vous prenez des notes pendant l’écoute, ou vous gardez tout en tête ?',
  );
  await captureScreen(page, 'forum-thread-offline');
});

test('writing a thread', async ({ page, device, accounts, t }) => {
  const forum = new ForumPage(page, t);
  await device.open(await accounts.signUp());
  await forum.openFromDrawer('forum');
  await forum.press('forum:list.create');
  await forum.press('forum:form.submit');
  await captureScreen(page, 'forum-form-errors');

  await forum.chooseFirstSubject();
  await forum.fill(
    'forum:form.title',
    'Partie 1 : comment décrire ces deux photos ?',
  );
  await forum.fill(
    'forum:form.body',
    'J’hésite entre le présent continu et le passif.',
  );
  await forum.pickTwoPhotos();
  await forum
    .getButton(t('moderation:photos.remove', { number: 2 }))
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'forum-form');

  await forum.press('forum:form.submit');
  await expect(page.getByText(t('forum:thread.noReplyMessage'))).toBeVisible();
  await captureScreen(page, 'forum-thread-new');

  await forum.press('moderation:photos.position', { number: '2', total: '2' });
  await captureScreen(page, 'forum-image-viewer');
});

test('forum list states', async ({ page, device, accounts, t }) => {
  const forum = new ForumPage(page, t);
  const subjectChips = page.getByRole('radio');
  await page.route(LIST_PATTERN, () => {});
  await device.open(await accounts.signUp());
  await forum.openFromDrawer('forum');
  await expect(page.getByRole('searchbox')).toBeVisible();
  await captureScreen(page, 'forum-loading');

  await page.route(LIST_PATTERN, route => route.fulfill({ status: 500 }));
  await subjectChips.nth(1).click();
  await expect(page.getByText(t('errors.internalError'))).toBeVisible();
  await captureScreen(page, 'forum-error');

  await page.route(LIST_PATTERN, route =>
    route.fulfill({ json: { items: [] } }),
  );
  await forum.press('actions.retry');
  await expect(page.getByText(t('forum:list.emptyMessage'))).toBeVisible();
  await captureScreen(page, 'forum-empty');

  await device.goOffline();
  await subjectChips.nth(2).click();
  await captureScreen(page, 'forum-offline');
});

test('moderation', async ({ page, device, accounts, t }) => {
  const forum = new ForumPage(page, t);
  const title = 'Je passe le TOEIC à votre place';
  const editor = await accounts.signIn('editor');
  const suspended = await accounts.signUp({ displayName: 'Hugo Zeller' });
  await editor.api.post('/moderation/suspensions', {
    userId: suspended.user.id,
    reason: 'Insultes répétées malgré deux retraits.',
  });
  await device.open(editor);
  await forum.openFromDrawer('moderation');
  await expect(page.getByText(title)).toBeVisible();
  await captureScreen(page, 'moderation-queue');

  await page
    .getByRole('radio', { name: t('moderation:category.forum') })
    .click();
  await page.getByText(title).click();
  await captureScreen(page, 'moderation-queue-forum');

  await forum.pressDecision('remove', title);
  await captureScreen(page, 'moderation-reason');
  await forum.press('actions.close');

  await page
    .getByRole('radio', { name: t('moderation:category.question') })
    .click();
  await captureScreen(page, 'moderation-empty');

  for (const tool of ['audit', 'terms', 'suspended']) {
    await forum.press('moderation:queue.tools');
    await forum.press(`moderation:${tool}.menu`);
    await expect(forum.getButton(t('moderation:queue.tools'))).toBeHidden();
    await captureScreen(page, `moderation-${tool}`);
    await forum.press('actions.back');
  }
});
