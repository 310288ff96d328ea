import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/node/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: 'out/playwright',
  globalSetup: './test/e2e/support/globalSetup.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  retries: 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  projects: [
    { name: 'e2e', testMatch: '*.spec.js' },
    { name: 'screenshots', testMatch: '*.capture.js' },
  ],
  use: {
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    launchOptions: getChromiumLaunchOptions(),
    screenshot: 'only-on-failure',
  },
});
