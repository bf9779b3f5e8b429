import { Platform } from 'react-native'

import { createDeviceScreenPrivacy } from './screen-privacy'

let mockWindow = { hasSecureFlag: false }

jest.mock('expo-modules-core', () => {
  const core = jest.requireActual('expo-modules-core')
  const screenCapture = {
    preventScreenCapture: async () => (mockWindow.hasSecureFlag = true),
    allowScreenCapture: async () => (mockWindow.hasSecureFlag = false),
  }
  return {
    ...core,
    requireNativeModule: name =>
      name === 'ExpoScreenCapture' ? screenCapture : core.requireNativeModule(name),
  }
})

describe('createDeviceScreenPrivacy on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'))
  afterEach(() => jest.restoreAllMocks())

  it('sets FLAG_SECURE on the window of a recreated activity', async () => {
    const screenPrivacy = createDeviceScreenPrivacy()
    await screenPrivacy.setProtectionEnabled(true)
    mockWindow = { hasSecureFlag: false }

    await screenPrivacy.setProtectionEnabled(true)

    expect(mockWindow.hasSecureFlag).toBe(true)
  })

  it('clears FLAG_SECURE when protection is disabled', async () => {
    const screenPrivacy = createDeviceScreenPrivacy()
    await screenPrivacy.setProtectionEnabled(true)

    await screenPrivacy.setProtectionEnabled(false)

    expect(mockWindow.hasSecureFlag).toBe(false)
  })
})
