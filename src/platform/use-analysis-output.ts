import { useMemo } from 'react'
import { type CameraFrameOutput, type Frame, useFrameOutput } from 'react-native-vision-camera'
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets'

import type { AnalyzedFrame } from '@/domain/camera-frame'
import type { CameraPreviewProps } from '@/services/camera'

import { analyzeCameraFrame } from './card-scanner'

/** 4:3 like the photo, so that both have the same field of view. */
const FRAME_RESOLUTION = { width: 960, height: 1280 }

type FrameListeners = Pick<CameraPreviewProps, 'onFrame' | 'onError'>

/** Returns a worklet for the camera's thread. The listeners run on the JavaScript thread. */
function createFrameWorklet({ onFrame, onError }: FrameListeners): (frame: Frame) => void {
  // Without this flag, results would queue up while the JavaScript thread is busy.
  const isResultPending = createSynchronizable(false)

  function deliverResult(result: Omit<AnalyzedFrame, 'timeMs'>): void {
    // `Frame.timestamp` is unused, because it is in seconds on iOS and nanoseconds on Android.
    onFrame({ ...result, timeMs: performance.now() })
    isResultPending.setBlocking(false)
  }

  function deliverError(message: string): void {
    onError(new Error(`analyzeCameraFrame failed: ${message}`))
  }

  return frame => {
    'worklet'
    try {
      if (isResultPending.getBlocking()) return
      isResultPending.setBlocking(true)
      const { width, height, orientation } = frame
      scheduleOnRN(deliverResult, { ...analyzeCameraFrame(frame), width, height, orientation })
    } catch (error) {
      scheduleOnRN(deliverError, String(error))
    } finally {
      frame.dispose()
    }
  }
}

/** Returns a camera output that runs the card detector on each frame. */
export function useAnalysisOutput({ onFrame, onError }: FrameListeners): CameraFrameOutput {
  return useFrameOutput({
    targetResolution: FRAME_RESOLUTION,
    pixelFormat: 'yuv',
    dropFramesWhileBusy: true,
    onFrame: useMemo(() => createFrameWorklet({ onFrame, onError }), [onFrame, onError]),
    // The default logs a warning for every dropped frame.
    onFrameDropped: () => {},
  })
}
