import type { APIRequestContext } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { testLogins, type TestLogin } from '../../dev/testLogins';
import type { components } from '../../src/services/generated/schema';
import { ApiClient } from './apiClient';
import { rootDirectory } from './baseConfig';
import type { Inbox } from './inbox';
import type { Privileges, ServerControl } from './serverControl';
import { basePort } from './stack';

type Schemas = components['schemas'];

export interface Account {
  token: string;
  user: Schemas['User'];
  /** Sends requests as this user. */
  api: ApiClient;
}

const tokenDirectory = path.join(rootDirectory, `artifacts/tokens/${basePort}`);

const defaultProfile: Schemas['ProfileUpdate'] = {
  displayName: 'Inès Marchal',
  studyLevel: 'businessSchool',
  city: 'Lyon',
  targetExam: 'TOEIC',
  acceptTerms: true,
};

export function createEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

export class Accounts {
  constructor(
    private readonly request: APIRequestContext,
    private readonly inbox: Inbox,
    private readonly server: ServerControl,
  ) {}

  /** Creates an account with a completed profile: by default, a free student. */
  async signUp({
    role,
    isPremium,
    ...profile
  }: Schemas['ProfileUpdate'] & Privileges = {}): Promise<Account> {
    const account = await this.signInWithCode(createEmail());
    if (role || isPremium) {
      await this.server.grantPrivileges(account.user.email, {
        role,
        isPremium,
      });
    }
    const user = await account.api.patch('/me', {
      ...defaultProfile,
      ...profile,
    });
    return { ...account, user };
  }

  /** Signs in as a seeded account, whose data all tests share. */
  async signIn(login: TestLogin): Promise<Account> {
    // An address gets 5 codes in 15 minutes, so its token is kept across workers and runs.
    const tokenPath = path.join(tokenDirectory, login);
    if (existsSync(tokenPath)) {
      const token = readFileSync(tokenPath, 'utf8');
      const api = new ApiClient(this.request, token);
      const response = await api.send('GET', '/me');
      if (response.ok()) {
        return { token, user: await response.json(), api };
      }
    }
    const account = await this.signInWithCode(testLogins[login]);
    mkdirSync(tokenDirectory, { recursive: true });
    writeFileSync(tokenPath, account.token);
    return account;
  }

  async signInWithCode(email: string): Promise<Account> {
    const anonymousApi = new ApiClient(this.request);
    await anonymousApi.post('/auth/code/request', { email });
    const code = await this.inbox.getCode(email);
    const { token, user } = await anonymousApi.post('/auth/code/verify', {
      email,
      code,
    });
    return { token, user, api: new ApiClient(this.request, token) };
  }
}
