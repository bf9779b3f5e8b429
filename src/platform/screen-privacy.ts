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
async function setSecureWindowFlag(isEnabled: boolean): Promise<void> {
  // The library ignores a repeated `preventScreenCaptureAsync`, although a recreated activity has
  // a new window without the flag.
  await allowScreenCaptureAsync()
  if (isEnabled) await preventScreenCaptureAsync()
}

export function createDeviceScreenPrivacy(): ScreenPrivacy {
  return { setProtectionEnabled: Platform.OS === 'ios' ? setAppSwitcherBlur : setSecureWindowFlag }
}
