// pdf-lib is large and slow to evaluate, so the app loads this module only with an inline require.
import {
  grayscale,
  PDFDocument,
  type PDFFont,
  type PDFPage,
  PrintScaling,
  StandardFonts,
} from '@cantoo/pdf-lib'

import {
  getSideSizeMm,
  MM_PER_INCH,
  SIDE_DENSITY_DPI,
  type SideLayout,
} from '@/domain/document-format'
import type { Size } from '@/domain/geometry'
import { PAPER_SIZES_MM, type PaperSize } from '@/domain/paper-size'
import { arrangeSides, getPageDirection, scaleArrangement } from '@/domain/side-arrangement'
import { getSideHeightRatio } from '@/domain/stamp'

import type { StampedSide } from './stamped-side'

// Lengths are in PDF points. The origin is the bottom-left corner of the page.
const POINTS_PER_INCH = 72
const POINTS_PER_MM = POINTS_PER_INCH / MM_PER_INCH
const POINTS_PER_PIXEL = POINTS_PER_INCH / SIDE_DENSITY_DPI

const TOP_MARGIN = 16 * POINTS_PER_MM
const NOTE_BASELINE = 24 * POINTS_PER_MM
const NOTE_FONT_SIZE = 9
const HAIRLINE_WIDTH = 0.25
const INK_COLOR = grayscale(0.25)

const RULER_LENGTH_MM = 50
const RULER_LABEL_INTERVAL_MM = 10
const RULER_BASELINE = 17 * POINTS_PER_MM
const RULER_LABEL_BASELINE = 14 * POINTS_PER_MM
const RULER_FONT_SIZE = 7
const MAJOR_TICK_LENGTH = 3 * POINTS_PER_MM
const MINOR_TICK_LENGTH = 1.5 * POINTS_PER_MM

interface PdfOptions {
  paperSize: PaperSize
  /** Tells the reader to print at 100% and to check the ruler. Windows-1252 characters only. */
  printNote: string
}

/** Returns the size with the footer band, free of the rounding in the side's pixel size. */
function getPrintedSize(layout: SideLayout): Size {
  const { width, height } = getSideSizeMm(layout)
  return {
    width: width * POINTS_PER_MM,
    height: (height * POINTS_PER_MM) / getSideHeightRatio(layout),
  }
}

async function drawSides(page: PDFPage, sides: readonly StampedSide[]): Promise<void> {
  const arrangementPx = arrangeSides(sides, getPageDirection(sides))
  const { size, placements } = scaleArrangement(arrangementPx, POINTS_PER_PIXEL)
  for (const { side, rect } of placements) {
    const { width, height } = getPrintedSize(side)
    const x = (page.getWidth() - size.width) / 2 + rect.x
    const box = { x, y: page.getHeight() - TOP_MARGIN - rect.y - height, width, height }
    // The image covers the inner half of the stroke, so the outline hides nothing of the card.
    page.drawRectangle({ ...box, borderColor: INK_COLOR, borderWidth: 2 * HAIRLINE_WIDTH })
    page.drawImage(await page.doc.embedJpg(side.stampedJpegBytes), box)
  }
}

function drawCenteredLabel(
  page: PDFPage,
  text: string,
  { x, y, font, size }: { x: number; y: number; font: PDFFont; size: number },
): void {
  const left = x - font.widthOfTextAtSize(text, size) / 2
  page.drawText(text, { x: left, y, font, size, color: INK_COLOR })
}

function drawRuler(page: PDFPage, font: PDFFont): void {
  const stroke = { thickness: HAIRLINE_WIDTH, color: INK_COLOR }
  const left = (page.getWidth() - RULER_LENGTH_MM * POINTS_PER_MM) / 2
  const right = page.getWidth() - left
  const y = RULER_BASELINE
  page.drawLine({ start: { x: left, y }, end: { x: right, y }, ...stroke })

  for (let offsetMm = 0; offsetMm <= RULER_LENGTH_MM; offsetMm++) {
    const x = left + offsetMm * POINTS_PER_MM
    const isMajorTick = offsetMm % RULER_LABEL_INTERVAL_MM === 0
    const tickLength = isMajorTick ? MAJOR_TICK_LENGTH : MINOR_TICK_LENGTH
    page.drawLine({ start: { x, y }, end: { x, y: y + tickLength }, ...stroke })
    if (isMajorTick) {
      drawCenteredLabel(page, `${offsetMm}`, {
        x,
        y: RULER_LABEL_BASELINE,
        font,
        size: RULER_FONT_SIZE,
      })
    }
  }
}

/** Creates one page that prints `sides` at their physical size. It has no metadata. */
export async function createPdf(
  sides: readonly StampedSide[],
  { paperSize, printNote }: PdfOptions,
): Promise<Uint8Array> {
  const pdf = await PDFDocument.create({ updateMetadata: false })
  pdf.catalog.getOrCreateViewerPreferences().setPrintScaling(PrintScaling.None)
  const { width, height } = PAPER_SIZES_MM[paperSize]
  const page = pdf.addPage([width * POINTS_PER_MM, height * POINTS_PER_MM])
  const font = await pdf.embedFont(StandardFonts.Helvetica)

  await drawSides(page, sides)
  drawCenteredLabel(page, printNote, {
    x: page.getWidth() / 2,
    y: NOTE_BASELINE,
    font,
    size: NOTE_FONT_SIZE,
  })
  drawRuler(page, font)
  return pdf.save({ useObjectStreams: false })
}
