import type { ZodMiniType } from 'zod/mini'

import type { KeyValueStorage } from '@/services/key-value-storage'

/** Returns null when `key` is missing, is not JSON or does not match `schema`. */
export function readStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: ZodMiniType<Value>,
): Value | null {
  const json = storage.getValue(key)
  if (json === undefined) return null
  try {
    return schema.parse(JSON.parse(json))
  } catch {
    return null
  }
}

export function writeStoredValue(storage: KeyValueStorage, key: string, value: unknown): void {
  storage.setValue(key, JSON.stringify(value))
}
