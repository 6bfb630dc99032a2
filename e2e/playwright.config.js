import { defineConfig } from '@playwright/test';
import { chromiumPath, PHONE } from './support/browser.js';

const { reducedMotion, ...phone } = PHONE;

export default defineConfig({
  testDir: '.',
  testMatch: '*.spec.js',
  outputDir: '../test-results',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  workers: 2,
  reporter: 'list',
  use: {
    ...phone,
    actionTimeout: 15_000,
    contextOptions: { reducedMotion },
    launchOptions: { executablePath: chromiumPath },
    screenshot: 'only-on-failure',
  },
});
