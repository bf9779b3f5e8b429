import { type ReactNode, useEffect, useRef, useState } from 'react'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'

import type { Point, Size } from '@/domain/geometry'
import { findHandleAt } from '@/domain/quad-handles'
import type { CameraController, CameraDevice } from '@/services/camera'
import type { CapturedPhoto } from '@/store/capture-store'
import { useRecordError } from '@/store/stores-context'

import { useScannerState, useScannerStore } from '../scanner-context'
import { useCameraSession } from '../use-camera-session'
import { usePhotoCapture } from '../use-photo-capture'
import { getHandleQuad } from '../view-quads'
import { FocusRing } from './FocusRing'
import { LiveOutline } from './LiveOutline'
import { ManualOutline } from './ManualOutline'
import { ViewfinderControls } from './ViewfinderControls'

interface ViewfinderProps {
  device: CameraDevice
  size: Size
  onCapture(capturedPhoto: CapturedPhoto): void
}

/** The camera's picture, with the outline and the controls over it. Fills its parent. */
export function Viewfinder({ device, size, onCapture }: ViewfinderProps): ReactNode {
  const store = useScannerStore()
  const recordError = useRecordError()
  const controllerRef = useRef<CameraController>(null)
  const sessionProps = useCameraSession(device, controllerRef, size)
  const takePhoto = usePhotoCapture(controllerRef, size, onCapture)
  const isManualAvailable = useScannerState(state => state.isManualAvailable)
  const [focusPoint, setFocusPoint] = useState<Point | null>(null)

  useEffect(() => {
    if (!focusPoint) return
    controllerRef.current
      ?.setFocusPoint(focusPoint)
      .catch(error => recordError('setFocusPoint', error))
  }, [focusPoint, recordError])

  // It acts on touch-down, because the handles' pan gesture cancels a tap at the first movement.
  const tapGesture = Gesture.Tap()
    .withTestId('viewfinder-tap')
    .runOnJS(true)
    .onBegin(({ x, y }) => {
      const state = store.getState()
      if (isManualAvailable && findHandleAt(getHandleQuad(state, size), { x, y })) return
      state.dispatchEvent({ type: 'tap' })
      setFocusPoint({ x, y })
    })

  return (
    <>
      <GestureDetector gesture={tapGesture}>
        <View collapsable={false} className='absolute inset-0 overflow-hidden'>
          <device.Preview ref={controllerRef} size={size} {...sessionProps} />
          {isManualAvailable ? <ManualOutline size={size} /> : <LiveOutline size={size} />}
          {focusPoint && <FocusRing point={focusPoint} />}
        </View>
      </GestureDetector>
      <ViewfinderControls hasTorch={device.hasTorch} onShutterPress={takePhoto} />
    </>
  )
}
