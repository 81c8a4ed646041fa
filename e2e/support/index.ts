export { expect } from '@playwright/test';
export { createEmail, type Account, type Accounts } from './accounts';
export { ApiClient } from './apiClient';
export { captureScreen } from './captureScreen';
export type { Device } from './device';
export { test } from './fixtures';
