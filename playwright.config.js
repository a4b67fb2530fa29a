import { defineConfig } from '@playwright/test';
import which from 'which';
import { getServerEnv } from './dev/scripts/serverEnv';

const VITE_CONFIG = '--config dev/preview/vite.config.mjs';
// Covers compiling the server with an empty build cache and importing a city's map.
const STARTUP_TIMEOUT_MS = 600_000;

const DISABLED_CHROMIUM_FEATURES = [
  // These start a renderer for the address bar of every context, which costs as much as the app.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // The switch replaces Playwright's own list, so its entries that matter here are repeated.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: [`--disable-features=${DISABLED_CHROMIUM_FEATURES.join()}`],
    },
  },
  projects: [
    { name: 'tests', testMatch: '*.spec.js' },
    {
      name: 'screenshots',
      testMatch: 'screenshots.js',
      use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
    },
  ],
  // These start in order, on free ports. Each named group becomes an environment variable.
  webServer: [
    {
      name: 'server',
      command: 'go -C server run ./dev -ephemeral',
      env: getServerEnv(),
      wait: { stdout: /Layby API ready at (?<API_URL>\S+)/ },
      timeout: STARTUP_TIMEOUT_MS,
      // The server drops its database on SIGTERM.
      gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
    },
    {
      name: 'preview',
      command: `npx vite build ${VITE_CONFIG} && npx vite preview ${VITE_CONFIG} --port 0`,
      env: { NO_COLOR: '1', FORCE_COLOR: '0' },
      wait: { stdout: /Local:\s+(?<PLAYWRIGHT_TEST_BASE_URL>\S+)/ },
      timeout: STARTUP_TIMEOUT_MS,
    },
  ],
});
