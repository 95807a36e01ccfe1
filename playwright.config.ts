import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  APP_PORT,
  APP_URL,
  COUNTER_API_PORT,
  LAUNCH_OPTIONS,
} from './e2e/support/environment';

function defineApiServer(port, flags) {
  return {
    command: `poetry -C server run python -m dev ${flags}`,
    env: { PORT: String(port) },
    url: `http://127.0.0.1:${port}/health`,
    timeout: 120_000,
  };
}

export default defineConfig({
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 600_000 },
  ],
  globalSetup: './e2e/support/buildBundle.ts',
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions: LAUNCH_OPTIONS, actionTimeout: 30_000 },
  webServer: [
    defineApiServer(API_PORT, '--e2e'),
    defineApiServer(COUNTER_API_PORT, '--e2e --counter-topups --manual-approval'),
    {
      command: `expo start dev --no-dev --localhost --port ${APP_PORT}`,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
      url: APP_URL,
      timeout: 120_000,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
