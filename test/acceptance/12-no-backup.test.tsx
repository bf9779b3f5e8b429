import { applyConfigPlugin } from '@test/apply-config-plugin'
import { renderScanner, scanSide } from '@test/scanner-actions'
import { pressButton } from '@test/user-actions'
import { screen } from '@testing-library/react-native'
import { Directory, Paths } from 'expo-file-system'
import { createMMKV } from 'react-native-mmkv'

import { createDeviceServices } from '@/platform/create-device-services'

import appConfig from '../../app.json'
import withBackupExclusion from '../../plugins/with-backup-exclusion'

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }))
// These need native code at import time, and store nothing.
jest.mock('@/platform/billing', () => ({ createDeviceBilling: jest.fn() }))
jest.mock('@/platform/camera', () => ({ createDeviceCamera: jest.fn() }))
jest.mock('@/platform/card-scanner', () => ({ createDeviceCardScanner: jest.fn() }))
jest.mock('@/platform/network', () => ({ createDeviceNetwork: jest.fn() }))
jest.mock('@/platform/notifications', () => ({ createDeviceNotifications: jest.fn() }))

const NETWORK_APIS = ['fetch', 'XMLHttpRequest', 'WebSocket']

// Each pattern captures the name of the excluded child of the app's document directory.
describe.each([
  [
    'iOS',
    'ios/Stampfold/AppDelegate.swift',
    /\.documentDirectory.*?appendingPathComponent\("(\w+)".*isExcludedFromBackup = true/s,
  ],
  [
    'Android',
    'android/app/src/main/res/xml/data_extraction_rules.xml',
    /<exclude domain="file" path="(\w+)"/,
  ],
])('acceptance 12: no backup on %s', (_platform, filePath, exclusionPattern) => {
  async function getExcludedUri(childName) {
    const nativeFiles = await applyConfigPlugin(withBackupExclusion)
    const [, directoryName] = nativeFiles[filePath].match(exclusionPattern)
    return new Directory(Paths.document, directoryName, childName).uri
  }

  it('keeps the images in the excluded directory', async () => {
    const imageUri = createDeviceServices().imageFiles.getFileUri('front.jpg')

    expect(imageUri).toContain(await getExcludedUri('images'))
  })

  it('keeps the MMKV files in the excluded directory', async () => {
    createDeviceServices()

    expect(`file://${createMMKV.mock.lastCall[0].path}`).toBe(await getExcludedUri('mmkv'))
  })
})

describe('acceptance 12: no backup and no upload', () => {
  it('builds the app with the backup exclusion', () => {
    expect(appConfig.expo.plugins).toContain('./plugins/with-backup-exclusion.ts')
  })

  it('calls no network API during a scan and a save', async () => {
    const networkApi = jest.fn()
    for (const name of NETWORK_APIS) globalThis[name] = networkApi
    const services = await renderScanner('id-card')

    await scanSide(services)
    await pressButton('Use')
    await pressButton('Skip')
    await pressButton('Save')

    await screen.findByRole('button', { name: 'Share a copy' })
    expect(networkApi).not.toHaveBeenCalled()
  })
})
