import { type ReactNode, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import Animated, { FadeIn } from 'react-native-reanimated'

import type { WalletDocument } from '@/domain/document'
import { useToday } from '@/pages/use-today'
import { ANIMATION_DURATIONS_MS } from '@/theme/dimensions'
import { ConfirmSheet } from '@/ui/ConfirmSheet'
import { Screen } from '@/ui/Screen'

import { RedactionStep } from '../redaction/RedactionStep'
import { useShareJob } from '../share-job-context'
import { type ShareStep, useShareSteps } from '../use-share-steps'
import type { LoadedSide } from '../use-source-sides'
import { useStampedSides } from '../use-stamped-sides'
import { ComposerHeader } from './ComposerHeader'
import { FormatStep } from './FormatStep'
import { PreviewStep } from './PreviewStep'
import { PurposeStep } from './PurposeStep'
import { RenderFailure } from './RenderFailure'

const STEP_NUMBERS: Record<ShareStep, number> = {
  purpose: 1,
  front: 2,
  back: 2,
  preview: 3,
  format: 4,
}
const STEP_ANIMATION = FadeIn.duration(ANIMATION_DURATIONS_MS.short)

interface ShareComposerProps {
  document: WalletDocument
  /** Empty while they load. */
  sides: readonly LoadedSide[]
}

export function ShareComposer({ document, sides }: ShareComposerProps): ReactNode {
  const { t } = useTranslation()
  const stampDate = useToday()
  const purpose = useShareJob(job => job.purpose)
  const isBackIncluded = useShareJob(job => job.isBackIncluded)
  const sideNames = sides.map(side => side.name)
  const { step, ...steps } = useShareSteps(sideNames)
  const includedSides = useMemo(
    () => sides.filter(side => side.name === 'front' || isBackIncluded),
    [isBackIncluded, sides],
  )
  const isStampVisible = step === 'preview' || step === 'format'
  const { stampedSides, hasFailed, retryRendering } = useStampedSides(
    includedSides,
    stampDate,
    isStampVisible,
  )

  function renderStep(): ReactNode {
    if (step === 'purpose' || purpose === null) {
      return (
        <PurposeStep document={document} sideNames={sideNames} onContinue={steps.goToNextStep} />
      )
    }
    const editedSide = sides.find(side => side.name === step)
    if (editedSide) {
      return (
        <RedactionStep
          side={editedSide}
          sideNames={sideNames}
          onSideChange={steps.setStep}
          onContinue={steps.goToNextStep}
        />
      )
    }
    if (hasFailed) return <RenderFailure onRetry={retryRendering} />
    if (step === 'preview') {
      return (
        <PreviewStep
          sides={includedSides}
          stampedSides={stampedSides}
          onContinue={steps.goToNextStep}
        />
      )
    }
    const copy = { documentId: document.id, purpose, stampDate, stampedSides }
    return <FormatStep copy={copy} onDone={steps.closeScreen} />
  }

  return (
    <Screen>
      <ComposerHeader
        stepNumber={STEP_NUMBERS[step]}
        stepCount={STEP_NUMBERS.format}
        onBack={steps.goBack}
        onClose={steps.requestClose}
      />
      <Animated.View key={STEP_NUMBERS[step]} entering={STEP_ANIMATION} style={{ flex: 1 }}>
        {renderStep()}
      </Animated.View>
      <ConfirmSheet
        isOpen={steps.isConfirmingDiscard}
        title={t('share.discard.title')}
        message={t('share.discard.message')}
        confirmLabel={t('share.discard.confirm')}
        cancelLabel={t('share.discard.cancel')}
        onConfirm={steps.closeScreen}
        onCancel={steps.cancelDiscard}
      />
    </Screen>
  )
}
