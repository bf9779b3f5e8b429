import { useEffect, useRef } from 'react'
import { useFormState } from 'react-hook-form'

import type { DocumentDetails } from '@/domain/document'
import { useReportSaveError } from '@/pages/use-report-save-error'
import { playSuccessHaptic } from '@/ui/haptics'

import type { DocumentFormApi } from './use-document-form'

interface FormSubmission {
  isSubmitting: boolean
  /** Validates and saves. A call is ignored until the previous one's result has rendered. */
  submitForm(): void
}

export function useFormSubmission(
  form: DocumentFormApi,
  onSubmit: (details: DocumentDetails) => Promise<void>,
): FormSubmission {
  const reportSaveError = useReportSaveError()
  const { isSubmitting, submitCount } = useFormState({ control: form.control })
  // A second tap can arrive before `isSubmitting` has disabled the button.
  const isPendingRef = useRef(false)

  useEffect(() => {
    isPendingRef.current = false
  }, [submitCount])

  async function saveDetails(details: DocumentDetails): Promise<void> {
    try {
      await onSubmit(details)
      playSuccessHaptic()
    } catch (error) {
      reportSaveError('saveDocument', error)
    }
  }

  function submitForm(): void {
    if (isPendingRef.current) return
    isPendingRef.current = true
    void form.handleSubmit(saveDetails)()
  }

  return { isSubmitting, submitForm }
}
