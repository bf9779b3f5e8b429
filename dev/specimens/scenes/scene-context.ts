import type { Canvas } from 'canvaskit-wasm'

import type { Quad, Size } from '@/domain/geometry'

import type { RandomSampler } from '../seeded-random'

/** The state that every drawing stage of one scene shares. */
export interface SceneContext {
  canvas: Canvas
  size: Size
  /** The specimen's corners, or the image's corners when the scene has no specimen. */
  quad: Quad
  /** The image's long side divided by 1600 px, which makes lengths independent of resolution. */
  scale: number
  sampleRandom: RandomSampler
}
