import { getSideSizePx, type SideLayout } from './document-format'
import type { Size } from './geometry'

export const STAMP_ANGLE_DEGREES = -25

const SEPARATOR = ' · '
const WATERMARK_FONT_SIZE_TO_WIDTH_RATIOS = { landscape: 0.28, portrait: 0.34 }
const FOOTER_HEIGHT_TO_WIDTH_RATIO = 0.072
const MAX_FOOTER_HEIGHT_PX = 88

/** The fixed words of a stamp, in the app's language. */
interface StampLabels {
  /** "COPY" */
  watermark: string
  /** "COPY FOR HOTEL" */
  linePurpose: string
  /** "For: Hotel" */
  footerPurpose: string
  /** "NOT VALID AS ID" */
  disclaimer: string
}

export interface StampText {
  watermark: string
  /** Repeats end to end in fine lines across the whole side. */
  repeatedLine: string
  footer: string
}

/** Returns `name` on one line, with single spaces and composed accents. */
function normalizeRecipientName(name: string): string {
  return name
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
}

/** `stampDate` has the format yyyy-MM-dd. `recipientName` may be blank. */
export function createStampText(
  { watermark, linePurpose, footerPurpose, disclaimer }: StampLabels,
  recipientName: string,
  stampDate: string,
): StampText {
  // The name comes last, because a right-to-left name would reverse a date that follows it.
  const lineParts = [stampDate, disclaimer, linePurpose, normalizeRecipientName(recipientName)]
  return {
    watermark,
    repeatedLine: SEPARATOR + lineParts.filter(part => part !== '').join(SEPARATOR),
    footer: [footerPurpose, stampDate, disclaimer].join(SEPARATOR),
  }
}

/** Returns the font size for a side of the given size, in the same unit. */
export function getWatermarkFontSize({ width, height }: Size): number {
  return width * WATERMARK_FONT_SIZE_TO_WIDTH_RATIOS[width > height ? 'landscape' : 'portrait']
}

/** Returns the size of a side together with the footer band below it. */
export function getStampedSizePx(layout: SideLayout): Size {
  const { width, height } = getSideSizePx(layout)
  const footerHeight = Math.round(width * FOOTER_HEIGHT_TO_WIDTH_RATIO)
  return { width, height: height + Math.min(footerHeight, MAX_FOOTER_HEIGHT_PX) }
}

/** Returns the fraction of a stamped image's height that lies above the footer band. */
export function getSideHeightRatio(layout: SideLayout): number {
  return getSideSizePx(layout).height / getStampedSizePx(layout).height
}
