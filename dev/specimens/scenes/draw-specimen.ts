import { getCornerRadius } from '@/domain/document-format'

import { createRectPath, drawClipped, drawPath, drawTransformed } from '../drawing/paths'
import { readSpecimenSide } from '../read-specimen-file'
import type { SpecimenName } from '../specimen-catalog'
import { computeHomography } from './homography'
import type { SceneContext } from './scene-context'

/** Keeps the white corners of the stored side out of the scene. */
const CORNER_RADIUS_MARGIN_PX = 3

/** Draws the stored side into `context.quad`, above its contact shadow. */
export function drawSpecimen({ canvas, quad, scale }: SceneContext, name: SpecimenName): void {
  const decodedImage = CanvasKit.MakeImageFromEncoded(readSpecimenSide(name))
  if (!decodedImage) throw new Error(`cannot decode sides/${name}.jpg`)
  const image = decodedImage.makeCopyWithDefaultMipmaps()
  const size = { width: image.width(), height: image.height() }
  const outline = createRectPath(
    { x: 0, y: 0, ...size },
    getCornerRadius(size) + CORNER_RADIUS_MARGIN_PX,
  )
  const sideToScene = CanvasKit.Matrix.multiply(
    computeHomography(quad),
    CanvasKit.Matrix.scaled(1 / size.width, 1 / size.height),
  )

  drawTransformed(canvas, { x: scale, y: 2 * scale }, () => {
    canvas.concat(sideToScene)
    drawPath(canvas, outline, { color: '#000000', opacity: 0.4, blurSigma: 4 })
  })
  canvas.save()
  canvas.concat(sideToScene)
  drawClipped(canvas, outline, () => {
    canvas.drawImageOptions(image, 0, 0, CanvasKit.FilterMode.Linear, CanvasKit.MipmapMode.Linear)
  })
  canvas.restore()
  image.delete()
  decodedImage.delete()
}
