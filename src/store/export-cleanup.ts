import { millisecondsInMinute } from 'date-fns/constants'

import { subscribeToForeground } from '@/services/app-state'
import type { Services } from '@/services/services'
import { combineSubscriptions, type Unsubscribe } from '@/services/unsubscribe'

import type { Stores } from './create-stores'
import type { ExportRecord } from './export-store'

const EXPORT_RETENTION_MS = 10 * millisecondsInMinute

/** The age is an absolute value, so that setting the clock back cannot retain a file for long. */
function getRemainingMs({ sharedAtMs }: ExportRecord, now: Date): number {
  return EXPORT_RETENTION_MS - Math.abs(now.getTime() - sharedAtMs)
}

/**
 * Deletes each export that is neither open nor recorded. A record lasts for `EXPORT_RETENTION_MS`,
 * or until its document is deleted.
 */
export function startExportCleanup(
  { appState, clock, exportFiles }: Services,
  { diagnosticsStore, documentStore, exportStore }: Stores,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined

  function deleteStaleExports(): void {
    const now = clock.getNow()
    const { records, openExportId, setRecords } = exportStore.getState()
    const documentIds = documentStore.getState().documents.map(({ id }) => id)
    const retainedRecords = records.filter(
      record => documentIds.includes(record.documentId) && getRemainingMs(record, now) > 0,
    )

    clearTimeout(timer)
    if (retainedRecords.length > 0) {
      const delayMs = Math.min(...retainedRecords.map(record => getRemainingMs(record, now)))
      timer = setTimeout(runCleanup, delayMs)
    }

    const retainedIds = [openExportId, ...retainedRecords.map(({ id }) => id)]
    for (const id of exportFiles.listExportIds()) {
      if (!retainedIds.includes(id)) exportFiles.deleteExport(id)
    }
    if (retainedRecords.length < records.length) setRecords(retainedRecords)
  }

  function runCleanup(): void {
    try {
      deleteStaleExports()
    } catch (error) {
      diagnosticsStore.getState().recordError('deleteStaleExports', error)
    }
  }

  runCleanup()
  return combineSubscriptions(
    documentStore.subscribe(runCleanup),
    exportStore.subscribe(runCleanup),
    subscribeToForeground(appState, runCleanup),
    () => clearTimeout(timer),
  )
}
