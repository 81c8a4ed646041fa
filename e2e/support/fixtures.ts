import { test as base, expect } from '@playwright/test';
import type { TFunction } from 'i18next';

import { i18n } from '../../src/i18n/instance';
import { Accounts } from './accounts';
import { SharedClock } from './clock';
import { Device } from './device';
import { Inbox } from './inbox';

export interface DeviceOptions {
  /** The system text size, where 1 is the default. */
  textScale: number;
}

interface Fixtures {
  inbox: Inbox;
  accounts: Accounts;
  devices: Device[];
  /** The phone that shows `page`. */
  device: Device;
  /** Adds another phone, with its own storage. */
  createDevice: () => Promise<Device>;
  clock: SharedClock;
  /** Translates `namespace:key` into the project's language. */
  t: TFunction;
}

export const test = base.extend<Fixtures & DeviceOptions>({
  textScale: [1, { option: true }],

  inbox: ({ request }, use) => use(new Inbox(request)),

  accounts: ({ request, inbox }, use) => use(new Accounts(request, inbox)),

  devices: [
    async ({ page, textScale }, use) => {
      const devices = [await Device.create(page, textScale)];
      await use(devices);
      const pageErrors = devices.flatMap(device => device.pageErrors);
      expect(
        pageErrors.map(error => error.stack ?? error.message),
        'uncaught page errors',
      ).toEqual([]);
    },
    { auto: true },
  ],

  device: ({ devices }, use) => use(devices[0]),

  createDevice: async ({ browser, devices, clock, textScale }, use) => {
    await use(async () => {
      const context = await browser.newContext();
      const device = await Device.create(await context.newPage(), textScale);
      await device.setClockOffset(clock.offsetSeconds);
      devices.push(device);
      return device;
    });
    await Promise.all(
      devices.slice(1).map(({ page }) => page.context().close()),
    );
  },

  clock: async ({ request, devices }, use) => {
    const clock = new SharedClock(request, devices);
    await use(clock);
    await clock.setServerOffset(0);
  },

  t: ({ locale }, use) =>
    use(i18n.getFixedT(locale?.startsWith('fr') ? 'fr' : 'en')),
});
