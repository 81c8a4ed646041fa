import type { PlaywrightTestConfig } from '@playwright/test';
import path from 'node:path';

import { findExecutable } from '../../scripts/find-executable';
import {
  apiUrl,
  basePort,
  environment,
  previewUrl,
  serverCommand,
} from './stack';

export const rootDirectory = path.resolve(__dirname, '../..');

export const baseConfig: PlaywrightTestConfig = {
  outputDir: path.join(rootDirectory, `artifacts/e2e/${basePort}`),
  // The tests share one server clock.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: previewUrl,
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findExecutable('chromium'),
      args: [
        '--disable-background-networking',
        '--autoplay-policy=no-user-gesture-required',
      ],
    },
  },
  webServer: [
    {
      name: 'server',
      command: serverCommand,
      url: `${apiUrl}/readyz`,
      cwd: rootDirectory,
      env: environment,
      reuseExistingServer: process.env.E2E_REUSE === '1',
      timeout: 600_000,
      // The server drops its database on this signal.
      gracefulShutdown: { signal: 'SIGINT', timeout: 20_000 },
    },
    {
      name: 'preview',
      command: 'npx vite build --logLevel error && npx vite preview',
      url: previewUrl,
      cwd: rootDirectory,
      env: environment,
      timeout: 300_000,
    },
  ],
};
