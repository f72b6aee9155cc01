const { defineConfig } = require('@playwright/test');
const { launchOptions, phone, serve } = require('./e2e/browser');

const server = serve(process.env.E2E_PORT ?? 8741);

module.exports = defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...phone,
    launchOptions,
    baseURL: server.url,
    timezoneId: 'America/New_York',
    actionTimeout: 15_000,
  },
  webServer: server,
});
