import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';
import type { ServerOptions } from './support/fixtures';

const BUILT_PREVIEW_URL = 'http://127.0.0.1:4173';

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(directory =>
      ['chromium', 'chromium-browser', 'google-chrome'].map(name => join(directory, name)),
    );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return executablePath;
}

export default defineConfig<object, ServerOptions>({
  outputDir: '../build/e2e-results',
  reporter: [['list'], ['./support/screenshots/CaptureReporter.ts']],
  workers: 2,
  timeout: 300_000,
  expect: { timeout: 20_000 },
  use: {
    // Set PREVIEW_URL to test against a running preview instead of a new production build.
    baseURL: process.env.PREVIEW_URL ?? BUILT_PREVIEW_URL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-AU',
    timezoneId: 'Australia/Melbourne',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-gpu',
        '--disable-sync',
        '--font-render-hinting=none',
      ],
    },
  },
  projects: [
    { name: 'journeys', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots/*.capture.ts', use: { isSeeded: true } },
  ],
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: 'npx vite build dev/preview --logLevel error && npx vite preview dev/preview',
        cwd: '..',
        url: BUILT_PREVIEW_URL,
        timeout: 600_000,
      },
});
