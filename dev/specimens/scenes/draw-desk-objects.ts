import type { Canvas } from 'canvaskit-wasm'

import { getDistance } from '@/domain/geometry'

import { createEllipsePath, createRectPath, drawPath, drawTransformed } from '../drawing/paths'
import { mapUnitPoint } from './homography'
import type { SceneContext } from './scene-context'

const PAPER_RECT = { x: -420, y: -594, width: 840, height: 1188 }
const PAPER_WIDTH_TO_QUAD_DIAGONAL_RATIO = 1.35

function drawWithShadow(
  canvas: Canvas,
  pathData: string,
  color: string,
  elevationPx: number,
): void {
  drawTransformed(canvas, { x: elevationPx / 2, y: elevationPx }, () => {
    drawPath(canvas, pathData, { color: '#000000', opacity: 0.4, blurSigma: elevationPx })
  })
  drawPath(canvas, pathData, { color })
}

function drawKeyboard(canvas: Canvas): void {
  drawWithShadow(
    canvas,
    createRectPath({ x: -500, y: -210, width: 1000, height: 412 }, 24),
    '#C4C7CD',
    8,
  )
  for (let y = -194; y < 190; y += 98) {
    for (let x = -484; x < 480; x += 98) {
      drawPath(canvas, createRectPath({ x, y, width: 86, height: 86 }, 10), { color: '#24262B' })
    }
  }
}

function drawCup(canvas: Canvas): void {
  drawWithShadow(
    canvas,
    createRectPath({ x: 120, y: -26, width: 120, height: 52 }, 24),
    '#E6E2DA',
    14,
  )
  drawWithShadow(canvas, createEllipsePath(0, 0, 165), '#F1EEE8', 20)
  drawPath(canvas, createEllipsePath(0, 0, 140), {
    color: { colors: ['#2E180C', '#3A2010', '#7A4E2A'], center: [0, 0], radius: 140 },
  })
}

function drawNotebook(canvas: Canvas): void {
  drawWithShadow(
    canvas,
    createRectPath({ x: -300, y: -240, width: 900, height: 1000 }, 22),
    '#7C2F33',
    12,
  )
  drawPath(canvas, createRectPath({ x: -220, y: -240, width: 30, height: 1000 }), {
    color: '#3D181B',
  })
}

function drawPen(canvas: Canvas): void {
  drawWithShadow(canvas, 'M-300-16H250L310 0L250 16H-300Z', '#C9CCD2', 7)
  drawPath(canvas, createRectPath({ x: -310, y: -17, width: 550, height: 34 }, 10), {
    color: { colors: ['#3D5C94', '#101C36'], start: [0, -17], end: [0, 17] },
  })
}

/** Positions are fractions of the image's width and height. */
const DESK_OBJECTS = [
  { draw: drawKeyboard, x: 0.2, y: 0.08 },
  { draw: drawCup, x: 0.88, y: 0.17 },
  { draw: drawNotebook, x: 0.8, y: 0.84 },
  { draw: drawPen, x: 0.2, y: 0.84 },
]

export function drawClutter({ canvas, size, scale, sampleRandom }: SceneContext): void {
  for (const { draw, x, y } of DESK_OBJECTS) {
    const transform = {
      x: (x + sampleRandom(-0.05, 0.05)) * size.width,
      y: (y + sampleRandom(-0.05, 0.05)) * size.height,
      rotationDegrees: sampleRandom(-25, 25),
      scale,
    }
    drawTransformed(canvas, transform, () => draw(canvas))
  }
}

/** Draws a ruled sheet with the proportions of A4 under the specimen. */
export function drawPaperSheet({ canvas, quad, sampleRandom }: SceneContext): void {
  const transform = {
    ...mapUnitPoint(quad, { x: sampleRandom(0.45, 0.55), y: sampleRandom(0.3, 0.7) }),
    scale: (getDistance(quad[0], quad[2]) * PAPER_WIDTH_TO_QUAD_DIAGONAL_RATIO) / PAPER_RECT.width,
    rotationDegrees: sampleRandom(-10, 10),
  }
  drawTransformed(canvas, transform, () => {
    drawWithShadow(canvas, createRectPath(PAPER_RECT), '#F5F4F0', 2)
    for (let y = -490; y < 540; y += 44) {
      drawPath(canvas, `M-360 ${y}H360`, { color: '#9FB0C8', strokeWidth: 1.2, opacity: 0.6 })
    }
  })
}
