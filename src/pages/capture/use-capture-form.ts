import { useEffect } from 'react'

import { type DocumentType, getFormatForType } from '@/domain/document'
import type { DocumentFormat } from '@/domain/document-format'
import {
  type DocumentFormApi,
  setDocumentType,
  useDocumentForm,
} from '@/pages/document-form/use-document-form'

const DEFAULT_TYPES: Record<DocumentFormat, DocumentType> = { ID1: 'id_card', ID3: 'passport' }

/** Returns the details form. Its type follows the format in which the front was captured. */
export function useCaptureForm(frontFormat: DocumentFormat | undefined): DocumentFormApi {
  const form = useDocumentForm({ type: DEFAULT_TYPES.ID1 })
  useEffect(() => {
    if (frontFormat && frontFormat !== getFormatForType(form.getValues('type'))) {
      setDocumentType(form, DEFAULT_TYPES[frontFormat])
    }
  }, [form, frontFormat])
  return form
}
