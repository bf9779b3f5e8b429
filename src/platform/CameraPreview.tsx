import { type ReactNode, useImperativeHandle, useRef } from 'react'
import {
  Camera,
  type CameraDevice,
  type CameraPhotoOutput,
  type CameraRef,
  CommonResolutions,
  usePhotoOutput,
} from 'react-native-vision-camera'

import type { CameraPreviewProps } from '@/services/camera'

import { useAnalysisOutput } from './use-analysis-output'

/** 12 MP is the smallest common sensor output that is no smaller than the working image. */
const PHOTO_OPTIONS = {
  targetResolution: CommonResolutions.UHD_4_3,
  containerFormat: 'jpeg',
  quality: 0.95,
} as const

async function captureJpeg(photoOutput: CameraPhotoOutput): Promise<Uint8Array> {
  const photo = await photoOutput.capturePhoto({ flashMode: 'off', enableShutterSound: false }, {})
  try {
    // On Android the buffer is the photo's own memory, which `dispose` releases.
    return new Uint8Array(await photo.getFileDataAsync()).slice()
  } finally {
    photo.dispose()
  }
}

export function CameraPreview({
  ref,
  device,
  size,
  isActive,
  onFrame,
  onInterruption,
  onError,
}: CameraPreviewProps & { device: CameraDevice }): ReactNode {
  const cameraRef = useRef<CameraRef>(null)
  const photoOutput = usePhotoOutput(PHOTO_OPTIONS)
  const analysisOutput = useAnalysisOutput({ onFrame, onError })

  useImperativeHandle(ref, () => ({
    capturePhoto: () => captureJpeg(photoOutput),
    setFocusPoint: async viewPoint => cameraRef.current?.focusTo(viewPoint),
    // The `torchMode` prop is applied before the session starts, and not again after a restart.
    setTorchEnabled: async isEnabled =>
      cameraRef.current?.controller?.setTorchMode(isEnabled ? 'on' : 'off'),
  }))

  return (
    <Camera
      ref={cameraRef}
      style={size}
      device={device}
      outputs={[photoOutput, analysisOutput]}
      // By default iOS selects the format for the preview first, which can make frames 12 MP.
      constraints={[{ resolutionBias: photoOutput }, { resolutionBias: analysisOutput }]}
      isActive={isActive}
      // A dual-wide camera starts at its ultra-wide lens; this factor selects the main lens.
      zoom={device.type === 'dual-wide' ? device.zoomLensSwitchFactors[0] : undefined}
      // The default, 'device', is arbitrary while the phone is held flat above a table.
      orientationSource='interface'
      resizeMode='cover'
      // Android's default SurfaceView ignores the opacity with which the lock hides the screen.
      implementationMode='compatible'
      onInterruptionStarted={onInterruption}
      onError={onError}
    />
  )
}
