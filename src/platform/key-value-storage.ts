import type { Directory } from 'expo-file-system'
import { createMMKV } from 'react-native-mmkv'

import type { KeyValueStorage } from '@/services/key-value-storage'

export function createDeviceKeyValueStorage(directory: Directory): KeyValueStorage {
  const mmkv = createMMKV({
    id: 'wallet',
    path: decodeURIComponent(directory.uri.replace('file://', '')),
    recoveryStrategy: 'recover-on-error',
  })
  return {
    getKeys: () => mmkv.getAllKeys(),
    getValue: key => mmkv.getString(key),
    setValue: (key, value) => mmkv.set(key, value),
    deleteValue(key) {
      // Unlike `set`, `remove` reports a failed write only through its return value.
      if (mmkv.contains(key) && !mmkv.remove(key)) throw new Error(`MMKV did not remove key ${key}`)
    },
  }
}
