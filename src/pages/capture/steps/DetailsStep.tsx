import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { type DocumentDetails, getFormatForType } from '@/domain/document'
import type { SideName } from '@/domain/document-format'
import { DocumentLimitError } from '@/domain/document-limit'
import type { SidePreview } from '@/pages/document-form/components/SidePreviews'
import { DocumentForm } from '@/pages/document-form/DocumentForm'
import type { DocumentFormApi } from '@/pages/document-form/use-document-form'
import { useRequirePro } from '@/pages/paywall/use-require-pro'
import { useReportSaveError } from '@/pages/use-report-save-error'
import { useServices } from '@/services/services-context'
import { type ConfirmedSide, encodeConfirmedSide } from '@/store/confirmed-side'
import { useDocumentStore } from '@/store/stores-context'

interface DetailsStepProps {
  form: DocumentFormApi
  front: ConfirmedSide
  back: ConfirmedSide | null
  onBack(): void
  onSaved(documentId: string): void
}

export function DetailsStep({ form, front, back, onBack, onSaved }: DetailsStepProps): ReactNode {
  const { t } = useTranslation()
  const { cardScanner } = useServices()
  const createDocument = useDocumentStore(state => state.createDocument)
  const requirePro = useRequirePro()
  const reportSaveError = useReportSaveError()
  const format = getFormatForType(useWatch({ control: form.control, name: 'type' }))

  async function saveDocument(details: DocumentDetails): Promise<void> {
    const [encodedFront, encodedBack] = await Promise.all([
      encodeConfirmedSide(cardScanner, front, format),
      back && encodeConfirmedSide(cardScanner, back, format),
    ])
    onSaved(createDocument(details, { front: encodedFront, back: encodedBack }).id)
  }

  async function submitDetails(details: DocumentDetails): Promise<void> {
    try {
      await saveDocument(details)
    } catch (error) {
      if (!(error instanceof DocumentLimitError)) throw error
      requirePro('documentLimit', () =>
        saveDocument(details).catch(saveError => reportSaveError('saveDocument', saveError)),
      )
    }
  }

  function createThumbnail(name: SideName, { preview, variant }: ConfirmedSide): SidePreview {
    return { name, uri: preview.uris[variant], layout: { ...preview.crop, format } }
  }

  return (
    <DocumentForm
      form={form}
      title={t('capture.detailsTitle')}
      sides={[createThumbnail('front', front), ...(back ? [createThumbnail('back', back)] : [])]}
      onSubmit={submitDetails}
      onBack={onBack}
    />
  )
}
