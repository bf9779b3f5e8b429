import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useDocumentStore, useRecordError } from '@/store/stores-context'
import { ConfirmSheet } from '@/ui/ConfirmSheet'
import { showToast } from '@/ui/Toast'

import type { DocumentSheetProps } from './document-sheet-props'

export function DeleteSheet({ document, isOpen, onClose }: DocumentSheetProps): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'documentView' })
  const navigation = useNavigation()
  const deleteDocument = useDocumentStore(state => state.deleteDocument)
  const recordError = useRecordError()

  function confirmDeletion(): void {
    onClose()
    try {
      deleteDocument(document.id)
      navigation.goBack()
      showToast('success', t('deleted'))
    } catch (error) {
      recordError('deleteDocument', error)
      showToast('error', t('deleteFailed.title'), t('deleteFailed.message'))
    }
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('confirmDelete.title')}
      message={t('confirmDelete.message')}
      confirmLabel={t('confirmDelete.confirm')}
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  )
}
