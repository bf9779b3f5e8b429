import assert from 'node:assert/strict'
import { readFileSync, statSync } from 'node:fs'
import path from 'node:path'
import { gzipSync } from 'node:zlib'

import { createOutputDirectory, runExpoCommand } from './expo-cli'

/** One platform's entry in the `metadata.json` of `expo export`. */
interface PlatformExport {
  bundle: string
  assets: { path: string }[]
}

/** Source map paths start at the repository's root. */
const PRODUCTION_ENTRY = '/src/main.tsx'
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e|benchmarks)\/|\.test\.[jt]sx?$/

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(2)} MB`
}

function checkBundleSources(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'))
  assert.ok(
    sources.includes(PRODUCTION_ENTRY),
    `${sourceMapPath} does not list ${PRODUCTION_ENTRY}`,
  )
  assert.deepEqual(
    sources.filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  )
}

function formatExportSizes(outputDirectory: string, { bundle, assets }: PlatformExport): string {
  const code = readFileSync(path.join(outputDirectory, bundle))
  const assetByteCount = assets.reduce(
    (sum, asset) => sum + statSync(path.join(outputDirectory, asset.path)).size,
    0,
  )
  return [
    `JavaScript ${formatMegabytes(code.length)}`,
    `gzipped ${formatMegabytes(gzipSync(code).length)}`,
    `assets ${formatMegabytes(assetByteCount)}`,
  ].join(', ')
}

/** `exportArguments`, such as `--max-workers 1`, are passed on to `expo export`. */
function checkProductionBundles(exportArguments: string[]): void {
  const outputDirectory = createOutputDirectory()
  // The Hermes compiler has no binary for Linux on Arm, hence --no-bytecode.
  runExpoCommand('expo', [
    'export',
    '--output-dir',
    outputDirectory,
    '--source-maps',
    '--no-bytecode',
    ...exportArguments,
  ])

  const { fileMetadata }: { fileMetadata: Record<'android' | 'ios', PlatformExport> } = JSON.parse(
    readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'),
  )
  for (const platform of ['android', 'ios'] as const) {
    const platformExport = fileMetadata[platform]
    checkBundleSources(path.join(outputDirectory, `${platformExport.bundle}.map`))
    console.log(
      `${platform}: no development code, ${formatExportSizes(outputDirectory, platformExport)}`,
    )
  }
}

checkProductionBundles(process.argv.slice(2))
