import assert from 'node:assert/strict'
import { existsSync, readFileSync } from 'node:fs'
import path from 'node:path'

import { AndroidConfig, XML } from 'expo/config-plugins'

import privateDirectory from '@/platform/private-directory.json'

import type { AutolinkedLibrary } from './autolinking'

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest

const MAIN_MANIFEST_PATH = 'src/main/AndroidManifest.xml'
const RELEASE_MANIFEST_PATH = 'src/release/AndroidManifest.xml'

const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE', // Offline messages for the paywall and ads
  'android.permission.CAMERA', // Scanner
  'android.permission.DETECT_SCREEN_CAPTURE', // expo-screen-capture needs it at launch
  'android.permission.POST_NOTIFICATIONS', // Expiry reminders
  'android.permission.RECEIVE_BOOT_COMPLETED', // Rescheduling reminders after a restart
  'android.permission.USE_BIOMETRIC', // App lock
  'android.permission.USE_FINGERPRINT', // App lock before Android 9
  'android.permission.VIBRATE', // Haptics
  'com.android.vending.BILLING', // Purchases
]

async function readPermissionDeclarations(
  manifestPath: string,
): Promise<AndroidConfig.Manifest.ManifestUsesPermission[]> {
  // readAndroidManifestAsync rejects the empty <manifest /> that a library may have.
  const xml = await XML.parseXMLAsync(readFileSync(manifestPath, 'utf8'))
  const { manifest } = xml as Partial<AndroidConfig.Manifest.AndroidManifest>
  return [...(manifest?.['uses-permission'] ?? []), ...(manifest?.['uses-permission-sdk-23'] ?? [])]
}

/** Covers the manifests of the app and `libraries`. Only Gradle sees those of Maven artifacts. */
export async function checkAndroidPermissions(
  appDirectory: string,
  libraries: AutolinkedLibrary[],
): Promise<void> {
  const manifestPaths = [
    appDirectory,
    ...libraries.flatMap(library => library.gradleProjectDirectories),
  ]
    .flatMap(directory => [
      path.join(directory, MAIN_MANIFEST_PATH),
      path.join(directory, RELEASE_MANIFEST_PATH),
    ])
    .filter(existsSync)
  const declarations = (await Promise.all(manifestPaths.map(readPermissionDeclarations))).flat()

  const permissions = new Set(declarations.map(declaration => declaration.$['android:name']))
  for (const { $: attributes } of declarations) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name'])
  }
  assert.deepEqual([...permissions].sort(), EXPECTED_PERMISSIONS)
}

export async function checkAndroidBackupRules(appDirectory: string): Promise<void> {
  const manifest = await readAndroidManifestAsync(path.join(appDirectory, MAIN_MANIFEST_PATH))
  const attributes = getMainApplicationOrThrow(manifest).$
  assert.equal(attributes['android:allowBackup'], 'false')
  assert.equal(attributes['android:fullBackupContent'], '@xml/full_backup_content')
  assert.equal(attributes['android:dataExtractionRules'], '@xml/data_extraction_rules')

  const exclusion = `<exclude domain="file" path="${privateDirectory.name}" />`
  for (const [fileName, sectionName] of [
    ['full_backup_content.xml', 'full-backup-content'],
    ['data_extraction_rules.xml', 'cloud-backup'],
    ['data_extraction_rules.xml', 'device-transfer'],
  ] as const) {
    const rules = readFileSync(path.join(appDirectory, 'src/main/res/xml', fileName), 'utf8')
    assert.match(rules, new RegExp(`<${sectionName}>.*${exclusion}.*</${sectionName}>`, 's'))
  }
}
