import { createFullImageQuad, type Quad, type Size } from '@/domain/geometry'
import type { RgbaImage } from '@/services/card-scanner'

import { renderPixels } from '../drawing/render-pixels'
import { createRandomSampler, type RandomSampler } from '../seeded-random'
import type { SpecimenName } from '../specimen-catalog'
import { drawSpecimen } from './draw-specimen'
import { drawSurface, type SurfaceName } from './draw-surface'
import type { SceneContext } from './scene-context'
import {
  type CornerIndex,
  drawFinger,
  drawGlare,
  drawShadow,
  drawVignette,
  type ShadowKind,
} from './scene-effects'

export interface SceneEffects {
  shadow?: ShadowKind
  hasGlare?: boolean
  /** The index in `quad` of the corner that a finger covers. */
  fingerCornerIndex?: CornerIndex
  blurSigmaPx?: number
  /** Multiplies every colour channel: 1 is normal light and 0.3 a dim room. */
  exposure?: number
  /** The standard deviation of the sensor noise, in 8-bit levels. */
  noiseSigma?: number
}

export interface Scene {
  size: Size
  surface: SurfaceName
  /** Omitted for a scene without a document. `quad[0]` is the specimen's top-left corner. */
  specimen?: { name: SpecimenName; quad: Quad }
  effects?: SceneEffects
  seed?: number
}

const REFERENCE_LONG_SIDE_PX = 1600

function blurCanvas({ canvas }: SceneContext, sigmaPx: number): void {
  const filter = CanvasKit.ImageFilter.MakeBlur(sigmaPx, sigmaPx, CanvasKit.TileMode.Clamp, null)
  canvas.saveLayer(undefined, null, filter)
  canvas.restore()
  filter.delete()
}

/** Applies `exposure` and `noiseSigma` to the image in place. */
export function applySensorResponse(
  { pixels }: RgbaImage,
  { exposure = 1, noiseSigma = 0 }: SceneEffects,
  sampleRandom: RandomSampler,
): void {
  const channels = new Uint8ClampedArray(pixels.buffer)
  // The sum of two uniform samples from -a to a has the variance 2a²/3.
  const amplitude = noiseSigma * Math.sqrt(1.5)
  for (let offset = 0; offset < channels.length; offset += 4) {
    const lumaNoise = sampleRandom(-amplitude, amplitude)
    for (let index = offset; index < offset + 3; index++) {
      channels[index] =
        (channels[index] ?? 0) * exposure + lumaNoise + sampleRandom(-amplitude, amplitude)
    }
  }
}

/** Renders a synthetic phone photo. Equal scenes give equal pixels. */
export async function composeScene({
  size,
  surface,
  specimen,
  effects = {},
  seed = 0,
}: Scene): Promise<RgbaImage> {
  const sampleRandom = createRandomSampler(seed)
  const quad = specimen?.quad ?? createFullImageQuad(size)
  const scale = Math.max(size.width, size.height) / REFERENCE_LONG_SIDE_PX

  const image = await renderPixels(size, canvas => {
    const context = { canvas, size, quad, scale, sampleRandom }
    drawSurface(context, surface)
    if (specimen) drawSpecimen(context, specimen.name)
    if (effects.hasGlare) drawGlare(context)
    if (effects.fingerCornerIndex !== undefined) drawFinger(context, effects.fingerCornerIndex)
    if (effects.shadow) drawShadow(context, effects.shadow)
    drawVignette(context)
    if (effects.blurSigmaPx) blurCanvas(context, effects.blurSigmaPx)
  })
  applySensorResponse(image, effects, sampleRandom)
  return image
}
