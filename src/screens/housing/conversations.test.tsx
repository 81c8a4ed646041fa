import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  CONVERSATION_ID,
  createConversation,
  createReceivedMessage,
} from '../../../dev/api/housingFixtures';
import {
  closeApp,
  renderScreen,
  setOnline,
  TestApi,
} from '../../../dev/testing';

const CONVERSATION_PATH = '/conversations/{listingId}/{participantId}';
const MESSAGES_PATH = `${CONVERSATION_PATH}/messages`;

async function renderConversation(messages = [], conversation = {}) {
  const api = new TestApi()
    .on('get', CONVERSATION_PATH, createConversation(conversation))
    .on('get', MESSAGES_PATH, () => ({ items: messages }))
    .on('post', '/messages/{id}/read', undefined)
    .on('post', '/messages', ({ body }) => {
      messages.unshift(createReceivedMessage({ ...body, fromId: api.user.id }));
      return messages[0];
    });
  const context = await renderScreen('Conversation', {
    api,
    params: CONVERSATION_ID,
  });
  await screen.findByText('Studio près du métro');
  return context;
}

function typeMessage(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

function pressSend() {
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

test('an empty inbox leads to the listings', async () => {
  await renderScreen('Inbox', {
    api: new TestApi().on('get', '/conversations', { items: [] }),
  });

  expect(
    await screen.findByRole('button', { name: 'Browse housing' }),
  ).toBeVisible();
});

test('an inbox row gives its unread count, and no name for a closed account', async () => {
  const conversation = createConversation({ participantName: undefined });
  const items = [
    { conversation, lastMessage: createReceivedMessage(), unreadCount: 2 },
  ];
  await renderScreen('Inbox', {
    api: new TestApi().on('get', '/conversations', { items }),
  });

  expect(
    await screen.findByRole('button', {
      name: /^deleted user, 2 unread messages/,
    }),
  ).toBeVisible();
});

test('a new conversation suggests what to write', async () => {
  await renderConversation();

  expect(await screen.findByText(/Introduce yourself/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a double press sends one message', async () => {
  const { api } = await renderConversation();
  typeMessage(' Bonjour ');

  pressSend();
  pressSend();

  expect(await screen.findByText(/· Sent$/)).toBeVisible();
  expect(
    api.getRequests('post', '/messages').map(({ body }) => body.body),
  ).toEqual(['Bonjour']);
});

test('a message written offline waits, then is sent', async () => {
  const context = await renderConversation();
  await setOnline(context, false);
  typeMessage('Bonjour');
  pressSend();
  expect(await screen.findByText(/· Waiting$/)).toBeVisible();

  await setOnline(context, true);

  expect(await screen.findByText(/· Sent$/)).toBeVisible();
  expect(screen.getAllByText('Bonjour')).toHaveLength(1);
});

test('a message of 1,001 characters cannot be sent', async () => {
  await renderConversation();

  typeMessage('é'.repeat(1001));

  expect(screen.getByText(/1,000 characters/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a draft survives a restart', async () => {
  const context = await renderConversation();
  await act(async () => typeMessage('Bonjour'));

  closeApp();
  await renderScreen('Conversation', { ...context, params: CONVERSATION_ID });

  expect(await screen.findByDisplayValue('Bonjour')).toBeVisible();
});

test('showing messages marks the newest as read', async () => {
  const { api } = await renderConversation([
    createReceivedMessage({ id: 'message-2' }),
    createReceivedMessage(),
  ]);

  await waitFor(() =>
    expect(api.getRequests('post', '/messages/{id}/read')).toMatchObject([
      { params: { id: 'message-2' } },
    ]),
  );
});

test('a removed message is labelled and cannot be reported', async () => {
  await renderConversation([
    createReceivedMessage({ body: '', isRemoved: true }),
  ]);

  expect(
    await screen.findByText('Message removed by a moderator'),
  ).toBeVisible();
  expect(
    screen.queryByRole('button', { name: 'Report this message' }),
  ).toBeNull();
});

test.each([
  ['blocked', /You have blocked this person/],
  ['unavailable', /can no longer receive messages/],
])(
  'the status %s replaces the composer with its reason',
  async (status, expectedText) => {
    await renderConversation([], { status });

    expect(screen.getByText(expectedText)).toBeVisible();
    expect(screen.queryByLabelText('Message')).toBeNull();
  },
);
