import { spawnSync } from 'node:child_process'
import path from 'node:path'

const [outputDirectory, ...playwrightArguments] = process.argv.slice(2)
if (!outputDirectory) {
  console.error('Usage: npm run screenshots -- <output_directory> [Playwright arguments]')
  process.exit(2)
}

const testArguments = playwrightArguments.length > 0 ? playwrightArguments : ['e2e/screens']
const { status } = spawnSync(
  process.execPath,
  [require.resolve('@playwright/test/cli'), 'test', ...testArguments],
  {
    stdio: 'inherit',
    env: { ...process.env, SCREENSHOT_DIRECTORY: path.resolve(outputDirectory) },
  },
)
process.exit(status ?? 1)
