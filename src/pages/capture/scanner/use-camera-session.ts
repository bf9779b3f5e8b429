import { useIsFocused } from '@react-navigation/native'
import { type RefObject, useEffect, useMemo } from 'react'

import type { Size } from '@/domain/geometry'
import type { CameraController, CameraDevice, CameraPreviewProps } from '@/services/camera'
import { useAppStatus } from '@/services/use-app-status'
import { useLockStore, useRecordError } from '@/store/stores-context'
import { useHasOpenSheet } from '@/ui/SheetProvider'

import { useScannerState, useScannerStore } from './scanner-context'

type CameraListeners = Pick<CameraPreviewProps, 'onFrame' | 'onInterruption' | 'onError'>

function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused()
  const appStatus = useAppStatus()
  const isLocked = useLockStore(state => state.isLocked)
  const hasOpenSheet = useHasOpenSheet()
  return isFocused && appStatus === 'active' && !isLocked && !hasOpenSheet
}

/** Runs the camera while the screen is visible, and connects it to the scanner's store. */
export function useCameraSession(
  { hasTorch }: CameraDevice,
  controllerRef: RefObject<CameraController | null>,
  viewSize: Size,
): CameraListeners & { isActive: boolean } {
  const store = useScannerStore()
  const recordError = useRecordError()
  const isActive = useIsScreenVisible()
  const dispatchEvent = useScannerState(state => state.dispatchEvent)
  const isStreaming = useScannerState(state => state.frame !== null)
  const isTorchOn = useScannerState(state => state.isTorchOn)

  // On a restart too, because a last frame can arrive after the stop.
  useEffect(() => dispatchEvent({ type: 'reset' }), [dispatchEvent, isActive])

  useEffect(() => {
    if (!hasTorch || !isStreaming) return
    controllerRef.current
      ?.setTorchEnabled(isTorchOn)
      .catch(error => recordError('setTorchEnabled', error))
  }, [controllerRef, hasTorch, isStreaming, isTorchOn, recordError])

  // A new listener would replace the frame worklet.
  const listeners = useMemo<CameraListeners>(
    () => ({
      onFrame: frame => dispatchEvent({ type: 'frame', frame, viewSize }),
      onInterruption: () => dispatchEvent({ type: 'reset' }),
      onError(error) {
        recordError('runCamera', error)
        store.setState({ status: 'cameraFailed' })
      },
    }),
    [dispatchEvent, recordError, store, viewSize],
  )

  return { ...listeners, isActive }
}
