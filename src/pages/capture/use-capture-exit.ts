import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native'
import { useEffect, useEffectEvent, useRef, useState } from 'react'

import type { RootNavigation } from '@/route-types'
import type { CaptureState } from '@/store/capture-store'
import { useBackButton } from '@/ui/use-back-button'

interface CaptureExit {
  isConfirmingDiscard: boolean
  /** Goes back one step. On the first step it closes the screen, and asks if there is a photo. */
  goBack(): void
  cancelDiscard(): void
  /** Closes the screen without asking. */
  closeScreen(): void
  /** Replaces the screen with the saved document. */
  openDocument(documentId: string): void
}

/** Handles every way out of the capture screen, including the back button and the back swipe. */
export function useCaptureExit(capture: CaptureState): CaptureExit {
  const navigation = useNavigation<RootNavigation>()
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false)
  const hasExitedRef = useRef(false)
  const hasEarlierStep = capture.steps.length > 1
  const hasPhoto = capture.sides.front !== null || capture.sides.back !== null

  function exitOnce(navigate: () => void): void {
    if (hasExitedRef.current) return
    hasExitedRef.current = true
    navigate()
  }

  function closeScreen(): void {
    exitOnce(() => navigation.goBack())
  }

  function goBack(): void {
    if (hasEarlierStep) capture.goBack()
    else if (hasPhoto) setIsConfirmingDiscard(true)
    else closeScreen()
  }

  useBackButton(useIsFocused(), goBack)
  usePreventRemove(hasEarlierStep || hasPhoto, ({ data }) => {
    if (hasExitedRef.current) navigation.dispatch(data.action)
    else goBack()
  })

  const isCancelled = capture.steps.length === 0
  const handleCancel = useEffectEvent(closeScreen)
  useEffect(() => {
    if (isCancelled) handleCancel()
  }, [isCancelled])

  return {
    isConfirmingDiscard,
    goBack,
    cancelDiscard: () => setIsConfirmingDiscard(false),
    closeScreen,
    openDocument: documentId => exitOnce(() => navigation.replace('Document', { documentId })),
  }
}
