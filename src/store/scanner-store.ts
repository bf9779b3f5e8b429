import { createStore, type StoreApi } from 'zustand/vanilla'

import {
  type AutoCaptureEvent,
  type AutoCaptureState,
  createAutoCaptureState,
  reduceAutoCapture,
} from '@/domain/auto-capture'
import type { DocumentFormat } from '@/domain/document-format'
import type { Quad } from '@/domain/geometry'
import type { CroppedPhoto } from '@/imaging/compare-sides'

type ScannerStatus = 'scanning' | 'exposing' | 'captured' | 'cameraFailed' | 'captureFailed'

/** It changes with every frame, so components select only what they show. */
export interface ScannerState extends AutoCaptureState {
  status: ScannerStatus
  /** The document's other side, which must not be captured again. */
  previousSide: CroppedPhoto | null
  /** Null until the user or the document fixes the format. */
  fixedFormat: DocumentFormat | null
  /** In view points. Null until the user moves a handle, which turns auto-capture off. */
  manualQuad: Quad | null
  isTorchOn: boolean
  dispatchEvent(event: AutoCaptureEvent): void
}

export type ScannerStore = StoreApi<ScannerState>

/** Creates the store for scanning one side. */
export function createScannerStore({
  previousSide,
  fixedFormat,
  isCaptureEnabled,
}: Pick<ScannerState, 'previousSide' | 'fixedFormat' | 'isCaptureEnabled'>): ScannerStore {
  return createStore<ScannerState>(set => ({
    ...createAutoCaptureState(isCaptureEnabled),
    status: 'scanning',
    previousSide,
    fixedFormat,
    manualQuad: null,
    isTorchOn: false,
    dispatchEvent: event => set(state => reduceAutoCapture(state, event)),
  }))
}

export function getShownFormat({ fixedFormat, detectedFormat }: ScannerState): DocumentFormat {
  return fixedFormat ?? detectedFormat.value
}
