import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef, useState } from 'react'

import type { RootNavigation } from '@/route-types'
import { useBackButton } from '@/ui/use-back-button'

interface FlowExitOptions {
  hasEarlierStep: boolean
  hasUnsavedWork: boolean
  onStepBack(): void
}

interface FlowExit {
  isConfirmingDiscard: boolean
  /** Goes back one step. On the first step it calls `requestClose`. */
  goBack(): void
  /** Closes the screen, or asks first when there is unsaved work. */
  requestClose(): void
  cancelDiscard(): void
  /** Closes the screen without asking. */
  closeScreen(): void
  /** Lets `navigate` remove the screen without asking. Only the first call has an effect. */
  exitFlow(navigate: () => void): void
}

/** For a screen made of steps: makes the back button and the back swipe go back one step. */
export function useFlowExit({
  hasEarlierStep,
  hasUnsavedWork,
  onStepBack,
}: FlowExitOptions): FlowExit {
  const navigation = useNavigation<RootNavigation>()
  const isFocused = useIsFocused()
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false)
  const hasExitedRef = useRef(false)

  function exitFlow(navigate: () => void): void {
    if (hasExitedRef.current) return
    hasExitedRef.current = true
    navigate()
  }

  function closeScreen(): void {
    exitFlow(() => navigation.goBack())
  }

  function requestClose(): void {
    if (hasUnsavedWork) setIsConfirmingDiscard(true)
    else closeScreen()
  }

  function goBack(): void {
    if (hasEarlierStep) onStepBack()
    else requestClose()
  }

  useBackButton(isFocused, goBack)
  usePreventRemove(hasEarlierStep || hasUnsavedWork, ({ data }) => {
    if (hasExitedRef.current) navigation.dispatch(data.action)
    else goBack()
  })

  const cancelDiscard = (): void => setIsConfirmingDiscard(false)
  return { isConfirmingDiscard, goBack, requestClose, cancelDiscard, closeScreen, exitFlow }
}
