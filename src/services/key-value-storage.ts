export interface KeyValueStorage {
  getKeys(): string[]
  getValue(key: string): string | undefined
  /** Throws when the disk is full. */
  setValue(key: string, value: string): void
  deleteValue(key: string): void
}
