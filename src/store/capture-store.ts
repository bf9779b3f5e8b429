import { createStore, type StoreApi } from 'zustand/vanilla'

import type { DocumentCrop, SideName } from '@/domain/document-format'
import { PhotoImportError } from '@/domain/photo-import'
import { renderSidePreview, type SideVariant } from '@/imaging/render-side'
import type { RgbaImage } from '@/services/card-scanner'
import type { PickedPhoto } from '@/services/photo-picker'

import {
  acceptSide,
  type CaptureDraft,
  type CaptureStep,
  popStep,
  pushStep,
  setSidePhoto,
  showReview,
  type SidePhoto,
  skipBackSide,
  type StepName,
  updateSide,
} from './capture-draft'
import type { DiagnosticsState } from './diagnostics-store'
import { type CaptureServices, loadPickedPhoto, reuseFrontPhoto } from './load-side-photo'

interface CameraPhoto {
  photo: RgbaImage
  crop: DocumentCrop
  shouldAdjustCorners: boolean
}

/** An asynchronous action drops its result when the user has left the step that started it. */
export interface CaptureState extends CaptureDraft {
  isRendering: boolean
  openStep(name: StepName, side: SideName): void
  goBack(): void
  importPhoto(side: SideName, pendingPhoto?: PickedPhoto): Promise<void>
  reuseFrontPhoto(): Promise<void>
  addCameraPhoto(side: SideName, cameraPhoto: CameraPhoto): Promise<void>
  /** Renders `crop` and shows the review. When it rejects, the draft is unchanged. */
  applyCrop(side: SideName, crop: DocumentCrop): Promise<void>
  setVariant(side: SideName, variant: SideVariant): void
  acceptSide(side: SideName): void
  skipBackSide(): void
  clearPhotoCache(): void
}

/** Creates the store of one capture screen. */
export function createCaptureStore(
  services: CaptureServices,
  firstStep: CaptureStep,
  recordError: DiagnosticsState['recordError'],
): StoreApi<CaptureState> {
  return createStore<CaptureState>((set, get) => {
    const getStep = (): CaptureStep | undefined => get().steps.at(-1)
    let latestImportStep: CaptureStep | undefined

    async function runImport(
      side: SideName,
      loadPhoto: () => Promise<SidePhoto | null>,
    ): Promise<void> {
      set(draft => pushStep(draft, { name: 'importing', side }))
      const step = getStep()
      const isDoubleTap = step === latestImportStep
      if (isDoubleTap) return
      latestImportStep = step
      try {
        const photo = await loadPhoto()
        if (getStep() !== step) return
        set(draft => (photo ? setSidePhoto(draft, side, photo) : popStep(draft)))
      } catch (error) {
        recordError('importPhoto', error)
        if (getStep() !== step) return
        const failure = error instanceof PhotoImportError ? error.failure : 'unreadable'
        set(draft => pushStep(popStep(draft), { name: 'importError', side, failure }))
      } finally {
        // A newer import still needs its files, and clears the cache itself.
        if (getStep()?.name !== 'importing') get().clearPhotoCache()
      }
    }

    return {
      steps: [firstStep],
      sides: { front: null, back: null },
      isRendering: false,

      openStep: (name, side) => set(draft => pushStep(draft, { name, side })),
      goBack: () => set(popStep),
      importPhoto: (side, pendingPhoto) =>
        runImport(side, () => loadPickedPhoto(services, pendingPhoto)),
      reuseFrontPhoto: () => runImport('back', () => reuseFrontPhoto(services, get().sides.front)),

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
      clearPhotoCache: () =>
        void services.photoPicker.clearCache().catch(error => recordError('clearCache', error)),
    }
  })
}
