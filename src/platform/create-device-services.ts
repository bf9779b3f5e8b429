import type { Services } from '@/services/services'

import { createDeviceAds } from './ads'
import { createDeviceAppState } from './app-state'
import { createDeviceAuthentication } from './authentication'
import { createDeviceBackButton } from './back-button'
import { createDeviceBilling } from './billing'
import { createDeviceCamera } from './camera'
import { createDeviceCardScanner } from './card-scanner'
import { createDeviceClock } from './clock'
import { createDeviceDatePicker } from './date-picker'
import { createDeviceExportFiles } from './export-files'
import { createDeviceFileStorage } from './file-storage'
import { createDeviceFontFiles } from './font-files'
import { createDeviceKeyValueStorage } from './key-value-storage'
import { createDeviceNetwork } from './network'
import { createDeviceNotifications } from './notifications'
import { createDevicePhotoPicker } from './photo-picker'
import { createDeviceRegion } from './region'
import { createDeviceScreenPrivacy } from './screen-privacy'
import { createDeviceSharing } from './sharing'
import { createCacheDirectory, createPrivateDirectory } from './storage-directories'
import { createDeviceSystemSettings } from './system-settings'

export function createDeviceServices(): Services {
  const clock = createDeviceClock()
  const network = createDeviceNetwork()
  return {
    ads: createDeviceAds(network),
    appState: createDeviceAppState(),
    authentication: createDeviceAuthentication(),
    backButton: createDeviceBackButton(),
    billing: createDeviceBilling(clock),
    camera: createDeviceCamera(),
    cardScanner: createDeviceCardScanner(),
    clock,
    datePicker: createDeviceDatePicker(),
    exportFiles: createDeviceExportFiles(createCacheDirectory('exports')),
    fontFiles: createDeviceFontFiles(),
    imageFiles: createDeviceFileStorage(createPrivateDirectory('images')),
    keyValueStorage: createDeviceKeyValueStorage(createPrivateDirectory('mmkv')),
    network,
    notifications: createDeviceNotifications(),
    photoPicker: createDevicePhotoPicker(),
    region: createDeviceRegion(),
    screenPrivacy: createDeviceScreenPrivacy(),
    sharing: createDeviceSharing(),
    systemSettings: createDeviceSystemSettings(),
  }
}
