import { createStore } from 'zustand/vanilla'

import type { KeyValueStorage } from '@/services/key-value-storage'

import type { Fake } from './fake'

interface FakeKeyValueStorageState {
  values: Map<string, string>
  isDiskFull: boolean
}

export type FakeKeyValueStorage = Fake<KeyValueStorage, FakeKeyValueStorageState>

export function createFakeKeyValueStorage(): FakeKeyValueStorage {
  const state = createStore<FakeKeyValueStorageState>(() => ({
    values: new Map(),
    isDiskFull: false,
  }))
  return {
    state,
    getKeys: () => [...state.getState().values.keys()],
    getValue: key => state.getState().values.get(key),
    setValue(key, value) {
      const { values, isDiskFull } = state.getState()
      if (isDiskFull) throw new Error(`Failed to set value for key "${key}"`)
      state.setState({ values: values.set(key, value) })
    },
    deleteValue(key) {
      const { values } = state.getState()
      values.delete(key)
      state.setState({ values })
    },
  }
}
