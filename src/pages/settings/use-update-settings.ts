import type { Settings } from '@/domain/settings'
import { useReportSaveError } from '@/pages/use-report-save-error'
import { useSettingsStore } from '@/store/stores-context'

/** Returns a function that saves `changes`, or tells the user that it could not. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const updateSettings = useSettingsStore(state => state.updateSettings)
  const reportSaveError = useReportSaveError()
  return changes => {
    try {
      updateSettings(changes)
    } catch (error) {
      reportSaveError('updateSettings', error)
    }
  }
}
