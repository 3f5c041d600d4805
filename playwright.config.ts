import { defineConfig } from '@playwright/test';
import { CHROMIUM_LAUNCH_OPTIONS } from './scripts/chromium';

const STATIC_PREVIEW_URL = 'http://localhost:8090';

// PREVIEW_URL names a running `npm run dev`, which saves the export.
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? STATIC_PREVIEW_URL,
    viewport: { width: 393, height: 852 },
    actionTimeout: 15_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: '**/screenshots/**' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: previewUrl
    ? undefined
    : {
        command:
          'npx expo export --platform web dev && npx tsx e2e/support/servePreview.ts',
        url: STATIC_PREVIEW_URL,
        timeout: 600_000,
        env: {
          EXPO_UNSTABLE_WEB_MODAL: '1',
          PORT: new URL(STATIC_PREVIEW_URL).port,
        },
      },
});
