import { applyConfigPlugin } from '@test/apply-config-plugin'
import { XML } from 'expo/config-plugins'

import withBackupExclusion from './with-backup-exclusion'

const APP_DELEGATE_PATH = 'ios/Stampfold/AppDelegate.swift'
const EXPECTED_EXCLUSIONS = [
  { $: { domain: 'file', path: 'stampfold' } },
  { $: { domain: 'sharedpref', path: '.' } },
]

/** Parses the XML resource that an attribute of the manifest's application element refers to. */
async function parseReferencedRules(files, attributeName) {
  const { manifest } = await XML.parseXMLAsync(files['android/app/src/main/AndroidManifest.xml'])
  const resourcePath = manifest.application[0].$[attributeName].replace('@', '')
  return XML.parseXMLAsync(files[`android/app/src/main/res/${resourcePath}.xml`])
}

describe('withBackupExclusion on Android', () => {
  it.each(['cloud-backup', 'device-transfer'])(
    'excludes the data from %s on Android 12 and later',
    async sectionName => {
      const files = await applyConfigPlugin(withBackupExclusion)

      const rules = await parseReferencedRules(files, 'android:dataExtractionRules')
      expect(rules['data-extraction-rules'][sectionName]).toEqual([
        { exclude: EXPECTED_EXCLUSIONS },
      ])
    },
  )

  it('excludes the data from full backup on Android 11 and earlier', async () => {
    const files = await applyConfigPlugin(withBackupExclusion)

    const rules = await parseReferencedRules(files, 'android:fullBackupContent')
    expect(rules['full-backup-content']).toEqual({ exclude: EXPECTED_EXCLUSIONS })
  })
})

describe('withBackupExclusion on iOS', () => {
  it('sets isExcludedFromBackup on the private directory before React Native starts', async () => {
    const files = await applyConfigPlugin(withBackupExclusion)

    expect(files[APP_DELEGATE_PATH]).toMatch(
      /\.documentDirectory.*"stampfold".*isExcludedFromBackup = true.*setResourceValues.*startReactNative/s,
    )
  })

  it('changes nothing on a second run', async () => {
    const files = await applyConfigPlugin(withBackupExclusion)

    expect(await applyConfigPlugin(withBackupExclusion, files)).toEqual(files)
  })

  it('rejects an AppDelegate that lacks the anchor line', async () => {
    const result = applyConfigPlugin(withBackupExclusion, {
      [APP_DELEGATE_PATH]: 'class AppDelegate {}',
    })

    await expect(result).rejects.toThrow('Failed to match')
  })
})
