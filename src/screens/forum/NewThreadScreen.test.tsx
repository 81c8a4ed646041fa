import { screen, waitFor } from '@testing-library/react-native';
import { createThread, forumSubjects } from '../../../dev/api/forumFixtures';
import {
  closeApp,
  getCurrentRoute,
  renderScreen,
  setOnline,
  TestApi,
} from '../../../dev/testing';
import {
  fillField,
  pressControl,
  waitForRequest,
} from '../../../dev/testing/interactions';

const photo = {
  uri: 'file:///notes.jpg',
  name: 'notes.jpg',
  mimeType: 'image/jpeg',
  byteCount: 1000,
};

function renderForm(subjects = forumSubjects) {
  const api = new TestApi()
    .on('get', '/subjects', { items: subjects })
    .on('post', '/threads', createThread());
  return renderScreen('NewThread', { params: { subjectId: 'law' }, api });
}

async function fillForm() {
  await fillField('Title', 'Void contracts');
  await fillField('Message', 'When is a contract void?');
}

test('a short title and body are refused beside their fields', async () => {
  const { api } = await renderForm();

  await fillField('Title', 'Help');
  await pressControl('Post thread');

  expect(await screen.findByText(/5 characters/)).toBeVisible();
  expect(screen.getByText(/10 characters/)).toBeVisible();
  expect(api.getRequests('post', '/threads')).toEqual([]);
});

test('a thread is posted with its uploaded photo, then opened', async () => {
  const { api, platform } = await renderForm();
  api.on('post', '/media', {
    id: '1',
    url: '/media/1',
    contentType: 'image/jpeg',
    byteSize: 1000,
  });
  platform.imagePicker.queuedFiles.push(photo);
  await fillForm();

  await pressControl('Add a photo');
  await screen.findByRole('button', { name: 'Remove photo 1' });
  await pressControl('Post thread');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Thread'));
  expect(api.getRequests('post', '/threads')[0].body).toEqual({
    subjectId: 'law',
    title: 'Void contracts',
    body: 'When is a contract void?',
    imageUrls: ['/media/1'],
  });
});

test('posting waits for an upload in progress', async () => {
  const { api, platform } = await renderForm();
  api.on('post', '/media', () => new Promise(() => {}));
  platform.imagePicker.queuedFiles.push(photo);

  await pressControl('Add a photo');

  expect(await screen.findByLabelText('Uploading notes.jpg')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Post thread' })).toBeDisabled();
});

test('a photo over 5 MB is refused before any upload', async () => {
  const { api, platform } = await renderForm();
  platform.imagePicker.queuedFiles.push({ ...photo, byteCount: 6_000_000 });

  await pressControl('Add a photo');

  expect(await screen.findByText(/notes\.jpg: .*5 MB/)).toBeVisible();
  expect(api.getRequests('post', '/media')).toEqual([]);
});

test('a retry after a failure reuses the idempotency key', async () => {
  const { api } = await renderForm();
  api.fail('post', '/threads', 500, 'internalError');
  await fillForm();

  await pressControl('Post thread');
  await screen.findByRole('alert');
  await pressControl('Post thread');

  await waitFor(() =>
    expect(api.getRequests('post', '/threads')).toHaveLength(2),
  );
  const [first, second] = api.getRequests('post', '/threads');
  expect(second.idempotencyKey).toBe(first.idempotencyKey);
});

test('a thread written offline is posted on reconnection', async () => {
  const context = await renderForm();
  await fillForm();
  await setOnline(context, false);

  await pressControl('Post thread');
  await screen.findByText(/once you are back online/);
  await setOnline(context, true);

  const request = await waitForRequest(() =>
    context.api.getRequests('post', '/threads'),
  );
  expect(request.body.title).toBe('Void contracts');
});

test('a draft survives a restart', async () => {
  const context = await renderForm();
  await fillForm();

  await closeApp();
  await renderScreen('NewThread', context);

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue(
    'Void contracts',
  );
});

test('a posted thread leaves no draft', async () => {
  const context = await renderForm();
  await fillForm();
  await pressControl('Post thread');
  await waitFor(() => expect(getCurrentRoute().name).toBe('Thread'));

  await closeApp();
  await renderScreen('NewThread', context);

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
});

test('without any subject the form says why it is missing', async () => {
  await renderForm([]);

  expect(await screen.findByText(/has not created one yet/)).toBeVisible();
});
