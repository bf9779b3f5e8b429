import assert from 'node:assert/strict'
import { copyFileSync, symlinkSync } from 'node:fs'
import path from 'node:path'

import { type AutolinkedLibrary, listAutolinkedLibraries } from './autolinking'
import { checkAndroidBackupRules, checkAndroidPermissions } from './check-android-project'
import {
  checkIosBackupExclusion,
  checkIosPermissions,
  checkIosSceneManifest,
} from './check-ios-project'
import { createOutputDirectory, REPOSITORY_ROOT, runExpoCommand } from './expo-cli'

const LOCAL_MODULE_NAMES = ['card-scanner', 'store-billing']

/** Prebuilds a copy of the project, since prebuild replaces android/ and ios/ and may edit files. */
function generateNativeProjects(): string {
  const projectRoot = createOutputDirectory()
  for (const fileName of ['app.json', 'package.json']) {
    copyFileSync(path.join(REPOSITORY_ROOT, fileName), path.join(projectRoot, fileName))
  }
  for (const directoryName of ['assets', 'modules', 'node_modules', 'plugins', 'src']) {
    symlinkSync(path.join(REPOSITORY_ROOT, directoryName), path.join(projectRoot, directoryName))
  }
  runExpoCommand('expo', ['prebuild', projectRoot, '--no-install'])
  return projectRoot
}

function checkLocalModules(platform: string, libraries: AutolinkedLibrary[]): void {
  for (const name of LOCAL_MODULE_NAMES) {
    assert.ok(
      libraries.some(library => library.name === name),
      `modules/${name} is not autolinked on ${platform}`,
    )
  }
}

async function checkNativeProjects(): Promise<void> {
  const projectRoot = generateNativeProjects()
  const androidAppDirectory = path.join(projectRoot, 'android', 'app')
  const iosDirectory = path.join(projectRoot, 'ios')
  const androidLibraries = listAutolinkedLibraries('android')

  await checkAndroidBackupRules(androidAppDirectory)
  checkIosBackupExclusion(iosDirectory)
  console.log('The private directory is excluded from backup on Android and iOS.')

  await checkAndroidPermissions(androidAppDirectory, androidLibraries)
  checkIosPermissions(iosDirectory)
  console.log('Permissions, usage descriptions and entitlements match the expected lists.')

  checkIosSceneManifest(iosDirectory)
  console.log('The iOS app uses the scene life cycle.')

  checkLocalModules('android', androidLibraries)
  checkLocalModules('ios', listAutolinkedLibraries('ios'))
  console.log(`Autolinked on Android and iOS: ${LOCAL_MODULE_NAMES.join(', ')}.`)
}

void checkNativeProjects()
