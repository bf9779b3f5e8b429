import type { FontFiles } from '@/services/font-files'
import type { Services } from '@/services/services'

import type { WasmCardScanner } from './card-scanner/wasm-card-scanner'
import { createFakeAds, type FakeAds } from './fake-ads'
import { createFakeAppState, type FakeAppState } from './fake-app-state'
import { createFakeAuthentication, type FakeAuthentication } from './fake-authentication'
import { createFakeBackButton, type FakeBackButton } from './fake-back-button'
import { createFakeBilling, type FakeBilling } from './fake-billing'
import { type CameraHost, createFakeCamera, type FakeCamera } from './fake-camera'
import { createFakeClock, type FakeClock } from './fake-clock'
import { createFakeDatePicker, type FakeDatePicker } from './fake-date-picker'
import { createFakeExportFiles, type FakeExportFiles } from './fake-export-files'
import { createFakeFileStorage, type FakeFileStorage } from './fake-file-storage'
import { createFakeKeyValueStorage, type FakeKeyValueStorage } from './fake-key-value-storage'
import { createFakeNetwork, type FakeNetwork } from './fake-network'
import { createFakeNotifications, type FakeNotifications } from './fake-notifications'
import { createFakePhotoPicker, type FakePhotoPicker, type PhotoCodec } from './fake-photo-picker'
import { createFakeRegion, type FakeRegion } from './fake-region'
import { createFakeScreenPrivacy, type FakeScreenPrivacy } from './fake-screen-privacy'
import { createFakeSharing, type FakeSharing } from './fake-sharing'
import { createFakeSystemSettings, type FakeSystemSettings } from './fake-system-settings'

export interface FakeServices extends Services {
  ads: FakeAds
  appState: FakeAppState
  authentication: FakeAuthentication
  backButton: FakeBackButton
  billing: FakeBilling
  camera: FakeCamera
  clock: FakeClock
  datePicker: FakeDatePicker
  exportFiles: FakeExportFiles
  imageFiles: FakeFileStorage
  keyValueStorage: FakeKeyValueStorage
  network: FakeNetwork
  notifications: FakeNotifications
  photoPicker: FakePhotoPicker
  region: FakeRegion
  screenPrivacy: FakeScreenPrivacy
  sharing: FakeSharing
  systemSettings: FakeSystemSettings
}

/** The parts that the browser and Node load differently. */
interface FakeServicesOptions {
  cameraHost: CameraHost
  cardScanner: WasmCardScanner
  fontFiles: FontFiles
  photoCodec: PhotoCodec
}

export function createFakeServices({
  cameraHost,
  cardScanner,
  fontFiles,
  photoCodec,
}: FakeServicesOptions): FakeServices {
  const appState = createFakeAppState()
  const clock = createFakeClock()
  const exportFiles = createFakeExportFiles()
  const network = createFakeNetwork()
  return {
    ads: createFakeAds(network),
    appState,
    authentication: createFakeAuthentication(),
    backButton: createFakeBackButton(),
    billing: createFakeBilling({ clock, network }, appState),
    camera: createFakeCamera(cardScanner, cameraHost),
    cardScanner,
    clock,
    datePicker: createFakeDatePicker(),
    exportFiles,
    fontFiles,
    imageFiles: createFakeFileStorage(),
    keyValueStorage: createFakeKeyValueStorage(),
    network,
    notifications: createFakeNotifications(),
    photoPicker: createFakePhotoPicker(photoCodec),
    region: createFakeRegion(),
    screenPrivacy: createFakeScreenPrivacy(),
    sharing: createFakeSharing(exportFiles),
    systemSettings: createFakeSystemSettings(appState),
  }
}
