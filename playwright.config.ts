import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './scripts/chromiumLaunchOptions';

const PRODUCTION_PREVIEW = {
  command: 'npm run build:preview && npx sirv dev/dist --quiet --port 8090',
  url: 'http://localhost:8090',
  timeout: 600_000,
};

// Set PREVIEW_URL to test a running `npm run dev` instead of a new production build.
const { PREVIEW_URL } = process.env as Partial<Record<string, string>>;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 60_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: {
    baseURL: PREVIEW_URL ?? PRODUCTION_PREVIEW.url,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    launchOptions: getChromiumLaunchOptions(),
  },
  projects: [
    { name: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testMatch: 'screenshots/*.spec.ts', use: { deviceScaleFactor: 2 } },
    { name: 'benchmark', testDir: 'benchmark/screens', timeout: 1_200_000 },
  ],
  webServer: PREVIEW_URL === undefined ? PRODUCTION_PREVIEW : undefined,
});
