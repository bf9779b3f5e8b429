import { createStore, type StoreApi } from 'zustand/vanilla'

import type { Services } from '@/services/services'

const MAX_ENTRY_COUNT = 20

/** Holds no error message, because a message can quote a field value or a file path. */
interface DiagnosticEntry {
  time: Date
  operation: string
  errorName: string
}

export interface DiagnosticsState {
  /** The errors since launch, most recent first. They are kept in memory only. */
  entries: readonly DiagnosticEntry[]
  /** `operation` is a constant, such as the name of the function that failed. */
  recordError(operation: string, error: unknown): void
}

export function createDiagnosticsStore({
  clock,
}: Pick<Services, 'clock'>): StoreApi<DiagnosticsState> {
  return createStore<DiagnosticsState>(set => ({
    entries: [],

    recordError(operation, error) {
      const errorName = error instanceof Error ? error.name : typeof error
      const entry = { time: clock.getNow(), operation, errorName }
      set(({ entries }) => ({ entries: [entry, ...entries].slice(0, MAX_ENTRY_COUNT) }))
    },
  }))
}
