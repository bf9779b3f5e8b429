import { mkdir, writeFile } from 'node:fs/promises'
import path from 'node:path'

import {
  AndroidConfig,
  CodeGenerator,
  type ConfigPlugin,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
} from 'expo/config-plugins'

import privateDirectory from '../src/platform/private-directory.json'

// expo-notifications keeps scheduled reminders, which reveal expiry dates, in "sharedpref".
const ANDROID_EXCLUSIONS = `
    <exclude domain="file" path="${privateDirectory.name}" />
    <exclude domain="sharedpref" path="." />`

/** Read by Android 11 and earlier. */
const FULL_BACKUP_CONTENT_XML = `<?xml version="1.0" encoding="utf-8"?>
<full-backup-content>${ANDROID_EXCLUSIONS}
</full-backup-content>
`

/** Read by Android 12 and later, where `allowBackup="false"` does not stop a device transfer. */
const DATA_EXTRACTION_RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>${ANDROID_EXCLUSIONS}
  </cloud-backup>
  <device-transfer>${ANDROID_EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`

/** `isExcludedFromBackup` is a file attribute, so the app sets it at every launch. */
const IOS_LAUNCH_CODE = `    do {
      var privateDirectory = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("${privateDirectory.name}", isDirectory: true)
      try FileManager.default.createDirectory(at: privateDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try privateDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Cannot set isExcludedFromBackup on privateDirectory: %@", error.localizedDescription)
    }`

const withAndroidRuleFiles: ConfigPlugin = config =>
  withDangerousMod(config, [
    'android',
    async modConfig => {
      const xmlDirectory = path.join(
        modConfig.modRequest.platformProjectRoot,
        'app/src/main/res/xml',
      )
      await mkdir(xmlDirectory, { recursive: true })
      await writeFile(path.join(xmlDirectory, 'full_backup_content.xml'), FULL_BACKUP_CONTENT_XML)
      await writeFile(
        path.join(xmlDirectory, 'data_extraction_rules.xml'),
        DATA_EXTRACTION_RULES_XML,
      )
      return modConfig
    },
  ])

const withAndroidRuleReferences: ConfigPlugin = config =>
  withAndroidManifest(config, modConfig => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults)
    application.$['android:fullBackupContent'] = '@xml/full_backup_content'
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules'
    return modConfig
  })

const withIosLaunchCode: ConfigPlugin = config =>
  withAppDelegate(config, modConfig => {
    // mergeContents throws when the anchor is missing, so a changed template fails the prebuild.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: IOS_LAUNCH_CODE,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'backup-exclusion',
      comment: '//',
    }).contents
    return modConfig
  })

/** Excludes the private directory from cloud backup and device transfer on both platforms. */
const withBackupExclusion: ConfigPlugin = config =>
  withPlugins(config, [withAndroidRuleFiles, withAndroidRuleReferences, withIosLaunchCode])

export default withBackupExclusion
