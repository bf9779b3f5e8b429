import { createCenteredQuad } from '@/domain/crop'
import { convertFrameQuadToView } from '@/domain/frame-mapping'
import type { Quad, Size } from '@/domain/geometry'
import { alignQuad } from '@/domain/quad'
import { getShownFormat, type ScannerState } from '@/store/scanner-store'

// Every quad that these functions return is in view points.

/** Returns the centred rectangle that shows where to hold the document. */
export function getGuideQuad(state: ScannerState, viewSize: Size): Quad {
  return createCenteredQuad(viewSize, getShownFormat(state))
}

export function getLiveQuad({ frame, outline }: ScannerState, viewSize: Size): Quad | null {
  return frame && outline && convertFrameQuadToView(outline.quad, frame, viewSize)
}

/** Until the user moves one, the handles follow the stable quad, which does not jitter. */
export function getHandleQuad(state: ScannerState, viewSize: Size): Quad {
  const { manualQuad, frame, outline } = state
  if (manualQuad) return manualQuad
  const guideQuad = getGuideQuad(state, viewSize)
  if (!frame || !outline || outline.framing === 'clipped') return guideQuad
  return alignQuad(convertFrameQuadToView(outline.stableQuad, frame, viewSize), guideQuad)
}
