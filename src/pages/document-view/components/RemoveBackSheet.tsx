import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useReportSaveError } from '@/pages/use-report-save-error'
import { useDocumentStore } from '@/store/stores-context'
import { ConfirmSheet } from '@/ui/ConfirmSheet'

import type { DocumentSheetProps } from './document-sheet-props'

export function RemoveBackSheet({ document, isOpen, onClose }: DocumentSheetProps): ReactNode {
  const { t } = useTranslation()
  const updateDocument = useDocumentStore(state => state.updateDocument)
  const reportSaveError = useReportSaveError()

  function removeBack(): void {
    onClose()
    try {
      updateDocument(document.id, {}, { back: null })
    } catch (error) {
      reportSaveError('removeBack', error)
    }
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('documentView.confirmRemoveBack.title')}
      message={t('documentView.confirmRemoveBack.message')}
      confirmLabel={t('documentView.confirmRemoveBack.confirm')}
      onConfirm={removeBack}
      onCancel={onClose}
    />
  )
}
