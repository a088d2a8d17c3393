import { defineConfig } from '@playwright/test';

import { PHONE_BROWSER } from './scripts/lib/phone-browser';

// `npm run test:browser` builds and serves the app, finds Chromium, and sets these.
const APP_URL = process.env.APP_URL ?? '';
const CHROME_PATH = process.env.CHROME_PATH ?? '';

export default defineConfig({
  testDir: 'e2e',
  reporter: 'list',
  // Audio runs in real time, so tests do not compete for the processor.
  workers: 1,
  retries: 0,
  // Only a hang should ever reach these: speed is measured by the benchmarks.
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    ...PHONE_BROWSER,
    baseURL: APP_URL,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: CHROME_PATH },
  },
});
