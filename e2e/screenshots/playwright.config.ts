import { defineConfig } from '@playwright/test';

import { baseConfig } from '../support/baseConfig';
import type { DeviceOptions } from '../support/fixtures';

const small = { width: 360, height: 740 };
const regular = { width: 390, height: 844 };
const large = { width: 430, height: 932 };

export default defineConfig<DeviceOptions>(baseConfig, {
  testDir: '.',
  timeout: 240_000,
  use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
  projects: [
    { name: 'fr-light-390', use: { locale: 'fr-FR', viewport: regular } },
    {
      name: 'fr-dark-390',
      use: { locale: 'fr-FR', viewport: regular, colorScheme: 'dark' },
    },
    { name: 'en-light-430', use: { viewport: large } },
    { name: 'en-dark-360', use: { viewport: small, colorScheme: 'dark' } },
    {
      name: 'fr-light-360-text130',
      use: { locale: 'fr-FR', viewport: small, textScale: 1.3 },
    },
  ],
});
