import { defineConfig } from '@playwright/test';
import which from 'which';

const PORT = 8090;

/** `PREVIEW_URL` points the tests at a running `npm run dev`. Without it they build and serve the preview. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Seoul',
    actionTimeout: 20_000,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: `npm run build --workspace dev && npm run serve --workspace dev -- --port ${PORT}`,
        port: PORT,
        timeout: 900_000,
      },
});
