import { type RefObject, useEffect, useEffectEvent } from 'react'

import { shouldCapture } from '@/domain/auto-capture'
import { type CameraCrop, selectCameraCrop } from '@/domain/camera-crop'
import {
  convertFrameQuadToPhoto,
  convertViewQuadToFrame,
  type FrameLayout,
} from '@/domain/frame-mapping'
import type { Size } from '@/domain/geometry'
import { decodeWorkingImage, type WorkingImage } from '@/imaging/working-image'
import type { CameraController } from '@/services/camera'
import type { CardScanner, RgbaImage } from '@/services/card-scanner'
import { useServices } from '@/services/services-context'
import { getShownFormat, type ScannerState } from '@/store/scanner-store'
import { useRecordError } from '@/store/stores-context'
import { playCaptureHaptic } from '@/ui/haptics'

import { useScannerState, useScannerStore } from './scanner-context'
import { getGuideQuad, getLiveQuad } from './view-quads'

export interface CapturedPhoto extends CameraCrop {
  photo: WorkingImage
}

/** `state` and `frame` are those at the moment of the shutter. */
async function findCrop(
  cardScanner: CardScanner,
  photo: RgbaImage,
  { state, frame, viewSize }: { state: ScannerState; frame: FrameLayout; viewSize: Size },
): Promise<CameraCrop> {
  const viewQuad = state.manualQuad ?? getLiveQuad(state, viewSize)
  const frameQuad = convertViewQuadToFrame(
    viewQuad ?? getGuideQuad(state, viewSize),
    frame,
    viewSize,
  )
  return selectCameraCrop({
    photoSize: photo,
    detectedCrop: await cardScanner.detectQuad(photo),
    shownQuad: convertFrameQuadToPhoto(frameQuad, frame, photo),
    isGuide: viewQuad === null,
    shownFormat: getShownFormat(state),
    fixedFormat: state.fixedFormat,
  })
}

/** Takes the photo when auto-capture fires. Returns the function for the manual shutter. */
export function usePhotoCapture(
  controllerRef: RefObject<CameraController | null>,
  viewSize: Size,
  onCapture: (capturedPhoto: CapturedPhoto) => void,
): () => Promise<void> {
  const { cardScanner } = useServices()
  const store = useScannerStore()
  const recordError = useRecordError()

  async function exposePhoto(controller: CameraController): Promise<Uint8Array> {
    store.setState({ status: 'exposing' })
    const jpegBytes = await controller.capturePhoto()
    // Earlier feedback would shake the phone, and prompt the user to move it, during the exposure.
    playCaptureHaptic()
    store.setState({ status: 'captured' })
    return jpegBytes
  }

  async function takePhoto(): Promise<void> {
    const state = store.getState()
    const { frame, status } = state
    if (!controllerRef.current || !frame || status !== 'scanning') return
    let photo: WorkingImage | undefined
    try {
      photo = decodeWorkingImage(await exposePhoto(controllerRef.current))
      const cameraCrop = await findCrop(cardScanner, photo.rgba, { state, frame, viewSize })
      const isCameraMounted = controllerRef.current !== null
      if (isCameraMounted) return onCapture({ photo, ...cameraCrop })
    } catch (error) {
      recordError('capturePhoto', error)
    }
    photo?.skImage.dispose()
    store.setState({ status: 'captureFailed' })
  }

  const isCaptureDue = useScannerState(state => shouldCapture(state) && !state.manualQuad)
  const handleCaptureDue = useEffectEvent(takePhoto)
  useEffect(() => {
    if (isCaptureDue) void handleCaptureDue()
  }, [isCaptureDue])

  return takePhoto
}
