import { shareAsync } from 'expo-sharing'
import { Platform } from 'react-native'

import type { Sharing } from '@/services/sharing'

export function createDeviceSharing(): Sharing {
  return {
    canReceiverReadLater: () => Platform.OS === 'android',
    shareFile: (fileUri, mimeType) => shareAsync(fileUri, { mimeType }),
  }
}
