import { clampPoint } from './bounds'
import { getQuadOrientation } from './crop'
import type { DocumentCrop } from './document-format'
import { mapQuad, type Quad, type Size } from './geometry'
import { interpolateCorners } from './perspective'
import { alignQuad, getMaxCornerDistance, getQuadSize, rotateQuad } from './quad'
import { isChangeAllowed, type QuadLimits } from './quad-limits'

/** A facing page may be cut off by the photo's border by this part of a page's height. */
const MAX_OVERFLOW_TO_HEIGHT_RATIO = 0.25

export type HalfName = 'top' | 'bottom' | 'left' | 'right'

export interface QuadHalf {
  name: HalfName
  quad: Quad
}

/** Halves the long sides of `quad`, which is where an open passport folds. */
export function splitQuad(quad: Quad, photoSize: Size): [QuadHalf, QuadHalf] {
  const [topLeft, topRight, bottomRight, bottomLeft] = quad
  if (getQuadOrientation(quad, photoSize) === 'portrait') {
    const left = interpolateCorners(quad, 0, 3, 0.5)
    const right = interpolateCorners(quad, 1, 2, 0.5)
    return [
      { name: 'top', quad: [topLeft, topRight, right, left] },
      { name: 'bottom', quad: [left, right, bottomRight, bottomLeft] },
    ]
  }
  const top = interpolateCorners(quad, 0, 1, 0.5)
  const bottom = interpolateCorners(quad, 3, 2, 0.5)
  return [
    { name: 'left', quad: [topLeft, top, bottom, bottomLeft] },
    { name: 'right', quad: [top, topRight, bottomRight, bottom] },
  ]
}

/** Mirrors `page` across its top side, which is also the top side of the result. */
function mirrorPage(page: Quad): Quad {
  return [page[1], page[0], interpolateCorners(page, 0, 3, -1), interpolateCorners(page, 1, 2, -1)]
}

/**
 * Returns the page across the fold from `crop`, or null when the photo has no room for one. The
 * result has the fold as its top, like a data page. The detector numbers a page in the same way, so
 * the top of `crop` is tried as the fold before its bottom.
 */
export function findFacingPage(crop: DocumentCrop, limits: QuadLimits): Quad | null {
  if (crop.orientation === 'portrait') return null
  const maxOverflow = MAX_OVERFLOW_TO_HEIGHT_RATIO * getQuadSize(crop.quad).height

  for (const page of [crop.quad, rotateQuad(crop.quad, 2)].map(mirrorPage)) {
    const clampedPage = mapQuad(page, corner => clampPoint(corner, limits.bounds))
    const isInPhoto = getMaxCornerDistance(page, clampedPage) <= maxOverflow
    if (isInPhoto && isChangeAllowed(crop.quad, clampedPage, limits)) return clampedPage
  }
  return null
}

/** Switches between the detected page and its facing page. Returns null when `quad` is neither. */
export function findOtherPage(
  quad: Quad,
  detectedCrop: DocumentCrop,
  limits: QuadLimits,
): Quad | null {
  const isSelected = (page: Quad): boolean =>
    getMaxCornerDistance(alignQuad(quad, page), page) === 0
  const facingPage = findFacingPage(detectedCrop, limits)
  if (isSelected(detectedCrop.quad)) return facingPage
  return facingPage && isSelected(facingPage) ? detectedCrop.quad : null
}
