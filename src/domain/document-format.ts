import type { Quad, Size } from './geometry'

/** ISO/IEC 7810 sizes: ID1 is a bank card, ID3 a passport page. */
export const DOCUMENT_FORMATS = ['ID1', 'ID3'] as const
export type DocumentFormat = (typeof DOCUMENT_FORMATS)[number]

export const SIDE_ORIENTATIONS = ['landscape', 'portrait'] as const
export type SideOrientation = (typeof SIDE_ORIENTATIONS)[number]

export type SideName = 'front' | 'back'

/** Determines the physical size and the pixel size of one side. */
export interface SideLayout {
  format: DocumentFormat
  orientation: SideOrientation
}

/** The region of a photo that becomes one side. `quad[0]` maps to the side's top-left corner. */
export interface DocumentCrop extends SideLayout {
  quad: Quad
}

export const SIDE_DENSITY_DPI = 300
export const MM_PER_INCH = 25.4

const CORNER_RADIUS_TO_LONG_SIDE_RATIO = 0.037

const LANDSCAPE_SIZES_MM: Record<DocumentFormat, Size> = {
  ID1: { width: 85.6, height: 54 },
  ID3: { width: 125, height: 88 },
}

export function getSideSizeMm({ format, orientation }: SideLayout): Size {
  const { width, height } = LANDSCAPE_SIZES_MM[format]
  return orientation === 'landscape' ? { width, height } : { width: height, height: width }
}

export function getSideSizePx(layout: SideLayout): Size {
  const { width, height } = getSideSizeMm(layout)
  const pixelsPerMm = SIDE_DENSITY_DPI / MM_PER_INCH
  return { width: Math.round(width * pixelsPerMm), height: Math.round(height * pixelsPerMm) }
}

/** Returns the corner radius of a real card, in the unit of `size`. */
export function getCornerRadius(size: Size): number {
  return Math.max(size.width, size.height) * CORNER_RADIUS_TO_LONG_SIDE_RATIO
}
