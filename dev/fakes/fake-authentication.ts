import { createStore } from 'zustand/vanilla'

import type { Authentication, AuthenticationResult } from '@/services/authentication'

import type { Fake } from './fake'

interface FakeAuthenticationState {
  hasPasscode: boolean
  promptCount: number
  /** Set while the system prompt is showing. */
  prompt: { message: string; resolve(result: AuthenticationResult): void } | null
}

export type FakeAuthentication = Fake<Authentication, FakeAuthenticationState>

export function createFakeAuthentication(): FakeAuthentication {
  const state = createStore<FakeAuthenticationState>(() => ({
    hasPasscode: true,
    promptCount: 0,
    prompt: null,
  }))
  return {
    state,
    async authenticateUser(message) {
      const { hasPasscode, promptCount } = state.getState()
      if (!hasPasscode) return 'unavailable'
      const result = await new Promise<AuthenticationResult>(resolve =>
        state.setState({ prompt: { message, resolve }, promptCount: promptCount + 1 }),
      )
      state.setState({ prompt: null })
      return result
    },
  }
}
