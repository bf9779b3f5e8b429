import { getDistance } from '@/domain/geometry'

import { createEllipsePath, createRectPath, drawPath, drawTransformed } from '../drawing/paths'
import { mapUnitPoint } from './homography'
import type { SceneContext } from './scene-context'

const SHADOWS = {
  soft: { color: '#0A0C1866', penumbraWidthPx: 320 },
  hard: { color: '#0A0C1878', penumbraWidthPx: 16 },
}
const FINGER_PATH = 'M30-62C-70-62-70 62 30 62L900 110V-110Z'
/** The length of the quad's diagonal at which `FINGER_PATH` has scale 1. */
const FINGER_REFERENCE_DIAGONAL_PX = 1000

export type ShadowKind = keyof typeof SHADOWS
export type CornerIndex = 0 | 1 | 2 | 3

/** Darkens a half-plane whose border crosses the specimen. */
export function drawShadow(
  { canvas, size, quad, scale, sampleRandom }: SceneContext,
  kind: ShadowKind,
): void {
  const { color, penumbraWidthPx } = SHADOWS[kind]
  const { x, y } = mapUnitPoint(quad, { x: sampleRandom(0.35, 0.65), y: sampleRandom(0.35, 0.65) })
  const angle = sampleRandom(0, 2 * Math.PI)
  const offsetX = (Math.cos(angle) * penumbraWidthPx * scale) / 2
  const offsetY = (Math.sin(angle) * penumbraWidthPx * scale) / 2
  drawPath(canvas, createRectPath({ x: 0, y: 0, ...size }), {
    color: {
      colors: ['#0A0C1800', color],
      start: [x - offsetX, y - offsetY],
      end: [x + offsetX, y + offsetY],
    },
  })
}

export function drawGlare({ canvas, quad, sampleRandom }: SceneContext): void {
  const { x, y } = mapUnitPoint(quad, { x: sampleRandom(0.1, 0.9), y: sampleRandom(0.1, 0.9) })
  const radius = getDistance(quad[0], quad[2]) * sampleRandom(0.2, 0.3)
  drawPath(canvas, createEllipsePath(x, y, radius), {
    color: { colors: ['#FFFFFFF0', '#FFFFFFA0', '#FFFFFF30', '#FFFFFF00'], center: [x, y], radius },
  })
}

export function drawFinger({ canvas, quad }: SceneContext, cornerIndex: CornerIndex): void {
  const corner = quad[cornerIndex]
  const center = mapUnitPoint(quad, { x: 0.5, y: 0.5 })
  const transform = {
    ...corner,
    scale: getDistance(quad[0], quad[2]) / FINGER_REFERENCE_DIAGONAL_PX,
    rotationDegrees: (Math.atan2(corner.y - center.y, corner.x - center.x) * 180) / Math.PI,
  }
  drawTransformed(canvas, transform, () => {
    canvas.translate(-50, 0)
    drawPath(canvas, FINGER_PATH, { color: '#000000', opacity: 0.5, blurSigma: 12 })
    drawPath(canvas, FINGER_PATH, {
      color: {
        colors: ['#A9694A', '#E3AE89', '#D9A07B', '#A9694A'],
        start: [0, -90],
        end: [0, 90],
      },
    })
    drawPath(canvas, createRectPath({ x: -28, y: -38, width: 100, height: 76 }, 34), {
      color: '#EDC3B4',
    })
    drawPath(canvas, 'M190-40Q204 0 190 40M214-46Q230 0 214 46', {
      color: '#A9694A',
      strokeWidth: 3,
      blurSigma: 2,
    })
  })
}

export function drawVignette({ canvas, size }: SceneContext): void {
  drawPath(canvas, createRectPath({ x: 0, y: 0, ...size }), {
    color: {
      colors: ['#140C0406', '#140C0414', '#140C0450'],
      center: [size.width * 0.45, size.height * 0.42],
      radius: Math.hypot(size.width, size.height) * 0.6,
    },
  })
}
