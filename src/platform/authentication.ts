import {
  authenticateAsync,
  getEnrolledLevelAsync,
  type LocalAuthenticationError,
  SecurityLevel,
} from 'expo-local-authentication'

import type { Authentication } from '@/services/authentication'

const CANCELLATION_ERRORS: LocalAuthenticationError[] = [
  'user_cancel',
  'system_cancel',
  'app_cancel',
]

export function createDeviceAuthentication(): Authentication {
  return {
    async authenticateUser(promptMessage) {
      if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable'
      const result = await authenticateAsync({ promptMessage, requireConfirmation: false })
      if (result.success) return 'success'
      return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed'
    },
  }
}
