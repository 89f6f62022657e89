const {defineConfig} = require('@playwright/test');
const {findChromium} = require('./e2e/support/findChromium');

module.exports = defineConfig({
  globalSetup: './e2e/support/setUpPreview.js',
  forbidOnly: true,
  reporter: 'list',
  workers: 2,
  timeout: 90_000,
  expect: {timeout: 10_000},
  projects: [
    {name: 'e2e', testDir: 'e2e', testIgnore: 'e2e/screenshots/**'},
    {name: 'screenshots', testDir: 'e2e/screenshots'},
  ],
  use: {
    actionTimeout: 15_000,
    hasTouch: true,
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    viewport: {width: 390, height: 844},
    launchOptions: {
      executablePath: findChromium(),
      // A phone has no same-origin policy, so the production server sends no CORS headers.
      args: ['--disable-web-security'],
    },
  },
});
