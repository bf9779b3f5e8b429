import type { ReactNode } from 'react'

import type { WalletDocument } from '@/domain/document'
import type { CaptureStep } from '@/store/capture-draft'
import { getConfirmedSide } from '@/store/confirmed-side'

import { BackPromptStep } from './BackPromptStep'
import { CameraStep } from './CameraStep'
import { CornersStep } from './CornersStep'
import { ImportErrorStep } from './ImportErrorStep'
import { ImportingStep } from './ImportingStep'
import { ReviewStep } from './ReviewStep'
import type { StepProps } from './step-props'
import { useSaveSide } from './use-save-side'

interface SideStepProps extends StepProps {
  step: CaptureStep
  /** The document whose side is being replaced or added. Absent for a new document. */
  targetDocument?: WalletDocument
  onSaved(): void
}

/** Shows one of the steps that capture a side. */
export function SideStep({
  step,
  targetDocument,
  onSaved,
  ...stepProps
}: SideStepProps): ReactNode {
  const { isSaving, saveSide } = useSaveSide(onSaved)
  const { capture, headerProps } = stepProps
  const { side } = step
  const { front } = capture.sides
  const draft = capture.sides[side]
  const confirmedDraft = getConfirmedSide(draft)
  const lockedFormat =
    targetDocument?.format ?? (side === 'back' ? front?.preview?.crop.format : undefined)

  switch (step.name) {
    case 'importing':
      return <ImportingStep headerProps={headerProps} />
    case 'importError':
      return <ImportErrorStep {...stepProps} side={side} failure={step.failure} />
    case 'scanner':
      return <CameraStep {...stepProps} side={side} lockedFormat={lockedFormat} />
    case 'corners':
      return (
        draft && (
          <CornersStep {...stepProps} side={side} draft={draft} lockedFormat={lockedFormat} />
        )
      )
    case 'review':
      return (
        confirmedDraft && (
          <ReviewStep
            {...stepProps}
            side={side}
            draft={confirmedDraft}
            isSaving={isSaving}
            onUse={() =>
              targetDocument
                ? saveSide(targetDocument, side, confirmedDraft)
                : capture.acceptSide(side)
            }
          />
        )
      )
    case 'backPrompt':
      return <BackPromptStep {...stepProps} />
  }
}
