import { mkdir, writeFile } from 'node:fs/promises'
import path from 'node:path'

import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins'

const RELEASE_MANIFEST_XML = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`

/**
 * Removes INTERNET from Android release builds, so that the system itself rules out an upload.
 * Purchases go through the Play Store app. Debug builds keep the permission to reach Metro.
 */
const withoutReleaseInternetPermission: ConfigPlugin = config =>
  withDangerousMod(config, [
    'android',
    async modConfig => {
      const sourceSetDirectory = path.join(
        modConfig.modRequest.platformProjectRoot,
        'app/src/release',
      )
      await mkdir(sourceSetDirectory, { recursive: true })
      await writeFile(path.join(sourceSetDirectory, 'AndroidManifest.xml'), RELEASE_MANIFEST_XML)
      return modConfig
    },
  ])

export default withoutReleaseInternetPermission
