import type { Page } from '@playwright/test';

import {
  CLOCK_OFFSET_KEY,
  PURCHASE_OUTCOME_KEY,
  REMINDER_KEY,
  REMINDER_PERMISSION_KEY,
} from '../../dev/platform/browser/storageKeys';
import type { PurchaseOutcome } from '../../dev/platform/fakeBilling';
import type { DailyReminder, ReminderPermission } from '../../src/platform';
import type { Account } from './accounts';
import { previewUrl } from './stack';

const OFFLINE_KEY = 'jalon-e2e:offline';
const API_PATTERN = `${previewUrl}/api/**`;

/** One phone: a browser context that runs the preview. */
export class Device {
  readonly pageErrors: Error[] = [];

  private constructor(readonly page: Page) {
    page.on('pageerror', error => this.pageErrors.push(error));
  }

  static async create(page: Page, textScale: number): Promise<Device> {
    // Playwright's offline mode would also block the page's own assets on a restart.
    await page.addInitScript(offlineKey => {
      Object.defineProperty(navigator, 'onLine', {
        get: () => localStorage.getItem(offlineKey) !== 'true',
      });
    }, OFFLINE_KEY);
    await page.addInitScript(percentage => {
      const sheet = new CSSStyleSheet();
      sheet.replaceSync(
        `body, input, textarea, button { text-size-adjust: ${percentage}% }`,
      );
      document.adoptedStyleSheets.push(sheet);
    }, textScale * 100);
    return new Device(page);
  }

  /** Starts the app at `path`, signed in as `account` when one is given. */
  async open(account?: Account, path = '/'): Promise<void> {
    const url = new URL(path, previewUrl);
    if (account) {
      const { token, user } = account;
      url.searchParams.set('session', JSON.stringify({ token, user }));
    }
    await this.page.goto(url.href);
    await this.page.locator('#root > *').first().waitFor({ state: 'attached' });
  }

  /** Kills the app and starts it again, with its storage and connectivity unchanged. */
  async restart(): Promise<void> {
    await this.open();
  }

  async goOffline(): Promise<void> {
    await this.page.route(API_PATTERN, route =>
      route.abort('internetdisconnected'),
    );
    await this.setStorageItem(OFFLINE_KEY, 'true');
    await this.page.evaluate(() => window.dispatchEvent(new Event('offline')));
  }

  async goOnline(): Promise<void> {
    await this.page.unroute(API_PATTERN);
    await this.setStorageItem(OFFLINE_KEY, 'false');
    await this.page.evaluate(() => window.dispatchEvent(new Event('online')));
  }

  /** Moves the app to the foreground or the background. */
  async setForeground(isForeground: boolean): Promise<void> {
    await this.page.evaluate(
      visibilityState => {
        Object.defineProperty(document, 'visibilityState', {
          value: visibilityState,
          configurable: true,
        });
        document.dispatchEvent(
          new Event('visibilitychange', { bubbles: true }),
        );
      },
      isForeground ? 'visible' : 'hidden',
    );
  }

  /** Moves this device's clock alone. The `clock` fixture moves the server's too. */
  async setClockOffset(offsetSeconds: number): Promise<void> {
    await this.setStorageItem(CLOCK_OFFSET_KEY, String(offsetSeconds));
  }

  async setPurchaseOutcome(outcome: PurchaseOutcome): Promise<void> {
    await this.setStorageItem(PURCHASE_OUTCOME_KEY, outcome);
  }

  async setReminderPermission(permission: ReminderPermission): Promise<void> {
    await this.setStorageItem(REMINDER_PERMISSION_KEY, permission);
  }

  getScheduledReminder(): Promise<DailyReminder | null> {
    return this.page.evaluate(
      key => JSON.parse(localStorage.getItem(key) ?? 'null'),
      REMINDER_KEY,
    );
  }

  /** Adds a platform authenticator that approves every passkey prompt. */
  async addVirtualAuthenticator(): Promise<void> {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('WebAuthn.enable');
    await session.send('WebAuthn.addVirtualAuthenticator', {
      options: {
        protocol: 'ctap2',
        transport: 'internal',
        hasResidentKey: true,
        hasUserVerification: true,
        isUserVerified: true,
      },
    });
  }

  private async setStorageItem(key: string, value: string): Promise<void> {
    // Before the app starts, any document of its origin gives access to its storage.
    if (!this.page.url().startsWith(previewUrl)) {
      await this.page.goto(`${previewUrl}/inbox/messages?to=`);
    }
    await this.page.evaluate(
      entry => localStorage.setItem(entry.key, entry.value),
      { key, value },
    );
  }
}
