import type { Services } from '@/services/services'

import { createDeviceAppState } from './app-state'
import { createDeviceAuthentication } from './authentication'
import { createDeviceBackButton } from './back-button'
import { createDeviceCardScanner } from './card-scanner'
import { createDeviceClock } from './clock'
import { createDeviceDatePicker } from './date-picker'
import { createDeviceFileStorage } from './file-storage'
import { createDeviceKeyValueStorage } from './key-value-storage'
import { createDeviceNetwork } from './network'
import { createDeviceNotifications } from './notifications'
import { createDeviceScreenPrivacy } from './screen-privacy'
import { createCacheDirectory, createPrivateDirectory } from './storage-directories'
import { createDeviceSystemSettings } from './system-settings'

export function createDeviceServices(): Services {
  return {
    appState: createDeviceAppState(),
    authentication: createDeviceAuthentication(),
    backButton: createDeviceBackButton(),
    cardScanner: createDeviceCardScanner(),
    clock: createDeviceClock(),
    datePicker: createDeviceDatePicker(),
    exportFiles: createDeviceFileStorage(createCacheDirectory('exports')),
    imageFiles: createDeviceFileStorage(createPrivateDirectory('images')),
    keyValueStorage: createDeviceKeyValueStorage(createPrivateDirectory('mmkv')),
    network: createDeviceNetwork(),
    notifications: createDeviceNotifications(),
    screenPrivacy: createDeviceScreenPrivacy(),
    systemSettings: createDeviceSystemSettings(),
  }
}
