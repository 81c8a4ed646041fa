import { screen } from '@testing-library/react-native';
import { createQueueItem } from '../../../dev/api/forumFixtures';
import { renderScreen, TestApi } from '../../../dev/testing';
import {
  fillField,
  pressControl,
  waitForRequest,
} from '../../../dev/testing/interactions';

const user = { role: 'editor' };
const restrictedUser = {
  id: 'tom',
  name: 'Tom V.',
  since: '2027-01-04T10:00:00Z',
};

function renderQueue(items = [createQueueItem()]) {
  const api = new TestApi()
    .on('get', '/moderation/queue', { items, counts: { forum: 2, offer: 1 } })
    .on('post', '/moderation/decisions', undefined)
    .on('post', '/moderation/suspensions', undefined);
  return renderScreen('ModerationQueue', { api, user });
}

test('the filters carry their counts', async () => {
  await renderQueue();

  expect(await screen.findByRole('radio', { name: 'All · 3' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Forum · 2' })).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Housing · 0' })).toBeVisible();
});

test('a hidden thread shows its reports', async () => {
  await renderQueue();

  expect(await screen.findByText('Hidden · 3 reports')).toBeVisible();
  expect(screen.getByText('fraud (2), Looks fake (1)')).toBeVisible();
});

test('an empty queue says so', async () => {
  await renderQueue([]);

  expect(
    await screen.findByText(/submissions to approve arrive here/),
  ).toBeVisible();
});

test.each([
  ['pending', 'Publish', 'publish'],
  ['hidden', 'Restore', 'restore'],
  ['reported', 'Keep', 'restore'],
])('accepting a %s item with %s sends %s', async (cause, label, expected) => {
  const { api } = await renderQueue([createQueueItem({ cause })]);

  await pressControl(`${label}: Cheap certificates`);

  const request = await waitForRequest(() =>
    api.getRequests('post', '/moderation/decisions'),
  );
  expect(request.body.decision).toBe(expected);
});

test('accepting an item names the content that the editor read', async () => {
  const { api } = await renderQueue();

  await pressControl('Restore: Cheap certificates');

  const request = await waitForRequest(() =>
    api.getRequests('post', '/moderation/decisions'),
  );
  expect(request.body.contentHash).toBe('hash-1');
});

test('a removal needs a reason', async () => {
  const { api } = await renderQueue();
  await pressControl('Remove: Cheap certificates');

  await pressControl('Confirm removal');
  await screen.findByRole('alert');
  await fillField('Reason', 'Fraud');
  await pressControl('Confirm removal');

  const request = await waitForRequest(() =>
    api.getRequests('post', '/moderation/decisions'),
  );
  expect(request.body).toEqual({
    targetType: 'thread',
    targetId: 'thread-1',
    decision: 'remove',
    reason: 'Fraud',
  });
});

test('an item that another editor settled is explained', async () => {
  const { api } = await renderQueue();
  api.fail('post', '/moderation/decisions', 409, 'decisionNotApplicable');

  await pressControl('Restore: Cheap certificates');

  expect(await screen.findByText(/already been settled/)).toBeOnTheScreen();
});

test('the audit log names the editor and the reason', async () => {
  const entry = {
    id: '1',
    action: 'suspend',
    targetId: 'tom',
    title: '',
    reason: 'Insults',
    author: restrictedUser,
    editor: { id: 'mathis', name: 'Mathis R.' },
    createdAt: restrictedUser.since,
  };
  await renderScreen('AuditLog', {
    user,
    api: new TestApi().on('get', '/moderation/audit-log', { items: [entry] }),
  });

  expect(await screen.findByText('Tom V.')).toBeVisible();
  expect(screen.getByText('“Insults”')).toBeVisible();
  expect(screen.getByText('Decided by Mathis R.')).toBeVisible();
});

test('a duplicate blocked term is refused beside the field', async () => {
  const api = new TestApi()
    .on('get', '/moderation/blocked-terms', { items: [] })
    .fail('post', '/moderation/blocked-terms', 409, 'blockedTermExists');
  await renderScreen('BlockedTerms', { api, user });

  await fillField('Word or phrase', 'leaked exam');
  await pressControl('Add');

  expect(
    await screen.findByText('This term is already in the list.'),
  ).toBeVisible();
});

test.each([
  ['BlockedUsers', '/blocks', 'Unblock Tom V.'],
  ['SuspendedUsers', '/moderation/suspensions', 'Reinstate Tom V.'],
])('%s lifts a restriction', async (screenName, path, label) => {
  const api = new TestApi()
    .on('get', path, { items: [restrictedUser] })
    .on('delete', `${path}/{id}`, undefined);
  await renderScreen(screenName, { api, user });

  await pressControl(label);

  const request = await waitForRequest(() =>
    api.getRequests('delete', `${path}/{id}`),
  );
  expect(request.params).toEqual({ id: 'tom' });
});
