import { defineConfig } from '@playwright/test';
import { browserOptions } from './scripts/chromium';

export default defineConfig({
  testDir: 'tests/e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    launchOptions: browserOptions(),
    // A test of the offline app allows it; the others would only wait for its cache to fill.
    serviceWorkers: 'block',
  },
});
