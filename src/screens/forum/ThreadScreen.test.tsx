import { screen } from '@testing-library/react-native';
import { createPost, createThread } from '../../../dev/api/forumFixtures';
import {
  closeApp,
  createUser,
  renderScreen,
  setOnline,
  TestApi,
} from '../../../dev/testing';
import {
  fillField,
  pressControl,
  waitForRequest,
} from '../../../dev/testing/interactions';

const params = { threadId: 'thread-1' };
const ownAuthor = { authorId: createUser().id, authorName: 'Inès M.' };

function renderThread(thread = createThread(), posts = [createPost()]) {
  const api = new TestApi()
    .on('get', '/threads/{id}', thread)
    .on('get', '/threads/{id}/posts', { items: posts });
  return renderScreen('Thread', { params, api });
}

test('the accepted answer comes first, once', async () => {
  const acceptedPost = createPost({
    id: 'post-2',
    body: 'Read the title last.',
  });
  await renderThread(createThread({ acceptedPost, acceptedPostId: 'post-2' }), [
    createPost(),
    acceptedPost,
  ]);
  await screen.findByText('Read the questions first.');

  expect(
    screen.getAllByText(/^Read the/).map(text => text.props.children),
  ).toEqual(['Read the title last.', 'Read the questions first.']);
  expect(screen.getByText('Accepted answer')).toBeVisible();
});

test('a thread without replies says so', async () => {
  await renderThread(createThread({ replyCount: 0 }), []);

  expect(
    await screen.findByText(/A hint, a method or an example/),
  ).toBeVisible();
});

test('a hidden thread explains itself and takes no reply', async () => {
  await renderThread(createThread({ ...ownAuthor, state: 'hidden' }));

  expect(
    await screen.findByText(/hidden until the team has reviewed it/),
  ).toBeVisible();
  expect(screen.queryByLabelText('Your reply')).toBeNull();
});

test('a missing thread leads back to the forum', async () => {
  await renderScreen('Thread', { params });

  expect(
    await screen.findByRole('button', { name: 'Go to the forum' }),
  ).toBeVisible();
});

test('a vote shows at once offline', async () => {
  const context = await renderThread();
  await screen.findByText('I always run out of time.');
  await setOnline(context, false);

  await pressControl('Upvote this thread, 3 votes', 'checkbox');

  expect(
    await screen.findByRole('checkbox', {
      name: 'Upvote this thread, 4 votes',
    }),
  ).toBeChecked();
});

test('a reply written offline is shown as waiting', async () => {
  const context = await renderThread();
  await screen.findByText('Read the questions first.');
  await setOnline(context, false);

  await fillField('Your reply', 'Thank you');
  await pressControl('Send');

  expect(await screen.findByText('Waiting to be sent')).toBeVisible();
  expect(screen.getByText('Thank you')).toBeVisible();
});

test('a reply draft survives a restart', async () => {
  const context = await renderThread();
  await fillField('Your reply', 'Half a thought');

  await closeApp();
  await renderScreen('Thread', { ...context, params });

  expect(await screen.findByLabelText('Your reply')).toHaveDisplayValue(
    'Half a thought',
  );
});

test('a reply over 5,000 characters cannot be sent', async () => {
  await renderThread();

  await fillField('Your reply', 'a'.repeat(5001));

  expect(screen.getByRole('alert')).toHaveTextContent(/5,000/);
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a report needs a reason', async () => {
  const { api } = await renderThread();
  api.on('post', '/reports', undefined);
  await pressControl('Actions for the reply by Léna D.');
  await pressControl('Report');

  await pressControl('Send report');
  await screen.findByText('Choose a reason.');
  await pressControl('Spam', 'radio');
  await pressControl('Send report');

  const request = await waitForRequest(() =>
    api.getRequests('post', '/reports'),
  );
  expect(request.body).toEqual({
    targetType: 'post',
    targetId: 'post-1',
    reason: 'spam',
    comment: '',
  });
});

test("a reader can neither edit nor accept another user's reply", async () => {
  await renderThread();

  await pressControl('Actions for the reply by Léna D.');

  expect(
    await screen.findByRole('button', { name: 'Block Léna D.' }),
  ).toBeVisible();
  expect(
    screen.queryByRole('button', {
      name: /^(Edit|Delete|Accept|Remove|Suspend)/,
    }),
  ).toBeNull();
});

test('a failed edit keeps the text', async () => {
  const { api } = await renderThread(createThread(), [createPost(ownAuthor)]);
  api.fail('put', '/posts/{id}', 409, 'contentRemoved');
  await pressControl('Actions for the reply by Inès M.');
  await pressControl('Edit');

  await fillField('Message', 'A better answer');
  await pressControl('Save');

  expect(await screen.findByText(/can no longer be edited/)).toBeVisible();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(
    'A better answer',
  );
});
