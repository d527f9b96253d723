import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/chromium.mjs';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its second try is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // Phones do not hint fonts, and hinting changes the width of text.
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.js' },
    {
      name: 'screenshots',
      testMatch: '*.shots.js',
      timeout: 300_000,
      use: { deviceScaleFactor: 2 },
    },
    { name: 'benchmarks', testMatch: '*.bench.js', timeout: 300_000, workers: 1 },
  ],
});
