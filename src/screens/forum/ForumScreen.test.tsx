import { screen, waitFor } from '@testing-library/react-native';
import { createThread, forumSubjects } from '../../../dev/api/forumFixtures';
import {
  closeApp,
  renderScreen,
  setOnline,
  TestApi,
} from '../../../dev/testing';
import { fillField, pressControl } from '../../../dev/testing/interactions';

function createApi(items = [createThread()]) {
  return new TestApi()
    .on('get', '/subjects', { items: forumSubjects })
    .on('get', '/threads', { items });
}

test('a card names its thread, author and counts', async () => {
  await renderScreen('Forum', {
    api: createApi([createThread({ acceptedPostId: 'post-1' })]),
  });

  expect(
    await screen.findByRole('button', {
      name: /^Timing in part seven, English, Yanis B\., .*3 votes, 1 reply, Solved$/,
    }),
  ).toBeVisible();
});

test('a thread without an author is by "deleted user"', async () => {
  await renderScreen('Forum', {
    api: createApi([
      createThread({ authorId: undefined, authorName: undefined }),
    ]),
  });

  expect(await screen.findByText('deleted user')).toBeVisible();
});

test('the subject, the order and the search are sent together', async () => {
  const api = createApi();
  await renderScreen('Forum', { api });

  await pressControl('Law', 'radio');
  await pressControl('Sort: Newest');
  await pressControl('Top', 'radio');
  await fillField('Search threads', ' contract ');

  await waitFor(() =>
    expect(api.getRequests('get', '/threads').at(-1).query).toMatchObject({
      subjectId: 'law',
      sort: 'top',
      query: 'contract',
    }),
  );
});

test('an empty forum invites a question', async () => {
  await renderScreen('Forum', { api: createApi([]) });

  expect(
    await screen.findByRole('button', { name: 'Ask a question' }),
  ).toBeVisible();
});

test('a failed list offers a retry', async () => {
  const api = createApi().fail('get', '/threads', 403, 'forbidden');
  await renderScreen('Forum', { api });
  await screen.findByRole('button', { name: /retry|try again/i });

  api.on('get', '/threads', { items: [createThread()] });
  await pressControl(/retry|try again/i);

  expect(await screen.findByText('Timing in part seven')).toBeVisible();
});

test('the list stays readable after a restart offline', async () => {
  const context = await renderScreen('Forum', { api: createApi() });
  await screen.findByText('Timing in part seven');

  await setOnline(context, false);
  await closeApp();
  await renderScreen('Forum', context);

  expect(await screen.findByText('Timing in part seven')).toBeVisible();
});
