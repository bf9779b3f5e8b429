import type { EncodedSide } from '@/domain/document'
import { type DocumentCrop, getCornerRadius, getSideSizePx } from '@/domain/document-format'
import { getQualityWarning, type QualityWarning } from '@/domain/quality-warning'
import type { CardScanner, RgbaImage } from '@/services/card-scanner'

import { convertToSrgb } from './convert-gamut'
import { encodeJpeg, encodeJpegDataUri } from './jpeg'
import { createSkiaImage, runAndDispose } from './skia-image'
import type { WorkingImage } from './working-image'

export const SIDE_VARIANTS = ['enhanced', 'original'] as const
export type SideVariant = (typeof SIDE_VARIANTS)[number]

export interface SidePreview {
  crop: DocumentCrop
  /** Data URIs, so that an unsaved side never reaches the disk. */
  uris: Record<SideVariant, string>
  warning: QualityWarning | null
}

async function rectifySide(
  scanner: CardScanner,
  photo: WorkingImage,
  crop: DocumentCrop,
): Promise<RgbaImage> {
  const size = getSideSizePx(crop)
  const side = await scanner.rectifyImage(photo, crop.quad, size, getCornerRadius(size))
  return photo.gamutMatrix ? convertToSrgb(side, photo.gamutMatrix) : side
}

function enhanceSide(scanner: CardScanner, side: RgbaImage): Promise<RgbaImage> {
  return scanner.enhanceImage(side, getCornerRadius(side))
}

export async function renderSidePreview(
  scanner: CardScanner,
  photo: WorkingImage,
  crop: DocumentCrop,
): Promise<SidePreview> {
  const [original, sharpness] = await Promise.all([
    rectifySide(scanner, photo, crop),
    scanner.measureSharpness(photo, crop.quad),
  ])
  const enhanced = await enhanceSide(scanner, original)
  const uris = {
    enhanced: runAndDispose(createSkiaImage(enhanced), encodeJpegDataUri),
    original: runAndDispose(createSkiaImage(original), encodeJpegDataUri),
  }
  return { crop, uris, warning: getQualityWarning(crop, sharpness) }
}

/** Renders `crop` of `photo` as the JPEG that is stored. */
export async function encodeSide(
  scanner: CardScanner,
  photo: WorkingImage,
  crop: DocumentCrop,
  variant: SideVariant,
): Promise<EncodedSide> {
  const original = await rectifySide(scanner, photo, crop)
  const side = variant === 'enhanced' ? await enhanceSide(scanner, original) : original
  const jpegBytes = runAndDispose(createSkiaImage(side), encodeJpeg)
  return { jpegBytes, orientation: crop.orientation }
}
