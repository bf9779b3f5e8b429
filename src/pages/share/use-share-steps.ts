import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native'
import { useEffect, useRef, useState } from 'react'

import type { SideName } from '@/domain/document-format'
import type { RootNavigation } from '@/route-types'
import { hasUnsharedWork } from '@/store/share-job-store'
import { useBackButton } from '@/ui/use-back-button'

import { useShareJob } from './share-job-context'

/** Each side is a step of its own, so that no side reaches the preview unseen. */
export type ShareStep = 'purpose' | SideName | 'preview' | 'format'

interface ShareSteps {
  step: ShareStep
  isConfirmingDiscard: boolean
  setStep(step: ShareStep): void
  goToNextStep(): void
  /** On the first step it calls `requestClose`. */
  goToPreviousStep(): void
  /** Closes the composer, or asks first when there is unshared work. */
  requestClose(): void
  cancelDiscard(): void
  closeComposer(): void
}

/** Holds the composer's current step, and makes the system's back gesture go back one step. */
export function useShareSteps(sideNames: readonly SideName[]): ShareSteps {
  const navigation = useNavigation<RootNavigation>()
  const isFocused = useIsFocused()
  const shouldConfirmDiscard = useShareJob(hasUnsharedWork)
  const [step, setStep] = useState<ShareStep>('purpose')
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false)
  const isClosingRef = useRef(false)
  const steps: ShareStep[] = ['purpose', ...sideNames, 'preview', 'format']
  const stepIndex = steps.indexOf(step)

  function closeComposer(): void {
    if (isClosingRef.current) return
    isClosingRef.current = true
    navigation.goBack()
  }

  function requestClose(): void {
    if (shouldConfirmDiscard) setIsConfirmingDiscard(true)
    else closeComposer()
  }

  function goToPreviousStep(): void {
    const previousStep = steps[stepIndex - 1]
    if (previousStep) setStep(previousStep)
    else requestClose()
  }

  // iOS's back swipe would take over a box that is drawn from the left edge of the card.
  const isRedactionStep = step === 'front' || step === 'back'
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !isRedactionStep })
  }, [isRedactionStep, navigation])

  useBackButton(isFocused, goToPreviousStep)
  usePreventRemove(isFocused && (stepIndex > 0 || shouldConfirmDiscard), ({ data }) => {
    if (isClosingRef.current) navigation.dispatch(data.action)
    else goToPreviousStep()
  })

  return {
    step,
    isConfirmingDiscard,
    setStep,
    goToNextStep: () => setStep(steps[stepIndex + 1] ?? step),
    goToPreviousStep,
    requestClose,
    cancelDiscard: () => setIsConfirmingDiscard(false),
    closeComposer,
  }
}
