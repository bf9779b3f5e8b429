import type { Canvas, CanvasKit as CanvasKitApi } from 'canvaskit-wasm'
import initializeCanvasKit from 'canvaskit-wasm'

import type { Size } from '@/domain/geometry'
import type { RgbaImage } from '@/services/card-scanner'

declare global {
  var CanvasKit: CanvasKitApi
}

/** Runs `draw` on a white canvas. The global `CanvasKit` is loaded before `draw` is called. */
export async function renderPixels(
  { width, height }: Size,
  draw: (canvas: Canvas) => void,
): Promise<RgbaImage> {
  globalThis.CanvasKit ??= await initializeCanvasKit()
  const surface = CanvasKit.MakeSurface(width, height)
  if (!surface) throw new RangeError(`cannot allocate a surface of ${width}x${height} px`)

  try {
    const canvas = surface.getCanvas()
    canvas.clear(CanvasKit.WHITE)
    draw(canvas)
    const pixels = canvas.readPixels(0, 0, {
      width,
      height,
      colorType: CanvasKit.ColorType.RGBA_8888,
      alphaType: CanvasKit.AlphaType.Unpremul,
      colorSpace: CanvasKit.ColorSpace.SRGB,
    })
    if (!pixels) throw new Error(`readPixels failed for a surface of ${width}x${height} px`)
    return { width, height, pixels: new Uint8Array(pixels) }
  } finally {
    surface.dispose()
  }
}
