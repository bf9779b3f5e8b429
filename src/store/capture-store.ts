import { createStore, type StoreApi } from 'zustand/vanilla'

import type { CameraCrop } from '@/domain/camera-crop'
import type { DocumentCrop, SideName } from '@/domain/document-format'
import { renderSidePreview, type SideVariant } from '@/imaging/render-side'
import type { WorkingImage } from '@/imaging/working-image'

import {
  acceptSide,
  type CaptureDraft,
  type CaptureStep,
  popStep,
  pushStep,
  setSidePhoto,
  showReview,
  skipBackSide,
  type StepName,
  updateSide,
} from './capture-draft'
import { type CaptureServices, createImportActions, type ImportActions } from './capture-import'
import type { DiagnosticsState } from './diagnostics-store'

export interface CapturedPhoto extends CameraCrop {
  photo: WorkingImage
}

/** An asynchronous action drops its result when the user has left the step that started it. */
export interface CaptureState extends CaptureDraft, ImportActions {
  isRendering: boolean
  openStep(name: StepName, side: SideName): void
  goBack(): void
  addCameraPhoto(side: SideName, capturedPhoto: CapturedPhoto): Promise<void>
  /** Renders `crop` and shows the review. When it rejects, the draft is unchanged. */
  applyCrop(side: SideName, crop: DocumentCrop): Promise<void>
  setVariant(side: SideName, variant: SideVariant): void
  acceptSide(side: SideName): void
  skipBackSide(): void
}

/** Creates the store of one capture screen. */
export function createCaptureStore(
  services: CaptureServices,
  firstStep: CaptureStep,
  recordError: DiagnosticsState['recordError'],
): StoreApi<CaptureState> {
  return createStore<CaptureState>((set, get) => {
    const getStep = (): CaptureStep | undefined => get().steps.at(-1)

    return {
      steps: [firstStep],
      sides: { front: null, back: null },
      isRendering: false,

      ...createImportActions(services, { get, set }, recordError),
      openStep: (name, side) => set(draft => pushStep(draft, { name, side })),
      goBack: () => set(popStep),

      async addCameraPhoto(side, { photo, crop, shouldAdjustCorners }) {
        const step = getStep()
        const preview = shouldAdjustCorners
          ? null
          : await renderSidePreview(services.cardScanner, photo, crop).catch(error =>
              recordError('renderSidePreview', error),
            )
        if (getStep() !== step) return
        const draft = setSidePhoto(get(), side, { source: 'camera', photo, detectedCrop: crop })
        set(preview ? showReview(popStep(draft), side, preview) : draft)
      },

      async applyCrop(side, crop) {
        const step = getStep()
        const photo = get().sides[side]?.photo
        if (!photo || get().isRendering) return
        set({ isRendering: true })
        try {
          const preview = await renderSidePreview(services.cardScanner, photo, crop)
          if (getStep() === step) set(draft => showReview(draft, side, preview))
        } finally {
          set({ isRendering: false })
        }
      },

      setVariant: (side, variant) => set(draft => updateSide(draft, side, { variant })),
      acceptSide: side => set(draft => acceptSide(draft, side)),
      skipBackSide: () => set(skipBackSide),
    }
  })
}
