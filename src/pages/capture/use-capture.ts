import { useEffect, useEffectEvent, useState } from 'react'
import { useStore } from 'zustand'

import type { RootStackParamList } from '@/route-types'
import { useServices } from '@/services/services-context'
import type { CaptureStep } from '@/store/capture-draft'
import { type CaptureState, createCaptureStore } from '@/store/capture-store'
import { useRecordError } from '@/store/stores-context'

/** Creates the screen's store, starts at `source`, and returns the state and the current step. */
export function useCapture({ source, target, pendingPhoto }: RootStackParamList['Capture']): {
  capture: CaptureState
  step: CaptureStep
} {
  const services = useServices()
  const recordError = useRecordError()
  const side = target?.side ?? 'front'
  const firstStep: CaptureStep = { name: source === 'camera' ? 'scanner' : 'importing', side }
  const [store] = useState(() => createCaptureStore(services, firstStep, recordError))
  const capture = useStore(store)

  const startCapture = useEffectEvent(() => {
    if (source === 'import') void capture.importPhoto(side, pendingPhoto)
  })
  useEffect(() => {
    startCapture()
    // The image cache in memory still holds the previews.
    return store.getState().clearPhotoCache
  }, [store])

  return { capture, step: capture.steps.at(-1) ?? firstStep }
}
