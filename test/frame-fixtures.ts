import type { AnalyzedFrame } from '@/domain/camera-frame'
import type { DocumentFormat } from '@/domain/document-format'
import type { Quad } from '@/domain/geometry'

import { createRectQuad } from './quad-fixtures'

/** The diagonal is 1000 px, so a corner may move 20 px. */
export const FRAME_SIZE = { width: 800, height: 600 }

export type FrameFixture = Partial<AnalyzedFrame> & { quad?: Quad | null; format?: DocumentFormat }

export function createCardQuad(offsetX = 0) {
  return createRectQuad(200 + offsetX, 170, 600 + offsetX, 420)
}

/** Returns a bright frame with a sharp, well-framed card. A null `quad` is a missed frame. */
export function createFrameFixture({
  quad = createCardQuad(),
  format = 'ID1',
  ...overrides
}: FrameFixture): AnalyzedFrame {
  return {
    ...FRAME_SIZE,
    orientation: 'up',
    timeMs: 0,
    crop: quad && { quad, format, orientation: 'landscape' },
    brightness: 0.5,
    sharpness: 0.6,
    ...overrides,
  }
}
