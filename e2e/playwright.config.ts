import { defineConfig } from '@playwright/test';
import { spawnSync } from 'node:child_process';

const chromium =
  process.env.CHROMIUM ??
  spawnSync('command -v chromium || command -v chromium-browser', { shell: true, encoding: 'utf8' }).stdout.trim();
if (!chromium) throw new Error('Chromium is not on the PATH. Install it, or name its binary in CHROMIUM.');

export default defineConfig({
  outputDir: '../test-results',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: process.env.CI ? '100%' : 1,
  reporter: 'line',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    // The app's worker downloads all of the app for each phone. Tests that start offline allow it.
    serviceWorkers: 'block',
    timezoneId: 'Asia/Riyadh',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: chromium,
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
      ],
    },
  },
  // Every test runs in English. Those tagged @bilingual run again in Arabic.
  projects: [
    { name: 'en', use: { locale: 'en-GB' } },
    { name: 'ar', use: { locale: 'ar-SA' }, grep: /@bilingual/ },
  ],
});
