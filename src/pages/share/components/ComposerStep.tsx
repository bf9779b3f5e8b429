import { type ReactNode, useMemo } from 'react'
import Animated, { FadeIn } from 'react-native-reanimated'

import type { WalletDocument } from '@/domain/document'
import { useToday } from '@/pages/use-today'
import { ANIMATION_DURATIONS_MS } from '@/theme/dimensions'

import { RedactionStep } from '../redaction/RedactionStep'
import { useShareJob } from '../share-job-context'
import type { ShareSteps } from '../use-share-steps'
import type { LoadedSide } from '../use-source-sides'
import { useStampedSides } from '../use-stamped-sides'
import { FormatStep } from './FormatStep'
import { PreviewStep } from './PreviewStep'
import { PurposeStep } from './PurposeStep'
import { RenderFailure } from './RenderFailure'

const STEP_ANIMATION = FadeIn.duration(ANIMATION_DURATIONS_MS.short)

interface ComposerStepProps {
  document: WalletDocument
  sides: readonly LoadedSide[]
  steps: ShareSteps
}

/** Shows the current step. It holds the stamped sides, so that the preview's are the exported ones. */
export function ComposerStep({ document, sides, steps }: ComposerStepProps): ReactNode {
  const { step, stepNumber, setStep, goToNextStep: onContinue, closeScreen } = steps
  const stampDate = useToday()
  const purpose = useShareJob(job => job.purpose)
  const isBackIncluded = useShareJob(job => job.isBackIncluded)
  const sideNames = sides.map(side => side.name)
  const includedSides = useMemo(
    () => sides.filter(side => side.name === 'front' || isBackIncluded),
    [isBackIncluded, sides],
  )
  const { stampedSides, hasFailed, retryRendering } = useStampedSides(
    includedSides,
    stampDate,
    step === 'preview' || step === 'format',
  )

  function renderStep(): ReactNode {
    if (step === 'purpose' || purpose === null) {
      return <PurposeStep document={document} sideNames={sideNames} onContinue={onContinue} />
    }
    const side = sides.find(({ name }) => name === step)
    if (side) {
      return (
        <RedactionStep
          side={side}
          sideNames={sideNames}
          onSideChange={setStep}
          onContinue={onContinue}
        />
      )
    }
    if (hasFailed) return <RenderFailure onRetry={retryRendering} />
    if (step === 'preview') {
      return (
        <PreviewStep sides={includedSides} stampedSides={stampedSides} onContinue={onContinue} />
      )
    }
    const copy = { documentId: document.id, purpose, stampDate, stampedSides }
    return <FormatStep copy={copy} onDone={closeScreen} />
  }

  return (
    <Animated.View key={stepNumber} entering={STEP_ANIMATION} style={{ flex: 1 }}>
      {renderStep()}
    </Animated.View>
  )
}
