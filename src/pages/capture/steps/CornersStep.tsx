import { type ReactNode, useEffect, useMemo } from 'react'

import type { DocumentFormat, SideName } from '@/domain/document-format'
import { createSkiaImage } from '@/imaging/skia-image'
import type { WorkingImage } from '@/imaging/working-image'
import type { RgbaImage } from '@/services/card-scanner'
import type { SideDraft } from '@/store/capture-draft'

import { CornerEditorStep } from '../corner-editor/CornerEditorStep'
import type { StepProps } from './step-props'
import { useApplyCrop } from './use-apply-crop'

/** A Skia canvas still draws its queued frames after it unmounts. */
const DISPOSE_DELAY_MS = 1000

/** Adds a Skia image to `rgba` for as long as the component is mounted. */
function useWorkingImage(rgba: RgbaImage): WorkingImage {
  const image = useMemo(() => ({ rgba, skImage: createSkiaImage(rgba) }), [rgba])
  useEffect(() => {
    return () => void setTimeout(() => image.skImage.dispose(), DISPOSE_DELAY_MS)
  }, [image])
  return image
}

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
  const photo = useWorkingImage(draft.photo)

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
