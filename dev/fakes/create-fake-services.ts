import type { Services } from '@/services/services'

import type { WasmCardScanner } from './card-scanner/wasm-card-scanner'
import { createFakeAppState, type FakeAppState } from './fake-app-state'
import { createFakeAuthentication, type FakeAuthentication } from './fake-authentication'
import { createFakeBackButton, type FakeBackButton } from './fake-back-button'
import { createFakeClock, type FakeClock } from './fake-clock'
import { createFakeDatePicker, type FakeDatePicker } from './fake-date-picker'
import { createFakeFileStorage, type FakeFileStorage } from './fake-file-storage'
import { createFakeKeyValueStorage, type FakeKeyValueStorage } from './fake-key-value-storage'
import { createFakeNetwork, type FakeNetwork } from './fake-network'
import { createFakeNotifications, type FakeNotifications } from './fake-notifications'
import { createFakeScreenPrivacy, type FakeScreenPrivacy } from './fake-screen-privacy'
import { createFakeSystemSettings, type FakeSystemSettings } from './fake-system-settings'

export interface FakeServices extends Services {
  appState: FakeAppState
  authentication: FakeAuthentication
  backButton: FakeBackButton
  clock: FakeClock
  datePicker: FakeDatePicker
  exportFiles: FakeFileStorage
  imageFiles: FakeFileStorage
  keyValueStorage: FakeKeyValueStorage
  network: FakeNetwork
  notifications: FakeNotifications
  screenPrivacy: FakeScreenPrivacy
  systemSettings: FakeSystemSettings
}

/** The parts that the browser and Node load differently. */
interface FakeServicesOptions {
  cardScanner: WasmCardScanner
}

export function createFakeServices({ cardScanner }: FakeServicesOptions): FakeServices {
  const appState = createFakeAppState()
  const clock = createFakeClock()
  const network = createFakeNetwork()
  return {
    appState,
    authentication: createFakeAuthentication(),
    backButton: createFakeBackButton(),
    cardScanner,
    clock,
    datePicker: createFakeDatePicker(),
    exportFiles: createFakeFileStorage(),
    imageFiles: createFakeFileStorage(),
    keyValueStorage: createFakeKeyValueStorage(),
    network,
    notifications: createFakeNotifications(),
    screenPrivacy: createFakeScreenPrivacy(),
    systemSettings: createFakeSystemSettings(appState),
  }
}
