import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  getCurrentRoute,
  renderScreen,
  setOnline,
  TestApi,
} from '../../../dev/testing';

const READ_PATH = '/notifications/{id}/read';

function renderNotifications(overrides) {
  const items = overrides.map((fields, index) => ({
    id: `notification-${index}`,
    kind: 'reply',
    targetType: 'thread',
    targetId: 'id',
    title: 'Titre',
    outcome: '',
    reason: '',
    isRead: false,
    createdAt: '2027-01-11T08:00:00Z',
    ...fields,
  }));
  const api = new TestApi()
    .on('get', '/notifications', { items })
    .on('post', READ_PATH, undefined);
  return renderScreen('Notifications', { api });
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

test('an empty list says what will arrive', async () => {
  await renderNotifications([]);

  expect(
    await screen.findByText(/Forum replies, application updates/),
  ).toBeVisible();
});

test("a recruiter's empty list leads to their own offers", async () => {
  const api = new TestApi().on('get', '/notifications', { items: [] });
  await renderScreen('Notifications', { api, user: { role: 'recruiter' } });

  fireEvent.press(
    await screen.findByRole('button', { name: 'View my offers' }),
  );

  expect(getCurrentRoute()).toMatchObject({ name: 'RecruiterSpace' });
});

test.each([
  ['New reply', 'reply', 'thread', '', 'Thread', { threadId: 'id' }],
  [
    'New application',
    'application',
    'offer',
    '',
    'Applicants',
    { offerId: 'id' },
  ],
  [
    'You are shortlisted',
    'applicationStatus',
    'application',
    'shortlisted',
    'ApplicationDetail',
    { applicationId: 'id' },
  ],
  [
    'Offer closed',
    'offerClosed',
    'application',
    '',
    'ApplicationDetail',
    { applicationId: 'id' },
  ],
  [
    'New offer for your search',
    'savedSearchMatch',
    'offer',
    '',
    'OfferDetail',
    { offerId: 'id' },
  ],
  [
    'Listing rejected',
    'moderationDecision',
    'housing',
    'reject',
    'HousingDetail',
    { listingId: 'id' },
  ],
  [
    'Your offer is online',
    'moderationDecision',
    'offer',
    'publish',
    'RecruiterSpace',
    undefined,
  ],
  [
    'Reply removed',
    'moderationDecision',
    'post',
    'remove',
    'Thread',
    { threadId: 'parent' },
  ],
  [
    'Message removed',
    'moderationDecision',
    'message',
    'remove',
    'Inbox',
    undefined,
  ],
])(
  '"%s" opens its target',
  async (headline, kind, targetType, outcome, name, params) => {
    await renderNotifications([
      { kind, targetType, outcome, threadId: 'parent', isRead: true },
    ]);

    await pressButton(new RegExp(`^${headline}, Titre`));

    expect(getCurrentRoute()).toEqual({ name, params });
  },
);

test("a decision shows the editor's reason", async () => {
  await renderNotifications([
    { kind: 'moderationDecision', outcome: 'remove', reason: 'Hors sujet' },
  ]);

  expect(await screen.findByText('Reason: Hors sujet')).toBeVisible();
});

test('opening a notification marks only that one as read', async () => {
  const { api } = await renderNotifications([{}]);

  await pressButton(/^Unread/);

  await waitFor(() =>
    expect(api.getRequests('post', READ_PATH)).toMatchObject([
      { params: { id: 'notification-0' }, query: { includeOlder: false } },
    ]),
  );
});

test('marking all as read shows at once offline', async () => {
  const context = await renderNotifications([{}, {}]);
  await screen.findAllByRole('button', { name: /^Unread/ });
  await setOnline(context, false);

  await pressButton('Mark all as read');

  expect(
    await screen.findAllByRole('button', { name: /^New reply/ }),
  ).toHaveLength(2);
});
