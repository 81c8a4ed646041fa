import type { Page } from '@playwright/test';

import { expect, test as base } from './support';
import type { Account } from './support/accounts';
import {
  openDrawerItem,
  publishListing,
  signUpPublisher,
} from './support/housing';
import { inboxUrl } from './support/stack';

interface Conversation {
  student: Account;
  publisher: Account;
  listingId: string;
}

/** `page` shows the student's side of a conversation without messages. */
const test = base.extend<{ conversation: Conversation }>({
  conversation: async ({ page, device, accounts, t }, provide) => {
    const publisher = await signUpPublisher(accounts);
    const city = `Ville${publisher.user.id.slice(-8)}`;
    const listingId = await publishListing(accounts, publisher, { city });
    const student = await accounts.signUp({ city });
    await device.open(student);
    await openDrawerItem(page, t, 'Housing');
    await page.getByRole('button', { name: /^Write about/ }).click();
    await expect(page.getByText(/Introduce yourself/)).toBeVisible();
    await provide({ student, publisher, listingId });
  },
});

async function sendMessage(page: Page, body: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(body);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

async function startConversation(page: Page) {
  await sendMessage(page, 'Bonjour');
  await expect(page.getByText(/· Sent$/)).toBeVisible();
}

function postReply(
  { publisher, student, listingId }: Conversation,
  body: string,
) {
  return publisher.api.post('/messages', {
    listingId,
    toId: student.user.id,
    body,
  });
}

test('two phones exchange messages live, with unread counts and read state', async ({
  page,
  conversation,
  createDevice,
  t,
}) => {
  const publisherDevice = await createDevice();
  const publisherPage = publisherDevice.page;
  await publisherDevice.open(conversation.publisher);
  await openDrawerItem(publisherPage, t, 'Messages');
  await expect(publisherPage.getByText(/Students interested/)).toBeVisible();

  await startConversation(page);
  await publisherPage
    .getByRole('button', { name: /^Inès Marchal, 1 unread message/ })
    .click();
  await expect(page.getByText(/· Read$/)).toBeVisible();
  await sendMessage(publisherPage, 'Visite jeudi');

  await expect(page.getByText('Visite jeudi')).toBeVisible();
});

test('a reply sent through another API instance arrives live', async ({
  page,
  request,
  conversation,
}) => {
  const { publisher, student, listingId } = conversation;
  await startConversation(page);

  await request.post(`${inboxUrl}/second-instance/messages`, {
    headers: { Authorization: `Bearer ${publisher.token}` },
    data: { listingId, toId: student.user.id, body: 'Visite jeudi' },
    failOnStatusCode: true,
  });

  await expect(page.getByText('Visite jeudi')).toBeVisible();
});

test('a reconnect sends the queued message and fetches the missed reply', async ({
  page,
  device,
  conversation,
}) => {
  await startConversation(page);
  await device.goOffline();
  await postReply(conversation, 'Visite jeudi');
  await sendMessage(page, 'Je suis libre samedi');
  await expect(page.getByText(/· Waiting$/)).toBeVisible();
  await expect(page.getByText('Visite jeudi')).toHaveCount(0);

  await device.goOnline();

  await expect(page.getByText('Visite jeudi')).toBeVisible();
  await expect(page.getByText(/· Sent$/)).toHaveCount(2);
});

test('a return to the foreground fetches the missed reply', async ({
  page,
  device,
  conversation,
}) => {
  await startConversation(page);
  await device.setForeground(false);
  await postReply(conversation, 'Visite jeudi');

  await device.setForeground(true);

  await expect(page.getByText('Visite jeudi')).toBeVisible();
});

test('scrolling up loads older messages', async ({ page, conversation }) => {
  await startConversation(page);
  for (let number = 1; number <= 25; number++) {
    await postReply(conversation, `Réponse ${number}`);
  }
  await expect(page.getByText('Réponse 25')).toBeVisible();

  await expect(async () => {
    await page
      .getByText(/^Réponse \d+$/)
      .last()
      .scrollIntoViewIfNeeded();
    await expect(page.getByText('Bonjour', { exact: true })).toBeAttached({
      timeout: 1000,
    });
  }).toPass();
});

test('a block ends the conversation for both users', async ({
  page,
  conversation,
}) => {
  await startConversation(page);

  await page.getByRole('button', { name: 'Block Claire Vasseur' }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();

  await expect(page.getByText(/You have blocked this person/)).toBeVisible();
  await expect(postReply(conversation, 'Encore')).rejects.toThrow(
    'recipientUnavailable',
  );
});
