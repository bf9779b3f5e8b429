import type { Canvas } from 'canvaskit-wasm'

import type { Point, Size } from '@/domain/geometry'

import { createPolylinePath, createRectPath, drawPath } from '../drawing/paths'
import { drawText } from '../drawing/text'

export interface Palette {
  background: string[]
  accent: string
  pattern: string
}

const FULL_TURN_RADIANS = 2 * Math.PI
const CURVE_SEGMENT_COUNT = 360
const WAVE_SPACING_PX = 13
const ROSETTE_CURVE_COUNT = 7
const ROSETTE_RINGS = [
  { radiusRatio: 0.84, amplitudeRatio: 0.16, lobeCount: 12 },
  { radiusRatio: 0.54, amplitudeRatio: 0.14, lobeCount: 8 },
  { radiusRatio: 0.26, amplitudeRatio: 0.13, lobeCount: 5 },
]

/** Samples `getPoint` for a progress from 0 to 1. */
function createCurvePath(getPoint: (progress: number) => Point): string {
  return createPolylinePath(
    Array.from({ length: CURVE_SEGMENT_COUNT + 1 }, (_, index) =>
      getPoint(index / CURVE_SEGMENT_COUNT),
    ),
  )
}

export function drawGuillocheBackground(canvas: Canvas, size: Size, palette: Palette): void {
  drawPath(canvas, createRectPath({ x: 0, y: 0, ...size }), {
    color: { colors: palette.background, start: [0, 0], end: [size.width, size.height] },
  })
  for (let baseline = -40; baseline < size.height + 40; baseline += WAVE_SPACING_PX) {
    const wave = createCurvePath(progress => ({
      x: progress * size.width,
      y: baseline + 26 * Math.sin(progress * 8 + baseline / 130) + 4 * Math.sin(progress * 31),
    }))
    drawPath(canvas, wave, { color: palette.accent, strokeWidth: 1.1, opacity: 0.14 })
  }
}

export function drawRosette(canvas: Canvas, center: Point, radius: number, color: string): void {
  for (const { radiusRatio, amplitudeRatio, lobeCount } of ROSETTE_RINGS) {
    for (let curveIndex = 0; curveIndex < ROSETTE_CURVE_COUNT; curveIndex++) {
      const phase = (curveIndex / ROSETTE_CURVE_COUNT) * FULL_TURN_RADIANS
      const curve = createCurvePath(progress => {
        const angle = progress * FULL_TURN_RADIANS
        const distance =
          radius * (radiusRatio + amplitudeRatio * Math.sin(lobeCount * angle + phase))
        return {
          x: center.x + distance * Math.cos(angle),
          y: center.y + distance * Math.sin(angle),
        }
      })
      drawPath(canvas, curve, { color, strokeWidth: 1.1, opacity: 0.26 })
    }
  }
}

export function drawMicroprint(canvas: Canvas, y: number, color: string): void {
  const text = 'REPUBLIC OF UTOPIA · SPECIMEN · '.repeat(12)
  drawText(canvas, text, { x: 0, y, size: 9, font: 'bold', color, opacity: 0.6 })
}
