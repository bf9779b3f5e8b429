import { createStore, type StoreApi } from 'zustand/vanilla'

import { shouldLockOnReturn } from '@/domain/lock'
import type { AppStatus } from '@/services/app-state'
import type { AuthenticationResult } from '@/services/authentication'
import type { Services } from '@/services/services'

export interface LockState {
  isLocked: boolean
  isAuthenticating: boolean
  /** Not stored, because a cold start always locks. */
  lastBackgroundAt: Date | null
  handleAppStatusChange(status: AppStatus): void
  /** Shows the system prompt and unlocks on success. A call during a prompt is cancelled. */
  authenticateUser(promptMessage: string): Promise<AuthenticationResult>
}

export function createLockStore(
  { authentication, clock }: Pick<Services, 'authentication' | 'clock'>,
  isLockEnabled: () => boolean,
): StoreApi<LockState> {
  return createStore<LockState>((set, get) => ({
    isLocked: isLockEnabled(),
    isAuthenticating: false,
    lastBackgroundAt: null,

    handleAppStatusChange(status) {
      const { lastBackgroundAt, isLocked } = get()
      if (status === 'background' && lastBackgroundAt === null) {
        set({ lastBackgroundAt: clock.getNow() })
      } else if (status === 'active' && lastBackgroundAt !== null) {
        const hasTimedOut = isLockEnabled() && shouldLockOnReturn(lastBackgroundAt, clock.getNow())
        set({ isLocked: isLocked || hasTimedOut, lastBackgroundAt: null })
      }
    },

    async authenticateUser(promptMessage) {
      if (get().isAuthenticating) return 'cancelled'
      set({ isAuthenticating: true })
      const result = await authentication
        .authenticateUser(promptMessage)
        .catch(() => 'failed' as const)
      set({ isAuthenticating: false })
      // Removing the phone's passcode requires that passcode, so `unavailable` implies the owner.
      // Android's passcode screen backgrounds the app, and that time must not lock it again.
      if (result === 'success' || result === 'unavailable')
        set({ isLocked: false, lastBackgroundAt: null })
      return result
    },
  }))
}
