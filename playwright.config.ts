import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/chromium';

export default defineConfig({
  testDir: 'test/journeys',
  globalSetup: './test/api/databases.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    actionTimeout: 20_000,
    viewport: { width: 360, height: 640 },
    // Far from any company's zone, so that a date taken from the device would show.
    timezoneId: 'Pacific/Auckland',
    serviceWorkers: 'block',
  },
});
