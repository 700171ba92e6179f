const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./scripts/find-chromium');

const PORT = process.env.E2E_PORT ?? '8099';

module.exports = defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  projects: [
    { name: 'e2e', testDir: 'e2e' },
    { name: 'screenshots', testDir: 'scripts', testMatch: 'screenshots.js' },
  ],
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: { command: 'node scripts/serve.js', port: Number(PORT), env: { PORT } },
});
