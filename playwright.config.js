import {defineConfig} from '@playwright/test';
import {launchOptions} from './test/support/chromium';

const PORT = process.env.TEST_PORT ?? '3017';
const baseURL = `http://127.0.0.1:${PORT}`;

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: '75%',
  timeout: 180_000,
  expect: {timeout: 15_000},
  reporter: 'dot',
  use: {
    baseURL,
    launchOptions,
    viewport: {width: 1280, height: 860},
    timezoneId: 'UTC',
    actionTimeout: 20_000,
  },
  webServer: {
    command: 'npm run dev',
    env: {PORT},
    url: baseURL,
    timeout: 300_000,
    reuseExistingServer: process.env.TEST_PORT !== undefined,
  },
});
