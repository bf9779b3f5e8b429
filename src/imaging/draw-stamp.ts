import { type SkCanvas, Skia, type SkTypefaceFontProvider } from '@shopify/react-native-skia'

import type { Point, Rect, Size } from '@/domain/geometry'
import { getWatermarkFontSize, STAMP_ANGLE_DEGREES, type StampText } from '@/domain/stamp'

import { runAndDispose } from './skia-image'
import { createTextLine, type TextLineStyle } from './stamp-font'

/** The red fill shows on light cards, and the white outline on dark and red ones. */
const WATERMARK_LAYERS = [
  { color: 'rgba(214, 32, 64, 0.24)' },
  { color: 'rgba(255, 255, 255, 0.42)', outlineWidth: 3 },
]

/** A medium red, which shows on white and on black. */
const REPEATED_LINE_STYLE = { color: 'rgba(222, 96, 120, 0.46)', fontSize: 19, letterSpacing: 1 }
const ROW_SPACING_PX = 72
/** Shifts each row against the previous one, so that a narrow crop still holds every word. */
const ROW_SHIFT_TO_LINE_WIDTH_RATIO = 0.38

const FOOTER_COLOR = '#1B2740'
const FOOTER_FONT_SIZE_TO_HEIGHT_RATIO = 0.5

export interface Stamp {
  text: StampText
  font: SkTypefaceFontProvider
}

export function fillRect(canvas: SkCanvas, rect: Rect, color: string): void {
  runAndDispose(Skia.Paint(), paint => {
    paint.setColor(Skia.Color(color))
    canvas.drawRect(rect, paint)
  })
}

function drawCenteredText(
  canvas: SkCanvas,
  text: string,
  center: Point,
  style: TextLineStyle,
  font: SkTypefaceFontProvider,
): void {
  runAndDispose(createTextLine(text, style, font), line =>
    line.paint(canvas, center.x - line.getLongestLine() / 2, center.y - line.getHeight() / 2),
  )
}

/** Covers the circle of `radius` around the origin with rows of the repeated line. */
function drawRepeatedLines(canvas: SkCanvas, radius: number, { text, font }: Stamp): void {
  runAndDispose(createTextLine(text.repeatedLine, REPEATED_LINE_STYLE, font), line => {
    const lineWidth = line.getLongestLine()
    // A font that yields no glyphs must fail the export instead of leaving it unstamped.
    if (lineWidth <= 0) throw new RangeError(`repeatedLine has a width of ${lineWidth} px`)
    for (let rowIndex = 0; rowIndex * ROW_SPACING_PX < 2 * radius; rowIndex++) {
      const shift = ((rowIndex * ROW_SHIFT_TO_LINE_WIDTH_RATIO) % 1) * lineWidth
      for (let x = -radius - shift; x < radius; x += lineWidth) {
        line.paint(canvas, x, rowIndex * ROW_SPACING_PX - radius)
      }
    }
  })
}

/** Draws the fine repeated lines and the large watermark diagonally across a side. */
export function drawDiagonalMarks(canvas: SkCanvas, { width, height }: Size, stamp: Stamp): void {
  canvas.save()
  canvas.translate(width / 2, height / 2)
  canvas.rotate(STAMP_ANGLE_DEGREES, 0, 0)
  drawRepeatedLines(canvas, Math.hypot(width, height) / 2, stamp)
  for (const layer of WATERMARK_LAYERS) {
    const style = { ...layer, fontSize: getWatermarkFontSize({ width, height }) }
    drawCenteredText(canvas, stamp.text.watermark, { x: 0, y: 0 }, style, stamp.font)
  }
  canvas.restore()
}

export function drawFooterBand(canvas: SkCanvas, band: Rect, { text, font }: Stamp): void {
  const center = { x: band.x + band.width / 2, y: band.y + band.height / 2 }
  const style = { color: 'white', fontSize: band.height * FOOTER_FONT_SIZE_TO_HEIGHT_RATIO }
  fillRect(canvas, band, FOOTER_COLOR)
  drawCenteredText(canvas, text.footer, center, style, font)
}
