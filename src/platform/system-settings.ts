import { Linking, Platform } from 'react-native'

import type { SystemSettings } from '@/services/system-settings'

const SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions'

export function createDeviceSystemSettings(): SystemSettings {
  return {
    openAppSettings: () => Linking.openSettings(),
    openSubscriptionSettings: () => Linking.openURL(SUBSCRIPTIONS_URL),
  }
}
