import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture'
import { Platform } from 'react-native'

import type { ScreenPrivacy } from '@/services/screen-privacy'

const MAX_BLUR_INTENSITY = 1

function setAppSwitcherBlur(isEnabled: boolean): Promise<void> {
  return isEnabled
    ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : disableAppSwitcherProtectionAsync()
}

/** Android blanks the app switcher through FLAG_SECURE, which also blocks screenshots. */
function setSecureWindowFlag(isEnabled: boolean): Promise<void> {
  return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync()
}

export function createDeviceScreenPrivacy(): ScreenPrivacy {
  return { setProtectionEnabled: Platform.OS === 'ios' ? setAppSwitcherBlur : setSecureWindowFlag }
}
