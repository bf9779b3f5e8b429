import { useNavigation } from '@react-navigation/native'
import { useEffect, useState } from 'react'

import type { SideName } from '@/domain/document-format'
import { useFlowExit } from '@/pages/use-flow-exit'
import type { RootNavigation } from '@/route-types'
import { hasUnsharedWork } from '@/store/share-job-store'

import { useShareJob } from './share-job-context'

/** Each side is a step of its own, so that no side reaches the preview unseen. */
type ShareStep = 'purpose' | SideName | 'preview' | 'format'

/** The progress bar counts both sides as one step. */
const STEP_NUMBERS = { purpose: 1, front: 2, back: 2, preview: 3, format: 4 }

export interface ShareSteps extends ReturnType<typeof useFlowExit> {
  step: ShareStep
  stepNumber: number
  stepCount: number
  setStep(step: ShareStep): void
  goToNextStep(): void
}

export function useShareSteps(sideNames: readonly SideName[]): ShareSteps {
  const navigation = useNavigation<RootNavigation>()
  const hasUnsavedWork = useShareJob(hasUnsharedWork)
  const [step, setStep] = useState<ShareStep>('purpose')
  const steps: ShareStep[] = ['purpose', ...sideNames, 'preview', 'format']
  const stepIndex = steps.indexOf(step)
  const flowExit = useFlowExit({
    hasEarlierStep: stepIndex > 0,
    hasUnsavedWork,
    onStepBack: () => setStep(steps[stepIndex - 1] ?? step),
  })

  // iOS's back swipe would take over a box that is drawn from the left edge of the card.
  const isRedactionStep = step === 'front' || step === 'back'
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !isRedactionStep })
  }, [isRedactionStep, navigation])

  return {
    ...flowExit,
    step,
    stepNumber: STEP_NUMBERS[step],
    stepCount: STEP_NUMBERS.format,
    setStep,
    goToNextStep: () => setStep(steps[stepIndex + 1] ?? step),
  }
}
