import { type RefObject, useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'

import { shouldCapture } from '@/domain/auto-capture'
import type { Size } from '@/domain/geometry'
import type { CameraController } from '@/services/camera'
import { useServices } from '@/services/services-context'
import type { CapturedPhoto } from '@/store/capture-store'
import type { ScannerStore } from '@/store/scanner-store'
import { useRecordError } from '@/store/stores-context'
import { playCaptureHaptic } from '@/ui/haptics'
import { showToast } from '@/ui/Toast'

import { processPhoto, type ShutterSnapshot } from './process-photo'
import { useScannerState, useScannerStore } from './scanner-context'

async function exposePhoto(controller: CameraController, store: ScannerStore): Promise<Uint8Array> {
  store.setState({ status: 'exposing' })
  const jpegBytes = await controller.capturePhoto()
  // Earlier feedback would shake the phone, and prompt the user to move it, during the exposure.
  playCaptureHaptic()
  store.setState({ status: 'captured' })
  return jpegBytes
}

/** Takes the photo when auto-capture fires. Returns the function for the manual shutter. */
export function usePhotoCapture(
  controllerRef: RefObject<CameraController | null>,
  viewSize: Size,
  onCapture: (capturedPhoto: CapturedPhoto) => void,
): () => void {
  const { t } = useTranslation()
  const { cardScanner } = useServices()
  const store = useScannerStore()
  const recordError = useRecordError()

  function rejectDuplicate(): void {
    store.getState().dispatchEvent({ type: 'duplicate' })
    store.setState({ status: 'scanning' })
    showToast('info', t('scanner.duplicate.title'), t('scanner.duplicate.message'))
  }

  async function takePhoto(trigger: ShutterSnapshot['trigger']): Promise<void> {
    const state = store.getState()
    if (!controllerRef.current || !state.frame || state.status !== 'scanning') return
    const snapshot = { ...state, trigger, frameLayout: state.frame, viewSize }
    try {
      const jpegBytes = await exposePhoto(controllerRef.current, store)
      const capturedPhoto = await processPhoto(cardScanner, jpegBytes, snapshot)
      const isCameraMounted = controllerRef.current !== null
      if (!isCameraMounted) store.setState({ status: 'captureFailed' })
      else if (capturedPhoto) onCapture(capturedPhoto)
      else rejectDuplicate()
    } catch (error) {
      recordError('capturePhoto', error)
      store.setState({ status: 'captureFailed' })
    }
  }

  const isCaptureDue = useScannerState(state => shouldCapture(state) && !state.manualQuad)
  const handleCaptureDue = useEffectEvent(() => void takePhoto('auto'))
  useEffect(() => {
    if (isCaptureDue) handleCaptureDue()
  }, [isCaptureDue])

  return () => void takePhoto('manual')
}
