import { expect, type APIRequestContext } from '@playwright/test';

import { inboxUrl } from './stack';

export interface InboxMessage {
  to: string;
  subject: string;
  text: string;
}

const CODE_PATTERN = /\b\d{6}\b/;

export class Inbox {
  constructor(private readonly request: APIRequestContext) {}

  /** Returns the messages sent to `email`, newest first. */
  async getMessages(email: string): Promise<InboxMessage[]> {
    const response = await this.request.get(`${inboxUrl}/messages`, {
      params: { to: email },
      failOnStatusCode: true,
    });
    return response.json();
  }

  /** Returns the newest sign-in code sent to `email`, and waits if there is none yet. */
  async getCode(email: string): Promise<string> {
    let code = '';
    await expect
      .poll(async () => {
        const messages = await this.getMessages(email);
        const texts = messages.map(message => message.text).join('\n');
        code = texts.match(CODE_PATTERN)?.[0] ?? '';
        return code;
      })
      .toMatch(CODE_PATTERN);
    return code;
  }
}
