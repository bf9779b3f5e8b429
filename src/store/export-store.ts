import { randomUUID } from 'expo-crypto'
import * as z from 'zod/mini'
import { createStore, type StoreApi } from 'zustand/vanilla'

import type { Services } from '@/services/services'
import type { ExportMimeType } from '@/services/sharing'

import { readStoredValue, writeStoredValue } from './stored-value'

const EXPORTS_KEY = 'exports'

const exportRecordSchema = z.object({
  id: z.string(),
  documentId: z.string(),
  /** When the share sheet last opened or closed, in milliseconds since the epoch. */
  sharedAtMs: z.number(),
})

export type ExportRecord = z.infer<typeof exportRecordSchema>

export interface ExportFile {
  fileName: string
  mimeType: ExportMimeType
  bytes: Uint8Array
}

export interface ExportState {
  /** The exports that another app may still read. `startExportCleanup` deletes all others. */
  records: readonly ExportRecord[]
  /** The export that the share sheet is showing. */
  openExportId: string | null
  /** Writes `file`, opens the share sheet and records the export. */
  shareExport(documentId: string, file: ExportFile): Promise<void>
  /**
   * Removes the records, unless a receiver can still read the files. Call it when no sheet can be
   * open: on iOS, cancelling an action such as Mail resolves `shareFile` and leaves the sheet open.
   */
  releaseExports(): void
  setRecords(records: readonly ExportRecord[]): void
}

export function createExportStore({
  clock,
  exportFiles,
  keyValueStorage,
  sharing,
}: Pick<Services, 'clock' | 'exportFiles' | 'keyValueStorage' | 'sharing'>): StoreApi<ExportState> {
  return createStore<ExportState>((set, get) => {
    function saveRecord(id: string, documentId: string): void {
      const otherRecords = get().records.filter(record => record.id !== id)
      get().setRecords([...otherRecords, { id, documentId, sharedAtMs: clock.getNow().getTime() }])
    }

    return {
      records: readStoredValue(keyValueStorage, EXPORTS_KEY, z.array(exportRecordSchema)) ?? [],
      openExportId: null,

      async shareExport(documentId, { fileName, mimeType, bytes }) {
        const id = randomUUID()
        set({ openExportId: id })
        try {
          const fileUri = exportFiles.writeExport(id, fileName, bytes)
          // Saved before the sheet opens too, because the system may end the app while it is open.
          saveRecord(id, documentId)
          await sharing.shareFile(fileUri, mimeType)
          saveRecord(id, documentId)
        } finally {
          set({ openExportId: null })
        }
      },

      releaseExports() {
        if (!sharing.canReceiverReadLater()) get().setRecords([])
      },

      setRecords(records) {
        try {
          writeStoredValue(keyValueStorage, EXPORTS_KEY, records)
        } catch {
          // The only consequence is that the next launch deletes an unrecorded export early.
        }
        set({ records })
      },
    }
  })
}
