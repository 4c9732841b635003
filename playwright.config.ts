import { defineConfig } from '@playwright/test';
import { launchOptions, SIZES } from './test/e2e/support/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  globalSetup: './test/e2e/support/webBuild.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    launchOptions,
    actionTimeout: 30_000,
    locale: 'en-IE',
    timezoneId: 'Europe/Dublin',
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'tablet', grepInvert: /@phone/, use: { viewport: SIZES.tablet } },
    { name: 'phone', grep: /acceptance \d+:|@phone|@both/, use: { viewport: SIZES.phone, hasTouch: true } },
  ],
});
