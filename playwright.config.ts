import { defineConfig } from '@playwright/test'

import { findChromium } from './e2e/support/find-chromium'
import type { PreviewOptions } from './e2e/support/fixtures'

const port = process.env.PREVIEW_PORT ?? '8090'
const baseURL = `http://localhost:${port}`

export default defineConfig<PreviewOptions>({
  testDir: 'e2e',
  outputDir: 'output/e2e',
  reporter: 'list',
  forbidOnly: true,
  // The first page load includes Metro's cold build.
  timeout: 600_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: process.env.SCREENSHOT_DIRECTORY ? 2 : 1,
    locale: 'en-GB',
    launchOptions: { executablePath: findChromium(), args: ['--enable-unsafe-swiftshader'] },
  },
  projects: [
    { name: 'light' },
    { name: 'dark', testMatch: 'screens/*', use: { colorScheme: 'dark' } },
    {
      name: 'small',
      testMatch: 'screens/*',
      use: { viewport: { width: 320, height: 568 }, defaultWallet: 'longest' },
    },
  ],
  webServer: {
    command: `npm run dev -- --port ${port}`,
    url: `${baseURL}/status`,
    env: { BROWSER: 'none' },
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
  },
})
