import { execFileSync } from 'node:child_process'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

export const REPOSITORY_ROOT = path.join(__dirname, '..', '..')

/** Runs an installed Expo executable offline in the repository's root, and returns its stdout. */
export function runExpoCommand(
  executable: 'expo' | 'expo-modules-autolinking',
  args: string[],
): string {
  return execFileSync(path.join(REPOSITORY_ROOT, 'node_modules', '.bin', executable), args, {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
    encoding: 'utf8',
  })
}

/** Creates a directory outside the work tree, which is deleted when the process exits. */
export function createOutputDirectory(): string {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'stampfold-release-'))
  process.on('exit', () => rmSync(outputDirectory, { recursive: true, force: true }))
  return outputDirectory
}
