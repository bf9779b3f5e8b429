// pdf-lib is large and slow to evaluate, so load this module only with `import()`.
import {
  grayscale,
  PDFDocument,
  type PDFFont,
  type PDFPage,
  PrintScaling,
  StandardFonts,
} from '@cantoo/pdf-lib'

import { MM_PER_INCH, SIDE_DENSITY_DPI } from '@/domain/document-format'
import { PAPER_SIZES_MM, type PaperSize } from '@/domain/paper-size'
import { arrangeSides, getPageDirection, scaleArrangement } from '@/domain/side-arrangement'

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

async function drawSides(page: PDFPage, sides: readonly StampedSide[]): Promise<void> {
  const arrangementPx = arrangeSides(sides, getPageDirection(sides))
  const { size, placements } = scaleArrangement(arrangementPx, POINTS_PER_PIXEL)
  for (const { side, rect } of placements) {
    const x = (page.getWidth() - size.width) / 2 + rect.x
    const y = page.getHeight() - TOP_MARGIN - rect.y - rect.height
    page.drawImage(await page.doc.embedJpg(side.stampedJpegBytes), { ...rect, x, y })
    page.drawRectangle({ ...rect, x, y, borderColor: INK_COLOR, borderWidth: HAIRLINE_WIDTH })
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
