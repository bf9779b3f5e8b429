// Boots the production entry. Only the libraries that need a phone are mocked.
import './main'

import { configure as configureNetInfo } from '@react-native-community/netinfo'
import { pressButton } from '@test/user-actions'
import { render, screen } from '@testing-library/react-native'
import { registerRootComponent } from 'expo'
import { launchImageLibraryAsync } from 'expo-image-picker'
import { allowScreenCaptureAsync, disableAppSwitcherProtectionAsync } from 'expo-screen-capture'
import { Platform } from 'react-native'

jest.mock('expo', () => {
  const expo = jest.requireActual('expo')
  const storeBilling = { getPurchases: async () => [], addListener: () => ({ remove() {} }) }
  return {
    ...expo,
    registerRootComponent: jest.fn(),
    requireNativeModule: name =>
      name === 'StoreBilling' ? storeBilling : expo.requireNativeModule(name),
  }
})
jest.mock('@react-native-community/datetimepicker', () => ({}))
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: async () => ({ isConnected: true }),
}))
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  getPendingResultAsync: async () => null,
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}))
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getAllScheduledNotificationsAsync: async () => [],
  getLastNotificationResponse: () => null,
  setNotificationHandler() {},
}))
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(async () => {}),
  disableAppSwitcherProtectionAsync: jest.fn(async () => {}),
}))
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => ({}) },
}))
jest.mock('react-native-vision-camera', () => ({
  CommonResolutions: {},
  VisionCamera: {
    cameraPermissionStatus: 'denied',
    createDeviceFactory: async () => ({ cameraDevices: [], getDefaultCamera: () => ({}) }),
  },
}))

async function renderRootComponent() {
  const [RootComponent] = registerRootComponent.mock.lastCall
  await render(<RootComponent />)
}

describe('the production entry', () => {
  it('starts on the empty wallet', async () => {
    await renderRootComponent()

    expect(await screen.findByText('Scan your first document')).toBeOnTheScreen()
  })

  it('opens the system photo picker', async () => {
    await renderRootComponent()

    await pressButton('Import photo')

    expect(launchImageLibraryAsync).toHaveBeenCalledTimes(1)
  })

  it('reads the camera permission from VisionCamera', async () => {
    await renderRootComponent()

    await pressButton('Scan with camera')

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen()
  })

  it('uses the screen privacy API of the platform', async () => {
    await renderRootComponent()

    expect(
      Platform.select({ ios: disableAppSwitcherProtectionAsync, android: allowScreenCaptureAsync }),
    ).toHaveBeenCalled()
  })

  it('turns off the reachability requests of NetInfo', () => {
    const [{ reachabilityShouldRun }] = configureNetInfo.mock.lastCall

    expect(reachabilityShouldRun()).toBe(false)
  })
})
