import type { PhotoLabel } from '../read-specimen-file'
import { SPECIMENS } from '../specimen-catalog'
import type { Scene } from './compose-scene'
import { getDataPageQuad } from './project-quad'

/** Returns the expected detection for `scene`. For an open passport, that is the data page. */
export function createPhotoLabel(file: string, { size, surface, specimen }: Scene): PhotoLabel {
  if (!specimen) return { file, scene: surface, format: null, corners: null, ...size }

  const quad = specimen.name === 'passport-spread' ? getDataPageQuad(specimen.quad) : specimen.quad
  return {
    file,
    scene: surface,
    format: SPECIMENS[specimen.name].layout.format,
    corners: quad.map(({ x, y }) => [Number(x.toFixed(1)), Number(y.toFixed(1))]),
    ...size,
  }
}
