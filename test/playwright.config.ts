import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from '../dev/chromium';

export default defineConfig({
  testDir: 'browser',
  outputDir: '../test-results',
  tsconfig: '../tsconfig.json',
  globalSetup: './support/template.ts',
  fullyParallel: true,
  workers: 2,
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: getLaunchOptions(),
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
  },
});
