import { defineConfig } from '@playwright/test';
import {
  API_URL,
  CHROMIUM_PATH,
  PHONE_VIEWPORT,
  PORT_OFFSET,
  WEB_URL,
} from './e2e/support/environment';

const VITE_OPTIONS = '--config dev/web/vite.config.mts --logLevel warn';

const serverOptions = {
  env: { PORT_OFFSET: String(PORT_OFFSET) },
  timeout: 300_000,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
} as const;

export const API_SERVER = {
  ...serverOptions,
  command: 'poetry -C server run python -m dev --ephemeral',
  url: `${API_URL}/health`,
};

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'out/e2e',
  reporter: 'list',
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  use: {
    baseURL: WEB_URL,
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: CHROMIUM_PATH },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
  ],
  webServer: [
    API_SERVER,
    {
      ...serverOptions,
      command: `npx vite build ${VITE_OPTIONS} && npx vite preview ${VITE_OPTIONS}`,
      url: WEB_URL,
    },
  ],
});
