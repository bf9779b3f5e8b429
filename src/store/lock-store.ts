import { createStore, type StoreApi } from 'zustand/vanilla'

import { shouldLockOnReturn } from '@/domain/lock'
import type { Settings } from '@/domain/settings'
import type { AppStatus } from '@/services/app-state'
import type { AuthenticationResult } from '@/services/authentication'
import type { Services } from '@/services/services'

import type { EntitlementState } from './entitlement-store'

export interface LockState {
  isLocked: boolean
  isAuthenticating: boolean
  hasAuthenticationFailed: boolean
  /** True from locking until the first prompt, so that the prompt starts once and never loops. */
  shouldPrompt: boolean
  /** Not stored, because a cold start always locks. */
  lastBackgroundAt: Date | null
  handleAppStatusChange(status: AppStatus): void
  /** Shows the system prompt and unlocks on success. A call during a prompt is cancelled. */
  authenticateUser(promptMessage: string): Promise<AuthenticationResult>
}

/**
 * The lock needs Pro. After a lapse that the store has not confirmed, it holds until the owner has
 * seen the notice; otherwise anyone could bypass it by setting the clock ahead while offline.
 */
export function isLockActive(
  { lockEnabled }: Settings,
  { isPro, hasProEnded, entitlement }: EntitlementState,
): boolean {
  const isLapseUnconfirmed = hasProEnded && entitlement.isPro
  return lockEnabled && (isPro || isLapseUnconfirmed)
}

export function createLockStore(
  { authentication, clock }: Pick<Services, 'authentication' | 'clock'>,
  isLockEnabled: () => boolean,
): StoreApi<LockState> {
  return createStore<LockState>((set, get) => ({
    isLocked: isLockEnabled(),
    isAuthenticating: false,
    hasAuthenticationFailed: false,
    shouldPrompt: isLockEnabled(),
    lastBackgroundAt: null,

    handleAppStatusChange(status) {
      const { lastBackgroundAt, isAuthenticating } = get()
      if (status === 'background' && lastBackgroundAt === null) {
        set({ lastBackgroundAt: clock.getNow() })
      } else if (status === 'active' && lastBackgroundAt !== null) {
        const hasTimedOut = isLockEnabled() && shouldLockOnReturn(lastBackgroundAt, clock.getNow())
        if (hasTimedOut) set({ isLocked: true, shouldPrompt: !isAuthenticating })
        set({ lastBackgroundAt: null })
      }
    },

    async authenticateUser(promptMessage) {
      if (get().isAuthenticating) return 'cancelled'
      set({ isAuthenticating: true, hasAuthenticationFailed: false, shouldPrompt: false })
      const result = await authentication
        .authenticateUser(promptMessage)
        .catch(() => 'failed' as const)
      set({ isAuthenticating: false, hasAuthenticationFailed: result === 'failed' })
      // Removing the phone's passcode requires that passcode, so `unavailable` implies the owner.
      // Android's passcode screen backgrounds the app, and that time must not lock it again.
      if (result === 'success' || result === 'unavailable')
        set({ isLocked: false, lastBackgroundAt: null })
      return result
    },
  }))
}
