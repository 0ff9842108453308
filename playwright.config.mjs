import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { launchOptions } from './scripts/lib/browser.mjs';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/serveApp.mjs',
  fullyParallel: true,
  // The default counts the host's cores, however few of them a container may use.
  workers: Math.ceil(availableParallelism() / 2),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Generous, because the other checks share the processor.
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    // Set by the global setup, before the workers read this file.
    baseURL: process.env.APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: launchOptions(),
  },
});
