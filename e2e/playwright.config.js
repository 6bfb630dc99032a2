import { defineConfig } from '@playwright/test';
import { chromiumForTests } from '../scripts/chromium.js';
import { PHONE } from './support/browser.js';

const { reducedMotion, ...phone } = PHONE;

export default defineConfig({
  testDir: '.',
  testMatch: '*.spec.js',
  outputDir: '../test-results',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  workers: 2,
  reporter: 'list',
  // Playwright would put every server file that a test imports through Babel.
  build: { external: ['**/server/**/*.js', '**/domain/**/*.js'] },
  use: {
    ...phone,
    actionTimeout: 15_000,
    contextOptions: { reducedMotion },
    // A test's page is closed before optimising its code has paid off.
    launchOptions: {
      executablePath: chromiumForTests,
      args: ['--disable-gpu', '--js-flags=--no-turbofan --no-maglev'],
    },
    screenshot: 'only-on-failure',
  },
});
