import { defineConfig } from '@playwright/test';
import { launchOptions } from './test/support/chromium.js';

const SWEEPS = ['tour.spec.js', 'markup.spec.js'];

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: true,
  // On two cores, a third fills the time in which a test only waits.
  workers: 3,
  // The longest go first, so that none is left running alone at the end.
  projects: [
    { name: 'sweeps', testMatch: SWEEPS },
    { name: 'flows', testIgnore: SWEEPS },
  ],
  timeout: 120_000,
  expect: { timeout: 20_000 },
  // Node runs these files as they are.
  build: { external: ['**'] },
  reporter: 'list',
  use: {
    launchOptions,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Asia/Ho_Chi_Minh',
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
