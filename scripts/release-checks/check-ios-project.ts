import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import path from 'node:path'

import privateDirectory from '@/platform/private-directory.json'

const INFO_PLIST_PATH = 'Stampfold/Info.plist'

const EXPECTED_USAGE_KEYS = [
  'NSCameraUsageDescription', // Scanner
  'NSFaceIDUsageDescription', // App lock
  'NSLocalNetworkUsageDescription', // Debug builds only: a build phase removes it from releases
  'NSPhotoLibraryAddUsageDescription', // Save Image in the share sheet
  'NSPhotoLibraryUsageDescription', // The App Store requires it, as the picker links PhotoKit
]

function readPlistKeys(filePath: string): string[] {
  return readFileSync(filePath, 'utf8').match(/(?<=<key>)[^<]+/g) ?? []
}

export function checkIosPermissions(iosDirectory: string): void {
  const infoKeys = readPlistKeys(path.join(iosDirectory, INFO_PLIST_PATH))
  assert.deepEqual(
    infoKeys.filter(key => key.endsWith('UsageDescription')).sort(),
    EXPECTED_USAGE_KEYS,
  )
  for (const key of ['UIBackgroundModes', 'UIFileSharingEnabled']) {
    assert.ok(!infoKeys.includes(key), `Info.plist must not contain ${key}`)
  }
  assert.deepEqual(readPlistKeys(path.join(iosDirectory, 'Stampfold/Stampfold.entitlements')), [])

  const project = readFileSync(
    path.join(iosDirectory, 'Stampfold.xcodeproj/project.pbxproj'),
    'utf8',
  )
  assert.ok(
    project.includes('Strip Local Network Keys for Release'),
    'project.pbxproj lacks the build phase that removes NSLocalNetworkUsageDescription',
  )
}

export function checkIosBackupExclusion(iosDirectory: string): void {
  assert.match(
    readFileSync(path.join(iosDirectory, 'Stampfold/AppDelegate.swift'), 'utf8'),
    new RegExp(
      `didFinishLaunchingWithOptions.*"${privateDirectory.name}".*isExcludedFromBackup = true.*ExpoReactNativeFactory\\(`,
      's',
    ),
  )
}

/** An app that is built with Xcode 27 or later crashes at launch without a scene manifest. */
export function checkIosSceneManifest(iosDirectory: string): void {
  assert.ok(
    readPlistKeys(path.join(iosDirectory, INFO_PLIST_PATH)).includes('UIApplicationSceneManifest'),
    'Info.plist lacks UIApplicationSceneManifest',
  )
}
