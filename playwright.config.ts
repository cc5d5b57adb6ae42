import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const port = Number(process.env.E2E_PORT ?? 8090);

function findChromium(): string | undefined {
  const searchPath: string = process.env.PATH ?? '';
  return searchPath
    .split(delimiter)
    .flatMap((directory) => ['chromium', 'chromium-browser'].map((name) => join(directory, name)))
    .find((path) => existsSync(path));
}

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    colorScheme: 'dark',
    actionTimeout: 30_000,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.screenshots.ts' },
  ],
  webServer: {
    command: `expo export -p web --no-minify --output-dir build/web dev && serve --single --no-request-logging -l tcp://localhost:${port} dev/build/web`,
    env: { EXPO_OFFLINE: '1', NO_UPDATE_CHECK: '1' },
    port,
    timeout: 600_000,
    reuseExistingServer: !process.env.CI,
  },
});
