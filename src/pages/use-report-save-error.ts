import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'

import { useRecordError } from '@/store/stores-context'
import { showToast } from '@/ui/Toast'

/** Returns a function that records a failed write and tells the user. */
export function useReportSaveError(): (operation: string, error: unknown) => void {
  const { t } = useTranslation()
  const recordError = useRecordError()
  return useCallback(
    (operation, error) => {
      recordError(operation, error)
      showToast('error', t('common.saveFailed.title'), t('common.saveFailed.message'))
    },
    [recordError, t],
  )
}
