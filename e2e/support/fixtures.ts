import { test as base, expect } from '@playwright/test';
import type { TFunction } from 'i18next';

import { i18n } from '../../src/i18n/instance';
import { Accounts } from './accounts';
import { SharedClock } from './clock';
import { Device } from './device';
import { Inbox } from './inbox';
import { ServerControl } from './serverControl';

export interface DeviceOptions {
  /** The system text size, where 1 is the default. */
  textScale: number;
}

interface Fixtures {
  inbox: Inbox;
  server: ServerControl;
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

  inbox: ({ request }, provide) => provide(new Inbox(request)),

  server: ({ request }, provide) => provide(new ServerControl(request)),

  accounts: ({ request, inbox, server }, provide) =>
    provide(new Accounts(request, inbox, server)),

  devices: [
    async ({ page, textScale }, provide) => {
      const devices = [await Device.create(page, textScale)];
      await provide(devices);
      const pageErrors = devices.flatMap(device => device.pageErrors);
      expect(
        pageErrors.map(error => error.stack ?? error.message),
        'uncaught page errors',
      ).toEqual([]);
    },
    { auto: true },
  ],

  device: ({ devices }, provide) => provide(devices[0]),

  createDevice: async ({ browser, devices, clock, textScale }, provide) => {
    await provide(async () => {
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

  clock: async ({ server, devices }, provide) => {
    const clock = new SharedClock(server, devices);
    await provide(clock);
    await server.setClockOffset(0);
  },

  t: ({ locale }, provide) =>
    provide(i18n.getFixedT(locale?.startsWith('fr') ? 'fr' : 'en')),
});
