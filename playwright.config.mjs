import { defineConfig } from '@playwright/test';
import { getUrl } from './dev/addresses.js';
import { getChromiumOptions } from './dev/chromium.js';

export default defineConfig({
  testDir: '__tests__/browser',
  globalTeardown: './__tests__/support/browserTeardown.js',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // The first call of each function starts a process in the emulator.
  timeout: 120000,
  expect: { timeout: 30000 },
  use: {
    baseURL: getUrl('app'),
    actionTimeout: 30000,
    viewport: { width: 390, height: 844 },
    launchOptions: getChromiumOptions(),
    screenshot: 'only-on-failure',
  },
});
