import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { WalletDocument } from '@/domain/document'
import type { SideName } from '@/domain/document-format'
import { useReportSaveError } from '@/pages/use-report-save-error'
import { useServices } from '@/services/services-context'
import { type ConfirmedSide, encodeConfirmedSide } from '@/store/confirmed-side'
import { useDocumentStore } from '@/store/stores-context'
import { playSuccessHaptic } from '@/ui/haptics'
import { showToast } from '@/ui/Toast'

interface SideSaver {
  isSaving: boolean
  /** Replaces or adds one side of `document`. On failure it shows an error and changes nothing. */
  saveSide(document: WalletDocument, side: SideName, draft: ConfirmedSide): Promise<void>
}

export function useSaveSide(onSaved: () => void): SideSaver {
  const { t } = useTranslation()
  const { cardScanner } = useServices()
  const updateDocument = useDocumentStore(state => state.updateDocument)
  const reportSaveError = useReportSaveError()
  const [isSaving, setIsSaving] = useState(false)

  return {
    isSaving,
    async saveSide({ id, format }, side, draft) {
      setIsSaving(true)
      try {
        updateDocument(id, {}, { [side]: await encodeConfirmedSide(cardScanner, draft, format) })
        playSuccessHaptic()
        showToast('success', t(`capture.sideSaved.${side}`))
        onSaved()
      } catch (error) {
        reportSaveError('saveSide', error)
        setIsSaving(false)
      }
    },
  }
}
