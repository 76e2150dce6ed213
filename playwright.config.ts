import { defineConfig } from '@playwright/test';

import { EXPO_ENVIRONMENT } from './dev/expo-environment';

// E2E_APP_URL names a bundler that is running already, such as that of `npm run dev`.
const { E2E_APP_URL, E2E_PORT = '8099' } = process.env;
const baseURL = E2E_APP_URL ?? `http://localhost:${E2E_PORT}`;

export default defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    permissions: ['camera', 'clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'app', testMatch: '*.spec.ts', testIgnore: '*.interop.spec.ts' },
    { name: 'interop', testMatch: '*.interop.spec.ts' },
    { name: 'timings', testMatch: '*.timings.ts' },
  ],
  webServer: E2E_APP_URL
    ? undefined
    : {
        command: `npx expo export --platform web && npx sirv dist --single --quiet --port ${E2E_PORT}`,
        cwd: 'dev',
        env: EXPO_ENVIRONMENT,
        url: baseURL,
        timeout: 900_000,
      },
});
