import type { ReactNode } from 'react'

import type { DocumentFormat, SideName } from '@/domain/document-format'
import type { SideDraft } from '@/store/capture-draft'

import { CornerEditorStep } from '../corner-editor/CornerEditorStep'
import type { StepProps } from './step-props'
import { useApplyCrop } from './use-apply-crop'

interface CornersStepProps extends StepProps {
  side: SideName
  draft: SideDraft
  lockedFormat?: DocumentFormat
}

export function CornersStep({
  capture,
  headerProps,
  side,
  draft,
  lockedFormat,
}: CornersStepProps): ReactNode {
  const applyCrop = useApplyCrop(capture, side)
  return (
    <CornerEditorStep
      photo={draft.photo}
      detectedCrop={draft.detectedCrop}
      initialCrop={draft.preview?.crop}
      lockedFormat={lockedFormat}
      isBusy={capture.isRendering}
      onConfirm={applyCrop}
      {...headerProps}
    />
  )
}
