import {defineConfig} from '@playwright/test';
import which from 'which';

const previewUrl = `http://localhost:${process.env.PREVIEW_PORT ?? 8090}`;

export default defineConfig({
  outputDir: 'artifacts/playwright',
  reporter: 'list',
  // Gestures depend on real time, which a busy CI machine stretches.
  retries: process.env.CI ? 2 : 0,
  timeout: 120_000,
  expect: {timeout: 15_000},
  workers: 2,
  projects: [
    {name: 'browser', testDir: 'e2e', testIgnore: 'screenshots/**'},
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      fullyParallel: true,
      use: {deviceScaleFactor: 2},
    },
  ],
  use: {
    actionTimeout: 20_000,
    baseURL: previewUrl,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    },
    viewport: {width: 390, height: 844},
  },
  webServer: [
    {
      command: 'npm run dev:server -- --temporary-database',
      url: `http://127.0.0.1:${process.env.PORT ?? 4000}/health`,
      gracefulShutdown: {signal: 'SIGTERM', timeout: 15_000},
      reuseExistingServer: !process.env.CI,
      timeout: 600_000,
    },
    {
      command: 'npm run preview',
      url: `${previewUrl}/dev/preview/main.bundle?platform=web&dev=true`,
      reuseExistingServer: !process.env.CI,
      timeout: 600_000,
    },
  ],
});
