import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { SideName } from '@/domain/document-format'
import { CaptureSourceSheet } from '@/pages/components/CaptureSourceSheet'
import type { CaptureSource, RootNavigation } from '@/route-types'

import type { DocumentSheetProps } from './document-sheet-props'

/** Starts the capture that replaces `side`, or adds it when the document has no back. */
export function ScanSideSheet({
  document,
  isOpen,
  onClose,
  side,
}: DocumentSheetProps & { side: SideName }): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation<RootNavigation>()
  const title = document[side]
    ? t(`documentView.actions.rescan.${side}`)
    : t('documentView.actions.addBack')

  function startCapture(source: CaptureSource): void {
    onClose()
    navigation.navigate('Capture', { source, target: { documentId: document.id, side } })
  }

  return (
    <CaptureSourceSheet isOpen={isOpen} title={title} onSelect={startCapture} onClose={onClose} />
  )
}
