import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './scripts/preview/chromium';

const EXPORT_PORT = 8099;

// Unlike the dev server, an export compiles all tools once and loads quickly in every test.
const exportServer = {
  command: 'npx expo export dev --platform web && npx tsx scripts/serveWebExport.ts',
  env: { PORT: String(EXPORT_PORT) },
  port: EXPORT_PORT,
  timeout: 900_000,
};

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  reporter: 'list',
  use: {
    baseURL: process.env.E2E_BASE_URL ?? `http://localhost:${EXPORT_PORT}`,
    viewport: { width: 360, height: 640 },
    launchOptions: { executablePath: findChromiumPath() },
    screenshot: 'only-on-failure',
  },
  webServer: process.env.E2E_BASE_URL ? undefined : exportServer,
});
