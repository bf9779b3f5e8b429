import { useTranslation } from 'react-i18next'

import type { DocumentCrop, SideName } from '@/domain/document-format'
import type { CaptureState } from '@/store/capture-store'
import { useRecordError } from '@/store/stores-context'
import { showToast } from '@/ui/Toast'

/** Returns a function that applies a crop to `side`, and tells the user when that fails. */
export function useApplyCrop(capture: CaptureState, side: SideName): (crop: DocumentCrop) => void {
  const { t } = useTranslation()
  const recordError = useRecordError()
  return crop =>
    capture.applyCrop(side, crop).catch(error => {
      recordError('applyCrop', error)
      showToast('error', t('capture.cropFailed.title'), t('capture.cropFailed.message'))
    })
}
