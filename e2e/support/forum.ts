import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { randomUUID } from 'node:crypto';
import path from 'node:path';

import type { components } from '../../src/services/generated/schema';
import type { Account, Accounts } from './accounts';
import { rootDirectory } from './baseConfig';

type Schemas = components['schemas'];

const photoPaths = ['typing-laptop.png', 'presenting-chart.png'].map(name =>
  path.join(rootDirectory, 'server/content/images', name),
);

/** Tests share one forum, so each searches for a title of its own. */
export function createUniqueTitle(prefix: string): string {
  return `${prefix} ${randomUUID().slice(0, 8)}`;
}

export async function createThread(
  author: Account,
  title: string,
): Promise<Schemas['Thread']> {
  const { items: subjects } = await author.api.get('/subjects');
  return author.api.post('/threads', {
    subjectId: subjects[0].id,
    title,
    body: 'Je cherche une méthode qui tienne en deux semaines.',
  });
}

export async function reportAsNewUsers(
  accounts: Accounts,
  threadId: string,
  reasons: string[],
): Promise<void> {
  for (const reason of reasons) {
    const reporter = await accounts.signUp();
    await reporter.api.post('/reports', {
      targetType: 'thread',
      targetId: threadId,
      reason,
    });
  }
}

/** Drives the forum and moderation screens in the language of `t`. */
export class ForumPage {
  constructor(
    private readonly page: Page,
    private readonly t: TFunction,
  ) {}

  getButton(name: string): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Presses the button that `key` labels, in the open sheet or dialog if there is one. */
  async press(key: string, values: Record<string, string> = {}): Promise<void> {
    await this.getButton(this.t(key, values)).last().click();
  }

  async fill(labelKey: string, text: string): Promise<void> {
    await this.page
      .getByRole('textbox', { name: this.t(labelKey), exact: true })
      .fill(text);
  }

  async openFromDrawer(entry: 'forum' | 'moderation'): Promise<void> {
    await this.page
      .getByRole('button', { name: this.t('home:header.menu') })
      .click();
    await this.press(`shell:drawer.${entry}`);
  }

  async search(text: string): Promise<void> {
    await this.page.getByRole('searchbox').fill(text);
  }

  getThreadCard(title: string): Locator {
    return this.page.getByRole('button', { name: title });
  }

  /** Starts from Home. */
  async openThread(title: string): Promise<void> {
    await this.openFromDrawer('forum');
    await this.search(title);
    await this.getThreadCard(title).click();
    await expect(this.getButton(this.t('forum:thread.actions'))).toBeVisible();
  }

  async chooseFirstSubject(): Promise<void> {
    await this.page
      .getByRole('button', { name: this.t('forum:form.subject') })
      .click();
    await this.page.getByRole('radiogroup').getByRole('radio').first().click();
  }

  async pickTwoPhotos(): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await this.press('moderation:photos.add');
    await (await chooser).setFiles(photoPaths);
  }

  async pressDecision(decision: string, title: string): Promise<void> {
    await this.press('moderation:decision.label', {
      action: this.t(`moderation:decision.${decision}`),
      title,
    });
  }
}
