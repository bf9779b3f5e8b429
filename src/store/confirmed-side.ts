import type { EncodedSide } from '@/domain/document'
import type { DocumentFormat } from '@/domain/document-format'
import { encodeSide, type SidePreview } from '@/imaging/render-side'
import type { CardScanner } from '@/services/card-scanner'

import type { SideDraft } from './capture-draft'

export interface ConfirmedSide extends SideDraft {
  preview: SidePreview
}

/** Returns null when there is no photo, or its crop is not confirmed. */
export function getConfirmedSide(side: SideDraft | null): ConfirmedSide | null {
  return side?.preview ? { ...side, preview: side.preview } : null
}

/** Renders from the source photo, so a `format` other than the preview's loses no detail. */
export function encodeConfirmedSide(
  scanner: CardScanner,
  { photo, preview, variant }: ConfirmedSide,
  format: DocumentFormat,
): Promise<EncodedSide> {
  return encodeSide(scanner, photo, { ...preview.crop, format }, variant)
}
