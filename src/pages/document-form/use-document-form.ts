import { zodResolver } from '@hookform/resolvers/zod'
import { useForm, type UseFormReturn } from 'react-hook-form'
import * as z from 'zod/mini'

import { type DocumentDetails, documentDetailsSchema, type DocumentType } from '@/domain/document'
import { normalizeDetails } from '@/domain/normalize-details'
import { i18n } from '@/localization/i18n'

export type DocumentFormApi = UseFormReturn<DocumentDetails>

const formSchema = z.pipe(z.transform(normalizeDetails), documentDetailsSchema)

function getDefaultTitle(type: DocumentType): string {
  return i18n.t(`documentForm.types.${type}`)
}

/** The parent of `DocumentForm` holds the result, so that typed text outlives the form's screen. */
export function useDocumentForm({
  type,
  title = getDefaultTitle(type),
  holderName = null,
  number = null,
  issueCountry = null,
  expiryDate = null,
  notes = null,
}: Partial<DocumentDetails> & Pick<DocumentDetails, 'type'>): DocumentFormApi {
  return useForm<DocumentDetails>({
    defaultValues: { type, title, holderName, number, issueCountry, expiryDate, notes },
    resolver: zodResolver(formSchema),
    mode: 'onChange',
  })
}

/** Sets the type. The title follows it, unless the user has written their own. */
export function setDocumentType(form: DocumentFormApi, type: DocumentType): void {
  const { title, type: previousType } = form.getValues()
  const hasCustomTitle = title.trim() !== '' && title !== getDefaultTitle(previousType)
  form.setValue('type', type, { shouldDirty: true })
  if (hasCustomTitle) return
  form.setValue('title', getDefaultTitle(type), { shouldDirty: true })
  form.clearErrors('title')
}
