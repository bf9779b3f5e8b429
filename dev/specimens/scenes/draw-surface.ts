import type { Size } from '@/domain/geometry'

import { drawTransformed } from '../drawing/paths'
import { drawClutter, drawPaperSheet } from './draw-desk-objects'
import type { SceneContext } from './scene-context'

export const SURFACE_NAMES = [
  'wood',
  'pale-table',
  'dark-table',
  'fabric',
  'paper',
  'clutter',
] as const
export type SurfaceName = (typeof SURFACE_NAMES)[number]

/** Value noise in one colour. `width` and `height` give the size of one noise cell in pixels. */
interface NoiseLayer extends Size {
  color: string
}

interface Surface {
  color: string
  noiseLayers: NoiseLayer[]
  drawObjects?: (context: SceneContext) => void
}

const NOISE_TILE_SIZE = 256
const MAX_GRAIN_ROTATION_DEGREES = 12

const WOOD: Surface = {
  color: '#A67C55',
  noiseLayers: [
    { color: '#5E3B2099', width: 70, height: 900 },
    { color: '#4A2C1655', width: 9, height: 420 },
    { color: '#35200F44', width: 2.2, height: 46 },
  ],
}

const SURFACES: Record<SurfaceName, Surface> = {
  wood: WOOD,
  'pale-table': {
    color: '#E6E2DA',
    noiseLayers: [
      { color: '#B9AF9E44', width: 120, height: 500 },
      { color: '#A89C8826', width: 3, height: 60 },
    ],
  },
  'dark-table': {
    color: '#24262B',
    noiseLayers: [
      { color: '#4A4D5555', width: 260, height: 320 },
      { color: '#5A5D6630', width: 3, height: 3 },
    ],
  },
  fabric: {
    color: '#6C7C8F',
    noiseLayers: [
      { color: '#26303F66', width: 180, height: 380 },
      { color: '#1D253066', width: 2.5, height: 16 },
      { color: '#C9D3DF44', width: 16, height: 2.5 },
    ],
  },
  paper: { ...WOOD, drawObjects: drawPaperSheet },
  clutter: { ...WOOD, drawObjects: drawClutter },
}

function drawNoiseLayer({ canvas, sampleRandom }: SceneContext, layer: NoiseLayer): void {
  const alphaValues = new Uint8Array(NOISE_TILE_SIZE ** 2).map(() => sampleRandom(0, 256))
  const imageInfo = {
    width: NOISE_TILE_SIZE,
    height: NOISE_TILE_SIZE,
    colorType: CanvasKit.ColorType.Alpha_8,
    alphaType: CanvasKit.AlphaType.Premul,
    colorSpace: CanvasKit.ColorSpace.SRGB,
  }
  const tile = CanvasKit.MakeImage(imageInfo, alphaValues, NOISE_TILE_SIZE)
  if (!tile) throw new Error(`cannot allocate a noise tile of ${NOISE_TILE_SIZE} px`)

  const shader = tile.makeShaderOptions(
    CanvasKit.TileMode.Repeat,
    CanvasKit.TileMode.Repeat,
    CanvasKit.FilterMode.Linear,
    CanvasKit.MipmapMode.None,
    CanvasKit.Matrix.scaled(layer.width, layer.height),
  )
  const paint = new CanvasKit.Paint()
  paint.setColor(CanvasKit.parseColorString(layer.color))
  paint.setShader(shader)
  canvas.drawPaint(paint)
  paint.delete()
  shader.delete()
  tile.delete()
}

export function drawSurface(context: SceneContext, name: SurfaceName): void {
  const { canvas, scale, sampleRandom } = context
  const { color, noiseLayers, drawObjects } = SURFACES[name]
  const rotationDegrees = sampleRandom(-MAX_GRAIN_ROTATION_DEGREES, MAX_GRAIN_ROTATION_DEGREES)
  canvas.clear(CanvasKit.parseColorString(color))
  drawTransformed(canvas, { x: 0, y: 0, scale, rotationDegrees }, () => {
    for (const layer of noiseLayers) drawNoiseLayer(context, layer)
  })
  drawObjects?.(context)
}
