import type { APIRequestContext } from '@playwright/test';

import type { components } from '../../src/services/generated/schema';
import { inboxUrl } from './stack';

export interface Privileges {
  role?: components['schemas']['Role'];
  isPremium?: boolean;
}

/** Calls the routes that only the dev server has. */
export class ServerControl {
  constructor(private readonly request: APIRequestContext) {}

  setClockOffset(offsetSeconds: number): Promise<void> {
    return this.sendCommand('/clock', { offsetSeconds });
  }

  grantPrivileges(
    email: string,
    { role = 'student', isPremium = false }: Privileges,
  ): Promise<void> {
    return this.sendCommand('/users', { email, role, isPremium });
  }

  /** Runs the periodic job `name` once, and waits for it. */
  runJob(name: string): Promise<void> {
    return this.sendCommand('/jobs', { name });
  }

  private async sendCommand(path: string, data: object): Promise<void> {
    await this.request.post(inboxUrl + path, { data, failOnStatusCode: true });
  }
}
