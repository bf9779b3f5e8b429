import type { SideName } from '@/domain/document-format'
import { assertCroppableSize, PhotoImportError } from '@/domain/photo-import'
import { decodePickedPhoto } from '@/imaging/decode-picked-photo'
import { detectSecondCard } from '@/imaging/detect-second-card'
import type { PickedPhoto } from '@/services/photo-picker'
import type { Services } from '@/services/services'

import {
  type CaptureDraft,
  type CaptureStep,
  popStep,
  pushStep,
  setSidePhoto,
  type SideDraft,
  type SidePhoto,
} from './capture-draft'
import type { DiagnosticsState } from './diagnostics-store'

export type CaptureServices = Pick<Services, 'cardScanner' | 'photoPicker'>

export interface ImportActions {
  importPhoto(side: SideName, pendingPhoto?: PickedPhoto): Promise<void>
  reuseFrontPhoto(): Promise<void>
  clearPhotoCache(): void
}

function rejectAsUnavailable(error: unknown): never {
  throw new PhotoImportError('unavailable', `pickPhoto failed: ${String(error)}`)
}

/** Shows the picker, unless `pendingPhoto` is given. Returns null when the user cancels. */
async function loadPickedPhoto(
  { cardScanner, photoPicker }: CaptureServices,
  pendingPhoto?: PickedPhoto,
): Promise<SidePhoto | null> {
  const pickedPhoto = pendingPhoto ?? (await photoPicker.pickPhoto().catch(rejectAsUnavailable))
  if (!pickedPhoto) return null
  const photo = await decodePickedPhoto(photoPicker, pickedPhoto)
  assertCroppableSize(photo)
  return { source: 'import', photo, detectedCrop: await cardScanner.detectQuad(photo) }
}

/** Returns the front's photo for the back. Its detected crop is never the front's own card. */
async function loadFrontPhoto(
  { cardScanner }: CaptureServices,
  front: SideDraft | null,
): Promise<SidePhoto | null> {
  if (!front?.preview) return null
  const detectedCrop = await detectSecondCard(cardScanner, front.photo, front.preview.crop.quad)
  return { source: front.source, photo: front.photo, detectedCrop }
}

export function createImportActions(
  services: CaptureServices,
  { get, set }: { get(): CaptureDraft; set(draft: CaptureDraft): void },
  recordError: DiagnosticsState['recordError'],
): ImportActions {
  const getStep = (): CaptureStep | undefined => get().steps.at(-1)
  let latestImportStep: CaptureStep | undefined

  function clearPhotoCache(): void {
    services.photoPicker.clearCache().catch(error => recordError('clearCache', error))
  }

  async function runImport(
    side: SideName,
    loadPhoto: () => Promise<SidePhoto | null>,
  ): Promise<void> {
    set(pushStep(get(), { name: 'importing', side }))
    const step = getStep()
    const isDoubleTap = step === latestImportStep
    if (isDoubleTap) return
    latestImportStep = step
    try {
      const photo = await loadPhoto()
      if (getStep() === step) set(photo ? setSidePhoto(get(), side, photo) : popStep(get()))
    } catch (error) {
      recordError('importPhoto', error)
      const failure = error instanceof PhotoImportError ? error.failure : 'unreadable'
      if (getStep() === step) set(pushStep(popStep(get()), { name: 'importError', side, failure }))
    } finally {
      // A newer import still needs its files, and clears the cache itself.
      if (getStep()?.name !== 'importing') clearPhotoCache()
    }
  }

  return {
    importPhoto: (side, pendingPhoto) =>
      runImport(side, () => loadPickedPhoto(services, pendingPhoto)),
    reuseFrontPhoto: () => runImport('back', () => loadFrontPhoto(services, get().sides.front)),
    clearPhotoCache,
  }
}
