import { selectCameraCrop } from '@/domain/camera-crop'
import {
  convertFrameQuadToPhoto,
  convertViewQuadToFrame,
  type FrameLayout,
} from '@/domain/frame-mapping'
import type { Size } from '@/domain/geometry'
import { isSameSide } from '@/imaging/compare-sides'
import { decodeWorkingImage } from '@/imaging/working-image'
import type { CardScanner } from '@/services/card-scanner'
import type { CapturedPhoto } from '@/store/capture-store'
import { getShownFormat, type ScannerState } from '@/store/scanner-store'

import { getGuideQuad, getLiveQuad } from './view-quads'

/** The scanner at the moment of the shutter. */
export interface ShutterSnapshot extends ScannerState {
  trigger: 'auto' | 'manual'
  frameLayout: FrameLayout
  viewSize: Size
}

/** Decodes the photo and finds its crop. Returns null for an unintended repeat of a side. */
export async function processPhoto(
  cardScanner: CardScanner,
  jpegBytes: Uint8Array,
  snapshot: ShutterSnapshot,
): Promise<CapturedPhoto | null> {
  const { frameLayout, viewSize, previousSide } = snapshot
  const photo = decodeWorkingImage(jpegBytes)

  const outlineQuad = snapshot.manualQuad ?? getLiveQuad(snapshot, viewSize)
  const viewQuad = outlineQuad ?? getGuideQuad(snapshot, viewSize)
  const frameQuad = convertViewQuadToFrame(viewQuad, frameLayout, viewSize)
  const cameraCrop = selectCameraCrop({
    photoSize: photo,
    detectedCrop: await cardScanner.detectQuad(photo),
    shownQuad: convertFrameQuadToPhoto(frameQuad, frameLayout, photo),
    isGuide: outlineQuad === null,
    shownFormat: getShownFormat(snapshot),
    fixedFormat: snapshot.fixedFormat,
  })
  const capturedPhoto = { photo, ...cameraCrop }

  const isUserInitiated = snapshot.trigger === 'manual' || snapshot.isSideConfirmed
  if (!previousSide || isUserInitiated) return capturedPhoto
  return (await isSameSide(cardScanner, previousSide, capturedPhoto)) ? null : capturedPhoto
}
