import { ClipOp, Skia, type SkImage } from '@shopify/react-native-skia'

import { getSideSizePx, type SideLayout, type SideName } from '@/domain/document-format'
import { getRedactionPixelRect, type Redaction } from '@/domain/redaction'
import { arrangeSides } from '@/domain/side-arrangement'
import { getStampedSizePx } from '@/domain/stamp'

import { drawDiagonalMarks, drawFooterBand, fillRect, type Stamp } from './draw-stamp'
import { encodeJpeg } from './jpeg'
import { decodeImage, getImageSize, renderImage, runAndDispose } from './skia-image'

/** A stored side, without redactions or a stamp. It must never leave the app. */
export interface SourceSide extends SideLayout {
  name: SideName
  sourceBytes: Uint8Array
}

/** The only input of the preview and of every export format. */
export interface StampedSide extends SideLayout {
  name: SideName
  stampedJpegBytes: Uint8Array
}

/** Draws the redacted and stamped side above its footer band. The caller disposes the result. */
export function renderStampedImage(
  side: SourceSide,
  redactions: readonly Redaction[],
  stamp: Stamp,
): SkImage {
  const sideRect = { x: 0, y: 0, ...getSideSizePx(side) }
  const stampedSize = getStampedSizePx(side)
  const band = { ...sideRect, y: sideRect.height, height: stampedSize.height - sideRect.height }

  return renderImage(stampedSize, canvas => {
    drawFooterBand(canvas, band, stamp)
    canvas.clipRect(sideRect, ClipOp.Intersect, false)
    runAndDispose(decodeImage(side.sourceBytes), source =>
      runAndDispose(Skia.Paint(), paint =>
        canvas.drawImageRect(source, { x: 0, y: 0, ...getImageSize(source) }, sideRect, paint),
      ),
    )
    for (const redaction of redactions) {
      const pixelRect = getRedactionPixelRect(redaction, sideRect)
      fillRect(canvas, pixelRect, 'black')
      canvas.clipRect(pixelRect, ClipOp.Difference, false)
    }
    drawDiagonalMarks(canvas, sideRect, stamp)
  })
}

export function createStampedSide(
  side: SourceSide,
  redactions: readonly Redaction[],
  stamp: Stamp,
): StampedSide {
  const { name, format, orientation } = side
  const stampedJpegBytes = runAndDispose(renderStampedImage(side, redactions, stamp), encodeJpeg)
  return { name, format, orientation, stampedJpegBytes }
}

/** Returns one JPEG that holds `sides` below each other. */
export function createStackedJpeg(sides: readonly StampedSide[]): Uint8Array {
  const [firstSide] = sides
  if (firstSide && sides.length === 1) return firstSide.stampedJpegBytes

  const { size, placements } = arrangeSides(sides, 'column')
  const stackedImage = renderImage(size, canvas => {
    for (const { side, rect } of placements) {
      runAndDispose(decodeImage(side.stampedJpegBytes), image =>
        canvas.drawImage(image, rect.x, rect.y),
      )
    }
  })
  return runAndDispose(stackedImage, encodeJpeg)
}
