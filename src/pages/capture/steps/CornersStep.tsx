import { type ReactNode, useEffect, useMemo } from 'react'

import type { DocumentFormat, SideName } from '@/domain/document-format'
import { createSkiaImage } from '@/imaging/skia-image'
import type { SideDraft } from '@/store/capture-draft'

import { CornerEditorStep } from '../corner-editor/CornerEditorStep'
import type { StepProps } from './step-props'
import { useApplyCrop } from './use-apply-crop'

interface CornersStepProps extends StepProps {
  side: SideName
  draft: SideDraft
  lockedFormat?: DocumentFormat
}

/** Opens the corner editor on a side. The photo's Skia image exists only while this is mounted. */
export function CornersStep({
  capture,
  headerProps,
  side,
  draft,
  lockedFormat,
}: CornersStepProps): ReactNode {
  const applyCrop = useApplyCrop(capture, side)
  const photo = useMemo(
    () => ({ rgba: draft.photo, skImage: createSkiaImage(draft.photo) }),
    [draft.photo],
  )
  useEffect(() => () => photo.skImage.dispose(), [photo])

  return (
    <CornerEditorStep
      photo={photo}
      detectedCrop={draft.detectedCrop}
      initialCrop={draft.preview?.crop}
      lockedFormat={lockedFormat}
      isBusy={capture.isRendering}
      onConfirm={applyCrop}
      {...headerProps}
    />
  )
}
