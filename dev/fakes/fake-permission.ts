import { createStore } from 'zustand/vanilla'

import type { Permission, PermissionStatus } from '@/services/permission'

import type { Fake } from './fake'

interface FakePermissionState {
  status: PermissionStatus
  /** Set while the system prompt is showing. */
  answerPrompt: ((status: PermissionStatus) => void) | null
}

export type FakePermission = Fake<Permission, FakePermissionState>

export function createFakePermission(initialStatus: PermissionStatus): FakePermission {
  const state = createStore<FakePermissionState>(() => ({
    status: initialStatus,
    answerPrompt: null,
  }))
  return {
    state,
    getPermissionStatus: async () => state.getState().status,
    async requestPermission() {
      if (state.getState().status === 'requestable') {
        const status = await new Promise<PermissionStatus>(answerPrompt =>
          state.setState({ answerPrompt }),
        )
        state.setState({ status, answerPrompt: null })
      }
      return state.getState().status
    },
  }
}
