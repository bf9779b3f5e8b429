import type { ReactNode } from 'react'

import type { DocumentFormat, SideName } from '@/domain/document-format'
import { getConfirmedSide } from '@/store/confirmed-side'

import { ScannerStep } from '../scanner/ScannerStep'
import type { StepProps } from './step-props'

interface CameraStepProps extends StepProps {
  side: SideName
  lockedFormat?: DocumentFormat
}

export function CameraStep({
  capture,
  headerProps,
  side,
  lockedFormat,
}: CameraStepProps): ReactNode {
  const front = side === 'back' ? getConfirmedSide(capture.sides.front) : null
  const isRetake = capture.steps.some(step => step.side === side && step.name === 'review')

  return (
    <ScannerStep
      {...headerProps}
      side={side}
      lockedFormat={lockedFormat}
      previousSide={front && { photo: front.photo, crop: front.preview.crop }}
      shouldWaitForTurn={front?.source === 'camera' && !isRetake}
      onCapture={capturedPhoto => void capture.addCameraPhoto(side, capturedPhoto)}
      onImport={() => void capture.importPhoto(side)}
      onSkip={front ? capture.skipBackSide : undefined}
    />
  )
}
